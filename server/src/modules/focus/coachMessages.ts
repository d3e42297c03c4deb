import type { PageInput } from '@worksprig/core/common';
import type { CoachMessage } from '@worksprig/core/focus';
import { and, isNotNull } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import { requireRow } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { matchOwnRecord, matchOwnRows } from './ownership';
import { coachMessages } from './tables';

export const INTERRUPTED_MESSAGE =
  'The coach was interrupted before it could answer.';

type MessageFields = Omit<
  typeof coachMessages.$inferInsert,
  'userId' | 'createdAt'
>;

function describeMessage(
  { clock }: UserContext,
  { pendingUntil, ...row }: typeof coachMessages.$inferSelect,
): CoachMessage {
  const isPending = pendingUntil !== null && pendingUntil > getInstant(clock);
  const isInterrupted = pendingUntil !== null && !isPending;
  return {
    ...row,
    isPending,
    failure: isInterrupted ? INTERRUPTED_MESSAGE : row.failure,
  };
}

export async function listCoachMessages(
  context: UserContext,
  pageInput: PageInput,
) {
  const page = await queryNewestRows(
    context.db,
    coachMessages,
    matchOwnRows(context, coachMessages),
    pageInput,
  );
  return {
    ...page,
    items: page.items.map(row => describeMessage(context, row)),
  };
}

export async function insertMessage(
  context: UserContext,
  fields: MessageFields,
): Promise<CoachMessage> {
  const rows = await context.db
    .insert(coachMessages)
    .values({
      ...fields,
      userId: context.actor.userId,
      createdAt: getInstant(context.clock),
    })
    .returning();
  return describeMessage(context, requireRow(rows, 'message'));
}

export async function updateMessage(
  context: UserContext,
  id: string,
  changes: Partial<MessageFields>,
): Promise<void> {
  await context.db
    .update(coachMessages)
    .set(changes)
    .where(matchOwnRecord(context, coachMessages, id));
}

/** Does nothing to an answered question: its transaction can commit and still report an error. */
export async function failPendingQuestion(
  context: UserContext,
  id: string,
  failure: string,
): Promise<void> {
  await context.db
    .update(coachMessages)
    .set({ pendingUntil: null, failure })
    .where(
      and(
        matchOwnRecord(context, coachMessages, id),
        isNotNull(coachMessages.pendingUntil),
      ),
    );
}

export async function deleteMessage(
  context: UserContext,
  id: string,
): Promise<void> {
  await context.db
    .delete(coachMessages)
    .where(matchOwnRecord(context, coachMessages, id));
}

export async function clearCoachMessages(context: UserContext) {
  await context.db
    .delete(coachMessages)
    .where(matchOwnRows(context, coachMessages));
  return {};
}

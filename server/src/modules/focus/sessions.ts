import type { PageInput, ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/focus';
import {
  buildStatusChange,
  isActiveSession,
  type FocusSession,
} from '@worksprig/core/focus';
import { and, inArray, lte, type SQL } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import {
  mapConstraintError,
  requireRow,
} from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { getInstant, HOUR_MS } from '../../platform/time/clock';
import { getLocalDate } from '../../platform/time/zones';
import { matchOwnRecord, matchOwnRows } from './ownership';
import { focusSessions } from './tables';

const SESSION_TIMEOUT_MS = 12 * HOUR_MS;
const ABANDONED = { status: 'abandoned', pausedAt: null } as const;

/** Reports an expired session as abandoned before `abandonExpiredSessions` has stored that. */
function applyTimeout({ clock }: Context, session: FocusSession): FocusSession {
  const isExpired =
    isActiveSession(session) &&
    session.startedAt <= getInstant(clock, -SESSION_TIMEOUT_MS);
  return isExpired ? { ...session, ...ABANDONED } : session;
}

export async function abandonExpiredSessions(
  { db, clock }: Context,
  where?: SQL,
): Promise<void> {
  await db
    .update(focusSessions)
    .set(ABANDONED)
    .where(
      and(
        where,
        inArray(focusSessions.status, ['running', 'paused']),
        lte(focusSessions.startedAt, getInstant(clock, -SESSION_TIMEOUT_MS)),
      ),
    );
}

function selectSession(context: UserContext, id: string) {
  return context.db
    .select()
    .from(focusSessions)
    .where(matchOwnRecord(context, focusSessions, id));
}

export async function listFocusSessions(
  context: UserContext,
  pageInput: PageInput,
) {
  const page = await queryPage(
    context.db.select().from(focusSessions).$dynamic(),
    pageInput,
    {
      where: matchOwnRows(context, focusSessions),
      orderBy: [focusSessions.startedAt, focusSessions.id],
      direction: 'desc',
      getKey: session => [session.startedAt, session.id],
    },
  );
  return {
    ...page,
    items: page.items.map(session => applyTimeout(context, session)),
  };
}

export async function getFocusSession(
  context: UserContext,
  { id }: { id: string },
) {
  return applyTimeout(
    context,
    requireRow(await selectSession(context, id), 'session'),
  );
}

export async function startFocusSession(
  context: UserContext,
  input: ParsedInput<typeof operations.startFocusSession>,
) {
  const { db, clock, actor } = context;
  await abandonExpiredSessions(context, matchOwnRows(context, focusSessions));
  const rows = await db
    .insert(focusSessions)
    .values({
      ...input,
      userId: actor.userId,
      status: 'running',
      startedAt: getInstant(clock),
      startDate: getLocalDate(clock.now(), actor.timeZone),
    })
    .returning()
    .catch(
      mapConstraintError(
        'focus_sessions_single_active',
        () =>
          new ConflictError(
            'session_in_progress',
            'You already have a session going. Finish it before you start another.',
          ),
      ),
    );
  return requireRow(rows, 'session');
}

export async function updateFocusSession(
  context: UserContext,
  input: ParsedInput<typeof operations.updateFocusSession>,
) {
  const session = applyTimeout(
    context,
    requireRow(await selectSession(context, input.id).for('update'), 'session'),
  );
  const { label = session.label, status = session.status } = input;
  const isStatusChanged = status !== session.status;
  if (isStatusChanged && !isActiveSession(session)) {
    throw new ConflictError('session_ended', 'This session has already ended.');
  }
  const rows = await context.db
    .update(focusSessions)
    .set({
      label,
      ...(isStatusChanged &&
        buildStatusChange(session, status, context.clock.now())),
    })
    .where(matchOwnRecord(context, focusSessions, input.id))
    .returning();
  return applyTimeout(context, requireRow(rows, 'session'));
}

export async function deleteFocusSession(
  context: UserContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .delete(focusSessions)
    .where(matchOwnRecord(context, focusSessions, id))
    .returning();
  return requireRow(rows, 'session');
}

import { ERASURE_DEADLINE_DAYS } from '@worksprig/core/privacy';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../modules/accounts';
import { contacts } from '../../modules/contacts';
import {
  createWorkspaceContext,
  memberships,
  workspaces,
} from '../../modules/workspaces';
import type { Context, WorkspaceContext } from '../../platform/context';
import { readInBatches } from '../../platform/database/batches';
import { matchIds, matchWorkspace } from '../../platform/database/queries';
import {
  createMentionFinder,
  type ErasedIdentity,
} from '../../platform/erasure/mentions';
import { defineJob, enqueueJob, type Job } from '../../platform/jobs/job';
import { DAY_MS, getInstant, MINUTE_MS } from '../../platform/time/clock';
import { mergedContacts, pendingErasures, type PendingErasure } from './tables';

const IDENTITY_BATCH_SIZE = 5000;
// Two days short of the deadline, which leaves time for retries.
const MAX_DEFERRAL_MS = (ERASURE_DEADLINE_DAYS - 2) * DAY_MS;
// The agent run that deleted a contact defers its erasure, but usually ends within seconds.
const QUICK_RETRY_PERIOD_MS = 5 * MINUTE_MS;

export const CONTACT_FULL_NAME = sql`trim(${contacts.firstName} || ' ' || ${contacts.lastName})`;

/** Omits an address that a remaining contact or member has, since the workspace still knows that person. */
async function resolveIdentities(
  context: WorkspaceContext,
  erasures: PendingErasure[],
): Promise<ErasedIdentity[]> {
  const emails = erasures.map(erasure => erasure.email);
  const names = erasures.map(erasure => erasure.name).filter(Boolean);
  const { rows } = await context.db.execute<{
    name: string;
    email: string;
  }>(sql`
    select name, email from (
      select ${CONTACT_FULL_NAME} as name, ${contacts.email} from ${contacts}
      where ${matchWorkspace(context, contacts)}
      union all
      select ${mergedContacts.name}, ${mergedContacts.email} from ${mergedContacts}
      where ${matchWorkspace(context, mergedContacts)}
      union all
      select ${users.name}, ${users.email} from ${users}
      join ${memberships} on ${matchWorkspace(context, memberships, eq(memberships.userId, users.id))}
    ) as people
    where email = any(${sql.param(emails)}::text[]) or name = any(${sql.param(names)}::text[])`);
  const remainingEmails = new Set(rows.map(row => row.email));
  const remainingNames = new Set(rows.map(row => row.name));
  const overdueBefore = getInstant(context.clock, -MAX_DEFERRAL_MS);
  return erasures
    .filter(({ email }) => !remainingEmails.has(email))
    .map(erasure => ({
      ...erasure,
      hasNamesake: remainingNames.has(erasure.name),
      isOverdue: erasure.createdAt <= overdueBefore,
    }));
}

async function eraseBatch(
  context: WorkspaceContext,
  erasures: PendingErasure[],
): Promise<void> {
  const findMentions = createMentionFinder(
    await resolveIdentities(context, erasures),
  );
  const deferredSubjectIds = new Set<string>();
  for (const serverModule of context.bindings.modules) {
    const deferredIdentities = await serverModule.eraseMentions?.(
      context,
      findMentions,
    );
    deferredIdentities?.forEach(({ subjectId }) =>
      deferredSubjectIds.add(subjectId),
    );
  }
  const finishedIds = erasures
    .filter(({ subjectId }) => !deferredSubjectIds.has(subjectId))
    .map(erasure => erasure.id);
  await context.db
    .delete(pendingErasures)
    .where(
      matchWorkspace(
        context,
        pendingErasures,
        matchIds(pendingErasures.id, finishedIds),
      ),
    );
}

/** Removes deleted people from the records that quote them. Safe to repeat after a crash. */
export async function eraseMentions(
  baseContext: Context,
  workspaceId: string,
): Promise<void> {
  const { db } = baseContext;
  // The purge of a deleted workspace removes its pending erasures with everything else.
  if (
    (await db.$count(
      workspaces,
      and(eq(workspaces.id, workspaceId), isNull(workspaces.deletedAt)),
    )) === 0
  ) {
    return;
  }
  const context = await createWorkspaceContext(baseContext, workspaceId);
  for await (const erasures of readInBatches(
    db,
    pendingErasures,
    matchWorkspace(context, pendingErasures),
    IDENTITY_BATCH_SIZE,
  )) {
    await eraseBatch(context, erasures);
  }
}

export const eraseMentionsJob: Job<{ workspaceId: string }> = defineJob({
  name: 'deletion_erase_mentions',
  queue: 'bulk',
  payload: z.object({ workspaceId: z.string() }),
  async run(context, { workspaceId }) {
    await eraseMentions(context, workspaceId);
    const isRecent = and(
      eq(pendingErasures.workspaceId, workspaceId),
      gt(
        pendingErasures.createdAt,
        getInstant(context.clock, -QUICK_RETRY_PERIOD_MS),
      ),
    );
    if ((await context.db.$count(pendingErasures, isRecent)) > 0) {
      await enqueueJob(
        context,
        eraseMentionsJob,
        { workspaceId },
        {
          key: `${workspaceId}:retry`,
          runAt: getInstant(context.clock, MINUTE_MS),
        },
      );
    }
  },
});

export function enqueueMentionErasure(
  context: Context,
  workspaceId: string,
): Promise<void> {
  return enqueueJob(
    context,
    eraseMentionsJob,
    { workspaceId },
    { key: workspaceId },
  );
}

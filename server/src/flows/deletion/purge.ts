import { ERASURE_DEADLINE_DAYS, type Deletion } from '@worksprig/core/privacy';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../modules/accounts';
import { campaignRecipients } from '../../modules/campaigns';
import { contacts } from '../../modules/contacts';
import { files } from '../../modules/files';
import { workspaces } from '../../modules/workspaces';
import { runInTransaction, type Context } from '../../platform/context';
import {
  defineJob,
  defineScheduledJob,
  enqueueJob,
  HOURLY,
  type JobContext,
} from '../../platform/jobs/job';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { buildAccountErasedEmail, buildWorkspaceErasedEmail } from './emails';
import { enqueueMentionErasure, eraseMentions } from './eraseMentions';
import {
  pendingDeletions,
  pendingErasures,
  type PendingDeletion,
} from './tables';

// Deleted in short transactions. The cascade from the workspace row deletes every other table.
const LARGE_TABLES = [
  { table: campaignRecipients, batchSize: 5000 },
  { table: contacts, batchSize: 2000 },
  { table: files, batchSize: 20 },
];

const deletionKeySchema = z.object({
  kind: z.enum(pendingDeletions.kind.enumValues),
  subjectId: z.string(),
});

type DeletionKey = z.infer<typeof deletionKeySchema>;

function matchDeletion({ kind, subjectId }: DeletionKey) {
  return and(
    eq(pendingDeletions.kind, kind),
    eq(pendingDeletions.subjectId, subjectId),
  );
}

async function confirmDeletion(
  context: Context,
  key: DeletionKey,
): Promise<void> {
  await runInTransaction(context, async transaction => {
    const [deletion] = await transaction.db
      .delete(pendingDeletions)
      .where(matchDeletion(key))
      .returning();
    if (deletion) {
      const content =
        deletion.kind === 'account'
          ? buildAccountErasedEmail()
          : buildWorkspaceErasedEmail({ workspaceName: deletion.name });
      await enqueueUserEmail(transaction, { to: deletion.email, content });
    }
  });
}

async function purgeWorkspace(
  context: JobContext,
  workspaceId: string,
): Promise<void> {
  for (const { table, batchSize } of LARGE_TABLES) {
    let deletedCount;
    do {
      context.signal.throwIfAborted();
      const result = await context.db.execute(sql`
        delete from ${table} where ctid = any(array(
          select ctid from ${table} where ${eq(table.workspaceId, workspaceId)} limit ${batchSize}))`);
      deletedCount = result.rowCount;
    } while (deletedCount === batchSize);
  }
  // One transaction, so that no retry outlives the row and purges a new workspace with the same id.
  await runInTransaction(context, async transaction => {
    await transaction.db
      .delete(workspaces)
      .where(eq(workspaces.id, workspaceId));
    await confirmDeletion(transaction, {
      kind: 'workspace',
      subjectId: workspaceId,
    });
  });
}

async function purgeAccount(
  context: JobContext,
  userId: string,
): Promise<void> {
  const { db } = context;
  // A workspace that the user deleted references its owner until it is purged.
  for (const { id } of await db
    .select()
    .from(workspaces)
    .where(eq(workspaces.ownerId, userId))) {
    await purgeWorkspace(context, id);
  }
  await db.delete(users).where(eq(users.id, userId));

  const isUserErasure = eq(pendingErasures.subjectId, userId);
  const workspaceKeys = await db
    .selectDistinct({ workspaceId: pendingErasures.workspaceId })
    .from(pendingErasures)
    .where(isUserErasure);
  for (const { workspaceId } of workspaceKeys) {
    await eraseMentions(context, workspaceId);
  }
  if ((await db.$count(pendingErasures, isUserErasure)) === 0) {
    await confirmDeletion(context, { kind: 'account', subjectId: userId });
  }
}

export const purgeJob = defineJob({
  name: 'deletion_purge',
  queue: 'bulk',
  payload: deletionKeySchema,
  async run(context, key) {
    if ((await context.db.$count(pendingDeletions, matchDeletion(key))) > 0) {
      const purgeSubject =
        key.kind === 'account' ? purgeAccount : purgeWorkspace;
      await purgeSubject(context, key.subjectId);
    }
  },
});

function enqueuePurge(
  context: Context,
  { kind, subjectId }: DeletionKey,
): Promise<void> {
  return enqueueJob(
    context,
    purgeJob,
    { kind, subjectId },
    { key: `${kind}:${subjectId}` },
  );
}

export async function schedulePurge(
  context: Context,
  deletion: PendingDeletion,
): Promise<Deletion> {
  await context.db
    .insert(pendingDeletions)
    .values(deletion)
    .onConflictDoNothing();
  await enqueuePurge(context, deletion);
  return {
    id: deletion.subjectId,
    eraseBy: getInstant(context.clock, ERASURE_DEADLINE_DAYS * DAY_MS),
  };
}

/** Restarts the work that a module deferred, or whose job ran out of attempts. */
export const resumeDeletionsJob = defineScheduledJob(
  'deletion_resume',
  HOURLY,
  async context => {
    const { db } = context;
    for (const { workspaceId } of await db
      .selectDistinct({ workspaceId: pendingErasures.workspaceId })
      .from(pendingErasures)) {
      await enqueueMentionErasure(context, workspaceId);
    }
    for (const deletion of await db.select().from(pendingDeletions)) {
      await enqueuePurge(context, deletion);
    }
  },
);

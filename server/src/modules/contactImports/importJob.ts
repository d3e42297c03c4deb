import { Readable } from 'node:stream';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { WorkspaceContext } from '../../platform/context';
import { matchRecord } from '../../platform/database/queries';
import { ProblemError } from '../../platform/errors';
import {
  defineJob,
  enqueueJob,
  type Job,
  type JobContext,
} from '../../platform/jobs/job';
import { contacts } from '../contacts';
import { createWorkspaceContext } from '../workspaces';
import { scanRows, splitIntoBatches, type RowBatch } from './batches';
import { commitBatch } from './commitBatch';
import { endImport } from './importRecords';
import { openRows } from './importRows';
import { createRowReader } from './parsing/rowReader';
import { contactImports, type ContactImportRow } from './tables';

const CONNECTION_COUNT = 3;
const MIN_ANALYZED_ROW_COUNT = 5000;
const INTERRUPTED_MESSAGE =
  'The import stopped before it finished. Import the file again to add the rest; nobody will be added twice.';

/** Reads the file twice: to check it and find its withdrawals, and then to write it. */
async function importRows(
  context: JobContext & WorkspaceContext,
  contactImport: ContactImportRow,
): Promise<void> {
  const { db, signal, workspace } = context;
  const { id, committedBatches } = contactImport;
  const reader = createRowReader(contactImport, workspace.timeZone);
  const readFile = () => openRows(context, contactImport, signal);

  const scan = await scanRows(await readFile(), reader);
  await db
    .update(contactImports)
    .set({ rowCount: scan.rowCount })
    .where(matchRecord(context, contactImports, id));

  const batches = splitIntoBatches(await readFile(), reader, scan);
  const commitUnlessDone = async (batch: RowBatch | undefined) => {
    if (batch && !committedBatches.includes(batch.firstRowNumber)) {
      await commitBatch(context, id, batch);
    }
  };
  // Autovacuum lags by a minute. Until then, plans made for a small table would scan all of it.
  const refreshStatistics = async () => {
    if (scan.rowCount >= MIN_ANALYZED_ROW_COUNT) {
      await db.execute(sql`analyze (skip_locked) ${contacts} (workspace_id)`);
    }
  };
  await commitUnlessDone((await batches.next()).value);
  await refreshStatistics();
  await Readable.from(batches).forEach(commitUnlessDone, {
    concurrency: CONNECTION_COUNT,
  });
  await refreshStatistics();
}

const payloadSchema = z.object({
  workspaceId: z.string(),
  importId: z.string(),
});

export const importContactsJob: Job<z.infer<typeof payloadSchema>> = defineJob({
  name: 'contact_imports_run',
  queue: 'bulk',
  maxAttempts: 8,
  payload: payloadSchema,
  async run(jobContext, { workspaceId, importId }) {
    const [contactImport] = await jobContext.db
      .select()
      .from(contactImports)
      .where(
        and(
          eq(contactImports.workspaceId, workspaceId),
          eq(contactImports.id, importId),
          eq(contactImports.status, 'running'),
        ),
      );
    if (!contactImport) {
      return;
    }
    const context = await createWorkspaceContext(jobContext, workspaceId);
    try {
      await importRows(context, contactImport);
      await endImport(context, contactImport);
    } catch (error) {
      if (context.signal.aborted) {
        await enqueueJob(context, importContactsJob, { workspaceId, importId });
        return;
      }
      if (error instanceof ProblemError) {
        await endImport(context, contactImport, error.message);
        return;
      }
      if (context.isLastAttempt) {
        await endImport(context, contactImport, INTERRUPTED_MESSAGE);
      }
      throw error;
    }
  },
});

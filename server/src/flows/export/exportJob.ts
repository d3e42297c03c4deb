import { EXPORT_RETENTION_DAYS } from '@worksprig/core/privacy';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { deleteFiles, storeFile } from '../../modules/files';
import { notifyUser } from '../../modules/notifications';
import { createWorkspaceContext } from '../../modules/workspaces';
import { streamArchive, type ArchiveEntry } from '../../platform/archive';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { matchRecord } from '../../platform/database/queries';
import { buildAppUrl } from '../../platform/http/appUrl';
import {
  defineJob,
  enqueueJob,
  type Job,
  type JobContext,
} from '../../platform/jobs/job';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { buildExportReadyEmail } from './emails';
import { workspaceExports, type ExportRow } from './tables';
import { listWorkspaceEntries, type WorkspaceEntry } from './workspaceEntries';

const EXPORT_SCREEN_PATH = '/settings/export';
const payloadSchema = z.object({ workspaceId: z.string(), id: z.string() });

type ExportContext = JobContext & WorkspaceContext;

async function updateExport(
  context: WorkspaceContext,
  id: string,
  changes: Partial<ExportRow>,
): Promise<void> {
  await context.db
    .update(workspaceExports)
    .set(changes)
    .where(matchRecord(context, workspaceExports, id));
}

function trackProgress(
  context: ExportContext,
  id: string,
  entries: WorkspaceEntry[],
): ArchiveEntry[] {
  const totalCount = entries.reduce(
    (total, entry) => total + entry.chunkCount,
    0,
  );
  let writtenCount = 0;
  let savedPercent = 0;

  async function* generateContent({ content, chunkCount }: WorkspaceEntry) {
    const endCount = writtenCount + chunkCount;
    for await (const chunk of content) {
      context.signal.throwIfAborted();
      yield chunk;
      writtenCount = Math.min(writtenCount + 1, endCount);
      const progressPercent = Math.floor((writtenCount / totalCount) * 99);
      if (progressPercent > savedPercent) {
        savedPercent = progressPercent;
        await updateExport(context, id, { progressPercent });
      }
    }
  }
  return entries.map(entry => ({ ...entry, content: generateContent(entry) }));
}

async function buildExport(
  context: ExportContext,
  { id, fileId }: ExportRow,
): Promise<void> {
  const { workspace, clock, settings } = context;
  await deleteFiles(context, [fileId]);
  const entries = trackProgress(
    context,
    id,
    await listWorkspaceEntries(context),
  );
  const { size } = await storeFile(
    context,
    {
      id: fileId,
      name: 'workspace-export.zip',
      kind: 'data',
      contentType: 'application/zip',
      readerIds: [],
    },
    streamArchive(entries),
  );
  await runInTransaction(context, async transaction => {
    await updateExport(transaction, id, {
      status: 'done',
      progressPercent: 100,
      size,
      expiresAt: getInstant(clock, EXPORT_RETENTION_DAYS * DAY_MS),
    });
    await notifyUser(transaction, {
      userId: workspace.ownerId,
      kind: 'workspace',
      title: 'Your export is ready',
      body: `Download it within ${EXPORT_RETENTION_DAYS} days.`,
      path: EXPORT_SCREEN_PATH,
      emailContent: buildExportReadyEmail({
        workspaceName: workspace.name,
        url: buildAppUrl(settings, EXPORT_SCREEN_PATH),
      }),
    });
  });
}

export const buildExportJob: Job<z.infer<typeof payloadSchema>> = defineJob({
  name: 'exports_build',
  queue: 'bulk',
  maxAttempts: 3,
  payload: payloadSchema,
  async run(jobContext, payload) {
    const { workspaceId, id } = payload;
    const [row] = await jobContext.db
      .select()
      .from(workspaceExports)
      .where(
        and(
          eq(workspaceExports.workspaceId, workspaceId),
          eq(workspaceExports.id, id),
        ),
      );
    if (row?.status !== 'running') {
      return;
    }
    const context = await createWorkspaceContext(jobContext, workspaceId);
    try {
      await buildExport(context, row);
    } catch (error) {
      await deleteFiles(context, [row.fileId]);
      if (context.signal.aborted) {
        await enqueueJob(context, buildExportJob, payload);
        return;
      }
      if (context.isLastAttempt) {
        await updateExport(context, id, { status: 'failed' });
      }
      throw error;
    }
  },
});

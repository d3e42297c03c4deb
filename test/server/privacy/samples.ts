import { createExport, deleteWorkspace } from '@worksprig/core/privacy';
import { buildExportJob } from '../../../server/src/flows/export/exportJob';

/** Runs only the export's job, because the table-driven tests leave many others queued. */
async function createExportInput(owner, server) {
  const { id } = await owner.call(createExport);
  const { signal } = new AbortController();
  await buildExportJob.run(
    { ...server.context, signal, isLastAttempt: true },
    { workspaceId: owner.workspace.id, id },
  );
  return { id };
}

export const operationSamples = {
  exports_get: createExportInput,
  exports_download: createExportInput,
  workspaces_delete: owner => ({ id: owner.workspace.id }),
  async me_delete(owner) {
    await owner.call(deleteWorkspace, { id: owner.workspace.id });
    return {};
  },
};

const workspaceName = 'Harbour Studio';

export const emailSamples = {
  buildDeletionCodeEmail: { code: '123456' },
  buildAccountErasedEmail: {},
  buildWorkspaceDeletedEmail: { workspaceName },
  buildWorkspaceErasedEmail: { workspaceName },
  buildExportReadyEmail: {
    workspaceName,
    url: 'https://work.example.com/app/settings/export',
  },
};

import * as operations from '@worksprig/core/files';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { registerMediaRoute } from './mediaRoute';
import { buildSignedFileUrl } from './mediaUrls';
import { sweepFilesJob } from './references';
import { buildFileDownload, getReadableFile } from './storage';

export const filesModule: ServerModule = {
  handlers: [
    defineHandler(operations.downloadFile, async (context, { id }) =>
      buildFileDownload(context, await getReadableFile(context, id)),
    ),
    defineHandler(operations.getFileLink, async (context, { id, width }) => ({
      ...(await getReadableFile(context, id)),
      url: buildSignedFileUrl(context, id, width),
    })),
  ],
  jobs: [sweepFilesJob],
  registerPages: registerMediaRoute,
};

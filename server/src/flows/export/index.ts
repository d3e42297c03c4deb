import * as operations from '@worksprig/core/privacy';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { exportAccount } from './accountExport';
import { buildExportJob } from './exportJob';
import {
  createExport,
  downloadExport,
  getExport,
  listExports,
  sweepExportsJob,
} from './workspaceExports';

export const exportFlow: ServerModule = {
  handlers: [
    defineHandler(operations.createExport, createExport),
    defineHandler(operations.listExports, listExports),
    defineHandler(operations.getExport, getExport),
    defineHandler(operations.downloadExport, downloadExport),
    defineHandler(operations.exportAccount, exportAccount),
  ],
  jobs: [buildExportJob, sweepExportsJob],
};

import * as operations from '@worksprig/core/contactImports';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { createContactImport } from './createImport';
import { eraseSkippedRowMentions } from './erasure';
import { importContactsJob } from './importJob';
import {
  deleteContactImport,
  getContactImport,
  listContactImports,
} from './importRecords';
import { previewContactImport } from './previewImport';
import { downloadSkippedRows } from './skippedRows';
import { startContactImport } from './startImport';
import { sweepImportsJob } from './sweepJob';

export const contactImportsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listContactImports, listContactImports),
    defineHandler(operations.getContactImport, getContactImport),
    defineHandler(operations.createContactImport, createContactImport),
    defineHandler(operations.previewContactImport, previewContactImport),
    defineHandler(operations.startContactImport, startContactImport),
    defineHandler(operations.deleteContactImport, deleteContactImport),
    defineHandler(operations.downloadSkippedRows, downloadSkippedRows),
  ],
  jobs: [importContactsJob, sweepImportsJob],
  eraseMentions: eraseSkippedRowMentions,
};

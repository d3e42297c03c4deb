import { buffer as readToBuffer } from 'node:stream/consumers';
import { uploadFile } from '@worksprig/core/files';
import { storePdf } from '../modules/agreements';
import { readUpload, storeFile, storeImage } from '../modules/files';
import { requireHttp } from '../platform/context';
import { defineHandler } from '../platform/http/handler';

export const uploadFileHandler = defineHandler(
  uploadFile,
  async (context, { id }) => {
    const { name, kind, content } = await readUpload(
      requireHttp(context).request,
    );
    if (kind === 'image') {
      return storeImage(context, {
        id,
        name,
        bytes: await readToBuffer(content),
      });
    }
    if (kind === 'pdf') {
      return storePdf(context, {
        id,
        name,
        bytes: await readToBuffer(content),
      });
    }
    return storeFile(
      context,
      { id, name, kind, contentType: 'application/octet-stream' },
      content,
    );
  },
  { managesTransactions: true },
);

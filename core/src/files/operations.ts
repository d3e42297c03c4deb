import * as z from 'zod';
import {
  APP_AND_KEY,
  defineOperation,
  downloadSchema,
  idObjectSchema,
  idSchema,
} from '../common';
import { IMAGE_WIDTHS, storedFileSchema } from './schemas';

export const uploadFile = defineOperation({
  name: 'files_upload',
  summary: 'Upload an image, a PDF or a CSV file as the multipart field "file"',
  method: 'POST',
  path: '/files',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  requestMediaType: 'multipart/form-data',
  input: z.object({ id: idSchema.optional() }),
  output: storedFileSchema,
});

export const downloadFile = defineOperation({
  name: 'files_download',
  summary: 'Download the bytes of a file',
  method: 'GET',
  path: '/files/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  responseMediaType: 'application/octet-stream',
  input: idObjectSchema,
  output: downloadSchema,
});

export const getFileLink = defineOperation({
  name: 'files_link',
  summary: 'Describe a file, with a short-lived signed URL for it',
  method: 'GET',
  path: '/files/{id}/link',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema.extend({ width: z.literal(IMAGE_WIDTHS).optional() }),
  output: storedFileSchema.extend({ url: z.string() }),
});

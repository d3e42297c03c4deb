import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  defineText,
  downloadSchema,
  emptySchema,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  AGREEMENT_STATUSES,
  agreementContentSchema,
  agreementEventSchema,
  agreementSchema,
  agreementSummarySchema,
  documentPreviewSchema,
  signerIdentitySchema,
} from './schemas';

export const listAgreements = defineOperation({
  name: 'agreements_list',
  summary: 'Find agreements by title, signer or status',
  method: 'GET',
  path: '/agreements',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({
    q: defineText(200).optional(),
    /** `open` is sent or partially signed. `my_turn` waits for the caller's own signature. */
    status: z.enum([...AGREEMENT_STATUSES, 'open', 'my_turn']).optional(),
  }),
  output: definePage(agreementSummarySchema),
});

export const countAgreements = defineOperation({
  name: 'agreements_count',
  summary: 'Count the open and the completed agreements',
  method: 'GET',
  path: '/agreements/count',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: emptySchema,
  output: z.object({
    open: z.number().int(),
    myTurn: z.number().int(),
    completed: z.number().int(),
  }),
});

export const getAgreement = defineOperation({
  name: 'agreements_get',
  summary: 'Read an agreement, with the status of each signer',
  method: 'GET',
  path: '/agreements/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: agreementSchema,
});

export const createAgreement = defineOperation({
  name: 'agreements_create',
  summary: 'Draft an agreement from an uploaded PDF',
  method: 'POST',
  path: '/agreements',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: agreementContentSchema.partial().extend({
    id: idSchema.optional(),
    title: agreementContentSchema.shape.title,
    fileRef: agreementContentSchema.shape.fileRef,
  }),
  output: agreementSchema,
});

export const updateAgreement = defineOperation({
  name: 'agreements_update',
  summary: 'Change a draft agreement',
  method: 'PATCH',
  path: '/agreements/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: agreementContentSchema.partial().extend({ id: idSchema }),
  output: agreementSchema,
});

export const deleteAgreement = defineOperation({
  name: 'agreements_delete',
  summary: 'Delete a draft, voided or expired agreement',
  method: 'DELETE',
  path: '/agreements/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const sendAgreement = defineOperation({
  name: 'agreements_send',
  summary: 'Send a draft agreement to its first signer',
  method: 'POST',
  path: '/agreements/{id}/send',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'send',
  input: idObjectSchema,
  output: agreementSchema,
});

export const remindSigner = defineOperation({
  name: 'agreements_remind',
  summary: 'Email a reminder to the signer whose turn it is',
  method: 'POST',
  path: '/agreements/{id}/remind',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'send',
  input: idObjectSchema,
  output: agreementSchema,
});

export const correctSigner = defineOperation({
  name: 'agreements_correct_signer',
  summary: 'Correct the address of a signer, which ends their earlier links',
  method: 'POST',
  path: '/agreements/{id}/signers/{signerId}/correct',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'send',
  input: signerIdentitySchema
    .partial({ name: true })
    .extend({ id: idSchema, signerId: idSchema }),
  output: agreementSchema,
});

export const voidAgreement = defineOperation({
  name: 'agreements_void',
  summary: 'Void a sent agreement, and tell the signers who have received it',
  method: 'POST',
  path: '/agreements/{id}/void',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'send',
  input: idObjectSchema.extend({ reason: defineText(500).default('') }),
  output: agreementSchema,
});

export const listAgreementEvents = defineOperation({
  name: 'agreements_list_events',
  summary: 'List the history of an agreement, oldest first',
  method: 'GET',
  path: '/agreements/{id}/events',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: z.object({ items: z.array(agreementEventSchema) }),
});

export const downloadAgreement = defineOperation({
  name: 'agreements_download',
  summary: 'Download the original or the completed PDF of an agreement',
  method: 'GET',
  path: '/agreements/{id}/pdf',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  responseMediaType: 'application/pdf',
  input: idObjectSchema.extend({ version: z.enum(['original', 'completed']) }),
  output: downloadSchema,
});

export const previewAgreement = defineOperation({
  name: 'agreements_preview',
  summary: 'List the page images of an agreement, with the signatures so far',
  method: 'GET',
  path: '/agreements/{id}/pages',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: documentPreviewSchema,
});

export const previewPdf = defineOperation({
  name: 'agreements_preview_file',
  summary: 'List the page images of an uploaded PDF',
  method: 'GET',
  path: '/files/{id}/pages',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: documentPreviewSchema,
});

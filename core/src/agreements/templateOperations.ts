import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  agreementContentSchema,
  agreementSchema,
  fieldSchema,
  MAX_SIGNER_COUNT,
  signerIdentitySchema,
} from './schemas';

const templateSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  fileRef: z.string(),
  /** How many signers must be named to send it. */
  openRoleCount: z.number().int(),
  createdAt: z.string(),
});

const templateSchema = templateSummarySchema.extend({
  message: z.string(),
  expiryDays: z.number().int(),
  /** In signing order. A role without a `member` is open. */
  roles: z.array(
    z.object({
      id: z.string(),
      member: z.object({ name: z.string(), email: z.string() }).nullable(),
    }),
  ),
  /** Each `signerId` is the id of a role. */
  fields: z.array(fieldSchema),
});

export type AgreementTemplateSummary = z.infer<typeof templateSummarySchema>;
export type AgreementTemplate = z.infer<typeof templateSchema>;

export const listAgreementTemplates = defineOperation({
  name: 'agreements_list_templates',
  summary: 'List the agreement templates',
  method: 'GET',
  path: '/agreement-templates',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(templateSummarySchema),
});

export const getAgreementTemplate = defineOperation({
  name: 'agreements_get_template',
  summary: 'Read an agreement template',
  method: 'GET',
  path: '/agreement-templates/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: templateSchema,
});

export const createAgreementTemplate = defineOperation({
  name: 'agreements_create_template',
  summary:
    'Save the document, fields and message of an agreement as a template for all members',
  method: 'POST',
  path: '/agreement-templates',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: z.object({
    id: idSchema.optional(),
    agreementId: idSchema,
    title: agreementContentSchema.shape.title,
    message: agreementContentSchema.shape.message.optional(),
  }),
  output: templateSchema,
});

export const deleteAgreementTemplate = defineOperation({
  name: 'agreements_delete_template',
  summary: 'Delete an agreement template',
  method: 'DELETE',
  path: '/agreement-templates/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const sendAgreementTemplate = defineOperation({
  name: 'agreements_send_template',
  summary:
    'Send an agreement from a template; id is the template’s, and signers fill its open roles in order',
  method: 'POST',
  path: '/agreement-templates/{id}/send',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'send',
  input: agreementContentSchema
    .pick({ title: true, message: true })
    .partial()
    .extend({
      id: idSchema,
      signers: z.array(signerIdentitySchema).max(MAX_SIGNER_COUNT).default([]),
    }),
  output: agreementSchema,
});

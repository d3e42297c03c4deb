import * as z from 'zod';
import {
  defineOperation,
  definePage,
  defineRequiredText,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';

export const API_REFERENCE_PATH = '/api-reference';
export const API_KEY_REQUESTS_PER_MINUTE = 1200;

const apiKeySchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  /** The member who created the key, and whose rights it has. */
  userId: z.string(),
  label: z.string(),
  prefix: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
  revokedAt: z.string().nullable(),
});

export type ApiKey = z.infer<typeof apiKeySchema>;

export const listApiKeys = defineOperation({
  name: 'api_keys_list',
  summary: 'List your API keys or, as the owner, everyone’s',
  method: 'GET',
  path: '/api-keys',
  access: 'member',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(apiKeySchema),
});

export const createApiKey = defineOperation({
  name: 'api_keys_create',
  summary: 'Create an API key, whose secret is returned once',
  method: 'POST',
  path: '/api-keys',
  access: 'member',
  effect: 'write',
  input: z.object({ id: idSchema.optional(), label: defineRequiredText(100) }),
  output: apiKeySchema.extend({ secret: z.string().optional() }),
  secretFields: ['secret'],
});

export const getApiKey = defineOperation({
  name: 'api_keys_get',
  summary: 'Read an API key, without its secret',
  method: 'GET',
  path: '/api-keys/{id}',
  access: 'member',
  effect: 'read',
  input: idObjectSchema,
  output: apiKeySchema,
});

export const renameApiKey = defineOperation({
  name: 'api_keys_update',
  summary: 'Change the label of an API key',
  method: 'PATCH',
  path: '/api-keys/{id}',
  access: 'member',
  effect: 'write',
  input: createApiKey.input.extend({ id: idSchema }),
  output: apiKeySchema,
});

export const revokeApiKey = defineOperation({
  name: 'api_keys_delete',
  summary: 'Revoke an API key',
  method: 'DELETE',
  path: '/api-keys/{id}',
  access: 'member',
  effect: 'delete',
  input: idObjectSchema,
  output: apiKeySchema,
});

import * as z from 'zod';
import {
  defineOperation,
  definePage,
  defineRequiredText,
  emptySchema,
  idObjectSchema,
  pageInputSchema,
} from '../common';
import {
  passkeyOptionsSchema,
  passkeyRegistrationSchema,
  passkeySchema,
} from './passkeySchemas';

const passkeyNameSchema = defineRequiredText(100);

export const startPasskeySignIn = defineOperation({
  name: 'auth_passkey_options',
  summary: 'Get the WebAuthn options for signing in with a passkey',
  method: 'POST',
  path: '/auth/passkey-options',
  access: 'public',
  effect: 'write',
  input: emptySchema,
  output: passkeyOptionsSchema,
});

export const startPasskeyRegistration = defineOperation({
  name: 'passkeys_options',
  summary: 'Get the WebAuthn options for adding a passkey',
  method: 'POST',
  path: '/passkeys/options',
  access: 'user',
  effect: 'write',
  input: emptySchema,
  output: passkeyOptionsSchema,
});

export const createPasskey = defineOperation({
  name: 'passkeys_create',
  summary: 'Add a passkey, named after the device by default',
  method: 'POST',
  path: '/passkeys',
  access: 'user',
  effect: 'write',
  input: z.object({
    name: passkeyNameSchema.optional(),
    credential: passkeyRegistrationSchema,
  }),
  output: passkeySchema,
});

export const listPasskeys = defineOperation({
  name: 'passkeys_list',
  summary: 'List the passkeys of the signed-in user',
  method: 'GET',
  path: '/passkeys',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(passkeySchema),
});

export const renamePasskey = defineOperation({
  name: 'passkeys_update',
  summary: 'Rename a passkey',
  method: 'PATCH',
  path: '/passkeys/{id}',
  access: 'user',
  effect: 'write',
  input: idObjectSchema.extend({ name: passkeyNameSchema }),
  output: passkeySchema,
});

export const deletePasskey = defineOperation({
  name: 'passkeys_delete',
  summary: 'Remove a passkey',
  method: 'DELETE',
  path: '/passkeys/{id}',
  access: 'user',
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

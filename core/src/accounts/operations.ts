import * as z from 'zod';
import {
  defineOperation,
  defineRequiredText,
  emailSchema,
  emptySchema,
  timeZoneSchema,
} from '../common';
import { passkeyAssertionSchema } from './passkeySchemas';
import {
  codeCredentialsSchema,
  sessionGrantSchema,
  userSchema,
} from './schemas';

export const requestSignInCode = defineOperation({
  name: 'auth_email',
  summary: 'Mail a six-digit sign-in code',
  method: 'POST',
  path: '/auth/email',
  access: 'public',
  effect: 'send',
  input: z.object({ email: emailSchema }),
  output: emptySchema,
});

export const verifySignIn = defineOperation({
  name: 'auth_verify',
  summary: 'Exchange an email and its code, or a passkey, for tokens',
  method: 'POST',
  path: '/auth/verify',
  access: 'public',
  effect: 'write',
  input: codeCredentialsSchema
    .extend({ passkey: passkeyAssertionSchema })
    .partial(),
  output: sessionGrantSchema,
});

export const refreshSession = defineOperation({
  name: 'auth_refresh',
  summary: 'Exchange a refresh token for new tokens',
  method: 'POST',
  path: '/auth/refresh',
  access: 'public',
  effect: 'write',
  input: z.object({ refreshToken: z.string().max(200).optional() }),
  output: sessionGrantSchema,
});

export const endSession = defineOperation({
  name: 'auth_sign_out',
  summary: 'End the sign-in that a refresh token belongs to',
  method: 'POST',
  path: '/auth/sign-out',
  access: 'public',
  effect: 'write',
  input: refreshSession.input,
  output: emptySchema,
});

export const getProfile = defineOperation({
  name: 'me_get',
  summary: 'Read the signed-in user',
  method: 'GET',
  path: '/me',
  access: 'user',
  effect: 'read',
  input: emptySchema,
  output: userSchema,
});

export const updateProfile = defineOperation({
  name: 'me_update',
  summary: 'Change the name or time zone of the signed-in user',
  method: 'PATCH',
  path: '/me',
  access: 'user',
  effect: 'write',
  input: z
    .object({ name: defineRequiredText(100), timeZone: timeZoneSchema })
    .partial(),
  output: userSchema,
});

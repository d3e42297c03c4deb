import * as z from 'zod';

// The members of WebAuthn's JSON credentials that verification reads.
const credentialSchema = z.object({
  id: z.string().max(2000),
  rawId: z.string().max(2000),
  // The phone's passkey library may omit these two.
  type: z.literal('public-key').default('public-key'),
  clientExtensionResults: z.object({}).default({}),
});

export const passkeyRegistrationSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.string(),
    attestationObject: z.string(),
  }),
});

export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.string(),
    authenticatorData: z.string(),
    signature: z.string(),
  }),
});

/** WebAuthn creation or request options, in their JSON form. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

export type Passkey = z.infer<typeof passkeySchema>;
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

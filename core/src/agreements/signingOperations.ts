import * as z from 'zod';
import {
  defineOperation,
  defineRequiredText,
  defineText,
  idObjectSchema,
  idSchema,
  timeZoneSchema,
} from '../common';
import { agreementSchema, SIGNER_STATUSES } from './schemas';
import { hasInk } from './strokes';

export const MAX_SIGNATURE_LENGTH = 120;
export const MAX_FIELD_TEXT_LENGTH = 500;
export const MAX_DECLINE_REASON_LENGTH = 500;

const MAX_POINT_COUNT = 20_000;
const MISSING_SIGNATURE_MESSAGE = 'Draw or type your signature.';

const coordinateSchema = z.number().min(-100_000).max(100_000);

const signatureSchema = z.union(
  [
    z.object({
      text: defineText(MAX_SIGNATURE_LENGTH).refine(
        text => /[\p{L}\p{N}]/u.test(text),
        'Type your name.',
      ),
    }),
    z.object({
      /** Each stroke is a list of `[x, y]` points. The drawing is scaled to fit each field. */
      strokes: z
        .array(z.array(z.tuple([coordinateSchema, coordinateSchema])).min(1))
        .refine(hasInk, MISSING_SIGNATURE_MESSAGE)
        .refine(
          strokes => strokes.flat().length <= MAX_POINT_COUNT,
          'This drawing is too detailed. Clear it and try again.',
        ),
    }),
  ],
  MISSING_SIGNATURE_MESSAGE,
);

export const submissionSchema = z.object({
  consent: z.literal(true, 'Agree to sign electronically to continue.'),
  signature: signatureSchema,
  /** Defaults to the first letters of the signer's name. */
  initials: signatureSchema.optional(),
  values: z
    .record(idSchema, z.union([defineText(MAX_FIELD_TEXT_LENGTH), z.boolean()]))
    .default({}),
  /** Decides the day that date fields show. */
  timeZone: timeZoneSchema.optional(),
});

const refusalSchema = z.object({
  reason: defineRequiredText(MAX_DECLINE_REASON_LENGTH),
});

export type Signature = z.infer<typeof signatureSchema>;
export type Submission = z.output<typeof submissionSchema>;

const tokenShape = { token: z.string().max(200) };
const signerStatusSchema = z.object({ status: z.enum(SIGNER_STATUSES) });

export const signByLink = defineOperation({
  name: 'signing_sign',
  summary: 'Sign an agreement through an emailed link',
  method: 'POST',
  path: '/sign/{token}',
  access: 'public',
  effect: 'send',
  input: submissionSchema.extend(tokenShape),
  output: signerStatusSchema,
});

export const declineByLink = defineOperation({
  name: 'signing_decline',
  summary: 'Decline to sign through an emailed link, which voids the agreement',
  method: 'POST',
  path: '/sign/{token}/decline',
  access: 'public',
  effect: 'send',
  input: refusalSchema.extend(tokenShape),
  output: signerStatusSchema,
});

export const markViewedByLink = defineOperation({
  name: 'signing_mark_viewed',
  summary: 'Record that the signer has started to read the agreement',
  method: 'POST',
  path: '/sign/{token}/view',
  access: 'public',
  effect: 'write',
  input: z.object(tokenShape),
  output: signerStatusSchema,
});

export const signAgreement = defineOperation({
  name: 'agreements_sign',
  summary: 'Sign an agreement as the signed-in member',
  method: 'POST',
  path: '/agreements/{id}/sign',
  access: 'member',
  effect: 'send',
  input: submissionSchema.extend({ id: idSchema }),
  output: agreementSchema,
});

export const declineAgreement = defineOperation({
  name: 'agreements_decline',
  summary: 'Decline to sign as the signed-in member, which voids the agreement',
  method: 'POST',
  path: '/agreements/{id}/decline',
  access: 'member',
  effect: 'send',
  input: idObjectSchema.extend(refusalSchema.shape),
  output: agreementSchema,
});

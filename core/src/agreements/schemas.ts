import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  idSchema,
  instantSchema,
} from '../common';

export const AGREEMENT_STATUSES = [
  'draft',
  'sent',
  'partially_signed',
  'completed',
  'voided',
  'expired',
] as const;
export const SIGNER_STATUSES = [
  'pending',
  'viewed',
  'signed',
  'declined',
] as const;
export const FIELD_KINDS = [
  'signature',
  'initials',
  'date',
  'text',
  'checkbox',
] as const;

export const MAX_SIGNER_COUNT = 20;
export const MAX_FIELD_COUNT = 2000;
export const MAX_FIELD_LABEL_LENGTH = 100;
export const DEFAULT_EXPIRY_DAYS = 30;

// Fractions that a client computed from pixels can add up to slightly more than 1.
const PAGE_EDGE = 1.0001;

export const signerIdentitySchema = z.object({
  name: defineRequiredText(120),
  email: emailSchema,
});

const signerInputSchema = signerIdentitySchema.extend({
  id: idSchema.optional(),
  order: z.number().int().min(0).max(1000),
});

/** `x`, `y`, `w` and `h` are fractions of the displayed page, from its top left. */
const fieldInputSchema = z
  .object({
    id: idSchema.optional(),
    page: z.number().int().min(1),
    x: z.number().min(0).max(1),
    y: z.number().min(0).max(1),
    w: z.number().min(0.001).max(1),
    h: z.number().min(0.001).max(1),
    signerId: idSchema,
    kind: z.enum(FIELD_KINDS),
    /** What a text or checkbox field asks for. */
    label: defineText(MAX_FIELD_LABEL_LENGTH).default(''),
    /** Applies to text and checkbox fields. The other kinds are always filled in. */
    isRequired: z.boolean().default(false),
  })
  .refine(
    ({ x, y, w, h }) => x + w <= PAGE_EDGE && y + h <= PAGE_EDGE,
    'Keep the field inside the page.',
  );

export const agreementContentSchema = z.object({
  title: defineRequiredText(200),
  fileRef: idSchema,
  message: defineText(2000),
  /** Counted from sending, unless `expiresAt` is set. */
  expiryDays: z.number().int().min(1).max(365),
  expiresAt: instantSchema.nullable(),
  signers: z.array(signerInputSchema).max(MAX_SIGNER_COUNT),
  fields: z.array(fieldInputSchema).max(MAX_FIELD_COUNT),
});

export const fieldSchema = z.object({
  id: z.string(),
  page: z.number().int(),
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
  signerId: z.string(),
  kind: z.enum(FIELD_KINDS),
  label: z.string(),
  isRequired: z.boolean(),
});

const signerSchema = z.object({
  id: z.string(),
  agreementId: z.string(),
  name: z.string(),
  email: z.string(),
  order: z.number().int(),
  status: z.enum(SIGNER_STATUSES),
  invitedAt: z.string().nullable(),
  remindedAt: z.string().nullable(),
  viewedAt: z.string().nullable(),
  signedAt: z.string().nullable(),
  declinedAt: z.string().nullable(),
});

export const agreementSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(AGREEMENT_STATUSES),
  senderId: z.string().nullable(),
  fileRef: z.string(),
  completedFileRef: z.string().nullable(),
  /** In signing order. */
  signers: z.array(signerSchema),
  /** Increases with each edit and each corrected address. */
  revision: z.number().int(),
  createdAt: z.string(),
  updatedAt: z.string(),
  sentAt: z.string().nullable(),
  expiresAt: z.string().nullable(),
  completedAt: z.string().nullable(),
});

export const agreementSchema = agreementSummarySchema.extend({
  message: z.string(),
  expiryDays: z.number().int(),
  fields: z.array(fieldSchema),
  /** The original has a digital signature, which the completed PDF cannot keep valid. */
  hasDigitalSignature: z.boolean(),
  originalSha256: z.string().nullable(),
  completedSha256: z.string().nullable(),
  isSealed: z.boolean(),
  voidReason: z.string().nullable(),
});

export const agreementEventSchema = z.object({
  id: z.string(),
  description: z.string(),
  ipAddress: z.string().nullable(),
  createdAt: z.string(),
});

export const documentPreviewSchema = z.object({
  fileName: z.string(),
  hasDigitalSignature: z.boolean(),
  /** Displayed sizes in points, with short-lived image URLs. */
  pages: z.array(
    z.object({ width: z.number(), height: z.number(), url: z.string() }),
  ),
});

export type AgreementStatus = (typeof AGREEMENT_STATUSES)[number];
export type FieldKind = (typeof FIELD_KINDS)[number];
export type AgreementContent = z.output<typeof agreementContentSchema>;
export type AgreementField = z.infer<typeof fieldSchema>;
export type SignerIdentity = z.infer<typeof signerIdentitySchema>;
export type Signer = z.infer<typeof signerSchema>;
export type AgreementSummary = z.infer<typeof agreementSummarySchema>;
export type Agreement = z.infer<typeof agreementSchema>;
export type AgreementEvent = z.infer<typeof agreementEventSchema>;
export type DocumentPreview = z.infer<typeof documentPreviewSchema>;
export type DocumentPage = DocumentPreview['pages'][number];

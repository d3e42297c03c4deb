import {
  AGREEMENT_STATUSES,
  SIGNER_STATUSES,
  type AgreementField,
  type FieldValues,
  type Signature,
} from '@worksprig/core/agreements';
import {
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { contacts } from '../contacts/tables';
import { defineRecordColumns } from '../workspaces/tables';

export const agreements = pgTable(
  'agreements',
  {
    ...defineRecordColumns(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** As it was at sending. */
    senderName: text().notNull().default(''),
    title: text().notNull(),
    message: text().notNull(),
    /** The title and the signers, folded. */
    searchText: text().notNull(),
    fileRef: uuid().notNull(),
    hasDigitalSignature: boolean().notNull(),
    fields: jsonb().$type<AgreementField[]>().notNull(),
    status: text({ enum: AGREEMENT_STATUSES }).notNull().default('draft'),
    revision: integer().notNull().default(1),
    expiryDays: integer().notNull(),
    expiresAt: instant(),
    updatedAt: instant().notNull(),
    sentAt: instant(),
    originalSha256: text(),
    voidReason: text(),
    completedAt: instant(),
    completedFileRef: uuid(),
    completedSha256: text(),
    isSealed: boolean().notNull().default(false),
  },
  table => [
    defineWorkspaceKey(table),
    index('agreements_newest').on(table.workspaceId, table.createdAt, table.id),
    index('agreements_by_file').on(table.workspaceId, table.fileRef),
    index('agreements_by_sender').on(table.senderId),
    index('agreements_by_expiry').on(table.status, table.expiresAt),
    index('agreements_by_hash').on(table.completedSha256),
  ],
);

export const signers = pgTable(
  'signers',
  {
    workspaceId: uuid().notNull(),
    agreementId: uuid().notNull(),
    /** Unique within the agreement: those made from one template share their signer ids. */
    id: uuid().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    order: integer().notNull(),
    status: text({ enum: SIGNER_STATUSES }).notNull().default('pending'),
    invitedAt: instant(),
    /** When the one automatic reminder is due. Null once it is sent or no longer needed. */
    reminderDueAt: instant(),
    remindedAt: instant(),
    viewedAt: instant(),
    signedAt: instant(),
    declinedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.agreementId, table.id] }),
    defineWorkspaceReference(
      'signers_agreement',
      [table.workspaceId, table.agreementId],
      agreements,
    ),
    index('signers_by_email').on(table.workspaceId, table.email),
    index('signers_by_reminder').on(table.reminderDueAt),
  ],
);

function defineSignerColumns() {
  return {
    workspaceId: uuid().notNull(),
    agreementId: uuid().notNull(),
    signerId: uuid().notNull(),
  };
}

type SignerColumns = Record<
  keyof ReturnType<typeof defineSignerColumns>,
  AnyPgColumn
>;

function defineSignerKey(table: SignerColumns) {
  return primaryKey({
    columns: [table.workspaceId, table.agreementId, table.signerId],
  });
}

function defineSignerReference(name: string, table: SignerColumns) {
  return foreignKey({
    name,
    columns: [table.workspaceId, table.agreementId, table.signerId],
    foreignColumns: [signers.workspaceId, signers.agreementId, signers.id],
  }).onDelete('cascade');
}

/** One row for each email, so that a reminder leaves the first link working. */
export const signingLinks = pgTable(
  'signing_links',
  {
    ...defineSignerColumns(),
    tokenHash: text().primaryKey(),
    isRevoked: boolean().notNull().default(false),
  },
  table => [
    defineSignerReference('signing_links_signer', table),
    index('signing_links_by_signer').on(
      table.workspaceId,
      table.agreementId,
      table.signerId,
    ),
  ],
);

/** What a signer submitted, with its evidence. Never updated. */
export const signatures = pgTable(
  'signatures',
  {
    ...defineSignerColumns(),
    signature: jsonb().$type<Signature>().notNull(),
    initials: jsonb().$type<Signature>().notNull(),
    fieldValues: jsonb().$type<FieldValues>().notNull(),
    timeZone: text().notNull(),
    consentWording: text().notNull(),
    channel: text({ enum: ['link', 'app'] }).notNull(),
    ipAddress: text(),
    userAgent: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    defineSignerKey(table),
    defineSignerReference('signatures_signer', table),
  ],
);

export const signerContacts = pgTable(
  'signer_contacts',
  { ...defineSignerColumns(), contactId: uuid().notNull() },
  table => [
    defineSignerKey(table),
    defineSignerReference('signer_contacts_signer', table),
    defineWorkspaceReference(
      'signer_contacts_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
    index('signer_contacts_by_contact').on(table.workspaceId, table.contactId),
  ],
);

/** The append-only history that the audit trail prints. */
export const agreementEvents = pgTable(
  'agreement_events',
  {
    ...defineRecordColumns(),
    agreementId: uuid().notNull(),
    description: text().notNull(),
    ipAddress: text(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.agreementId, table.id] }),
    defineWorkspaceReference(
      'agreement_events_agreement',
      [table.workspaceId, table.agreementId],
      agreements,
    ),
  ],
);

export const agreementTemplates = pgTable(
  'agreement_templates',
  {
    ...defineRecordColumns(),
    title: text().notNull(),
    message: text().notNull(),
    fileRef: uuid().notNull(),
    expiryDays: integer().notNull(),
    /** In signing order. `memberId` is the user who always signs in that role. */
    roles: jsonb().$type<{ id: string; memberId: string | null }[]>().notNull(),
    fields: jsonb().$type<AgreementField[]>().notNull(),
  },
  table => [defineWorkspaceKey(table)],
);

export type AgreementRow = typeof agreements.$inferSelect;
export type SignerRow = typeof signers.$inferSelect;
export type SignatureRow = typeof signatures.$inferSelect;
export type TemplateRow = typeof agreementTemplates.$inferSelect;

/** `signers` is in signing order. */
export type AgreementRecord = AgreementRow & { signers: SignerRow[] };

import type { ParsedInput } from '@worksprig/core/common';
import {
  buildContactSearchText,
  MAX_CUSTOM_FIELD_COUNT,
  mergeCustomFields,
  repeatsConsent,
  type ContactFields,
  type CustomFields,
} from '@worksprig/core/contacts';
import type * as operations from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  mapConstraintError,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ConflictError, ValidationError } from '../../platform/errors';
import { getInstant, MINUTE_MS } from '../../platform/time/clock';
import { buildRecordValues } from '../workspaces';
import { lockAddresses } from './addressRecords';
import { applyRequestedConsent, inheritAddressRecord } from './consent';
import { getContact } from './readContacts';
import { contacts, UNIQUE_EMAIL_CONSTRAINT, type ContactRow } from './tables';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const DUPLICATE_EMAIL_MESSAGE =
  'Another contact already has this email address.';

const mapDuplicateEmail = mapConstraintError(
  UNIQUE_EMAIL_CONSTRAINT,
  () =>
    new ConflictError('email_taken', DUPLICATE_EMAIL_MESSAGE, {
      errors: { email: DUPLICATE_EMAIL_MESSAGE },
    }),
);

function applyCustomFields(
  current: CustomFields,
  changes: CustomFields | undefined,
): CustomFields | undefined {
  if (!changes) {
    return undefined;
  }
  const customFields = mergeCustomFields(current, changes);
  if (Object.keys(customFields).length > MAX_CUSTOM_FIELD_COUNT) {
    throw new ValidationError({
      customFields: `A contact can have at most ${MAX_CUSTOM_FIELD_COUNT} custom fields.`,
    });
  }
  return customFields;
}

export async function createContact(
  context: WorkspaceContext,
  {
    consent,
    consentSource,
    consentAt,
    ...input
  }: ParsedInput<typeof operations.createContact>,
): Promise<ContactRow> {
  if (consentAt && consentAt > getInstant(context.clock, MAX_CLOCK_SKEW_MS)) {
    throw new ValidationError({ consentAt: 'Choose a time in the past.' });
  }
  const fields = {
    ...input,
    firstName: input.firstName ?? '',
    lastName: input.lastName ?? '',
    phone: input.phone || null,
    customFields: applyCustomFields({}, input.customFields),
  };
  await lockAddresses(context);
  const rows = await context.db
    .insert(contacts)
    .values({
      ...fields,
      ...buildRecordValues(context),
      searchText: buildContactSearchText(fields),
    })
    .returning()
    .catch(mapDuplicateEmail);
  const contact = requireRow(rows, 'contact');
  await inheritAddressRecord(context, contact);
  await applyRequestedConsent(context, await getContact(context, contact), {
    consent,
    consentSource,
    consentAt,
  });
  return getContact(context, contact);
}

export async function updateContact(
  context: WorkspaceContext,
  {
    id,
    consent,
    consentSource,
    ...changes
  }: ParsedInput<typeof operations.updateContact>,
): Promise<ContactRow> {
  await lockAddresses(context);
  const previous = await getContact(context, { id });
  const merged = { ...previous, ...changes };
  await context.db
    .update(contacts)
    .set({
      ...changes,
      phone: merged.phone || null,
      customFields: applyCustomFields(
        previous.customFields,
        changes.customFields,
      ),
      searchText: buildContactSearchText(merged),
    })
    .where(matchRecord(context, contacts, id))
    .catch(mapDuplicateEmail);
  if (merged.email !== previous.email) {
    await inheritAddressRecord(context, merged);
  }
  if (!repeatsConsent({ consent, consentSource }, previous)) {
    await applyRequestedConsent(context, await getContact(context, { id }), {
      consent,
      consentSource,
    });
  }
  return getContact(context, { id });
}

/** For guests. An existing contact keeps its name and consent. */
export async function findOrCreateContact(
  context: WorkspaceContext,
  guest: Pick<ContactFields, 'email'> & { name: string },
): Promise<ContactRow> {
  await lockAddresses(context);
  const [contact] = await context.db
    .select()
    .from(contacts)
    .where(matchWorkspace(context, contacts, eq(contacts.email, guest.email)));
  const [firstName, ...otherNames] = guest.name.trim().split(/\s+/);
  return (
    contact ??
    createContact(context, {
      email: guest.email,
      firstName,
      lastName: otherNames.join(' '),
    })
  );
}

import {
  BOUNCE_LIMIT,
  CONSENT_SOURCE_MESSAGE,
  lacksConsentSource,
  type Consent,
  type Contact,
} from '@worksprig/core/contacts';
import { eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Actor, WorkspaceContext } from '../../platform/context';
import { matchRecord, matchWorkspace } from '../../platform/database/queries';
import { ForbiddenError, ValidationError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import {
  buildAddressHash,
  findAddressRecord,
  lockAddresses,
  matchAddressRecord,
} from './addressRecords';
import {
  addressRecords,
  consentEvents,
  contacts,
  type ContactRow,
} from './tables';

// Every function here must run inside a transaction.

/** Matches the contacts that a campaign may go to. */
export const IS_MAILABLE: SQL = sql`(${contacts.consent} = 'opted_in' and ${contacts.bounceCount} < ${BOUNCE_LIMIT})`;

interface ConsentChange {
  consent: Consent;
  source: string;
  wording?: string;
  at?: string;
}

async function writeConsent(
  context: WorkspaceContext,
  contactId: string,
  change: ConsentChange,
): Promise<void> {
  const { db, clock, workspace } = context;
  const { consent, source, wording, at = getInstant(clock) } = change;
  await db
    .update(contacts)
    .set({ consent, consentSource: source, consentAt: at })
    .where(matchRecord(context, contacts, contactId));
  await db.insert(consentEvents).values({
    workspaceId: workspace.id,
    contactId,
    consent,
    source,
    wording,
    createdAt: at,
  });
}

/** Records a withdrawal for `email`, whether or not a contact has that address. */
export async function unsubscribeAddress(
  context: WorkspaceContext,
  email: string,
  source: string,
): Promise<void> {
  const { db, clock, workspace } = context;
  const now = getInstant(clock);
  await lockAddresses(context);
  await db
    .insert(addressRecords)
    .values({
      workspaceId: workspace.id,
      addressHash: buildAddressHash(context, email),
      unsubscribedAt: now,
    })
    .onConflictDoUpdate({
      target: [addressRecords.workspaceId, addressRecords.addressHash],
      set: {
        unsubscribedAt: sql`coalesce(${addressRecords.unsubscribedAt}, ${now})`,
      },
    });
  const [contact] = await db
    .select({ id: contacts.id })
    .from(contacts)
    .where(
      matchWorkspace(
        context,
        contacts,
        eq(contacts.email, email),
        ne(contacts.consent, 'unsubscribed'),
      ),
    );
  if (contact) {
    await writeConsent(context, contact.id, {
      consent: 'unsubscribed',
      source,
    });
  }
}

/** The only function that lifts an unsubscribe. Call it only for the recipient's own confirmation. */
export async function confirmOptIn(
  context: WorkspaceContext,
  contact: Pick<ContactRow, 'id' | 'email'>,
  evidence: { source: string; wording: string },
): Promise<void> {
  await lockAddresses(context);
  // The confirmation mail arrived, so earlier bounces no longer describe the address.
  await context.db
    .update(addressRecords)
    .set({ unsubscribedAt: null, bounceCount: 0 })
    .where(matchAddressRecord(context, contact.email));
  await context.db
    .update(contacts)
    .set({ bounceCount: 0 })
    .where(matchRecord(context, contacts, contact.id));
  await writeConsent(context, contact.id, { consent: 'opted_in', ...evidence });
}

/** Adds one bounce to `email`. The caller counts a recipient at most once per campaign. */
export async function recordBounce(
  context: WorkspaceContext,
  email: string,
): Promise<void> {
  const { db, workspace } = context;
  await lockAddresses(context);
  const [record] = await db
    .insert(addressRecords)
    .values({
      workspaceId: workspace.id,
      addressHash: buildAddressHash(context, email),
      bounceCount: 1,
    })
    .onConflictDoUpdate({
      target: [addressRecords.workspaceId, addressRecords.addressHash],
      set: { bounceCount: sql`${addressRecords.bounceCount} + 1` },
    })
    .returning();
  await db
    .update(contacts)
    .set({ bounceCount: record?.bounceCount })
    .where(matchWorkspace(context, contacts, eq(contacts.email, email)));
}

/** Gives a contact the unsubscribe and the bounces of the address that it has just received. */
export async function inheritAddressRecord(
  context: WorkspaceContext,
  contact: ContactRow,
): Promise<void> {
  const record = await findAddressRecord(context, contact.email);
  const bounceCount = record?.bounceCount ?? 0;
  if (bounceCount !== contact.bounceCount) {
    await context.db
      .update(contacts)
      .set({ bounceCount })
      .where(matchRecord(context, contacts, contact.id));
  }
  if (record?.unsubscribedAt) {
    await writeConsent(context, contact.id, {
      consent: 'unsubscribed',
      source: 'Earlier unsubscribe',
      at: record.unsubscribedAt,
    });
  } else if (contact.consent !== 'unknown') {
    await writeConsent(context, contact.id, {
      consent: 'unknown',
      source: 'Email address changed',
    });
  }
}

/** Applies the consent that a user, key or agent asked for. An unsubscribe is left as it is. */
export async function applyRequestedConsent(
  context: WorkspaceContext & { actor?: Actor },
  contact: ContactRow,
  { consent = contact.consent, consentSource, consentAt }: Partial<Contact>,
): Promise<void> {
  const isUnchanged =
    consent === contact.consent &&
    (consentSource ?? contact.consentSource) === contact.consentSource;
  if (isUnchanged) {
    return;
  }
  if (consent === 'opted_in' && context.actor?.caller === 'agent') {
    throw new ForbiddenError('The agent can’t mark anyone as opted in.');
  }
  if (contact.consent === 'unsubscribed') {
    return;
  }
  if (lacksConsentSource({ consent, consentSource })) {
    throw new ValidationError({ consentSource: CONSENT_SOURCE_MESSAGE });
  }
  if (consent === 'unsubscribed') {
    await unsubscribeAddress(
      context,
      contact.email,
      consentSource || 'Set by the team',
    );
  } else {
    await writeConsent(context, contact.id, {
      consent,
      source: consentSource ?? '',
      at: consent === 'opted_in' && consentAt ? consentAt : undefined,
    });
  }
}

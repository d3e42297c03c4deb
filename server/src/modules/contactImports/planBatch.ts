import type { ImportCounts } from '@worksprig/core/contactImports';
import { BOUNCE_LIMIT, type Contact } from '@worksprig/core/contacts';
import { eq, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { matchWorkspace } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { addressRecords, buildAddressHash, contacts } from '../contacts';
import type { RowBatch } from './batches';
import {
  applySuppression,
  buildBlankContact,
  mergeRow,
  type AddressRecord,
} from './mergeContact';

export interface ContactChange {
  /** Undefined for a new contact. */
  previous: Contact | undefined;
  next: Contact;
}

// Both lookups are lateral, one index probe per address. The statistics lag far behind
// a running import, and a plain join would then scan the workspace for every batch.
const LISTED_EMAIL = sql`listed.address`;

function listEmails(emails: string[]) {
  return sql`unnest(${sql.param(emails)}::text[]) as listed(address)`;
}

/** Locks the rows until the transaction of `context`, if any, ends. */
async function findContacts(context: WorkspaceContext, emails: string[]) {
  const match = context.db
    .select()
    .from(contacts)
    .where(matchWorkspace(context, contacts, eq(contacts.email, LISTED_EMAIL)))
    .for('no key update')
    .as('contact');
  const rows = await context.db
    .select()
    .from(listEmails(emails))
    .crossJoinLateral(match);
  return new Map<string, Contact>(
    rows.map(({ contact }) => [contact.email, contact]),
  );
}

async function findAddressRecords(context: WorkspaceContext, emails: string[]) {
  const addressHash = buildAddressHash(context, LISTED_EMAIL);
  const match = context.db
    .select()
    .from(addressRecords)
    .where(
      matchWorkspace(
        context,
        addressRecords,
        eq(addressRecords.addressHash, addressHash),
      ),
    )
    .limit(1)
    .as('record');
  const rows = await context.db
    .select({
      email: sql<string>`${LISTED_EMAIL}`,
      unsubscribedAt: match.unsubscribedAt,
      bounceCount: match.bounceCount,
    })
    .from(listEmails(emails))
    .crossJoinLateral(match);
  return new Map<string, AddressRecord>(rows.map(row => [row.email, row]));
}

/** Computes what `batch` does to the workspace's contacts, for the preview and the import alike. */
export async function planBatch(
  context: WorkspaceContext,
  batch: RowBatch,
): Promise<{ changes: ContactChange[]; counts: ImportCounts }> {
  const now = getInstant(context.clock);
  const rowsByEmail = new Map(batch.contacts.map(row => [row.email, row]));
  const emails = [
    ...new Set([...rowsByEmail.keys(), ...batch.suppressions.keys()]),
  ];
  // Locking in one order keeps concurrent imports from deadlocking.
  const existingContacts = await findContacts(context, emails.toSorted());
  const records = await findAddressRecords(
    context,
    emails.filter(email => !existingContacts.has(email)),
  );

  const changes: ContactChange[] = [];
  const counts = {
    created: 0,
    updated: 0,
    keptOptOuts: 0,
    mailable: 0,
    repeated: batch.repeatedRows.length,
    skipped: batch.skippedRows.length,
  };
  for (const email of emails) {
    const previous = existingContacts.get(email);
    const row = rowsByEmail.get(email);
    const suppression = batch.suppressions.get(email);
    if (!previous && !row) {
      continue;
    }
    const current =
      previous ??
      buildBlankContact(
        { id: generateId(), email, createdAt: now },
        records.get(email),
      );
    const merged = row ? mergeRow(current, row, now) : current;
    const next = suppression
      ? applySuppression(merged, suppression, { row, now })
      : merged;
    changes.push({ previous, next });
    if (row) {
      counts[previous ? 'updated' : 'created']++;
      counts.keptOptOuts += Number(
        current.consent === 'unsubscribed' && !suppression?.isWithdrawn,
      );
      counts.mailable += Number(
        next.consent === 'opted_in' && next.bounceCount < BOUNCE_LIMIT,
      );
    }
  }
  return { changes, counts };
}

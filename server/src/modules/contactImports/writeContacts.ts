import { isDeepStrictEqual } from 'node:util';
import {
  BOUNCE_LIMIT,
  buildContactSearchText,
  type Contact,
} from '@worksprig/core/contacts';
import { sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { getInstant } from '../../platform/time/clock';
import {
  addressRecords,
  buildAddressHash,
  consentEvents,
  contacts,
} from '../contacts';
import type { Suppression } from './batches';
import type { ContactChange } from './planBatch';

// Each statement takes its rows as one JSON parameter, which spares building thousands of placeholders.

function buildContactInsert(workspaceId: string, changes: ContactChange[]) {
  const rows = changes.map(({ next }) => ({
    ...next,
    searchText: buildContactSearchText(next),
  }));
  return sql`
    insert into ${contacts} (
      workspace_id, id, created_at, email, first_name, last_name, phone, tags, notes,
      custom_fields, consent, consent_source, consent_at, bounce_count, search_text)
    select ${workspaceId}, imported.* from json_to_recordset(${JSON.stringify(rows)}::json) as imported(
      id uuid, "createdAt" timestamptz, email text, "firstName" text, "lastName" text, phone text, tags text[], notes text,
      "customFields" jsonb, consent text, "consentSource" text, "consentAt" timestamptz, "bounceCount" integer, "searchText" text)`;
}

function hasConsentChanged(previous: Contact | undefined, next: Contact) {
  return (
    next.consent !== (previous?.consent ?? 'unknown') ||
    next.consentSource !== (previous?.consentSource ?? '')
  );
}

async function appendConsentEvents(
  { db, clock, workspace }: WorkspaceContext,
  changes: ContactChange[],
): Promise<void> {
  const now = getInstant(clock);
  const events = changes
    .filter(({ previous, next }) => hasConsentChanged(previous, next))
    .map(({ next }) => ({
      id: generateId(),
      contactId: next.id,
      consent: next.consent,
      source: next.consentSource,
      createdAt: (next.consent !== 'unknown' && next.consentAt) || now,
    }));
  await db.execute(sql`
    insert into ${consentEvents} (workspace_id, id, contact_id, consent, source, created_at)
    select ${workspace.id}, event.* from json_to_recordset(${JSON.stringify(events)}::json)
      as event(id uuid, "contactId" uuid, consent text, source text, "createdAt" timestamptz)`);
}

/** Writes the contacts that `changes` adds or alters, each consent change with its history row. */
export async function writeContacts(
  context: WorkspaceContext,
  changes: ContactChange[],
): Promise<void> {
  const { db, workspace } = context;
  const additions = changes.filter(({ previous }) => !previous);
  const updates = changes.filter(
    ({ previous, next }) => previous && !isDeepStrictEqual(previous, next),
  );
  if (additions.length > 0) {
    await db.execute(buildContactInsert(workspace.id, additions));
  }
  if (updates.length > 0) {
    // Every row conflicts. Unlike a join, a conflict finds it by primary key whatever the statistics say.
    await db.execute(sql`${buildContactInsert(workspace.id, updates)}
    on conflict (workspace_id, id) do update set
      first_name = excluded.first_name, last_name = excluded.last_name, phone = excluded.phone,
      tags = excluded.tags, notes = excluded.notes, custom_fields = excluded.custom_fields,
      consent = excluded.consent, consent_source = excluded.consent_source, consent_at = excluded.consent_at,
      bounce_count = excluded.bounce_count, search_text = excluded.search_text`);
  }
  await appendConsentEvents(context, changes);
}

/** Records withdrawals and bounces under the hashed address, where they outlive the contact. */
export async function writeSuppressions(
  context: WorkspaceContext,
  suppressions: Suppression[],
): Promise<void> {
  if (suppressions.length === 0) {
    return;
  }
  const { db, clock, workspace } = context;
  const now = getInstant(clock);
  const rows = suppressions.map(
    ({ email, isWithdrawn, isBounced, withdrawnAt = now }) => ({
      email,
      unsubscribedAt: isWithdrawn ? withdrawnAt : null,
      bounceCount: isBounced ? BOUNCE_LIMIT : 0,
    }),
  );
  await db.execute(sql`
    insert into ${addressRecords} (workspace_id, address_hash, unsubscribed_at, bounce_count)
    select ${workspace.id}, ${buildAddressHash(context, sql`suppressed.email`)}, "unsubscribedAt", "bounceCount"
    from json_to_recordset(${JSON.stringify(rows)}::json)
      as suppressed(email text, "unsubscribedAt" timestamptz, "bounceCount" integer)
    order by suppressed.email
    on conflict (workspace_id, address_hash) do update set
      unsubscribed_at = coalesce(${addressRecords.unsubscribedAt}, excluded.unsubscribed_at),
      bounce_count = greatest(${addressRecords.bounceCount}, excluded.bounce_count)`);
}

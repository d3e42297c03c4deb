import { joinDetails, type PageInput } from '@worksprig/core/common';
import type { Consent, TimelineEntry } from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import { matchWorkspace } from '../../platform/database/queries';
import type { TimelineSource } from '../../platform/module';
import { getContact } from './readContacts';
import { consentEvents } from './tables';

const CONSENT_ENTRIES: Record<
  Consent,
  { kind: TimelineEntry['kind']; title: string }
> = {
  opted_in: { kind: 'opted_in', title: 'Opted in' },
  unsubscribed: { kind: 'unsubscribed', title: 'Unsubscribed' },
  unknown: { kind: 'consent_reset', title: 'Consent unknown' },
};

export const listConsentTimeline: TimelineSource = async (context, contact) => {
  const events = await context.db
    .select()
    .from(consentEvents)
    .where(
      matchWorkspace(
        context,
        consentEvents,
        eq(consentEvents.contactId, contact.id),
      ),
    );
  return events.map(({ id, consent, source, mergedEmail, createdAt }) => {
    const { kind, title } = CONSENT_ENTRIES[consent];
    return {
      id,
      kind,
      title: joinDetails(source ? `${title}: ${source}` : title, mergedEmail),
      at: createdAt,
      link: null,
    };
  });
};

export async function listConsentHistory(
  context: WorkspaceContext,
  { id, ...page }: PageInput & { id: string },
) {
  await getContact(context, { id });
  return queryNewestRows(
    context.db,
    consentEvents,
    matchWorkspace(context, consentEvents, eq(consentEvents.contactId, id)),
    page,
  );
}

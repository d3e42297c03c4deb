import { joinDetails } from '@worksprig/core/common';
import type { Consent, TimelineEntry } from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import { matchWorkspace } from '../../platform/database/queries';
import type { TimelineSource } from '../../platform/module';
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

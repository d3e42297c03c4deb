import {
  listContactTimeline,
  type TimelineEntry,
} from '@worksprig/core/contacts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/iconNames';
import { formatDateTime } from '../../utils/dates';
import { Button, Card, Row, RowGroup, Text } from '../ui';
import { CardPlaceholder } from './CardPlaceholder';

const ENTRY_ICONS: Record<
  TimelineEntry['kind'],
  { icon: IconName; iconTone: ColorName }
> = {
  opted_in: { icon: 'check-decagram-outline', iconTone: 'success-ink' },
  unsubscribed: { icon: 'email-off-outline', iconTone: 'danger-ink' },
  consent_reset: { icon: 'help-circle-outline', iconTone: 'muted' },
  delivered: { icon: 'email-outline', iconTone: 'muted' },
  opened: { icon: 'email-open-outline', iconTone: 'muted' },
  clicked: { icon: 'cursor-default-click-outline', iconTone: 'info-ink' },
  bounced: { icon: 'email-alert-outline', iconTone: 'warning-ink' },
  event: { icon: 'calendar-month-outline', iconTone: 'info-ink' },
  booked: { icon: 'calendar-check-outline', iconTone: 'info-ink' },
  booking_cancelled: { icon: 'calendar-remove-outline', iconTone: 'muted' },
  agreement_sent: { icon: 'file-document-outline', iconTone: 'muted' },
  signed: { icon: 'draw-pen', iconTone: 'success-ink' },
  agreement_declined: { icon: 'close-circle-outline', iconTone: 'danger-ink' },
  enquiry: { icon: 'message-text-outline', iconTone: 'info-ink' },
};

export function ContactTimeline({ contactId }: { contactId: string }) {
  const timeline = usePagedQuery(listContactTimeline, {
    id: contactId,
    limit: 20,
  });
  const entries = timeline.items;
  const openLink = useOpenLink();
  return (
    <Card title="Timeline">
      {entries ? (
        <RowGroup>
          {entries.length === 0 && (
            <Text variant="small" tone="muted">
              Emails, bookings and agreements will appear here.
            </Text>
          )}
          {entries.map(({ id, kind, title, at, link }) => (
            <Row
              key={id}
              title={title}
              subtitle={formatDateTime(at)}
              {...ENTRY_ICONS[kind]}
              onPress={link ? () => openLink(link) : undefined}
            />
          ))}
          {timeline.hasNextPage && (
            <Button
              label="Show earlier"
              variant="link"
              onPress={() => timeline.loadNextPage?.()}
            />
          )}
        </RowGroup>
      ) : (
        <CardPlaceholder query={timeline} />
      )}
    </Card>
  );
}

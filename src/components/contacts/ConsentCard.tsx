import { formatCount, joinDetails, LIMITS } from '@worksprig/core/common';
import {
  BOUNCE_LIMIT,
  CONSENT_LABELS,
  listConsentHistory,
  type Consent,
  type Contact,
} from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { formatDateTime } from '../../utils/dates';
import {
  Badge,
  Card,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '../ui';
import { CONSENT_STATUSES } from './consentStatus';

function ConsentBadge({ consent }: { consent: Consent }) {
  return (
    <Badge label={CONSENT_LABELS[consent]} status={CONSENT_STATUSES[consent]} />
  );
}

function ConsentHistorySheet({ id, onClose }: { id: string; onClose(): void }) {
  const history = useOperationQuery(listConsentHistory, {
    id,
    limit: LIMITS.pageSize,
  });
  return (
    <Sheet title="Consent history" onClose={onClose}>
      <QueryView query={history}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <Text tone="muted">No consent has been recorded yet.</Text>
            )}
            {items.map(event => (
              <View key={event.id}>
                <Row
                  title={event.source || 'No source given'}
                  subtitle={joinDetails(
                    formatDateTime(event.createdAt),
                    event.mergedEmail,
                  )}
                  trailing={<ConsentBadge consent={event.consent} />}
                />
                {event.wording ? (
                  <Text variant="small" tone="secondary" className="pb-2">
                    “{event.wording}”
                  </Text>
                ) : null}
              </View>
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}

interface ConsentCardProps {
  contact: Contact;
  hasHistory: boolean;
  className: string;
}

export function ConsentCard({
  contact,
  hasHistory,
  className,
}: ConsentCardProps) {
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { consent, consentSource, consentAt } = contact;
  return (
    <Card
      overline="Consent"
      action={<ConsentBadge consent={consent} />}
      className={className}
    >
      <View className="-mb-2">
        <Row
          title={
            consentSource ||
            (consent === 'unknown' ? 'No consent recorded' : 'Set by the team')
          }
          subtitle={
            consentAt
              ? formatDateTime(consentAt)
              : 'Campaigns go only to people who opted in'
          }
          hasChevron={hasHistory}
          onPress={hasHistory ? () => setIsHistoryOpen(true) : undefined}
        />
      </View>
      {isHistoryOpen && (
        <ConsentHistorySheet
          id={contact.id}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </Card>
  );
}

export function BounceNotice({ bounceCount }: { bounceCount: number }) {
  if (bounceCount === 0) {
    return null;
  }
  const consequence =
    bounceCount >= BOUNCE_LIMIT
      ? 'Campaigns no longer go to it. Correct the address to reach this person again.'
      : `After ${BOUNCE_LIMIT} bounces, campaigns leave it out.`;
  return (
    <Notice
      status="warning"
      message={`${formatCount(bounceCount, 'email')} to this address bounced. ${consequence}`}
    />
  );
}

import { formatNumber } from '@worksprig/core/common';
import { CONSENT_LABELS, getContactName } from '@worksprig/core/contacts';
import { View } from 'react-native';
import type { SegmentCount } from '../../../hooks/contacts/useSegmentCount';
import { Badge, Card, FigureCard, Grid, Notice, Row, RowGroup } from '../../ui';
import { CardPlaceholder } from '../CardPlaceholder';
import { CONSENT_STATUSES } from '../consentStatus';

export function SegmentPreview({ query, hasIncompleteRule }: SegmentCount) {
  if (!query.data) {
    return (
      <Card title="Who matches">
        <CardPlaceholder query={query} />
      </Card>
    );
  }
  const { total, mailable, sample = [] } = query.data;
  return (
    <View className="gap-3">
      {hasIncompleteRule && (
        <Notice message="A rule counts once it has a value." />
      )}
      <Grid columnCount={2}>
        <FigureCard
          label="Matching"
          value={formatNumber(total)}
          caption="Meet the rules"
          icon="account-multiple-outline"
          status="info"
        />
        <FigureCard
          label="Mailable"
          value={formatNumber(mailable)}
          caption="Can get campaigns"
          icon="email-outline"
          status="success"
        />
      </Grid>
      {sample.length > 0 && (
        <Card title={total > sample.length ? 'Some of them' : 'Who matches'}>
          <RowGroup>
            {sample.map(contact => (
              <Row
                key={contact.id}
                title={getContactName(contact)}
                subtitle={contact.email}
                trailing={
                  <Badge
                    label={CONSENT_LABELS[contact.consent]}
                    status={CONSENT_STATUSES[contact.consent]}
                  />
                }
              />
            ))}
          </RowGroup>
        </Card>
      )}
    </View>
  );
}

import { listAgreementEvents } from '@worksprig/core/agreements';
import { joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { formatDateTime } from '../../../utils/dates';
import { Card, QueryView, RowGroup, Text } from '../../ui';

export function AgreementHistory({ agreementId }: { agreementId: string }) {
  const events = useOperationQuery(listAgreementEvents, { id: agreementId });
  return (
    <Card title="History">
      <QueryView query={events}>
        {({ items }) => (
          <RowGroup>
            {[...items]
              .reverse()
              .map(({ id, description, createdAt, ipAddress }) => (
                <View key={id} className="gap-0.5 py-2">
                  <Text variant="medium">{description}</Text>
                  <Text variant="caption" tone="muted">
                    {joinDetails(
                      formatDateTime(createdAt),
                      ipAddress && `IP ${ipAddress}`,
                    )}
                  </Text>
                </View>
              ))}
          </RowGroup>
        )}
      </QueryView>
    </Card>
  );
}

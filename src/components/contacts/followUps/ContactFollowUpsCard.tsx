import { joinDetails } from '@worksprig/core/common';
import { listFollowUps, type FollowUp } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useDescribeAssignee } from '../../../hooks/contacts/useFollowUps';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { formatDay } from '../../../utils/dates';
import { Badge, Card, Row, RowGroup } from '../../ui';
import { CardPlaceholder } from '../CardPlaceholder';
import { DUE_PERIOD_STYLES, getDuePeriod } from './duePeriods';
import { FollowUpRow } from './FollowUpRow';
import { FollowUpSheet } from './FollowUpSheet';

export function ContactFollowUpsCard({
  contactId,
  className,
}: {
  contactId: string;
  className: string;
}) {
  const query = useOperationQuery(listFollowUps, { contactId, done: false });
  const describeAssignee = useDescribeAssignee();
  const [editedFollowUp, setEditedFollowUp] = useState<FollowUp>();
  const followUps = query.data?.items;
  const nextStyle =
    followUps?.[0] && DUE_PERIOD_STYLES[getDuePeriod(followUps[0])];

  return (
    <Card
      overline="Follow-up"
      action={
        nextStyle && <Badge label={nextStyle.badge} status={nextStyle.status} />
      }
      className={className}
    >
      <View className="-mb-2">
        <RowGroup>
          {!followUps && <CardPlaceholder query={query} />}
          {followUps?.length === 0 && (
            <Row
              title="Nothing planned"
              subtitle="Choose Follow up to set a reminder"
            />
          )}
          {followUps?.map(followUp => (
            <FollowUpRow
              key={followUp.id}
              followUp={followUp}
              subtitle={joinDetails(
                formatDay(followUp.dueAt),
                describeAssignee(followUp),
              )}
              onPress={() => setEditedFollowUp(followUp)}
            />
          ))}
        </RowGroup>
      </View>
      {editedFollowUp && (
        <FollowUpSheet
          followUp={editedFollowUp}
          onClose={() => setEditedFollowUp(undefined)}
        />
      )}
    </Card>
  );
}

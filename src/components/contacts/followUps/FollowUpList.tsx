import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import type { FollowUp } from '@worksprig/core/contacts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDescribeAssignee } from '../../../hooks/contacts/useFollowUps';
import type { PagedQuery } from '../../../hooks/useOperationQuery';
import { formatDateTime } from '../../../utils/dates';
import { IconButton, LEFT_ACCENT_CLASSES, PagedList, Text } from '../../ui';
import { DUE_PERIOD_STYLES, getDuePeriod } from './duePeriods';
import { FollowUpRow } from './FollowUpRow';

interface FollowUpListProps {
  query: PagedQuery<FollowUp>;
  showsAssignee: boolean;
  empty: ReactElement;
  onEdit(followUp: FollowUp): void;
}

export function FollowUpList({
  query,
  showsAssignee,
  empty,
  onEdit,
}: FollowUpListProps) {
  const navigation = useNavigation();
  const describeAssignee = useDescribeAssignee();

  function renderRow(followUp: FollowUp, index: number) {
    const { contactId, contactName, dueAt, done } = followUp;
    const period = getDuePeriod(followUp);
    const { heading, status } = DUE_PERIOD_STYLES[period];
    const previous = query.items?.[index - 1];
    const startsPeriod =
      !done && (!previous || getDuePeriod(previous) !== period);
    return (
      <View className="gap-2">
        {startsPeriod && (
          <Text
            role="heading"
            aria-level={2}
            variant="overline"
            tone="secondary"
            className="pt-2"
          >
            {heading}
          </Text>
        )}
        <View
          className={`flex-row items-center rounded-xl border border-line bg-surface py-1 pl-3.5 pr-1 ${LEFT_ACCENT_CLASSES[done ? 'neutral' : status]}`}
        >
          <View className="flex-1">
            <FollowUpRow
              followUp={followUp}
              subtitle={joinDetails(
                contactName,
                formatDateTime(dueAt),
                showsAssignee && describeAssignee(followUp),
              )}
              onPress={() =>
                navigation.navigate('ContactDetail', { id: contactId })
              }
            />
          </View>
          <IconButton
            icon="pencil-outline"
            label={`Edit follow-up with ${contactName}`}
            variant="plain"
            onPress={() => onEdit(followUp)}
          />
        </View>
      </View>
    );
  }

  return <PagedList query={query} renderRow={renderRow} empty={empty} />;
}

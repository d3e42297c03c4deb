import { useNavigation } from '@react-navigation/native';
import { listAgentRuns } from '@worksprig/core/agent';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { formatDateTime } from '../../utils/dates';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  PagedList,
  type ListPaneProps,
} from '../ui';
import { RUN_BADGES } from './runLabels';

export function RunListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const runs = usePagedQuery(listAgentRuns, {});
  const { getMemberName } = useMembers();
  return (
    <Page
      layout="fill"
      title="Agent history"
      actions={
        <IconButton
          icon="tune-variant"
          label="Approval settings"
          onPress={() => navigation.navigate('AgentSettings')}
        />
      }
    >
      <PagedList
        query={runs}
        empty={
          <EmptyState
            icon="history"
            title="No tasks yet"
            message="Each task is kept here, with its steps and who approved them."
          >
            <Button
              label="Give the agent a task"
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Agent' }, { pop: true })
              }
            />
          </EmptyState>
        }
        renderRow={run => (
          <ListRow
            title={run.prompt}
            subtitle={joinDetails(
              getMemberName(run.userId),
              formatDateTime(run.createdAt),
              formatCount(run.creditsUsed, 'credit'),
            )}
            status={RUN_BADGES[run.status].status}
            badge={RUN_BADGES[run.status].label}
            isSelected={run.id === selectedId}
            onPress={() => onOpen(run.id)}
          />
        )}
      />
    </Page>
  );
}

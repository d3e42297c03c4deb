import {
  deleteFocusSession,
  listFocusSessions,
  type FocusSession,
} from '@worksprig/core/focus';
import { useState } from 'react';
import { describeSession } from '../../components/focus/describeSession';
import {
  ActionSheet,
  Button,
  EmptyState,
  ListRow,
  Page,
  PagedList,
  useConfirm,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function FocusHistoryScreen({
  navigation,
}: ScreenProps<'FocusHistory'>) {
  const call = useApiCall();
  const confirm = useConfirm();
  const sessions = usePagedQuery(listFocusSessions, {});
  const [selectedSession, setSelectedSession] = useState<FocusSession>();

  const deletion = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: 'Delete this session?',
      message: 'It will no longer count towards your minutes or your streak.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteFocusSession, { id });
    }
  });

  return (
    <Page title="Focus history" layout="fill">
      <PagedList
        query={sessions}
        renderRow={session => (
          <ListRow
            {...describeSession(session)}
            onPress={() => setSelectedSession(session)}
          />
        )}
        empty={
          <EmptyState
            icon="timer-outline"
            title="No sessions yet"
            message="Each session that you start is listed here."
          >
            <Button
              label="Open the timer"
              onPress={() => navigation.popTo('Focus', { tab: 'timer' })}
            />
          </EmptyState>
        }
      />
      {selectedSession && (
        <ActionSheet
          title={describeSession(selectedSession).title}
          actions={[
            {
              label: 'Delete session',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deletion.run(selectedSession.id),
            },
          ]}
          onClose={() => setSelectedSession(undefined)}
        />
      )}
    </Page>
  );
}

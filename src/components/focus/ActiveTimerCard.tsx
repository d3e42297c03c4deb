import {
  formatMinutes,
  getEndTimeMs,
  getPlannedMs,
  getRemainingMs,
  updateFocusSession,
  type FocusSession,
} from '@worksprig/core/focus';
import { View } from 'react-native';
import { useClock } from '../../hooks/focus/useClock';
import { useTimerActions } from '../../hooks/focus/useTimerActions';
import { useAction } from '../../hooks/useAction';
import { formatTime } from '../../utils/dates';
import {
  Button,
  Card,
  showToast,
  Text,
  useConfirm,
  useOfflineReason,
} from '../ui';
import { describeSession } from './describeSession';
import { TimerRing } from './TimerRing';

export function ActiveTimerCard({ session }: { session: FocusSession }) {
  const confirm = useConfirm();
  const { changeStatus } = useTimerActions();
  const isOffline = useOfflineReason(updateFocusSession) !== undefined;
  // Rounded to whole seconds, so that the card renders once a second.
  const remainingMs = useClock(
    () => Math.ceil(getRemainingMs(session, Date.now()) / 1000) * 1000,
  );
  const isPaused = session.status === 'paused';
  const hasElapsed = remainingMs === 0;
  const caption = isPaused
    ? 'Paused'
    : `Ends at ${formatTime(getEndTimeMs(session))}`;

  const pauseToggle = useAction(() =>
    changeStatus(session.id, isPaused ? 'running' : 'paused'),
  );
  const finish = useAction(async () => {
    await changeStatus(session.id, 'done');
    showToast('Session saved');
  });
  const abandon = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Abandon this session?',
      message: 'It won’t count towards your minutes or your streak.',
      confirmLabel: 'Abandon',
      isDestructive: true,
    });
    if (isConfirmed) {
      await changeStatus(session.id, 'abandoned');
    }
  });

  return (
    <Card>
      <View className="gap-5">
        <View>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            className="text-center"
          >
            {describeSession(session).title}
          </Text>
          <Text variant="small" tone="muted" className="text-center">
            {`${formatMinutes(session.plannedMin)} from ${formatTime(session.startedAt)}`}
          </Text>
        </View>
        <TimerRing
          size={240}
          remainingMs={remainingMs}
          fraction={hasElapsed ? 1 : remainingMs / getPlannedMs(session)}
          caption={hasElapsed ? 'Time’s up' : caption}
          tone={isPaused ? 'warning' : 'brand'}
        />
        <View className="flex-row flex-wrap gap-2">
          {!hasElapsed && (
            <Button
              label={isPaused ? 'Resume' : 'Pause'}
              icon={isPaused ? 'play-outline' : 'pause'}
              className="grow basis-28"
              isLoading={pauseToggle.isPending}
              isDisabled={isOffline}
              onPress={pauseToggle.run}
            />
          )}
          <Button
            label="Finish"
            icon="check"
            variant={hasElapsed ? 'primary' : 'secondary'}
            className="grow basis-28"
            isLoading={finish.isPending}
            isDisabled={isOffline}
            onPress={finish.run}
          />
        </View>
      </View>
      {isOffline ? (
        <Text variant="caption" tone="muted" className="text-center">
          Pausing, resuming and finishing need a connection.
        </Text>
      ) : (
        <Button
          label="Abandon session"
          variant="link"
          className="-mb-2 self-center"
          onPress={abandon.run}
        />
      )}
    </Card>
  );
}

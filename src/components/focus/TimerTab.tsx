import { View } from 'react-native';
import { useRecentSessions } from '../../hooks/focus/useRecentSessions';
import { useIsWide } from '../../hooks/useIsWide';
import { QueryView } from '../ui';
import { ActiveTimerCard } from './ActiveTimerCard';
import { AlarmNotice } from './AlarmNotice';
import { FocusFigures } from './FocusFigures';
import { RecentSessionsCard } from './RecentSessionsCard';
import { StartTimerCard } from './StartTimerCard';
import { TabContent } from './TabContent';

const POLL_INTERVAL_MS = 10_000;

export function TimerTab() {
  const isWide = useIsWide();
  const { query, activeSession } = useRecentSessions(POLL_INTERVAL_MS);
  return (
    <TabContent>
      <QueryView query={query}>
        {({ items }) => (
          <View className={`gap-3 ${isWide ? 'flex-row items-start' : ''}`}>
            <View className={`gap-3 ${isWide ? 'max-w-[416px] flex-1' : ''}`}>
              {activeSession ? (
                <>
                  <ActiveTimerCard session={activeSession} />
                  <AlarmNotice />
                </>
              ) : (
                <StartTimerCard />
              )}
            </View>
            <View className={`gap-3 ${isWide ? 'flex-1' : ''}`}>
              <FocusFigures />
              <RecentSessionsCard
                sessions={items.filter(session => session !== activeSession)}
              />
            </View>
          </View>
        )}
      </QueryView>
    </TabContent>
  );
}

import { useNavigation } from '@react-navigation/native';
import { formatCount, formatNumber } from '@worksprig/core/common';
import type { Home } from '@worksprig/core/home';
import { useIsWide } from '../../hooks/useIsWide';
import { createOpenAction } from '../../navigation/destinations';
import { FigureCard, Grid } from '../ui';

const PLACEHOLDER = '–';

/** `home` is undefined until it has loaded. The cards open their screens either way. */
export function HomeFigures({ home }: { home: Home | undefined }) {
  const navigation = useNavigation();
  return (
    <Grid columnCount={useIsWide() ? 4 : 2}>
      <FigureCard
        label="Credits"
        value={home ? formatNumber(home.balance) : PLACEHOLDER}
        icon="circle-multiple-outline"
        status="success"
        onPress={() => navigation.navigate('Credits')}
      />
      <FigureCard
        label="Approvals"
        value={
          home?.approvals ? formatNumber(home.approvals.count) : PLACEHOLDER
        }
        icon="shield-check-outline"
        status="warning"
        onPress={() => navigation.dispatch(createOpenAction('Agent'))}
      />
      <FigureCard
        label="Follow-ups"
        value={home ? formatNumber(home.followUps.count) : PLACEHOLDER}
        icon="flag-outline"
        status="info"
        onPress={() => navigation.navigate('FollowUps')}
      />
      <FigureCard
        label="Focus streak"
        value={home ? formatCount(home.focusStreak ?? 0, 'day') : PLACEHOLDER}
        icon="fire"
        status="danger"
        onPress={() => navigation.navigate('Focus')}
      />
    </Grid>
  );
}

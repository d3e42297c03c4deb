import { formatCount } from '@worksprig/core/common';
import { formatMinutes, getFocusSummary } from '@worksprig/core/focus';
import dayjs from 'dayjs';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { formatIsoDate } from '../../utils/dates';
import { Chart } from '../charts/Chart';
import { Card, FigureCard, Grid, QueryView, Text } from '../ui';

export function FocusFigures() {
  const summary = useOperationQuery(getFocusSummary, {});
  const today = summary.data?.days.find(day => day.date === formatIsoDate());
  return (
    <QueryView query={summary}>
      {({ streak, bestStreak, days }) => (
        <>
          <Grid columnCount={2}>
            <FigureCard
              label="Today"
              value={formatMinutes(today?.minutes ?? 0)}
              caption={formatCount(today?.sessionCount ?? 0, 'session')}
              icon="timer-outline"
              status="success"
            />
            <FigureCard
              label="Focus streak"
              value={formatCount(streak, 'day')}
              caption={`Best: ${formatCount(bestStreak, 'day')}`}
              icon="fire"
              status="danger"
            />
          </Grid>
          <Card title="Minutes per day">
            {days.some(day => day.minutes > 0) ? (
              <Chart
                kind="bar"
                label="Minutes per day"
                points={days.map(day => ({
                  label: dayjs(day.date).format('D MMM'),
                  value: day.minutes,
                }))}
              />
            ) : (
              <Text variant="small" tone="muted">
                The minutes of your last two weeks will show here.
              </Text>
            )}
          </Card>
        </>
      )}
    </QueryView>
  );
}

import type { CampaignReport } from '@worksprig/core/campaigns';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Chart } from '../../charts/Chart';
import { Button, Card, Text } from '../../ui';

// A line through fewer points shows no trend.
const MIN_LINE_POINT_COUNT = 4;

export function OpensCard({
  opensByHour,
  opensByDay,
}: Pick<CampaignReport, 'opensByHour' | 'opensByDay'>) {
  const [isDaily, setIsDaily] = useState(false);
  const title = isDaily ? 'Opens by day' : 'Opens by hour';
  const points = (isDaily ? opensByDay : opensByHour).map(
    ({ start, count }) => ({
      label: dayjs(start).format(isDaily ? 'D MMM' : 'HH:mm'),
      value: count,
    }),
  );

  if (opensByDay.every(({ count }) => count === 0)) {
    return (
      <Card title={title}>
        <Text variant="small" tone="muted">
          Opens will appear here as they come in.
        </Text>
      </Card>
    );
  }
  return (
    <Card
      title={title}
      action={
        opensByDay.length > 1 && (
          <Button
            label={isDaily ? 'First 24 hours' : 'By day'}
            variant="link"
            onPress={() => setIsDaily(!isDaily)}
          />
        )
      }
    >
      <Chart
        key={title}
        kind={isDaily || points.length < MIN_LINE_POINT_COUNT ? 'bar' : 'line'}
        label={title}
        points={points}
      />
    </Card>
  );
}

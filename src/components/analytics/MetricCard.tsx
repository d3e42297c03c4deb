import {
  formatChange,
  sumGroups,
  type Metric,
  type Period,
} from '@worksprig/core/analytics';
import { formatNumber } from '@worksprig/core/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName, Status } from '../../theme/colors';
import { addDays, formatDateSpan } from '../../utils/calendarDates';
import { Chart } from '../charts/Chart';
import { Badge, Card, Text } from '../ui';

// Past this length, a day is too narrow to touch, so each point is a week.
const MAX_DAILY_POINT_COUNT = 31;

interface MetricCardProps {
  label: string;
  kind: 'line' | 'bar';
  tone?: ColorName;
  metric: Metric;
  period: Period;
  /** Set when a rise is neither good nor bad. */
  isChangeNeutral?: boolean;
  children?: ReactNode;
}

function getChangeStatus({ total, previousTotal }: Metric): Status {
  if (total === previousTotal) {
    return 'neutral';
  }
  return total > previousTotal ? 'success' : 'danger';
}

export function MetricCard({
  label,
  kind,
  tone,
  metric,
  period,
  isChangeNeutral,
  children,
}: MetricCardProps) {
  const { total, previousTotal, values, previousValues } = metric;
  if ([...values, ...previousValues].every(value => value === 0)) {
    return (
      <Card overline={label} className="grow">
        <Text variant="figure">0</Text>
        <Text variant="small" tone="muted">
          None in this period, or the one before.
        </Text>
      </Card>
    );
  }

  const isWeekly = values.length > MAX_DAILY_POINT_COUNT;
  const daysPerPoint = isWeekly ? 7 : 1;
  // A refund can make a day's spending negative, which the chart cannot draw.
  const listPointValues = (dailyValues: number[]) =>
    sumGroups(dailyValues, daysPerPoint).map(value => Math.max(value, 0));
  const points = listPointValues(values).map((value, index) => {
    const date = addDays(period.from, index * daysPerPoint);
    return { label: formatDateSpan(date, date), value };
  });

  return (
    <Card
      overline={label}
      className="grow"
      action={
        <Text variant="caption" tone="muted">
          {isWeekly ? 'By week' : 'By day'}
        </Text>
      }
    >
      <View className="-mb-2 flex-row flex-wrap items-center gap-x-2">
        <Text variant="figure">{formatNumber(total)}</Text>
        <Badge
          label={formatChange(total, previousTotal)}
          status={isChangeNeutral ? 'neutral' : getChangeStatus(metric)}
        />
        <Text
          variant="small"
          tone="muted"
        >{`from ${formatNumber(previousTotal)}`}</Text>
      </View>
      <Chart
        kind={kind}
        label={label}
        tone={tone}
        points={points}
        previousValues={listPointValues(previousValues)}
      />
      {children}
    </Card>
  );
}

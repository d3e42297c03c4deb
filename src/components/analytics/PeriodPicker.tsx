import type { Analytics, Period } from '@worksprig/core/analytics';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { addDays, formatDateSpan } from '../../utils/calendarDates';
import { Grid, IconButton, SegmentedControl, Text } from '../ui';

// The longer periods are whole weeks, so that every point of their weekly charts is complete.
const PERIOD_OPTIONS = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '91', label: 'Quarter' },
  { value: '364', label: 'Year' },
];

interface PeriodPickerProps {
  days: string;
  /** Undefined until the first period has loaded. */
  analytics: Analytics | undefined;
  /** An undefined `to` means today. */
  onChange(period: { days: string; to: string | undefined }): void;
}

function formatPeriod({ from, to }: Period): string {
  return dayjs(from).isSame(to, 'year')
    ? `${formatDateSpan(from, to)} ${dayjs(to).year()}`
    : `${dayjs(from).format('D MMM YYYY')} – ${dayjs(to).format('D MMM YYYY')}`;
}

export function PeriodPicker({ days, analytics, onChange }: PeriodPickerProps) {
  function showNextPeriod({ period, today }: Analytics) {
    const to = addDays(period.to, Number(days));
    onChange({ days, to: to < today ? to : undefined });
  }

  return (
    <Grid columnCount={useIsWide() ? 2 : 1}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={days}
        onChange={value => onChange({ days: value, to: undefined })}
      />
      {analytics && (
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            label="Earlier period"
            onPress={() => onChange({ days, to: analytics.previousPeriod.to })}
          />
          <View className="flex-1">
            <Text variant="label" className="text-center">
              {formatPeriod(analytics.period)}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              className="text-center"
            >{`against ${formatPeriod(analytics.previousPeriod)}`}</Text>
          </View>
          <IconButton
            icon="chevron-right"
            label="Later period"
            isDisabled={analytics.period.to >= analytics.today}
            onPress={() => showNextPeriod(analytics)}
          />
        </View>
      )}
    </Grid>
  );
}

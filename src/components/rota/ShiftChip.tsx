import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import { type Shift, type ShiftStatus } from '@worksprig/core/rota';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import type { IconName } from '../../theme/iconNames';
import { formatDatedRange } from '../../utils/calendarDates';
import { formatTime } from '../../utils/dates';
import { Icon, STATUS_TINT_CLASSES, Text, Touchable } from '../ui';
import { SHIFT_BADGES } from './shiftBadges';

const STATUS_ICONS: Record<ShiftStatus, IconName> = {
  assigned: 'clock-outline',
  accepted: 'check',
  declined: 'close',
};

const CLASH_MARK = {
  label: 'Clash',
  status: 'danger',
  icon: 'alert-outline',
} as const;

function getStatusMark(status: ShiftStatus) {
  return { ...SHIFT_BADGES[status], icon: STATUS_ICONS[status] };
}

export function ShiftLegend() {
  const marks = [
    getStatusMark('accepted'),
    getStatusMark('assigned'),
    getStatusMark('declined'),
    CLASH_MARK,
  ];
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {marks.map(({ label, status, icon }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Icon name={icon} size={14} tone={`${status}-ink`} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ShiftChip({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { label, status } = SHIFT_BADGES[shift.status];
  const mark = shift.hasClash ? CLASH_MARK : getStatusMark(shift.status);
  return (
    <Touchable
      aria-label={joinDetails(
        shift.rotaName,
        formatDatedRange(shift),
        label,
        shift.hasClash && CLASH_MARK.label,
      )}
      className={`min-h-11 justify-center rounded-lg border py-1 ${STATUS_TINT_CLASSES[status]} ${shift.hasClash ? 'border-danger' : 'border-transparent'} ${isWide ? 'px-1.5' : 'items-center'}`}
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
    >
      <Text variant="badge" maxFontSizeMultiplier={1.1}>
        {`${formatTime(shift.start)}${isWide ? '–' : '\n'}${formatTime(shift.end)}`}
      </Text>
      <View className="flex-row items-center gap-1">
        <Icon name={mark.icon} size={14} tone={`${mark.status}-ink`} />
        {isWide && (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            className="flex-1"
          >
            {shift.rotaName}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

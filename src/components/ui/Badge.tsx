import { View } from 'react-native';
import type { Status } from '../../theme/colors';
import { Text } from './Text';

export const STATUS_TINT_CLASSES: Record<Status, string> = {
  neutral: 'bg-neutral-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
};

export interface BadgeProps {
  label: string;
  status?: Status;
}

export function Badge({ label, status = 'neutral' }: BadgeProps) {
  return (
    <View
      className={`max-w-full rounded-full px-2 py-0.5 ${STATUS_TINT_CLASSES[status]}`}
    >
      <Text variant="badge" tone={`${status}-ink`} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

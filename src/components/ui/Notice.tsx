import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Status } from '../../theme/colors';
import type { IconName } from '../../theme/iconNames';
import { STATUS_TINT_CLASSES } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS: Record<Status, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  status?: Status;
  /** Usually a `Button` with the `link` variant. */
  action?: ReactNode;
}

export function Notice({ message, status = 'info', action }: NoticeProps) {
  return (
    <View
      role={status === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-lg p-3 ${STATUS_TINT_CLASSES[status]}`}
    >
      <Icon name={ICONS[status]} size={20} tone={`${status}-ink`} />
      <View className="flex-1">
        <Text variant="small">{message}</Text>
        {action && <View className="-mb-2 items-start">{action}</View>}
      </View>
    </View>
  );
}

import { View } from 'react-native';
import type { Status } from '../../theme/colors';
import type { IconName } from '../../theme/iconNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOP_ACCENT_CLASSES: Record<Status, string> = {
  neutral: 'border-t-neutral',
  success: 'border-t-success',
  warning: 'border-t-warning',
  danger: 'border-t-danger',
  info: 'border-t-info',
};

// The longest value that fits half of a 320-point screen at the full size.
const MAX_LARGE_VALUE_LENGTH = 6;

interface FigureCardProps {
  label: string;
  value: string;
  icon: IconName;
  status: Status;
  caption?: string;
  onPress?(): void;
}

export function FigureCard({
  label,
  value,
  icon,
  status,
  caption,
  onPress,
}: FigureCardProps) {
  const className = `grow rounded-xl border border-t-4 border-line bg-surface p-3 ${TOP_ACCENT_CLASSES[status]}`;
  const content = (
    <>
      <View className="flex-row items-center justify-between">
        <Text variant="overline" tone="secondary" className="shrink">
          {label}
        </Text>
        <Icon name={icon} size={16} tone={status} />
      </View>
      <View className="min-h-10 justify-center">
        <Text
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'display' : 'figure'}
        >
          {value}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={className}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}

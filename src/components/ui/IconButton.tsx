import { View } from 'react-native';
import type { IconName } from '../../theme/iconNames';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { className: 'border border-line bg-surface', tone: 'ink' },
  primary: { className: 'bg-action', tone: 'on-action' },
  plain: { className: '', tone: 'ink' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  isLoading,
  isDisabled,
}: IconButtonProps) {
  const { className, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-danger-ink px-1">
          <Text variant="badge" tone="on-action" maxFontSizeMultiplier={1.2}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

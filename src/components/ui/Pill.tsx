import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import type { IconName } from '../../theme/iconNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isDisabled,
  accessibilityLabel,
}: PillProps) {
  const tone = isSelected ? 'on-action' : 'ink';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isSelected ? 'bg-action' : 'bg-raised'}`}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/** One line of pills that scrolls sideways. It wraps on a wide window, as a mouse cannot swipe. */
export function PillRow({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  if (isWide) {
    return <View className="flex-row flex-wrap gap-2">{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
      {children}
    </ScrollView>
  );
}

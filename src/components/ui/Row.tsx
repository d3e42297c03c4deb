import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/iconNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: ColorName;
  leading?: ReactNode;
  /** Passive content at the right, such as a badge. */
  trailing?: ReactNode;
  /** A control at the right, outside the row's own touch target. */
  action?: ReactNode;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress?(): void;
}

/** A line inside a card or a sheet. */
export function Row({
  title,
  subtitle,
  icon,
  iconTone = 'secondary',
  leading,
  trailing,
  action,
  isDestructive,
  hasChevron,
  onPress,
}: RowProps) {
  const className = 'min-h-12 flex-1 flex-row items-center gap-3 py-2';
  const content = (
    <>
      {icon ? (
        <Icon name={icon} tone={isDestructive ? 'danger-ink' : iconTone} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <Text variant="label" tone={isDestructive ? 'danger-ink' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable onPress={onPress} className={className}>
          {content}
        </Touchable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action}
    </View>
  );
}

/** Draws a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            className={index > 0 ? 'border-t border-line' : ''}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

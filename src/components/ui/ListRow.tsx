import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Status } from '../../theme/colors';
import { Badge } from './Badge';
import { LEFT_ACCENT_CLASSES } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Colours the left accent and the badge. */
  status?: Status;
  badge?: string;
  leading?: ReactNode;
  isSelected?: boolean;
  /** One line each for `title` and `subtitle`, for a long list that is scanned quickly. */
  isCompact?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** A record in a list: a card with a status accent and a badge. */
export function ListRow({
  title,
  subtitle,
  status = 'neutral',
  badge,
  leading,
  isSelected,
  isCompact,
  onPress,
  onLongPress,
}: ListRowProps) {
  const lineCount = isCompact ? 1 : 2;
  return (
    <Touchable
      onPress={onPress}
      onLongPress={onLongPress}
      className={`min-h-16 flex-row items-center gap-3 rounded-xl border border-line bg-surface px-3.5 py-2.5 ${LEFT_ACCENT_CLASSES[status]} ${isSelected ? 'border-y-action border-r-action' : ''}`}
    >
      {leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={lineCount} className="flex-1">
            {title}
          </Text>
          {badge ? <Badge label={badge} status={status} /> : null}
        </View>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

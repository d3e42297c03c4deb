import type { Size, Slide } from '@worksprig/core/designs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Text, Touchable, type BadgeProps } from '../ui';
import { FittedSlidePicture } from './scene/SlidePicture';

interface DesignCardProps {
  title: string;
  subtitle: string;
  slide: Slide;
  slideSize: Size;
  badge?: BadgeProps;
  /** A control beside the title, outside the card's own touch target. */
  action?: ReactNode;
  isDisabled?: boolean;
  onPress(): void;
}

export function DesignCard({
  title,
  subtitle,
  slide,
  slideSize,
  badge,
  action,
  isDisabled,
  onPress,
}: DesignCardProps) {
  return (
    <View className="grow overflow-hidden rounded-xl border border-line bg-surface">
      <Touchable aria-label={title} disabled={isDisabled} onPress={onPress}>
        <View className="h-44 bg-raised p-2.5">
          <FittedSlidePicture slide={slide} slideSize={slideSize} />
          {badge && (
            <View className="absolute left-2 top-2">
              <Badge {...badge} />
            </View>
          )}
        </View>
        <View className={`py-2.5 pl-3 ${action ? 'pr-10' : 'pr-3'}`}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {action && (
        <View className="absolute bottom-1.5 right-0 h-11 w-11 items-center justify-center">
          {action}
        </View>
      )}
    </View>
  );
}

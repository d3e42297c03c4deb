import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Status } from '../../theme/colors';
import { Text } from './Text';

export const LEFT_ACCENT_CLASSES: Record<Status, string> = {
  neutral: 'border-l-4 border-l-neutral',
  success: 'border-l-4 border-l-success',
  warning: 'border-l-4 border-l-warning',
  danger: 'border-l-4 border-l-danger',
  info: 'border-l-4 border-l-info',
};

interface CardProps {
  title?: string;
  /** A small upper-case heading, used instead of `title`. */
  overline?: string;
  /** Shown at the right of the heading. */
  action?: ReactNode;
  accent?: Status;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  overline,
  action,
  accent,
  className = '',
  children,
}: CardProps) {
  const heading = title ?? overline;
  return (
    <View
      className={`gap-2 rounded-xl border border-line bg-surface p-4 ${accent ? LEFT_ACCENT_CLASSES[accent] : ''} ${className}`}
    >
      {heading ? (
        <View className="flex-row items-center justify-between gap-2">
          <Text
            role="heading"
            aria-level={2}
            variant={title ? 'heading' : 'overline'}
            tone={title ? 'ink' : 'secondary'}
            className="shrink"
          >
            {heading}
          </Text>
          {/* The negative margin keeps a 44-point action from making the heading taller. */}
          {action && <View className="-my-3">{action}</View>}
        </View>
      ) : null}
      {children}
    </View>
  );
}

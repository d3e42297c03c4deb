import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/iconNames';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isError,
  children,
}: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-6 py-8">
      <View
        className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${isError ? 'bg-raised' : 'bg-action-tint'}`}
      >
        <Icon name={icon} size={36} tone={isError ? 'muted' : 'action'} />
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        className="text-center"
      >
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-4 gap-3 self-stretch">{children}</View>}
    </View>
  );
}

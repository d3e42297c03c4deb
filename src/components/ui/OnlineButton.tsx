import type { Effect, Operation } from '@worksprig/core/common';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

const OFFLINE_REASONS: Record<Effect, string> = {
  read: 'This needs a connection.',
  write: 'This needs a connection.',
  send: 'Sending needs a connection.',
  publish: 'Publishing needs a connection.',
  delete: 'Deleting needs a connection.',
};

/** Why `operation`, which does not queue, is unavailable. Undefined while online. */
export function useOfflineReason(
  operation: Operation | undefined,
): string | undefined {
  return useIsOnline() || !operation
    ? undefined
    : OFFLINE_REASONS[operation.effect];
}

/** A button for an `operation` that does not queue. Offline it is disabled, with the reason. */
export function OnlineButton({
  operation,
  className = '',
  isDisabled,
  ...props
}: ButtonProps & { operation: Operation | undefined }) {
  const offlineReason = useOfflineReason(operation);
  return (
    <View className={`gap-1 ${className}`}>
      <Button
        {...props}
        isDisabled={isDisabled || offlineReason !== undefined}
      />
      {offlineReason ? (
        <Text variant="caption" tone="muted" className="text-center">
          {offlineReason}
        </Text>
      ) : null}
    </View>
  );
}

import { onlineManager } from '@tanstack/react-query';
import {
  getErrorMessage,
  hasStatus,
  NetworkError,
} from '@worksprig/core/client';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function describeError(error: unknown) {
  if (error instanceof NetworkError) {
    return {
      icon: 'cloud-off-outline',
      title: 'You’re offline',
      message:
        'This isn’t saved on this device yet. It will load when you reconnect.',
    } as const;
  }
  return {
    icon: 'alert-circle-outline',
    title: hasStatus(error, 404) ? 'Not found' : 'This didn’t load',
    message: getErrorMessage(error),
  } as const;
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  function retryRequest() {
    // Without this, a retry while offline would only read the cache again.
    onlineManager.setOnline(true);
    onRetry();
  }

  return (
    <EmptyState isError {...describeError(error)}>
      <Button
        label="Retry"
        variant="secondary"
        icon="refresh"
        onPress={retryRequest}
      />
    </EmptyState>
  );
}

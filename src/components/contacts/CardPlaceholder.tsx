import { getErrorMessage, NetworkError } from '@worksprig/core/client';
import { Button, LoadingRows, Row } from '../ui';

/** The loading, offline and error states of one card, compact so that the rest of the contact stays in view. */
export function CardPlaceholder({
  query: { error, refetch },
}: {
  query: { error: unknown; refetch(): unknown };
}) {
  if (!error) {
    return <LoadingRows rowCount={1} />;
  }
  return error instanceof NetworkError ? (
    <Row
      icon="cloud-off-outline"
      iconTone="muted"
      title="Not saved on this device"
      subtitle="It will load when you reconnect"
    />
  ) : (
    <Row
      title="This didn’t load"
      subtitle={getErrorMessage(error)}
      action={<Button label="Retry" variant="link" onPress={refetch} />}
    />
  );
}

import { deleteDevice, type Device } from '@worksprig/core/accounts';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatLastUse } from '../../utils/formatLastUse';
import { RowButton } from '../settings/RowButton';
import { Badge, Row } from '../ui';

export function DeviceRow({ device }: { device: Device }) {
  const { id, name, isCurrent, lastActiveAt } = device;
  const isOnline = useIsOnline();
  const signOutDevice = useConfirmedCall(
    deleteDevice,
    { id },
    {
      title: `Sign out ${name}?`,
      message: 'It will need an emailed code or a passkey to sign in again.',
      confirmLabel: 'Sign out',
      successMessage: 'Device signed out',
    },
  );
  return (
    <Row
      icon="devices"
      title={name}
      subtitle={isCurrent ? 'Active now' : formatLastUse(lastActiveAt)}
      trailing={isCurrent && <Badge label="This device" status="success" />}
      action={
        !isCurrent && (
          <RowButton
            variant="danger"
            label="Sign out"
            accessibilityLabel={`Sign out ${name}`}
            isDisabled={!isOnline}
            onPress={signOutDevice}
          />
        )
      }
    />
  );
}

import {
  createPasskey,
  listDevices,
  listPasskeys,
} from '@worksprig/core/accounts';
import { LIMITS } from '@worksprig/core/common';
import { DeviceRow } from '../../components/accounts/DeviceRow';
import { PasskeyRow } from '../../components/accounts/PasskeyRow';
import {
  Card,
  Notice,
  OnlineButton,
  Page,
  QueryView,
  RowGroup,
  Text,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useAddPasskey } from '../../hooks/accounts/useAddPasskey';
import { useOperationQuery } from '../../hooks/useOperationQuery';

export function SecurityScreen() {
  const supportsPasskeys = useServices().passkeys.isSupported();
  const passkeys = useOperationQuery(listPasskeys, { limit: LIMITS.pageSize });
  const devices = useOperationQuery(listDevices, { limit: LIMITS.pageSize });
  const addPasskey = useAddPasskey();
  return (
    <Page title="Passkeys and devices" layout="form">
      <QueryView query={passkeys}>
        {({ items }) => (
          <Card title="Passkeys">
            <Text variant="small" tone="muted">
              Sign in with your fingerprint, face or screen lock, with no code
              to wait for.
            </Text>
            <RowGroup>
              {items.map(passkey => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </RowGroup>
            {supportsPasskeys ? (
              <OnlineButton
                operation={createPasskey}
                label="Add a passkey"
                icon="plus"
                isLoading={addPasskey.isPending}
                onPress={addPasskey.run}
              />
            ) : (
              <Notice message="This device can’t create passkeys. Add one from another device." />
            )}
          </Card>
        )}
      </QueryView>
      <QueryView query={devices}>
        {({ items }) => (
          <Card title="Signed-in devices" className="pb-2">
            <RowGroup>
              {items.map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
          </Card>
        )}
      </QueryView>
    </Page>
  );
}

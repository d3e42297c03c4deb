import {
  createContext,
  useCallback,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

// Mounted dialog hosts, innermost last. iOS presents a modal only from inside the topmost one.
const HostStackContext = createContext<Confirm[] | undefined>(undefined);

/** Shows confirmations while it is the most recently mounted host. */
export function ConfirmHost() {
  const hosts = useRequiredContext(HostStackContext, 'HostStackContext');
  const { waitForSheetDismissal } = useServices();
  const [request, setRequest] = useState<
    ConfirmOptions & { resolve(isConfirmed: boolean): void }
  >();

  useLayoutEffect(() => {
    let cancelRequest: (() => void) | undefined;
    const confirm: Confirm = options =>
      new Promise(resolve => {
        cancelRequest = () => resolve(false);
        setRequest({ ...options, resolve });
      });
    hosts.push(confirm);
    return () => {
      hosts.splice(hosts.indexOf(confirm), 1);
      cancelRequest?.();
    };
  }, [hosts]);

  if (!request) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    resolve,
  } = request;
  const closeDialog = async (isConfirmed: boolean) => {
    setRequest(undefined);
    // The caller may close the sheet below. Closed together with this dialog, it would stay and block every touch.
    await waitForSheetDismissal?.();
    resolve(isConfirmed);
  };
  return (
    <Overlay label={title} position="center" onClose={() => closeDialog(false)}>
      <ScrollView contentContainerClassName="gap-2 p-6">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
        <View className="mt-4 flex-row flex-wrap gap-3">
          <Button
            label={cancelLabel}
            variant="secondary"
            className="grow"
            onPress={() => closeDialog(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            className="grow"
            onPress={() => closeDialog(true)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [hosts] = useState<Confirm[]>([]);
  return (
    <HostStackContext value={hosts}>
      {children}
      <ConfirmHost />
    </HostStackContext>
  );
}

/** Asks a yes-or-no question in a dialog, above any open sheet. */
export function useConfirm(): Confirm {
  const hosts = useRequiredContext(HostStackContext, 'HostStackContext');
  return useCallback(
    async options => {
      // A sheet that the same tap closed must unmount first, or it would take the dialog with it.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      return hosts.at(-1)?.(options) ?? false;
    },
    [hosts],
  );
}

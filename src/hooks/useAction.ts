import { useNavigation } from '@react-navigation/native';
import {
  ApiError,
  getErrorMessage,
  hasStatus,
  NetworkError,
} from '@worksprig/core/client';
import { useRef, useState } from 'react';
import { useConfirm } from '../components/ui/ConfirmProvider';
import { showErrorToast } from '../components/ui/ToastHost';
import { useServices } from '../context/ServicesContext';

/** Wraps a button's async work: tracks `isPending`, ignores a double tap, and shows any failure. */
export function useAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function showFailure(error: unknown) {
    if (hasStatus(error, 402)) {
      if (
        await confirm({
          title: 'Not enough credits',
          message: error.message,
          confirmLabel: 'Get credits',
        })
      ) {
        navigation.navigate('Credits');
      }
      return;
    }
    showErrorToast(getErrorMessage(error));
    if (!(error instanceof ApiError || error instanceof NetworkError)) {
      crashReporter.recordError(error);
    }
  }

  async function run(...values: Arguments): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...values);
    } catch (error) {
      showFailure(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}

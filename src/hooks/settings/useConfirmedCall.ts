import type { Operation, OperationInput } from '@worksprig/core/common';
import {
  useConfirm,
  type ConfirmOptions,
} from '../../components/ui/ConfirmProvider';
import { showToast } from '../../components/ui/ToastHost';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

interface ConfirmedCallOptions extends ConfirmOptions {
  successMessage: string;
  onSuccess?(): void;
}

/** Returns a button handler that asks first, then calls a destructive `operation`. */
export function useConfirmedCall<O extends Operation>(
  operation: O,
  input: OperationInput<O>,
  { successMessage, onSuccess, ...confirmation }: ConfirmedCallOptions,
): () => Promise<void> {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async () => {
    if (await confirm({ isDestructive: true, ...confirmation })) {
      await call(operation, input);
      onSuccess?.();
      showToast(successMessage);
    }
  }).run;
}

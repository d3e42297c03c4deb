import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useConfirm,
  type ConfirmOptions,
} from '../components/ui/ConfirmProvider';
import { useServices } from '../context/ServicesContext';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen or the browser tab closes while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { desktop } = useServices();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirm(DISCARD_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(
    () => (hasUnsavedChanges ? desktop?.confirmBeforeClose() : undefined),
    [hasUnsavedChanges, desktop],
  );
}

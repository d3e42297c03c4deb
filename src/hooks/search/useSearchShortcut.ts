import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Opens Search on Ctrl-K or Cmd-K, except under a dialog, which would cover it. */
export function useSearchShortcut(): void {
  const { desktop } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      desktop?.subscribeToKeys(({ key, hasCommandKey, hasShiftKey }) => {
        const isShortcut =
          hasCommandKey && !hasShiftKey && key.toLowerCase() === 'k';
        if (!isShortcut || desktop.hasOpenDialog()) {
          return false;
        }
        navigation.navigate('Search');
        return true;
      }),
    [desktop, navigation],
  );
}

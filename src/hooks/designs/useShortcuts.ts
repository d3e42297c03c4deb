import { useContext, useEffect, useEffectEvent } from 'react';
import { IsScreenFocusedContext } from '../../context/IsScreenFocusedContext';
import { useServices } from '../../context/ServicesContext';
import type { KeyPress } from '../../services/desktop';

/** Handlers by lower-case key combination, such as `command+shift+z`. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** Handles keys on a desktop, except while the user types or, unless `isInDialog`, while a dialog is open. */
export function useShortcuts(
  shortcuts: Shortcuts,
  { isInDialog = false } = {},
): void {
  const { desktop } = useServices();
  const isScreenFocused = useContext(IsScreenFocusedContext);

  const handleKeyPress = useEffectEvent(
    ({ key, hasCommandKey, hasShiftKey, isTyping }: KeyPress) => {
      if (
        isTyping ||
        !isScreenFocused ||
        (!isInDialog && desktop?.hasOpenDialog())
      ) {
        return false;
      }
      const handler =
        shortcuts[
          [
            hasCommandKey && 'command',
            hasShiftKey && 'shift',
            key.toLowerCase(),
          ]
            .filter(Boolean)
            .join('+')
        ];
      handler?.();
      return handler !== undefined;
    },
  );

  useEffect(
    () => desktop?.subscribeToKeys(keyPress => handleKeyPress(keyPress)),
    [desktop],
  );
}

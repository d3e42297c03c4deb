import type { Unsubscribe } from './device';

export interface KeyPress {
  /** As in `KeyboardEvent.key`. */
  key: string;
  /** Ctrl, or Cmd on a Mac. */
  hasCommandKey: boolean;
  hasShiftKey: boolean;
  /** Whether a text field has the focus. */
  isTyping: boolean;
}

/** What only a browser window offers. */
export interface Desktop {
  /** `listener` returns true to suppress the browser's own handling of the key. */
  subscribeToKeys(listener: (keyPress: KeyPress) => boolean): Unsubscribe;

  /** Makes the browser ask before closing the tab, until the returned function is called. */
  confirmBeforeClose(): Unsubscribe;

  /** Installs the app for offline use, and calls `listener` when a new version is ready to replace it. */
  subscribeToUpdates(listener: (applyUpdate: () => void) => void): Unsubscribe;
}

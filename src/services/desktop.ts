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

export interface WheelTurn {
  /** The pointer, relative to the view. */
  position: { x: number; y: number };
  /** The scroll distance in pixels. */
  delta: { x: number; y: number };
  hasShiftKey: boolean;
}

/** What only a browser window offers. */
export interface Desktop {
  /** `listener` returns true to suppress the browser's own handling of the key. */
  subscribeToKeys(listener: (keyPress: KeyPress) => boolean): Unsubscribe;

  /** Makes the browser ask before closing the tab, until the returned function is called. */
  confirmBeforeClose(): Unsubscribe;

  /** Takes over the wheel, and trackpad pinches, above the view whose `id` is `viewId`. */
  subscribeToWheel(
    viewId: string,
    listener: (turn: WheelTurn) => void,
  ): Unsubscribe;

  /** Fills the screen until the returned function is called, or the user leaves, which calls `onExit`. */
  enterFullScreen(onExit: () => void): Unsubscribe;

  /** Whether a sheet or dialog covers the screen. */
  hasOpenDialog(): boolean;

  /** Installs the app for offline use, and calls `listener` when a new version is ready to replace it. */
  subscribeToUpdates(listener: (applyUpdate: () => void) => void): Unsubscribe;
}

import type { Desktop } from '../src/services/desktop';
import {
  enterFullScreen,
  hasOpenDialog,
  subscribeToWheel,
} from './canvasControls';
import { subscribeToUpdates } from './updates';

export const desktop: Desktop = {
  subscribeToKeys(listener) {
    const handleKeyDown = (event: KeyboardEvent) => {
      const isHandled = listener({
        key: event.key,
        hasCommandKey: event.ctrlKey || event.metaKey,
        hasShiftKey: event.shiftKey,
        isTyping:
          event.target instanceof Element &&
          event.target.matches('input, textarea, select'),
      });
      if (isHandled) {
        event.preventDefault();
      }
    };
    // Capture, because react-native-web's TextInput stops key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  },

  subscribeToUpdates,
  subscribeToWheel,
  enterFullScreen,
  hasOpenDialog,

  confirmBeforeClose() {
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  },
};

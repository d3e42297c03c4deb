import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
  type ToastShowParams,
} from 'react-native-toast-message';
import { LEFT_ACCENT_CLASSES } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

// Clears the tab bar and a form's footer.
const BOTTOM_OFFSET = 84;
const TOP_OFFSET = 12;

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const status = type === 'error' ? 'danger' : 'success';
  return (
    isVisible && (
      <View
        role="alert"
        className={`pointer-events-none max-w-[90%] flex-row items-center gap-2 rounded-xl border border-line bg-surface px-4 py-3 shadow-lg ${LEFT_ACCENT_CLASSES[status]}`}
      >
        <Icon
          name={
            type === 'error' ? 'alert-circle-outline' : 'check-circle-outline'
          }
          size={20}
          tone={`${status}-ink`}
        />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </View>
    )
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

function presentToast(
  type: 'success' | 'error',
  message: string,
  durationMs: number,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: durationMs,
    // The library avoids the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : undefined,
  });
  // Only a browser announces the alert role.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('success', message, 2500);
}

export function showErrorToast(message: string): void {
  presentToast('error', message, 6000);
}

/** The most recently mounted host shows each toast, and on unmount passes a visible one to the host before it. */
export function ToastHost({
  position = 'bottom',
}: {
  position?: ToastPosition;
}) {
  const insets = useSafeAreaInsets();
  const visibleToast = useRef<ToastShowParams>(undefined);

  useEffect(() => {
    return () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    };
  }, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      onShow={toast => {
        visibleToast.current = toast;
      }}
      onHide={() => {
        visibleToast.current = undefined;
      }}
    />
  );
}

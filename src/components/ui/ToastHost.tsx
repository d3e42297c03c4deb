import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { LEFT_ACCENT_CLASSES } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

// Clears the tab bar and a form's footer.
const BOTTOM_OFFSET = 84;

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

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });
}

export function ToastHost() {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

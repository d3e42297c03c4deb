import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsModalVisible } from '../../hooks/useIsModalVisible';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  position: 'center' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

/** The modal surface under dialogs and sheets. It is open while mounted. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isVisible = useIsModalVisible();
  const isCentered = position === 'center';
  const surfaceStyle = {
    marginTop: insets.top + 24,
    paddingBottom: isCentered ? 0 : insets.bottom,
  };
  return (
    // No animation: iOS cannot present a modal while the previous one is still animating out.
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 items-center ${isCentered ? 'justify-center px-4' : 'justify-end'}`}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50 web:focus-visible:outline-none"
        />
        <View
          className={`w-full shrink border border-line bg-page ${isCentered ? 'mb-6 max-w-lg rounded-xl' : 'rounded-t-2xl'}`}
          style={surfaceStyle}
          onAccessibilityEscape={onClose}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own host. */}
      <ToastHost position="top" />
    </Modal>
  );
}

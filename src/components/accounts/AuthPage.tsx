import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SprigMark, Text } from '../ui';

/** The frame of the screens that come before a workspace is open. */
export function AuthPage({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center p-6"
      >
        <View
          className="w-full max-w-sm gap-4 self-center"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="mb-2 items-center gap-2">
            <SprigMark size={64} />
            <Text
              role="heading"
              aria-level={1}
              variant="display"
              className="mt-2 text-center"
            >
              {title}
            </Text>
            <Text tone="muted" className="max-w-full text-center">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

import { useColorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { readThemePreference } from '../repositories/preferenceRepository';

export function ThemedRoot({ children }: { children: ReactNode }) {
  const { appearance, crashReporter } = useServices();
  const { colorScheme } = useColorScheme();

  useEffect(() => {
    readThemePreference().then(
      appearance.applyTheme,
      crashReporter.recordError,
    );
  }, [appearance, crashReporter]);

  return (
    <View className="flex-1 bg-page">
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </View>
  );
}

import { colorScheme } from 'nativewind';
import type { Appearance } from '../src/services/device';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

export const appearance: Appearance = {
  applyTheme(preference) {
    // NativeWind's class-based dark mode does not follow the system on the web.
    const applyScheme = () => {
      const systemScheme = darkSchemeQuery.matches ? 'dark' : 'light';
      colorScheme.set(preference === 'system' ? systemScheme : preference);
    };
    darkSchemeQuery.onchange = applyScheme;
    applyScheme();
  },
};

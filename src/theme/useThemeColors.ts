import { useColorScheme } from 'nativewind';
import { THEME_COLORS } from './colors';

/** For props that take a colour value. Styles use classes instead. */
export function useThemeColors() {
  return THEME_COLORS[
    useColorScheme().colorScheme === 'dark' ? 'dark' : 'light'
  ];
}

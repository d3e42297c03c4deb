import { useThemePreference } from '../../hooks/settings/useThemePreference';
import { buildOptions, Card, SegmentedControl } from '../ui';

const THEME_OPTIONS = buildOptions({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function ThemeCard() {
  const { theme, changeTheme } = useThemePreference();
  return (
    <Card overline="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={changeTheme}
      />
    </Card>
  );
}

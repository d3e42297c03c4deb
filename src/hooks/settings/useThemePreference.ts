import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  readThemePreference,
  writeThemePreference,
} from '../../repositories/preferenceRepository';
import type { ThemePreference } from '../../services/device';

export function useThemePreference() {
  const { appearance, crashReporter } = useServices();
  const [theme, setTheme] = useState<ThemePreference>('system');

  useEffect(() => {
    readThemePreference().then(setTheme, crashReporter.recordError);
  }, [crashReporter]);

  function changeTheme(preference: ThemePreference) {
    setTheme(preference);
    appearance.applyTheme(preference);
    writeThemePreference(preference).catch(crashReporter.recordError);
  }

  return { theme, changeTheme };
}

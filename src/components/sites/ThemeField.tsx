import {
  SITE_THEME_NAMES,
  SITE_THEME_PRESETS,
  switchSiteTheme,
  type SiteTheme,
} from '@worksprig/core/sites';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { FieldFrame, Text, Touchable } from '../ui';
import { ThemeThumbnail } from './ThemeThumbnail';

/** Chooses the theme in the field `theme` of the surrounding form. */
export function ThemeField() {
  const { value, setValue } = useFormField<SiteTheme>('theme');
  return (
    <FieldFrame label="Theme">
      <View role="radiogroup" aria-label="Theme" className="flex-row gap-2">
        {SITE_THEME_NAMES.map(name => {
          const { label, description } = SITE_THEME_PRESETS[name];
          const theme = switchSiteTheme(value, name);
          const isSelected = name === value.name;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => setValue(theme)}
              className={`flex-1 overflow-hidden rounded-xl border-2 ${isSelected ? 'border-action bg-action-tint' : 'border-line bg-surface'}`}
            >
              <ThemeThumbnail theme={theme} heading="Hello" />
              <View className="p-2">
                <Text variant="label">{label}</Text>
                <Text variant="caption" tone="secondary">
                  {description}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

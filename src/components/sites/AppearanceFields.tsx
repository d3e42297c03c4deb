import { SITE_FONTS } from '@worksprig/core/sites';
import { useFormField } from '../../hooks/useFormField';
import { DesignImageField } from '../blocks/DesignImageField';
import { ColorPicker, FieldFrame, SelectField, TextField } from '../ui';
import { ThemeField } from './ThemeField';

const FONT_OPTIONS = SITE_FONTS.map(font => ({ value: font, label: font }));

export function AppearanceFields() {
  const color = useFormField<string>('theme.color');
  return (
    <>
      <TextField name="name" label="Site name" />
      <ThemeField />
      <FieldFrame label="Colour">
        <ColorPicker
          label="Colour"
          value={color.value}
          onChange={color.setValue}
        />
      </FieldFrame>
      <TextField
        name="theme.color"
        label="Or your exact brand colour"
        kind="code"
        hint="Text is adjusted to stay readable on any colour."
      />
      <SelectField
        name="theme.font"
        label="Heading font"
        options={FONT_OPTIONS}
      />
      <DesignImageField name="theme.logoFileId" label="Logo" />
      <TextField
        name="theme.footerText"
        label="Footer"
        placeholder="Your address, phone number or opening hours"
        multiline
      />
    </>
  );
}

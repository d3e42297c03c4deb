import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useThemeColors } from '../../theme/useThemeColors';

const KEYBOARD_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  number: { inputMode: 'numeric' },
  code: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends TextInputProps {
  /** Read by screen readers. `FieldFrame` draws the visible label. */
  label: string;
  kind?: keyof typeof KEYBOARD_PRESETS;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  kind = 'text',
  isInvalid,
  className = '',
  ...props
}: InputProps) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useThemeColors().muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-w-0 rounded-lg border bg-surface px-3 py-2.5 font-regular text-[16px] text-ink ${props.multiline ? 'min-h-24' : 'min-h-12'} ${isInvalid ? 'border-danger' : 'border-outline'} ${className}`}
      {...KEYBOARD_PRESETS[kind]}
      {...props}
    />
  );
}

import type { IconName } from '../theme/iconNames';

export interface IconGlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export interface DateTimeInputProps {
  /** Which part of `value`, in the device's zone, the input changes. */
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange(value: Date): void;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionPickerProps {
  label: string;
  options: readonly Option[];
  value: string;
  onChange(value: string): void;
}

/** A web view without scripts that fills its parent. */
export interface PagePreviewProps {
  title: string;
  source: { uri: string } | { html: string };
}

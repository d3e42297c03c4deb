import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const VARIANT_CLASSES = {
  figure: 'font-bold text-[32px] leading-[40px]',
  display: 'font-bold text-2xl',
  title: 'font-bold text-xl',
  heading: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  medium: 'font-medium text-sm',
  small: 'font-regular text-sm',
  badge: 'font-semibold text-xs',
  caption: 'font-regular text-xs',
  overline: 'font-bold text-xs uppercase',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  muted: 'text-muted',
  action: 'text-action',
  'on-action': 'text-on-action',
  'neutral-ink': 'text-neutral-ink',
  'success-ink': 'text-success-ink',
  'warning-ink': 'text-warning-ink',
  'danger-ink': 'text-danger-ink',
  'info-ink': 'text-info-ink',
};

export type TextTone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}

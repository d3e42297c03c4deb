import { Spinner, Text, Touchable } from '../ui';

const VARIANTS = {
  primary: { className: 'bg-action', tone: 'on-action' },
  danger: { className: 'border border-line bg-page', tone: 'danger-ink' },
} as const;

interface RowButtonProps {
  label: string;
  /** Also names the row's record, which `label` leaves out. */
  accessibilityLabel: string;
  variant: keyof typeof VARIANTS;
  isLoading?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A compact button for the right edge of a row. */
export function RowButton({
  label,
  accessibilityLabel,
  variant,
  isLoading,
  isDisabled,
  onPress,
}: RowButtonProps) {
  const { className, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={`my-2 min-h-11 min-w-20 items-center justify-center rounded-lg px-3 ${className}`}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

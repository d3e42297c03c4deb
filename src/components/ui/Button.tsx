import type { IconName } from '../../theme/iconNames';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-12 bg-action px-4', tone: 'on-action' },
  secondary: {
    className: 'min-h-12 border border-line bg-page px-4',
    tone: 'ink',
  },
  /** Offers a destructive action. */
  danger: {
    className: 'min-h-12 border border-line bg-page px-4',
    tone: 'danger-ink',
  },
  /** Confirms a destructive action. */
  destructive: { className: 'min-h-12 bg-danger-ink px-4', tone: 'on-action' },
  link: { className: 'min-h-11 min-w-11', tone: 'action' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  className = '',
}: ButtonProps) {
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-lg py-2 ${variantClassName} ${className}`}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text
        variant={variant === 'link' ? 'label' : 'heading'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

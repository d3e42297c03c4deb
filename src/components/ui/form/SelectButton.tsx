import type { IconName } from '../../../theme/iconNames';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SelectButtonProps {
  label: string;
  /** The current choice, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: SelectButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-2 rounded-lg border bg-surface px-3 py-2 ${isInvalid ? 'border-danger' : 'border-outline'}`}
    >
      <Text tone={text ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
        {text || placeholder}
      </Text>
      <Icon name={icon} size={20} tone="muted" />
    </Touchable>
  );
}

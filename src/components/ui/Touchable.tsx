import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?(): void;
}

/** A button with hover, pressed and disabled feedback. `onPress` receives no event. */
export function Touchable({
  className = '',
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-50' : 'web:hover:brightness-95'} ${className}`}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../ui';
import { ColorSheet, type ColorChoiceProps } from './ColorSheet';

export function ColorControl({
  hidesLabel,
  ...props
}: ColorChoiceProps & { hidesLabel?: boolean }) {
  const { label, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center justify-between gap-2 rounded-full bg-raised px-2"
      >
        {!hidesLabel && (
          <Text variant="label" className="pl-2">
            {label}
          </Text>
        )}
        {value ? (
          <View
            className="h-7 w-7 rounded-full border border-neutral"
            style={{ backgroundColor: value }}
          />
        ) : (
          <Icon name="circle-off-outline" size={28} tone="muted" />
        )}
      </Touchable>
      {isOpen && <ColorSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

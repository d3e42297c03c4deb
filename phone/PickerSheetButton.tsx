import { useState, type ReactNode } from 'react';
import { Button, SelectButton, Sheet } from '../src/components/ui';
import type { IconName } from '../src/theme/iconNames';

interface PickerSheetButtonProps {
  label: string;
  text: string | undefined;
  icon?: IconName;
  /** An iOS wheel picker, which is too tall to sit in a form. */
  children: ReactNode;
}

export function PickerSheetButton({
  children,
  ...buttonProps
}: PickerSheetButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SelectButton {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={buttonProps.label}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}

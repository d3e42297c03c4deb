import { useState } from 'react';
import { DesignPickerSheet } from '../designs/DesignPickerSheet';
import { Button } from '../ui';

/** Exports a design of the user's choice as an image. */
export function DesignButton({ onPick }: { onPick(fileId: string): void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Use a design"
        icon="palette-outline"
        variant="secondary"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DesignPickerSheet
          format="png"
          onPick={onPick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

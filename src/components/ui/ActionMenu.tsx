import { useState } from 'react';
import type { IconName } from '../../theme/iconNames';
import { IconButton } from './IconButton';
import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  /** False entries are skipped, so an action can be conditional. */
  actions: (MenuAction | false)[];
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions
          .filter(action => action !== false)
          .map(({ label, onPress, ...rowProps }) => (
            <Row
              key={label}
              title={label}
              {...rowProps}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

/** A "more" button that opens an `ActionSheet`. */
export function ActionMenu({
  label = 'More actions',
  variant,
  ...sheetProps
}: Omit<ActionSheetProps, 'onClose'> & {
  label?: string;
  variant?: 'outlined' | 'plain';
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

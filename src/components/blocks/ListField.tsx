import { move, useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame, IconButton, type FieldProps } from '../ui';

interface ListFieldProps<Item> extends FieldProps {
  /** Names an item in its buttons, as in "Remove image 2". */
  itemName: string;
  maxCount: number;
  renderItem(item: Item, index: number): ReactNode;
  renderAddButton(addItem: (item: Item) => void): ReactNode;
  /** Stacks the buttons of an item that is at least two buttons tall. */
  hasTallItems?: boolean;
}

/** Edits the list in the field `name`, whose items can be added, reordered and removed. */
export function ListField<Item>({
  name,
  label,
  hint,
  itemName,
  maxCount,
  renderItem,
  renderAddButton,
  hasTallItems,
}: ListFieldProps<Item>) {
  const [{ value: items }, { error }, { setValue }] = useField<Item[]>(name);
  const { submitCount } = useFormikContext();
  // An item's own error is shown by its field.
  const listError =
    typeof error === 'string' && submitCount > 0 ? error : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={listError}>
      <View className="gap-3">
        {items.map((item, index) => (
          <View key={index} className="flex-row items-start gap-1">
            <View className="flex-1 gap-2">{renderItem(item, index)}</View>
            <View className={hasTallItems ? '' : 'flex-row'}>
              <IconButton
                icon="arrow-up"
                label={`Move ${itemName} ${index + 1} up`}
                variant="plain"
                isDisabled={index === 0}
                onPress={() =>
                  setValue(move(items, index, index - 1) as Item[])
                }
              />
              <IconButton
                icon="close"
                label={`Remove ${itemName} ${index + 1}`}
                variant="plain"
                onPress={() =>
                  setValue(items.filter((_, other) => other !== index))
                }
              />
            </View>
          </View>
        ))}
        {items.length < maxCount &&
          renderAddButton(item => setValue([...items, item]))}
      </View>
    </FieldFrame>
  );
}

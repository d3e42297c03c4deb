import { insert, move, useFormikContext } from 'formik';
import { useState } from 'react';
import { generateId } from '../../api/generateId';
import type { TypedBlock } from '../../components/blocks/blockDefinition';
import { useFormField } from '../useFormField';

interface BlockEntry {
  key: string;
  block: TypedBlock;
}

/** The blocks of the form field `name`. Stored blocks have no id, so their keys are kept here. */
export function useBlockList(name: string) {
  const { value, error, setValue } = useFormField<TypedBlock[]>(name);
  const { setFieldTouched } = useFormikContext();
  const [keys, setKeys] = useState<string[]>([]);
  const [keyPrefix, setKeyPrefix] = useState(generateId);
  const [expandedKey, setExpandedKey] = useState<string>();
  // A block that the form received from elsewhere has no key yet.
  const entries: BlockEntry[] = value.map((block, index) => ({
    key: keys[index] ?? `${keyPrefix}:${index}`,
    block,
  }));

  function replaceEntries(newEntries: BlockEntry[]): void {
    setKeys(newEntries.map(entry => entry.key));
    setKeyPrefix(generateId());
    // Formik tracks touched fields by index, which no longer names the same blocks.
    setFieldTouched(name, false, false);
    setValue(newEntries.map(entry => entry.block));
  }

  return {
    entries,
    error,
    expandedKey,
    setExpandedKey,
    insertBlock(index: number, block: TypedBlock) {
      const key = generateId();
      replaceEntries(insert(entries, index, { key, block }) as BlockEntry[]);
      setExpandedKey(key);
    },
    moveBlock(fromIndex: number, toIndex: number) {
      replaceEntries(move(entries, fromIndex, toIndex) as BlockEntry[]);
    },
    removeBlock(removedIndex: number) {
      replaceEntries(entries.filter((_, index) => index !== removedIndex));
    },
  };
}

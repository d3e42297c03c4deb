import { matchesSearch } from '@worksprig/core/common';
import { useState } from 'react';
import type { Option } from '../../services/components';
import { Icon } from './Icon';
import { Row, RowGroup } from './Row';
import { SearchInput } from './SearchInput';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 10;
const MAX_VISIBLE_OPTION_COUNT = 100;

interface OptionSheetProps<Value extends string> extends Omit<
  SheetProps,
  'children'
> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect(value: Value): void;
}

export function OptionSheet<Value extends string>({
  options,
  selectedValues,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const matches = options.filter(option =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, query),
  );
  return (
    <Sheet {...sheetProps}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchInput placeholder="Search" value={query} onChange={setQuery} />
      )}
      <RowGroup>
        {matches
          .slice(0, MAX_VISIBLE_OPTION_COUNT)
          .map(({ value, label, description }) => (
            <Row
              key={value}
              title={label}
              subtitle={description}
              trailing={
                selectedValues.includes(value) && (
                  <Icon name="check" tone="action" />
                )
              }
              onPress={() => onSelect(value)}
            />
          ))}
      </RowGroup>
      {matches.length === 0 && (
        <Text tone="muted">
          {query ? 'Nothing matches.' : 'There’s nothing to choose from yet.'}
        </Text>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text tone="muted">Search to find the rest.</Text>
      )}
    </Sheet>
  );
}

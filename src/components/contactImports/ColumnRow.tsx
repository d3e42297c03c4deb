import {
  buildCustomTarget,
  IMPORT_FIELD_LABELS,
} from '@worksprig/core/contactImports';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { buildOptions, Text } from '../ui';

interface ColumnRowProps {
  name: string;
  /** Undefined while they load. */
  examples: string[] | undefined;
  target: string;
  customFieldNames: string[];
  isSuppressionColumn: boolean;
  onChange(target: string): void;
}

export function ColumnRow({
  name,
  examples,
  target,
  customFieldNames,
  isSuppressionColumn,
  onChange,
}: ColumnRowProps) {
  const { OptionPicker } = useServices();
  const options = [
    { value: '', label: 'Don’t import' },
    ...buildOptions(IMPORT_FIELD_LABELS),
    ...customFieldNames.map(fieldName => ({
      value: buildCustomTarget(fieldName),
      label: `Custom: ${fieldName}`,
    })),
  ];
  if (!options.some(({ value }) => value === buildCustomTarget(name))) {
    options.push({ value: buildCustomTarget(name), label: 'New custom field' });
  }

  return (
    <View className="gap-1 py-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="min-w-28 flex-1">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {examples && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {examples.join(' · ') || 'Empty'}
            </Text>
          )}
        </View>
        <View className="min-w-44 flex-1">
          <OptionPicker
            label={`Import ${name} as`}
            options={options}
            value={target}
            onChange={onChange}
          />
        </View>
      </View>
      {isSuppressionColumn && (
        <Text variant="caption" tone="muted">
          People it marks as unsubscribed or bounced are never mailed.
        </Text>
      )}
    </View>
  );
}

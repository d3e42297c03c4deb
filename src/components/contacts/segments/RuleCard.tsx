import type { SegmentRule } from '@worksprig/core/contacts';
import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useFormField } from '../../../hooks/useFormField';
import { buildOptions, Card, IconButton, Text } from '../../ui';
import {
  createRule,
  getFieldKey,
  getOperatorLabels,
  listFieldOptions,
} from './ruleOptions';
import { RuleValueInput } from './RuleValueInput';

interface RuleCardProps {
  /** The index of the rule in the form's `rules`. */
  index: number;
  heading: string;
  customFieldNames: string[];
  onRemove(): void;
}

export function RuleCard({
  index,
  heading,
  customFieldNames,
  onRemove,
}: RuleCardProps) {
  const { OptionPicker } = useServices();
  const { value: rule, setValue: setRule } = useFormField<SegmentRule>(
    `rules.${index}`,
  );
  const operatorField = useFormField<string>(`rules.${index}.op`);
  const valueField = useFormField<string | undefined>(`rules.${index}.value`);
  const ruleNumber = index + 1;
  return (
    <Card
      overline={heading}
      action={
        <IconButton
          icon="close"
          label={`Remove rule ${ruleNumber}`}
          variant="plain"
          onPress={onRemove}
        />
      }
    >
      <View className="mt-1 flex-row flex-wrap gap-2">
        <View className="min-w-36 flex-1">
          <OptionPicker
            label={`Rule ${ruleNumber} field`}
            options={listFieldOptions(rule, customFieldNames)}
            value={getFieldKey(rule)}
            onChange={fieldKey => setRule(createRule(fieldKey))}
          />
        </View>
        <View className="min-w-36 flex-1">
          <OptionPicker
            label={`Rule ${ruleNumber} condition`}
            options={buildOptions(getOperatorLabels(rule))}
            value={rule.op}
            onChange={operatorField.setValue}
          />
        </View>
      </View>
      <RuleValueInput
        rule={rule}
        label={`Rule ${ruleNumber} value`}
        onChange={valueField.setValue}
      />
      {valueField.error ? (
        <Text role="alert" variant="small" tone="danger-ink">
          {valueField.error}
        </Text>
      ) : null}
    </Card>
  );
}

import { CONSENT_LABELS, type SegmentRule } from '@worksprig/core/contacts';
import dayjs from 'dayjs';
import { useServices } from '../../../context/ServicesContext';
import { useTags } from '../../../hooks/contacts/useContacts';
import { formatIsoDate } from '../../../utils/dates';
import { buildOptions, Input } from '../../ui';

interface ValueProps {
  label: string;
  value: string;
  onChange(value: string | undefined): void;
}

function TagPicker({ label, value, onChange }: ValueProps) {
  const { OptionPicker } = useServices();
  const tags = useTags();
  if (tags.length === 0) {
    return (
      <Input
        label={label}
        kind="code"
        placeholder="Tag"
        value={value}
        onChangeText={onChange}
      />
    );
  }
  // The empty value and a tag that no contact has any more need an option too.
  const values = tags.includes(value) ? tags : [value, ...tags];
  const options = values.map(tag => ({
    value: tag,
    label: tag || 'Choose a tag',
  }));
  return (
    <OptionPicker
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function RuleValueInput({
  rule,
  label,
  onChange,
}: Omit<ValueProps, 'value'> & { rule: SegmentRule }) {
  const { DateTimeInput, OptionPicker } = useServices();
  const valueProps = { label, value: rule.value ?? '', onChange };
  switch (rule.field) {
    case 'tag':
      return <TagPicker {...valueProps} />;
    case 'consent':
      return (
        <OptionPicker options={buildOptions(CONSENT_LABELS)} {...valueProps} />
      );
    case 'createdAt':
      return (
        <DateTimeInput
          mode="date"
          label={label}
          value={dayjs(rule.value).toDate()}
          onChange={date => onChange(formatIsoDate(date))}
        />
      );
    case 'opened':
    case 'clicked':
    case 'booked':
    case 'signed':
      return null;
    default:
      return (
        <Input
          label={label}
          kind="code"
          placeholder="Text to match"
          value={rule.value}
          onChangeText={onChange}
        />
      );
  }
}

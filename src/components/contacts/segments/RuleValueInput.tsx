import { listCampaigns } from '@worksprig/core/campaigns';
import { LIMITS } from '@worksprig/core/common';
import { CONSENT_LABELS, type SegmentRule } from '@worksprig/core/contacts';
import dayjs from 'dayjs';
import { useServices } from '../../../context/ServicesContext';
import { useTags } from '../../../hooks/contacts/useContacts';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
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

function CampaignPicker({ label, value, onChange }: ValueProps) {
  const { OptionPicker } = useServices();
  const campaigns =
    useOperationQuery(listCampaigns, { status: 'sent', limit: LIMITS.pageSize })
      .data?.items ?? [];
  const options = [
    { value: '', label: 'Any campaign' },
    ...campaigns.map(({ id, subject }) => ({ value: id, label: subject })),
  ];
  if (!options.some(option => option.value === value)) {
    options.push({ value, label: 'An earlier campaign' });
  }
  return (
    <OptionPicker
      label={label}
      options={options}
      value={value}
      onChange={id => onChange(id || undefined)}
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
      return <CampaignPicker {...valueProps} />;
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

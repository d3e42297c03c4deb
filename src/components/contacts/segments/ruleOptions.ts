import {
  CONSENT_LABELS,
  type SegmentCriteria,
  type SegmentRule,
} from '@worksprig/core/contacts';
import type { Option } from '../../../services/components';
import { formatDate, formatIsoDate } from '../../../utils/dates';
import { buildOptions } from '../../ui';

type BuiltInField = Exclude<SegmentRule['field'], 'custom'>;

const CUSTOM_KEY_PREFIX = 'custom:';

const FIELD_LABELS: Record<BuiltInField, string> = {
  tag: 'Tag',
  consent: 'Consent',
  createdAt: 'Date added',
  email: 'Email',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  opened: 'Opens',
  clicked: 'Clicks',
  booked: 'Bookings',
  signed: 'Agreements',
};

/** The value of the field picker: a built-in field, or a prefixed custom field name. */
export function getFieldKey(rule: SegmentRule): string {
  return rule.field === 'custom' ? CUSTOM_KEY_PREFIX + rule.name : rule.field;
}

/** Includes the custom field of `rule` even when no contact has it any more. */
export function listFieldOptions(
  rule: SegmentRule,
  customFieldNames: string[],
): Option[] {
  const names = new Set(
    rule.field === 'custom'
      ? [...customFieldNames, rule.name]
      : customFieldNames,
  );
  return [
    ...buildOptions(FIELD_LABELS),
    ...[...names].map(name => ({
      value: CUSTOM_KEY_PREFIX + name,
      label: name,
    })),
  ];
}

export function createRule(fieldKey: string): SegmentRule {
  if (fieldKey.startsWith(CUSTOM_KEY_PREFIX)) {
    return {
      field: 'custom',
      name: fieldKey.slice(CUSTOM_KEY_PREFIX.length),
      op: 'equals',
      value: '',
    };
  }
  const field = fieldKey as BuiltInField;
  switch (field) {
    case 'tag':
      return { field, op: 'has', value: '' };
    case 'consent':
      return { field, op: 'equals', value: 'opted_in' };
    case 'createdAt':
      return { field, op: 'before', value: formatIsoDate() };
    case 'opened':
    case 'clicked':
    case 'booked':
    case 'signed':
      return { field, op: 'has' };
    default:
      return { field, op: 'equals', value: '' };
  }
}

export function getOperatorLabels({
  field,
}: SegmentRule): Record<string, string> {
  switch (field) {
    case 'tag':
      return { has: 'has', lacks: 'doesn’t have' };
    case 'consent':
      return { equals: 'is' };
    case 'createdAt':
      return { before: 'is before', after: 'is after' };
    case 'opened':
    case 'clicked':
    case 'booked':
    case 'signed':
      return { has: `has ${field}`, lacks: `hasn’t ${field}` };
    default:
      return { equals: 'is', contains: 'contains' };
  }
}

function describeRule(rule: SegmentRule): string {
  const operator = getOperatorLabels(rule)[rule.op];
  switch (rule.field) {
    case 'tag':
      return `${operator} the tag ${rule.value}`;
    case 'consent':
      return `consent ${operator} ${CONSENT_LABELS[rule.value].toLowerCase()}`;
    case 'createdAt':
      return `added ${rule.op} ${formatDate(rule.value)}`;
    case 'opened':
    case 'clicked':
      return `${operator} ${rule.value ? 'the chosen campaign' : 'a campaign'}`;
    case 'booked':
      return `${operator} a time`;
    case 'signed':
      return `${operator} an agreement`;
    case 'custom':
      return `${rule.name} ${operator} “${rule.value}”`;
    default:
      return `${FIELD_LABELS[rule.field].toLowerCase()} ${operator} “${rule.value}”`;
  }
}

export function describeSegment({ match, rules }: SegmentCriteria): string {
  const text =
    rules.map(describeRule).join(match === 'all' ? ' and ' : ' or ') ||
    'all contacts';
  return text.charAt(0).toUpperCase() + text.slice(1);
}

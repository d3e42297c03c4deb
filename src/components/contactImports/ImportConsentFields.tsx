import type { DateOrder, ImportSettings } from '@worksprig/core/contactImports';
import { CONSENT_LABELS, type Consent } from '@worksprig/core/contacts';
import { buildOptions, SegmentedField, TextField } from '../ui';

const CONSENT_HINTS: Record<Consent, string> = {
  unknown: 'Campaigns go only to people who opted in.',
  opted_in:
    'Choose this only if they agreed to get your emails. Anyone who unsubscribed stays unsubscribed.',
  unsubscribed:
    'Everyone in the file is unsubscribed, and only they can opt in again.',
};

const COLUMN_HINT =
  'The file’s consent column decides first. Choose Opted in only if everyone else agreed to get your emails.';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

interface ImportConsentFieldsProps {
  settings: ImportSettings;
  ambiguousDate: string | null | undefined;
}

export function ImportConsentFields({
  settings: { mapping, fill },
  ambiguousDate,
}: ImportConsentFieldsProps) {
  const { consent = 'unknown' } = fill;
  return (
    <>
      <TextField
        name="fill.consentSource"
        label="Consent source"
        placeholder="Newsletter form on our website"
        hint={
          mapping.consentSource
            ? 'Used for rows where the file gives no source.'
            : 'Required. Say how these people gave you their address.'
        }
      />
      <SegmentedField
        name="fill.consent"
        label="Consent"
        hint={
          mapping.consent && consent !== 'unsubscribed'
            ? COLUMN_HINT
            : CONSENT_HINTS[consent]
        }
        options={buildOptions(CONSENT_LABELS)}
      />
      {ambiguousDate ? (
        <SegmentedField
          name="dateOrder"
          label={`How should ${ambiguousDate} be read?`}
          hint="The file doesn’t show whether the day or the month comes first."
          options={buildOptions(DATE_ORDER_LABELS)}
        />
      ) : null}
    </>
  );
}

import { getErrorMessage } from '@worksprig/core/client';
import { formatCount, formatNumber, joinDetails } from '@worksprig/core/common';
import {
  countProcessedRows,
  type ImportPreview,
} from '@worksprig/core/contactImports';
import {
  BOUNCE_LIMIT,
  CONSENT_LABELS,
  getContactName,
  type Contact,
} from '@worksprig/core/contacts';
import { formatDate } from '../../utils/dates';
import { CONSENT_STATUSES } from '../contacts/consentStatus';
import { Badge, Card, LoadingRows, Notice, Row, RowGroup, Text } from '../ui';

function summarizePreview(preview: ImportPreview): string {
  const { created, updated, repeated, skipped, isWholeFile } = preview;
  const rows = formatCount(countProcessedRows(preview), 'row');
  const outcomes = joinDetails(
    `${formatNumber(created)} new`,
    updated > 0 && `${formatNumber(updated)} to update`,
    repeated > 0 && `${formatNumber(repeated)} repeated`,
    skipped > 0 && `${formatNumber(skipped)} to skip`,
  );
  return `${isWholeFile ? rows : `First ${rows}`}: ${outcomes}`;
}

function PreviewRow({ contact }: { contact: Contact }) {
  const { email, phone, tags, consent, consentAt, bounceCount } = contact;
  const name = getContactName(contact);
  const lines = [
    name !== email && email,
    joinDetails(phone, tags.join(', '), ...Object.values(contact.customFields)),
    consent !== 'unknown' && consentAt && `Since ${formatDate(consentAt)}`,
  ];
  return (
    <Row
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        bounceCount >= BOUNCE_LIMIT ? (
          <Badge label="Bounced" status="warning" />
        ) : (
          <Badge
            label={CONSENT_LABELS[consent]}
            status={CONSENT_STATUSES[consent]}
          />
        )
      }
    />
  );
}

function PreviewResult({ preview }: { preview: ImportPreview }) {
  return (
    <>
      <Text variant="small" tone="secondary" aria-live="polite">
        {summarizePreview(preview)}
      </Text>
      <RowGroup>
        {preview.contacts.map(contact => (
          <PreviewRow key={contact.email} contact={contact} />
        ))}
        {preview.skippedRows.map(({ rowNumber, reason }) => (
          <Row
            key={rowNumber}
            title={`Row ${rowNumber}`}
            subtitle={reason}
            trailing={<Badge label="Skipped" status="warning" />}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ImportPreviewCard({
  query: { data, error },
}: {
  query: { data: ImportPreview | undefined; error: unknown };
}) {
  const result = data ? (
    <PreviewResult preview={data} />
  ) : (
    <LoadingRows rowCount={3} />
  );
  return (
    <Card title="Preview">
      {error ? (
        <Notice status="warning" message={getErrorMessage(error)} />
      ) : (
        result
      )}
    </Card>
  );
}

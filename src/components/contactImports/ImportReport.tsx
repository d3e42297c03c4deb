import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@worksprig/core/common';
import {
  countProcessedRows,
  downloadSkippedRows,
  SKIPPED_ROW_RETENTION_DAYS,
  type ContactImport,
} from '@worksprig/core/contactImports';
import {
  useDeleteImport,
  useShareSkippedRows,
} from '../../hooks/contactImports/useImportActions';
import { createOpenAction } from '../../navigation/destinations';
import { formatDateTime } from '../../utils/dates';
import {
  Badge,
  Button,
  Card,
  IconButton,
  Notice,
  OnlineButton,
  Page,
  ProgressBar,
  Row,
  RowGroup,
  Text,
} from '../ui';
import { ImportFigures } from './ImportFigures';
import { describeProgress, IMPORT_BADGES } from './importStatus';

interface ImportProps {
  contactImport: ContactImport;
}

function ProgressCard({ contactImport }: ImportProps) {
  const { rowCount } = contactImport;
  return (
    <Card title={describeProgress(contactImport)}>
      <ProgressBar
        label="Import progress"
        fraction={rowCount ? countProcessedRows(contactImport) / rowCount : 0}
      />
      <Text variant="small" tone="muted">
        You can leave this screen. The import carries on, and you’ll find it
        again under Import contacts.
      </Text>
    </Card>
  );
}

function ConsentCard({ contactImport }: ImportProps) {
  const { mailable, keptOptOuts } = contactImport;
  return (
    <Card title="Consent">
      <RowGroup>
        <Row
          icon="email-outline"
          iconTone="action"
          title={`${formatCount(mailable, 'person', 'people')} can get campaigns`}
          subtitle="They opted in, and their address hasn’t bounced."
        />
        {keptOptOuts > 0 && (
          <Row
            icon="email-off-outline"
            iconTone="danger-ink"
            title={`${formatCount(keptOptOuts, 'opt-out was', 'opt-outs were')} kept`}
            subtitle="They unsubscribed earlier, and only they can opt in again."
          />
        )}
      </RowGroup>
    </Card>
  );
}

function SkippedRowsCard({ contactImport }: ImportProps) {
  const shareSkippedRows = useShareSkippedRows(contactImport);
  return (
    <Card title="Rows left out">
      <Text variant="small" tone="muted">
        See the number of each skipped or repeated row, and why it was left out.
        The list is kept for {SKIPPED_ROW_RETENTION_DAYS} days.
      </Text>
      <OnlineButton
        operation={downloadSkippedRows}
        label="Download skipped rows"
        icon="download-outline"
        variant="secondary"
        isLoading={shareSkippedRows.isPending}
        onPress={shareSkippedRows.run}
      />
    </Card>
  );
}

export function ImportReport({ contactImport }: ImportProps) {
  const navigation = useNavigation();
  const deleteImport = useDeleteImport(contactImport);
  const { status, error, created, updated } = contactImport;
  const isRunning = status === 'running';

  return (
    <Page
      title={contactImport.fileName}
      subtitle={formatDateTime(contactImport.createdAt)}
      layout="form"
      actions={
        <>
          <Badge {...IMPORT_BADGES[status]} />
          {!isRunning && (
            <IconButton
              icon="trash-can-outline"
              label="Delete import"
              variant="plain"
              onPress={deleteImport.run}
            />
          )}
        </>
      }
      footer={
        <Button
          label="View contacts"
          variant={status === 'done' ? 'primary' : 'secondary'}
          onPress={() => navigation.dispatch(createOpenAction('Contacts'))}
        />
      }
    >
      {isRunning && <ProgressCard contactImport={contactImport} />}
      {error ? <Notice status="danger" message={error} /> : null}
      <ImportFigures counts={contactImport} />
      {!isRunning && created + updated > 0 && (
        <ConsentCard contactImport={contactImport} />
      )}
      {!isRunning && contactImport.hasSkippedRowsFile && (
        <SkippedRowsCard contactImport={contactImport} />
      )}
    </Page>
  );
}

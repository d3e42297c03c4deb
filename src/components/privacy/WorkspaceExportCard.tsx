import { joinDetails } from '@worksprig/core/common';
import {
  createExport,
  downloadExport,
  type WorkspaceExport,
} from '@worksprig/core/privacy';
import { View } from 'react-native';
import {
  useExportDownload,
  useStartExport,
  useWorkspaceExports,
} from '../../hooks/privacy/useWorkspaceExport';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatFileSize } from '../../utils/formatFileSize';
import {
  Card,
  Notice,
  OnlineButton,
  ProgressBar,
  QueryView,
  Row,
  Text,
} from '../ui';

function RunningExport({ progressPercent }: WorkspaceExport) {
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-2">
        <Text variant="label" className="shrink">
          Preparing your export
        </Text>
        <Text variant="label" tone="muted">
          {progressPercent}%
        </Text>
      </View>
      <ProgressBar label="Export progress" fraction={progressPercent / 100} />
      <Text variant="caption" tone="muted">
        You can leave this screen. We’ll tell you when it’s ready.
      </Text>
    </View>
  );
}

function FinishedExport(workspaceExport: WorkspaceExport) {
  const { createdAt, expiresAt, size } = workspaceExport;
  const download = useExportDownload(workspaceExport);
  return (
    <>
      <Row
        icon="check-circle"
        iconTone="success-ink"
        title={joinDetails(
          formatDateTime(createdAt),
          formatFileSize(size ?? 0),
        )}
        subtitle={`Available until ${formatDate(expiresAt)}`}
      />
      <OnlineButton
        operation={downloadExport}
        label="Download ZIP"
        icon="download-outline"
        isLoading={download.isPending}
        onPress={download.run}
      />
    </>
  );
}

function ExportControls({ latestExport }: { latestExport?: WorkspaceExport }) {
  const start = useStartExport();
  if (latestExport?.status === 'running') {
    return <RunningExport {...latestExport} />;
  }
  const isDone = latestExport?.status === 'done';
  return (
    <>
      {isDone && <FinishedExport {...latestExport} />}
      {latestExport?.status === 'failed' && (
        <Notice
          status="danger"
          message="The last export didn’t finish. Please try again."
        />
      )}
      <OnlineButton
        operation={createExport}
        label={isDone ? 'Make a new export' : 'Export workspace'}
        icon={isDone ? 'refresh' : 'tray-arrow-up'}
        variant={isDone ? 'secondary' : 'primary'}
        isLoading={start.isPending}
        onPress={start.run}
      />
    </>
  );
}

export function WorkspaceExportCard({ title }: { title: string }) {
  const query = useWorkspaceExports();
  return (
    <Card title={title}>
      <Text variant="small" tone="secondary" className="mb-1">
        One ZIP with your contacts, campaigns, calendar, designs, sites and
        agreements as CSV and JSON, plus every image and signed PDF.
      </Text>
      <QueryView query={query}>
        {({ items }) => <ExportControls latestExport={items[0]} />}
      </QueryView>
    </Card>
  );
}

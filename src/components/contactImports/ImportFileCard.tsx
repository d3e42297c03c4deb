import { formatNumber, LIMITS, MEGABYTE } from '@worksprig/core/common';
import { createContactImport } from '@worksprig/core/contactImports';
import { View } from 'react-native';
import { useImportFile } from '../../hooks/contactImports/useImportFile';
import {
  Card,
  EmptyState,
  Notice,
  OnlineButton,
  ProgressBar,
  Text,
} from '../ui';
import { EncodingPrompt } from './EncodingPrompt';

export function ImportFileCard({ onRead }: { onRead(importId: string): void }) {
  const { chooseFile, readFile, uploadProgress, isReading, refusal } =
    useImportFile(onRead);
  const isUploading = uploadProgress !== undefined;

  if (refusal) {
    const { message, undecodableFileId } = refusal;
    return (
      <Card>
        <View className="gap-3">
          <Notice status="danger" message={message} />
          {undecodableFileId ? (
            <EncodingPrompt
              fileId={undecodableFileId}
              isReading={isReading}
              onSubmit={readFile}
            />
          ) : null}
          <OnlineButton
            operation={createContactImport}
            label="Choose another file"
            variant={undecodableFileId ? 'secondary' : 'primary'}
            onPress={chooseFile}
          />
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState
        icon="tray-arrow-down"
        title="Bring your list"
        message="Use a CSV file from a spreadsheet, Mailchimp, Google, Outlook or any other tool. You’ll check it before anything is imported."
      >
        <OnlineButton
          operation={createContactImport}
          label="Choose a file"
          isLoading={isUploading || isReading}
          onPress={chooseFile}
        />
        {isUploading && (
          <ProgressBar label="Upload" fraction={uploadProgress} />
        )}
        <Text variant="caption" tone="muted" className="text-center">
          Up to {LIMITS.csvBytes / MEGABYTE} MB or{' '}
          {formatNumber(LIMITS.csvRows)} rows
        </Text>
      </EmptyState>
    </Card>
  );
}

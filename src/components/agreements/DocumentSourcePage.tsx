import { listAgreementTemplates } from '@worksprig/core/agreements';
import { LIMITS, MEGABYTE } from '@worksprig/core/common';
import { getContactName } from '@worksprig/core/contacts';
import { exportDesign } from '@worksprig/core/designs';
import { uploadFile } from '@worksprig/core/files';
import { useState } from 'react';
import { usePdfUpload } from '../../hooks/agreements/useAgreementActions';
import { useContact } from '../../hooks/contacts/useContacts';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { DesignPickerSheet } from '../designs/DesignPickerSheet';
import {
  Card,
  EmptyState,
  Notice,
  OnlineButton,
  Page,
  ProgressBar,
  QueryView,
  Row,
  RowGroup,
  Text,
} from '../ui';
import { describeTemplate } from './descriptions';

interface DocumentSourcePageProps {
  /** The contact who will be the first signer. */
  contactId?: string;
  onChoose(source: { fileId: string } | { templateId: string }): void;
}

export function DocumentSourcePage({
  contactId,
  onChoose,
}: DocumentSourcePageProps) {
  const contact = useContact(contactId).data;
  const templates = useOperationQuery(listAgreementTemplates, {
    limit: LIMITS.pageSize,
  });
  const upload = usePdfUpload(file => onChoose({ fileId: file.id }));
  const [isPickingDesign, setIsPickingDesign] = useState(false);

  return (
    <Page
      title="New agreement"
      subtitle={contact && `For ${getContactName(contact)}`}
      layout="form"
    >
      {upload.errorMessage ? (
        <Notice status="danger" message={upload.errorMessage} />
      ) : null}
      <Card>
        <EmptyState
          icon="file-document-outline"
          title="What needs signing?"
          message={`Any PDF of up to ${LIMITS.pdfPages} pages and ${LIMITS.pdfBytes / MEGABYTE}\u00a0MB, or one of your designs.`}
        >
          <OnlineButton
            operation={uploadFile}
            label="Upload a PDF"
            icon="tray-arrow-up"
            isLoading={upload.progress !== undefined}
            onPress={upload.run}
          />
          {upload.progress !== undefined && (
            <ProgressBar label="Uploading" fraction={upload.progress} />
          )}
          <OnlineButton
            operation={exportDesign}
            label="Use a design"
            icon="palette-outline"
            variant="secondary"
            onPress={() => setIsPickingDesign(true)}
          />
        </EmptyState>
      </Card>
      <Card title="Or start from a template">
        <QueryView query={templates}>
          {({ items }) => (
            <RowGroup>
              {items.length === 0 && (
                <Text variant="small" tone="muted">
                  Save an agreement as a template, and it shows here with its
                  fields in place.
                </Text>
              )}
              {items.map(template => (
                <Row
                  key={template.id}
                  icon="file-document-multiple-outline"
                  iconTone="action"
                  title={template.title}
                  subtitle={describeTemplate(template)}
                  hasChevron
                  onPress={() => onChoose({ templateId: template.id })}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Card>
      {isPickingDesign && (
        <DesignPickerSheet
          format="pdf"
          onPick={fileId => onChoose({ fileId })}
          onClose={() => setIsPickingDesign(false)}
        />
      )}
    </Page>
  );
}

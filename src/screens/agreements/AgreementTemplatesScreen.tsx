import {
  listAgreementTemplates,
  type AgreementTemplateSummary,
} from '@worksprig/core/agreements';
import { useState } from 'react';
import { describeTemplate } from '../../components/agreements/descriptions';
import {
  ActionSheet,
  Button,
  EmptyState,
  Icon,
  ListRow,
  Page,
  PagedList,
} from '../../components/ui';
import { useDeleteTemplate } from '../../hooks/agreements/useAgreementActions';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function AgreementTemplatesScreen({
  navigation,
}: ScreenProps<'AgreementTemplates'>) {
  const templates = usePagedQuery(listAgreementTemplates, {});
  const deleteTemplate = useDeleteTemplate();
  const [selectedTemplate, setSelectedTemplate] =
    useState<AgreementTemplateSummary>();

  return (
    <Page
      title="Templates"
      subtitle="Shared with everyone in the workspace"
      layout="fill"
    >
      <PagedList
        query={templates}
        renderRow={template => (
          <ListRow
            title={template.title}
            subtitle={describeTemplate(template)}
            leading={
              <Icon name="file-document-multiple-outline" tone="action" />
            }
            onPress={() => setSelectedTemplate(template)}
          />
        )}
        empty={
          <EmptyState
            icon="file-document-multiple-outline"
            title="No templates yet"
            message="Prepare an agreement once and save it as a template. Next time you only choose who signs."
          >
            <Button
              label="New agreement"
              icon="plus"
              onPress={() => navigation.navigate('NewAgreement')}
            />
          </EmptyState>
        }
      />
      {selectedTemplate && (
        <ActionSheet
          title={selectedTemplate.title}
          onClose={() => setSelectedTemplate(undefined)}
          actions={[
            {
              label: 'Use this template',
              icon: 'send-outline',
              onPress: () =>
                navigation.navigate('NewAgreement', {
                  templateId: selectedTemplate.id,
                }),
            },
            {
              label: 'Delete template',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteTemplate.run(selectedTemplate),
            },
          ]}
        />
      )}
    </Page>
  );
}

import {
  startContactImport,
  type ContactImport,
} from '@worksprig/core/contactImports';
import {
  useChangeEncoding,
  useDeleteImport,
} from '../../hooks/contactImports/useImportActions';
import { useImportForm } from '../../hooks/contactImports/useImportForm';
import { useTags } from '../../hooks/contacts/useContacts';
import { FormPage, IconButton, TagsField } from '../ui';
import { ColumnMappingCard } from './ColumnMappingCard';
import { EncodingField } from './EncodingField';
import { ImportConsentFields } from './ImportConsentFields';
import { ImportPreviewCard } from './ImportPreviewCard';

interface ImportSetupFormProps {
  draft: ContactImport;
  onStarted(startedImport: ContactImport): void;
}

export function ImportSetupForm({ draft, onStarted }: ImportSetupFormProps) {
  const { form, preview } = useImportForm(draft, onStarted);
  const changeEncoding = useChangeEncoding(draft, form.dirty);
  const deleteImport = useDeleteImport(draft, form.resetForm);

  return (
    <FormPage
      form={form}
      title="Check your import"
      subtitle={draft.fileName}
      submitLabel="Start import"
      operation={startContactImport}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Delete import"
          variant="plain"
          onPress={deleteImport.run}
        />
      }
    >
      <ImportConsentFields
        settings={form.values}
        ambiguousDate={preview.data?.ambiguousDate}
      />
      <ColumnMappingCard draft={draft} preview={preview.data} />
      <TagsField
        name="fill.tags"
        label="Tag everyone (optional)"
        suggestions={useTags()}
      />
      <ImportPreviewCard query={preview} />
      <EncodingField
        value={draft.encoding}
        hint="Change this if letters look wrong in the preview."
        onChange={changeEncoding.run}
      />
    </FormPage>
  );
}

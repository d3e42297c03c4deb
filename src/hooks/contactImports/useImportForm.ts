import {
  findSettingsErrors,
  importSettingsSchema,
  previewContactImport,
  startContactImport,
  type ContactImport,
  type ImportSettings,
} from '@worksprig/core/contactImports';
import { useApiCall } from '../useApiCall';
import { useDebouncedValue } from '../useDebouncedValue';
import { useForm } from '../useForm';
import { useOperationQuery } from '../useOperationQuery';

const PREVIEW_DELAY_MS = 300;

const importFormSchema = importSettingsSchema.superRefine(
  ({ mapping = {}, fill }, context) => {
    const errors = findSettingsErrors({ mapping, fill });
    for (const [path, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  },
);

/** The settings of a draft import, with a preview that follows them. */
export function useImportForm(
  draft: ContactImport,
  onStarted: (startedImport: ContactImport) => void,
) {
  const call = useApiCall();
  const { id, mapping } = draft;
  const initialValues: ImportSettings = {
    mapping,
    fill: { consent: 'unknown', consentSource: '', tags: [] },
    dateOrder: null,
  };
  const form = useForm({
    schema: importFormSchema,
    initialValues,
    onSubmit: async settings =>
      onStarted(await call(startContactImport, { id, ...settings })),
  });
  const previewSettings = useDebouncedValue(form.values, PREVIEW_DELAY_MS);
  const preview = useOperationQuery(
    previewContactImport,
    form.isSubmitting ? undefined : { id, ...previewSettings },
    { isCached: false, keepsPreviousData: true },
  );
  return { form, preview };
}

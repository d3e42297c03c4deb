import { siteFieldsSchema, updateSite, type Site } from '@worksprig/core/sites';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import { FormSheet, showToast, TextField } from '../ui';

const slugFormSchema = siteFieldsSchema.pick({ slug: true });

export function SlugSheet({ site, onClose }: { site: Site; onClose(): void }) {
  const call = useApiCall();
  const form = useForm({
    schema: slugFormSchema,
    initialValues: { slug: site.slug },
    async onSubmit({ slug }) {
      await call(updateSite, {
        id: site.id,
        draftVersion: site.draftVersion,
        slug,
      });
      showToast('Link changed');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Change the link"
      operation={updateSite}
      onClose={onClose}
    >
      <TextField
        name="slug"
        label="Link name"
        kind="url"
        hint="The old link stops working at once."
      />
    </FormSheet>
  );
}

import { suggestSlug } from '@worksprig/core/common';
import {
  definePageSettingsSchema,
  getPageTitle,
  updateSite,
  type SitePage,
} from '@worksprig/core/sites';
import type { PageSettings } from '../../hooks/sites/usePageList';
import { useForm } from '../../hooks/useForm';
import { DesignImageField } from '../blocks/DesignImageField';
import { FormSheet, TextField } from '../ui';

const NEW_PAGE: PageSettings = {
  title: '',
  path: '',
  description: '',
  shareImageId: null,
};

interface PageSettingsSheetProps {
  /** Omitted for a new page. */
  page?: SitePage;
  pages: SitePage[];
  onSave(settings: PageSettings): Promise<unknown>;
  onClose(): void;
}

function suggestPath(title: string): string {
  return title && `/${suggestSlug(title)}`;
}

export function PageSettingsSheet({
  page,
  pages,
  onSave,
  onClose,
}: PageSettingsSheetProps) {
  const form = useForm({
    schema: definePageSettingsSchema(
      pages.filter(other => other.path !== page?.path),
    ),
    initialValues: page ? { ...page, title: getPageTitle(page) } : NEW_PAGE,
    async onSubmit(settings) {
      await onSave(settings);
      onClose();
    },
  });

  /** The address of a new page follows its title, until it is edited. */
  function changeTitle(title: string) {
    const { values } = form;
    const followsTitle = !page && values.path === suggestPath(values.title);
    form.setValues({
      ...values,
      title,
      path: followsTitle ? suggestPath(title) : values.path,
    });
  }

  return (
    <FormSheet
      form={form}
      title={page ? 'Page settings' : 'New page'}
      submitLabel={page ? 'Save' : 'Add page'}
      operation={updateSite}
      onClose={onClose}
    >
      <TextField
        name="title"
        label="Title"
        hint="Shown in the menu and the browser’s tab."
        onChangeText={changeTitle}
      />
      {page?.path !== '/' && (
        <TextField
          name="path"
          label="Address"
          kind="url"
          placeholder="/prices"
        />
      )}
      <TextField
        name="description"
        label="Description (optional)"
        hint="Shown in search results and link previews."
        multiline
      />
      {page && (
        <DesignImageField name="shareImageId" label="Share image (optional)" />
      )}
    </FormSheet>
  );
}

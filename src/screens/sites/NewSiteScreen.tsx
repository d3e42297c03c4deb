import { suggestSlug } from '@worksprig/core/common';
import {
  createSite,
  createSiteTheme,
  createStarterPages,
} from '@worksprig/core/sites';
import { ThemeField } from '../../components/sites/ThemeField';
import { FormPage, Text, TextField } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routeParams';

export function NewSiteScreen({ navigation }: ScreenProps<'NewSite'>) {
  const { api } = useServices();
  const call = useApiCall();
  const workspace = useWorkspace();
  const form = useForm({
    schema: createSite.input,
    initialValues: {
      name: workspace.name,
      slug: suggestSlug(workspace.name),
      theme: createSiteTheme('studio'),
    },
    async onSubmit(fields) {
      const { id } = await call(createSite, {
        ...fields,
        pages: createStarterPages(fields.name),
      });
      navigation.replace('SiteDetail', { id });
    },
  });

  /** The link follows the name, until it is edited. */
  function changeName(name: string) {
    const { values } = form;
    const followsName = values.slug === suggestSlug(values.name);
    form.setValues({
      ...values,
      name,
      slug: followsName ? suggestSlug(name) : values.slug,
    });
  }

  return (
    <FormPage
      form={form}
      title="New site"
      submitLabel="Create site"
      operation={createSite}
    >
      <TextField name="name" label="Site name" onChangeText={changeName} />
      <TextField
        name="slug"
        label="Link name"
        kind="url"
        hint={`${api.serverUrl}/s/${form.values.slug}`}
      />
      <ThemeField />
      <Text variant="small" tone="muted">
        You start with Home, About and Contact pages. Nobody sees them until you
        publish.
      </Text>
    </FormPage>
  );
}

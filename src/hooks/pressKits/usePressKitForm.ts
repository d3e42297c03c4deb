import { suggestSlug } from '@worksprig/core/common';
import {
  createPressKit,
  pressKitFieldsSchema,
  updatePressKit,
  type PressKit,
  type PressKitFields,
} from '@worksprig/core/pressKits';
import { useState } from 'react';
import { showToast } from '../../components/ui';
import { useWorkspace } from '../accounts/useSession';
import { useApiCall } from '../useApiCall';
import { pickChangedFields, useForm } from '../useForm';

export function usePressKitForm(
  kit: PressKit | undefined,
  onSaved: (savedKit: PressKit) => void,
) {
  const call = useApiCall();
  const workspace = useWorkspace();
  const [initialValues] = useState<PressKitFields>(
    kit ?? {
      title: workspace.name,
      slug: suggestSlug(workspace.name),
      bio: '',
      logos: [],
      assets: [],
      links: [],
      contactName: '',
      contactEmail: '',
      contactPhone: '',
      isPublic: true,
    },
  );
  const form = useForm({
    schema: pressKitFieldsSchema,
    initialValues,
    async onSubmit(fields) {
      const savedKit = await (kit
        ? call(updatePressKit, {
            id: kit.id,
            ...pickChangedFields(fields, initialValues),
          })
        : call(createPressKit, fields));
      showToast('Press kit saved');
      onSaved(savedKit);
    },
  });

  /** The link of a new kit follows its title, until it is edited. */
  function changeTitle(title: string) {
    const { values } = form;
    const followsTitle = !kit && values.slug === suggestSlug(values.title);
    form.setValues({
      ...values,
      title,
      slug: followsTitle ? suggestSlug(title) : values.slug,
    });
  }

  return { form, changeTitle };
}

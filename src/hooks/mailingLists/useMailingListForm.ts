import { suggestSlug } from '@worksprig/core/common';
import {
  createMailingList,
  mailingListFieldsSchema,
  suggestConsentWording,
  updateMailingList,
  type MailingList,
  type MailingListFields,
} from '@worksprig/core/mailingLists';
import { useState } from 'react';
import { showToast } from '../../components/ui';
import { useWorkspace } from '../accounts/useSession';
import { useApiCall } from '../useApiCall';
import { pickChangedFields, useForm } from '../useForm';

export function useMailingListForm(
  list: MailingList | undefined,
  onSaved: (savedList: MailingList) => void,
) {
  const call = useApiCall();
  const workspace = useWorkspace();
  const [initialValues] = useState<MailingListFields>(
    list ?? {
      name: '',
      slug: '',
      tag: '',
      description: '',
      consentWording: suggestConsentWording(workspace.name),
      welcomeEmail: null,
      active: true,
    },
  );
  // Switching the welcome email off and on again restores what was typed.
  const [disabledWelcomeEmail, setDisabledWelcomeEmail] = useState({
    subject: `Welcome to ${workspace.name}`,
    text: 'Thank you for subscribing. We’ll be in touch soon.',
  });

  const form = useForm({
    schema: mailingListFieldsSchema,
    initialValues,
    async onSubmit(fields) {
      const savedList = await (list
        ? call(updateMailingList, {
            id: list.id,
            ...pickChangedFields(fields, initialValues),
          })
        : call(createMailingList, fields));
      showToast('List saved');
      onSaved(savedList);
    },
  });

  // Links are unique across workspaces, so "newsletter" alone would usually be taken.
  const suggestListSlug = (name: string) =>
    name && suggestSlug(`${workspace.name} ${name}`);

  /** The link and tag of a new list follow its name, until they are edited. */
  function changeName(name: string) {
    const { values } = form;
    const followsSlug = !list && values.slug === suggestListSlug(values.name);
    const followsTag = !list && values.tag === suggestSlug(values.name);
    form.setValues({
      ...values,
      name,
      slug: followsSlug ? suggestListSlug(name) : values.slug,
      tag: followsTag ? suggestSlug(name) : values.tag,
    });
  }

  function toggleWelcomeEmail() {
    const { welcomeEmail } = form.values;
    if (welcomeEmail) {
      setDisabledWelcomeEmail(welcomeEmail);
    }
    form.setFieldValue(
      'welcomeEmail',
      welcomeEmail ? null : disabledWelcomeEmail,
    );
  }

  return { form, changeName, toggleWelcomeEmail };
}

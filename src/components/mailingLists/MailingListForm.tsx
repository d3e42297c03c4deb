import {
  createMailingList,
  type MailingList,
} from '@worksprig/core/mailingLists';
import { useServices } from '../../context/ServicesContext';
import { useMailingListForm } from '../../hooks/mailingLists/useMailingListForm';
import { FormPage, SwitchField, SwitchRow, TextField } from '../ui';

interface MailingListFormProps {
  list?: MailingList;
  onSaved(savedList: MailingList): void;
}

export function MailingListForm({ list, onSaved }: MailingListFormProps) {
  const { api } = useServices();
  const { form, changeName, toggleWelcomeEmail } = useMailingListForm(
    list,
    onSaved,
  );
  const { slug, tag, welcomeEmail } = form.values;

  return (
    <FormPage
      form={form}
      title={list ? 'Edit list' : 'New mailing list'}
      operation={createMailingList}
    >
      <TextField
        name="name"
        label="Name"
        placeholder="Monthly newsletter"
        onChangeText={changeName}
      />
      <TextField
        name="description"
        label="Description (optional)"
        placeholder="What subscribers get, and how often"
        multiline
      />
      <TextField
        name="slug"
        label="Link name"
        kind="url"
        hint={
          list && slug !== list.slug
            ? 'The old link will stop working.'
            : `${api.serverUrl}/join/${slug}`
        }
      />
      <TextField
        name="tag"
        label="Tag"
        kind="code"
        hint={
          list && tag !== list.tag
            ? `Current subscribers keep “${list.tag}”, and stay on this list only if you give them the new tag.`
            : 'Added to everyone who confirms their subscription.'
        }
      />
      <TextField
        name="consentWording"
        label="Consent wording"
        hint="Shown above the Subscribe button, and kept with each person’s consent."
        multiline
      />
      <SwitchRow
        label="Send a welcome email"
        hint="It goes out when someone confirms, and costs no credits."
        isOn={welcomeEmail !== null}
        onChange={toggleWelcomeEmail}
      />
      {welcomeEmail && (
        <>
          <TextField name="welcomeEmail.subject" label="Subject" />
          <TextField name="welcomeEmail.text" label="Message" multiline />
        </>
      )}
      {list && (
        <SwitchField
          name="active"
          label="Accept sign-ups"
          hint="When this is off, the form says that sign-ups are closed."
        />
      )}
    </FormPage>
  );
}

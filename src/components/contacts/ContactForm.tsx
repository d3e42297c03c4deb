import {
  CONSENT_LABELS,
  CONSENT_SOURCE_MESSAGE,
  contactFieldsSchema,
  diffCustomFields,
  EMPTY_CONTACT_FIELDS,
  lacksConsentSource,
  type Contact,
  type ContactFields,
} from '@worksprig/core/contacts';
import { useState } from 'react';
import { useContactEdits } from '../../hooks/contacts/useContactEdits';
import { useTags } from '../../hooks/contacts/useContacts';
import { pickChangedFields, useForm } from '../../hooks/useForm';
import {
  buildOptions,
  FormPage,
  Notice,
  SegmentedField,
  showToast,
  TagsField,
  TextField,
} from '../ui';
import { CustomFieldsEditor } from './CustomFieldsEditor';

/** The form shows the source of an opt-in only, so no other source may be sent or offered as one. */
function omitHiddenSource(fields: ContactFields): ContactFields {
  return fields.consent === 'opted_in'
    ? fields
    : { ...fields, consentSource: '' };
}

const contactFormSchema = contactFieldsSchema
  .refine(fields => !lacksConsentSource(fields), {
    path: ['consentSource'],
    error: CONSENT_SOURCE_MESSAGE,
  })
  .transform(omitHiddenSource);

function pickContactChanges(
  fields: ContactFields,
  original: ContactFields,
): Partial<ContactFields> {
  const changes = pickChangedFields(fields, original);
  return changes.customFields
    ? {
        ...changes,
        customFields: diffCustomFields(
          original.customFields,
          changes.customFields,
        ),
      }
    : changes;
}

export function ContactForm({
  contact,
  onSaved,
}: {
  contact?: Contact;
  onSaved(): void;
}) {
  const { addContact, changeContact } = useContactEdits();
  // Compared with the contact as it was opened, so that another device's change is not reverted.
  const [initialValues] = useState(
    omitHiddenSource(contact ?? EMPTY_CONTACT_FIELDS),
  );
  const form = useForm({
    schema: contactFormSchema,
    initialValues,
    async onSubmit(fields) {
      const changes = pickContactChanges(fields, initialValues);
      if (Object.keys(changes).length > 0) {
        const outcome = await (contact
          ? changeContact(contact, changes)
          : addContact(fields));
        showToast(
          outcome === 'sent' ? 'Contact saved' : 'Saved on this device',
        );
      }
      onSaved();
    },
  });
  const { email, consent } = form.values;
  const losesOptIn =
    initialValues.consent === 'opted_in' &&
    email.trim().toLowerCase() !== initialValues.email;

  return (
    <FormPage form={form} title={contact ? 'Edit contact' : 'New contact'}>
      <TextField
        name="email"
        label="Email"
        kind="email"
        hint={
          losesOptIn
            ? 'The opt-in was given for the old address, so consent will be reset.'
            : undefined
        }
      />
      <TextField name="firstName" label="First name" kind="name" />
      <TextField name="lastName" label="Last name" kind="name" />
      <TextField name="phone" label="Phone" kind="phone" />
      <TagsField name="tags" label="Tags" suggestions={useTags()} />
      {initialValues.consent === 'unsubscribed' ? (
        <Notice message="This person unsubscribed. Only they can opt in again, through a sign-up form." />
      ) : (
        <SegmentedField
          name="consent"
          label="Email consent"
          hint={
            consent === 'unsubscribed'
              ? 'You can’t undo this. Only they can opt in again, through a sign-up form.'
              : 'Campaigns go only to people who opted in.'
          }
          options={buildOptions(CONSENT_LABELS)}
        />
      )}
      {consent === 'opted_in' && (
        <TextField
          name="consentSource"
          label="Consent source"
          placeholder="Sign-up sheet at the front desk"
        />
      )}
      <TextField name="notes" label="Notes" multiline />
      <CustomFieldsEditor />
    </FormPage>
  );
}

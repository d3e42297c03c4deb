import {
  CONSENT_LABELS,
  CONSENT_SOURCE_MESSAGE,
  contactFieldsSchema,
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

const NEW_CONTACT: ContactFields = {
  email: '',
  firstName: '',
  lastName: '',
  phone: null,
  tags: [],
  notes: '',
  customFields: {},
  consent: 'unknown',
  consentSource: '',
};

const contactFormSchema = contactFieldsSchema.refine(
  fields => !lacksConsentSource(fields),
  { path: ['consentSource'], error: CONSENT_SOURCE_MESSAGE },
);

export function ContactForm({
  contact,
  onSaved,
}: {
  contact?: Contact;
  onSaved(): void;
}) {
  const { addContact, changeContact } = useContactEdits();
  // Compared with the contact as it was opened, so that another device's change is not reverted.
  const [initialValues] = useState<ContactFields>(contact ?? NEW_CONTACT);
  const form = useForm({
    schema: contactFormSchema,
    initialValues,
    async onSubmit(fields) {
      const outcome = await (contact
        ? changeContact(contact, pickChangedFields(fields, initialValues))
        : addContact(fields));
      showToast(outcome === 'sent' ? 'Contact saved' : 'Saved on this device');
      onSaved();
    },
  });

  return (
    <FormPage form={form} title={contact ? 'Edit contact' : 'New contact'}>
      <TextField name="email" label="Email" kind="email" />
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
          hint="Campaigns go only to people who opted in."
          options={buildOptions(CONSENT_LABELS)}
        />
      )}
      {form.values.consent === 'opted_in' && (
        <TextField
          name="consentSource"
          label="Consent source"
          placeholder="Sign-up sheet at the front desk"
        />
      )}
      <TextField name="notes" label="Notes" multiline />
    </FormPage>
  );
}

import { joinDetails } from '@worksprig/core/common';
import {
  CONSENT_LABELS,
  getContactName,
  type Contact,
} from '@worksprig/core/contacts';
import { Avatar, ListRow } from '../ui';
import { CONSENT_STATUSES } from './consentStatus';

interface ContactRowProps {
  contact: Contact;
  isSelected?: boolean;
  onPress(): void;
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps) {
  const name = getContactName(contact);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(contact.email, contact.tags.join(', '))}
      leading={<Avatar name={name} />}
      status={CONSENT_STATUSES[contact.consent]}
      badge={CONSENT_LABELS[contact.consent]}
      {...rowProps}
    />
  );
}

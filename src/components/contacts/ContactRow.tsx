import { joinDetails } from '@worksprig/core/common';
import {
  BOUNCE_LIMIT,
  CONSENT_LABELS,
  getContactName,
  type Contact,
} from '@worksprig/core/contacts';
import { View } from 'react-native';
import { Avatar, Icon, ListRow } from '../ui';
import { CONSENT_STATUSES } from './consentStatus';

interface ContactRowProps {
  contact: Contact;
  isSelected?: boolean;
  /** Replaces the avatar with a checkbox, unless undefined. */
  isChecked?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

function SelectionMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      role="img"
      aria-label={isChecked ? 'Selected' : 'Not selected'}
      className="h-10 w-10 items-center justify-center"
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        tone={isChecked ? 'action' : 'muted'}
      />
    </View>
  );
}

export function ContactRow({
  contact,
  isChecked,
  ...rowProps
}: ContactRowProps) {
  const name = getContactName(contact);
  const showsBounce =
    contact.bounceCount >= BOUNCE_LIMIT && contact.consent !== 'unsubscribed';
  return (
    <ListRow
      isCompact
      title={name}
      subtitle={joinDetails(
        name !== contact.email && contact.email,
        contact.tags.join(', '),
      )}
      leading={
        isChecked === undefined ? (
          <Avatar name={name} />
        ) : (
          <SelectionMark isChecked={isChecked} />
        )
      }
      status={showsBounce ? 'warning' : CONSENT_STATUSES[contact.consent]}
      badge={showsBounce ? 'Bounced' : CONSENT_LABELS[contact.consent]}
      {...rowProps}
    />
  );
}

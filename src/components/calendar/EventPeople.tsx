import { getUserName } from '@worksprig/core/accounts';
import type { EventDetail } from '@worksprig/core/calendar';
import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { Avatar, Button, Card, OptionSheet, Row, RowGroup } from '../ui';

const MAX_VISIBLE_CONTACT_COUNT = 5;

export function EventPeople({ event }: { event: EventDetail }) {
  const { organizerId, attendeeIds, contactId, contacts } = event;
  const openLink = useOpenLink();
  const [isListOpen, setIsListOpen] = useState(false);
  const members = useMembers().members.filter(
    ({ id }) => id === organizerId || attendeeIds.includes(id),
  );
  const visibleContacts = contacts.filter(
    ({ id }, index) => index < MAX_VISIBLE_CONTACT_COUNT || id === contactId,
  );

  function openContact(id: string) {
    setIsListOpen(false);
    openLink({ type: 'contact', id });
  }

  return (
    <Card title="People">
      <RowGroup>
        {members.map(member => (
          <Row
            key={member.id}
            title={getUserName(member)}
            subtitle={member.id === organizerId ? 'Organiser' : 'Team'}
            leading={<Avatar name={getUserName(member)} />}
          />
        ))}
        {visibleContacts.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            subtitle={id === contactId ? 'Contact' : 'Attendee'}
            leading={<Avatar name={name} />}
            hasChevron
            onPress={() => openContact(id)}
          />
        ))}
        {contacts.length > visibleContacts.length && (
          <Button
            variant="link"
            label={`See all ${formatCount(contacts.length, 'contact')}`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </RowGroup>
      {isListOpen && (
        <OptionSheet
          title="Attending contacts"
          options={contacts.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={[]}
          onSelect={openContact}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Card>
  );
}

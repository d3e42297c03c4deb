import {
  listAgentStepContacts,
  type AgentStep,
  type TargetContact,
} from '@worksprig/core/agent';
import { formatNumber, type RecordLink } from '@worksprig/core/common';
import { tagContacts } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { usePagedQuery } from '../../../hooks/useOperationQuery';
import { Badge, Button, QueryView, Row, RowGroup, Sheet, Text } from '../../ui';

const SHORT_SAMPLE_SIZE = 3;

/** What a pending tag step would do to `contact`. Undefined for any other step. */
function getTagChange(step: AgentStep, { tags }: TargetContact) {
  if (step.tool !== tagContacts.name || step.status !== 'pending') {
    return undefined;
  }
  const { add = [], remove = [] }: { add?: string[]; remove?: string[] } =
    step.preview?.after ?? {};
  return {
    added: add.filter(tag => !tags.includes(tag)),
    removed: remove.filter(tag => tags.includes(tag)),
  };
}

function ContactChange({
  step,
  contact,
}: {
  step: AgentStep;
  contact: TargetContact;
}) {
  const change = getTagChange(step, contact);
  if (!change) {
    return (
      <Text variant="small" tone="muted" numberOfLines={1} className="shrink">
        {contact.email}
      </Text>
    );
  }
  const { added, removed } = change;
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-1">
      {added.map(tag => (
        <Badge key={tag} status="success" label={`+ ${tag}`} />
      ))}
      {removed.map(tag => (
        <Badge key={tag} status="danger" label={`− ${tag}`} />
      ))}
      {added.length + removed.length === 0 && <Badge label="No change" />}
    </View>
  );
}

function TargetContactRow({
  step,
  contact,
  onPress,
}: {
  step: AgentStep;
  contact: TargetContact;
  onPress(): void;
}) {
  return getTagChange(step, contact) ? (
    <Row
      title={contact.name}
      subtitle={`Now: ${contact.tags.join(', ') || 'no tags'}`}
      trailing={
        <View className="max-w-[50%]">
          <ContactChange step={step} contact={contact} />
        </View>
      }
      onPress={onPress}
    />
  ) : (
    <Row
      title={contact.name}
      subtitle={contact.email}
      hasChevron
      onPress={onPress}
    />
  );
}

/** Every target contact, a page at a time. Place it in a sheet. */
export function TargetContactList({
  step,
  onOpen,
}: {
  step: AgentStep;
  onOpen(link: RecordLink): void;
}) {
  const contacts = usePagedQuery(
    listAgentStepContacts,
    { id: step.id },
    { isCached: false },
  );
  return (
    <QueryView query={{ ...contacts, data: contacts.items }}>
      {items => (
        <RowGroup>
          {items.map(contact => (
            <TargetContactRow
              key={contact.id}
              step={step}
              contact={contact}
              onPress={() => onOpen({ type: 'contact', id: contact.id })}
            />
          ))}
          {contacts.hasNextPage && (
            <Button
              variant="link"
              label="Show more"
              onPress={() => contacts.loadNextPage?.()}
            />
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}

export function TargetContactSample({
  step,
  contactCount,
}: {
  step: AgentStep;
  contactCount: number;
}) {
  const openLink = useOpenLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstContacts = step.targets?.firstContacts ?? [];
  const isComplete = firstContacts.length === contactCount;

  function openContact(link: RecordLink) {
    setIsSheetOpen(false);
    openLink(link);
  }

  return (
    <View>
      {(isComplete
        ? firstContacts
        : firstContacts.slice(0, SHORT_SAMPLE_SIZE)
      ).map(contact => (
        <View
          key={contact.id}
          className="flex-row items-center justify-between gap-3 py-1"
        >
          <Text
            variant="small"
            numberOfLines={1}
            className="max-w-[55%] shrink-0"
          >
            {contact.name}
          </Text>
          <ContactChange step={step} contact={contact} />
        </View>
      ))}
      {!isComplete && (
        <Button
          variant="link"
          label={`See all ${formatNumber(contactCount)}`}
          className="-mb-2 self-start"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={step.summary} onClose={() => setIsSheetOpen(false)}>
          <TargetContactList step={step} onOpen={openContact} />
        </Sheet>
      )}
    </View>
  );
}

import { listAgentStepContacts } from '@worksprig/core/agent';
import { formatCount } from '@worksprig/core/common';
import {
  getContactName,
  type Contact,
  type ContactSelection,
} from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import {
  useSegmentOptions,
  useTags,
} from '../../../hooks/contacts/useContacts';
import { useFormField } from '../../../hooks/useFormField';
import { usePagedQuery } from '../../../hooks/useOperationQuery';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import {
  Button,
  Checkbox,
  FieldFrame,
  FilterPill,
  Pill,
  PillRow,
  QueryView,
  Text,
  type FieldProps,
} from '../../ui';

type GroupSelection = Pick<ContactSelection, 'tag' | 'segmentId'>;

interface ContactChecklistProps {
  stepId: string;
  checkedIds: string[];
  onChange(ids: string[]): void;
}

function ContactChecklist({
  stepId,
  checkedIds,
  onChange,
}: ContactChecklistProps) {
  const targets = usePagedQuery(
    listAgentStepContacts,
    { id: stepId, limit: 20 },
    { isCached: false },
  );
  const [addedContacts, setAddedContacts] = useState<
    { id: string; name: string }[]
  >([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const namesById = new Map(
    [...addedContacts, ...(targets.items ?? [])].map(({ id, name }) => [
      id,
      name,
    ]),
  );

  function setChecked(id: string, isChecked: boolean) {
    const otherIds = checkedIds.filter(other => other !== id);
    onChange(isChecked ? [...otherIds, id] : otherIds);
  }

  function addContact(contact: Contact) {
    setAddedContacts([
      { id: contact.id, name: getContactName(contact) },
      ...addedContacts,
    ]);
    setChecked(contact.id, true);
  }

  return (
    <View>
      <View className="flex-row items-center gap-4">
        <Text variant="small" tone="muted" className="flex-1">
          {formatCount(checkedIds.length, 'contact')}
        </Text>
        <Button variant="link" label="Clear" onPress={() => onChange([])} />
        <Button
          variant="link"
          label="Add contact"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <QueryView query={{ ...targets, data: targets.items }}>
        {() =>
          Array.from(namesById, ([id, name]) => (
            <Checkbox
              key={id}
              label={name}
              isChecked={checkedIds.includes(id)}
              onChange={isChecked => setChecked(id, isChecked)}
            />
          ))
        }
      </QueryView>
      {targets.hasNextPage && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => targets.loadNextPage?.()}
        />
      )}
      {isPickerOpen && (
        <ContactPickerSheet
          onSelect={addContact}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

/** Edits a selection contact by contact, or replaces it with a segment or a tag. */
export function SelectionField({
  name,
  label,
  stepId,
  frozenIds,
}: FieldProps & { stepId: string; frozenIds: string[] }) {
  const { value, error, setValue } = useFormField<ContactSelection>(name);
  const [proposedSelection] = useState(value);
  const [group, setGroup] = useState<GroupSelection>();
  const segmentOptions = useSegmentOptions();
  const tagOptions = useTags().map(tag => ({ value: tag, label: tag }));

  function selectGroup(newGroup: GroupSelection | undefined) {
    setGroup(newGroup);
    setValue(newGroup ?? proposedSelection);
  }

  return (
    <FieldFrame label={label} error={error}>
      <PillRow>
        <Pill
          label="These people"
          isSelected={!group}
          onPress={() => selectGroup(undefined)}
        />
        <FilterPill
          label="Segment"
          options={segmentOptions}
          value={group?.segmentId}
          onChange={segmentId =>
            selectGroup(segmentId ? { segmentId } : undefined)
          }
        />
        <FilterPill
          label="Tag"
          options={tagOptions}
          value={group?.tag}
          onChange={tag => selectGroup(tag ? { tag } : undefined)}
        />
      </PillRow>
      {!group && frozenIds.length > 0 && (
        <ContactChecklist
          stepId={stepId}
          checkedIds={
            value === proposedSelection ? frozenIds : (value.ids ?? [])
          }
          onChange={ids => setValue(ids.length > 0 ? { ids } : {})}
        />
      )}
    </FieldFrame>
  );
}

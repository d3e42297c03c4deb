import { getErrorMessage } from '@worksprig/core/client';
import {
  getContactName,
  getFollowUp,
  listFollowUps,
} from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { ContactPickerSheet } from '../../components/contacts/ContactPickerSheet';
import { FollowUpList } from '../../components/contacts/followUps/FollowUpList';
import {
  FollowUpSheet,
  type FollowUpDraft,
} from '../../components/contacts/followUps/FollowUpSheet';
import {
  buildOptions,
  Button,
  EmptyState,
  IconButton,
  Notice,
  Page,
  Pill,
  PillRow,
} from '../../components/ui';
import { useUser } from '../../hooks/accounts/useSession';
import {
  useOperationQuery,
  usePagedQuery,
} from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

const VIEW_LABELS = { mine: 'Mine', team: 'Whole team', done: 'Done' };

export function FollowUpsScreen({
  route,
}: ScreenProps<'FollowUps' | 'FollowUpDetail'>) {
  const user = useUser();
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('mine');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [draft, setDraft] = useState<FollowUpDraft>();
  const [linkedId, setLinkedId] = useState(route.params?.id);
  const linkedFollowUp = useOperationQuery(
    getFollowUp,
    linkedId ? { id: linkedId } : undefined,
  );
  const followUps = usePagedQuery(listFollowUps, {
    done: view === 'done',
    assigneeId: view === 'mine' ? user.id : undefined,
  });
  const editedFollowUp = draft ?? linkedFollowUp.data;
  const openPicker = () => setIsPickerOpen(true);

  function closeSheet() {
    setDraft(undefined);
    setLinkedId(undefined);
  }

  return (
    <Page
      title="Follow-ups"
      layout="fill"
      actions={
        <IconButton
          icon="plus"
          label="Add follow-up"
          variant="primary"
          onPress={openPicker}
        />
      }
    >
      <View className="w-full max-w-2xl gap-3 self-center px-4 pt-3">
        <PillRow>
          {buildOptions(VIEW_LABELS).map(({ value, label }) => (
            <Pill
              key={value}
              label={label}
              isSelected={value === view}
              onPress={() => setView(value)}
            />
          ))}
        </PillRow>
        {linkedFollowUp.error && (
          <Notice
            status="warning"
            message={getErrorMessage(linkedFollowUp.error)}
          />
        )}
      </View>
      <FollowUpList
        query={followUps}
        showsAssignee={view !== 'mine'}
        onEdit={setDraft}
        empty={
          <EmptyState
            icon="flag-outline"
            title={
              view === 'done' ? 'Nothing done yet' : 'Nothing to follow up'
            }
            message="Set a reminder to get back to someone, and tick it off when you have."
          >
            <Button label="Add a follow-up" icon="plus" onPress={openPicker} />
          </EmptyState>
        }
      />
      {isPickerOpen && (
        <ContactPickerSheet
          title="Follow up with"
          onSelect={contact =>
            setDraft({
              contactId: contact.id,
              contactName: getContactName(contact),
            })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedFollowUp && (
        <FollowUpSheet followUp={editedFollowUp} onClose={closeSheet} />
      )}
    </Page>
  );
}

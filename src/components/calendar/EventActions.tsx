import { useNavigation } from '@react-navigation/native';
import type { EditScope, EventDetail } from '@worksprig/core/calendar';
import { useDeleteEvent } from '../../hooks/calendar/useDeleteEvent';
import { ActionMenu, IconButton, type MenuAction } from '../ui';

export function EventActions({ event }: { event: EventDetail }) {
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent(event, navigation.goBack);
  const buildDeleteAction = (label: string, scope?: EditScope): MenuAction => ({
    label,
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => deleteEvent.run(scope),
  });
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() =>
          navigation.navigate('EditEvent', {
            id: event.id,
            date: event.startDate,
          })
        }
      />
      <ActionMenu
        title={event.title}
        actions={
          event.repeat
            ? [
                buildDeleteAction('Delete this one', 'this'),
                buildDeleteAction('Delete this and following', 'following'),
              ]
            : [buildDeleteAction('Delete event')]
        }
      />
    </>
  );
}

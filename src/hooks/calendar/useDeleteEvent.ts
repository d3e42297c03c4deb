import {
  deleteEvent,
  type EditScope,
  type EventDetail,
} from '@worksprig/core/calendar';
import { showToast, useConfirm } from '../../components/ui';
import { formatWeekdayDate } from '../../utils/calendarDates';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

function describeDeletion(
  event: EventDetail,
  scope: EditScope | undefined,
): string {
  const day = formatWeekdayDate(event.startDate);
  if (event.source === 'booking') {
    return 'Its bookings are cancelled, and guests who were still to come get an email.';
  }
  if (scope) {
    return scope === 'this'
      ? `Only the one on ${day} is deleted.`
      : `The one on ${day} and all later ones are deleted.`;
  }
  return 'This can’t be undone.';
}

export function useDeleteEvent(event: EventDetail, onDeleted: () => void) {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async (scope?: EditScope) => {
    const isConfirmed = await confirm({
      title: `Delete “${event.title}”?`,
      message: describeDeletion(event, scope),
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteEvent, {
        id: event.id,
        ...(scope && { scope, occurrenceDate: event.startDate }),
      });
      showToast('Event deleted');
      onDeleted();
    }
  });
}

import { formatCount } from '@worksprig/core/common';
import {
  acceptShift,
  copyPreviousWeek,
  declineShift,
  deleteShift,
  updateShift,
  type Shift,
} from '@worksprig/core/rota';
import { showToast, useConfirm } from '../../components/ui';
import { formatDatedRange } from '../../utils/calendarDates';
import { useNotificationPermissionPrompt } from '../notifications/useNotificationPermissionPrompt';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

export function useShiftActions(shift: Shift) {
  const { id } = shift;
  const call = useApiCall();
  const confirm = useConfirm();
  const promptForNotifications = useNotificationPermissionPrompt();
  const description = `${shift.rotaName}, ${formatDatedRange(shift)}`;

  return {
    accept: useAction(async () => {
      await call(acceptShift, { id });
      showToast('Shift accepted');
      promptForNotifications();
    }),
    decline: useAction(async () => {
      const isConfirmed = await confirm({
        title: 'Decline this shift?',
        message: `${description} goes back to the owner as unfilled.`,
        confirmLabel: 'Decline',
        isDestructive: true,
      });
      if (isConfirmed) {
        await call(declineShift, { id });
        showToast('Shift declined');
      }
    }),
    reassign: useAction(async (memberId: string) => {
      await call(updateShift, { id, memberId });
      showToast('Shift reassigned');
    }),
    remove: useAction(async (onDeleted: () => void) => {
      const isConfirmed = await confirm({
        title: 'Delete this shift?',
        message: `${description} is taken off the rota.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await call(deleteShift, { id });
        showToast('Shift deleted');
        onDeleted();
      }
    }),
  };
}

export function useCopyPreviousWeek(
  weekStart: string,
  rotaName: string | undefined,
) {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Copy last week?',
      message: `The previous week’s shifts on ${rotaName ?? 'every rota'} are added to this week. Each member is notified once.`,
      confirmLabel: 'Copy',
    });
    if (isConfirmed) {
      const { items } = await call(copyPreviousWeek, { weekStart, rotaName });
      showToast(
        items.length > 0
          ? `${formatCount(items.length, 'shift')} copied`
          : 'There was nothing new to copy',
      );
    }
  });
}

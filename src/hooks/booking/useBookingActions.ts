import {
  cancelBooking,
  deleteBookingPage,
  updateBookingPage,
  type Booking,
  type BookingPage,
} from '@worksprig/core/booking';
import { showToast, useConfirm } from '../../components/ui';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

export function useBookingPageActions(
  { id, title }: BookingPage,
  onDeleted: () => void,
) {
  const call = useApiCall();
  const confirm = useConfirm();
  return {
    setActive: useAction((active: boolean) =>
      call(updateBookingPage, { id, active }),
    ),
    deletePage: useAction(async () => {
      const isConfirmed = await confirm({
        title: `Delete “${title}”?`,
        message:
          'Its link stops working. Bookings already made stay on the calendar.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await call(deleteBookingPage, { id });
        showToast('Booking page deleted');
        onDeleted();
      }
    }),
  };
}

export function useCancelBooking(onCancelled?: () => void) {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async ({ id, name, email }: Booking) => {
    const isConfirmed = await confirm({
      title: `Cancel the booking of ${name}?`,
      message: `We’ll email ${email} to say that it is cancelled.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(cancelBooking, { id });
      showToast('Booking cancelled');
      onCancelled?.();
    }
  });
}

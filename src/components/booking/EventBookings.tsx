import { useNavigation } from '@react-navigation/native';
import { listBookings } from '@worksprig/core/booking';
import { useCancelBooking } from '../../hooks/booking/useBookingActions';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import { Button, QueryView } from '../ui';
import { BookingCard } from './BookingCard';

export function EventBookings({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const query = usePagedQuery(listBookings, { eventId });
  const cancelBooking = useCancelBooking(() => {
    // Cancelling the last booking deletes the event.
    if (query.items?.length === 1) {
      navigation.goBack();
    }
  });
  return (
    <QueryView query={{ ...query, data: query.items }}>
      {bookings => (
        <>
          {bookings.map(booking => (
            <BookingCard
              key={booking.id}
              isInEvent
              booking={booking}
              onCancel={cancelBooking.run}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="link"
              label="Show more guests"
              onPress={() => query.loadNextPage?.()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

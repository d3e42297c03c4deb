import { BookingPageDetailPane } from '../../components/booking/BookingPageDetailPane';
import { BookingPageListPane } from '../../components/booking/BookingPageListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function BookingPagesScreen() {
  return (
    <SplitView
      detailRoute="BookingPageDetail"
      isNested
      renderList={props => <BookingPageListPane {...props} />}
      renderDetail={props => <BookingPageDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="calendar-check-outline"
          title="No page selected"
          message="Choose a booking page to see its link and its bookings."
        />
      }
    />
  );
}

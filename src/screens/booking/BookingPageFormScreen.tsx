import { getBookingPage } from '@worksprig/core/booking';
import { BookingPageForm } from '../../components/booking/BookingPageForm';
import { QueryView } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function BookingPageFormScreen({
  navigation,
  route,
}: ScreenProps<'BookingPageForm'>) {
  const id = route.params?.id;
  const pageQuery = useOperationQuery(getBookingPage, id ? { id } : undefined);

  if (!id) {
    return (
      <BookingPageForm
        onSaved={page =>
          navigation.replace('BookingPageDetail', { id: page.id })
        }
      />
    );
  }
  return (
    <QueryView query={pageQuery} pageTitle="Edit booking page">
      {page => (
        <BookingPageForm page={page} onSaved={() => navigation.goBack()} />
      )}
    </QueryView>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  formatDuration,
  getBookingPage,
  listBookings,
  type BookingPage,
} from '@worksprig/core/booking';
import { joinDetails } from '@worksprig/core/common';
import { useState } from 'react';
import {
  useBookingPageActions,
  useCancelBooking,
} from '../../hooks/booking/useBookingActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useOperationQuery,
  usePagedQuery,
} from '../../hooks/useOperationQuery';
import { useMembers } from '../../hooks/workspaces/useMembers';
import {
  ActionMenu,
  buildOptions,
  EmptyState,
  IconButton,
  LinkCard,
  Notice,
  Page,
  PagedList,
  QueryView,
  SegmentedControl,
  SwitchRow,
  type DetailPaneProps,
} from '../ui';
import { BookingCard } from './BookingCard';

const VIEW_LABELS = {
  upcoming: 'Upcoming',
  past: 'Past',
  cancelled: 'Cancelled',
};

type BookingView = keyof typeof VIEW_LABELS;

function BookingPageDetail({
  page,
  onClose,
}: {
  page: BookingPage;
  onClose(): void;
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<BookingView>('upcoming');
  const { setActive, deletePage } = useBookingPageActions(page, onClose);
  const cancelBooking = useCancelBooking();

  return (
    <Page
      title={page.title}
      subtitle={joinDetails(
        formatDuration(page.durationMin),
        useMembers().getMemberName(page.hostId),
        page.place,
      )}
      layout="fill"
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() =>
              navigation.navigate('BookingPageForm', { id: page.id })
            }
          />
          <ActionMenu
            title={page.title}
            actions={[
              {
                label: 'Delete page',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: deletePage.run,
              },
            ]}
          />
        </>
      }
    >
      <PagedList
        query={usePagedQuery(listBookings, { pageId: page.id, view })}
        header={
          <>
            <SwitchRow
              label="Taking bookings"
              hint={
                page.active
                  ? 'Anyone with the link can book.'
                  : 'The link says that the page is closed.'
              }
              isOn={page.active}
              isDisabled={setActive.isPending || !isOnline}
              onChange={setActive.run}
            />
            {page.windows.length === 0 && (
              <Notice
                status="warning"
                message="This page has no weekly hours, so it offers no times."
              />
            )}
            <LinkCard
              label="Booking link"
              url={page.url}
              shareTitle={page.title}
            />
            <SegmentedControl<BookingView>
              label="Bookings"
              options={buildOptions(VIEW_LABELS)}
              value={view}
              onChange={setView}
            />
          </>
        }
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={`No ${view} bookings`}
            message="Share the link, and bookings appear here with their answers."
          />
        }
        renderRow={booking => (
          <BookingCard booking={booking} onCancel={cancelBooking.run} />
        )}
      />
    </Page>
  );
}

export function BookingPageDetailPane({ id, onClose }: DetailPaneProps) {
  return (
    <QueryView
      query={useOperationQuery(getBookingPage, { id })}
      pageTitle="Booking page"
    >
      {page => <BookingPageDetail page={page} onClose={onClose} />}
    </QueryView>
  );
}

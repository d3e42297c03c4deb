import { useNavigation } from '@react-navigation/native';
import { formatDuration, listBookingPages } from '@worksprig/core/booking';
import { formatCount, formatNumber, joinDetails } from '@worksprig/core/common';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  PagedList,
  type ListPaneProps,
} from '../ui';

export function BookingPageListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('BookingPageForm');
  return (
    <Page
      title="Booking pages"
      layout="fill"
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          label="New booking page"
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={usePagedQuery(listBookingPages, {})}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title="No booking pages yet"
            message="Share a link, and people book your free times themselves."
          >
            <Button
              label="Create a booking page"
              icon="plus"
              onPress={openForm}
            />
          </EmptyState>
        }
        renderRow={page => (
          <ListRow
            title={page.title}
            subtitle={joinDetails(
              formatDuration(page.durationMin),
              page.capacity > 1 && formatCount(page.capacity, 'seat'),
              `${formatNumber(page.upcomingCount)} upcoming`,
            )}
            status={page.active ? 'success' : 'neutral'}
            badge={page.active ? 'On' : 'Off'}
            isSelected={page.id === selectedId}
            onPress={() => onOpen(page.id)}
          />
        )}
      />
    </Page>
  );
}

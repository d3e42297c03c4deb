import {
  createCalendarFeed,
  revokeCalendarFeed,
} from '@worksprig/core/calendar';
import {
  Card,
  EmptyState,
  LinkCard,
  Notice,
  OnlineButton,
  Page,
  QueryView,
  Row,
  RowGroup,
} from '../../components/ui';
import { useCalendarFeed } from '../../hooks/calendar/useCalendarFeed';

export function CalendarFeedScreen() {
  const { feedQuery, createFeed, revokeFeed } = useCalendarFeed();
  return (
    <Page title="Calendar feed" layout="form">
      <QueryView query={feedQuery}>
        {({ url }) =>
          url ? (
            <>
              <LinkCard
                label="Your private link"
                url={url}
                shareTitle="Worksprig calendar"
              />
              <Notice
                status="warning"
                message="Anyone with this link can read your events and shifts. Revoke it if it gets out."
              />
              <Card title="Paste it into your calendar app">
                <RowGroup>
                  <Row
                    title="Apple Calendar"
                    subtitle="Calendars, Add Calendar, Add Subscription Calendar"
                  />
                  <Row
                    title="Google Calendar"
                    subtitle="On a computer: Other calendars, From URL"
                  />
                  <Row
                    title="Outlook"
                    subtitle="Add calendar, Subscribe from web"
                  />
                </RowGroup>
              </Card>
              <OnlineButton
                operation={revokeCalendarFeed}
                label="Revoke link"
                variant="danger"
                isLoading={revokeFeed.isPending}
                onPress={revokeFeed.run}
              />
            </>
          ) : (
            <EmptyState
              icon="calendar-sync-outline"
              title="See your week in any calendar app"
              message="A private link shows your events, bookings and shifts in Apple Calendar, Google Calendar or Outlook."
            >
              <OnlineButton
                operation={createCalendarFeed}
                label="Create link"
                isLoading={createFeed.isPending}
                onPress={createFeed.run}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Page>
  );
}

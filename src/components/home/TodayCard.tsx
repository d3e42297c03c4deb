import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@worksprig/core/common';
import type { Home } from '@worksprig/core/home';
import { createOpenAction } from '../../navigation/destinations';
import { formatDay } from '../../utils/dates';
import { Button, Card, Row, RowGroup } from '../ui';
import { ApprovalRow, DueFollowUpRow, EventRow, ShiftRow } from './TodayRows';

const LISTED_APPROVAL_COUNT = 3;

export function TodayCard({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { date, followUps } = home;
  const schedule = [...home.events, ...home.shifts].sort((first, second) =>
    first.start.localeCompare(second.start),
  );
  const approvals = home.approvals?.items.slice(0, LISTED_APPROVAL_COUNT) ?? [];
  const hiddenApprovalCount = (home.approvals?.count ?? 0) - approvals.length;
  const hiddenFollowUpCount = followUps.count - followUps.items.length;
  const isEmpty = schedule.length + approvals.length + followUps.count === 0;

  const openCalendar = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Calendar', params: { view: 'day', date } },
      { pop: true },
    );

  return (
    <Card
      // A copy that was saved for offline use can be from an earlier day.
      title={formatDay(date)}
      action={<Button variant="link" label="Calendar" onPress={openCalendar} />}
      className="gap-0 pb-1.5"
    >
      <RowGroup>
        {schedule.map(entry =>
          'rotaName' in entry ? (
            <ShiftRow key={entry.id} shift={entry} />
          ) : (
            <EventRow key={`${entry.id}:${entry.startDate}`} event={entry} />
          ),
        )}
        {followUps.items.map(followUp => (
          <DueFollowUpRow key={followUp.id} followUp={followUp} />
        ))}
        {hiddenFollowUpCount > 0 && (
          <Row
            title={formatCount(hiddenFollowUpCount, 'more follow-up')}
            icon="dots-horizontal"
            hasChevron
            onPress={() => navigation.navigate('FollowUps')}
          />
        )}
        {approvals.map(approval => (
          <ApprovalRow key={approval.id} approval={approval} />
        ))}
        {hiddenApprovalCount > 0 && (
          <Row
            title={formatCount(hiddenApprovalCount, 'more approval')}
            icon="dots-horizontal"
            hasChevron
            onPress={() => navigation.dispatch(createOpenAction('Agent'))}
          />
        )}
        {isEmpty && (
          <Row
            title="Your day is clear"
            subtitle="Add an event to plan it"
            icon="calendar-plus"
            iconTone="action"
            hasChevron
            onPress={() => navigation.navigate('NewEvent')}
          />
        )}
      </RowGroup>
    </Card>
  );
}

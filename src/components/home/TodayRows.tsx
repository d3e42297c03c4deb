import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import type { Home } from '@worksprig/core/home';
import { formatTimeRange } from '../../utils/dates';
import { SHIFT_BADGES } from '../rota/shiftBadges';
import { Badge, Row } from '../ui';

export function EventRow({ event }: { event: Home['events'][number] }) {
  const navigation = useNavigation();
  const isBooking = event.source === 'booking';
  return (
    <Row
      title={event.title}
      subtitle={joinDetails(
        event.allDay ? 'All day' : formatTimeRange(event.start, event.end),
        isBooking ? 'Booking' : event.place || 'Event',
      )}
      icon={isBooking ? 'calendar-check-outline' : 'calendar-outline'}
      iconTone="info-ink"
      onPress={() =>
        navigation.navigate('EventDetail', {
          id: event.id,
          date: event.startDate,
        })
      }
    />
  );
}

export function ShiftRow({ shift }: { shift: Home['shifts'][number] }) {
  const navigation = useNavigation();
  return (
    <Row
      title={shift.rotaName}
      subtitle={joinDetails(formatTimeRange(shift.start, shift.end), 'Shift')}
      icon="account-clock-outline"
      iconTone="warning-ink"
      trailing={<Badge {...SHIFT_BADGES[shift.status]} />}
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
    />
  );
}

export function DueFollowUpRow({
  followUp,
}: {
  followUp: Home['followUps']['items'][number];
}) {
  const navigation = useNavigation();
  const [firstLine] = followUp.note.split('\n');
  return (
    <Row
      title={firstLine || 'Get in touch'}
      subtitle={joinDetails('Follow-up', followUp.contactName)}
      icon="flag-outline"
      iconTone="info-ink"
      trailing={followUp.isOverdue && <Badge label="Overdue" status="danger" />}
      onPress={() => navigation.navigate('FollowUpDetail', { id: followUp.id })}
    />
  );
}

export function ApprovalRow({
  approval,
}: {
  approval: NonNullable<Home['approvals']>['items'][number];
}) {
  const navigation = useNavigation();
  return (
    <Row
      title={approval.title}
      subtitle={joinDetails('Approval', approval.requesterName)}
      icon="shield-check-outline"
      iconTone="warning-ink"
      trailing={<Badge label="Waiting" status="warning" />}
      onPress={() => navigation.navigate('AgentRun', { id: approval.runId })}
    />
  );
}

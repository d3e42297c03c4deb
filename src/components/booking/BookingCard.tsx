import type { Booking } from '@worksprig/core/booking';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatDatedRange } from '../../utils/calendarDates';
import { Badge, Button, Card, Text } from '../ui';

interface BookingCardProps {
  booking: Booking;
  /** On its event's screen, the card repeats neither the time nor the link to the event. */
  isInEvent?: boolean;
  onCancel(booking: Booking): void;
}

export function BookingCard({
  booking,
  isInEvent,
  onCancel,
}: BookingCardProps) {
  const { name, email, answers, contactId, eventId } = booking;
  const openLink = useOpenLink();
  const isCancelled = booking.status === 'cancelled';
  const status = isCancelled ? 'neutral' : 'info';
  return (
    <Card
      title={name}
      accent={status}
      action={
        <Badge label={isCancelled ? 'Cancelled' : 'Booked'} status={status} />
      }
    >
      <View>
        {!isInEvent && <Text variant="label">{formatDatedRange(booking)}</Text>}
        <Text selectable variant="small" tone="muted">
          {email}
        </Text>
      </View>
      {answers.map(({ question, answer }, index) => (
        <View key={index}>
          <Text variant="caption" tone="muted">
            {question}
          </Text>
          <Text selectable variant="small">
            {answer}
          </Text>
        </View>
      ))}
      <View className="-mb-3 flex-row flex-wrap gap-x-5 border-t border-line">
        <Button
          variant="link"
          label="Contact"
          onPress={() => openLink({ type: 'contact', id: contactId })}
        />
        {eventId && !isInEvent ? (
          <Button
            variant="link"
            label="Event"
            onPress={() => openLink({ type: 'event', id: eventId })}
          />
        ) : null}
        {!isCancelled && dayjs().isBefore(booking.end) && (
          <Button
            variant="link"
            label="Cancel booking"
            onPress={() => onCancel(booking)}
          />
        )}
      </View>
    </Card>
  );
}

import { getRecordPath, joinDetails } from '@worksprig/core/common';
import type { MemberContext } from '../../platform/context';
import { getInstant } from '../../platform/time/clock';
import { formatInZone, formatRangeInZone } from '../../platform/time/zones';
import { getUser } from '../accounts';
import { notifyUser } from '../notifications';
import type { EventWithParticipants } from './readEvents';

const TITLE_PREFIXES = {
  added: 'You’re invited',
  moved: 'Moved',
  cancelled: 'Cancelled',
};

function describeEvent(event: EventWithParticipants, timeZone: string): string {
  const time = event.allDay
    ? formatInZone(Date.parse(event.start), event.timeZone, {
        dateStyle: 'full',
      })
    : formatRangeInZone(event, timeZone);
  return joinDetails(
    time,
    event.repeat && `Repeats ${event.repeat}`,
    event.place,
  );
}

/** Tells `userIds`, except the actor, of a change to an event that is not over. */
export async function notifyEventMembers(
  context: MemberContext,
  change: keyof typeof TITLE_PREFIXES,
  event: EventWithParticipants,
  userIds: (string | null)[],
): Promise<void> {
  if (!event.repeat && event.end <= getInstant(context.clock)) {
    return;
  }
  for (const userId of new Set(userIds)) {
    if (userId && userId !== context.actor.userId) {
      const { timeZone } = await getUser(context, userId);
      await notifyUser(context, {
        userId,
        kind: 'event',
        title: `${TITLE_PREFIXES[change]}: ${event.title}`,
        body: describeEvent(event, timeZone),
        path:
          change === 'cancelled'
            ? `/calendar?view=day&date=${event.startDate}`
            : getRecordPath({ type: 'event', id: event.id }),
      });
    }
  }
}

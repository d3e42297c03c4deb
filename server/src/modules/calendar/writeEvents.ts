import type * as operations from '@worksprig/core/calendar';
import type { EventFields, EventTarget } from '@worksprig/core/calendar';
import type { ParsedInput } from '@worksprig/core/common';
import type { MemberContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { ValidationError } from '../../platform/errors';
import { addDays, countDaysBetween } from '../../platform/time/zones';
import { setParticipants } from './attendees';
import {
  deleteEventRow,
  insertEventRow,
  lockCalendar,
  saveEventRow,
} from './eventRows';
import { notifyEventMembers } from './memberNotices';
import { getFirstOccurrence, iterateOccurrences } from './occurrences';
import { UNBOUNDED_RANGE } from './ranges';
import {
  getEvent,
  getEventRow,
  type EventWithParticipants,
} from './readEvents';

async function lockTarget(
  context: MemberContext,
  target: EventTarget,
): Promise<EventWithParticipants> {
  if (target.scope && !target.occurrenceDate) {
    throw new ValidationError({
      occurrenceDate: 'Give the date of the occurrence to change.',
    });
  }
  await lockCalendar(context);
  return getEvent(context, target);
}

/** Takes one occurrence, or it and the following ones, out of its series. An emptied series is deleted. */
async function removeFromSeries(
  context: MemberContext,
  { id, startDate }: EventWithParticipants,
  scope: EventTarget['scope'],
): Promise<void> {
  const series = await getEventRow(context, id);
  const remainder =
    scope === 'following'
      ? { ...series, repeatUntil: addDays(startDate, -1) }
      : { ...series, excludedDates: [...series.excludedDates, startDate] };
  if (iterateOccurrences(remainder, UNBOUNDED_RANGE).next().done) {
    await deleteEventRow(context, id);
  } else {
    await saveEventRow(context, remainder);
  }
}

/** When a weekly or monthly series moves to another day, its exceptions and last occurrence move with it. */
function applyChanges(
  previous: EventWithParticipants,
  changes: Partial<EventFields>,
) {
  const event = { ...previous, ...changes };
  const dayShift =
    event.repeat === 'daily'
      ? 0
      : countDaysBetween(
          previous.startDate,
          getFirstOccurrence(event).startDate,
        );
  const excludedDates = event.excludedDates
    .filter(date => date >= previous.startDate)
    .map(date => addDays(date, dayShift));
  const repeatUntil =
    previous.repeatUntil && addDays(previous.repeatUntil, dayShift);
  return { ...previous, excludedDates, repeatUntil, ...changes };
}

export async function createEvent(
  context: MemberContext,
  input: ParsedInput<typeof operations.createEvent>,
) {
  const { actor } = context;
  await lockCalendar(context);
  const { id } = await insertEventRow(context, {
    ...input,
    timeZone: input.timeZone ?? actor.timeZone,
    source: 'manual',
    organizerId: actor.userId,
  });
  const event = await getEvent(context, { id });
  await notifyEventMembers(context, 'added', event, event.memberIds);
  return event;
}

/** Changed occurrences of a series become a new event, which is the one returned. */
export async function updateEvent(
  context: MemberContext,
  {
    id,
    occurrenceDate,
    scope,
    ...changes
  }: ParsedInput<typeof operations.updateEvent>,
) {
  const previous = await lockTarget(context, { id, occurrenceDate, scope });
  const values = applyChanges(previous, changes);
  if (previous.repeat && occurrenceDate) {
    await removeFromSeries(context, previous, scope);
    values.id = generateId();
    await insertEventRow(context, {
      ...values,
      repeat: scope === 'following' ? values.repeat : null,
    });
  } else {
    await saveEventRow(context, values);
    await setParticipants(context, id, changes);
  }

  const event = await getEvent(context, { id: values.id });
  const addedMemberIds = event.memberIds.filter(
    userId => !previous.memberIds.includes(userId),
  );
  await notifyEventMembers(context, 'added', event, addedMemberIds);
  if (
    event.start !== previous.start ||
    event.end !== previous.end ||
    event.place !== previous.place
  ) {
    const retainedMemberIds = event.memberIds.filter(userId =>
      previous.memberIds.includes(userId),
    );
    await notifyEventMembers(context, 'moved', event, [
      event.organizerId,
      ...retainedMemberIds,
    ]);
    for (const serverModule of context.bindings.modules) {
      await serverModule.handleEventMove?.(context, event.id);
    }
  }
  return event;
}

export async function deleteEvent(context: MemberContext, target: EventTarget) {
  const event = await lockTarget(context, target);
  if (event.repeat && target.occurrenceDate) {
    await removeFromSeries(context, event, target.scope);
  } else {
    for (const serverModule of context.bindings.modules) {
      await serverModule.handleEventDeletion?.(context, event.id);
    }
    await deleteEventRow(context, event.id);
  }
  const isSingleOccurrence =
    target.occurrenceDate && target.scope !== 'following';
  await notifyEventMembers(
    context,
    'cancelled',
    isSingleOccurrence ? { ...event, repeat: null } : event,
    [event.organizerId, ...event.memberIds],
  );
  return event;
}

import {
  createEvent,
  deleteEvent,
  getEvent,
  listEvents,
  updateEvent,
  type EventDetail,
  type EventTarget,
} from '@worksprig/core/calendar';
import { ne } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import { matchIds, matchWorkspace } from '../../../platform/database/queries';
import { runOperation } from '../../../platform/http/execute';
import { memberships } from '../../workspaces';
import { defineCreationUndo } from './undoCreation';
import { compareFields, defineWriteTool, pickFields } from './writeTool';

/** Members other than the actor are emailed about an event. */
async function includesOtherMember(
  context: MemberContext,
  ids: (string | null)[],
): Promise<boolean> {
  const condition = matchWorkspace(
    context,
    memberships,
    matchIds(
      memberships.userId,
      ids.filter(id => id !== null),
    ),
    ne(memberships.userId, context.actor.userId),
  );
  return (await context.db.$count(memberships, condition)) > 0;
}

function describeSeries(event: EventDetail, { occurrenceDate }: EventTarget) {
  return (
    event.repeat !== null &&
    !occurrenceDate &&
    'This applies to every repeat of the event.'
  );
}

export const EVENT_TOOLS = [
  defineWriteTool(createEvent, {
    async propose(context, input) {
      const causesMail = await includesOtherMember(
        context,
        input.attendeeIds ?? [],
      );
      return {
        title: `Add “${input.title}” to the calendar`,
        after: input,
        notes: [causesMail && 'The members who attend are emailed.'],
        canAutoApprove: !causesMail,
        canUndo: !causesMail,
      };
    },
    undo: defineCreationUndo(getEvent, deleteEvent),
    formDefaults: { place: '', attendeeIds: [] },
  }),

  defineWriteTool(updateEvent, {
    async propose(context, input) {
      const event = await runOperation(context, getEvent, input);
      const causesMail =
        event.source === 'booking' ||
        (await includesOtherMember(context, [
          event.organizerId,
          ...event.attendeeIds,
          ...(input.attendeeIds ?? []),
        ]));
      return {
        title: `Change the event “${event.title}”`,
        target: { type: 'event', id: event.id, name: event.title },
        ...compareFields(event, input),
        notes: [
          describeSeries(event, input),
          causesMail &&
            'Its members and booked guests are emailed about a new time or place.',
        ],
        canAutoApprove: !causesMail,
      };
    },
  }),

  defineWriteTool(deleteEvent, {
    async propose(context, input) {
      const event = await runOperation(context, getEvent, input);
      return {
        title: `Delete the event “${event.title}”`,
        target: { type: 'event', id: event.id, name: event.title },
        before: {
          ...pickFields(event, ['start', 'end', 'place', 'attendeeIds']),
          scope: input.scope,
        },
        notes: [
          describeSeries(event, input),
          'Its members are told, and any bookings are cancelled.',
        ],
      };
    },
    listOperation: listEvents,
  }),
];

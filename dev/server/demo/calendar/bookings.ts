import {
  bookSlot,
  cancelBooking,
  createBookingPage,
  listSlots,
  type BookingPage,
} from '@worksprig/core/booking';
import {
  getContactName,
  listContacts,
  type Contact,
} from '@worksprig/core/contacts';
import { listMailingLists } from '@worksprig/core/mailingLists';
import type { MemberContext } from '../../../../server/src/platform/context';
import { runOperation } from '../../../../server/src/platform/http/execute';
import {
  addDays,
  getLocalDate,
} from '../../../../server/src/platform/time/zones';
import { rewindClock, type Demo } from '../demoWorkspace';
import { getTeam } from './demoWeek';

const CALL_DAY_OFFSETS = [0, 1, 3, 6, -1, -2, -4, -8, -13, -19];
const CLASS_GUEST_COUNT = 5;
const GOALS = [
  'Getting back into it after a knee injury.',
  'I sit at a desk all day and my back knows it.',
  'Whether the April retreat would suit a beginner.',
];

/** Books a slot of the first open day from `dayOffset` on, as the guest would have done earlier. */
async function bookAsContact(
  owner: MemberContext,
  { slug }: BookingPage,
  contact: Contact,
  dayOffset: number,
  slotIndex: number,
) {
  const context = rewindClock(owner, Math.max(0, -dayOffset) + 1.3);
  const from = addDays(
    getLocalDate(owner.clock.now(), owner.workspace.timeZone),
    dayOffset,
  );
  const { slots } = await runOperation(context, listSlots, { slug, from });
  return runOperation(context, bookSlot, {
    slug,
    start: slots[slotIndex]?.start ?? '',
    name: getContactName(contact),
    email: contact.email,
    answers: GOALS.slice(slotIndex % GOALS.length),
  });
}

export async function seedBookings(demo: Demo): Promise<void> {
  const { owner } = demo;
  const { items: mailingLists } = await runOperation(
    owner,
    listMailingLists,
    {},
  );
  const { items: students } = await runOperation(owner, listContacts, {
    tag: 'student',
  });

  const classPage = await runOperation(
    rewindClock(owner, 40),
    createBookingPage,
    {
      title: 'Beginners’ class',
      slug: 'riverside-beginners',
      description: 'A friendly first class. Mats and blocks are provided.',
      hostId: getTeam(demo).elena.actor.userId,
      place: 'Studio 2, 12 Mill Lane, Bristol',
      durationMin: 60,
      capacity: 14,
      horizonDays: 60,
      windows: [
        { weekday: 4, from: '18:00', to: '19:00' },
        { weekday: 6, from: '10:00', to: '11:00' },
      ],
    },
  );
  const callPage = await runOperation(
    rewindClock(owner, 30),
    createBookingPage,
    {
      title: 'Intro call',
      slug: 'riverside-intro',
      description:
        'New to Riverside? Tell us what you’re looking for, and we’ll find the right class together.',
      place: 'Phone call',
      durationMin: 30,
      bufferMin: 10,
      minNoticeMin: 120,
      horizonDays: 60,
      questions: ['What would you like to talk about?'],
      mailingListId: mailingLists.at(-1)?.id,
      windows: [1, 2, 3, 4, 5].flatMap(weekday => [
        { weekday, from: '10:00', to: '13:00' },
        { weekday, from: '14:00', to: '17:30' },
      ]),
    },
  );

  const callBookings = [];
  for (const [index, student] of students
    .slice(0, CALL_DAY_OFFSETS.length + CLASS_GUEST_COUNT)
    .entries()) {
    const dayOffset = CALL_DAY_OFFSETS[index];
    if (dayOffset === undefined) {
      await bookAsContact(owner, classPage, student, 0, 0);
    } else {
      callBookings.push(
        await bookAsContact(
          owner,
          callPage,
          student,
          dayOffset,
          (1 + index * 5) % 8,
        ),
      );
    }
  }
  for (const { id } of callBookings.slice(-1)) {
    await runOperation(owner, cancelBooking, { id });
  }
}

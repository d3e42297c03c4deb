import { createEvent } from '@worksprig/core/calendar';
import { listContacts } from '@worksprig/core/contacts';
import type { MemberContext } from '../../../../server/src/platform/context';
import { runOperation } from '../../../../server/src/platform/http/execute';
import {
  addDays,
  getLocalDate,
} from '../../../../server/src/platform/time/zones';
import type { Demo } from '../demoWorkspace';
import {
  buildRange,
  getTeam,
  getWeekDate,
  type TeamMemberName,
} from './demoWeek';

const OPEN_DAY_ATTENDEE_COUNT = 42;
const OPEN_DAY_EMAILS = [
  'zoe@example.com',
  'omar@example.org',
  'liwei@example.com',
];

const WEEKLY_CLASSES: [
  teacher: TeamMemberName,
  title: string,
  dayIndex: number,
  startHour: number,
  durationMin: number,
  place: string,
][] = [
  ['sam', 'Power yoga', 0, 18, 75, 'Studio 1'],
  ['elena', 'Gentle stretch', 1, 10, 60, 'Studio 2'],
  ['noah', 'Pilates', 1, 17.5, 60, 'Studio 2'],
  ['elena', 'Lunchtime flow', 2, 12.5, 45, 'Studio 1'],
  ['sam', 'Yin and restore', 2, 18.5, 90, 'Studio 1'],
  ['elena', 'Parent and baby', 3, 11, 60, 'Studio 2'],
  ['noah', 'Breathwork', 4, 17.5, 60, 'Studio 2'],
  ['maya', 'Candlelit vinyasa', 4, 18, 75, 'Studio 1'],
  ['sam', 'Weekend workshop', 5, 14, 150, 'Studio 1'],
  ['maya', 'Slow Sunday', 6, 16, 90, 'Studio 1'],
];

/** 14 March, or yesterday during the first half of March. */
function getOpenDayDate({ clock, workspace }: MemberContext): string {
  const yesterday = addDays(getLocalDate(clock.now(), workspace.timeZone), -1);
  const year = Number(yesterday.slice(0, 4));
  if (yesterday < `${year}-03-01`) {
    return `${year - 1}-03-14`;
  }
  return yesterday < `${year}-03-14` ? yesterday : `${year}-03-14`;
}

export async function seedEvents(demo: Demo): Promise<void> {
  const { owner, members } = demo;
  const team = getTeam(demo);
  const getRange = (dayIndex: number, startHour: number, durationMin: number) =>
    buildRange(owner, getWeekDate(owner, dayIndex), startHour, durationMin);
  const { items: contacts } = await runOperation(owner, listContacts, {
    limit: 200,
  });
  const featuredContacts = contacts.filter(({ email }) =>
    OPEN_DAY_EMAILS.includes(email),
  );
  const attendees = [
    ...new Set([...featuredContacts, ...contacts.toReversed()]),
  ].slice(0, OPEN_DAY_ATTENDEE_COUNT);

  await runOperation(owner, createEvent, {
    title: 'Spring Open Day',
    place: '12 Mill Lane',
    notes: 'Free taster classes all day, with tea in the garden.',
    attendeeIds: attendees.map(contact => contact.id),
    ...buildRange(owner, getOpenDayDate(owner), 10, 360),
  });
  await runOperation(owner, createEvent, {
    title: 'Morning flow',
    place: 'Studio 1',
    repeat: 'daily',
    reminderMin: 30,
    ...getRange(-28, 7.5, 60),
  });
  for (const [
    teacher,
    title,
    dayIndex,
    startHour,
    durationMin,
    place,
  ] of WEEKLY_CLASSES) {
    await runOperation(team[teacher], createEvent, {
      title,
      place,
      repeat: 'weekly',
      reminderMin: 30,
      ...getRange(dayIndex - 28, startHour, durationMin),
    });
  }
  await runOperation(owner, createEvent, {
    title: 'Team meeting',
    place: 'Kitchen',
    repeat: 'weekly',
    reminderMin: 10,
    attendeeIds: members.map(member => member.actor.userId),
    ...getRange(-28, 9, 45),
  });
  await runOperation(owner, createEvent, {
    title: 'Retreat planning',
    place: 'Harbourside Café',
    contactId: contacts.find(({ email }) => email === 'omar@example.org')?.id,
    ...getRange(3, 14, 90),
  });
  await runOperation(team.noah, createEvent, {
    title: 'Stock check',
    allDay: true,
    repeat: 'monthly',
    ...getRange(2, 9, 60),
  });
}

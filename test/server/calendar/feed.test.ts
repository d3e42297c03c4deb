import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '@worksprig/core/calendar';
import { createShift } from '@worksprig/core/rota';
import { beforeEach, expect, test } from 'vitest';
import { calendarModule } from '../../../server/src/modules/calendar';
import { buildShiftInput } from '../rota/samples';
import { startTestServer } from '../support/testServer';
import { createSampleEvent } from './samples';
import { buildRange, describeInServerZones, parseCalendar } from './support';

const server = await startTestServer();
await server.setTime('2027-06-01T12:00:00Z');
let owner;
let feedUrl;

beforeEach(async () => {
  owner = await server.createOwner({
    timeZone: 'Europe/London',
    workspace: { name: 'Harbour,\nStudio' },
  });
  feedUrl = (await owner.call(createCalendarFeed)).url;
});

async function readFeedEvents() {
  return parseCalendar((await server.guest.request('GET', feedUrl)).body)
    .events;
}

test('the feed holds the user’s own occurrences and shifts', async () => {
  await createSampleEvent(owner, {
    repeat: 'weekly',
    repeatUntil: '2027-11-01',
    reminderMin: 10,
    ...buildRange('2027-10-25', '08:00', '09:00'),
  });
  await createSampleEvent(await server.createMember(owner), {
    title: 'Not mine',
  });
  await owner.call(
    createShift,
    buildShiftInput(owner, buildRange('2027-06-14', '08:00', '12:00')),
  );

  const events = await readFeedEvents();

  expect(events).toMatchObject([
    { summary: 'Team meeting', start: '2027-10-25T08:00:00Z', alarms: [-600] },
    { summary: 'Team meeting', start: '2027-11-01T09:00:00Z' },
    {
      summary: 'Shift: Front desk',
      end: '2027-06-14T12:00:00Z',
      status: 'TENTATIVE',
    },
  ]);
  expect(new Set(events.map(event => event.uid)).size).toBe(3);
});

test('a reminder at the start is an alarm with no lead time', async () => {
  await createSampleEvent(owner, { reminderMin: 0 });

  const [{ alarms }] = await readFeedEvents();

  expect(alarms.map(Math.abs)).toEqual([0]);
});

describeInServerZones(() => {
  test('an all-day event keeps its date', async () => {
    await createSampleEvent(owner, { allDay: true });

    expect(await readFeedEvents()).toMatchObject([
      { start: '2027-06-14', end: '2027-06-15' },
    ]);
  });
});

test('punctuation and line breaks stay text', async () => {
  const fields = {
    title: 'Tea, cake; "scones" \\ 茶',
    notes: 'First line\nEND:VEVENT\nThird line',
  };
  await createSampleEvent(owner, fields);

  expect(await readFeedEvents()).toMatchObject([
    { summary: fields.title, description: fields.notes },
  ]);
});

test('another member cannot read the address', async () => {
  const member = await server.createMember(owner);

  expect(await member.call(getCalendarFeed)).toEqual({ url: null });
});

test.each([
  ['revoked', () => owner.call(revokeCalendarFeed)],
  ['replaced', () => owner.call(createCalendarFeed)],
  [
    'its user has left',
    () => calendarModule.reassignMemberRecords(owner.context, owner.user.id),
  ],
])('an address stops working once %s', async (_reason, endFeed) => {
  await endFeed();

  expect((await server.guest.request('GET', feedUrl)).status).toBe(404);
});

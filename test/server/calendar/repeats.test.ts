import {
  createEvent,
  deleteEvent,
  getEvent,
  listEvents,
  updateEvent,
} from '@worksprig/core/calendar';
import { beforeEach, expect, test } from 'vitest';
import { createSampleContact } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import { createSampleEvent } from './samples';
import { buildRange, describeInServerZones } from './support';

const JUNE_AND_JULY = { from: '2027-06-01', to: '2027-07-31' };

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'UTC' });
});

/** Four Mondays at 09:00, from 14 June to 5 July. */
function createSeries(fields = {}) {
  return createSampleEvent(owner, {
    repeat: 'weekly',
    repeatUntil: '2027-07-05',
    ...fields,
  });
}

async function listStarts(input = JUNE_AND_JULY) {
  return (await owner.call(listEvents, input)).items.map(event =>
    event.start.slice(5, 16),
  );
}

describeInServerZones(() => {
  test('a weekly 09:00 event stays at 09:00 across a clock change', async () => {
    await createSampleEvent(owner, {
      repeat: 'weekly',
      timeZone: 'Europe/London',
      ...buildRange('2027-10-25', '08:00', '09:00'),
    });

    expect(await listStarts({ from: '2027-10-25', to: '2027-11-01' })).toEqual([
      '10-25T08:00',
      '11-01T09:00',
    ]);
  });
});

test('a monthly event skips the months that lack its day', async () => {
  await createSampleEvent(owner, {
    repeat: 'monthly',
    ...buildRange('2027-01-31', '09:00', '10:00'),
  });

  expect(await listStarts({ to: '2027-05-31' })).toEqual([
    '01-31T09:00',
    '03-31T09:00',
    '05-31T09:00',
  ]);
});

test('an occurrence that began the night before is in the range', async () => {
  await createSampleEvent(owner, {
    repeat: 'daily',
    start: '2027-06-01T22:00:00Z',
    end: '2027-06-02T02:00:00Z',
  });

  expect(await listStarts({ from: '2027-06-10', to: '2027-06-10' })).toEqual([
    '06-09T22:00',
    '06-10T22:00',
  ]);
});

test('without `to`, a series is listed once, at its next occurrence', async () => {
  await createSeries({ repeatUntil: null });

  expect(await listStarts({ from: '2027-06-15' })).toEqual(['06-21T09:00']);
});

test('paging yields every occurrence and single event once, in order', async () => {
  await createSeries();
  await createSeries({ repeat: 'daily', repeatUntil: '2027-06-22' });
  await createSampleEvent(owner);
  await createSampleEvent(owner, buildRange('2027-07-20', '09:00', '10:00'));
  const { items: expectedItems } = await owner.call(listEvents, JUNE_AND_JULY);

  const pagedItems = [];
  let cursor;
  do {
    const page = await owner.call(listEvents, {
      ...JUNE_AND_JULY,
      limit: 2,
      cursor,
    });
    pagedItems.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  expect(expectedItems).toHaveLength(15);
  expect(pagedItems).toEqual(expectedItems);
});

test('editing "this one" moves a single occurrence', async () => {
  const { id } = await createSeries();

  await owner.call(updateEvent, {
    id,
    occurrenceDate: '2027-06-21',
    scope: 'this',
    ...buildRange('2027-06-22', '15:00', '16:00'),
  });

  expect(await listStarts()).toEqual([
    '06-14T09:00',
    '06-22T15:00',
    '06-28T09:00',
    '07-05T09:00',
  ]);
});

test('editing "this and following" leaves the earlier occurrences', async () => {
  const { id } = await createSeries();

  await owner.call(updateEvent, {
    id,
    occurrenceDate: '2027-06-28',
    scope: 'following',
    ...buildRange('2027-06-28', '15:00', '16:00'),
  });

  expect(await listStarts()).toEqual([
    '06-14T09:00',
    '06-21T09:00',
    '06-28T15:00',
    '07-05T15:00',
  ]);
});

test('an edited occurrence keeps the attendees of its series', async () => {
  const contact = await createSampleContact(owner);
  const { id } = await createSeries({ attendeeIds: [contact.id] });

  const event = await owner.call(updateEvent, {
    id,
    occurrenceDate: '2027-06-21',
    title: 'Special',
  });

  expect(event).toMatchObject({
    title: 'Special',
    startDate: '2027-06-21',
    repeat: null,
    attendeeIds: [contact.id],
  });
});

test('a series that moves to another weekday keeps its exceptions and its last occurrence', async () => {
  const { id } = await createSeries();
  await owner.call(deleteEvent, { id, occurrenceDate: '2027-06-28' });

  await owner.call(updateEvent, {
    id,
    occurrenceDate: '2027-06-21',
    scope: 'following',
    ...buildRange('2027-06-22', '09:00', '10:00'),
  });

  expect(await listStarts()).toEqual([
    '06-14T09:00',
    '06-22T09:00',
    '07-06T09:00',
  ]);
});

test('deleting "this and following" ends the series', async () => {
  const { id } = await createSeries();

  await owner.call(deleteEvent, {
    id,
    occurrenceDate: '2027-06-21',
    scope: 'following',
  });

  expect(await listStarts()).toEqual(['06-14T09:00']);
});

test('a series with no occurrence left is deleted', async () => {
  const { id } = await createSeries();

  await owner.call(deleteEvent, {
    id,
    occurrenceDate: '2027-06-14',
    scope: 'following',
  });

  expect(await server.query('select from events where id = $1', [id])).toEqual(
    [],
  );
});

test('a date on which the series does not occur is a 404', async () => {
  const { id } = await createSeries();

  expect(
    (await owner.send(getEvent, { id, occurrenceDate: '2027-06-15' })).status,
  ).toBe(404);
});

test('a scope without an occurrence date deletes nothing', async () => {
  const { id } = await createSeries();

  expect((await owner.send(deleteEvent, { id, scope: 'this' })).status).toBe(
    422,
  );
  expect(await listStarts()).toHaveLength(4);
});

test('a last day before the start is refused by its field', async () => {
  const response = await owner.send(createEvent, {
    title: 'Class',
    repeat: 'daily',
    repeatUntil: '2027-06-13',
    ...buildRange('2027-06-14', '09:00', '10:00'),
  });

  expect(Object.keys(response.body.errors)).toEqual(['repeatUntil']);
});

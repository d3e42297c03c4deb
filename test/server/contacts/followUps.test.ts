import {
  createFollowUp,
  deleteContact,
  getFollowUp,
  listFollowUps,
  updateFollowUp,
} from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { contactsModule } from '../../../server/src/modules/contacts';
import { runOperation } from '../../../server/src/platform/http/execute';
import { getInstant, MINUTE_MS } from '../../../server/src/platform/time/clock';
import { startTestServer } from '../support/testServer';
import { createSampleContact, createSampleFollowUp } from './samples';

const DUE_DELAY_MS = 5 * MINUTE_MS;

const server = await startTestServer();

async function createUpcomingFollowUp() {
  const owner = await server.createOwner();
  const contact = await createSampleContact(owner, { firstName: 'Ada' });
  const dueAt = getInstant(server.context.clock, DUE_DELAY_MS);
  return {
    owner,
    followUp: await createSampleFollowUp(owner, {
      contactId: contact.id,
      dueAt,
    }),
  };
}

async function listNotificationTitles({ user }) {
  await server.runJobs();
  const rows = await server.query(
    `select title from notifications where user_id = $1 and kind = 'followUp'`,
    [user.id],
  );
  return rows.map(row => row.title);
}

test.for([
  ['2027-06-23T11:59:59Z', 'later'],
  ['2027-06-23T12:00:00Z', 'today'],
  ['2027-06-24T11:59:59Z', 'today'],
  ['2027-06-24T12:00:00Z', 'overdue'],
])(
  'at %s, a follow-up due on 24 June in Auckland is listed under %s',
  async ([now, expectedPeriod]) => {
    const owner = await server.createOwner({
      timeZone: 'Pacific/Auckland',
      workspace: { timeZone: 'Europe/London' },
    });
    await createSampleFollowUp(owner, { dueAt: '2027-06-24' });
    const context = { ...owner.context, clock: { now: () => Date.parse(now) } };

    const periods = [];
    for (const due of ['overdue', 'today', 'later']) {
      const { items } = await runOperation(context, listFollowUps, { due });
      periods.push(...items.map(() => due));
    }

    expect(periods).toEqual([expectedPeriod]);
  },
);

test('the open list is ordered by due time and leaves out finished follow-ups', async () => {
  const owner = await server.createOwner();
  await createSampleFollowUp(owner, { note: 'second', dueAt: '2099-02-01' });
  await createSampleFollowUp(owner, { note: 'first', dueAt: '2099-01-01' });
  await createSampleFollowUp(owner, { note: 'finished', done: true });

  const { items } = await owner.call(listFollowUps, { done: false });

  expect(items.map(followUp => followUp.note)).toEqual(['first', 'second']);
});

test('the assignee must be a member', async () => {
  const [owner, outsider] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  const contact = await createSampleContact(owner);

  const response = await owner.send(createFollowUp, {
    contactId: contact.id,
    dueAt: '2099-01-01',
    assigneeId: outsider.user.id,
  });

  expect(response.status).toBe(404);
});

test('nobody is notified before the due time', async () => {
  const { owner } = await createUpcomingFollowUp();

  expect(await listNotificationTitles(owner)).toEqual([]);
});

test('the assignee is emailed at the due time', async () => {
  const { owner } = await createUpcomingFollowUp();

  const message = await server.readNextMail(owner.user.email, () =>
    server.advanceTime(DUE_DELAY_MS),
  );

  expect(message).toMatchObject({
    subject: expect.stringContaining('Follow up with Ada'),
    text: expect.stringContaining('Send the quote'),
  });
});

test('editing the note does not notify again', async () => {
  const { owner, followUp } = await createUpcomingFollowUp();
  await server.advanceTime(DUE_DELAY_MS);
  await server.runJobs();

  await owner.call(updateFollowUp, { id: followUp.id, note: 'Call instead' });

  expect(await listNotificationTitles(owner)).toEqual(['Follow up with Ada']);
});

test('reassigning a due follow-up notifies the new assignee', async () => {
  const { owner, followUp } = await createUpcomingFollowUp();
  const member = await server.createMember(owner);
  await server.advanceTime(DUE_DELAY_MS);
  await server.runJobs();

  await owner.call(updateFollowUp, {
    id: followUp.id,
    assigneeId: member.user.id,
  });

  expect(await listNotificationTitles(member)).toEqual(['Follow up with Ada']);
});

test.for([{ done: true }, { dueAt: '2099-01-01' }])(
  'the change %j cancels the notification',
  async changes => {
    const { owner, followUp } = await createUpcomingFollowUp();

    await owner.call(updateFollowUp, { id: followUp.id, ...changes });
    await server.advanceTime(DUE_DELAY_MS);

    expect(await listNotificationTitles(owner)).toEqual([]);
  },
);

test('deleting a contact erases its follow-ups and their notifications', async () => {
  const { owner, followUp } = await createUpcomingFollowUp();
  await server.advanceTime(DUE_DELAY_MS);
  await server.runJobs();

  await owner.call(deleteContact, { id: followUp.contactId });

  expect(
    await server.query('select from follow_ups where id = $1', [followUp.id]),
  ).toEqual([]);
  expect(await listNotificationTitles(owner)).toEqual([]);
});

test('the follow-ups of a departing member pass to the owner', async () => {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);
  const { id } = await createSampleFollowUp(member);

  await contactsModule.reassignMemberRecords(owner.context, member.user.id);

  expect((await owner.call(getFollowUp, { id })).assigneeId).toBe(
    owner.user.id,
  );
});

import { createAgentRun, SUGGESTED_TASKS } from '@worksprig/core/agent';
import { updateFollowUp } from '@worksprig/core/contacts';
import { getHome } from '@worksprig/core/home';
import { createShift, declineShift } from '@worksprig/core/rota';
import { expect, test } from 'vitest';
import { createSamplePage } from '../booking/samples';
import { createSampleEvent } from '../calendar/samples';
import { arrangeDelivery } from '../campaigns/support/campaignHelpers';
import { createSampleContact, createSampleFollowUp } from '../contacts/samples';
import { buildShiftInput } from '../rota/samples';
import { createPublishedSite } from '../sites/samples';
import { startFullyConfiguredServer } from '../support/operationTable';
import { createKeyClient } from '../workspaces/samples';

const server = await startFullyConfiguredServer();
// In UTC it is still 14 June.
await server.setTime('2027-06-15T08:00:00+09:00');

function createOwner(options = {}) {
  return server.createOwner({ timeZone: 'Asia/Tokyo', ...options });
}

function buildRange(date) {
  return { start: `${date}T22:00:00+09:00`, end: `${date}T23:00:00+09:00` };
}

async function createOwnerWithPrivateData() {
  const owner = await createOwner({ credits: 100 });
  const run = await owner.call(createAgentRun, {
    prompt: SUGGESTED_TASKS.designPoster,
  });
  await server.runJobs();
  await server.query(
    `insert into focus_sessions (user_id, id, planned_min, actual_min, status, started_at, start_date)
     values ($1, gen_random_uuid(), 25, 25, 'done', '2027-06-14T01:00Z', '2027-06-14')`,
    [owner.user.id],
  );
  return { owner, run };
}

test('a new workspace has its balance and nothing to do', async () => {
  const owner = await createOwner({ credits: 40 });

  expect(await owner.call(getHome)).toMatchObject({
    date: '2027-06-15',
    balance: 40,
    approvals: { count: 0 },
    focusStreak: 0,
    events: [],
    shifts: [],
    followUps: { count: 0 },
  });
});

test('events and shifts are those of today in the user’s zone', async () => {
  const owner = await createOwner();
  for (const date of ['2027-06-14', '2027-06-15', '2027-06-16']) {
    await createSampleEvent(owner, { title: date, ...buildRange(date) });
    await owner.call(
      createShift,
      buildShiftInput(owner, { rotaName: date, ...buildRange(date) }),
    );
  }

  expect(await owner.call(getHome)).toMatchObject({
    events: [{ title: '2027-06-15' }],
    shifts: [{ rotaName: '2027-06-15' }],
  });
});

test('follow-ups are the user’s own open ones, due by the end of today', async () => {
  const owner = await createOwner();
  const member = await server.createMember(owner);
  const dueAt = '2027-06-15T23:59:00+09:00';
  await createSampleFollowUp(owner, { note: 'Today', dueAt });
  await createSampleFollowUp(owner, {
    note: 'Late',
    dueAt: '2027-06-14T23:59:00+09:00',
  });
  await createSampleFollowUp(owner, { dueAt: '2027-06-16T00:00:00+09:00' });
  await createSampleFollowUp(owner, { dueAt, assigneeId: member.user.id });
  const { id } = await createSampleFollowUp(owner, { dueAt });
  await owner.call(updateFollowUp, { id, done: true });

  expect((await owner.call(getHome)).followUps).toMatchObject({
    count: 2,
    items: [
      { note: 'Late', isOverdue: true },
      { note: 'Today', isOverdue: false },
    ],
  });
});

test('a declined shift is open for the owner only', async () => {
  const owner = await createOwner();
  const member = await server.createMember(owner);
  const { id } = await owner.call(createShift, buildShiftInput(member));

  await member.call(declineShift, { id });

  expect((await owner.call(getHome)).openShifts).toMatchObject([{ id }]);
  expect((await member.call(getHome)).openShifts).toEqual([]);
});

test('the user sees their approvals and focus streak', async () => {
  const { owner, run } = await createOwnerWithPrivateData();

  expect(await owner.call(getHome)).toMatchObject({
    approvals: { count: 1, items: [{ runId: run.id }] },
    focusStreak: 1,
  });
});

test('an API key sees neither approvals nor the focus streak', async () => {
  const { owner } = await createOwnerWithPrivateData();
  const key = await createKeyClient(owner, server);

  expect(await key.call(getHome)).toMatchObject({
    approvals: null,
    focusStreak: null,
  });
});

test('a first step is done once its record exists', async () => {
  const owner = await createOwner();
  await createSampleContact(owner);

  const { firstSteps } = await owner.call(getHome);

  expect(firstSteps.filter(step => step.isDone)).toMatchObject([
    { name: 'contacts' },
  ]);
});

test('the first steps disappear when all are done', async () => {
  const { owner } = await arrangeDelivery(server);
  await createSamplePage(owner);
  await createPublishedSite(owner);
  await server.createMember(owner);

  expect((await owner.call(getHome)).firstSteps).toEqual([]);
});

test('the first steps disappear after two weeks', async () => {
  const owner = await createOwner();
  await server.query(
    `update workspaces set created_at = created_at - interval '14 days' where id = $1`,
    [owner.workspace.id],
  );

  expect((await owner.call(getHome)).firstSteps).toEqual([]);
});

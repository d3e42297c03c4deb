import {
  acceptShift,
  copyPreviousWeek,
  createShift,
  declineShift,
  getShift,
  listRotas,
  listShifts,
  updateShift,
} from '@worksprig/core/rota';
import { beforeEach, expect, test } from 'vitest';
import {
  listTodayShifts,
  listUnfilledShifts,
  rotaModule,
} from '../../../server/src/modules/rota';
import { buildRange, describeInServerZones } from '../calendar/support';
import { startTestServer } from '../support/testServer';
import { buildShiftInput } from './samples';

const server = await startTestServer();
await server.setTime('2027-06-01T12:00:00Z');
let owner;
let member;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'Europe/London' });
  member = await server.createMember(owner);
});

function assignShift(fields) {
  return owner.call(createShift, buildShiftInput(member, fields));
}

describeInServerZones(() => {
  test('the night on which the clocks go back is 9 hours, and clashes only with the next morning', async () => {
    const night = await assignShift({
      start: '2027-10-30T22:00:00+01:00',
      end: '2027-10-31T06:00:00Z',
    });
    const morningBefore = await assignShift({
      start: '2027-10-30T03:00:00+01:00',
      end: '2027-10-30T09:00:00+01:00',
    });
    const morningAfter = await assignShift(
      buildRange('2027-10-31', '03:00', '09:00'),
    );

    expect(night.durationMin).toBe(9 * 60);
    expect([morningBefore.hasClash, morningAfter.hasClash]).toEqual([
      false,
      true,
    ]);
  });

  test('a copied week keeps its wall-clock times across a clock change', async () => {
    await assignShift(buildRange('2027-10-25', '08:00', '12:00'));

    const { items } = await owner.call(copyPreviousWeek, {
      weekStart: '2027-11-01',
    });

    expect(items).toMatchObject([
      { ...buildRange('2027-11-01', '09:00', '13:00'), status: 'assigned' },
    ]);
  });
});

test('back-to-back shifts do not clash', async () => {
  await assignShift(buildRange('2027-06-14', '08:00', '12:00'));

  expect(
    await assignShift(buildRange('2027-06-14', '12:00', '16:00')),
  ).toMatchObject({ hasClash: false });
});

test('a declined shift clashes with nothing', async () => {
  await member.call(declineShift, await assignShift());

  expect(await assignShift({ rotaName: 'Cleaning' })).toMatchObject({
    hasClash: false,
  });
});

test('copying a week twice adds nothing', async () => {
  await assignShift(buildRange('2027-06-14', '08:00', '12:00'));
  const copyWeek = () =>
    owner.call(copyPreviousWeek, { weekStart: '2027-06-21' });

  await Promise.all([copyWeek(), copyWeek()]);

  expect((await owner.call(listShifts)).items).toHaveLength(2);
});

test('copying can be limited to one rota', async () => {
  await assignShift(buildRange('2027-06-14', '08:00', '12:00'));
  await assignShift({
    rotaName: 'Cleaning',
    ...buildRange('2027-06-15', '08:00', '12:00'),
  });

  const { items } = await owner.call(copyPreviousWeek, {
    weekStart: '2027-06-21',
    rotaName: 'Cleaning',
  });

  expect(items).toMatchObject([{ rotaName: 'Cleaning' }]);
});

test('the rotas are the names in use', async () => {
  for (const rotaName of ['Front desk', 'Cleaning', 'Cleaning']) {
    await assignShift({ rotaName });
  }

  expect((await owner.call(listRotas)).items).toEqual([
    { name: 'Cleaning' },
    { name: 'Front desk' },
  ]);
});

test('an end before the start is refused by its field', async () => {
  const response = await owner.send(
    createShift,
    buildShiftInput(member, buildRange('2027-06-14', '12:00', '08:00')),
  );

  expect(Object.keys(response.body.errors)).toEqual(['end']);
});

test('a shift cannot be assigned outside the workspace', async () => {
  const response = await owner.send(
    createShift,
    buildShiftInput(await server.createOwner()),
  );

  expect(response.status).toBe(404);
});

test('only the assigned member can answer', async () => {
  const { id } = await assignShift();

  expect((await owner.send(acceptShift, { id })).status).toBe(403);
});

test('a shift that has ended cannot be declined', async () => {
  const { id } = await assignShift(buildRange('2027-05-01', '08:00', '12:00'));

  expect((await member.send(declineShift, { id })).body.code).toBe(
    'shift_ended',
  );
});

test('a declined shift is unfilled until it is reassigned', async () => {
  const { id } = await assignShift();

  await member.call(declineShift, { id });
  expect(await listUnfilledShifts(owner.context)).toMatchObject([{ id }]);

  await owner.call(updateShift, { id, memberId: owner.user.id });
  expect(await listUnfilledShifts(owner.context)).toEqual([]);
});

test.each([
  [{ end: '2097-06-17T13:00:00Z' }, 'assigned'],
  [{ rotaName: 'Reception' }, 'accepted'],
])('after the change %o, an accepted shift is %s', async (changes, status) => {
  const { id } = await member.call(acceptShift, await assignShift());

  expect(await owner.call(updateShift, { id, ...changes })).toMatchObject({
    status,
  });
});

test('today’s shifts are the user’s own', async () => {
  const { id } = await assignShift(buildRange('2027-06-01', '14:00', '18:00'));
  await assignShift();

  expect(await listTodayShifts(member.context)).toMatchObject([{ id }]);
  expect(await listTodayShifts(owner.context)).toEqual([]);
});

test('the coming shifts of a member who leaves become unfilled', async () => {
  const { id } = await assignShift();

  await rotaModule.reassignMemberRecords(owner.context, member.user.id);

  expect(await owner.call(getShift, { id })).toMatchObject({
    memberId: null,
    status: 'declined',
  });
});

import { updateProfile } from '@worksprig/core/accounts';
import {
  addCheckIn,
  createHabit,
  getFocusSession,
  getFocusSummary,
  getHabit,
  getRemainingMs,
  listFocusSessions,
  listHabits,
  MAX_HABIT_COUNT,
  removeCheckIn,
  startFocusSession,
  updateFocusSession,
} from '@worksprig/core/focus';
import { describe, expect, test } from 'vitest';
import { runOperation } from '../../../server/src/platform/http/execute';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns a function that runs an operation as `owner` at a given instant. */
function createTimedCaller({ context }) {
  return (instant, operation, input = {}) =>
    runOperation(
      { ...context, clock: { now: () => Date.parse(instant) } },
      operation,
      input,
    );
}

async function signInAt(instant, { user }) {
  await server.setTime(instant);
  return server.signIn({ email: user.email });
}

describe('focus sessions', () => {
  test.for([0, 181, 'ten', 2.5])(
    'rejects plannedMin %s by field',
    async plannedMin => {
      const owner = await server.createOwner();

      const { status, body } = await owner.send(startFocusSession, {
        plannedMin,
      });

      expect(status).toBe(422);
      expect(body.errors).toEqual({
        plannedMin: 'Enter a whole number of minutes from 1 to 180.',
      });
    },
  );

  test('25 minutes from 09:00, paused 09:05 to 09:08, has 8 minutes left at 09:20 on another device', async () => {
    const owner = await server.createOwner();
    const callAt = createTimedCaller(owner);
    const { id } = await callAt('2027-06-14T09:00Z', startFocusSession, {
      plannedMin: 25,
    });
    await callAt('2027-06-14T09:05Z', updateFocusSession, {
      id,
      status: 'paused',
    });
    await callAt('2027-06-14T09:08Z', updateFocusSession, {
      id,
      status: 'running',
    });

    const otherDevice = await signInAt('2027-06-14T09:20Z', owner);
    const session = await otherDevice.call(getFocusSession, { id });

    expect(session.status).toBe('running');
    expect(getRemainingMs(session, Date.parse('2027-06-14T09:20Z'))).toBe(
      8 * 60_000,
    );
  });

  test.for([
    ['09:10', 10],
    ['15:00', 25],
  ])(
    '25 minutes from 09:00, finished at %s, counts %i minutes',
    async ([time, actualMin]) => {
      const callAt = createTimedCaller(await server.createOwner());
      const { id } = await callAt('2027-06-14T09:00Z', startFocusSession, {
        plannedMin: 25,
      });

      const session = await callAt(`2027-06-14T${time}Z`, updateFocusSession, {
        id,
        status: 'done',
      });

      expect(session).toMatchObject({ status: 'done', actualMin });
    },
  );

  test('only one of several concurrent starts succeeds', async () => {
    const owner = await server.createOwner();

    const responses = await Promise.all(
      [1, 25, 180].map(plannedMin =>
        owner.send(startFocusSession, { plannedMin }),
      ),
    );

    expect(
      responses.map(({ body }) => body.code ?? body.status).sort(),
    ).toEqual(['running', 'session_in_progress', 'session_in_progress']);
  });

  describe('after 12 hours', () => {
    const EXPIRY = '2027-06-14T21:00Z';

    async function startSession() {
      const callAt = createTimedCaller(await server.createOwner());
      const { id } = await callAt('2027-06-14T09:00Z', startFocusSession, {
        plannedMin: 25,
      });
      return { callAt, id };
    }

    test('a session reads as abandoned', async () => {
      const { callAt, id } = await startSession();

      expect(
        (await callAt('2027-06-14T20:59Z', getFocusSession, { id })).status,
      ).toBe('running');
      expect((await callAt(EXPIRY, getFocusSession, { id })).status).toBe(
        'abandoned',
      );
    });

    test('it cannot be finished', async () => {
      const { callAt, id } = await startSession();

      await expect(
        callAt(EXPIRY, updateFocusSession, { id, status: 'done' }),
      ).rejects.toMatchObject({ problem: { code: 'session_ended' } });
    });

    test('another can start', async () => {
      const { callAt } = await startSession();

      expect(
        (await callAt(EXPIRY, startFocusSession, { plannedMin: 5 })).status,
      ).toBe('running');
    });

    test('the scheduled job stores the status', async () => {
      const { id } = await startSession();
      await server.setTime(EXPIRY);

      await server.runScheduledJobs();

      expect(
        await server.query('select status from focus_sessions where id = $1', [
          id,
        ]),
      ).toEqual([{ status: 'abandoned' }]);
    });
  });

  test('the summary counts finished sessions by local start date', async () => {
    const callAt = createTimedCaller(
      await server.createOwner({ timeZone: 'Europe/London' }),
    );
    for (const [start, end, status] of [
      ['2027-06-12T09:00Z', '2027-06-12T09:25Z', 'abandoned'],
      ['2027-06-13T09:00Z', '2027-06-13T09:25Z', 'done'],
      ['2027-06-13T23:10Z', '2027-06-13T23:20Z', 'done'],
      ['2027-06-14T09:00Z', '2027-06-14T09:05Z', 'done'],
    ]) {
      const { id } = await callAt(start, startFocusSession, { plannedMin: 25 });
      await callAt(end, updateFocusSession, { id, status });
    }

    const { streak, days } = await callAt('2027-06-14T12:00Z', getFocusSummary);

    expect(streak).toBe(2);
    expect(days.slice(-3).map(day => day.minutes)).toEqual([0, 25, 15]);
  });
});

describe('habits', () => {
  async function createLondonHabit(instant, checkIns) {
    await server.setTime(instant);
    const owner = await server.createOwner({ timeZone: 'Europe/London' });
    const { id } = await owner.call(createHabit, { name: 'Stretch' });
    await Promise.all(
      checkIns.map(date => owner.call(addCheckIn, { id, date })),
    );
    return { owner, id };
  }

  test('a move from London to Los Angeles reads a streak of 2, then 3', async () => {
    const { owner, id } = await createLondonHabit('2027-07-12T23:30Z', [
      '2027-07-10',
      '2027-07-11',
    ]);

    await owner.call(updateProfile, { timeZone: 'America/Los_Angeles' });
    expect((await owner.call(getHabit, { id })).streak).toBe(2);

    const device = await signInAt('2027-07-13T04:00Z', owner);
    expect(
      (await device.call(addCheckIn, { id, date: '2027-07-12' })).streak,
    ).toBe(3);
  });

  test('the streak resets at local midnight after a missed day', async () => {
    const { owner, id } = await createLondonHabit('2027-07-12T23:00Z', [
      '2027-07-10',
      '2027-07-11',
    ]);

    expect(await owner.call(getHabit, { id })).toMatchObject({
      streak: 0,
      bestStreak: 2,
    });
  });

  test('a check-in that syncs the next morning is stored on its own day', async () => {
    const { owner, id } = await createLondonHabit('2027-06-15T07:00Z', [
      '2027-06-12',
      '2027-06-13',
    ]);

    const habit = await owner.call(addCheckIn, { id, date: '2027-06-14' });

    expect(habit).toMatchObject({
      checkIns: ['2027-06-12', '2027-06-13', '2027-06-14'],
      streak: 3,
    });
  });

  test.for(['2027-06-16', '2027-02-30', 'today'])(
    'rejects the date %s on 15 June',
    async date => {
      const { owner, id } = await createLondonHabit('2027-06-15T07:00Z', []);

      const { status, body } = await owner.send(addCheckIn, { id, date });

      expect(status).toBe(422);
      expect(body.errors).toHaveProperty('date');
    },
  );

  test('undoing a check-in shortens the streak', async () => {
    const { owner, id } = await createLondonHabit('2027-06-15T07:00Z', [
      '2027-06-13',
      '2027-06-14',
      '2027-06-15',
    ]);

    expect(
      (await owner.call(removeCheckIn, { id, date: '2027-06-14' })).streak,
    ).toBe(1);
  });

  test('rejects a habit above MAX_HABIT_COUNT', async () => {
    const owner = await server.createOwner();
    await Promise.all(
      Array.from({ length: MAX_HABIT_COUNT }, () =>
        runOperation(owner.context, createHabit, { name: 'Stretch' }),
      ),
    );

    const { body } = await owner.send(createHabit, { name: 'Walk' });

    expect(body.code).toBe('too_many_habits');
  });
});

test('the owner of a workspace cannot list the sessions or habits of a member', async () => {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);
  await member.call(createHabit, { name: 'Stretch' });
  await member.call(startFocusSession, { plannedMin: 25 });

  expect((await owner.call(listHabits)).items).toEqual([]);
  expect((await owner.call(listFocusSessions)).items).toEqual([]);
});

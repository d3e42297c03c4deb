import { createHabit, startFocusSession } from '@worksprig/core/focus';

async function createSessionInput(owner) {
  const { id } = await owner.call(startFocusSession, {
    plannedMin: 25,
    label: 'Accounts',
  });
  return { id };
}

async function createHabitInput(owner) {
  const { id } = await owner.call(createHabit, { name: 'Stretch' });
  return { id };
}

async function createCheckInInput(owner) {
  return { ...(await createHabitInput(owner)), date: '2020-01-01' };
}

export const operationSamples = {
  focus_sessions_create: () => ({ plannedMin: 25 }),
  focus_sessions_get: createSessionInput,
  focus_sessions_delete: createSessionInput,
  focus_sessions_update: async owner => ({
    ...(await createSessionInput(owner)),
    status: 'paused',
    label: 'Invoices',
  }),
  habits_create: () => ({ name: 'Stretch' }),
  habits_get: createHabitInput,
  habits_delete: createHabitInput,
  habits_update: async owner => ({
    ...(await createHabitInput(owner)),
    name: 'Walk',
  }),
  habits_add_check_in: createCheckInInput,
  habits_remove_check_in: createCheckInInput,
  coach_ask: () => ({ text: 'How was my week?' }),
};

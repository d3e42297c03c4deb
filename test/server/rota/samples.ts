import { createShift } from '@worksprig/core/rota';

export function buildShiftInput(member, fields = {}) {
  return {
    rotaName: 'Front desk',
    memberId: member.user.id,
    start: '2097-06-17T08:00:00.000Z',
    end: '2097-06-17T12:00:00.000Z',
    ...fields,
  };
}

async function createShiftInput(owner) {
  const { id } = await owner.call(createShift, buildShiftInput(owner));
  return { id };
}

export const operationSamples = {
  shifts_create: owner => buildShiftInput(owner),
  shifts_create_batch: owner => ({ shifts: [buildShiftInput(owner)] }),
  shifts_copy_week: async owner => {
    await createShiftInput(owner);
    return { weekStart: '2097-06-24' };
  },
  shifts_get: createShiftInput,
  shifts_delete: createShiftInput,
  shifts_accept: createShiftInput,
  shifts_decline: createShiftInput,
  shifts_update: async owner => ({
    ...(await createShiftInput(owner)),
    rotaName: 'Cleaning',
    start: '2097-06-17T07:00:00.000Z',
    end: '2097-06-17T13:00:00.000Z',
  }),
};

export const emailSamples = {
  buildShiftEmail: {
    title: 'You have 1 shift to confirm',
    workspaceName: 'Harbour Studio',
    shifts: [
      { rotaName: 'Front desk', time: 'Monday 14 June 2027, 09:00–13:00' },
    ],
    responseUrl: 'https://example.com/rota/token',
    appUrl: 'https://example.com/app/calendar',
  },
};

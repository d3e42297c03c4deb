import { randomUUID } from 'node:crypto';
import {
  bookSlot,
  createBookingPage,
  listSlots,
} from '@worksprig/core/booking';
import { generateEmail } from '../support/testClient';

export function buildWindows(from, to, weekdays = [0, 1, 2, 3, 4, 5, 6]) {
  return weekdays.map(weekday => ({ weekday, from, to }));
}

export function buildPageInput(fields = {}) {
  return {
    title: 'Intro call',
    slug: `intro-${randomUUID().slice(0, 8)}`,
    durationMin: 60,
    bufferMin: 0,
    windows: buildWindows('09:00', '12:00'),
    ...fields,
  };
}

export function createSamplePage(client, fields = {}) {
  return client.call(createBookingPage, buildPageInput(fields));
}

export function buildBookingInput(page, start, fields = {}) {
  return {
    slug: page.slug,
    start,
    name: 'Grace Guest',
    email: generateEmail('guest'),
    ...fields,
  };
}

export async function listSlotStarts(client, page, from, to = from) {
  const { slots } = await client.call(listSlots, { slug: page.slug, from, to });
  return slots.map(slot => slot.start);
}

async function createPageInput(owner) {
  const { id } = await createSamplePage(owner, {
    description: 'A first chat',
    place: 'Studio 1',
    bufferMin: 10,
    questions: ['Why?'],
    minNoticeMin: 60,
    horizonDays: 30,
    daysOff: ['2027-12-25'],
    capacity: 2,
  });
  return { id };
}

export const operationSamples = {
  booking_pages_create: () => buildPageInput(),
  booking_pages_get: createPageInput,
  booking_pages_delete: createPageInput,
  booking_pages_list_slots: createPageInput,
  booking_pages_update: async owner => ({
    ...(await createPageInput(owner)),
    ...buildPageInput({
      title: 'Follow-up call',
      durationMin: 30,
      windows: [],
    }),
    description: '',
    place: 'Online',
    timeZone: 'Asia/Tokyo',
    questions: [],
    minNoticeMin: 0,
    horizonDays: 90,
    daysOff: [],
    capacity: 1,
    active: false,
  }),
  bookings_cancel: async (owner, server) => {
    const page = await createSamplePage(owner);
    const starts = await listSlotStarts(server.guest, page);
    const { id } = await server.guest.call(
      bookSlot,
      buildBookingInput(page, starts.at(-1)),
    );
    return { id };
  },
};

const time = 'Monday 14 June 2027, 09:00–10:00';

export const emailSamples = {
  buildGuestBookingEmail: {
    kind: 'confirmed',
    title: 'Intro call',
    guestName: 'Grace Guest',
    workspaceName: 'Harbour Studio',
    time,
    timeZone: 'Europe/London (GMT+1)',
    place: 'Studio 1',
    manageUrl: 'https://example.com/booking/token',
  },
  buildHostBookingEmail: {
    title: 'Grace Guest booked “Intro call”',
    time,
    guestEmail: 'grace@example.com',
    answers: [{ question: 'Why?', answer: 'To learn' }],
    url: 'https://example.com/app/calendar',
  },
};

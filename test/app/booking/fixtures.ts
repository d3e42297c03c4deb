import { FIXTURE_USER } from '../../../dev/app/fixtures';
import { buildId } from '../calendar/fixtures';

export const BOOKING_PAGE = {
  id: buildId(1),
  title: 'Intro call',
  slug: 'intro-call',
  url: 'https://fixtures.example/book/intro-call',
  description: '',
  hostId: FIXTURE_USER.id,
  place: '',
  timeZone: 'Europe/London',
  durationMin: 30,
  bufferMin: 10,
  windows: [{ weekday: 1, from: '10:00', to: '13:00' }],
  questions: [],
  minNoticeMin: 0,
  horizonDays: 60,
  daysOff: [],
  capacity: 1,
  mailingListId: null,
  active: true,
  upcomingCount: 0,
  createdAt: FIXTURE_USER.createdAt,
};

export const BOOKING_FIXTURES = {
  booking_pages_get: BOOKING_PAGE,
  booking_pages_create: BOOKING_PAGE,
  booking_pages_update: BOOKING_PAGE,
};

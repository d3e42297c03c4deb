import { expect, test } from 'vitest';
import {
  getLocalTime,
  resolveLocalTime,
} from '../../../server/src/platform/time/zones';

test.each([
  [
    'an ordinary time',
    '2027-06-14',
    540,
    'Asia/Kolkata',
    '2027-06-14T03:30:00Z',
  ],
  [
    'a repeated time to its first occurrence',
    '2027-11-07',
    90,
    'America/New_York',
    '2027-11-07T05:30:00Z',
  ],
  [
    'a skipped time with the earlier offset',
    '2028-03-12',
    150,
    'America/New_York',
    '2028-03-12T07:30:00Z',
  ],
  [
    '24:00 to the next midnight',
    '2027-10-31',
    1440,
    'Europe/London',
    '2027-11-01T00:00:00Z',
  ],
])(
  'resolves %s',
  (_description, date, minuteOfDay, timeZone, expectedInstant) => {
    expect(resolveLocalTime(date, minuteOfDay, timeZone)).toBe(
      Date.parse(expectedInstant),
    );
  },
);

test('reads the wall-clock time of an instant', () => {
  expect(
    getLocalTime(Date.parse('2027-06-23T12:30:00Z'), 'Pacific/Auckland'),
  ).toEqual({ date: '2027-06-24', minuteOfDay: 30 });
});

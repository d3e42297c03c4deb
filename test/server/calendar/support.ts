import ICAL from 'ical.js';
import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

const SERVER_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'];

/** Repeats a suite with the process, and so the in-process server, in each of three zones. */
export function describeInServerZones(defineTests) {
  describe.each(SERVER_TIME_ZONES)('with the server in %s', timeZone => {
    beforeAll(() => {
      vi.stubEnv('TZ', timeZone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    });
    afterAll(() => vi.unstubAllEnvs());
    defineTests();
  });
}

/** `buildInstants('2027-06-14', '09:00')` returns `['2027-06-14T09:00:00.000Z']`. */
export function buildInstants(date, ...times) {
  return times.map(time => `${date}T${time}:00.000Z`);
}

export function buildRange(date, startTime, endTime) {
  const [start, end] = buildInstants(date, startTime, endTime);
  return { start, end };
}

/** Reads a calendar file with ical.js, which shares no code with the generator. */
export function parseCalendar(text) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent').map(component => {
    const event = new ICAL.Event(component);
    return {
      uid: event.uid,
      sequence: event.sequence,
      summary: event.summary,
      location: event.location,
      description: event.description,
      start: event.startDate.toString(),
      end: event.endDate.toString(),
      stamp: component.getFirstPropertyValue('dtstamp').toString(),
      status: component.getFirstPropertyValue('status'),
      organizer: event.organizer,
      attendees: event.attendees.map(attendee => ({
        name: attendee.getParameter('cn'),
        address: attendee.getFirstValue().toLowerCase(),
      })),
      alarms: component
        .getAllSubcomponents('valarm')
        .map(alarm => alarm.getFirstPropertyValue('trigger').toSeconds()),
    };
  });
  return { method: calendar.getFirstPropertyValue('method'), events };
}

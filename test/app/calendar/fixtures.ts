import { act, fireEvent, screen } from '@testing-library/react-native';
import { FIXTURE_USER, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { getLocalInstant } from '../../../src/utils/calendarDates';

export const MONDAY = '2097-06-17';

export function buildId(index) {
  return `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
}

export function buildRange(startTime, endTime, date = MONDAY) {
  return {
    start: getLocalInstant(date, startTime),
    end: getLocalInstant(date, endTime),
  };
}

export function buildEvent(fields = {}) {
  return {
    id: buildId(1),
    title: 'Morning flow',
    ...buildRange('09:00', '10:00'),
    startDate: MONDAY,
    endDate: MONDAY,
    allDay: false,
    timeZone: FIXTURE_USER.timeZone,
    place: '',
    notes: '',
    source: 'manual',
    organizerId: FIXTURE_USER.id,
    workspaceId: FIXTURE_WORKSPACE.id,
    attendeeIds: [],
    contactCount: 0,
    contactId: null,
    contacts: [],
    repeat: null,
    repeatUntil: null,
    reminderMin: null,
    createdAt: FIXTURE_USER.createdAt,
    ...fields,
  };
}

export async function pickDateTime(label, time, date = MONDAY) {
  const input = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(input, 'change', new Date(getLocalInstant(date, time))),
  );
}

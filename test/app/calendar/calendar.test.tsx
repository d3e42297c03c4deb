import { screen, waitFor } from '@testing-library/react-native';
import {
  buildFixturePage,
  FIXTURE_CONTACT,
  FIXTURE_USER,
} from '../../../dev/app/fixtures';
import {
  buildEventEntry,
  layOutDay,
} from '../../../src/components/calendar/calendarEntries';
import { addDays, getLocalInstant } from '../../../src/utils/calendarDates';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import {
  buildEvent,
  buildId,
  buildRange,
  MONDAY,
  pickDateTime,
} from './fixtures';

const DAY_PATH = `calendar?view=day&date=${MONDAY}`;
const NEW_EVENT_PATH = `events/new?start=${getLocalInstant(MONDAY, '09:00')}`;
const SERIES = buildEvent({ repeat: 'weekly' });
const fixtures = {
  events_create: buildEvent(),
  events_get: SERIES,
  events_update: SERIES,
  events_delete: SERIES,
};

describe('the time grid', () => {
  test('draws the line for now only on today', async () => {
    await renderApp('calendar?view=day');
    expect(await screen.findByTestId('now-line')).toBeOnTheScreen();

    await pressButton('Previous day');

    expect(screen.queryByTestId('now-line')).toBeNull();
  });

  test('splits an overnight event between its two days', () => {
    const nextDay = addDays(MONDAY, 1);
    const entry = buildEventEntry(
      buildEvent({
        start: getLocalInstant(MONDAY, '22:00'),
        end: getLocalInstant(nextDay, '02:00'),
      }),
    );

    expect(
      [MONDAY, nextDay].flatMap(date => layOutDay([entry], date)),
    ).toMatchObject([
      { startMinute: 22 * 60, endMinute: 24 * 60 },
      { startMinute: 0, endMinute: 2 * 60 },
    ]);
  });

  test('loads every page of a busy week', async () => {
    await renderApp(DAY_PATH, {
      fixtures: {
        events_list: ({ cursor }) =>
          cursor
            ? buildFixturePage(
                buildEvent({ id: buildId(2), title: 'Late class' }),
              )
            : { items: [buildEvent()], nextCursor: 'next' },
      },
    });

    expect(
      await screen.findByRole('button', { name: /^Late class/ }),
    ).toBeOnTheScreen();
  });

  test('"Only mine" hides the events of other members', async () => {
    await renderApp(DAY_PATH, {
      fixtures: {
        events_list: ({ memberId }) =>
          memberId === FIXTURE_USER.id
            ? buildFixturePage()
            : buildFixturePage(buildEvent()),
      },
    });
    await screen.findByRole('button', { name: /^Morning flow/ });

    await pressButton('Only mine');

    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
  });

  test('a tapped time starts an event at that time', async () => {
    const app = await renderApp(DAY_PATH, { fixtures });

    await pressButton('Add an event on Mon 17 Jun at 14:00');
    await enterText('Title', 'Planning');
    await pressButton('Save');

    expect(app.getInputs('events_create')).toMatchObject([
      { title: 'Planning', ...buildRange('14:00', '15:00') },
    ]);
  });
});

describe('the event form', () => {
  test('moves the end with the start', async () => {
    const app = await renderApp(NEW_EVENT_PATH, { fixtures });
    await enterText('Title', 'Planning');

    await pickDateTime('Start time', '16:30');
    await pressButton('Save');

    expect(app.getInputs('events_create')).toMatchObject([
      buildRange('16:30', '17:30'),
    ]);
  });

  test('refuses an end before the start', async () => {
    const app = await renderApp(NEW_EVENT_PATH, { fixtures });
    await enterText('Title', 'Planning');

    await pickDateTime('End time', '08:00');
    await pressButton('Save');

    expect(
      await screen.findByText('Choose an end that is after the start.'),
    ).toBeOnTheScreen();
    expect(app.getInputs('events_create')).toEqual([]);
  });

  test('starts with the contact that it was opened for', async () => {
    await renderApp(`events/new?contactId=${FIXTURE_CONTACT.id}`);

    expect(
      await screen.findByRole('button', { name: 'Contact: Zoë Martin' }),
    ).toBeOnTheScreen();
  });

  test('asks for notification permission only after saving', async () => {
    const { services } = await renderApp(NEW_EVENT_PATH, { fixtures });
    await enterText('Title', 'Planning');
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await pressButton('Save');

    await waitFor(() =>
      expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1),
    );
  });

  test('sends the scope and only the changed field of a series', async () => {
    const app = await renderApp(`events/${SERIES.id}/edit?date=${MONDAY}`, {
      fixtures,
    });

    await pressButton('This and following', 'radio');
    await enterText('Place', 'Studio 2');
    await pressButton('Save');

    expect(app.getInputs('events_update')).toEqual([
      {
        id: SERIES.id,
        occurrenceDate: MONDAY,
        scope: 'following',
        place: 'Studio 2',
      },
    ]);
  });
});

describe('reminders', () => {
  const dailyEvents = Array.from({ length: 45 }, (_, index) => {
    const startDate = addDays(MONDAY, 44 - index);
    return buildEvent({
      startDate,
      reminderMin: 10,
      ...buildRange('09:00', '10:00', startDate),
    });
  });

  function getScheduledReminders({ notifications }) {
    return notifications.replaceSchedule.mock.calls.findLast(
      ([group]) => group === 'calendar',
    )?.[1];
  }

  test('the earliest 40 are scheduled', async () => {
    const { services } = await renderApp('more', {
      fixtures: { events_list: buildFixturePage(...dailyEvents) },
    });

    await waitFor(() =>
      expect(getScheduledReminders(services)).toHaveLength(40),
    );
    expect(getScheduledReminders(services)[0]).toMatchObject({
      title: 'Morning flow',
      at: getLocalInstant(MONDAY, '08:50'),
    });
  });

  test('none is scheduled when event notifications are off', async () => {
    const { services } = await renderApp('more', {
      fixtures: {
        events_list: buildFixturePage(...dailyEvents),
        notifications_list_preferences: {
          items: [
            { kind: 'event', isEmailEnabled: true, isDeviceEnabled: false },
          ],
        },
      },
    });

    await waitFor(() => expect(getScheduledReminders(services)).toEqual([]));
  });
});

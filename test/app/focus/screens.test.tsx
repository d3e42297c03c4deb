import { screen, waitFor } from '@testing-library/react-native';
import { buildFixturePage } from '../../../dev/app/fixtures';
import { enterText, flushUpdates, pressButton } from '../support/renderApp';
import {
  buildMessage,
  freezeDate,
  HABIT,
  renderFocus,
  SESSION,
  SESSION_END,
  TODAY,
} from './fixtures';

freezeDate();

describe('timer', () => {
  function renderRunningTimer() {
    let session = SESSION;
    return renderFocus('timer', {
      focus_sessions_list: () => buildFixturePage(session),
      focus_sessions_update({ status }) {
        session = { ...session, status, pausedAt: new Date().toISOString() };
        return session;
      },
    });
  }

  async function answerPermissionPrompt({ notifications }, permission) {
    await screen.findByText('Turn on notifications');
    notifications.getPermission.mockResolvedValue(permission);
    notifications.requestPermission.mockResolvedValue(permission);
    await pressButton('Turn on notifications');
  }

  test.each(['0', '181', 'ten'])(
    '%s minutes shows a message by the field',
    async text => {
      const app = await renderFocus('timer');

      await enterText('Minutes', text);
      await pressButton('Start');

      expect(
        await screen.findByText(
          'Enter a whole number of minutes from 1 to 180.',
        ),
      ).toBeOnTheScreen();
      expect(app.getInputs('focus_sessions_create')).toEqual([]);
    },
  );

  test('starts with the chosen preset and label', async () => {
    const app = await renderFocus('timer', { focus_sessions_create: SESSION });

    await pressButton('45 min', 'radio');
    await enterText('What are you working on?', 'Accounts');
    await pressButton('Start');

    expect(app.getInputs('focus_sessions_create')).toEqual([
      { plannedMin: 45, label: 'Accounts' },
    ]);
  });

  test('opened at 09:20, 25 minutes from 09:00 with a 3-minute pause shows 8 minutes', async () => {
    await renderRunningTimer();

    expect(await screen.findByText('08:00')).toBeOnTheScreen();
  });

  test('offers only Finish at zero', async () => {
    await renderRunningTimer();

    jest.setSystemTime(new Date(SESSION_END));

    expect(await screen.findByText('Time’s up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('keeps the screen awake until it is paused', async () => {
    const { services } = await renderRunningTimer();
    await screen.findByText('08:00');
    const releaseWakeLock = services.keepScreenAwake.mock.results[0].value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await pressButton('Pause');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  test('schedules a notification for the end', async () => {
    const { services } = await renderRunningTimer();

    await answerPermissionPrompt(services, 'granted');

    expect(services.notifications.replaceSchedule).toHaveBeenCalledWith(
      'focus',
      [expect.objectContaining({ at: SESSION_END })],
    );
  });

  test('pausing cancels the notification', async () => {
    const { services } = await renderRunningTimer();
    await answerPermissionPrompt(services, 'granted');

    await pressButton('Pause');

    expect(services.notifications.replaceSchedule).toHaveBeenCalledWith(
      'focus',
      [],
    );
  });

  test('a denied permission offers the system settings', async () => {
    const { services } = await renderRunningTimer();
    await answerPermissionPrompt(services, 'denied');

    await pressButton('Try again');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});

describe('habits while offline', () => {
  async function renderOfflineHabits() {
    const app = await renderFocus('habits', {
      habits_list: buildFixturePage(HABIT),
      habits_add_check_in: HABIT,
    });
    await screen.findByText('Stretch');
    await app.setConnected(false);
    return app;
  }

  test('a new habit is listed', async () => {
    await renderOfflineHabits();

    await pressButton('Add habit');
    await enterText('Name', 'Read');
    await pressButton('Save');

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  test('a renamed habit shows its new name', async () => {
    await renderOfflineHabits();

    await pressButton(/Stretch/);
    await pressButton('Rename');
    await enterText('Name', 'Yoga');
    await pressButton('Save');
    await pressButton('Close');

    expect(
      await screen.findByRole('checkbox', { name: 'Yoga, today' }),
    ).toBeOnTheScreen();
  });

  test('a deleted habit leaves the list', async () => {
    await renderOfflineHabits();

    await pressButton(/Stretch/);
    await pressButton('Delete');
    await pressButton('Delete habit');

    expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
  });

  test('undoing yesterday resets the streak', async () => {
    await renderOfflineHabits();

    await pressButton('Stretch, yesterday', 'checkbox');

    expect(await screen.findByText('No streak')).toBeOnTheScreen();
  });

  test('the calendar marks the check-ins', async () => {
    await renderOfflineHabits();

    await pressButton(/Stretch/);

    expect(screen.getByLabelText('12 June, done')).toBeOnTheScreen();
    expect(screen.getByLabelText('11 June, not done')).toBeOnTheScreen();
  });

  test('a check-in that syncs the next morning keeps the date of the tap', async () => {
    const app = await renderOfflineHabits();
    await pressButton('Stretch, today', 'checkbox');

    jest.setSystemTime(new Date('2027-06-15T08:00'));
    await app.setConnected(true);
    await flushUpdates();

    await waitFor(() =>
      expect(app.getInputs('habits_add_check_in')).toEqual([
        { id: HABIT.id, date: TODAY },
      ]),
    );
  });
});

describe('coach', () => {
  const ANSWER = buildMessage({
    role: 'assistant',
    text: 'Well done.',
    creditsUsed: 2,
  });

  test('a suggested question gets an answer with its cost', async () => {
    const messages = [];
    await renderFocus('coach', {
      coach_list_messages: () => buildFixturePage(...messages),
      coach_ask({ text }) {
        messages.push(ANSWER, buildMessage({ text }));
        return ANSWER;
      },
    });

    await pressButton('How was my week?');

    expect(await screen.findByText('Well done.')).toBeOnTheScreen();
    expect(screen.getByText('2 credits · Today, 09:20')).toBeOnTheScreen();
  });

  test('an unanswered question can be sent again', async () => {
    const question = buildMessage({
      text: 'Any advice?',
      failure: 'The AI model took too long to answer.',
    });
    const app = await renderFocus('coach', {
      coach_list_messages: buildFixturePage(question),
      coach_ask: ANSWER,
    });
    await screen.findByText(question.failure);

    await pressButton('Try again');

    expect(app.getInputs('coach_ask')).toEqual([{ text: 'Any advice?' }]);
  });

  test('says when no model is connected', async () => {
    await renderFocus('coach', { coach_get: { isAvailable: false } });

    await enterText('Ask your coach', 'Any advice?');

    expect(
      await screen.findByText(/No AI model is connected/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

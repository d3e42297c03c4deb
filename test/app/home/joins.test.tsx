import { screen, waitFor } from '@testing-library/react-native';
import { getRecordPath, RECORD_PATHS } from '@worksprig/core/common';
import { FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { buildId } from '../calendar/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

/** The operation with which each record's screen loads it. */
const READ_OPERATION_NAMES = {
  contact: 'contacts_get',
  contactImport: 'contact_imports_get',
  segment: 'segments_get',
  followUp: 'follow_ups_get',
  campaign: 'campaigns_get',
  mailingList: 'mailing_lists_get',
  event: 'events_get',
  shift: 'shifts_get',
  bookingPage: 'booking_pages_get',
  design: 'designs_get',
  site: 'sites_get',
  pressKit: 'press_kits_get',
  agreement: 'agreements_get',
  agentRun: 'agent_runs_get_conversation',
};

test.each(Object.keys(RECORD_PATHS))(
  'a deep link opens the %s that it names',
  async type => {
    const id = buildId(77);

    const app = await renderApp(getRecordPath({ type, id }).slice(1));

    await waitFor(() =>
      expect(app.getInputs(READ_OPERATION_NAMES[type])).toContainEqual({ id }),
    );
  },
);

test('Schedule starts an event with the contact', async () => {
  await renderApp(`contacts/${FIXTURE_CONTACT.id}`);

  await pressButton('Schedule');

  expect(
    await screen.findByRole('heading', { name: 'New event' }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Zoë Martin')).toBeOnTheScreen();
});

test('Ask the agent starts a task about the contact', async () => {
  await renderApp(`contacts/${FIXTURE_CONTACT.id}`);

  await pressButton('Ask the agent');

  expect(
    await screen.findByDisplayValue(/For Zoë Martin \(zoe@example.com\)/),
  ).toBeOnTheScreen();
});

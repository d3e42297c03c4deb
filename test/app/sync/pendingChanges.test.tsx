import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { ApiError } from '@worksprig/core/client';
import { FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { countEdits } from '../../../src/repositories/editRepository';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import {
  buildCreateEdit,
  buildUpdateEdit,
  createServerFake,
  enqueueEdits,
  FIXTURE_SCOPE,
  startScope,
} from './testScope';

const { id, email } = FIXTURE_CONTACT;
const EMAIL_TAKEN_MESSAGE = 'Another contact already has this email address.';

function rejectTakenEmail(input) {
  if (input.email === email) {
    throw new ApiError({
      title: 'Conflict',
      status: 409,
      code: 'email_taken',
      detail: EMAIL_TAKEN_MESSAGE,
      errors: { email: EMAIL_TAKEN_MESSAGE },
    });
  }
  return FIXTURE_CONTACT;
}

async function renderWithQueuedEdits(path, options) {
  const scope = startScope(createServerFake(), {
    ...FIXTURE_SCOPE,
    isConnected: false,
  });
  await enqueueEdits(scope, [
    buildCreateEdit(id, { email }),
    buildUpdateEdit(id, { notes: 'Met at the fair' }),
  ]);
  scope.stop();
  return renderApp(path, {
    fixtures: {
      contacts_create: rejectTakenEmail,
      contacts_update: FIXTURE_CONTACT,
    },
    ...options,
  });
}

test('Home says when all changes are synced', async () => {
  await renderApp('home');

  expect(await screen.findByText('All changes synced')).toBeOnTheScreen();
});

test('the status on Home opens the waiting edits', async () => {
  await renderWithQueuedEdits('home', { isConnected: false });

  await pressButton('2 changes waiting to sync');

  expect(await screen.findByText('Notes: Met at the fair')).toBeOnTheScreen();
});

test('fixing a rejected field sends the edit and those behind it', async () => {
  const app = await renderWithQueuedEdits('pending-changes');

  await pressButton('Fix');
  await enterText('Email', 'ada@example.com');
  await pressButton('Save and retry');

  await waitFor(() => expect(app.getInputs('contacts_update')).toHaveLength(1));
  expect(app.getInputs('contacts_create').at(-1)).toEqual({
    id,
    email: 'ada@example.com',
  });
});

test('Retry sends a rejected edit again', async () => {
  const app = await renderWithQueuedEdits('pending-changes');
  await screen.findByText(EMAIL_TAKEN_MESSAGE);

  await pressButton('Retry');

  await waitFor(() => expect(app.getInputs('contacts_create')).toHaveLength(2));
});

test('discarding a rejected create also discards the edits that depend on it', async () => {
  const app = await renderWithQueuedEdits('pending-changes');
  await screen.findByText(EMAIL_TAKEN_MESSAGE);

  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]);
  await screen.findByText('Discard this change?');
  fireEvent.press(
    within(screen.getByLabelText('Discard this change?')).getByRole('button', {
      name: 'Discard',
    }),
  );

  expect(
    await screen.findByRole('heading', { name: 'All changes synced' }),
  ).toBeOnTheScreen();
  expect(app.getInputs('contacts_update')).toEqual([]);
});

test('deleting a contact drops its parked edits', async () => {
  await renderWithQueuedEdits(`contacts/${id}`);
  await screen.findByText(/1 change couldn’t sync/);

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  await waitFor(async () => expect(await countEdits()).toBe(0));
});

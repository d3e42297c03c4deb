import { screen } from '@testing-library/react-native';
import { NetworkError } from '@worksprig/core/client';
import { FIXTURE_CONTACT, FIXTURE_USER } from '../../../dev/app/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import {
  AGREEMENT_ID,
  buildFixtures,
  FILE_ID,
  INSTANT,
  PREVIEW,
  SIGNATURE_FIELD,
} from './fixtures';

function renderEditor(fixtures = {}, source = `fileId=${FILE_ID}`) {
  return renderApp(`agreements/new?${source}&contactId=${FIXTURE_CONTACT.id}`, {
    fixtures: { ...buildFixtures(), ...fixtures },
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

const openReviewStep = () =>
  pressButtons('Next', 'Add signature field', 'Next');

test('starts with the given file and contact, and sends', async () => {
  const app = await renderEditor();
  await openReviewStep();

  await pressButton('Send');

  expect(app.getInputs('agreements_create')).toMatchObject([
    {
      title: 'Lease',
      fileRef: FILE_ID,
      signers: [{ name: 'Zoë Martin', email: FIXTURE_CONTACT.email, order: 1 }],
      fields: [{ page: 1, kind: 'signature' }],
    },
  ]);
  expect(app.getInputs('agreements_send')).toEqual([{ id: AGREEMENT_ID }]);
});

test('names the signer who has no signature field', async () => {
  await renderEditor();

  await pressButtons('Next', 'Add date field', 'Next');

  expect(
    screen.getByText('Add a signature field for Zoë Martin.'),
  ).toBeOnTheScreen();
});

test('saves signers in the order shown', async () => {
  const app = await renderEditor();

  await pressButtons('Add me', 'Move Signer 2 earlier', 'Save draft');

  expect(app.getInputs('agreements_create')[0].signers).toMatchObject([
    { email: FIXTURE_USER.email, order: 1 },
    { email: FIXTURE_CONTACT.email, order: 2 },
  ]);
});

test('copies a field to every other page', async () => {
  const app = await renderEditor();

  await pressButtons(
    'Next',
    'Add initials field',
    'Field options',
    'Copy to every page',
    'Save draft',
  );

  expect(app.getInputs('agreements_create')[0].fields).toMatchObject([
    { page: 1 },
    { page: 2 },
  ]);
});

test('warns before sending a PDF that has a digital signature', async () => {
  await renderEditor({
    agreements_preview_file: { ...PREVIEW, hasDigitalSignature: true },
  });

  await openReviewStep();

  expect(screen.getByText(/already has a digital signature/)).toBeOnTheScreen();
});

test('a retry after a failed send creates no second draft', async () => {
  const app = await renderEditor({
    agreements_send: () => Promise.reject(new NetworkError()),
  });
  await openReviewStep();

  await pressButtons('Send', 'Send');

  expect(app.getInputs('agreements_send')).toHaveLength(2);
  expect(app.getInputs('agreements_create')).toHaveLength(1);
});

test('disables sending while offline', async () => {
  const app = await renderEditor();
  await openReviewStep();

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the contact takes the open role of a template, with its fields', async () => {
  const template = {
    id: AGREEMENT_ID,
    title: 'Waiver',
    fileRef: FILE_ID,
    message: 'Welcome',
    expiryDays: 7,
    openRoleCount: 1,
    roles: [{ id: SIGNATURE_FIELD.signerId, member: null }],
    fields: [SIGNATURE_FIELD],
    createdAt: INSTANT,
  };
  const app = await renderEditor(
    { agreements_get_template: template },
    `templateId=${template.id}`,
  );

  await pressButtons('Next', 'Next', 'Send');

  expect(app.getInputs('agreements_create')).toMatchObject([
    {
      message: 'Welcome',
      expiryDays: 7,
      signers: [{ id: SIGNATURE_FIELD.signerId, name: 'Zoë Martin' }],
      fields: [SIGNATURE_FIELD],
    },
  ]);
});

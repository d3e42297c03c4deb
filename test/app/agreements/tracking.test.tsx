import { screen } from '@testing-library/react-native';
import { CONSENT_WORDING } from '@worksprig/core/agreements';
import { FIXTURE_USER } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { AGREEMENT_ID, buildFixtures, buildSigner } from './fixtures';

const MEMBER_IDENTITY = { name: FIXTURE_USER.name, email: FIXTURE_USER.email };

const renderDetail = () =>
  renderApp(`agreements/${AGREEMENT_ID}`, { fixtures: buildFixtures() });
const renderDocument = signers =>
  renderApp(`agreements/${AGREEMENT_ID}/document`, {
    fixtures: buildFixtures({ signers }),
  });

test('an empty list leads to the upload', async () => {
  await renderApp('agreements');
  await screen.findByText('No agreements yet');

  await pressButton('New agreement');

  expect(
    await screen.findByRole('button', { name: 'Upload a PDF' }),
  ).toBeOnTheScreen();
});

test('reminds the current signer', async () => {
  const app = await renderDetail();

  await pressButton('Remind Ada Byron');

  expect(app.getInputs('agreements_remind')).toEqual([{ id: AGREEMENT_ID }]);
});

test('disables reminding while offline', async () => {
  const app = await renderDetail();
  const button = await screen.findByRole('button', {
    name: 'Remind Ada Byron',
  });

  await app.setConnected(false);

  expect(button).toBeDisabled();
});

test('corrects an address', async () => {
  const app = await renderDetail();
  await pressButton('Correct address of Ada Byron');
  await enterText('Email', 'ada@example.org');

  await pressButton('Send a new link');

  expect(app.getInputs('agreements_correct_signer')).toMatchObject([
    { signerId: buildSigner(1).id, email: 'ada@example.org' },
  ]);
});

test('voids only after a confirmation', async () => {
  const app = await renderDetail();
  await pressButton('More actions');
  await pressButton('Void');
  await enterText('Reason', 'Wrong rent');
  expect(app.getInputs('agreements_void')).toEqual([]);

  await pressButton('Void agreement');

  expect(app.getInputs('agreements_void')).toEqual([
    { id: AGREEMENT_ID, reason: 'Wrong rent' },
  ]);
});

test('offers no signing before the member’s turn', async () => {
  await renderDocument([buildSigner(1), buildSigner(2, MEMBER_IDENTITY)]);

  await screen.findByText('Page 1 of 2');

  expect(screen.queryByRole('button', { name: 'Add signature' })).toBeNull();
});

test('signing needs a signature and consent', async () => {
  const app = await renderDocument([buildSigner(1, MEMBER_IDENTITY)]);
  await pressButton('Add signature');

  await pressButton('Sign document');

  expect(screen.getByText('Draw or type your signature.')).toBeOnTheScreen();
  expect(
    screen.getByText('Agree to sign electronically to continue.'),
  ).toBeOnTheScreen();
  expect(app.getInputs('agreements_sign')).toEqual([]);
});

test('a typed signature starts as the member’s name', async () => {
  const app = await renderDocument([buildSigner(1, MEMBER_IDENTITY)]);
  await pressButton('Add signature');
  await pressButton('Type', 'radio');
  await pressButton(CONSENT_WORDING, 'checkbox');

  await pressButton('Sign document');

  expect(app.getInputs('agreements_sign')).toMatchObject([
    { signature: { text: FIXTURE_USER.name } },
  ]);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FIXTURE_CAMPAIGN } from '../../../dev/app/campaignFixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const { id, bodyBlocks } = FIXTURE_CAMPAIGN;
const EDITOR_PATH = `campaigns/${id}/edit`;

function waitForSave(app, fields) {
  return waitFor(() =>
    expect(app.getInputs('campaigns_update').at(-1)).toMatchObject(fields),
  );
}

test('an edit saves by itself, with only the changed field', async () => {
  const app = await renderApp(EDITOR_PATH);

  await enterText('Subject', 'Summer timetable');

  expect(await screen.findByText('Draft · Saved')).toBeOnTheScreen();
  expect(app.getInputs('campaigns_update')).toEqual([
    { id, expectedRevision: 1, subject: 'Summer timetable' },
  ]);
});

test('leaving saves first', async () => {
  const app = await renderApp(EDITOR_PATH);
  await enterText('Subject', 'Summer timetable');

  await pressButton('Back');

  expect(app.getInputs('campaigns_update')).toHaveLength(1);
});

test('leaving offline with unsaved changes asks first', async () => {
  const app = await renderApp(EDITOR_PATH);
  await screen.findByLabelText('Subject');
  await app.setConnected(false);
  await enterText('Subject', 'Summer timetable');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a conflicting edit offers the other version', async () => {
  const app = await renderApp(EDITOR_PATH);
  app.services.api.forceFailure('409');
  await enterText('Subject', 'Mine');

  await pressButton('Take theirs');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(
    'Spring timetable',
  );
});

test('a block moves down', async () => {
  const app = await renderApp(EDITOR_PATH);

  await pressButton('Move heading down');

  await waitForSave(app, { bodyBlocks: [bodyBlocks[1], bodyBlocks[0]] });
});

test('the toolbar formats the selected words', async () => {
  await renderApp(EDITOR_PATH);
  await pressButton('Edit text');
  await act(async () =>
    fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 9 } },
    }),
  );

  await pressButton('Bold');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue(
    'Three **new** classes',
  );
});

test('a custom field is inserted as a merge tag with its fallback', async () => {
  await renderApp(EDITOR_PATH, {
    fixtures: { contacts_list_fields: { items: [{ name: 'Company' }] } },
  });

  await pressButton('Personalise');
  await pressButton('Contact detail: First name');
  await pressButton('Company');
  await enterText('If it’s missing, write', 'your team');
  await pressButton('Insert');

  expect(screen.getByLabelText('Preview text')).toHaveDisplayValue(
    '{{Company|your team}}',
  );
});

test('an incomplete block stops the review and says what it lacks', async () => {
  await renderApp(EDITOR_PATH);
  await pressButton('Add button');

  await pressButton('Review and send');

  expect(await screen.findByText('Give the button a link.')).toBeOnTheScreen();
  expect(
    screen.getByText('Not ready to send. Give the button a label.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Recipients')).toBeNull();
});

test('a new campaign starts with the given image', async () => {
  const fileId = '00000000-0000-4000-8000-000000000f01';
  const app = await renderApp(`campaigns/new?imageFileId=${fileId}`);

  await pressButton('Newsletter');

  const [input] = app.getInputs('campaigns_create');
  expect(input.bodyBlocks[0]).toMatchObject({ type: 'image', fileId });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { FIXTURE_CONTACT, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const { id, createdAt } = FIXTURE_CONTACT;

const fixtures = {
  contacts_list_tags: { items: [{ tag: 'vip', count: 4 }] },
  contacts_list_fields: { items: [{ name: 'City' }] },
  segments_count: ({ rules }) =>
    rules.length === 0
      ? { total: 10, mailable: 8 }
      : { total: 4, mailable: 3, sample: [FIXTURE_CONTACT] },
  segments_create: input => ({
    ...input,
    id,
    workspaceId: FIXTURE_WORKSPACE.id,
    createdAt,
  }),
};

async function pickOption(label, value) {
  const picker = await screen.findByLabelText(label);
  await act(async () => fireEvent(picker, 'change', value));
}

async function renderSegmentWithRule() {
  const app = await renderApp('segments/new', { fixtures });
  await enterText('Name', 'Regulars');
  await pressButton('Add a rule');
  return app;
}

test('the live count and the sample follow the rules', async () => {
  await renderSegmentWithRule();
  await screen.findByText('10 matching · 8 mailable');

  await pickOption('Rule 1 value', 'vip');

  expect(await screen.findByText('4 matching · 3 mailable')).toBeOnTheScreen();
  expect(screen.getByText('Zoë Martin')).toBeOnTheScreen();
});

test('a rule without a value blocks saving', async () => {
  const app = await renderSegmentWithRule();

  await pressButton('Save');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(app.getInputs('segments_create')).toEqual([]);
});

test('a segment of any rule saves a custom field rule and a date rule', async () => {
  const app = await renderSegmentWithRule();
  await pickOption('Rule 1 field', 'custom:City');
  await enterText('Rule 1 value', 'Bath');
  await pressButton('Add a rule');
  await pickOption('Rule 2 field', 'createdAt');
  await pickOption('Rule 2 condition', 'after');
  await pickOption('Rule 2 value', new Date(2027, 5, 15));
  await pressButton('Any rule', 'radio');

  await pressButton('Save');

  expect(app.getInputs('segments_create')).toEqual([
    {
      name: 'Regulars',
      match: 'any',
      rules: [
        { field: 'custom', name: 'City', op: 'equals', value: 'Bath' },
        { field: 'createdAt', op: 'after', value: '2027-06-15' },
      ],
    },
  ]);
});

test.each([
  ['one campaign', id, id],
  ['any campaign', '', undefined],
])(
  'an activity rule saves %s',
  async (_description, pickedValue, expectedValue) => {
    const app = await renderSegmentWithRule();
    await pickOption('Rule 1 field', 'opened');
    await pickOption('Rule 1 value', pickedValue);

    await pressButton('Save');

    expect(app.getInputs('segments_create')[0].rules).toEqual([
      { field: 'opened', op: 'has', value: expectedValue },
    ]);
  },
);

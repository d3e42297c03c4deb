import { screen } from '@testing-library/react-native';
import { buildFixturePage, FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { buildHomeFixture } from '../../../dev/app/homeFixtures';
import { buildEvent, buildId, buildRange, MONDAY } from '../calendar/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

const SHIFT = {
  id: buildId(2),
  rotaName: 'Front desk',
  ...buildRange('14:00', '18:00'),
  status: 'assigned',
};
const FOLLOW_UP = {
  id: buildId(3),
  contactId: FIXTURE_CONTACT.id,
  contactName: 'Zoë Martin',
  note: 'Send the quote',
  dueAt: SHIFT.start,
  isOverdue: true,
};
const APPROVAL = {
  id: buildId(4),
  runId: buildId(5),
  title: 'Tag 42 contacts',
  requesterName: 'Sam Okafor',
};
const BUSY_DAY = {
  balance: 1240,
  focusStreak: 6,
  events: [buildEvent({ id: buildId(1), title: 'Intro call' })],
  shifts: [SHIFT],
  followUps: { count: 3, items: [FOLLOW_UP] },
  approvals: { count: 1, items: [APPROVAL] },
};

function renderHome(fields, fixtures = {}) {
  return renderApp('home', {
    fixtures: { home_get: buildHomeFixture(fields), ...fixtures },
  });
}

test('Home shows its four figures', async () => {
  await renderHome(BUSY_DAY);

  const expectedValues = {
    Credits: '1,240',
    Approvals: '1',
    'Follow-ups': '3',
    'Focus streak': '6 days',
  };
  await screen.findByText('Intro call');
  for (const [name, value] of Object.entries(expectedValues)) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(
      name + value,
    );
  }
});

test.each([
  [/Intro call/, 'events_get', { id: buildId(1), occurrenceDate: MONDAY }],
  [/Front desk/, 'shifts_get', { id: SHIFT.id }],
  [/Send the quote/, 'follow_ups_get', { id: FOLLOW_UP.id }],
  [/Tag 42 contacts/, 'agent_runs_get_conversation', { id: APPROVAL.runId }],
])(
  'the row %s opens its record',
  async (name, operationName, expectedInput) => {
    const app = await renderHome(BUSY_DAY);

    await pressButton(name);

    expect(app.getInputs(operationName)).toContainEqual(expectedInput);
  },
);

test('the owner can reassign a declined shift', async () => {
  const shift = {
    ...SHIFT,
    status: 'declined',
    memberId: null,
    durationMin: 240,
    hasClash: false,
    createdAt: SHIFT.start,
  };
  await renderHome(
    { openShifts: [shift] },
    {
      shifts_list: ({ status }) =>
        status === 'declined' ? buildFixturePage(shift) : buildFixturePage(),
    },
  );

  expect(
    await screen.findByRole('button', { name: 'Reassign' }),
  ).toBeOnTheScreen();
});

test('a first step opens the screen where it is done', async () => {
  await renderHome({ firstSteps: [{ name: 'contacts', isDone: false }] });

  await pressButton(/Bring in your contacts/);

  expect(await screen.findByText('Zoë Martin')).toBeOnTheScreen();
});

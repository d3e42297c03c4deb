import { screen } from '@testing-library/react-native';
import {
  buildFixturePage,
  FIXTURE_CONTACT,
  FIXTURE_USER,
} from '../../../dev/app/fixtures';
import { getDuePeriod } from '../../../src/components/contacts/followUps/duePeriods';
import { pressButton, renderApp } from '../support/renderApp';

const OVERDUE_FOLLOW_UP = {
  id: '20000000-0000-4000-8000-000000000001',
  contactId: FIXTURE_CONTACT.id,
  contactName: 'Zoë Martin',
  assigneeId: FIXTURE_USER.id,
  dueAt: '2001-01-01T09:00:00.000Z',
  note: 'Send the quote',
  done: false,
  createdAt: FIXTURE_CONTACT.createdAt,
};
const LATER_FOLLOW_UP = {
  ...OVERDUE_FOLLOW_UP,
  id: 'later',
  dueAt: '2199-01-01T09:00:00.000Z',
  note: 'Renewal',
};

const fixtures = {
  follow_ups_list: buildFixturePage(OVERDUE_FOLLOW_UP, LATER_FOLLOW_UP),
  follow_ups_get: OVERDUE_FOLLOW_UP,
  follow_ups_update: OVERDUE_FOLLOW_UP,
};

test('the list has a heading for each due period in use', async () => {
  await renderApp('follow-ups', { fixtures });

  const headings = await screen.findAllByRole('heading', {
    name: /^(Overdue|Today|Later)$/,
  });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Overdue',
    'Later',
  ]);
});

test('the checkbox marks a follow-up as done', async () => {
  const app = await renderApp('follow-ups', { fixtures });

  await pressButton('Done: Send the quote', 'checkbox');

  expect(app.getInputs('follow_ups_update')).toEqual([
    { id: OVERDUE_FOLLOW_UP.id, done: true },
  ]);
});

test('a link to a follow-up opens its form', async () => {
  await renderApp(`follow-ups/${OVERDUE_FOLLOW_UP.id}`, { fixtures });

  expect(await screen.findByDisplayValue('Send the quote')).toBeOnTheScreen();
});

test.each([
  ['2027-06-23T23:59', 'later'],
  ['2027-06-24T00:00', 'today'],
  ['2027-06-24T23:59', 'today'],
  ['2027-06-25T00:00', 'overdue'],
])(
  'at %s device time, a follow-up due on 24 June is in the period %s',
  (now, expectedPeriod) => {
    jest.useFakeTimers({ now: new Date(now) });
    const period = getDuePeriod({
      dueAt: new Date('2027-06-24T09:00').toISOString(),
    });
    jest.useRealTimers();

    expect(period).toBe(expectedPeriod);
  },
);

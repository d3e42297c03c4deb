import { screen } from '@testing-library/react-native';
import { buildFixturePage, FIXTURE_MEMBER } from '../../../dev/app/fixtures';
import { addDays, getLocalInstant } from '../../../src/utils/calendarDates';
import {
  buildId,
  buildRange,
  MONDAY,
  pickDateTime,
} from '../calendar/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

const OWNER = FIXTURE_MEMBER;
const SAM = {
  ...OWNER,
  id: buildId(100),
  userId: buildId(100),
  name: 'Sam Okafor',
  role: 'member',
};
const ROTA_PATH = `calendar?view=rota&date=${MONDAY}`;
const NEW_SHIFT_PATH = `shifts/new?date=${MONDAY}&memberId=${SAM.id}&rotaName=Cleaning`;

function buildShift(fields = {}) {
  return {
    id: buildId(1),
    rotaName: 'Front desk',
    memberId: SAM.id,
    ...buildRange('09:00', '13:30'),
    status: 'assigned',
    durationMin: 270,
    hasClash: false,
    createdAt: OWNER.createdAt,
    ...fields,
  };
}

function renderWithShifts(path, ...shifts) {
  return renderApp(path, {
    fixtures: {
      members_list: buildFixturePage(OWNER, SAM),
      shifts_list: ({ status, memberId }) =>
        buildFixturePage(
          ...shifts.filter(
            shift =>
              (!status || shift.status === status) &&
              (!memberId || shift.memberId === memberId),
          ),
        ),
      shifts_accept: buildShift(),
      shifts_update: buildShift(),
    },
  });
}

test('the week’s total leaves out unfilled shifts', async () => {
  await renderWithShifts(
    ROTA_PATH,
    buildShift(),
    buildShift({ id: buildId(2), status: 'declined' }),
  );

  expect(await screen.findByText('2 shifts · 4.5 h filled')).toBeOnTheScreen();
});

test('a member accepts their own shift from the rota', async () => {
  const app = await renderWithShifts(
    ROTA_PATH,
    buildShift({ memberId: OWNER.id }),
  );

  await pressButton('Accept');

  expect(app.getInputs('shifts_accept')).toEqual([{ id: buildId(1) }]);
});

test('the owner reassigns an unfilled shift', async () => {
  const app = await renderWithShifts(
    ROTA_PATH,
    buildShift({ status: 'declined' }),
  );

  await pressButton('Reassign');
  await pressButton(/^Maya Lindqvist/);

  expect(app.getInputs('shifts_update')).toEqual([
    { id: buildId(1), memberId: OWNER.id },
  ]);
});

test('the form warns of a clash before saving', async () => {
  await renderWithShifts(NEW_SHIFT_PATH, buildShift());

  expect(
    await screen.findByText(
      'Clashes with Front desk, Mon 17 Jun, 09:00–13:30.',
    ),
  ).toBeOnTheScreen();
});

test('an end earlier than the start makes an overnight shift', async () => {
  const app = await renderWithShifts(NEW_SHIFT_PATH);

  await pickDateTime('Start', '22:00');
  await pickDateTime('End', '06:00');
  await pressButton('Assign');

  expect(app.getInputs('shifts_create_batch')[0].shifts).toMatchObject([
    {
      start: getLocalInstant(MONDAY, '22:00'),
      end: getLocalInstant(addDays(MONDAY, 1), '06:00'),
    },
  ]);
});

test('several days are assigned in one request', async () => {
  const app = await renderWithShifts(NEW_SHIFT_PATH);

  await pressButton('Wed 19');
  await pressButton('Assign');

  expect(app.getInputs('shifts_create_batch')).toMatchObject([
    {
      shifts: [
        buildRange('09:00', '17:00'),
        buildRange('09:00', '17:00', addDays(MONDAY, 2)),
      ],
    },
  ]);
});

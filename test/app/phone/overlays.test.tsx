import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { waitForSheetDismissal } from '../../../phone/waitForSheetDismissal';
import {
  Button,
  ConfirmProvider,
  Sheet,
  showErrorToast,
  showToast,
  ToastHost,
  useConfirm,
} from '../../../src/components/ui';
import { IsScreenFocusedContext } from '../../../src/context/IsScreenFocusedContext';
import { ServicesContext } from '../../../src/context/ServicesContext';

const IOS_SERVICES = { IconGlyph: () => null, waitForSheetDismissal };
const DISMISSAL_DELAY_MS = 150;

function Providers({ children }) {
  return (
    <ServicesContext value={IOS_SERVICES}>
      <ConfirmProvider>{children}</ConfirmProvider>
      <ToastHost />
    </ServicesContext>
  );
}

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  const options = { title: 'Delete it?', message: '', confirmLabel: 'Yes' };
  return (
    <Button label="Delete" onPress={() => confirm(options).then(onAnswer)} />
  );
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A modal that has just mounted is presented in a second render.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function renderOverlay(element) {
  render(element, { wrapper: Providers });
  await advanceTime(0);
}

async function rerenderOverlay(element) {
  screen.rerender(element);
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  // Drains the dismissals of the test's last sheets, which would delay the next test's.
  await act(() => jest.runAllTimersAsync());
  jest.useRealTimers();
});

test('a sheet that replaces another is presented after the dismissal', async () => {
  await renderOverlay(<Sheet key="menu" title="Menu" />);

  await rerenderOverlay(<Sheet key="rename" title="Rename" />);
  expect(screen.queryByText('Rename')).toBeNull();

  await advanceTime(DISMISSAL_DELAY_MS);
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

test('a confirmation resolves after its dialog is dismissed', async () => {
  const onAnswer = jest.fn();
  await renderOverlay(<DeleteButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await advanceTime(0);

  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
  await advanceTime(0);
  expect(onAnswer).not.toHaveBeenCalled();

  await advanceTime(DISMISSAL_DELAY_MS);
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('nested sheets hide from the top down when their screen loses the focus', async () => {
  const buildScreen = isFocused => (
    <IsScreenFocusedContext value={isFocused}>
      <Sheet title="Outer">
        <Sheet title="Inner" />
      </Sheet>
    </IsScreenFocusedContext>
  );
  const listTitles = () =>
    screen.queryAllByRole('heading').map(heading => heading.props.children);
  await renderOverlay(buildScreen(true));
  expect(listTitles()).toEqual(['Outer', 'Inner']);

  await rerenderOverlay(buildScreen(false));
  expect(listTitles()).toEqual(['Outer']);

  await advanceTime(DISMISSAL_DELAY_MS);
  expect(listTitles()).toEqual([]);
});

test('a toast shows inside an open sheet', async () => {
  await renderOverlay(<Sheet title="Export" />);

  act(() => showErrorToast('Export failed'));

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Export failed'),
  ).toBeOnTheScreen();
});

test('a toast stays when its sheet closes', async () => {
  await renderOverlay(<Sheet title="Profile" />);
  act(() => showToast('Profile saved'));

  await rerenderOverlay(<></>);

  expect(screen.getByText('Profile saved')).toBeOnTheScreen();
});

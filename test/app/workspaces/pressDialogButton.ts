import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { flushUpdates } from '../support/renderApp';

/** For a confirmation whose button has the same name as the one that opened it. */
export async function pressDialogButton(dialogTitle, name) {
  const dialog = await screen.findByLabelText(dialogTitle);
  await act(async () =>
    fireEvent.press(within(dialog).getByRole('button', { name })),
  );
  await flushUpdates();
}

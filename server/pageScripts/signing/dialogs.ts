import { getElement } from './dom';

/** Returns a message to show in the dialog, which then stays open. */
type SubmitHandler = () => string | undefined | Promise<string | undefined>;

export function bindDialog(
  dialog: HTMLDialogElement,
  onSubmit: SubmitHandler,
): void {
  const errorNotice = getElement('.alert', dialog);
  const submitButton = getElement<HTMLButtonElement>('[type=submit]', dialog);

  function showError(message = '') {
    errorNotice.textContent = message;
    errorNotice.hidden = !message;
  }

  getElement('.cancel', dialog).addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => showError());
  dialog.addEventListener('input', () => showError());
  dialog.addEventListener('submit', async event => {
    event.preventDefault();
    submitButton.disabled = true;
    showError(await onSubmit());
    submitButton.disabled = false;
  });
}

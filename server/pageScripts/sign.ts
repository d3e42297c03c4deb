import type { Signature } from '@worksprig/core/agreements';
import { bindDialog } from './signing/dialogs';
import { getElement } from './signing/dom';
import {
  fillDateFields,
  readFields,
  setFieldValue,
  type PageField,
} from './signing/fields';
import { startGuide } from './signing/guide';
import { bindSignatureDialog } from './signing/signatureDialog';

const INTERACTION_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'scroll'];

const getDialog = (name: string) =>
  getElement<HTMLDialogElement>(`#${name}-dialog`);

const root = getElement('#signing');
const textInput = getElement<HTMLInputElement>('input', getDialog('text'));
const fields = readFields();
const adoptedSignatures: { signature?: Signature; initials?: Signature } = {};
// A retry with the same body reuses its key, so a lost response still ends in the confirmation.
const idempotencyKeys = new Map<string, string>();
let editedField: PageField | undefined;

const advanceGuide = startGuide({
  fields,
  onEditField: editField,
  onFinish: () => getDialog('finish').showModal(),
});

/** Returns the message to show when the request fails. */
async function postAction(
  pathSuffix: string,
  input: object,
): Promise<string | undefined> {
  const body = JSON.stringify(input);
  const idempotencyKey = idempotencyKeys.get(body) ?? crypto.randomUUID();
  idempotencyKeys.set(body, idempotencyKey);
  try {
    const response = await fetch(`${root.dataset.path}${pathSuffix}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body,
    });
    return response.ok ? undefined : (await response.json()).detail;
  } catch {
    return 'We couldn’t reach the server. Check your connection and try again.';
  }
}

async function submitDecision(
  pathSuffix: string,
  input: object,
  outcomeSelector: string,
): Promise<string | undefined> {
  const errorMessage = await postAction(pathSuffix, input);
  if (!errorMessage) {
    const outcome = getElement(outcomeSelector);
    root.remove();
    outcome.hidden = false;
    outcome.focus();
  }
  return errorMessage;
}

function saveEditedField(value: NonNullable<PageField['value']>): void {
  if (editedField) {
    setFieldValue(editedField, value);
    advanceGuide();
  }
}

function editField(field: PageField): void {
  editedField = field;
  if (field.kind === 'checkbox') {
    saveEditedField(!field.value);
  } else if (field.kind === 'text') {
    getElement('label', getDialog('text')).textContent = field.label;
    textInput.value = typeof field.value === 'string' ? field.value : '';
    getDialog('text').showModal();
  } else {
    const adoptedSignature = adoptedSignatures[field.kind];
    if (adoptedSignature && !field.value) {
      saveEditedField(adoptedSignature);
    } else {
      getDialog(field.kind).showModal();
    }
  }
}

/** Mail scanners load pages and run their scripts, so only an interaction counts as a view. */
function reportFirstInteraction(): void {
  const controller = new AbortController();
  const reportView = () => {
    controller.abort();
    postAction('/view', {});
  };
  for (const eventName of INTERACTION_EVENTS) {
    addEventListener(eventName, reportView, { signal: controller.signal });
  }
}

for (const kind of ['signature', 'initials'] as const) {
  bindSignatureDialog(getDialog(kind), signature => {
    adoptedSignatures[kind] = signature;
    fields
      .filter(field => field.kind === kind && field.value)
      .forEach(field => setFieldValue(field, signature));
    saveEditedField(signature);
  });
}

bindDialog(getDialog('text'), () => {
  const text = textInput.value.trim();
  if (!text && editedField?.isRequired) {
    return 'This is required.';
  }
  getDialog('text').close();
  saveEditedField(text);
  return undefined;
});

bindDialog(getDialog('finish'), () => {
  const inputFields = fields.filter(
    ({ kind }) => kind === 'text' || kind === 'checkbox',
  );
  const submission = {
    ...adoptedSignatures,
    consent: getElement<HTMLInputElement>('[name=consent]').checked,
    values: Object.fromEntries(inputFields.map(({ id, value }) => [id, value])),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  return submitDecision('', submission, '#signed');
});

bindDialog(getDialog('decline'), () => {
  const reason = getElement<HTMLTextAreaElement>('[name=reason]').value;
  return submitDecision('/decline', { reason }, '#declined');
});

getElement('#open-decline').addEventListener('click', () =>
  getDialog('decline').showModal(),
);
getElement('#zoom').addEventListener('click', () => {
  const scrollFraction = scrollY / document.body.scrollHeight;
  const isZoomed = getElement('#document').classList.toggle('zoomed');
  getElement('#zoom').setAttribute('aria-pressed', String(isZoomed));
  scrollTo({
    top: scrollFraction * document.body.scrollHeight,
    behavior: 'instant',
  });
});
for (const field of fields) {
  field.element.addEventListener('click', () => editField(field));
}
addEventListener('beforeunload', event => {
  if (root.isConnected && fields.some(field => field.value)) {
    event.preventDefault();
  }
});
fillDateFields();
reportFirstInteraction();

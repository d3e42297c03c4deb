import { getElement } from './dom';
import type { PageField } from './fields';

const ACTION_LABELS: Record<PageField['kind'], string> = {
  signature: 'Sign',
  initials: 'Initial',
  text: 'Fill in',
  checkbox: 'Tick',
};

interface GuideOptions {
  fields: PageField[];
  onEditField(field: PageField): void;
  onFinish(): void;
}

/** Drives the bar that leads from field to field. Returns the function that moves to the next one. */
export function startGuide({
  fields,
  onEditField,
  onFinish,
}: GuideOptions): () => void {
  const advanceButton = getElement('#advance');
  const skipButton = getElement('#skip');
  let currentField: PageField | undefined;
  let runAction = advanceToNextField;

  function showStep(
    title: string,
    hint: string,
    actionLabel: string,
    action: () => void,
  ) {
    getElement('#guide-title').textContent = title;
    getElement('#guide-hint').textContent = hint;
    advanceButton.textContent = actionLabel;
    runAction = action;
  }

  function advanceToNextField() {
    const field = fields.find(({ value, isSkipped }) => !value && !isSkipped);
    currentField?.element.classList.remove('current');
    currentField = field;
    skipButton.hidden = !field || field.isRequired;
    advanceButton.focus({ preventScroll: true });
    if (!field) {
      showStep('All filled in', 'Not signed yet', 'Finish', onFinish);
      return;
    }
    field.element.classList.add('current');
    field.element.scrollIntoView({ block: 'center', inline: 'center' });
    const hint = `Field ${fields.indexOf(field) + 1} of ${fields.length}`;
    showStep(field.label, hint, ACTION_LABELS[field.kind], () =>
      onEditField(field),
    );
  }

  advanceButton.addEventListener('click', () => runAction());
  skipButton.addEventListener('click', () => {
    if (currentField) {
      currentField.isSkipped = true;
    }
    advanceToNextField();
  });
  showStep(
    'Read, then sign',
    fields.length === 1 ? '1 field for you' : `${fields.length} fields for you`,
    'Start',
    advanceToNextField,
  );
  return advanceToNextField;
}

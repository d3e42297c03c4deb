import {
  buildStrokePath,
  fitStrokes,
  type FieldKind,
  type Signature,
} from '@worksprig/core/agreements';
import { getElement } from './dom';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export interface PageField {
  element: HTMLButtonElement;
  id: string;
  kind: Exclude<FieldKind, 'date'>;
  label: string;
  isRequired: boolean;
  value?: Signature | string | boolean;
  isSkipped?: boolean;
}

/** The fields that the signer fills in, in document order. */
export function readFields(): PageField[] {
  return Array.from(
    document.querySelectorAll<HTMLButtonElement>('button.sign-field'),
    element => ({
      element,
      id: element.dataset.id ?? '',
      kind: element.dataset.kind as PageField['kind'],
      label: element.getAttribute('aria-label') ?? '',
      isRequired: element.dataset.required === 'true',
    }),
  );
}

function showText(content: HTMLElement, text: string): void {
  content.textContent = text;
  // The style sheet shrinks long text to fit its field.
  content.style.setProperty('--length', String(text.length));
}

function showSignature(content: HTMLElement, signature: Signature): void {
  content.classList.add('script');
  if ('text' in signature) {
    showText(content, signature.text);
    return;
  }
  const { width, height } = content.getBoundingClientRect();
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('class', 'ink');
  path.setAttribute(
    'd',
    buildStrokePath(fitStrokes(signature.strokes, { width, height })),
  );
  const drawing = document.createElementNS(SVG_NAMESPACE, 'svg');
  drawing.setAttribute('viewBox', `-2 -2 ${width + 4} ${height + 4}`);
  drawing.append(path);
  content.replaceChildren(drawing);
}

export function setFieldValue(
  field: PageField,
  value: NonNullable<PageField['value']>,
): void {
  const content = getElement('.field-content', field.element);
  field.value = value;
  field.isSkipped = !value && !field.isRequired;
  field.element.classList.toggle('filled', Boolean(value));
  if (typeof value === 'boolean') {
    field.element.setAttribute('aria-checked', String(value));
  } else if (typeof value === 'string') {
    showText(content, value || field.label);
  } else {
    showSignature(content, value);
  }
}

export function fillDateFields(): void {
  const today = new Date().toLocaleDateString('en-GB', { dateStyle: 'long' });
  for (const content of document.querySelectorAll<HTMLElement>(
    '[data-kind=date] .field-content',
  )) {
    showText(content, today);
  }
}

import {
  buildStrokePath,
  hasInk,
  type Point,
  type Signature,
  type Stroke,
} from '@worksprig/core/agreements';
import { bindDialog } from './dialogs';
import { getElement } from './dom';

/** Returns a function that reads the strokes drawn so far, in the pad's `viewBox` units. */
function bindPad(dialog: HTMLDialogElement): () => Stroke[] {
  const pad = getElement<SVGSVGElement>('.pad', dialog);
  let strokes: Stroke[] = [];

  function setStrokes(newStrokes: Stroke[]) {
    strokes = newStrokes;
    getElement('.ink', pad).setAttribute('d', buildStrokePath(strokes));
  }

  function getPoint(event: PointerEvent): Point {
    const { left, top, width, height } = pad.getBoundingClientRect();
    const scale = pad.viewBox.baseVal.width / width;
    const convertOffset = (offset: number, maximum: number) =>
      Number((Math.min(Math.max(offset, 0), maximum) * scale).toFixed(1));
    return [
      convertOffset(event.clientX - left, width),
      convertOffset(event.clientY - top, height),
    ];
  }

  pad.addEventListener('pointerdown', event => {
    if (event.isPrimary && event.button === 0) {
      event.preventDefault();
      pad.setPointerCapture(event.pointerId);
      setStrokes([...strokes, [getPoint(event)]]);
    }
  });
  pad.addEventListener('pointermove', event => {
    const currentStroke = strokes.at(-1);
    if (
      currentStroke &&
      event.isPrimary &&
      pad.hasPointerCapture(event.pointerId)
    ) {
      setStrokes([
        ...strokes.slice(0, -1),
        [...currentStroke, getPoint(event)],
      ]);
    }
  });
  getElement('.clear', dialog).addEventListener('click', () => setStrokes([]));
  return () => strokes;
}

export function bindSignatureDialog(
  dialog: HTMLDialogElement,
  onAdopt: (signature: Signature) => void,
): void {
  const getStrokes = bindPad(dialog);
  const drawOption = getElement<HTMLInputElement>('[value=draw]', dialog);
  const textInput = getElement<HTMLInputElement>('[name=text]', dialog);

  dialog.addEventListener('input', () => {
    getElement('.draw-panel', dialog).hidden = !drawOption.checked;
    getElement('.type-panel', dialog).hidden = drawOption.checked;
    getElement('.typed-preview', dialog).textContent = textInput.value;
  });

  bindDialog(dialog, () => {
    const strokes = getStrokes();
    const text = textInput.value.trim();
    if (drawOption.checked && !hasInk(strokes)) {
      return 'Draw in the box, or choose Type.';
    }
    if (!drawOption.checked && !text) {
      return 'Type in the box, or choose Draw.';
    }
    dialog.close();
    onAdopt(drawOption.checked ? { strokes } : { text });
    return undefined;
  });
}

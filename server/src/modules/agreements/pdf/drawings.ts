import {
  buildStrokePath,
  fitStrokes,
  INK_COLOR,
  measureStrokes,
  type Size,
  type Stroke,
} from '@worksprig/core/agreements';
import { drawLine } from '../../../platform/fonts';
import type { Canvas } from './canvas';
import type { Mark, Matrix } from './types';
import { measureText, wrapText } from './wrapText';

const TEXT_COLOR = '#111827';
const TEXT_STYLE = { fontSize: 12 };
const SCRIPT_STYLE = { fontName: 'Caveat-Regular', fontSize: 30 } as const;
const LINE_HEIGHT = 16;
const SIGNATURE_SIZE = { width: 180, height: 48 };
const PADDING = 3;
const SHRINK_FACTOR = 0.9;

/** A mark at its natural size. Drawings with the same `key` are identical, so a PDF stores one. */
export interface Drawing extends Size {
  key: unknown;
  maxScale?: number;
  isCentered?: boolean;
  draw(canvas: Canvas): void;
}

function strokePath(canvas: Canvas, path: string, lineWidth: number): void {
  canvas
    .path(path)
    .lineWidth(lineWidth)
    .lineCap('round')
    .lineJoin('round')
    .stroke(INK_COLOR);
}

const CHECK_DRAWING: Drawing = {
  key: 'check',
  width: 20,
  height: 20,
  isCentered: true,
  draw: canvas => strokePath(canvas, 'M4 10.5L8 15L16 5', 2.2),
};

function buildStrokesDrawing(strokes: Stroke[]): Drawing {
  const fittedStrokes = fitStrokes(strokes, SIGNATURE_SIZE);
  const { left, top, width, height } = measureStrokes(fittedStrokes);
  return {
    key: strokes,
    width: width + 2 * PADDING,
    height: height + 2 * PADDING,
    draw: canvas =>
      strokePath(
        canvas.translate(PADDING - left, PADDING - top),
        buildStrokePath(fittedStrokes),
        1.6,
      ),
  };
}

function buildScriptDrawing(text: string): Drawing {
  return {
    key: `script ${text}`,
    // Slanted glyphs overhang their advance width, so the right side has more padding.
    width: measureText(text, SCRIPT_STYLE) + 4 * PADDING,
    height: SIGNATURE_SIZE.height,
    draw: canvas =>
      drawLine(canvas.fillColor(INK_COLOR), text, {
        ...SCRIPT_STYLE,
        x: PADDING,
        baselineY: 32,
      }),
  };
}

/** Wraps at the largest font size whose lines all fit `field`, so that no text is cut off. */
function buildTextDrawing(text: string, field: Size): Drawing {
  const wrapAtScale = (scale: number) =>
    wrapText(text, field.width / scale - 2 * PADDING, TEXT_STYLE);
  let scale = Math.min(1, field.height / LINE_HEIGHT);
  let lines = wrapAtScale(scale);
  while (
    lines.length > 1 &&
    lines.length * LINE_HEIGHT * scale > field.height
  ) {
    scale *= SHRINK_FACTOR;
    lines = wrapAtScale(scale);
  }
  return {
    key: `text ${lines.join('\n')}`,
    width:
      Math.max(...lines.map(line => measureText(line, TEXT_STYLE))) +
      2 * PADDING,
    height: lines.length * LINE_HEIGHT,
    maxScale: 1,
    draw(canvas) {
      canvas.fillColor(TEXT_COLOR);
      lines.forEach((line, index) =>
        drawLine(canvas, line, {
          ...TEXT_STYLE,
          x: PADDING,
          baselineY: index * LINE_HEIGHT + TEXT_STYLE.fontSize,
        }),
      );
    },
  };
}

export function buildDrawing(mark: Mark, field: Size): Drawing {
  switch (mark.type) {
    case 'strokes':
      return buildStrokesDrawing(mark.strokes);
    case 'script':
      return buildScriptDrawing(mark.text);
    case 'text':
      return buildTextDrawing(mark.text, field);
    case 'check':
      return CHECK_DRAWING;
  }
}

/** Scales `drawing` into `field`. It is centred vertically, so the y axis may point either way. */
export function fitDrawing(
  { width, height, maxScale = Infinity, isCentered }: Drawing,
  field: Size,
): Matrix {
  const scale = Math.min(field.width / width, field.height / height, maxScale);
  const left = isCentered ? (field.width - width * scale) / 2 : 0;
  return [scale, 0, 0, scale, left, (field.height - height * scale) / 2];
}

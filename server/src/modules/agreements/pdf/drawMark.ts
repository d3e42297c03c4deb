import {
  buildStrokePath,
  fitStrokes,
  INK_COLOR,
  type Size,
  type Stroke,
} from '@worksprig/core/agreements';
import { drawLine, measureLine } from '../../../platform/fonts';
import { wrapText, type Canvas } from './canvas';
import type { Mark } from './types';

const TEXT_COLOR = '#111827';
const MAX_TEXT_SIZE = 12;
const LINE_HEIGHT = 1.3;
const SHRINK_FACTOR = 0.9;

function strokePath(canvas: Canvas, path: string, lineWidth: number): void {
  canvas
    .path(path)
    .lineWidth(lineWidth)
    .lineCap('round')
    .lineJoin('round')
    .stroke(INK_COLOR);
}

function drawStrokes(
  canvas: Canvas,
  strokes: Stroke[],
  { width, height }: Size,
): void {
  const lineWidth = Math.min(width, height) / 32;
  const padding = 2 * lineWidth;
  const fittedStrokes = fitStrokes(strokes, {
    width: width - 2 * padding,
    height: height - 2 * padding,
  });
  strokePath(
    canvas.translate(padding, padding),
    buildStrokePath(fittedStrokes),
    lineWidth,
  );
}

function drawCheck(canvas: Canvas, { width, height }: Size): void {
  const side = Math.min(width, height);
  canvas.translate((width - side) / 2, (height - side) / 2).scale(side / 20);
  strokePath(canvas, 'M4 10.5L8 15L16 5', 2.2);
}

function drawScript(
  canvas: Canvas,
  text: string,
  { width, height }: Size,
): void {
  const fontName = 'Caveat-Regular';
  const widthInEm = measureLine(text, { fontName, fontSize: 1 });
  // Slanted glyphs overhang their advance width, hence the extra 0.4 em.
  const fontSize = Math.min(height * 0.62, width / (widthInEm + 0.4));
  drawLine(canvas.fillColor(INK_COLOR), text, {
    fontName,
    fontSize,
    x: fontSize * 0.1,
    baselineY: height / 2 + fontSize * 0.28,
  });
}

/** Wraps, then shrinks, so that no text is cut off. */
function drawText(canvas: Canvas, text: string, { width, height }: Size): void {
  const padding = Math.min(2, width / 10);
  let fontSize = Math.min(MAX_TEXT_SIZE, height / LINE_HEIGHT, width / 2);
  let lines = wrapText(text, width - 2 * padding, { fontSize });
  while (lines.length > 1 && lines.length * fontSize * LINE_HEIGHT > height) {
    fontSize *= SHRINK_FACTOR;
    lines = wrapText(text, width - 2 * padding, { fontSize });
  }
  const top = (height - lines.length * fontSize * LINE_HEIGHT) / 2;
  canvas.fillColor(TEXT_COLOR);
  lines.forEach((line, index) =>
    drawLine(canvas, line, {
      fontSize,
      x: padding,
      baselineY: top + (index * LINE_HEIGHT + 1) * fontSize,
    }),
  );
}

/** Draws `mark` inside `size`, whose top left corner is the canvas's origin. */
export function drawMark(canvas: Canvas, mark: Mark, size: Size): void {
  canvas.save();
  switch (mark.type) {
    case 'strokes':
      drawStrokes(canvas, mark.strokes, size);
      break;
    case 'script':
      drawScript(canvas, mark.text, size);
      break;
    case 'text':
      drawText(canvas, mark.text, size);
      break;
    case 'check':
      drawCheck(canvas, size);
      break;
  }
  canvas.restore();
}

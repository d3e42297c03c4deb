import { ALIGNMENT_FRACTIONS, type FontName } from '@worksprig/core/designs';
import type PDFDocument from 'pdfkit';
import { splitIntoFontRuns, type FontRun } from './fontRuns';

const DEFAULT_FONT_NAME = 'Inter-Regular';

export interface LineStyle {
  fontSize: number;
  /** Defaults to Inter-Regular. Characters that it lacks come from fallback fonts. */
  fontName?: FontName;
}

export interface LinePosition {
  /** The left edge, centre or right edge of the line, as `align` says. */
  x: number;
  baselineY: number;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
}

function measureRun({ font, text }: FontRun, fontSize: number): number {
  return (font.layout(text).advanceWidth / font.unitsPerEm) * fontSize;
}

/** The width that `drawLine` gives `text`, in the units of `fontSize`. */
export function measureLine(text: string, style: LineStyle): number {
  const { fontSize, fontName = DEFAULT_FONT_NAME } = style;
  return splitIntoFontRuns(text, fontName).reduce(
    (width, run) => width + measureRun(run, fontSize),
    0,
  );
}

/** Draws one line of selectable text, in any mix of scripts, in the document's current fill colour. */
export function drawLine(
  document: typeof PDFDocument,
  text: string,
  options: LineStyle & LinePosition,
): void {
  const { x, align = 'left', fontName = DEFAULT_FONT_NAME } = options;
  const runs = splitIntoFontRuns(text, fontName);
  // Measuring costs as much as drawing, so it is done only where a position depends on it.
  let runX =
    align === 'left'
      ? x
      : x - measureLine(text, options) * ALIGNMENT_FRACTIONS[align];
  for (const run of runs) {
    // pdfkit accepts a parsed fontkit font, which its type declarations omit.
    document.font(
      run.font as unknown as PDFKit.Mixins.PDFFontSource,
      options.fontSize,
    );
    document.text(run.text, runX, options.baselineY, {
      lineBreak: false,
      baseline: 'alphabetic',
      // Without `features`, pdfkit lays out each word separately, always from left to right.
      features: [],
    });
    if (run !== runs.at(-1)) {
      runX += measureRun(run, options.fontSize);
    }
  }
}

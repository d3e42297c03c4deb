import { ALIGNMENT_FRACTIONS, type FontName } from '@worksprig/core/designs';
import type PDFDocument from 'pdfkit';
import { splitIntoFontRuns } from './fontRuns';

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

function layOutLine(
  text: string,
  { fontSize, fontName = 'Inter-Regular' }: LineStyle,
) {
  const runs = splitIntoFontRuns(text, fontName).map(run => ({
    ...run,
    width:
      (run.font.layout(run.text).advanceWidth / run.font.unitsPerEm) * fontSize,
  }));
  return { runs, width: runs.reduce((total, run) => total + run.width, 0) };
}

/** The width that `drawLine` gives `text`, in the units of `fontSize`. */
export function measureLine(text: string, style: LineStyle): number {
  return layOutLine(text, style).width;
}

/** Draws one line of selectable text, in any mix of scripts, in the document's current fill colour. */
export function drawLine(
  document: typeof PDFDocument,
  text: string,
  options: LineStyle & LinePosition,
): void {
  const { runs, width } = layOutLine(text, options);
  let runX = options.x - width * ALIGNMENT_FRACTIONS[options.align ?? 'left'];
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
    runX += run.width;
  }
}

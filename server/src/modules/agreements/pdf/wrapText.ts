import { LRUCache } from 'lru-cache';
import { measureLine, type LineStyle } from '../../../platform/fonts';

const graphemeSegmenter = new Intl.Segmenter();

// Shaping dominates the cost of completion, and the same words recur on every page.
const widthsInEm = new LRUCache<string, number>({
  max: 5000,
  memoMethod(key) {
    const { text, fontName } = JSON.parse(key);
    return measureLine(text, { fontName, fontSize: 1 });
  },
});

export function measureText(
  text: string,
  { fontName, fontSize }: LineStyle,
): number {
  return widthsInEm.memo(JSON.stringify({ text, fontName })) * fontSize;
}

/** Breaks at spaces, and between characters in a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  style: LineStyle,
): string[] {
  const pieces = text
    .replace(/\s+/g, ' ')
    .split(/( )/)
    .flatMap(word =>
      measureText(word, style) > maxWidth
        ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
        : word,
    );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const pieceWidth = measureText(piece, style);
    if (line && piece.trim() && lineWidth + pieceWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += pieceWidth;
  }
  return [...lines, line];
}

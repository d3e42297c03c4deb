import { getFontName, type FontName } from './fonts';
import type { TextLayer } from './layerSchemas';
import { measureText } from './textMeasurement';

// A line may break after spaces, a hyphen or a dash, and around a CJK character with its punctuation.
const SEGMENT_PATTERN =
  /[\u3040-\u9FFF][、。，！？：；）」』]* *|[^ \-–—\u3040-\u9FFF]+[-–—]* *|[-–—]+ *| +/g;
const GRAPHEME_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

export interface WrappedLine {
  text: string;
  fontName: FontName;
}

function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const isWiderThan = (text: string, width: number) =>
    text.trim() !== '' && measureWidth(text.trimEnd()) > width;
  const segments = (paragraph.match(SEGMENT_PATTERN) ?? []).flatMap(segment =>
    isWiderThan(segment, maxWidth)
      ? (segment.match(GRAPHEME_PATTERN) ?? [])
      : segment,
  );

  const lines: string[] = [];
  let line = '';
  let remainingWidth = maxWidth;
  for (const segment of segments) {
    if (line !== '' && isWiderThan(segment, remainingWidth)) {
      lines.push(line);
      line = '';
      remainingWidth = maxWidth;
    }
    line += segment;
    remainingWidth -= measureWidth(segment);
  }
  return [...lines, line].map(text => text.trimEnd());
}

export function wrapText({ w, props }: TextLayer): WrappedLine[] {
  return props.text
    .replace(/\t/g, ' ')
    .split(/\r\n?|\n/)
    .flatMap(paragraph => {
      const fontName = getFontName(props, paragraph);
      const lines = wrapParagraph(paragraph, w, text =>
        measureText(text, fontName, props.fontSize),
      );
      return lines.map(text => ({ text, fontName }));
    });
}

export function getTextHeight(layer: TextLayer): number {
  return wrapText(layer).length * layer.props.fontSize * layer.props.lineHeight;
}

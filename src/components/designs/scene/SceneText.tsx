import {
  ALIGNMENT_FRACTIONS,
  measureText,
  type TextContent,
} from '@worksprig/core/designs';
import { Platform } from 'react-native';
import { Text as SvgText, TSpan } from 'react-native-svg';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;
// Hebrew, Arabic, and the Indic and South-East Asian scripts.
const COMPLEX_SCRIPT_PATTERN = /[\u0590-\u109F]/;
const NO_BREAK_SPACE = '\u00A0';

/** The line takes its direction from its own first letter, while its anchor stays left to right. */
function isolateDirection(text: string): string {
  return `\u200E\u2068${text}\u2069`;
}

/** SVG collapses leading and repeated spaces. */
function preserveSpaces(text: string): string {
  return text.replace(/^ +| {2,}/g, spaces =>
    NO_BREAK_SPACE.repeat(spaces.length),
  );
}

export function SceneText({
  content,
  opacity,
}: {
  content: TextContent;
  opacity: number;
}) {
  const { lines, x, align, fontSize, color } = content;
  return lines.map(({ text, fontName, baselineY }) => {
    const hasComplexScript = COMPLEX_SCRIPT_PATTERN.test(text);
    // On Android, react-native-svg draws one character at a time, which leaves Arabic unjoined.
    // With `inlineSize` it uses the system's text layout, in a box that starts at `x`.
    // Twice the measured width keeps the system from wrapping the line again.
    const inlineSize =
      hasComplexScript && Platform.OS === 'android'
        ? 2 * measureText(text, fontName, fontSize)
        : 0;
    return (
      <SvgText
        key={baselineY}
        x={x - inlineSize * ALIGNMENT_FRACTIONS[align]}
        y={baselineY}
        fontFamily={`${fontName}, sans-serif`}
        fontSize={fontSize}
        textAnchor={TEXT_ANCHORS[align]}
        fill={color}
        fillOpacity={opacity}
      >
        <TSpan {...(inlineSize > 0 && { inlineSize })}>
          {preserveSpaces(hasComplexScript ? isolateDirection(text) : text)}
        </TSpan>
      </SvgText>
    );
  });
}

import {
  ALIGNMENT_FRACTIONS,
  measureText,
  type TextContent,
} from '@worksprig/core/designs';
import { Platform } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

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

/**
 * On Android, react-native-svg draws one character at a time, which leaves Arabic unjoined.
 * With `inlineSize` it uses the system's text layout, in a box whose left edge is `x`.
 */
function getAndroidLayoutProps(
  { x, align, fontSize }: TextContent,
  line: TextContent['lines'][number],
) {
  // Twice the width, so that the system never wraps the line again.
  const inlineSize = 2 * measureText(line.text, line.fontName, fontSize);
  return { inlineSize, x: x - inlineSize * ALIGNMENT_FRACTIONS[align] };
}

export function SceneText({
  content,
  opacity,
}: {
  content: TextContent;
  opacity: number;
}) {
  return content.lines.map(line => {
    const hasComplexScript = COMPLEX_SCRIPT_PATTERN.test(line.text);
    const text = preserveSpaces(line.text);
    return (
      <SvgText
        key={line.baselineY}
        x={content.x}
        y={line.baselineY}
        fontFamily={`${line.fontName}, sans-serif`}
        fontSize={content.fontSize}
        textAnchor={TEXT_ANCHORS[content.align]}
        fill={content.color}
        fillOpacity={opacity}
        {...(hasComplexScript &&
          Platform.OS === 'android' &&
          getAndroidLayoutProps(content, line))}
      >
        {hasComplexScript ? isolateDirection(text) : text}
      </SvgText>
    );
  });
}

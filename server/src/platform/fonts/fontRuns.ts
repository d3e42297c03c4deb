import type { FontName } from '@worksprig/core/designs';
import createBidi from 'bidi-js';
import type { Font } from 'fontkit';
import { selectFont } from './fontFiles';

const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

/** Text that fontkit lays out correctly in one call. */
export interface FontRun {
  font: Font;
  text: string;
}

interface LogicalRun {
  font: Font;
  /** The bidi embedding level; odd is right to left. */
  level: number;
  startIndex: number;
  graphemes: string[];
}

/** fontkit derives direction from the script, which is wrong for Arabic digits and for punctuation between right-to-left words. */
function getLayoutText({ level, graphemes }: LogicalRun): string {
  const text = graphemes.join('');
  const isRightToLeft = level % 2 === 1;
  return isRightToLeft === RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text)
    ? text
    : graphemes.toReversed().join('');
}

/** Splits one line by font and direction, and returns the runs from left to right. */
export function splitIntoFontRuns(line: string, fontName: FontName): FontRun[] {
  const text = line.normalize().replace(/\p{Cc}/gu, ' ');
  const embedding = bidi.getEmbeddingLevels(text);
  const mirroredCharacters = bidi.getMirroredCharactersMap(
    text,
    embedding.levels,
  );

  const runs: LogicalRun[] = [];
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    const grapheme = mirroredCharacters.get(index) ?? segment;
    const font = selectFont(fontName, grapheme.codePointAt(0)!);
    const level = embedding.levels[index]!;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font && lastRun.level === level) {
      lastRun.graphemes.push(grapheme);
    } else {
      runs.push({ font, level, startIndex: index, graphemes: [grapheme] });
    }
  }

  const runsByStartIndex = new Map(runs.map(run => [run.startIndex, run]));
  return bidi
    .getReorderedIndices(text, embedding)
    .flatMap(index => runsByStartIndex.get(index) ?? [])
    .map(run => ({ font: run.font, text: getLayoutText(run) }));
}

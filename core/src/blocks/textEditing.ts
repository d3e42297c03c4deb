import { LIST_MARKER_PATTERN } from './richText';

/** A text and its selected range. The toolbar's commands map one to the next. */
export interface TextSelection {
  text: string;
  start: number;
  end: number;
}

const STYLE_MARKERS = { bold: '**', italic: '_' };
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}'’]/u;

function replaceSelection(
  { text, start, end }: TextSelection,
  replacement: string,
): TextSelection {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    start,
    end: start + replacement.length,
  };
}

function expandSelection(
  { text, start, end }: TextSelection,
  characterPattern: RegExp,
): TextSelection {
  while (characterPattern.test(text.charAt(start - 1))) {
    start--;
  }
  while (characterPattern.test(text.charAt(end))) {
    end++;
  }
  return { text, start, end };
}

export function getSelectedText({ text, start, end }: TextSelection): string {
  return text.slice(start, end);
}

/** Replaces the selection, and leaves the caret after `insertion`. */
export function insertText(
  selection: TextSelection,
  insertion: string,
): TextSelection {
  const { text, end } = replaceSelection(selection, insertion);
  return { text, start: end, end };
}

function trimSelection(selection: TextSelection): TextSelection {
  const selectedText = getSelectedText(selection).trimStart();
  const start = selection.end - selectedText.length;
  return { ...selection, start, end: start + selectedText.trimEnd().length };
}

function toggleLineStyle(line: string, marker: string): string {
  const content = line.trim().replace(LIST_MARKER_PATTERN, '');
  if (!content) {
    return line;
  }
  const start = line.lastIndexOf(content);
  const isStyled = content.startsWith(marker) && content.endsWith(marker);
  return replaceSelection(
    { text: line, start, end: start + content.length },
    isStyled
      ? content.slice(marker.length, -marker.length)
      : marker + content + marker,
  ).text;
}

/** Styles the selected words, or the word at the caret. Without a word, inserts a placeholder. */
export function toggleStyle(
  selection: TextSelection,
  style: keyof typeof STYLE_MARKERS,
): TextSelection {
  const marker = STYLE_MARKERS[style];
  const words = expandSelection(
    trimSelection(selection),
    WORD_CHARACTER_PATTERN,
  );
  const { text, start, end } = words;
  if (start === end) {
    const placeholderStart = start + marker.length;
    return {
      text: replaceSelection(words, marker + style + marker).text,
      start: placeholderStart,
      end: placeholderStart + style.length,
    };
  }
  const range =
    text.endsWith(marker, start) && text.startsWith(marker, end)
      ? { text, start: start - marker.length, end: end + marker.length }
      : words;
  const lines = getSelectedText(range).split('\n');
  return replaceSelection(
    range,
    lines.map(line => toggleLineStyle(line, marker)).join('\n'),
  );
}

export function toggleList(
  selection: TextSelection,
  type: 'bulletList' | 'numberedList',
): TextSelection {
  const range = expandSelection(selection, /[^\n]/);
  const lines = getSelectedText(range).split('\n');
  const markerPattern = type === 'bulletList' ? /^[-*] / : /^\d+\. /;
  const isList = lines.every(line => markerPattern.test(line));
  const newLines = lines.map((line, index) => {
    const marker = type === 'bulletList' ? '- ' : `${index + 1}. `;
    return (isList ? '' : marker) + line.replace(LIST_MARKER_PATTERN, '');
  });
  return insertText(range, newLines.join('\n'));
}

export function formatLinkMarkup(label: string, url: string): string {
  // A phone number is the only allowed link that can contain spaces.
  return `[${label.replace(/[[\]\n]/g, ' ')}](${url.replace(/ /g, '')})`;
}

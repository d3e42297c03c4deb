import { isAllowedLink } from '../common';

// A small subset of Markdown, parsed into a tree that mail, pages and the app each render.
// Anything else, HTML included, stays text.

export type InlineNode =
  | { type: 'text'; text: string }
  | { type: 'bold' | 'italic'; children: InlineNode[] }
  | { type: 'link'; url: string; children: InlineNode[] };

export interface RichTextSection {
  type: 'paragraph' | 'bulletList' | 'numberedList';
  /** The lines of a paragraph, or the items of a list. */
  lines: InlineNode[][];
  /** The number of the first item of a numbered list. */
  start?: number;
}

interface InlineRule {
  pattern: RegExp;
  createNode(content: string, url: string): InlineNode;
}

export const LIST_MARKER_PATTERN = /^(?:[-*]|(\d{1,3})\.) +/;

function defineStyleRule(type: 'bold' | 'italic', pattern: RegExp): InlineRule {
  return {
    pattern,
    createNode: text => ({ type, children: parseInline(text) }),
  };
}

// Each pattern stops at the next marker of its own kind, which keeps parsing linear.
// A single marker inside a word, as in snake_case or 2*3, is text.
const STYLE_RULES = [
  defineStyleRule(
    'bold',
    /\*\*(?=\S)(\*?[^*]+(?:\*[^*]+)*\*?)(?<=\S)\*\*(?!\*)/,
  ),
  defineStyleRule(
    'italic',
    /(?<![\p{L}\p{N}_])_(?=\S)([^_]+(?:(?<=\w)_[^_]+)*?)(?<=\S)_(?![\p{L}\p{N}_])/u,
  ),
  defineStyleRule(
    'italic',
    /(?<![\p{L}\p{N}*])\*(?=\S)([^*]+)(?<=\S)\*(?![\p{L}\p{N}*])/u,
  ),
];

const LINK_RULES: InlineRule[] = [
  {
    pattern: /\[([^[\]]+)\]\(((?:[^\s()]|\([^\s()]*\)){1,2000})\)/,
    createNode: (label, url) =>
      isAllowedLink(url)
        ? { type: 'link', url, children: removeLinks(parseInline(label)) }
        : { type: 'text', text: `[${label}](${url})` },
  },
  {
    // Trailing punctuation belongs to the sentence, not to the URL.
    pattern: /(https?:\/\/\w(?:[^\s<>()]|\([^\s<>()]*\))*(?<![.,;:!?'"’”*]))/,
    createNode: url => ({
      type: 'link',
      url,
      children: [{ type: 'text', text: url }],
    }),
  },
];

const INLINE_RULES = [...LINK_RULES, ...STYLE_RULES];

function removeLinks(nodes: InlineNode[]): InlineNode[] {
  return nodes.flatMap(node => {
    if (node.type === 'text') {
      return node;
    }
    const children = removeLinks(node.children);
    return node.type === 'link' ? children : { ...node, children };
  });
}

function findMatch(rule: InlineRule, text: string, offset: number) {
  const pattern = new RegExp(rule.pattern, `${rule.pattern.flags}g`);
  pattern.lastIndex = offset;
  const match = pattern.exec(text);
  return match ? [{ rule, match }] : [];
}

function parseInline(text: string): InlineNode[] {
  const nodes: InlineNode[] = [];
  let candidates = INLINE_RULES.flatMap(rule => findMatch(rule, text, 0));
  let offset = 0;
  while (offset < text.length) {
    const [earliest] = candidates.sort(
      (first, second) => first.match.index - second.match.index,
    );
    const plainText = text.slice(offset, earliest?.match.index);
    if (plainText) {
      nodes.push({ type: 'text', text: plainText });
    }
    if (!earliest) {
      break;
    }
    const [source, content = '', url = ''] = earliest.match;
    nodes.push(earliest.rule.createNode(content, url));
    offset = earliest.match.index + source.length;
    // Only the matches that the new node overlaps are searched again.
    candidates = candidates.flatMap(candidate =>
      candidate.match.index >= offset
        ? candidate
        : findMatch(candidate.rule, text, offset),
    );
  }
  return nodes;
}

function createSection(line: string): RichTextSection {
  const [marker, number] = LIST_MARKER_PATTERN.exec(line) ?? [];
  if (number) {
    return { type: 'numberedList', lines: [], start: Number(number) };
  }
  return { type: marker ? 'bulletList' : 'paragraph', lines: [] };
}

export function parseRichText(source: string): RichTextSection[] {
  const sections: RichTextSection[] = [];
  let openSection: RichTextSection | undefined;
  for (const line of source.split(/\r\n?|\n/).map(text => text.trim())) {
    if (!line) {
      openSection = undefined;
      continue;
    }
    const section = createSection(line);
    if (openSection?.type !== section.type) {
      openSection = section;
      sections.push(section);
    }
    openSection.lines.push(parseInline(line.replace(LIST_MARKER_PATTERN, '')));
  }
  return sections;
}

export function getInlineText(nodes: readonly InlineNode[]): string {
  return nodes
    .map(node =>
      node.type === 'text' ? node.text : getInlineText(node.children),
    )
    .join('');
}

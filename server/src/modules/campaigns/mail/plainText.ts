import {
  getInlineText,
  parseRichText,
  type ContentBlock,
  type InlineNode,
  type RichTextSection,
} from '@worksprig/core/blocks';
import type { ContentResolver } from './MailBlock';

function formatInline(nodes: InlineNode[], resolver: ContentResolver): string {
  const parts = nodes.map(node => {
    if (node.type === 'text') {
      return resolver.resolveText(node.text);
    }
    const content = formatInline(node.children, resolver);
    if (node.type !== 'link') {
      return content;
    }
    const url = resolver.resolveLink(node.url, getInlineText(node.children));
    return content === node.url ? url : `${content} ( ${url} )`;
  });
  return parts.join('');
}

function formatSection(
  { type, lines, start = 1 }: RichTextSection,
  resolver: ContentResolver,
): string {
  const formattedLines = lines.map((line, index) => {
    const markers = {
      paragraph: '',
      bulletList: '- ',
      numberedList: `${start + index}. `,
    };
    return markers[type] + formatInline(line, resolver);
  });
  return formattedLines.join('\n');
}

export function formatBlockText(
  block: ContentBlock,
  resolver: ContentResolver,
): string {
  const formatLink = (label: string, url: string) =>
    `${resolver.resolveText(label)}: ${resolver.resolveLink(url, label)}`;

  switch (block.type) {
    case 'heading':
      return resolver.resolveText(block.text);
    case 'text':
      return parseRichText(block.text)
        .map(section => formatSection(section, resolver))
        .join('\n\n');
    case 'image':
      return block.url
        ? formatLink(block.alt || 'Image', block.url)
        : resolver.resolveText(block.alt);
    case 'button':
      return formatLink(block.label, block.url);
    case 'divider':
      return '* * *';
  }
}

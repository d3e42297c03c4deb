import { parseRichText, type InlineNode } from '@worksprig/core/blocks';
import { Fragment, type ReactNode } from 'react';

export function RichTextHtml({
  source,
  linkTarget,
}: {
  source: string;
  linkTarget?: string;
}) {
  function renderInline(nodes: InlineNode[]): ReactNode {
    return nodes.map((node, index) => {
      switch (node.type) {
        case 'text':
          return node.text;
        case 'bold':
          return <strong key={index}>{renderInline(node.children)}</strong>;
        case 'italic':
          return <em key={index}>{renderInline(node.children)}</em>;
        case 'link':
          return (
            <a key={index} href={node.url} target={linkTarget}>
              {renderInline(node.children)}
            </a>
          );
      }
    });
  }

  return parseRichText(source).map(({ type, lines, start }, sectionIndex) => {
    if (type === 'paragraph') {
      return (
        <p key={sectionIndex} dir="auto">
          {lines.map((line, index) => (
            <Fragment key={index}>
              {index > 0 && <br />}
              {renderInline(line)}
            </Fragment>
          ))}
        </p>
      );
    }
    const List = type === 'bulletList' ? 'ul' : 'ol';
    return (
      <List key={sectionIndex} start={start} dir="auto">
        {lines.map((line, index) => (
          <li key={index}>{renderInline(line)}</li>
        ))}
      </List>
    );
  });
}

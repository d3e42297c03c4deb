import {
  getInlineText,
  parseRichText,
  type ContentBlock,
  type InlineNode,
} from '@worksprig/core/blocks';
import { Fragment, type CSSProperties, type ReactNode } from 'react';
import { EMAIL_STYLES } from '../../../platform/mail/EmailLayout';

/** The parts of a mail that differ between a preview, a test and a real send. */
export interface ContentResolver {
  resolveText(text: string): string;
  resolveLink(url: string, label: string): string;
  resolveImage(fileId: string): { url: string; width?: number | null };
}

// The layout's column less its padding. Outlook sizes images by the attribute alone.
const CONTENT_WIDTH = 552;

const { backgroundColor: ACTION_COLOR } = EMAIL_STYLES.button;

const STYLES = {
  link: { color: ACTION_COLOR },
  list: { ...EMAIL_STYLES.paragraph, paddingLeft: 24 },
  image: {
    display: 'block',
    maxWidth: '100%',
    height: 'auto',
    margin: '0 auto 20px',
    border: 0,
    borderRadius: 8,
  },
  buttonTable: { margin: '4px 0 20px' },
  buttonCell: {
    borderRadius: 8,
    backgroundColor: ACTION_COLOR,
    // Outlook ignores the padding of a link.
    msoPaddingAlt: EMAIL_STYLES.button.padding,
  } as CSSProperties,
  button: { ...EMAIL_STYLES.button, margin: 0 },
  divider: { margin: '8px 0 20px', border: 0, borderTop: '1px solid #e5e7eb' },
} satisfies Record<string, CSSProperties>;

function renderInline(
  nodes: InlineNode[],
  resolver: ContentResolver,
): ReactNode {
  return nodes.map((node, index) => {
    if (node.type === 'text') {
      return resolver.resolveText(node.text);
    }
    const children = renderInline(node.children, resolver);
    if (node.type === 'link') {
      const href = resolver.resolveLink(node.url, getInlineText(node.children));
      return (
        <a key={index} href={href} style={STYLES.link}>
          {children}
        </a>
      );
    }
    const Tag = node.type === 'bold' ? 'strong' : 'em';
    return <Tag key={index}>{children}</Tag>;
  });
}

function renderRichText(text: string, resolver: ContentResolver): ReactNode {
  return parseRichText(text).map(({ type, lines, start }, sectionIndex) => {
    if (type === 'paragraph') {
      return (
        <p key={sectionIndex} style={EMAIL_STYLES.paragraph}>
          {lines.map((line, index) => (
            <Fragment key={index}>
              {index > 0 && <br />}
              {renderInline(line, resolver)}
            </Fragment>
          ))}
        </p>
      );
    }
    const List = type === 'bulletList' ? 'ul' : 'ol';
    return (
      <List key={sectionIndex} start={start} style={STYLES.list}>
        {lines.map((line, index) => (
          <li key={index}>{renderInline(line, resolver)}</li>
        ))}
      </List>
    );
  });
}

function renderImage(
  { fileId, alt, url }: Extract<ContentBlock, { type: 'image' }>,
  resolver: ContentResolver,
): ReactNode {
  if (!fileId) {
    return null;
  }
  const source = resolver.resolveImage(fileId);
  const image = (
    <img
      src={source.url}
      alt={resolver.resolveText(alt)}
      width={Math.min(source.width ?? CONTENT_WIDTH, CONTENT_WIDTH)}
      // Without it, React adds a preload link to the head.
      fetchPriority="low"
      style={STYLES.image}
    />
  );
  return url ? (
    <a href={resolver.resolveLink(url, alt || 'Image')}>{image}</a>
  ) : (
    image
  );
}

export function MailBlock({
  block,
  resolver,
}: {
  block: ContentBlock;
  resolver: ContentResolver;
}) {
  switch (block.type) {
    case 'heading':
      return (
        <h1 style={EMAIL_STYLES.heading}>{resolver.resolveText(block.text)}</h1>
      );
    case 'text':
      return renderRichText(block.text, resolver);
    case 'image':
      return renderImage(block, resolver);
    case 'button':
      return (
        <table
          role="presentation"
          cellPadding={0}
          cellSpacing={0}
          style={STYLES.buttonTable}
        >
          <tbody>
            <tr>
              <td style={STYLES.buttonCell}>
                <a
                  href={
                    resolver.resolveLink(block.url, block.label) || undefined
                  }
                  style={STYLES.button}
                >
                  {resolver.resolveText(block.label)}
                </a>
              </td>
            </tr>
          </tbody>
        </table>
      );
    case 'divider':
      return <hr style={STYLES.divider} />;
  }
}

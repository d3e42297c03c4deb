import type { CSSProperties, ReactNode } from 'react';

/** Who a message is from, and how to stop hearing from them. */
export interface EmailFooter {
  senderName: string;
  /** A postal address, or another way to identify the sender. */
  senderAddress: string;
  unsubscribeUrl: string;
  unsubscribeLabel: string;
}

interface EmailLayoutProps {
  title: string;
  previewText?: string;
  footer: EmailFooter;
  children: ReactNode;
}

// Mail clients drop style sheets and most layout properties, hence inline styles and tables.
const FONT_FAMILY = '-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

export const EMAIL_STYLES = {
  body: { margin: 0, backgroundColor: '#f3f4f6' },
  preview: { display: 'none', maxHeight: 0, overflow: 'hidden' },
  frame: { padding: '24px 12px' },
  column: {
    maxWidth: 600,
    tableLayout: 'fixed',
    fontFamily: FONT_FAMILY,
    color: '#111827',
    overflowWrap: 'break-word',
  },
  sender: { padding: '0 4px 12px', fontSize: 16, fontWeight: 700 },
  card: {
    padding: '28px 24px 12px',
    borderRadius: 12,
    backgroundColor: '#ffffff',
    fontSize: 16,
    lineHeight: '24px',
  },
  footer: {
    padding: '16px 4px',
    fontSize: 12,
    lineHeight: '18px',
    color: '#5f6673',
  },
  footerLink: { color: '#5f6673' },
  heading: { margin: '0 0 12px', fontSize: 24, lineHeight: '30px' },
  paragraph: { margin: '0 0 16px' },
  button: {
    display: 'inline-block',
    margin: '0 8px 8px 0',
    padding: '12px 24px',
    borderRadius: 8,
    backgroundColor: '#007a3d',
    color: '#ffffff',
    fontWeight: 600,
    textDecoration: 'none',
  },
} satisfies Record<string, CSSProperties>;

function LayoutTable({
  style,
  children,
}: {
  style?: CSSProperties;
  children: ReactNode;
}) {
  return (
    <table
      role="presentation"
      width="100%"
      cellPadding={0}
      cellSpacing={0}
      style={style}
    >
      <tbody>{children}</tbody>
    </table>
  );
}

/** The frame of every message, campaigns included. */
export function EmailLayout({
  title,
  previewText,
  footer,
  children,
}: EmailLayoutProps) {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
      </head>
      <body style={EMAIL_STYLES.body}>
        {previewText && <div style={EMAIL_STYLES.preview}>{previewText}</div>}
        <LayoutTable>
          <tr>
            <td align="center" style={EMAIL_STYLES.frame}>
              <LayoutTable style={EMAIL_STYLES.column}>
                <tr>
                  <td style={EMAIL_STYLES.sender}>{footer.senderName}</td>
                </tr>
                <tr>
                  <td style={EMAIL_STYLES.card}>{children}</td>
                </tr>
                <tr>
                  <td align="center" style={EMAIL_STYLES.footer}>
                    {formatSenderLine(footer)}
                    <br />
                    <a
                      href={footer.unsubscribeUrl}
                      style={EMAIL_STYLES.footerLink}
                    >
                      {footer.unsubscribeLabel}
                    </a>
                  </td>
                </tr>
              </LayoutTable>
            </td>
          </tr>
        </LayoutTable>
      </body>
    </html>
  );
}

function formatSenderLine(footer: EmailFooter): string {
  return `Sent by ${footer.senderName}, ${footer.senderAddress.replace(/,?\s*\n\s*/g, ', ')}`;
}

export function formatTextFooter(footer: EmailFooter): string {
  return `-- \n${formatSenderLine(footer)}\n${footer.unsubscribeLabel}: ${footer.unsubscribeUrl}\n`;
}

/** The one-click unsubscribe headers of RFC 8058. */
export function buildUnsubscribeHeaders(
  unsubscribeUrl: string,
): Record<string, string> {
  return {
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

import type { CSSProperties } from 'react';
import { renderDocument } from '../pages/sendPage';
import {
  EMAIL_STYLES,
  EmailLayout,
  formatTextFooter,
  type EmailFooter,
} from './EmailLayout';

/** What a template in an `emails.ts` file returns. Every string is plain text. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  details?: { label: string; value: string }[];
  /** The first is shown as the main button. */
  actions?: { label: string; url: string }[];
  footnote?: string;
}

const STYLES = {
  paragraph: { ...EMAIL_STYLES.paragraph, whiteSpace: 'pre-line' },
  code: {
    margin: '0 0 16px',
    padding: 16,
    borderRadius: 8,
    backgroundColor: '#f3f4f6',
    fontSize: 32,
    lineHeight: '40px',
    fontWeight: 700,
    letterSpacing: 6,
    textAlign: 'center',
  },
  detailLabel: { display: 'block', fontSize: 14, color: '#5f6673' },
  secondaryButton: {
    ...EMAIL_STYLES.button,
    backgroundColor: '#f3f4f6',
    color: '#111827',
  },
  footnote: { ...EMAIL_STYLES.paragraph, fontSize: 14, color: '#5f6673' },
} satisfies Record<string, CSSProperties>;

export function renderEmail(
  content: EmailContent,
  footer: EmailFooter,
): { html: string; text: string } {
  const {
    subject,
    heading,
    paragraphs,
    code,
    details = [],
    actions = [],
    footnote,
  } = content;
  const html = renderDocument(
    <EmailLayout title={subject} footer={footer}>
      <h1 style={EMAIL_STYLES.heading}>{heading}</h1>
      {paragraphs.map((paragraph, index) => (
        <p key={index} style={STYLES.paragraph}>
          {paragraph}
        </p>
      ))}
      {code && <p style={STYLES.code}>{code}</p>}
      {details.map(({ label, value }, index) => (
        <p key={index} style={STYLES.paragraph}>
          <span style={STYLES.detailLabel}>{label}</span>
          {value}
        </p>
      ))}
      {actions.length > 0 && (
        <p style={EMAIL_STYLES.paragraph}>
          {actions.map(({ label, url }, index) => (
            <a
              key={index}
              href={url}
              style={index === 0 ? EMAIL_STYLES.button : STYLES.secondaryButton}
            >
              {label}
            </a>
          ))}
        </p>
      )}
      {footnote && <p style={STYLES.footnote}>{footnote}</p>}
    </EmailLayout>,
  );
  const textSections = [
    heading,
    ...paragraphs,
    code,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    actions.map(({ label, url }) => `${label}: ${url}`).join('\n'),
    footnote,
    formatTextFooter(footer),
  ];
  return { html, text: textSections.filter(Boolean).join('\n\n') };
}

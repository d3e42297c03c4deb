import {
  getFieldLabel,
  isInputField,
  type AgreementField,
  type Size,
} from '@worksprig/core/agreements';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { PageShell } from '../../../platform/pages/PageShell';
import type { AgreementRecord, SignerRow } from '../tables';
import { SigningDialogs } from './SigningDialogs';

interface SigningPageProps {
  /** The link's own path, below which its pages and actions live. */
  path: string;
  businessName: string;
  agreement: AgreementRecord;
  signer: SignerRow;
  pages: Size[];
  expiryText: string;
}

function formatFraction(fraction: number): string {
  return `${(fraction * 100).toFixed(2)}%`;
}

function SignerField({ field }: { field: AgreementField }) {
  const label = getFieldLabel(field);
  const style = {
    left: formatFraction(field.x),
    top: formatFraction(field.y),
    width: formatFraction(field.w),
    height: formatFraction(field.h),
  };
  if (field.kind === 'date') {
    return (
      <div className="sign-field filled" data-kind="date" style={style}>
        <span className="field-content">{label}</span>
      </div>
    );
  }
  return (
    <button
      type="button"
      className="sign-field"
      style={style}
      aria-label={label}
      {...(field.kind === 'checkbox' && {
        role: 'checkbox',
        'aria-checked': false,
      })}
      data-id={field.id}
      data-kind={field.kind}
      data-required={field.isRequired || !isInputField(field)}
    >
      <span className="field-content">
        {field.kind !== 'checkbox' && label}
      </span>
    </button>
  );
}

export function SigningPage({
  path,
  businessName,
  agreement,
  signer,
  pages,
  expiryText,
}: SigningPageProps) {
  const { title, senderName, message } = agreement;
  // The script leads the signer through the fields in document order.
  const ownFields = agreement.fields
    .filter(field => field.signerId === signer.id)
    .toSorted((first, second) => first.y - second.y || first.x - second.x);

  return (
    <PageShell
      title={title}
      businessName={businessName}
      stylesheets={['sign.css']}
      script="sign"
      isWide
    >
      <div id="signing" data-path={path}>
        <section className="card">
          <h1>{title}</h1>
          <p>
            Hello <bdi>{signer.name}</bdi>, <bdi>{senderName}</bdi> has asked
            you to read and sign this document.
          </p>
          {message && <blockquote dir="auto">{message}</blockquote>}
          <p className="muted small">
            {joinDetails(
              formatCount(pages.length, 'page'),
              `Sign by ${expiryText}`,
            )}
          </p>
          <div className="pills">
            <a className="pill" href={`${path}/pdf`}>
              Download PDF
            </a>
            <button type="button" className="pill" id="open-decline">
              Decline to sign
            </button>
          </div>
          <noscript>
            <p className="alert">Turn on JavaScript in your browser to sign.</p>
          </noscript>
        </section>

        <div id="document" role="region" aria-label="Document" tabIndex={0}>
          {pages.map(({ width, height }, index) => (
            <figure key={index}>
              <div
                className="sheet"
                style={{ aspectRatio: `${width} / ${height}` }}
              >
                <img
                  src={`${path}/pages/${index + 1}`}
                  alt={`Page ${index + 1}`}
                  loading="lazy"
                />
                {ownFields
                  .filter(field => field.page === index + 1)
                  .map(field => (
                    <SignerField key={field.id} field={field} />
                  ))}
              </div>
              <figcaption>{`Page ${index + 1} of ${pages.length}`}</figcaption>
            </figure>
          ))}
        </div>

        <div className="guide">
          <button
            type="button"
            id="zoom"
            aria-label="Enlarge the pages"
            aria-pressed="false"
          >
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <circle cx="10.5" cy="10.5" r="6.5" />
              <path d="M15.5 15.5 21 21M7.5 10.5h6" />
              <path className="plus" d="M10.5 7.5v6" />
            </svg>
          </button>
          <p role="status">
            <strong id="guide-title" />
            <span id="guide-hint" className="muted" />
          </p>
          <button type="button" className="button secondary" id="skip" hidden>
            Skip
          </button>
          <button type="button" className="button" id="advance">
            Start
          </button>
        </div>
        <SigningDialogs signerName={signer.name} title={title} />
      </div>

      <section className="card centered" id="signed" tabIndex={-1} hidden>
        <span className="status-icon success" aria-hidden="true" />
        <h1>You’ve signed</h1>
        <p className="muted">
          We’ll email the completed PDF to {signer.email} once everyone has
          signed.
        </p>
      </section>
      <section className="card centered" id="declined" tabIndex={-1} hidden>
        <span className="status-icon" aria-hidden="true" />
        <h1>You declined to sign</h1>
        <p className="muted">We’ve passed your reason on to {senderName}.</p>
      </section>
    </PageShell>
  );
}

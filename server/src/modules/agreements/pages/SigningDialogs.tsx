import {
  CONSENT_WORDING,
  MAX_DECLINE_REASON_LENGTH,
  MAX_FIELD_TEXT_LENGTH,
  MAX_SIGNATURE_LENGTH,
  suggestInitials,
} from '@worksprig/core/agreements';
import type { ReactNode } from 'react';
import { FormField } from '../../../platform/pages/FormField';

interface DialogProps {
  name: string;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

function Dialog({
  name,
  title,
  submitLabel,
  isDestructive,
  children,
}: DialogProps) {
  return (
    <dialog id={`${name}-dialog`} aria-labelledby={`${name}-title`}>
      <form>
        <h2 id={`${name}-title`}>{title}</h2>
        {children}
        <p className="alert" role="alert" hidden />
        <div className="dialog-actions">
          <button type="button" className="button secondary cancel">
            Cancel
          </button>
          <button
            type="submit"
            className={isDestructive ? 'button danger' : 'button'}
          >
            {submitLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}

function SignatureDialog({
  kind,
  defaultText,
}: {
  kind: 'signature' | 'initials';
  defaultText: string;
}) {
  return (
    <Dialog name={kind} title={`Add your ${kind}`} submitLabel={`Use ${kind}`}>
      <div className="segments" role="radiogroup" aria-label="Method">
        <label>
          <input type="radio" name="entry" value="draw" defaultChecked />
          Draw
        </label>
        <label>
          <input type="radio" name="entry" value="type" />
          Type
        </label>
      </div>
      <div className="draw-panel">
        <svg
          className="pad"
          viewBox="0 0 600 300"
          role="img"
          aria-label={`Draw your ${kind}`}
        >
          <line x1="40" y1="230" x2="560" y2="230" />
          <path className="ink" />
        </svg>
        <p className="pad-caption muted small">
          Draw with your finger or mouse.
          <button type="button" className="pill clear">
            Clear
          </button>
        </p>
      </div>
      <div className="type-panel" hidden>
        <FormField
          name="text"
          id={`${kind}-text`}
          label={kind === 'signature' ? 'Your full name' : 'Your initials'}
          defaultValue={defaultText}
          maxLength={MAX_SIGNATURE_LENGTH}
          autoComplete="off"
          dir="auto"
        />
        <p className="typed-preview script" dir="auto" aria-hidden="true">
          {defaultText}
        </p>
      </div>
    </Dialog>
  );
}

export function SigningDialogs({
  signerName,
  title,
}: {
  signerName: string;
  title: string;
}) {
  return (
    <>
      <SignatureDialog kind="signature" defaultText={signerName} />
      <SignatureDialog
        kind="initials"
        defaultText={suggestInitials(signerName)}
      />
      <Dialog name="text" title="Fill in this field" submitLabel="Save">
        <FormField
          name="value"
          label="Text"
          maxLength={MAX_FIELD_TEXT_LENGTH}
          autoComplete="off"
          dir="auto"
        />
      </Dialog>
      <Dialog name="finish" title="Finish signing" submitLabel="Sign document">
        <p>
          You’re signing “{title}” as <bdi>{signerName}</bdi>.
        </p>
        <label className="checkbox">
          <input type="checkbox" name="consent" />
          {CONSENT_WORDING}
        </label>
        <p className="muted small">
          Your name, email address, IP address, browser and the time are
          recorded in the audit trail, which every party receives.
        </p>
      </Dialog>
      <Dialog
        name="decline"
        title="Decline to sign?"
        submitLabel="Decline"
        isDestructive
      >
        <p className="muted">
          This ends the agreement for everyone, and can’t be undone.
        </p>
        <FormField
          name="reason"
          label="Your reason"
          maxLength={MAX_DECLINE_REASON_LENGTH}
          isMultiline
          required
        />
      </Dialog>
    </>
  );
}

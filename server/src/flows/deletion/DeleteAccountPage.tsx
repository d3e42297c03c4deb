import type { FieldErrors } from '@worksprig/core/common';
import {
  ACCOUNT_CONFIRMATION_TEXT,
  ACCOUNT_DELETION_EFFECTS,
  TIMING_LABELS,
} from '@worksprig/core/privacy';
import { FormField } from '../../platform/pages/FormField';
import { PageShell } from '../../platform/pages/PageShell';

export interface FormState {
  values?: Record<string, string>;
  errors?: FieldErrors;
  alert?: string;
}

function Alert({ message }: { message?: string }) {
  return message ? (
    <p className="alert" role="alert">
      {message}
    </p>
  ) : null;
}

export function RequestCodePage({ values, errors, alert }: FormState) {
  return (
    <PageShell title="Delete your account" isIndexable>
      <form className="card" method="post" action="/delete-account">
        <h1>Delete your account</h1>
        <p className="muted">
          This can’t be undone. If you own a workspace, first{' '}
          <a href="/app/settings/delete-account">
            transfer or delete it in the app
          </a>
          .
        </p>
        {ACCOUNT_DELETION_EFFECTS.map(({ timing, description }) => (
          <p key={timing}>
            <strong>{TIMING_LABELS[timing]}</strong>
            <br />
            <span className="muted">{description}</span>
          </p>
        ))}
        <Alert message={alert} />
        <FormField
          name="email"
          label="Email"
          type="email"
          autoComplete="email"
          required
          defaultValue={values?.email}
          error={errors?.email}
        />
        <button className="button full-width">Email me a code</button>
      </form>
    </PageShell>
  );
}

export function ConfirmDeletionPage({ values, errors, alert }: FormState) {
  return (
    <PageShell title="Confirm the deletion">
      <form className="card" method="post" action="/delete-account/confirm">
        <h1>Check your inbox</h1>
        <p className="muted">
          If <strong>{values?.email}</strong> has an account, we sent it a
          six-digit code. <a href="/delete-account">Ask for a new code</a>
        </p>
        <Alert message={alert ?? errors?.email} />
        <input type="hidden" name="email" defaultValue={values?.email} />
        <FormField
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          required
          defaultValue={values?.code}
          error={errors?.code}
        />
        <FormField
          name="confirmation"
          label={`Type “${ACCOUNT_CONFIRMATION_TEXT}” to confirm`}
          autoComplete="off"
          autoCapitalize="characters"
          required
          defaultValue={values?.confirmation}
          error={errors?.confirmation}
        />
        <button className="button danger full-width">
          Delete my account for good
        </button>
      </form>
    </PageShell>
  );
}

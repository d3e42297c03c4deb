import type { FieldErrors } from '@worksprig/core/common';
import type { Subscriber } from '@worksprig/core/mailingLists';
import { FormField } from '../../platform/pages/FormField';
import { PageShell } from '../../platform/pages/PageShell';
import type { MailingListRow } from './tables';

/** A hidden field that only form-filling bots complete. */
export const HONEYPOT_FIELD = 'website';

interface JoinPageProps {
  list: MailingListRow;
  businessName: string;
  values?: Partial<Subscriber>;
  errors?: FieldErrors;
  alert?: string;
}

export function JoinPage({
  list,
  businessName,
  values = {},
  errors = {},
  alert,
}: JoinPageProps) {
  return (
    <PageShell
      title={list.name}
      businessName={businessName}
      description={list.description}
      isIndexable
    >
      <form className="card" method="post">
        <h1>{list.name}</h1>
        <p className="muted" style={{ whiteSpace: 'pre-line' }}>
          {list.description || `Get emails from ${businessName}.`}
        </p>
        {alert && (
          <p className="alert" role="alert">
            {alert}
          </p>
        )}
        <FormField
          name="email"
          label="Email"
          type="email"
          autoComplete="email"
          required
          defaultValue={values.email}
          error={errors.email}
        />
        <FormField
          name="name"
          label="Name (optional)"
          autoComplete="name"
          defaultValue={values.name}
          error={errors.name}
        />
        <input name={HONEYPOT_FIELD} autoComplete="off" hidden />
        <p className="muted">{list.consentWording}</p>
        <button className="button full-width">Subscribe</button>
      </form>
    </PageShell>
  );
}

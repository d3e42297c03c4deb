import type { SiteBlock, SiteBlockOfType } from '@worksprig/core/blocks';
import type { ReactNode } from 'react';
import { FormField } from '../../../platform/pages/FormField';
import type { FormSubmission, SiteView } from './siteView';

/** A hidden field that only form-filling bots complete. */
export const HONEYPOT_FIELD = 'website';

interface FormProps<Block = SiteBlock> {
  view: SiteView;
  block: Block;
  index: number;
  submission?: FormSubmission;
}

interface FormPanelProps extends FormProps {
  heading: string;
  text: string;
  submitLabel: string;
  successMessage: string;
  children: ReactNode;
}

/** Identifies a block's form in a POST. Undefined for a block without one. */
export function getFormName(block: SiteBlock): string | undefined {
  if (block.type === 'mailingList') {
    return `list-${block.mailingListId}`;
  }
  return block.type === 'enquiry' ? 'enquiry' : undefined;
}

function getFieldProps({ index, submission }: FormProps, name: string) {
  return {
    name,
    id: `${name}-${index}`,
    required: true,
    defaultValue: String(submission?.values?.[name] ?? ''),
    error: submission?.errors?.[name],
  };
}

function FormPanel({
  view,
  block,
  index,
  submission,
  heading,
  text,
  submitLabel,
  successMessage,
  children,
}: FormPanelProps) {
  return (
    <section className="panel" id={`form-${index}`}>
      <div>
        <h2 dir="auto">{heading}</h2>
        {text && <p dir="auto">{text}</p>}
      </div>
      {submission?.isSent ? (
        <p className="success" role="status">
          {successMessage}
        </p>
      ) : (
        <form method="post" action={`#form-${index}`}>
          {submission?.alert && (
            <p className="error" role="alert">
              {submission.alert}
            </p>
          )}
          <input type="hidden" name="form" value={getFormName(block)} />
          <input name={HONEYPOT_FIELD} autoComplete="off" hidden />
          {children}
          <button className="button" disabled={view.isPreview}>
            {submitLabel}
          </button>
          {view.isPreview && (
            <small>This form works on the published site.</small>
          )}
        </form>
      )}
    </section>
  );
}

export function EnquiryForm(props: FormProps<SiteBlockOfType<'enquiry'>>) {
  const { heading, text } = props.block;
  return (
    <FormPanel
      {...props}
      heading={heading.trim() || 'Send us a message'}
      text={text}
      submitLabel="Send message"
      successMessage="Thank you. We have your message and will reply by email."
    >
      <FormField
        {...getFieldProps(props, 'name')}
        label="Name"
        autoComplete="name"
      />
      <FormField
        {...getFieldProps(props, 'email')}
        label="Email"
        type="email"
        autoComplete="email"
      />
      <FormField
        {...getFieldProps(props, 'message')}
        label="Message"
        isMultiline
      />
    </FormPanel>
  );
}

export function MailingListForm(
  props: FormProps<SiteBlockOfType<'mailingList'>>,
) {
  const list = props.view.mailingLists.find(
    ({ id }) => id === props.block.mailingListId,
  );
  return (
    list && (
      <FormPanel
        {...props}
        heading={list.name}
        text={list.description}
        submitLabel="Subscribe"
        successMessage="Check your inbox. To finish, open the link that we have sent you."
      >
        <FormField
          {...getFieldProps(props, 'email')}
          label="Your email"
          type="email"
          autoComplete="email"
        />
        <small>{list.consentWording}</small>
      </FormPanel>
    )
  );
}

import { codeCredentialsSchema } from '@worksprig/core/accounts';
import {
  ACCOUNT_CONFIRMATION_TEXT,
  defineConfirmationSchema,
  ERASURE_DEADLINE_DAYS,
} from '@worksprig/core/privacy';
import type { RequestHandler, Response, Router } from 'express';
import type { ComponentType } from 'react';
import {
  findUserByEmail,
  issueOneTimeCode,
  redeemOneTimeCode,
} from '../../modules/accounts';
import {
  runInTransaction,
  type Context,
  type RequestContext,
} from '../../platform/context';
import { NotFoundError, ProblemError } from '../../platform/errors';
import { parseInput } from '../../platform/http/input';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import {
  parseFormBody,
  sendMessagePage,
  sendPage,
} from '../../platform/pages/sendPage';
import { deleteAccount } from './deleteAccount';
import {
  ConfirmDeletionPage,
  RequestCodePage,
  type FormState,
} from './DeleteAccountPage';
import { buildDeletionCodeEmail } from './emails';

const CODE_PURPOSE = 'delete-account';
const codeRequestSchema = codeCredentialsSchema.pick({ email: true });
const confirmationSchema = codeCredentialsSchema
  .pick({ email: true, code: true })
  .extend(defineConfirmationSchema(ACCOUNT_CONFIRMATION_TEXT).shape);

type FormAction = (
  context: RequestContext,
  body: unknown,
  response: Response,
) => Promise<void>;

/** The response is the same for known and unknown addresses. */
const sendCode: FormAction = async (context, body, response) => {
  const { email } = parseInput(codeRequestSchema, body);
  await runInTransaction(context, async transaction => {
    const { code, expiresAt } = await issueOneTimeCode(transaction, {
      purpose: CODE_PURPOSE,
      email,
    });
    if (await findUserByEmail(transaction, email)) {
      await enqueueUserEmail(transaction, {
        to: email,
        content: buildDeletionCodeEmail({ code }),
        expiresAt,
      });
    }
  });
  sendPage(response, <ConfirmDeletionPage values={{ email }} />);
};

const deleteAccountWithCode: FormAction = async (context, body, response) => {
  const { email, code } = parseInput(confirmationSchema, body);
  await redeemOneTimeCode(
    context,
    { purpose: CODE_PURPOSE, email, code },
    async transaction => {
      const user = await findUserByEmail(transaction, email);
      if (!user) {
        throw new NotFoundError('account');
      }
      await deleteAccount({
        ...transaction,
        actor: { userId: user.id, timeZone: user.timeZone, caller: 'app' },
      });
    },
  );
  sendMessagePage(response, {
    title: 'Your account is deleted',
    message: `You’re signed out everywhere. Your personal records will be erased within ${ERASURE_DEADLINE_DAYS} days, and we’ll email ${email} when it’s done.`,
    isSuccess: true,
  });
};

/** Shows `FormPage` again, with the submitted values, when `action` throws a `ProblemError`. */
function createFormHandler(
  context: Context,
  FormPage: ComponentType<FormState>,
  action: FormAction,
): RequestHandler {
  return async (request, response) => {
    const { body = {} } = request;
    try {
      await action({ ...context, http: { request, response } }, body, response);
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      const { status, errors, detail } = error.problem;
      sendPage(
        response.status(status),
        <FormPage
          values={body}
          errors={errors}
          alert={errors ? undefined : detail}
        />,
      );
    }
  };
}

export function registerDeleteAccountRoutes(
  router: Router,
  context: Context,
): void {
  router.get('/delete-account', (_request, response) =>
    sendPage(response, <RequestCodePage />),
  );
  router.post(
    '/delete-account',
    parseFormBody,
    createFormHandler(context, RequestCodePage, sendCode),
  );
  router.post(
    '/delete-account/confirm',
    parseFormBody,
    createFormHandler(context, ConfirmDeletionPage, deleteAccountWithCode),
  );
}

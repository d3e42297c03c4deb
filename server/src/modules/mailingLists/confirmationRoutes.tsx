import type { Request, Response, Router } from 'express';
import { runInTransaction, type Context } from '../../platform/context';
import { PageShell } from '../../platform/pages/PageShell';
import { sendMessagePage, sendPage } from '../../platform/pages/sendPage';
import { createWorkspaceContext } from '../workspaces';
import {
  completeDoubleOptIn,
  findOptInRequest,
  readOptInToken,
} from './doubleOptIn';
import { getMailingList } from './mailingLists';

async function handleConfirmation(
  context: Context,
  request: Request<{ token: string }>,
  response: Response,
): Promise<void> {
  const token = readOptInToken(context, request.params.token);
  const workspaceContext = await createWorkspaceContext(
    context,
    token.workspaceId,
  );
  const businessName = workspaceContext.workspace.name;
  const optInRequest = await findOptInRequest(workspaceContext, token);
  if (!optInRequest) {
    sendMessagePage(response.status(410), {
      title: 'This link has expired',
      message: 'Sign up again to get a new one.',
      businessName,
    });
    return;
  }
  if (optInRequest.confirmedAt) {
    sendMessagePage(response, {
      title: 'Already confirmed',
      message:
        'There’s nothing more to do. If you have unsubscribed since, sign up again to get a new link.',
      businessName,
      isSuccess: true,
    });
    return;
  }

  const list = await getMailingList(workspaceContext, {
    id: optInRequest.mailingListId,
  });
  // Mail scanners open links, so only a POST confirms.
  if (request.method === 'POST') {
    await runInTransaction(workspaceContext, transaction =>
      completeDoubleOptIn(transaction, optInRequest, token),
    );
    sendMessagePage(response, {
      title: 'You’re subscribed',
      message: `${token.email} will now get “${list.name}”. Every email has a link to unsubscribe.`,
      businessName,
      isSuccess: true,
    });
    return;
  }
  sendPage(
    response,
    <PageShell title="Confirm your subscription" businessName={businessName}>
      <form className="card" method="post">
        <h1>Confirm your subscription</h1>
        <p>
          Subscribe <strong>{token.email}</strong> to “{list.name}”?
        </p>
        <p className="muted">{optInRequest.consentWording}</p>
        <button className="button full-width">Yes, subscribe me</button>
      </form>
    </PageShell>,
  );
}

export function registerConfirmationRoutes(
  router: Router,
  context: Context,
): void {
  router
    .route('/join/confirm/:token')
    .get((request, response) => handleConfirmation(context, request, response))
    .post((request, response) =>
      handleConfirmation(context, request, response),
    );
}

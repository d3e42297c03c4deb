import { findUserByEmail } from '../modules/accounts';
import { recordFirstEvent } from '../modules/campaigns';
import { unsubscribeAddress } from '../modules/contacts';
import { disableEmailNotifications } from '../modules/notifications';
import { createWorkspaceContext } from '../modules/workspaces';
import { runInTransaction, type Context } from '../platform/context';
import { NotFoundError } from '../platform/errors';
import {
  readUnsubscribeToken,
  type UnsubscribeTarget,
} from '../platform/mail/unsubscribeLink';
import type { ServerModule } from '../platform/module';
import { PageShell } from '../platform/pages/PageShell';
import { sendMessagePage, sendPage } from '../platform/pages/sendPage';

async function resolveToken(context: Context, token: string) {
  const target = readUnsubscribeToken(context.settings, token);
  if (!target) {
    throw new NotFoundError('link');
  }
  if (!target.workspaceId) {
    return { target, mailDescription: 'optional notices from Worksprig' };
  }
  const { workspace } = await createWorkspaceContext(
    context,
    target.workspaceId,
  );
  return {
    target,
    businessName: workspace.name,
    mailDescription: `marketing emails from ${workspace.name}`,
  };
}

async function unsubscribeTarget(
  context: Context,
  { email, workspaceId, campaignId, recipientId }: UnsubscribeTarget,
): Promise<void> {
  if (workspaceId) {
    const workspaceContext = await createWorkspaceContext(context, workspaceId);
    await unsubscribeAddress(workspaceContext, email, 'Unsubscribe link');
    if (campaignId && recipientId) {
      await recordFirstEvent(
        workspaceContext,
        { campaignId, recipientId },
        'unsubscribed',
      );
    }
    return;
  }
  const user = await findUserByEmail(context, email);
  if (user) {
    await disableEmailNotifications(context, user.id);
  }
}

export const unsubscribeFlow: ServerModule = {
  registerPages(router, context) {
    // Mail scanners open links, so GET only asks.
    router.get('/unsubscribe/:token', async (request, response) => {
      const { target, businessName, mailDescription } = await resolveToken(
        context,
        request.params.token,
      );
      sendPage(
        response,
        <PageShell title="Unsubscribe" businessName={businessName}>
          <form className="card" method="post">
            <h1>Unsubscribe?</h1>
            <p className="muted">
              <strong>{target.email}</strong> will no longer get{' '}
              {mailDescription}.
            </p>
            <button className="button full-width">Unsubscribe</button>
          </form>
        </PageShell>,
      );
    });

    // Also the one-click endpoint of RFC 8058: any body is accepted, and the response is no redirect.
    router.post('/unsubscribe/:token', async (request, response) => {
      const { target, businessName, mailDescription } = await resolveToken(
        context,
        request.params.token,
      );
      await runInTransaction(context, transaction =>
        unsubscribeTarget(transaction, target),
      );
      const message = `${target.email} will no longer get ${mailDescription}.`;
      sendMessagePage(response, {
        title: 'You’re unsubscribed',
        message,
        businessName,
        isSuccess: true,
      });
    });
  },
};

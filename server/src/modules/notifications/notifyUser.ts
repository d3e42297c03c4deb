import type { NotificationKind } from '@worksprig/core/notifications';
import { addWorkspaceToLink } from '@worksprig/core/workspaces';
import type { WorkspaceContext } from '../../platform/context';
import { buildAppUrl } from '../../platform/http/appUrl';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import type { EmailContent } from '../../platform/mail/renderEmail';
import { getUser } from '../accounts';
import { buildRecordValues, isMember } from '../workspaces';
import { buildNotificationEmail } from './emails';
import { isEmailEnabled } from './preferences';
import { notifications } from './tables';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The app route to open, usually from `getRecordPath`. */
  path: string;
  /** The user or contact whom `title` or `body` names. */
  subjectId?: string;
  /** Replaces the default email, which repeats the title and the body. */
  emailContent?: EmailContent;
  /** Sends no email, for a notice that is minor or that another email already covers. */
  isInboxOnly?: boolean;
}

/** Makes the email's links into the app open in this workspace, whichever one is active. */
function addWorkspaceToActions(
  { settings, workspace }: WorkspaceContext,
  content: EmailContent,
): EmailContent {
  const appUrl = buildAppUrl(settings, '/');
  const actions = content.actions?.map(({ label, url }) => ({
    label,
    url: url.startsWith(appUrl) ? addWorkspaceToLink(url, workspace.id) : url,
  }));
  return { ...content, actions };
}

/** Notifies a member in the inbox and by email. Does nothing for a user who has left the workspace. */
export async function notifyUser(
  context: WorkspaceContext,
  { emailContent, isInboxOnly, ...notification }: NewNotification,
): Promise<void> {
  const { db, settings, workspace } = context;
  const { userId, kind, title, body, path } = notification;
  if (!(await isMember(context, userId))) {
    return;
  }
  await db
    .insert(notifications)
    .values({ ...buildRecordValues(context), ...notification });
  if (!isInboxOnly && (await isEmailEnabled(context, userId, kind))) {
    const user = await getUser(context, userId);
    const content =
      emailContent ??
      buildNotificationEmail({
        title,
        body,
        workspaceName: workspace.name,
        url: buildAppUrl(settings, path),
      });
    await enqueueUserEmail(context, {
      to: user.email,
      content: addWorkspaceToActions(context, content),
    });
  }
}

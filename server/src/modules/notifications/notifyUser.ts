import type { NotificationKind } from '@worksprig/core/notifications';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { buildAppUrl } from '../../platform/http/appUrl';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import type { EmailContent } from '../../platform/mail/renderEmail';
import { getUser } from '../accounts';
import { buildRecordValues, memberships } from '../workspaces';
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
  /** Replaces the default email, which repeats the title and the body. */
  emailContent?: EmailContent;
}

/** Notifies a member in the inbox and by email. Does nothing for a user who has left the workspace. */
export async function notifyUser(
  context: WorkspaceContext,
  { emailContent, ...notification }: NewNotification,
): Promise<void> {
  const { db, settings, workspace } = context;
  const { userId, kind, title, body, path } = notification;
  const membershipCount = await db.$count(
    memberships,
    matchWorkspace(context, memberships, eq(memberships.userId, userId)),
  );
  if (membershipCount === 0) {
    return;
  }
  await db
    .insert(notifications)
    .values({ ...buildRecordValues(context), ...notification });
  if (await isEmailEnabled(context, userId, kind)) {
    const user = await getUser(context, userId);
    const content =
      emailContent ??
      buildNotificationEmail({
        title,
        body,
        workspaceName: workspace.name,
        url: buildAppUrl(settings, path),
      });
    await enqueueUserEmail(context, { to: user.email, content });
  }
}

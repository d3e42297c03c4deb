import { userSchema } from '@worksprig/core/accounts';
import { eq } from 'drizzle-orm';
import { getUser, passkeys, sessions } from '../../modules/accounts';
import { agentRuns } from '../../modules/agent';
import { ledgerEntries } from '../../modules/credits';
import { coachMessages, focusSessions, habits } from '../../modules/focus';
import {
  notificationPreferences,
  notifications,
} from '../../modules/notifications';
import { referrals } from '../../modules/referrals';
import { shifts } from '../../modules/rota';
import { apiKeys, memberships, workspaces } from '../../modules/workspaces';
import { streamArchive } from '../../platform/archive';
import type { UserContext } from '../../platform/context';
import type { Download } from '../../platform/http/handler';
import { buildDatasetEntry, buildJsonEntry, defineDataset } from './dataset';

const DATASETS_WITH_USER_ID = [
  defineDataset('focus/sessions.csv', focusSessions),
  defineDataset('focus/habits.json', habits),
  defineDataset('focus/coach.json', coachMessages),
  defineDataset('notifications/inbox.csv', notifications),
  defineDataset('notifications/preferences.csv', notificationPreferences),
  defineDataset('security/devices.csv', sessions, { omit: ['id'] }),
  defineDataset('security/passkeys.csv', passkeys),
  defineDataset('security/api-keys.csv', apiKeys, { omit: ['prefix'] }),
  // Replies and plans quote the records of a workspace, which the user may have left.
  defineDataset('agent-tasks.csv', agentRuns, {
    omit: ['reply', 'plan', 'failure', 'creditHold'],
  }),
  defineDataset('credit-history.csv', ledgerEntries),
];

export const ACCOUNT_DATASETS = [
  ...DATASETS_WITH_USER_ID.map(dataset => ({
    ...dataset,
    userColumn: dataset.table.userId,
  })),
  { ...defineDataset('shifts.csv', shifts), userColumn: shifts.memberId },
  {
    ...defineDataset('referrals.csv', referrals, { omit: ['referredUserId'] }),
    userColumn: referrals.referrerId,
  },
];

/** Streams straight to the client, so no copy is stored. */
export async function exportAccount(context: UserContext): Promise<Download> {
  const { db, actor } = context;
  const profile = userSchema.parse(await getUser(context, actor.userId));
  const joinedWorkspaces = await db
    .select({
      id: workspaces.id,
      name: workspaces.name,
      role: memberships.role,
      joinedAt: memberships.createdAt,
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(eq(memberships.userId, actor.userId));
  return {
    fileName: 'my-worksprig-data.zip',
    contentType: 'application/zip',
    content: streamArchive([
      buildJsonEntry('profile.json', {
        ...profile,
        workspaces: joinedWorkspaces,
      }),
      ...ACCOUNT_DATASETS.map(dataset =>
        buildDatasetEntry(db, dataset, eq(dataset.userColumn, actor.userId)),
      ),
    ]),
  };
}

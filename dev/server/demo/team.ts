import { updateProfile } from '@worksprig/core/accounts';
import { createPurchase } from '@worksprig/core/credits';
import {
  createApiKey,
  createInvitation,
  createWorkspace,
  revokeApiKey,
  updateMember,
} from '@worksprig/core/workspaces';
import { createUser } from '../../../server/src/modules/accounts';
import { createReferral } from '../../../server/src/modules/referrals';
import {
  authenticateApiKey,
  createMemberContext,
} from '../../../server/src/modules/workspaces';
import type { MemberContext } from '../../../server/src/platform/context';
import { generateId } from '../../../server/src/platform/database/columns';
import { runOperation } from '../../../server/src/platform/http/execute';
import { DEMO_OWNER_EMAIL, rewindClock, type Demo } from './demoWorkspace';

async function createReferredOwner(
  referrer: MemberContext,
  {
    name,
    email,
    workspaceName,
  }: { name: string; email: string; workspaceName: string },
): Promise<MemberContext> {
  const { timeZone } = referrer.workspace;
  const user = await createUser(referrer, { email, timeZone });
  await createReferral(referrer, referrer.actor.userId, user.id);
  const context = {
    ...referrer,
    actor: { ...referrer.actor, userId: user.id },
  };
  await runOperation(context, updateProfile, { name });
  const workspace = await runOperation(context, createWorkspace, {
    name: workspaceName,
    timeZone,
  });
  return createMemberContext(context, workspace.id);
}

async function seedReferrals(owner: MemberContext): Promise<void> {
  const buyer = await createReferredOwner(rewindClock(owner, 6), {
    name: 'Hana Sato',
    email: 'hana@kilnhouse.example',
    workspaceName: 'Kiln House Pottery',
  });
  await runOperation(buyer, createPurchase, {
    productId: 'credits_500',
    receipt: `dev:credits_500:${generateId()}`,
  });
  await runOperation(buyer, createInvitation, { email: DEMO_OWNER_EMAIL });
  await createReferredOwner(rewindClock(owner, 2), {
    name: 'Leo Fontaine',
    email: 'leo@fontainecycles.example',
    workspaceName: 'Fontaine Cycles',
  });
}

async function seedApiKeys(owner: MemberContext): Promise<void> {
  const oldKey = await runOperation(rewindClock(owner, 80), createApiKey, {
    label: 'Old spreadsheet sync',
  });
  await runOperation(rewindClock(owner, 30), revokeApiKey, { id: oldKey.id });
  const { secret = '' } = await runOperation(
    rewindClock(owner, 30),
    createApiKey,
    { label: 'Front desk tablet' },
  );
  await authenticateApiKey(rewindClock(owner, 1), secret);
}

export async function seedTeam({
  owner,
  members: [approver],
}: Demo): Promise<void> {
  if (approver) {
    await runOperation(owner, updateMember, {
      id: approver.actor.userId,
      canApproveAgent: true,
    });
  }
  await runOperation(rewindClock(owner, 1), createInvitation, {
    email: 'imani@riverside.example',
  });
  await seedReferrals(owner);
  await seedApiKeys(owner);
}

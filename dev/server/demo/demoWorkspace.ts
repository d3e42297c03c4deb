import { updateProfile } from '@worksprig/core/accounts';
import { createWorkspace } from '@worksprig/core/workspaces';
import { createUser } from '../../../server/src/modules/accounts';
import { grantCredits } from '../../../server/src/modules/credits';
import {
  addMember,
  createMemberContext,
} from '../../../server/src/modules/workspaces';
import type {
  Context,
  MemberContext,
  UserContext,
} from '../../../server/src/platform/context';
import { runOperation } from '../../../server/src/platform/http/execute';
import { DAY_MS } from '../../../server/src/platform/time/clock';

export const DEMO_OWNER_EMAIL = 'maya@riverside.example';

const TIME_ZONE = 'Europe/London';
const MEMBERS = [
  { name: 'Sam Okafor', email: 'sam@riverside.example' },
  { name: 'Elena Rossi', email: 'elena@riverside.example' },
  { name: 'Noah Berg', email: 'noah@riverside.example' },
];

export interface Demo {
  owner: MemberContext;
  members: MemberContext[];
}

/** A copy of `context` whose clock is `dayCount` days behind, for seeding history. */
export function rewindClock<C extends Context>(
  context: C,
  dayCount: number,
): C {
  return {
    ...context,
    clock: { now: () => context.clock.now() - dayCount * DAY_MS },
  };
}

async function createDemoUser(
  context: Context,
  { name, email }: { name: string; email: string },
): Promise<UserContext> {
  const user = await createUser(context, { email, timeZone: TIME_ZONE });
  const userContext: UserContext = {
    ...context,
    actor: { userId: user.id, timeZone: TIME_ZONE, caller: 'app' },
  };
  await runOperation(userContext, updateProfile, { name });
  return userContext;
}

export async function createDemoWorkspace(context: Context): Promise<Demo> {
  const ownerUser = await createDemoUser(context, {
    name: 'Maya Lindqvist',
    email: DEMO_OWNER_EMAIL,
  });
  const workspace = await runOperation(
    rewindClock(ownerUser, 120),
    createWorkspace,
    {
      name: 'Riverside Yoga',
      timeZone: TIME_ZONE,
      postalAddress: '12 Mill Lane, Bristol BS1 4QA',
    },
  );
  const owner = await createMemberContext(ownerUser, workspace.id);
  await grantCredits(rewindClock(owner, 60), 750);

  const members = [];
  for (const member of MEMBERS) {
    const memberUser = await createDemoUser(context, member);
    await addMember(owner, memberUser.actor.userId);
    members.push(await createMemberContext(memberUser, workspace.id));
  }
  return { owner, members };
}

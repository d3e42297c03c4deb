import { REFERRAL_REWARD_CREDITS } from '@worksprig/core/referrals';
import { and, desc, eq, inArray, notInArray } from 'drizzle-orm';
import {
  runInTransaction,
  type Context,
  type MemberContext,
} from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { defineScheduledJob, EVERY_MINUTE } from '../../platform/jobs/job';
import { addCredits } from '../credits';
import { notifyUser } from '../notifications';
import { createWorkspaceContext, memberships } from '../workspaces';
import { referrals } from './tables';

/** A workspace that the referrer owns, else the first that they joined. */
async function findRewardWorkspaceId(
  { db }: Context,
  referrerId: string,
): Promise<string | undefined> {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(eq(memberships.userId, referrerId))
    .orderBy(desc(eq(memberships.role, 'owner')), memberships.createdAt)
    .limit(1);
  return membership?.workspaceId;
}

/** Leaves the referral `qualified` while the referrer has no workspace. */
async function payReward(
  context: Context,
  { id, referrerId }: typeof referrals.$inferSelect,
): Promise<void> {
  const workspaceId = await findRewardWorkspaceId(context, referrerId);
  if (!workspaceId) {
    return;
  }
  // Without an actor, so that the buyer is not recorded in the referrer's ledger.
  const rewardContext = await createWorkspaceContext(
    { ...context, actor: undefined },
    workspaceId,
  );
  await context.db
    .update(referrals)
    .set({ status: 'rewarded', creditsAwarded: REFERRAL_REWARD_CREDITS })
    .where(eq(referrals.id, id));
  const isNewReward = await addCredits(rewardContext, {
    amount: REFERRAL_REWARD_CREDITS,
    reason: 'referral',
    description: 'Referral reward',
    uniqueKey: `referral:${id}`,
  });
  if (isNewReward) {
    await notifyUser(rewardContext, {
      userId: referrerId,
      kind: 'workspace',
      title: `You earned ${REFERRAL_REWARD_CREDITS} credits`,
      body: `Someone you referred made their first purchase. The credits are in ${rewardContext.workspace.name}.`,
      path: '/referrals',
    });
  }
}

/** Call it after a purchase by the actor. One in a workspace that the referrer belongs to does not qualify. */
export async function qualifyReferral(context: MemberContext): Promise<void> {
  const { db, actor } = context;
  const memberIds = db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(matchWorkspace(context, memberships));
  const [referral] = await db
    .update(referrals)
    .set({ status: 'qualified' })
    .where(
      and(
        eq(referrals.referredUserId, actor.userId),
        eq(referrals.status, 'pending'),
        notInArray(referrals.referrerId, memberIds),
      ),
    )
    .returning();
  if (referral) {
    await payReward(context, referral);
  }
}

/** Pays the referrers who had no workspace when their referral qualified. */
export const payWaitingRewardsJob = defineScheduledJob(
  'referrals_pay_waiting',
  EVERY_MINUTE,
  async context => {
    const { db } = context;
    const memberIds = db.select({ id: memberships.userId }).from(memberships);
    const payableReferrals = await db
      .select()
      .from(referrals)
      .where(
        and(
          eq(referrals.status, 'qualified'),
          inArray(referrals.referrerId, memberIds),
        ),
      );
    for (const referral of payableReferrals) {
      await runInTransaction(context, transaction =>
        payReward(transaction, referral),
      );
    }
  },
);

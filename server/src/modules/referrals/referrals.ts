import type { PageInput } from '@worksprig/core/common';
import { REFERRAL_PARAMETER } from '@worksprig/core/referrals';
import { and, count, eq, getTableColumns, gt, sum } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { acquireLock, requireRow } from '../../platform/database/queries';
import { RateLimitError, ValidationError } from '../../platform/errors';
import { buildAppUrl } from '../../platform/http/appUrl';
import { DAY_MS, getInstant, SECOND_MS } from '../../platform/time/clock';
import { users } from '../accounts';
import { referrals } from './tables';

const MAX_DAILY_ADMISSIONS = 5;

/** Throws a 422 for an unknown `referralCode`, so that a typo can be corrected before sign-up. */
export async function getReferrerId(
  { db }: Context,
  referralCode: string,
): Promise<string> {
  const [referrer] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.referralCode, referralCode.toUpperCase()));
  if (!referrer) {
    throw new ValidationError(
      {
        referralCode:
          'We don’t know this referral code. Check it, or leave it out.',
      },
      'invalid_referral_code',
    );
  }
  return referrer.id;
}

/** Throws a 429 when the referrer's code has reached its daily cap. The lock lasts until the transaction ends. */
export async function assertAdmissionAvailable(
  { db, clock }: Context,
  referrerId: string,
): Promise<void> {
  await acquireLock(db, `referrals:${referrerId}`);
  const recentCount = await db.$count(
    referrals,
    and(
      eq(referrals.referrerId, referrerId),
      gt(referrals.createdAt, getInstant(clock, -DAY_MS)),
    ),
  );
  if (recentCount >= MAX_DAILY_ADMISSIONS) {
    throw new RateLimitError(
      'This referral code has reached today’s limit. Please try again tomorrow.',
      DAY_MS / SECOND_MS,
      'referral_limit',
    );
  }
}

export async function createReferral(
  { db, clock }: Context,
  referrerId: string,
  referredUserId: string,
): Promise<void> {
  await db
    .insert(referrals)
    .values({ referrerId, referredUserId, createdAt: getInstant(clock) });
}

async function getReferralSummary({ db, actor }: UserContext) {
  const rows = await db
    .select({
      code: users.referralCode,
      signUpCount: count(referrals.id),
      creditsEarned: sum(referrals.creditsAwarded),
    })
    .from(users)
    .leftJoin(referrals, eq(referrals.referrerId, users.id))
    .where(eq(users.id, actor.userId))
    .groupBy(users.id);
  return requireRow(rows, 'user');
}

export async function listReferrals(
  context: UserContext,
  pageInput: PageInput,
) {
  const { db, actor, settings } = context;
  const { code, signUpCount, creditsEarned } =
    await getReferralSummary(context);
  const query = db
    .select({ ...getTableColumns(referrals), name: users.name })
    .from(referrals)
    .leftJoin(users, eq(users.id, referrals.referredUserId))
    .$dynamic();
  const { items, nextCursor } = await queryPage(query, pageInput, {
    where: eq(referrals.referrerId, actor.userId),
    orderBy: [referrals.createdAt, referrals.id],
    direction: 'desc',
    getKey: row => [row.createdAt, row.id],
  });
  return {
    code,
    url: buildAppUrl(settings, `/?${REFERRAL_PARAMETER}=${code}`),
    signUpCount,
    creditsEarned: Number(creditsEarned),
    items: items.map(referral => ({ ...referral, code })),
    nextCursor,
  };
}

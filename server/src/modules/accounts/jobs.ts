import { lt } from 'drizzle-orm';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import { getInstant } from '../../platform/time/clock';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';
import {
  oneTimeCodes,
  passkeyChallenges,
  refreshTokens,
  sessions,
} from './tables';

export const sweepAccountsJob = defineScheduledJob(
  'accounts_sweep',
  HOURLY,
  async ({ db, clock }) => {
    const idleBefore = getInstant(clock, -SESSION_IDLE_TIMEOUT_MS);
    await db
      .delete(oneTimeCodes)
      .where(lt(oneTimeCodes.expiresAt, getInstant(clock)));
    await db
      .delete(passkeyChallenges)
      .where(lt(passkeyChallenges.expiresAt, getInstant(clock)));
    await db.delete(sessions).where(lt(sessions.refreshedAt, idleBefore));
    await db
      .delete(refreshTokens)
      .where(lt(refreshTokens.rotatedAt, idleBefore));
  },
);

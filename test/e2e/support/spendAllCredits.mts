import { getBalance, spendCredits } from '../../../server/src/modules/credits';
import {
  createDatabase,
  createPool,
} from '../../../server/src/platform/database/connection';
import { createLogger } from '../../../server/src/platform/logger';
import { systemClock } from '../../../server/src/platform/time/clock';

const pool = createPool(process.env.E2E_DATABASE_URL, 1, createLogger());
const context = {
  db: createDatabase(pool),
  clock: systemClock,
  workspace: { id: process.argv[2] },
};

await spendCredits(context, {
  amount: await getBalance(context),
  reason: 'campaign',
  description: 'Newsletter',
});
await pool.end();

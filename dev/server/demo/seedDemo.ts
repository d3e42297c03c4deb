import { findUserByEmail } from '../../../server/src/modules/accounts';
import {
  runInTransaction,
  type Context,
} from '../../../server/src/platform/context';
import { seedAgent } from './agent';
import { seedAgreements } from './agreements';
import { seedAnalytics } from './analytics';
import { seedCalendar } from './calendar';
import { seedCampaigns } from './campaigns';
import { seedContactImports } from './contactImports';
import { seedContacts } from './contacts';
import { seedDesigns } from './designs';
import { seedFocus } from './focus';
import { seedMailingLists } from './mailingLists';
import { seedSites } from './sites';
import { seedTeam } from './team';
import {
  createDemoWorkspace,
  DEMO_OWNER_EMAIL,
  type Demo,
} from './demoWorkspace';

// In order: a seed may use the records of an earlier one.
const SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedContacts,
  seedContactImports,
  seedTeam,
  seedMailingLists,
  seedCalendar,
  seedDesigns,
  seedCampaigns,
  seedAgreements,
  seedAnalytics,
  seedSites,
  seedFocus,
  seedAgent,
];

/** Seeds the demo workspace once, through the same operations that the app calls. */
export async function seedDemo(context: Context): Promise<void> {
  if (await findUserByEmail(context, DEMO_OWNER_EMAIL)) {
    return;
  }
  await runInTransaction(context, async transaction => {
    const demo = await createDemoWorkspace(transaction);
    for (const seed of SEEDS) {
      await seed(demo);
    }
  });
}

import type { Services } from '../../src/services/services';
import { createFixtureClient, FORCED_FAILURES } from './fixtureClient';
import { fixtureAuth, FIXTURES } from './fixtures';
import { BILLING_FAILURES, createInstantBilling } from './instantBilling';

/**
 * Hands the development stand-ins to the app. Any `fixtureMode` replaces the server with
 * fixtures, and `409`, `402` or `timeout` also makes every write fail in that way.
 * A `billingMode` of `refused` or `cancelled` ends every purchase with that result.
 */
export function addStandIns(
  services: Services,
  fixtureMode: string | null,
  billingMode?: string | null,
): Services {
  const billing = createInstantBilling(
    BILLING_FAILURES.find(failure => failure === billingMode),
  );
  const devServices = { ...services, billing };
  if (fixtureMode === null) {
    return devServices;
  }
  const api = createFixtureClient(FIXTURES);
  api.forceFailure(FORCED_FAILURES.find(failure => failure === fixtureMode));
  return { ...devServices, api, auth: fixtureAuth };
}

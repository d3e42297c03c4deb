import type { Services } from '../../src/services/services';
import { createFixtureClient, FORCED_FAILURES } from './fixtureClient';
import { fixtureAuth, FIXTURES } from './fixtures';

/**
 * Hands the development stand-ins to the app. Any `fixtureMode` replaces the server with
 * fixtures, and `409`, `402` or `timeout` also makes every write fail in that way.
 */
export function addStandIns(
  services: Services,
  fixtureMode: string | null,
): Services {
  const devServices = { ...services };
  if (fixtureMode === null) {
    return devServices;
  }
  const api = createFixtureClient(FIXTURES);
  api.forceFailure(FORCED_FAILURES.find(failure => failure === fixtureMode));
  return { ...devServices, api, auth: fixtureAuth };
}

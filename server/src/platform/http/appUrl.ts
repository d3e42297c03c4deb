import type { Settings } from '../settings';

/** The absolute URL of an app route, such as the result of `getRecordPath`. */
export function buildAppUrl(settings: Settings, appPath: string): string {
  return `${settings.PUBLIC_URL}/app${appPath}`;
}

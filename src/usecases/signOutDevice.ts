import { clearEdits } from '../repositories/editRepository';
import { clearResponseCaches } from '../repositories/responseCache';
import type { Services } from '../services/services';

/** Ends the sign-in and removes all of the user's data from the device. */
export async function signOutDevice(
  { api, auth, files, notifications }: Services,
  userId: string,
): Promise<void> {
  // Each step runs even if another fails, as `signOut` does offline.
  await Promise.allSettled([
    auth.signOut(),
    clearEdits(api.serverUrl, userId),
    clearResponseCaches(api.serverUrl, userId),
    files.releaseAllFiles(),
    notifications.cancelAll(),
  ]);
}

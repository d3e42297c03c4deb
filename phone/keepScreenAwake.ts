import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { generateId } from '../src/api/generateId';
import type { Unsubscribe } from '../src/services/device';

export function keepScreenAwake(): Unsubscribe {
  const tag = generateId();
  // On Android both calls reject when the activity is gone, and there is then no screen to keep on.
  const activation = activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}

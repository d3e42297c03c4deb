import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildStorageKey, listKeys, readJson } from './storage';

// Android fails past about 2 MB a value and 6 MB in all, and browsers past 5 MB.
// The rest of that room is for queued edits.
const MAX_ENTRY_LENGTH = 600_000;
const MAX_TOTAL_LENGTH = 3_800_000;

const NAMESPACE = 'cache';

/** The length of each entry by key, least recently written first. */
let pendingIndex: Promise<Map<string, number>> | undefined;

function loadIndex(): Promise<Map<string, number>> {
  pendingIndex ??= listKeys(buildStorageKey(NAMESPACE))
    .then(keys => AsyncStorage.multiGet(keys))
    .then(
      entries =>
        new Map(entries.map(([key, json]) => [key, json?.length ?? 0])),
    );
  return pendingIndex;
}

async function evictEntries(keys: string[]): Promise<void> {
  const index = await loadIndex();
  keys.forEach(key => index.delete(key));
  await AsyncStorage.multiRemove(keys);
}

function selectExcessKeys(index: Map<string, number>): string[] {
  let totalLength = 0;
  return [...index].reverse().flatMap(([key, length]) => {
    totalLength += length;
    return totalLength > MAX_TOTAL_LENGTH ? [key] : [];
  });
}

export async function clearResponseCaches(...scope: string[]): Promise<void> {
  await evictEntries(await listKeys(buildStorageKey(NAMESPACE, ...scope)));
}

/** Writes a value that must not be lost. When storage is full, the caches are dropped to make room. */
export async function writeEvictingCaches(
  key: string,
  value: string,
): Promise<void> {
  try {
    await AsyncStorage.setItem(key, value);
  } catch {
    await clearResponseCaches();
    await AsyncStorage.setItem(key, value);
  }
}

/** `scope` is the server, the user and the workspace. */
export function createResponseCache(scope: string[]) {
  const buildKey = (name: string) => buildStorageKey(NAMESPACE, ...scope, name);
  return {
    read: (name: string) => readJson<unknown>(buildKey(name)),

    async write(name: string, response: unknown): Promise<void> {
      const key = buildKey(name);
      const json = JSON.stringify(response);
      if (json.length > MAX_ENTRY_LENGTH) {
        return evictEntries([key]);
      }
      const index = await loadIndex();
      index.delete(key);
      index.set(key, json.length);
      await evictEntries(selectExcessKeys(index));
      // Queued edits may have filled the storage. An older copy must not stay in place of this one.
      await AsyncStorage.setItem(key, json).catch(() => evictEntries([key]));
    },

    remove: (name: string) => evictEntries([buildKey(name)]),
  };
}

export type ResponseCache = ReturnType<typeof createResponseCache>;

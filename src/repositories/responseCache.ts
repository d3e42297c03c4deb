import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildStorageKey, listKeys, listValues, readJson } from './storage';

// Android fails past about 2 MB a value and 6 MB in all, and browsers past 5 MB.
// The rest of that capacity is for queued edits.
const MAX_ENTRY_LENGTH = 600_000;
const MAX_TOTAL_LENGTH = 3_800_000;

const NAMESPACE = 'cache';

/** Ends the name of every page of a list but the first. */
export const CONTINUATION_SUFFIX = 'continuation';

export interface CacheEntry {
  /** Milliseconds since the Unix epoch. */
  writtenAt: number;
  input?: unknown;
  response: unknown;
}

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

function isContinuationKey(key: string): boolean {
  return key.endsWith(buildStorageKey(CONTINUATION_SUFFIX));
}

/** Continuation pages go first, so that scrolling one long list cannot evict the first page of any. */
function selectKeysToEvict(
  index: Map<string, number>,
  requiredLength: number,
): string[] {
  const entries = [...index];
  const keys: string[] = [];
  let freedLength = 0;
  for (const [key, length] of [
    ...entries.filter(entry => isContinuationKey(entry[0])),
    ...entries.filter(entry => !isContinuationKey(entry[0])),
  ]) {
    if (freedLength >= requiredLength) {
      break;
    }
    keys.push(key);
    freedLength += length;
  }
  return keys;
}

export async function clearResponseCaches(...scope: string[]): Promise<void> {
  await evictEntries(await listKeys(buildStorageKey(NAMESPACE, ...scope)));
}

/** When storage is full, evicts cached responses until `value` fits. Throws if it never does. */
export async function writeEvictingCaches(
  key: string,
  value: string,
): Promise<void> {
  try {
    await AsyncStorage.setItem(key, value);
  } catch (error) {
    const keys = selectKeysToEvict(await loadIndex(), value.length);
    if (keys.length === 0) {
      throw error;
    }
    await evictEntries(keys);
    await writeEvictingCaches(key, value);
  }
}

/** `scope` is the server, the user and the workspace. */
export function createResponseCache(scope: string[]) {
  const buildKey = (name: string) => buildStorageKey(NAMESPACE, ...scope, name);
  return {
    read: async (name: string) =>
      (await readJson<CacheEntry>(buildKey(name)))?.response,

    /** Every cached response of one operation. */
    list: (operationName: string) =>
      listValues<CacheEntry>(buildKey(operationName)),

    async write(
      name: string,
      response: unknown,
      input?: unknown,
    ): Promise<void> {
      const key = buildKey(name);
      const entry: CacheEntry = { writtenAt: Date.now(), input, response };
      const json = JSON.stringify(entry);
      if (json.length > MAX_ENTRY_LENGTH) {
        return evictEntries([key]);
      }
      const index = await loadIndex();
      index.delete(key);
      const totalLength = [...index.values()].reduce(
        (total, length) => total + length,
        json.length,
      );
      await evictEntries(
        selectKeysToEvict(index, totalLength - MAX_TOTAL_LENGTH),
      );
      try {
        await writeEvictingCaches(key, json);
        index.set(key, json.length);
      } catch {
        // Queued edits have filled the storage. An older copy must not stay in place of this one.
        await evictEntries([key]);
      }
    },

    remove: (name: string) => evictEntries([buildKey(name)]),
  };
}

export type ResponseCache = ReturnType<typeof createResponseCache>;

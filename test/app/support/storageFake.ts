const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** An in-memory AsyncStorage that fails at the same sizes as Android's. */
export function createStorageFake() {
  const entries = new Map();
  const readValue = key => entries.get(key)?.value ?? null;

  return {
    async setItem(key, value) {
      const byteCount = Buffer.byteLength(key + value);
      const otherEntries = [...entries].filter(
        ([otherKey]) => otherKey !== key,
      );
      const totalBytes = otherEntries.reduce(
        (total, [, entry]) => total + entry.byteCount,
        byteCount,
      );
      if (byteCount > MAX_VALUE_BYTES || totalBytes > MAX_TOTAL_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      entries.set(key, { value, byteCount });
    },
    getItem: async key => readValue(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async keys => keys.map(key => [key, readValue(key)]),
    removeItem: async key => entries.delete(key),
    multiRemove: async keys => keys.forEach(key => entries.delete(key)),
    clear: async () => entries.clear(),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';

export const KEY_SEPARATOR = '|';

/** Every key ends with the separator, so a key is also the prefix of the keys below it. */
export function buildStorageKey(...parts: string[]): string {
  return parts.join(KEY_SEPARATOR) + KEY_SEPARATOR;
}

export async function readJson<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json ? JSON.parse(json) : undefined;
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function listValues<Value>(prefix: string): Promise<Value[]> {
  const entries = await AsyncStorage.multiGet(await listKeys(prefix));
  return entries.flatMap(([, json]): Value[] =>
    json ? [JSON.parse(json)] : [],
  );
}

export async function removeKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}

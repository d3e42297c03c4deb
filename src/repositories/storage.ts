import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key ends with the separator, so a key is also the prefix of the keys below it. */
export function buildStorageKey(...parts: string[]): string {
  return `${parts.join('|')}|`;
}

export async function readJson<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json ? JSON.parse(json) : undefined;
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}

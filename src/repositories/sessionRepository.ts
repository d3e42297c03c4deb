import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionSchema, type Session } from '../store/session';
import { writeEvictingCaches } from './responseCache';
import { buildStorageKey, readJson } from './storage';

export async function readSession(
  serverUrl: string,
): Promise<Session | undefined> {
  return sessionSchema.safeParse(
    await readJson(buildStorageKey('session', serverUrl)),
  ).data;
}

export function writeSession(
  serverUrl: string,
  session: Session | undefined,
): Promise<void> {
  const key = buildStorageKey('session', serverUrl);
  return session
    ? writeEvictingCaches(key, JSON.stringify(session))
    : AsyncStorage.removeItem(key);
}

import type { ThemePreference } from '../services/device';
import { writeEvictingCaches } from './responseCache';
import { buildStorageKey, readJson } from './storage';

const THEME_KEY = buildStorageKey('preference', 'theme');

export async function readThemePreference(): Promise<ThemePreference> {
  return (await readJson<ThemePreference>(THEME_KEY)) ?? 'system';
}

export function writeThemePreference(
  preference: ThemePreference,
): Promise<void> {
  return writeEvictingCaches(THEME_KEY, JSON.stringify(preference));
}

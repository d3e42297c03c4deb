import { writeEvictingCaches } from './responseCache';
import { buildStorageKey, readJson } from './storage';

const PROMPT_KEY = buildStorageKey('permission', 'notifications');

export async function hasPromptedForNotifications(): Promise<boolean> {
  return (await readJson<boolean>(PROMPT_KEY)) ?? false;
}

export function recordNotificationPrompt(): Promise<void> {
  return writeEvictingCaches(PROMPT_KEY, JSON.stringify(true));
}

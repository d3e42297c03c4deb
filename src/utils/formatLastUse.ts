import { formatDateTime } from './dates';

export function formatLastUse(lastUsedAt: string | null): string {
  return lastUsedAt ? `Last used: ${formatDateTime(lastUsedAt)}` : 'Never used';
}

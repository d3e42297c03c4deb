import {
  formatNumber,
  type Access,
  type Operation,
} from '@worksprig/core/common';
import { API_KEY_REQUESTS_PER_MINUTE } from '@worksprig/core/workspaces';

export const CONVENTIONS = [
  'Send an API key or a session token in the Authorization header, as a bearer token. A key belongs to one workspace; a session names its workspace in X-Workspace-Id.',
  'Lists take limit (up to 200) and cursor, and return items and nextCursor.',
  'Every write accepts an Idempotency-Key header. A repeat with the same key returns the first response.',
  'Instants are ISO 8601 in UTC, dates are YYYY-MM-DD, and weekday 0 is Sunday.',
  'Errors are RFC 9457 problems, with a stable code, a detail fit to show, and errors by field.',
  `A key may make ${formatNumber(API_KEY_REQUESTS_PER_MINUTE)} requests a minute. Past that it gets 429, with Retry-After.`,
];

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  public: 'No credentials needed',
  user: 'Any signed-in user',
  member: 'Any member',
  owner: 'The owner only',
};

export function describeAccess({ access, callers }: Operation): string {
  const credential = callers.includes('key')
    ? 'an API key or a session'
    : 'a session (not an API key)';
  return access === 'public'
    ? `${ACCESS_DESCRIPTIONS.public}.`
    : `${ACCESS_DESCRIPTIONS[access]}, with ${credential}.`;
}

/** The first segment of the path, by which the document and the reference group operations. */
export function getResourceName({ path }: Operation): string {
  return path.replace(/^\/([^/]+).*/, '$1');
}

export function formatResourceTitle(resourceName: string): string {
  return resourceName
    .replaceAll('-', ' ')
    .replace(/^api\b|^./, start => start.toUpperCase());
}

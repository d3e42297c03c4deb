import { parse as parseCookies } from 'cookie';
import type { CookieOptions } from 'express';
import { requireHttp, type RequestContext } from '../../platform/context';

const COOKIE_NAME = 'worksprig_refresh';

function getCookieOptions({ settings }: RequestContext): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    path: '/auth',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  };
}

/** A cross-site form cannot set this header, so it also guards the cookie against CSRF. */
export function isCookieClient(context: RequestContext): boolean {
  return requireHttp(context).request.get('X-Token-Storage') === 'cookie';
}

export function readRefreshCookie(context: RequestContext): string | undefined {
  const cookieHeader = requireHttp(context).request.get('Cookie') ?? '';
  return isCookieClient(context)
    ? parseCookies(cookieHeader)[COOKIE_NAME]
    : undefined;
}

export function writeRefreshCookie(
  context: RequestContext,
  refreshToken: string,
  lifetimeMs: number,
): void {
  requireHttp(context).response.cookie(COOKIE_NAME, refreshToken, {
    ...getCookieOptions(context),
    maxAge: lifetimeMs,
  });
}

export function clearRefreshCookie(context: RequestContext): void {
  requireHttp(context).response.clearCookie(
    COOKIE_NAME,
    getCookieOptions(context),
  );
}

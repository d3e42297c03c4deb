import type { ImageWidth } from '@worksprig/core/files';
import type { WorkspaceContext } from '../../platform/context';
import type { Settings } from '../../platform/settings';
import { HOUR_MS } from '../../platform/time/clock';
import { signText } from '../../platform/tokens';

export function signMediaPath(
  settings: Settings,
  path: string,
  expiresAtMs: number,
): string {
  return signText(settings.APP_SECRET, 'media', `${path} ${expiresAtMs}`);
}

/** Works only while the image has a public reference. */
export function buildPublicImageUrl(
  { settings, workspace }: WorkspaceContext,
  fileId: string,
  width?: ImageWidth,
): string {
  return `${settings.PUBLIC_URL}/media/${workspace.id}/${fileId}${width ? `?width=${width}` : ''}`;
}

/** Valid for one to two hours. The expiry is rounded, so the URL is stable enough to cache. */
export function buildSignedFileUrl(
  context: WorkspaceContext,
  fileId: string,
  width?: ImageWidth,
): string {
  const url = new URL(buildPublicImageUrl(context, fileId, width));
  const expiresAtMs = (Math.floor(context.clock.now() / HOUR_MS) + 2) * HOUR_MS;
  url.searchParams.set('expires', String(expiresAtMs));
  url.searchParams.set(
    'signature',
    signMediaPath(context.settings, url.pathname, expiresAtMs),
  );
  return url.href;
}

import { createHash } from 'node:crypto';
import type { FieldErrors } from '@worksprig/core/common';
import { IMAGE_WIDTHS, type ImageWidth } from '@worksprig/core/files';
import {
  listSiteFileIds,
  pickSiteContent,
  type SiteContent,
  type SitePage,
} from '@worksprig/core/sites';
import { eq, isNull } from 'drizzle-orm';
import type { WorkspaceContext } from '../../../platform/context';
import { matchWorkspace } from '../../../platform/database/queries';
import { bookingPages, buildBookingPageUrl } from '../../booking';
import {
  buildPublicImageUrl,
  buildSignedFileUrl,
  getImages,
  type FileRow,
} from '../../files';
import { mailingLists } from '../../mailingLists';
import { buildStylesheet } from './stylesheet';

interface SiteLocation {
  /** The canonical URL of the site, without a trailing slash. */
  url: string;
  /** The prefix of every page link. Empty on a custom domain. */
  basePath: string;
  isPreview: boolean;
}

/** The state of the form that a guest has just posted. */
export interface FormSubmission {
  blockIndex: number;
  isSent?: boolean;
  values?: Record<string, string>;
  errors?: FieldErrors;
  alert?: string;
}

function buildImageSources(
  context: WorkspaceContext,
  file: FileRow,
  isPreview: boolean,
) {
  const buildUrl = isPreview ? buildSignedFileUrl : buildPublicImageUrl;
  // Relative, so that a custom domain serves its own images.
  const buildPath = (width: ImageWidth) =>
    buildUrl(context, file.id, width).slice(context.settings.PUBLIC_URL.length);
  const fullWidth = file.width!;
  const widths = IMAGE_WIDTHS.filter(
    (_, index) => (IMAGE_WIDTHS[index - 1] ?? 0) < fullWidth,
  );
  return {
    iconPath: buildPath(160),
    shareUrl: buildUrl(context, file.id, 1280),
    attributes: {
      src: buildPath(1280),
      srcSet: widths
        .map(width => `${buildPath(width)} ${Math.min(width, fullWidth)}w`)
        .join(', '),
      width: fullWidth,
      height: file.height!,
    },
  };
}

function buildContentSecurityPolicy(
  stylesheet: string,
  isPreview: boolean,
): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
    "img-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    `frame-ancestors ${isPreview ? "'self'" : "'none'"}`,
  ].join('; ');
}

/** Loads everything that rendering `content` needs, so that the components do no I/O. */
export async function loadSiteView(
  context: WorkspaceContext,
  content: SiteContent,
  location: SiteLocation,
) {
  const { db } = context;
  const [stylesheet, files, bookingPageRows, mailingListRows] =
    await Promise.all([
      buildStylesheet(content.theme),
      getImages(context, listSiteFileIds(content)),
      db
        .select()
        .from(bookingPages)
        .where(
          matchWorkspace(
            context,
            bookingPages,
            eq(bookingPages.active, true),
            isNull(bookingPages.deletedAt),
          ),
        ),
      db
        .select()
        .from(mailingLists)
        .where(
          matchWorkspace(context, mailingLists, eq(mailingLists.active, true)),
        ),
    ]);
  return {
    ...pickSiteContent(content),
    ...location,
    stylesheet,
    contentSecurityPolicy: buildContentSecurityPolicy(
      stylesheet,
      location.isPreview,
    ),
    images: new Map(
      [...files].map(([id, file]) => [
        id,
        buildImageSources(context, file, location.isPreview),
      ]),
    ),
    bookingPages: bookingPageRows.map(page => ({
      ...page,
      url: buildBookingPageUrl(context, page),
    })),
    mailingLists: mailingListRows,
  };
}

export type SiteView = Awaited<ReturnType<typeof loadSiteView>>;

/** Prefixes a page path with the site's base path, and leaves a full link unchanged. */
export function resolveLink({ basePath }: SiteView, url: string): string {
  if (url === '/') {
    return basePath || '/';
  }
  return url.startsWith('/') ? basePath + url : url;
}

/** Other sites refuse to be framed, so a preview opens them in a new window. */
export function getLinkProps(view: SiteView, url: string) {
  return {
    href: resolveLink(view, url),
    target: view.isPreview && !url.startsWith('/') ? '_blank' : undefined,
  };
}

/** A site without a page at the root path shows its first page there. */
export function findPage(
  { pages }: SiteView,
  path: string,
): SitePage | undefined {
  return (
    pages.find(page => page.path === path) ??
    (path === '/' ? pages[0] : undefined)
  );
}

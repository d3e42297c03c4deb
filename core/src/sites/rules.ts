import {
  findMissingSiteBlockFields,
  listSiteBlockFileIds,
  type SiteBlock,
} from '../blocks';
import { defineRequiredText, type FieldErrors } from '../common';
import {
  DUPLICATE_PATH_MESSAGE,
  siteContentSchema,
  sitePageSchema,
  type SiteContent,
  type SitePage,
} from './schemas';

/** A page without a title is named after its path. */
export function getPageTitle({
  title,
  path,
}: Pick<SitePage, 'title' | 'path'>): string {
  const words = path.slice(1).replace(/[/_-]/g, ' ') || 'home';
  return title || words.charAt(0).toUpperCase() + words.slice(1);
}

export function pickSiteContent({
  name,
  theme,
  pages,
}: SiteContent): SiteContent {
  return { name, theme, pages };
}

export function listSiteFileIds({ theme, pages }: SiteContent): string[] {
  return [
    theme.logoFileId,
    ...pages.flatMap(page => [
      page.shareImageId,
      ...page.blocks.flatMap(listSiteBlockFileIds),
    ]),
  ].filter(fileId => fileId !== null);
}

function findBlockErrors(
  block: SiteBlock,
  pages: readonly SitePage[],
): FieldErrors {
  const url = 'url' in block ? block.url : undefined;
  const isBrokenLink =
    url?.startsWith('/') && !pages.some(page => page.path === url);
  return {
    ...findMissingSiteBlockFields(block),
    ...(isBrokenLink && {
      url: `A link leads to ${url}, which isn’t one of your pages.`,
    }),
  };
}

function listBlockErrors(pages: readonly SitePage[]) {
  return pages.flatMap((page, pageIndex) =>
    page.blocks.flatMap((block, blockIndex) =>
      Object.entries(findBlockErrors(block, pages)).map(([field, message]) => ({
        page,
        fieldPath: `pages.${pageIndex}.blocks.${blockIndex}.${field}`,
        message,
      })),
    ),
  );
}

/** What stops `pages` from being published, by field path. Each message names its page. */
export function findPublishErrors(pages: readonly SitePage[]): FieldErrors {
  if (pages.length === 0) {
    return { pages: 'Add a page before you publish.' };
  }
  return Object.fromEntries(
    listBlockErrors(pages).map(({ page, fieldPath, message }) => [
      fieldPath,
      `${getPageTitle(page)} page: ${message}`,
    ]),
  );
}

/** Content whose blocks have every field that publishing requires. */
export const completeSiteContentSchema = siteContentSchema.superRefine(
  ({ pages }, context) => {
    for (const { fieldPath, message } of listBlockErrors(pages)) {
      context.addIssue({ code: 'custom', path: fieldPath.split('.'), message });
    }
  },
);

export function definePageSettingsSchema(otherPages: readonly SitePage[]) {
  return sitePageSchema.omit({ blocks: true }).extend({
    title: defineRequiredText(80),
    path: sitePageSchema.shape.path.refine(
      path => otherPages.every(page => page.path !== path),
      DUPLICATE_PATH_MESSAGE,
    ),
  });
}

export function sumViews(rows: readonly { views: number }[]): number {
  return rows.reduce((total, row) => total + row.views, 0);
}

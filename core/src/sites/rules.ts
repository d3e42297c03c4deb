import { findMissingSiteBlockFields, listSiteBlockFileIds } from '../blocks';
import type { FieldErrors } from '../common';
import type { SiteContent, SitePage } from './schemas';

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

/** What stops `pages` from being published, by field path. Each message names its page. */
export function findPublishErrors(pages: readonly SitePage[]): FieldErrors {
  if (pages.length === 0) {
    return { pages: 'Add a page before you publish.' };
  }
  const errors: FieldErrors = {};
  pages.forEach((page, pageIndex) => {
    page.blocks.forEach((block, blockIndex) => {
      for (const [field, message] of Object.entries(
        findMissingSiteBlockFields(block),
      )) {
        errors[`pages.${pageIndex}.blocks.${blockIndex}.${field}`] =
          `${getPageTitle(page)} page: ${message}`;
      }
    });
  });
  return errors;
}

import { isDeepStrictEqual } from 'node:util';
import {
  findPublishErrors,
  getPageTitle,
  listSites,
  publishSite,
  saveSitePage,
  sitePageSchema,
  updateSite,
  type Site,
  type SitePage,
} from '@worksprig/core/sites';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import {
  matchRecord,
  matchWorkspace,
} from '../../../platform/database/queries';
import { ValidationError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { getSite, sites, siteVersions } from '../../sites';
import { ignoreNotFound } from './undoCreation';
import { compareFields, defineWriteTool, type UndoResult } from './writeTool';

/** The lock keeps an edit from slipping in between the fingerprint check and the write. */
async function lockSite(context: MemberContext, id: string): Promise<Site> {
  await context.db
    .select({ id: sites.id })
    .from(sites)
    .where(matchRecord(context, sites, id))
    .for('no key update');
  return getSite(context, { id });
}

async function findLiveVersion(context: MemberContext, site: Site) {
  const [version] = await context.db
    .select()
    .from(siteVersions)
    .where(
      matchWorkspace(
        context,
        siteVersions,
        eq(siteVersions.siteId, site.id),
        eq(siteVersions.number, site.publishedVersion),
      ),
    );
  return version;
}

function buildTarget({ id, name }: Site) {
  return { type: 'site' as const, id, name };
}

function listDifferingPages(
  pages: SitePage[],
  otherPages: SitePage[],
): SitePage[] {
  return pages.filter(
    page => !otherPages.some(other => isDeepStrictEqual(page, other)),
  );
}

async function removeAddedPage(
  context: MemberContext,
  id: string,
  addedPage: SitePage,
): Promise<UndoResult> {
  const site = await lockSite(context, id).catch(ignoreNotFound);
  const page = site?.pages.find(({ path }) => path === addedPage.path);
  if (!site || !page) {
    return { revertedCount: 0, skipped: [] };
  }
  const isLive = (await findLiveVersion(context, site))?.pages.some(
    ({ path }) => path === page.path,
  );
  if (isLive || !isDeepStrictEqual(page, addedPage)) {
    return { revertedCount: 0, skipped: [buildTarget(site)] };
  }
  await runOperation(context, updateSite, {
    id,
    draftVersion: site.draftVersion,
    pages: site.pages.filter(other => other !== page),
  });
  return { revertedCount: 1, skipped: [] };
}

// `freeze` drops the version that the model may have read, because the card's revision replaces it.
export const SITE_TOOLS = [
  defineWriteTool(saveSitePage, {
    async propose(context, { id, ...changes }) {
      const site = await lockSite(context, id);
      const page = site.pages.find(({ path }) => path === changes.path);
      return {
        title: page
          ? `Change the page “${getPageTitle(page)}” of “${site.name}”`
          : `Add the page “${getPageTitle({ title: '', ...changes })}” to “${site.name}”`,
        target: buildTarget(site),
        ...compareFields(page ?? {}, changes),
        notes: [
          'Only the draft changes. Visitors see it once the site is published.',
        ],
        canUndo: !page,
      };
    },
    freeze: input => ({ ...input, draftVersion: undefined }),
    undo: {
      revert: (context, { input }) =>
        removeAddedPage(context, input.id, sitePageSchema.parse(input)),
    },
  }),

  defineWriteTool(publishSite, {
    async propose(context, { id }) {
      const site = await lockSite(context, id);
      const errors = findPublishErrors(site.pages);
      if (Object.keys(errors).length > 0) {
        throw new ValidationError(errors, 'site_incomplete');
      }
      const {
        pages: livePages,
        name,
        theme,
      } = (await findLiveVersion(context, site)) ?? { ...site, pages: [] };
      return {
        title: `Publish “${site.name}”`,
        target: buildTarget(site),
        before: { pages: listDifferingPages(livePages, site.pages) },
        after: { pages: listDifferingPages(site.pages, livePages) },
        notes: [
          `The whole draft goes live at ${site.url}.`,
          !isDeepStrictEqual([name, theme], [site.name, site.theme]) &&
            'Its name or appearance changes too.',
        ],
        version: [site.draftVersion, site.publishedVersion],
      };
    },
    freeze: ({ id }) => ({ id }),
    listOperation: listSites,
  }),
];

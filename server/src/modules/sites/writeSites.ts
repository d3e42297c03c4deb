import { isDeepStrictEqual } from 'node:util';
import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/sites';
import {
  createSiteTheme,
  listSiteFileIds,
  pickSiteContent,
  siteContentSchema,
  type Site,
  type SiteFields,
} from '@worksprig/core/sites';
import type { WorkspaceContext } from '../../platform/context';
import {
  mapSlugConflict,
  matchRecord,
  requireRow,
} from '../../platform/database/queries';
import { parseInput } from '../../platform/http/input';
import { getInstant } from '../../platform/time/clock';
import { getImages, setFileReferences } from '../files';
import { buildRecordValues } from '../workspaces';
import { lockSite, serializeSite } from './readSites';
import { siteEvents } from './siteEvents';
import { sites, UNIQUE_SLUG_CONSTRAINT, type SiteRow } from './tables';
import { findLiveVersion } from './versions';

const mapDuplicateSlug = mapSlugConflict(UNIQUE_SLUG_CONSTRAINT);

async function referenceDraftImages(
  context: WorkspaceContext,
  site: Site,
): Promise<void> {
  const fileIds = listSiteFileIds(site);
  await getImages(context, fileIds);
  await setFileReferences(context, { type: 'site', id: site.id }, fileIds);
}

export async function updateSiteRow(
  context: WorkspaceContext,
  id: string,
  values: Partial<SiteRow>,
): Promise<Site> {
  const rows = await context.db
    .update(sites)
    .set(values)
    .where(matchRecord(context, sites, id))
    .returning()
    .catch(mapDuplicateSlug);
  siteEvents.emit('change');
  return serializeSite(context, requireRow(rows, 'site'));
}

/** `site` must be locked. */
export async function saveDraft(
  context: WorkspaceContext,
  site: SiteRow,
  changes: Partial<SiteFields>,
): Promise<Site> {
  const liveVersion = await findLiveVersion(context, site);
  const savedSite = await updateSiteRow(context, site.id, {
    ...changes,
    draftVersion: site.draftVersion + 1,
    hasUnpublishedChanges: !isDeepStrictEqual(
      pickSiteContent({ ...site, ...changes }),
      liveVersion && pickSiteContent(liveVersion),
    ),
    updatedAt: getInstant(context.clock),
  });
  await referenceDraftImages(context, savedSite);
  return savedSite;
}

export async function createSite(
  context: WorkspaceContext,
  {
    theme = createSiteTheme('studio'),
    ...fields
  }: ParsedInput<typeof operations.createSite>,
) {
  const rows = await context.db
    .insert(sites)
    .values({
      ...fields,
      ...buildRecordValues(context),
      theme,
      updatedAt: getInstant(context.clock),
    })
    .returning()
    .catch(mapDuplicateSlug);
  const site = serializeSite(context, requireRow(rows, 'site'));
  await referenceDraftImages(context, site);
  return site;
}

export async function updateSite(
  context: WorkspaceContext,
  { id, draftVersion, ...changes }: ParsedInput<typeof operations.updateSite>,
) {
  return saveDraft(
    context,
    await lockSite(context, { id, draftVersion }),
    changes,
  );
}

export async function saveSitePage(
  context: WorkspaceContext,
  { id, draftVersion, ...fields }: ParsedInput<typeof operations.saveSitePage>,
) {
  const site = await lockSite(context, { id, draftVersion });
  const pages = site.pages.some(page => page.path === fields.path)
    ? site.pages.map(page =>
        page.path === fields.path ? { ...page, ...fields } : page,
      )
    : [...site.pages, fields];
  return saveDraft(
    context,
    site,
    parseInput(siteContentSchema, { ...site, pages }),
  );
}

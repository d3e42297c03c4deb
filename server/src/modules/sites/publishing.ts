import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/sites';
import {
  findPublishErrors,
  listSiteFileIds,
  pickSiteContent,
} from '@worksprig/core/sites';
import { eq, max } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ValidationError } from '../../platform/errors';
import { setFileReferences } from '../files';
import { lockSite } from './readSites';
import { siteEvents } from './siteEvents';
import { sites, siteVersions, type SiteRow } from './tables';
import {
  createSiteBackup,
  deleteVersions,
  findLiveVersion,
  insertVersion,
  matchVersions,
} from './versions';
import { saveDraft, updateSiteRow } from './writeSites';

async function makeLiveImagesPrivate(
  context: WorkspaceContext,
  site: SiteRow,
): Promise<void> {
  const version = await findLiveVersion(context, site);
  if (version) {
    await setFileReferences(
      context,
      { type: 'siteVersion', id: version.id },
      listSiteFileIds(version),
    );
  }
}

export async function publishSite(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.publishSite>,
) {
  const site = await lockSite(context, input);
  const errors = findPublishErrors(site.pages);
  if (Object.keys(errors).length > 0) {
    throw new ValidationError(errors, 'site_incomplete');
  }
  const [latest] = await context.db
    .select({ number: max(siteVersions.number) })
    .from(siteVersions)
    .where(matchVersions(context, site.id));
  const publishedVersion = (latest?.number ?? 0) + 1;
  await makeLiveImagesPrivate(context, site);
  await insertVersion(context, site, publishedVersion);
  return updateSiteRow(context, site.id, {
    publishedVersion,
    hasUnpublishedChanges: false,
  });
}

export async function unpublishSite(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  await makeLiveImagesPrivate(context, await lockSite(context, { id }));
  return updateSiteRow(context, id, {
    publishedVersion: 0,
    hasUnpublishedChanges: true,
  });
}

export async function unpublishAllSites(
  context: WorkspaceContext,
): Promise<void> {
  await context.db
    .update(sites)
    .set({ publishedVersion: 0 })
    .where(matchWorkspace(context, sites));
  siteEvents.emit('change');
}

export async function restoreSiteVersion(
  context: WorkspaceContext,
  { id, versionId }: ParsedInput<typeof operations.restoreSiteVersion>,
) {
  const site = await lockSite(context, { id });
  const version = requireRow(
    await context.db
      .select()
      .from(siteVersions)
      .where(matchVersions(context, id, eq(siteVersions.id, versionId))),
    'version',
  );
  if (site.hasUnpublishedChanges) {
    await createSiteBackup(context, site);
  }
  return saveDraft(context, site, pickSiteContent(version));
}

export async function deleteSite(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  await lockSite(context, { id });
  await deleteVersions(context, id);
  await setFileReferences(context, { type: 'site', id }, []);
  await context.db.delete(sites).where(matchRecord(context, sites, id));
  siteEvents.emit('change');
  return { id };
}

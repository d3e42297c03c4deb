import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/sites';
import {
  listSiteFileIds,
  pickSiteContent,
  type SiteContent,
} from '@worksprig/core/sites';
import { desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { getImages, setFileReferences } from '../files';
import { buildRecordValues } from '../workspaces';
import { getSiteRow, lockSite } from './readSites';
import { siteVersions, type SiteRow, type SiteVersionRow } from './tables';

const MAX_BACKUP_COUNT = 20;

export function matchVersions(
  context: WorkspaceContext,
  siteId: string,
  condition?: SQL,
): SQL {
  return matchWorkspace(
    context,
    siteVersions,
    eq(siteVersions.siteId, siteId),
    condition,
  );
}

export async function findLiveVersion(
  context: WorkspaceContext,
  site: Pick<SiteRow, 'id' | 'publishedVersion'>,
): Promise<SiteVersionRow | undefined> {
  const [version] = await context.db
    .select()
    .from(siteVersions)
    .where(
      matchVersions(
        context,
        site.id,
        eq(siteVersions.number, site.publishedVersion),
      ),
    );
  return version;
}

/** A version with a `number` is about to go live, so its images become public. */
export async function insertVersion(
  context: WorkspaceContext,
  site: SiteContent & { id: string },
  number: number | null,
): Promise<SiteVersionRow> {
  const fileIds = listSiteFileIds(site);
  await getImages(context, fileIds);
  const rows = await context.db
    .insert(siteVersions)
    .values({
      ...buildRecordValues(context),
      ...pickSiteContent(site),
      siteId: site.id,
      number,
    })
    .returning();
  const version = requireRow(rows, 'version');
  await setFileReferences(
    context,
    { type: 'siteVersion', id: version.id },
    fileIds,
    {
      isPublic: number !== null,
    },
  );
  return version;
}

export async function deleteVersions(
  context: WorkspaceContext,
  siteId: string,
  condition?: SQL,
): Promise<void> {
  const deletedVersions = await context.db
    .delete(siteVersions)
    .where(matchVersions(context, siteId, condition))
    .returning({ id: siteVersions.id });
  for (const { id } of deletedVersions) {
    await setFileReferences(context, { type: 'siteVersion', id }, []);
  }
}

export async function createSiteBackup(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.createSiteBackup>,
) {
  const { id } = await lockSite(context, { id: input.id });
  const backup = await insertVersion(context, input, null);
  const excessBackupIds = context.db
    .select({ id: siteVersions.id })
    .from(siteVersions)
    .where(matchVersions(context, id, isNull(siteVersions.number)))
    .orderBy(desc(siteVersions.createdAt), desc(siteVersions.id))
    .offset(MAX_BACKUP_COUNT);
  await deleteVersions(context, id, inArray(siteVersions.id, excessBackupIds));
  return backup;
}

export async function listSiteVersions(
  context: WorkspaceContext,
  { id, ...page }: ParsedInput<typeof operations.listSiteVersions>,
) {
  await getSiteRow(context, id);
  const query = context.db
    .select({
      id: siteVersions.id,
      number: siteVersions.number,
      createdAt: siteVersions.createdAt,
      pageCount: sql<number>`jsonb_array_length(${siteVersions.pages})`,
    })
    .from(siteVersions)
    .$dynamic();
  return queryPage(query, page, {
    where: matchVersions(context, id),
    orderBy: [siteVersions.createdAt, siteVersions.id],
    direction: 'desc',
    getKey: row => [row.createdAt, row.id],
  });
}

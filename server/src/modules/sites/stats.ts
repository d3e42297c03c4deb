import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/sites';
import { between, desc, eq, sql, sum } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { addDays, getLocalDate } from '../../platform/time/zones';
import { getSiteRow } from './readSites';
import { siteReferrers, siteStats } from './tables';

const TOP_ROW_COUNT = 10;

export async function getSiteStats(
  context: WorkspaceContext,
  { id, days: dayCount }: ParsedInput<typeof operations.getSiteStats>,
): Promise<operations.SiteStats> {
  const { db, clock, workspace } = context;
  await getSiteRow(context, id);
  const lastDate = getLocalDate(clock.now(), workspace.timeZone);
  const firstDate = addDays(lastDate, 1 - dayCount);

  function selectViewTotals(
    table: typeof siteStats | typeof siteReferrers,
    key: AnyPgColumn,
    limit: number,
  ) {
    const views = sum(table.views).mapWith(Number);
    return db
      .select({ key: sql<string>`${key}`, views })
      .from(table)
      .where(
        matchWorkspace(
          context,
          table,
          eq(table.siteId, id),
          between(table.date, firstDate, lastDate),
        ),
      )
      .groupBy(key)
      .orderBy(desc(views), key)
      .limit(limit);
  }

  const dateRows = await selectViewTotals(siteStats, siteStats.date, dayCount);
  const pathRows = await selectViewTotals(
    siteStats,
    siteStats.path,
    TOP_ROW_COUNT,
  );
  const hostRows = await selectViewTotals(
    siteReferrers,
    siteReferrers.host,
    TOP_ROW_COUNT,
  );
  const viewsByDate = new Map(dateRows.map(row => [row.key, row.views]));
  return {
    days: Array.from({ length: dayCount }, (_, index) => {
      const date = addDays(firstDate, index);
      return { date, views: viewsByDate.get(date) ?? 0 };
    }),
    topPages: pathRows.map(({ key, views }) => ({ path: key, views })),
    referrers: hostRows.map(({ key, views }) => ({ host: key, views })),
  };
}

import { domainNameSchema } from '@worksprig/core/sites';
import { sql } from 'drizzle-orm';
import type { Request } from 'express';
import { isbot } from 'isbot';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../platform/context';
import { MINUTE_MS } from '../../../platform/time/clock';
import { getLocalDate } from '../../../platform/time/zones';
import { siteReferrers, siteStats } from '../tables';
import type { HostedSite } from './siteCache';

const FLUSH_INTERVAL_MS = 500;
// The Referer header is client input, so the rows that it can create are bounded.
const MAX_BATCH_HOST_COUNT = 20;

/** The views of one site within one minute, which never spans two local dates. */
interface ViewBatch {
  site: HostedSite;
  epochMinute: number;
  viewsByPath: Map<string, number>;
  viewsByHost: Map<string, number>;
}

const botUserAgents = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: userAgent => userAgent === '' || isbot(userAgent),
});

function isVisitorView({ method, headers }: Request): boolean {
  const isPrefetch = headers['sec-purpose'] !== undefined;
  return (
    method === 'GET' &&
    !isPrefetch &&
    !botUserAgents.memo(headers['user-agent'] ?? '')
  );
}

/** Empty for a direct visit. Undefined for an internal link, an IP address or a malformed header. */
function getReferrerHost(request: Request): string | undefined {
  const { referer } = request.headers;
  if (!referer) {
    return '';
  }
  const hostname = URL.canParse(referer)
    ? new URL(referer).hostname
    : undefined;
  return hostname === request.hostname
    ? undefined
    : domainNameSchema.safeParse(hostname).data?.replace(/^www\./, '');
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

async function writeBatch(
  { db }: Context,
  { site, epochMinute, viewsByPath, viewsByHost }: ViewBatch,
): Promise<void> {
  const key = {
    workspaceId: site.workspaceId,
    siteId: site.id,
    date: getLocalDate(epochMinute * MINUTE_MS, site.timeZone),
  };
  await db
    .insert(siteStats)
    .values(
      [...viewsByPath].sort().map(([path, views]) => ({ ...key, path, views })),
    )
    .onConflictDoUpdate({
      target: [
        siteStats.workspaceId,
        siteStats.siteId,
        siteStats.date,
        siteStats.path,
      ],
      set: { views: sql`${siteStats.views} + excluded.views` },
    });
  if (viewsByHost.size > 0) {
    await db
      .insert(siteReferrers)
      // Sorted rows keep two processes from deadlocking.
      .values(
        [...viewsByHost]
          .sort()
          .map(([host, views]) => ({ ...key, host, views })),
      )
      .onConflictDoUpdate({
        target: [
          siteReferrers.workspaceId,
          siteReferrers.siteId,
          siteReferrers.date,
          siteReferrers.host,
        ],
        set: { views: sql`${siteReferrers.views} + excluded.views` },
      });
  }
}

/** Counts views in memory, and adds them to the database in batches. */
export function startViewCounter(context: Context) {
  const batches = new Map<string, ViewBatch>();
  let lastFlush = Promise.resolve();

  async function writeBatches(): Promise<void> {
    const pendingBatches = [...batches.values()];
    batches.clear();
    for (const batch of pendingBatches) {
      await writeBatch(context, batch).catch(error =>
        context.logger.warn({ error }, 'Dropped a batch of site views'),
      );
    }
  }

  function flushBatches(): Promise<void> {
    lastFlush = lastFlush.then(writeBatches);
    return lastFlush;
  }

  const timer = setInterval(flushBatches, FLUSH_INTERVAL_MS).unref();

  return {
    countView(request: Request, site: HostedSite, path: string): void {
      if (!isVisitorView(request)) {
        return;
      }
      const epochMinute = Math.floor(context.clock.now() / MINUTE_MS);
      const key = `${site.workspaceId} ${site.id} ${epochMinute}`;
      const batch = batches.get(key) ?? {
        site,
        epochMinute,
        viewsByPath: new Map(),
        viewsByHost: new Map(),
      };
      batches.set(key, batch);
      incrementCount(batch.viewsByPath, path);
      const host = getReferrerHost(request);
      if (
        host !== undefined &&
        (batch.viewsByHost.has(host) ||
          batch.viewsByHost.size < MAX_BATCH_HOST_COUNT)
      ) {
        incrementCount(batch.viewsByHost, host);
      }
    },
    stop(): Promise<void> {
      clearInterval(timer);
      return flushBatches();
    },
  };
}

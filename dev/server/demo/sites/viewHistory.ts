import { siteReferrers, siteStats } from '../../../../server/src/modules/sites';
import type { WorkspaceContext } from '../../../../server/src/platform/context';
import {
  addDays,
  getLocalDate,
} from '../../../../server/src/platform/time/zones';

const DAY_COUNT = 90;
const PATH_SHARES = {
  '/': 0.5,
  '/classes': 0.28,
  '/about': 0.13,
  '/contact': 0.09,
};
const HOST_SHARES = {
  'google.com': 0.24,
  '': 0.15,
  'instagram.com': 0.11,
  'bristolweekly.example': 0.04,
};

export async function seedViewHistory(
  { db, clock, workspace }: WorkspaceContext,
  siteId: string,
): Promise<void> {
  const today = getLocalDate(clock.now(), workspace.timeZone);
  const days = Array.from({ length: DAY_COUNT }, (_, index) => ({
    key: {
      workspaceId: workspace.id,
      siteId,
      date: addDays(today, index + 1 - DAY_COUNT),
    },
    // Growth, a weekly cycle and noise.
    viewCount:
      45 +
      index +
      16 * Math.sin((index * 2 * Math.PI) / 7) +
      ((index * index) % 19),
  }));
  await db.insert(siteStats).values(
    days.flatMap(({ key, viewCount }) =>
      Object.entries(PATH_SHARES).map(([path, share]) => ({
        ...key,
        path,
        views: Math.round(viewCount * share),
      })),
    ),
  );
  await db.insert(siteReferrers).values(
    days.flatMap(({ key, viewCount }) =>
      Object.entries(HOST_SHARES).map(([host, share]) => ({
        ...key,
        host,
        views: Math.round(viewCount * share),
      })),
    ),
  );
}

import {
  METRIC_NAMES,
  sumValues,
  type Analytics,
  type Metric,
  type MetricName,
} from '@worksprig/core/analytics';
import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { agreements, buildAgreementVisibility } from '../../modules/agreements';
import { bookings } from '../../modules/booking';
import { campaigns } from '../../modules/campaigns';
import { contacts } from '../../modules/contacts';
import { ledgerEntries } from '../../modules/credits';
import { siteStats } from '../../modules/sites';
import type { MemberContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { addDays, getDayStart } from '../../platform/time/zones';

interface MetricSource {
  /** The instant, or the date in the workspace's zone, at which a row counts. */
  timeColumn: PgColumn;
  aggregate: SQL;
  condition: SQL;
}

/** The start of each day, followed by the end of the last one. */
interface DayBounds {
  dates: string[];
  instants: string[];
}

const ROW_COUNT = sql`count(*)`;

function buildMetricSources(
  context: MemberContext,
): Record<MetricName, MetricSource> {
  const sumCampaignCounter = (counter: PgColumn) => ({
    timeColumn: campaigns.startedAt,
    aggregate: sql`sum(${counter})`,
    condition: matchWorkspace(context, campaigns),
  });
  return {
    emailsSent: sumCampaignCounter(campaigns.sentCount),
    emailsOpened: sumCampaignCounter(campaigns.openedCount),
    emailsClicked: sumCampaignCounter(campaigns.clickedCount),
    bookings: {
      timeColumn: bookings.createdAt,
      aggregate: ROW_COUNT,
      condition: matchWorkspace(
        context,
        bookings,
        eq(bookings.status, 'confirmed'),
      ),
    },
    siteViews: {
      timeColumn: siteStats.date,
      aggregate: sql`sum(${siteStats.views})`,
      condition: matchWorkspace(context, siteStats),
    },
    agreementsCompleted: {
      timeColumn: agreements.completedAt,
      aggregate: ROW_COUNT,
      condition: buildAgreementVisibility(context),
    },
    newContacts: {
      timeColumn: contacts.createdAt,
      aggregate: ROW_COUNT,
      condition: matchWorkspace(context, contacts),
    },
    creditsSpent: {
      timeColumn: ledgerEntries.createdAt,
      aggregate: sql`-sum(${ledgerEntries.delta})`,
      condition: matchWorkspace(
        context,
        ledgerEntries,
        inArray(ledgerEntries.reason, [
          'agent',
          'ai_coach',
          'campaign',
          'refund',
        ]),
      ),
    },
  };
}

async function listDailyValues(
  { db }: MemberContext,
  { timeColumn, aggregate, condition }: MetricSource,
  dayBounds: DayBounds,
): Promise<number[]> {
  const timeType = timeColumn.getSQLType();
  const bounds = timeType === 'date' ? dayBounds.dates : dayBounds.instants;
  // A binary search of the bounds is cheaper than a zone conversion of each row.
  const dayIndex =
    sql<number>`width_bucket(${timeColumn}, ${sql.param(bounds)}::${sql.raw(timeType)}[]) - 1`.as(
      'day_index',
    );
  const rows = await db
    .select({ dayIndex, value: sql`${aggregate}`.mapWith(Number) })
    .from(timeColumn.table)
    .where(
      and(condition, gte(timeColumn, bounds[0]), lt(timeColumn, bounds.at(-1))),
    )
    .groupBy(dayIndex);
  const values = new Array<number>(bounds.length - 1).fill(0);
  for (const row of rows) {
    values[row.dayIndex] = row.value;
  }
  return values;
}

/** Every metric over two consecutive periods of `dayCount` days, the earlier of which starts on `firstDate`. */
export async function getMetrics(
  context: MemberContext,
  firstDate: string,
  dayCount: number,
): Promise<Analytics['metrics']> {
  const dates = Array.from({ length: 2 * dayCount + 1 }, (_, index) =>
    addDays(firstDate, index),
  );
  const instants = dates.map(date =>
    getDayStart(date, context.workspace.timeZone),
  );
  const sources = buildMetricSources(context);
  const entries: [MetricName, Metric][] = [];
  // In sequence, so that one request does not take most of the connection pool.
  for (const name of METRIC_NAMES) {
    const dailyValues = await listDailyValues(context, sources[name], {
      dates,
      instants,
    });
    const previousValues = dailyValues.slice(0, dayCount);
    const values = dailyValues.slice(dayCount);
    entries.push([
      name,
      {
        total: sumValues(values),
        previousTotal: sumValues(previousValues),
        values,
        previousValues,
      },
    ]);
  }
  return Object.fromEntries(entries) as Analytics['metrics'];
}

import type { PageInput, ResultPage } from '@worksprig/core/common';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgSelect, PgTable } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { ValidationError } from '../errors';
import type { Database } from './connection';

const cursorSchema = z.tuple([z.string(), z.string()]);

/** The sort value and the id of the last row of a page. */
export type CursorKey = z.infer<typeof cursorSchema>;

interface KeysetOptions<Row> {
  where: SQL | undefined;
  orderBy: [sortColumn: PgColumn, idColumn: PgColumn];
  direction: 'asc' | 'desc';
  getKey(row: Row): CursorKey;
}

export function decodeCursor(cursor: string): CursorKey {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ValidationError({
      cursor: 'Use the nextCursor value of the previous page.',
    });
  }
}

/** `rows` holds up to `limit + 1` rows; the extra one shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => CursorKey,
): ResultPage<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url')
      : null,
  };
}

/** Keyset paging of a `$dynamic()` query: a late page costs the same as the first. */
export async function queryPage<Query extends PgSelect>(
  query: Query,
  { limit, cursor }: PageInput,
  { where, orderBy, direction, getKey }: KeysetOptions<Awaited<Query>[number]>,
): Promise<ResultPage<Awaited<Query>[number]>> {
  const key = cursor ? decodeCursor(cursor) : undefined;
  const comparison = direction === 'asc' ? sql`>` : sql`<`;
  const afterCursor =
    key &&
    sql`(${orderBy[0]}, ${orderBy[1]}) ${comparison} (${key[0]}, ${key[1]})`;
  const rows = await query
    .where(and(where, afterCursor))
    .orderBy(...orderBy.map(direction === 'asc' ? asc : desc))
    .limit(limit + 1);
  return buildPage(rows as Awaited<Query>[number][], limit, getKey);
}

/** Whole rows of `table`, newest first. */
export function queryNewestRows<
  Table extends PgTable & { id: PgColumn; createdAt: PgColumn },
>(
  db: Database,
  table: Table,
  where: SQL | undefined,
  page: PageInput,
): Promise<ResultPage<Table['$inferSelect']>> {
  return queryPage(
    db
      .select()
      .from(table as PgTable)
      .$dynamic(),
    page,
    {
      where,
      orderBy: [table.createdAt, table.id],
      direction: 'desc',
      getKey: row => [String(row.createdAt), String(row.id)],
    },
  );
}

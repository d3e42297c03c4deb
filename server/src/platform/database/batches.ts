import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connection';

export const BATCH_SIZE = 500;

/** Omits `workspaceId`: with an equality on that column, PostgreSQL does not seek by a row comparison that starts with it. */
function listKeysetFields(table: PgTable) {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyColumns =
    primaryKeys[0]?.columns ?? columns.filter(column => column.primary);
  const fields = Object.entries(getTableColumns(table)).filter(
    ([fieldName]) => fieldName !== 'workspaceId',
  );
  return keyColumns.flatMap(({ name }) =>
    fields.filter(([, column]) => column.name === name),
  );
}

/** Yields the matching rows in primary-key order, and holds no connection between batches. */
export async function* readInBatches<Table extends PgTable>(
  db: Database,
  table: Table,
  condition: SQL | undefined,
  batchSize = BATCH_SIZE,
): AsyncGenerator<Table['$inferSelect'][]> {
  const keyFields = listKeysetFields(table);
  const keyColumns = keyFields.map(([, column]) => column);
  let afterLastRow: SQL | undefined;
  while (true) {
    const rows = await db
      .select()
      .from(table as PgTable)
      .where(and(condition, afterLastRow))
      .orderBy(...keyColumns)
      .limit(batchSize);
    const lastRow = rows.at(-1);
    if (!lastRow) {
      return;
    }
    yield rows;
    afterLastRow = sql`${keyColumns} > ${keyFields.map(([fieldName]) => lastRow[fieldName])}`;
  }
}

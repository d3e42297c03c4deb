import {
  customType,
  foreignKey,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type UpdateDeleteAction,
} from 'drizzle-orm/pg-core';
import { v7 as generateUuid } from 'uuid';

interface WorkspaceKey {
  workspaceId: AnyPgColumn;
  id: AnyPgColumn;
}

/** A time-ordered UUID, which keeps index inserts local. */
export function generateId(): string {
  return generateUuid();
}

/** A `timestamptz` that reads and writes as an ISO string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export function defineIdColumn() {
  return uuid().notNull().$defaultFn(generateId);
}

export function defineWorkspaceKey(table: WorkspaceKey) {
  return primaryKey({ columns: [table.workspaceId, table.id] });
}

/** A foreign key that includes `workspaceId`, so a reference into another workspace fails. */
export function defineWorkspaceReference(
  name: string,
  columns: [workspaceId: AnyPgColumn, recordId: AnyPgColumn],
  target: WorkspaceKey,
  onDelete: UpdateDeleteAction = 'cascade',
) {
  return foreignKey({
    name,
    columns,
    foreignColumns: [target.workspaceId, target.id],
  }).onDelete(onDelete);
}

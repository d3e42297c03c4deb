import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import pg from 'pg';
import { ConflictError, NotFoundError } from '../errors';
import type { Database } from './connection';

interface WorkspaceScope {
  workspace: { id: string };
}

export function matchWorkspace(
  scope: WorkspaceScope,
  table: { workspaceId: Column },
  ...conditions: (SQL | undefined)[]
): SQL {
  return sql`${and(eq(table.workspaceId, scope.workspace.id), ...conditions)}`;
}

export function matchRecord(
  scope: WorkspaceScope,
  table: { workspaceId: Column; id: Column },
  id: string,
): SQL {
  return matchWorkspace(scope, table, eq(table.id, id));
}

/** Like `inArray`, but with one parameter, so the length of `ids` is unlimited. */
export function matchIds(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Returns the first row, or throws a 404 that names `recordName`. */
export function requireRow<Row>(rows: Row[], recordName: string): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new NotFoundError(recordName);
  }
  return row;
}

/** A LIKE pattern that matches `text` literally, at any position. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Blocks until the lock `name` is free, and holds it until the transaction ends. */
export async function acquireLock(
  db: Database,
  name: string,
  mode: 'exclusive' | 'shared' = 'exclusive',
): Promise<void> {
  const lockFunction =
    mode === 'shared'
      ? sql`pg_advisory_xact_lock_shared`
      : sql`pg_advisory_xact_lock`;
  await db.execute(sql`select ${lockFunction}(hashtextextended(${name}, 0))`);
}

/** Builds a hot query once per pool, which spares Drizzle's SQL generation on each call. */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return db => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

export function findDatabaseError(
  error: unknown,
): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) {
    return error;
  }
  return error instanceof Error ? findDatabaseError(error.cause) : undefined;
}

/** A `.catch` handler that turns a violation of `constraintName` into the given error. */
export function mapConstraintError(
  constraintName: string,
  createError: () => Error,
) {
  return (error: unknown): never => {
    throw findDatabaseError(error)?.constraint === constraintName
      ? createError()
      : error;
  };
}

export function mapSlugConflict(constraintName: string) {
  const message = 'This link is taken. Try another.';
  return mapConstraintError(
    constraintName,
    () =>
      new ConflictError('slug_taken', message, { errors: { slug: message } }),
  );
}

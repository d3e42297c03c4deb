import { and, eq, type Column } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';

export function matchOwnRows(
  { actor }: UserContext,
  table: { userId: Column },
) {
  return eq(table.userId, actor.userId);
}

export function matchOwnRecord(
  context: UserContext,
  table: { userId: Column; id: Column },
  id: string,
) {
  return and(matchOwnRows(context, table), eq(table.id, id));
}

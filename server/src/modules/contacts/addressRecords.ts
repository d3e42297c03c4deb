import { eq, sql, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { acquireLock, matchWorkspace } from '../../platform/database/queries';
import { workspaces } from '../workspaces';
import { addressRecords } from './tables';

/** `email` is a value or, for a set of rows, a column expression. */
export function buildAddressHash(
  { workspace }: WorkspaceContext,
  email: string | SQL,
): SQL {
  const addressKey = sql`(select address_key from ${workspaces} where id = ${workspace.id})`;
  return sql`sha256(convert_to(${addressKey} || ${email}, 'UTF8'))`;
}

export function matchAddressRecord(
  context: WorkspaceContext,
  email: string,
): SQL {
  return matchWorkspace(
    context,
    addressRecords,
    eq(addressRecords.addressHash, buildAddressHash(context, email)),
  );
}

/**
 * Serializes changes to addresses and consent in a workspace, so that a contact cannot be
 * added between an unsubscribe's two writes. Take it before any lock on a contact row.
 */
export function lockAddresses(
  context: WorkspaceContext,
  mode: 'exclusive' | 'shared' = 'exclusive',
): Promise<void> {
  return acquireLock(context.db, `addresses:${context.workspace.id}`, mode);
}

export async function findAddressRecord(
  context: WorkspaceContext,
  email: string,
) {
  const [record] = await context.db
    .select()
    .from(addressRecords)
    .where(matchAddressRecord(context, email));
  return record;
}

import { unescape as decodePercentEncoding } from 'node:querystring';
import type { PageInput } from '@worksprig/core/common';
import { and, eq } from 'drizzle-orm';
import {
  requireHttp,
  type RequestContext,
  type UserContext,
} from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import { requireRow } from '../../platform/database/queries';
import { sessions } from './tables';

export function readDeviceName(context: RequestContext): string {
  const encodedName =
    requireHttp(context).request.get('X-Device-Name') || 'Unknown device';
  return decodePercentEncoding(encodedName)
    .replace(/\p{Control}/gu, '')
    .slice(0, 100);
}

export async function listDevices(
  { db, actor }: UserContext,
  pageInput: PageInput,
) {
  const page = await queryNewestRows(
    db,
    sessions,
    eq(sessions.userId, actor.userId),
    pageInput,
  );
  return {
    ...page,
    items: page.items.map(session => ({
      id: session.id,
      name: session.deviceName,
      isCurrent: session.id === actor.credentialId,
      createdAt: session.createdAt,
      lastActiveAt: session.refreshedAt,
    })),
  };
}

export async function deleteDevice(
  { db, actor }: UserContext,
  { id }: { id: string },
) {
  return requireRow(
    await db
      .delete(sessions)
      .where(and(eq(sessions.userId, actor.userId), eq(sessions.id, id)))
      .returning(),
    'device',
  );
}

import * as z from 'zod';
import type { Context } from '../../platform/context';
import { NotFoundError } from '../../platform/errors';
import { decryptToken, encryptToken } from '../../platform/tokens';
import { createWorkspaceContext } from '../workspaces';
import { getBooking } from './readBookings';
import type { BookingRow } from './tables';

const TOKEN_PURPOSE = 'booking';

const tokenSchema = z.tuple([z.string(), z.string()]);

/** Where a guest sees, reschedules and cancels a booking. */
export function buildManageUrl(
  { settings }: Context,
  { workspaceId, id }: BookingRow,
): string {
  return `${settings.PUBLIC_URL}/booking/${encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, [workspaceId, id])}`;
}

export async function resolveManageToken(
  serverContext: Context,
  token: string,
) {
  const payload = decryptToken(
    serverContext.settings.APP_SECRET,
    TOKEN_PURPOSE,
    token,
    tokenSchema,
  );
  if (!payload) {
    throw new NotFoundError('booking');
  }
  const [workspaceId, id] = payload;
  const context = await createWorkspaceContext(serverContext, workspaceId);
  return {
    context,
    booking: await getBooking(context, id),
    managePath: `/booking/${encodeURIComponent(token)}`,
  };
}

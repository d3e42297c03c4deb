import * as z from 'zod';
import type { Context } from '../../platform/context';
import { NotFoundError, ProblemError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import { decryptToken, encryptToken } from '../../platform/tokens';

const TOKEN_PURPOSE = 'shift-response';

const responseGrantSchema = z.object({
  workspaceId: z.string(),
  userId: z.string(),
  expiresAt: z.string(),
});

type ResponseGrant = z.infer<typeof responseGrantSchema>;

export function buildResponseUrl(
  { settings }: Context,
  grant: ResponseGrant,
): string {
  return `${settings.PUBLIC_URL}/rota/${encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, grant)}`;
}

export function readResponseToken(
  { settings, clock }: Context,
  token: string,
): ResponseGrant {
  const grant = decryptToken(
    settings.APP_SECRET,
    TOKEN_PURPOSE,
    token,
    responseGrantSchema,
  );
  if (!grant) {
    throw new NotFoundError('link');
  }
  if (grant.expiresAt <= getInstant(clock)) {
    throw new ProblemError(
      410,
      'link_expired',
      'These shifts are over. Open Worksprig to see your current rota.',
    );
  }
  return grant;
}

import { isIP } from 'node:net';
import type {
  AgreementEvent,
  SignerIdentity,
} from '@worksprig/core/agreements';
import { eq } from 'drizzle-orm';
import type {
  MemberContext,
  RequestContext,
  WorkspaceContext,
} from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { getUser } from '../accounts';
import { buildRecordValues } from '../workspaces';
import { agreementEvents } from './tables';

/** Express reads forwarding headers only as far as `TRUST_PROXY` allows. */
export function getClientIp({ http }: RequestContext): string | null {
  const address = http?.request.ip?.replace(/^::ffff:(?=\d+\.)/, '');
  return address && isIP(address) ? address : null;
}

export function formatIdentity({ name, email }: SignerIdentity): string {
  return name === email ? email : `${name} (${email})`;
}

export async function getActorIdentity(
  context: MemberContext,
): Promise<SignerIdentity> {
  const { name, email } = await getUser(context, context.actor.userId);
  return { name: name || email, email };
}

export async function recordEvent(
  context: WorkspaceContext,
  agreementId: string,
  description: string,
  ipAddress: string | null = null,
): Promise<void> {
  await context.db.insert(agreementEvents).values({
    ...buildRecordValues(context),
    agreementId,
    description,
    ipAddress,
  });
}

export function listEvents(
  context: WorkspaceContext,
  agreementId: string,
): Promise<AgreementEvent[]> {
  return context.db
    .select()
    .from(agreementEvents)
    .where(
      matchWorkspace(
        context,
        agreementEvents,
        eq(agreementEvents.agreementId, agreementId),
      ),
    )
    .orderBy(agreementEvents.createdAt, agreementEvents.id);
}

import { getUserName } from '@worksprig/core/accounts';
import type { PageInput } from '@worksprig/core/common';
import {
  INVITATION_LIFETIME_DAYS,
  INVITEE_PARAMETER,
} from '@worksprig/core/workspaces';
import type { MemberContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { buildAppUrl } from '../../platform/http/appUrl';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { findUserByEmail, getUser } from '../accounts';
import { buildRecordValues } from './contexts';
import { buildInvitationEmail } from './emails';
import { isMember } from './members';
import { invitations } from './tables';
import { consumeFreeMailQuota } from './workspaceMail';

const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * DAY_MS;

// The link holds no secret: signing in as the invited address is the proof.
async function mailInvitation(
  context: MemberContext,
  email: string,
): Promise<void> {
  await consumeFreeMailQuota(context, email);
  const content = buildInvitationEmail({
    ownerName: getUserName(await getUser(context, context.actor.userId)),
    workspaceName: context.workspace.name,
    url: buildAppUrl(
      context.settings,
      `/workspaces?${INVITEE_PARAMETER}=${encodeURIComponent(email)}`,
    ),
  });
  await enqueueUserEmail(context, { to: email, content });
}

export function listInvitations(context: MemberContext, page: PageInput) {
  return queryNewestRows(
    context.db,
    invitations,
    matchWorkspace(context, invitations),
    page,
  );
}

/** Inviting an address again renews its invitation. */
export async function createInvitation(
  context: MemberContext,
  { email }: { email: string },
) {
  const user = await findUserByEmail(context, email);
  if (user && (await isMember(context, user.id))) {
    const detail = 'This person is already a member.';
    throw new ConflictError('already_member', detail, {
      errors: { email: detail },
    });
  }
  const expiresAt = getInstant(context.clock, INVITATION_LIFETIME_MS);
  const rows = await context.db
    .insert(invitations)
    .values({ ...buildRecordValues(context), email, expiresAt })
    .onConflictDoUpdate({
      target: [invitations.email, invitations.workspaceId],
      set: { expiresAt },
    })
    .returning();
  await mailInvitation(context, email);
  return requireRow(rows, 'invitation');
}

export async function resendInvitation(
  context: MemberContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .update(invitations)
    .set({ expiresAt: getInstant(context.clock, INVITATION_LIFETIME_MS) })
    .where(matchRecord(context, invitations, id))
    .returning();
  const invitation = requireRow(rows, 'invitation');
  await mailInvitation(context, invitation.email);
  return invitation;
}

export async function revokeInvitation(
  context: MemberContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .delete(invitations)
      .where(matchRecord(context, invitations, id))
      .returning(),
    'invitation',
  );
}

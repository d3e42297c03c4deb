import {
  calculateCampaignCost,
  EVERYONE_AUDIENCE_NAME,
  type CampaignFields,
} from '@worksprig/core/campaigns';
import { count, sql, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ValidationError } from '../../platform/errors';
import {
  buildSegmentCondition,
  contacts,
  IS_MAILABLE,
  segments,
} from '../contacts';
import { getBalance } from '../credits';
import { getSenderIdentity } from '../workspaces';
import { getCampaignRow } from './queries';

export interface Audience {
  name: string;
  /** Matches its contacts, whatever their consent. */
  condition: SQL;
}

export async function findSegment(context: WorkspaceContext, id: string) {
  const [segment] = await context.db
    .select()
    .from(segments)
    .where(matchRecord(context, segments, id));
  return segment;
}

/** Throws a 422 when no audience is chosen or its segment is gone. `contactIds` narrows it. */
export async function resolveAudience(
  context: WorkspaceContext,
  {
    segmentId,
    sendsToEveryone,
  }: Pick<CampaignFields, 'segmentId' | 'sendsToEveryone'>,
  contactIds?: string[],
): Promise<Audience> {
  const segment = segmentId ? await findSegment(context, segmentId) : undefined;
  if (segmentId && !segment) {
    throw new ValidationError({
      segmentId: 'Its segment has been deleted. Choose another.',
    });
  }
  if (!segment && !sendsToEveryone) {
    throw new ValidationError({ segmentId: 'Choose who gets this campaign.' });
  }
  return {
    name: segment?.name ?? EVERYONE_AUDIENCE_NAME,
    condition: matchWorkspace(
      context,
      contacts,
      segment && buildSegmentCondition(context, segment),
      contactIds && matchIds(contacts.id, contactIds),
    ),
  };
}

export async function countAudience(
  { db }: WorkspaceContext,
  audience: Audience,
) {
  const rows = await db
    .select({
      total: count(),
      mailable: sql`count(*) filter (where ${IS_MAILABLE})`.mapWith(Number),
    })
    .from(contacts)
    .where(audience.condition);
  return requireRow(rows, 'count');
}

export async function quoteCampaign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const campaign = await getCampaignRow(context, id);
  const audience = await resolveAudience(context, campaign);
  const { total, mailable } = await countAudience(context, audience);
  const { postalAddress } = await getSenderIdentity(context);
  return {
    recipientCount: mailable,
    excludedCount: total - mailable,
    cost: calculateCampaignCost(mailable),
    balance: await getBalance(context),
    hasPostalAddress: postalAddress !== '',
  };
}

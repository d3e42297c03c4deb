import type { SegmentRule } from '@worksprig/core/contacts';
import { and, eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../../platform/context';
import { matchWorkspace } from '../../../platform/database/queries';
import { campaigns } from '../../campaigns';
import { segments } from '../../contacts';

/** The segments that scheduled campaigns will go to. */
export function listScheduledSegments(context: WorkspaceContext) {
  return context.db
    .select({ id: segments.id, rules: segments.rules })
    .from(campaigns)
    .innerJoin(
      segments,
      and(
        eq(segments.workspaceId, campaigns.workspaceId),
        eq(segments.id, campaigns.segmentId),
      ),
    )
    .where(
      matchWorkspace(context, campaigns, eq(campaigns.status, 'scheduled')),
    );
}

export async function hasScheduledRule(
  context: WorkspaceContext,
  isAffected: (rule: SegmentRule) => boolean,
): Promise<boolean> {
  const scheduledSegments = await listScheduledSegments(context);
  return scheduledSegments.some(segment => segment.rules.some(isAffected));
}

export const SCHEDULED_AUDIENCE_NOTE =
  'This can change who gets a scheduled campaign.';

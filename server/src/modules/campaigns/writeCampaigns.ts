import { listBlockFileIds } from '@worksprig/core/blocks';
import {
  campaignFieldsSchema,
  campaignSchema,
  completeCampaignSchema,
  hasStarted,
  type CampaignFields,
} from '@worksprig/core/campaigns';
import type * as operations from '@worksprig/core/campaigns';
import type { ParsedInput } from '@worksprig/core/common';
import type { WorkspaceContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { matchRecord } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { parseInput } from '../../platform/http/input';
import { getInstant } from '../../platform/time/clock';
import { getSegment } from '../contacts';
import { getImages, setFileReferences } from '../files';
import { buildRecordValues } from '../workspaces';
import { findSegment } from './audience';
import {
  buildIncrement,
  getCampaignRow,
  lockCampaign,
  updateCampaignRow,
} from './queries';
import { getCampaign } from './readCampaigns';
import { campaigns, type CampaignRow } from './tables';

/** Locks a campaign. Throws a 409 if it has started, or is not at `expectedRevision`. */
export async function lockUnsentCampaign(
  context: WorkspaceContext,
  id: string,
  expectedRevision: number | undefined,
): Promise<CampaignRow> {
  const campaign = await lockCampaign(context, id);
  if (hasStarted(campaign)) {
    throw new ConflictError(
      'campaign_started',
      'This campaign has already been sent. Duplicate it to make a new one.',
    );
  }
  if ((expectedRevision ?? campaign.revision) !== campaign.revision) {
    throw new ConflictError(
      'version_conflict',
      'This campaign was changed somewhere else.',
      {
        current: campaignSchema.parse(await getCampaign(context, { id })),
      },
    );
  }
  return campaign;
}

async function linkReferences(
  context: WorkspaceContext,
  id: string,
  { segmentId, bodyBlocks }: Partial<CampaignFields>,
): Promise<void> {
  if (segmentId) {
    await getSegment(context, { id: segmentId });
  }
  if (bodyBlocks) {
    const fileIds = listBlockFileIds(bodyBlocks);
    await getImages(context, fileIds);
    await setFileReferences(context, { type: 'campaign', id }, fileIds);
  }
}

export async function createCampaign(
  context: WorkspaceContext,
  {
    id = generateId(),
    senderName = context.workspace.name,
    ...fields
  }: ParsedInput<typeof operations.createCampaign>,
) {
  await context.db.insert(campaigns).values({
    ...fields,
    ...buildRecordValues(context),
    id,
    senderName,
    updatedAt: getInstant(context.clock),
  });
  await linkReferences(context, id, fields);
  return getCampaign(context, { id });
}

export async function updateCampaign(
  context: WorkspaceContext,
  {
    id,
    expectedRevision,
    ...changes
  }: ParsedInput<typeof operations.updateCampaign>,
) {
  const campaign = await lockUnsentCampaign(context, id, expectedRevision);
  const isScheduled = campaign.status === 'scheduled';
  if (isScheduled) {
    parseInput(completeCampaignSchema, { ...campaign, ...changes });
  }
  await linkReferences(context, id, changes);
  await updateCampaignRow(context, id, {
    ...changes,
    status: isScheduled ? 'scheduled' : 'draft',
    notice: null,
    revision: buildIncrement(campaigns.revision),
    updatedAt: getInstant(context.clock),
  });
  return getCampaign(context, { id });
}

export async function duplicateCampaign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const fields = campaignFieldsSchema.parse(await getCampaignRow(context, id));
  const isSegmentDeleted =
    fields.segmentId && !(await findSegment(context, fields.segmentId));
  return createCampaign(context, {
    ...fields,
    ...(isSegmentDeleted && { segmentId: null, sendsToEveryone: false }),
  });
}

export async function deleteCampaign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const { status } = await lockCampaign(context, id);
  if (status === 'sending') {
    throw new ConflictError(
      'campaign_sending',
      'Stop this campaign before you delete it.',
    );
  }
  await context.db.delete(campaigns).where(matchRecord(context, campaigns, id));
  await setFileReferences(context, { type: 'campaign', id }, []);
  await setFileReferences(context, { type: 'campaignTest', id }, []);
  return { id };
}

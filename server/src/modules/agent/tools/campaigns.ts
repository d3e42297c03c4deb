import {
  calculateCampaignCost,
  completeCampaignSchema,
  createCampaign,
  deleteCampaign,
  getCampaign,
  hasStarted,
  listCampaigns,
  sendCampaign,
  unscheduleCampaign,
  updateCampaign,
  type Campaign,
} from '@worksprig/core/campaigns';
import { formatCount } from '@worksprig/core/common';
import { and } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import { matchRecord } from '../../../platform/database/queries';
import { ConflictError, ValidationError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { parseInput } from '../../../platform/http/input';
import { getInstant } from '../../../platform/time/clock';
import { campaigns, resolveAudience } from '../../campaigns';
import { contacts, getSegment, IS_MAILABLE } from '../../contacts';
import { defineCreationUndo } from './undoCreation';
import { compareFields, defineWriteTool } from './writeTool';

/** The lock keeps an edit from slipping in between the fingerprint check and the write. */
async function lockUnsentCampaign(
  context: MemberContext,
  id: string,
): Promise<Campaign> {
  await context.db
    .select({ id: campaigns.id })
    .from(campaigns)
    .where(matchRecord(context, campaigns, id))
    .for('no key update');
  const campaign = await runOperation(context, getCampaign, { id });
  if (hasStarted(campaign)) {
    throw new ConflictError(
      'campaign_started',
      'This campaign has already been sent.',
    );
  }
  return campaign;
}

function buildTarget({ id, subject }: Campaign) {
  return { type: 'campaign' as const, id, name: subject || 'Untitled' };
}

async function assertSegmentExists(
  context: MemberContext,
  id: string | null | undefined,
): Promise<void> {
  if (id) {
    await getSegment(context, { id });
  }
}

export const CAMPAIGN_TOOLS = [
  defineWriteTool(createCampaign, {
    async propose(context, input) {
      await assertSegmentExists(context, input.segmentId);
      return {
        title: `Draft the campaign “${input.subject || 'Untitled'}”`,
        after: { senderName: context.workspace.name, ...input },
        notes: ['It’s saved as a draft. Nothing is sent.'],
        canAutoApprove: true,
      };
    },
    undo: defineCreationUndo(getCampaign, deleteCampaign),
    formDefaults: { subject: '', segmentId: null, bodyBlocks: [] },
  }),

  defineWriteTool(updateCampaign, {
    async propose(context, { id, ...changes }) {
      const campaign = await lockUnsentCampaign(context, id);
      await assertSegmentExists(context, changes.segmentId);
      const target = buildTarget(campaign);
      const isScheduled = campaign.status === 'scheduled';
      return {
        title: `Change the campaign “${target.name}”`,
        target,
        ...compareFields(campaign, changes),
        notes: [
          isScheduled && 'It’s scheduled, and will go out with these changes.',
        ],
        version: [campaign.revision, campaign.status],
        canAutoApprove: !isScheduled,
      };
    },
    // The card's own revision replaces the one that the model may have read.
    freeze: input => ({ ...input, expectedRevision: undefined }),
  }),

  defineWriteTool(sendCampaign, {
    async propose(context, { id, scheduledAt = null, contactIds }) {
      if (scheduledAt && scheduledAt <= getInstant(context.clock)) {
        throw new ValidationError({
          scheduledAt: 'Choose a time in the future.',
        });
      }
      const campaign = await lockUnsentCampaign(context, id);
      const mail = parseInput(completeCampaignSchema, campaign);
      const audience = await resolveAudience(context, campaign, contactIds);
      const recipients = await context.db
        .select({ id: contacts.id })
        .from(contacts)
        .where(and(audience.condition, IS_MAILABLE));
      if (recipients.length === 0) {
        throw new ConflictError(
          'no_recipients',
          'Nobody in this audience has opted in to your emails.',
        );
      }
      const excludedCount =
        (await context.db.$count(contacts, audience.condition)) -
        recipients.length;
      const segment =
        campaign.segmentId &&
        (await getSegment(context, { id: campaign.segmentId }));
      return {
        title: `${scheduledAt ? 'Schedule' : 'Send'} “${campaign.subject}” to ${formatCount(recipients.length, 'contact')}`,
        target: buildTarget(campaign),
        after: {
          ...mail,
          sendsToEveryone: segment ? undefined : true,
          scheduledAt,
        },
        contactIds: recipients.map(recipient => recipient.id),
        cost: calculateCampaignCost(recipients.length),
        notes: [
          excludedCount > 0 &&
            `This leaves out ${formatCount(excludedCount, 'contact')} without an opt-in or a working address.`,
        ],
        version: [campaign.revision, campaign.scheduledAt, segment],
      };
    },
    freeze: ({ id, scheduledAt }, contactIds) => ({
      id,
      scheduledAt,
      contactIds,
    }),
    formDefaults: { scheduledAt: null },
    listOperation: listCampaigns,
  }),

  defineWriteTool(unscheduleCampaign, {
    async propose(context, { id }) {
      const campaign = await lockUnsentCampaign(context, id);
      if (campaign.status !== 'scheduled') {
        throw new ConflictError(
          'campaign_not_scheduled',
          'This campaign isn’t scheduled.',
        );
      }
      return {
        title: `Cancel the scheduled send of “${campaign.subject}”`,
        target: buildTarget(campaign),
        before: { scheduledAt: campaign.scheduledAt },
        notes: ['It becomes a draft again.'],
      };
    },
    listOperation: listCampaigns,
  }),
];

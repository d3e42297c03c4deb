import { formatCount, formatNumber } from '@worksprig/core/common';
import {
  createSegment,
  deleteSegment,
  getSegment,
  listSegments,
  updateSegment,
  type SegmentCriteria,
} from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import { matchWorkspace } from '../../../platform/database/queries';
import { runOperation } from '../../../platform/http/execute';
import { campaigns } from '../../campaigns';
import { countSegment } from '../../contacts';
import {
  listScheduledSegments,
  SCHEDULED_AUDIENCE_NOTE,
} from './scheduledAudiences';
import { defineCreationUndo } from './undoCreation';
import { compareFields, defineWriteTool, pickFields } from './writeTool';

async function describeSize(
  context: MemberContext,
  criteria: SegmentCriteria,
): Promise<string> {
  const { total, mailable } = await countSegment(context, criteria);
  return `It holds ${formatCount(total, 'contact')} now, and ${formatNumber(mailable)} can be emailed.`;
}

async function isScheduled(
  context: MemberContext,
  id: string,
): Promise<boolean> {
  return (await listScheduledSegments(context)).some(
    segment => segment.id === id,
  );
}

async function hasCampaign(
  context: MemberContext,
  { id }: { id: string },
): Promise<boolean> {
  return (
    (await context.db.$count(
      campaigns,
      matchWorkspace(context, campaigns, eq(campaigns.segmentId, id)),
    )) > 0
  );
}

export const SEGMENT_TOOLS = [
  defineWriteTool(createSegment, {
    propose: async (context, input) => ({
      title: `Create the segment “${input.name}”`,
      after: pickFields(
        input,
        input.rules.length > 1 ? ['match', 'rules'] : ['rules'],
      ),
      notes: [await describeSize(context, input)],
      canAutoApprove: true,
    }),
    undo: defineCreationUndo(getSegment, deleteSegment, hasCampaign),
  }),

  defineWriteTool(updateSegment, {
    async propose(context, { id, ...changes }) {
      const segment = await runOperation(context, getSegment, { id });
      const changesAudience = await isScheduled(context, id);
      return {
        title: `Change the segment “${segment.name}”`,
        target: { type: 'segment', id, name: segment.name },
        ...compareFields(segment, changes),
        notes: [
          await describeSize(context, { ...segment, ...changes }),
          changesAudience && SCHEDULED_AUDIENCE_NOTE,
        ],
        canAutoApprove: !changesAudience,
      };
    },
  }),

  defineWriteTool(deleteSegment, {
    async propose(context, { id }) {
      const segment = await runOperation(context, getSegment, { id });
      return {
        title: `Delete the segment “${segment.name}”`,
        target: { type: 'segment', id, name: segment.name },
        before: pickFields(segment, ['rules']),
        notes: [
          'The contacts in it are kept.',
          (await isScheduled(context, id)) &&
            'A campaign is scheduled to go to it, and won’t be sent.',
        ],
      };
    },
    listOperation: listSegments,
  }),
];

import { findMissingBlockFields } from '../blocks';
import { campaignFieldsSchema, type CampaignStatus } from './schemas';

export const RECIPIENTS_PER_CREDIT = 100;
export const EVERYONE_AUDIENCE_NAME = 'All opted-in contacts';

export function calculateCampaignCost(recipientCount: number): number {
  return Math.ceil(recipientCount / RECIPIENTS_PER_CREDIT);
}

export function hasStarted({ status }: { status: CampaignStatus }): boolean {
  return status === 'sending' || status === 'sent';
}

/** A draft that has everything it needs to be sent. */
export const completeCampaignSchema = campaignFieldsSchema.superRefine(
  (fields, context) => {
    const addIssue = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });

    if (!fields.subject) {
      addIssue('Write a subject.', 'subject');
    }
    if (!fields.senderName) {
      addIssue('Say who the email is from.', 'senderName');
    }
    if (!fields.segmentId && !fields.sendsToEveryone) {
      addIssue('Choose who gets this campaign.', 'segmentId');
    }
    if (fields.bodyBlocks.length === 0) {
      addIssue('Add at least one block.', 'bodyBlocks');
    }
    fields.bodyBlocks.map(findMissingBlockFields).forEach((errors, index) => {
      for (const [name, message] of Object.entries(errors)) {
        addIssue(message, 'bodyBlocks', index, name);
      }
    });
  },
);

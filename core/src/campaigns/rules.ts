import { findMissingBlockFields } from '../blocks';
import type { FieldErrors } from '../common';
import type { CampaignFields, CampaignStatus } from './schemas';

export const RECIPIENTS_PER_CREDIT = 100;
export const EVERYONE_AUDIENCE_NAME = 'All opted-in contacts';

export function calculateCampaignCost(recipientCount: number): number {
  return Math.ceil(recipientCount / RECIPIENTS_PER_CREDIT);
}

export function hasStarted({ status }: { status: CampaignStatus }): boolean {
  return status === 'sending' || status === 'sent';
}

/** What a draft lacks before it can be sent, by field path. */
export function findMissingCampaignFields(fields: CampaignFields): FieldErrors {
  const errors: FieldErrors = {};
  if (!fields.subject.trim()) {
    errors.subject = 'Write a subject.';
  }
  if (!fields.senderName.trim()) {
    errors.senderName = 'Say who the email is from.';
  }
  if (!fields.segmentId && !fields.sendsToEveryone) {
    errors.segmentId = 'Choose who gets this campaign.';
  }
  if (fields.bodyBlocks.length === 0) {
    errors.bodyBlocks = 'Add at least one block.';
  }
  fields.bodyBlocks.forEach((block, index) => {
    for (const [name, message] of Object.entries(
      findMissingBlockFields(block),
    )) {
      errors[`bodyBlocks.${index}.${name}`] = message;
    }
  });
  return errors;
}

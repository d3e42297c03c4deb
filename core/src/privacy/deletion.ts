import * as z from 'zod';
import { splitSearchWords } from '../common';

export const ERASURE_DEADLINE_DAYS = 30;
export const ACCOUNT_CONFIRMATION_TEXT = 'DELETE';

export interface DeletionEffect {
  timing: 'immediate' | 'deferred' | 'retained';
  description: string;
}

export const TIMING_LABELS: Record<DeletionEffect['timing'], string> = {
  immediate: 'At once',
  deferred: `Within ${ERASURE_DEADLINE_DAYS} days`,
  retained: 'What stays',
};

export const ACCOUNT_DELETION_EFFECTS: DeletionEffect[] = [
  {
    timing: 'immediate',
    description:
      'You’re signed out everywhere, and your passkeys and API keys stop working. Your follow-ups, shifts, booking pages and agreements pass to each workspace’s owner.',
  },
  {
    timing: 'deferred',
    description:
      'Your name, email address, focus sessions, habits, coach chat, agent tasks and referrals are erased. We email you when it’s done.',
  },
  {
    timing: 'retained',
    description:
      'Workspaces keep what you made for them, their own contact lists, their completed agreements, and their credit history without your name.',
  },
];

export const WORKSPACE_DELETION_EFFECTS: DeletionEffect[] = [
  {
    timing: 'immediate',
    description:
      'Members lose access, API keys stop working and public pages go offline. Campaigns stop. Open agreements are voided and upcoming bookings are cancelled, and those people are told.',
  },
  {
    timing: 'deferred',
    description:
      'Every contact, campaign, event, design, site, file and agreement is erased, including signed PDFs. We email you when it’s done.',
  },
  {
    timing: 'retained',
    description:
      'Everyone keeps their account, their other workspaces and their own focus sessions and habits.',
  },
];

function normalizeText(text: string): string {
  return splitSearchWords(text).join(' ');
}

/** Accepts `expectedText` whatever its case, accents and spacing. */
export function defineConfirmationSchema(expectedText: string) {
  const message = `That doesn’t match “${expectedText}”.`;
  return z.object({
    confirmation: z
      .string(message)
      .refine(
        text => normalizeText(text) === normalizeText(expectedText),
        message,
      ),
  });
}

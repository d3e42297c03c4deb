import { createFollowUp, listContacts } from '@worksprig/core/contacts';
import { requireRow } from '../../../server/src/platform/database/queries';
import { runOperation } from '../../../server/src/platform/http/execute';
import { addDays, getLocalDate } from '../../../server/src/platform/time/zones';
import type { Demo } from './demoWorkspace';

const FOLLOW_UPS = [
  {
    email: 'liwei@example.com',
    dayOffset: -6,
    note: 'Send the class timetable',
    done: true,
  },
  {
    email: 'tom@example.org',
    dayOffset: -2,
    note: 'Offer the beginners’ course',
  },
  {
    email: 'zoe@example.com',
    dayOffset: 0,
    note: 'Ask about the April retreat',
  },
  { email: 'omar@example.org', dayOffset: 0, note: 'Send the retreat quote' },
  {
    email: 'jonas@example.com',
    dayOffset: 1,
    note: 'Confirm cover for Saturday',
    memberIndex: 0,
  },
  {
    email: 'priya@example.com',
    dayOffset: 9,
    note: 'Membership is up for renewal',
  },
];

export async function seedFollowUps({ owner, members }: Demo): Promise<void> {
  const today = getLocalDate(owner.clock.now(), owner.workspace.timeZone);
  for (const { email, dayOffset, memberIndex, ...fields } of FOLLOW_UPS) {
    const { items } = await runOperation(owner, listContacts, { q: email });
    await runOperation(owner, createFollowUp, {
      ...fields,
      contactId: requireRow(items, 'contact').id,
      dueAt: addDays(today, dayOffset),
      assigneeId:
        memberIndex === undefined
          ? undefined
          : members[memberIndex]?.actor.userId,
    });
  }
}

import { formatCount } from '@worksprig/core/common';
import {
  deleteSelectedContacts,
  getContactName,
  tagContacts,
  type ContactSelection,
} from '@worksprig/core/contacts';
import type { MemberContext } from '../../../platform/context';
import { ValidationError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import {
  buildSelectionCondition,
  contacts,
  lockAddresses,
} from '../../contacts';
import {
  hasScheduledRule,
  SCHEDULED_AUDIENCE_NOTE,
} from './scheduledAudiences';
import { defineWriteTool, type UndoResult } from './writeTool';

/** One tag, and the contacts that really gained or lost it. */
interface TagChange {
  tag: string;
  isAdded: boolean;
  contactIds: string[];
}

async function listSelectedIds(
  context: MemberContext,
  selection: ContactSelection,
): Promise<string[]> {
  const rows = await context.db
    .select({ id: contacts.id })
    .from(contacts)
    .where(await buildSelectionCondition(context, selection));
  if (rows.length === 0) {
    throw new ValidationError({ select: 'No contacts match this selection.' });
  }
  return rows.map(row => row.id);
}

async function lockContacts(
  context: MemberContext,
  selection: ContactSelection,
) {
  const { id, tags, email, firstName, lastName } = contacts;
  await lockAddresses(context);
  return context.db
    .select({ id, tags, email, firstName, lastName })
    .from(contacts)
    .where(await buildSelectionCondition(context, selection))
    .for('no key update');
}

function describeTagging(
  add: string[],
  remove: string[],
  contactCount: number,
): string {
  const quoteTags = (tags: string[]) => tags.map(tag => `“${tag}”`).join(', ');
  const target = formatCount(contactCount, 'contact');
  if (add.length === 0) {
    return `Remove ${quoteTags(remove)} from ${target}`;
  }
  const removal = remove.length > 0 ? ` and remove ${quoteTags(remove)}` : '';
  return `Add ${quoteTags(add)} to ${target}${removal}`;
}

/** A tag that is both added and removed ends up removed. */
function listAddedTags({
  add,
  remove,
}: {
  add: string[];
  remove: string[];
}): string[] {
  return add.filter(tag => !remove.includes(tag));
}

async function revertTagChanges(
  context: MemberContext,
  changes: TagChange[],
): Promise<UndoResult> {
  const revertedIds = new Set<string>();
  const skippedNames = new Map<string, string>();
  for (const { tag, isAdded, contactIds } of changes) {
    const ids = [];
    for (const contact of await lockContacts(context, { ids: contactIds })) {
      if (contact.tags.includes(tag) === isAdded) {
        ids.push(contact.id);
        revertedIds.add(contact.id);
      } else {
        skippedNames.set(contact.id, getContactName(contact));
      }
    }
    if (ids.length > 0) {
      await runOperation(context, tagContacts, {
        select: { ids },
        ...(isAdded ? { remove: [tag] } : { add: [tag] }),
      });
    }
  }
  return {
    revertedCount: revertedIds.size,
    skipped: Array.from(skippedNames, ([id, name]) => ({
      type: 'contact',
      id,
      name,
    })),
  };
}

export const CONTACT_SELECTION_TOOLS = [
  defineWriteTool(tagContacts, {
    async propose(context, input) {
      const { select, remove } = input;
      const add = listAddedTags(input);
      const contactIds = await listSelectedIds(context, select);
      const changesAudience = await hasScheduledRule(
        context,
        rule =>
          rule.field === 'tag' && [...add, ...remove].includes(rule.value),
      );
      return {
        title: describeTagging(add, remove, contactIds.length),
        after: { add, remove },
        contactIds,
        notes: [changesAudience && SCHEDULED_AUDIENCE_NOTE],
        canAutoApprove: !changesAudience,
      };
    },
    freeze: (input, ids) => ({ ...input, select: { ids } }),
    undo: {
      async captureBefore(context, input): Promise<TagChange[]> {
        const selected = await lockContacts(context, input.select);
        const buildChange = (tag: string, isAdded: boolean) => ({
          tag,
          isAdded,
          contactIds: selected
            .filter(contact => contact.tags.includes(tag) !== isAdded)
            .map(contact => contact.id),
        });
        return [
          ...listAddedTags(input).map(tag => buildChange(tag, true)),
          ...input.remove.map(tag => buildChange(tag, false)),
        ];
      },
      revert: (context, { state }) => revertTagChanges(context, state),
    },
  }),

  defineWriteTool(deleteSelectedContacts, {
    async propose(context, { select }) {
      const contactIds = await listSelectedIds(context, select);
      return {
        title: `Delete ${formatCount(contactIds.length, 'contact')}`,
        contactIds,
        notes: [
          'Their follow-ups and history are deleted too, and upcoming bookings are cancelled.',
        ],
      };
    },
    freeze: (_input, ids) => ({ select: { ids } }),
  }),
];

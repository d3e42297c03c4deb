import { isDeepStrictEqual } from 'node:util';
import type { ToolArguments } from '@worksprig/core/agent';
import type { ParsedInput } from '@worksprig/core/common';
import {
  createContact,
  deleteContact,
  getContact,
  getContactName,
  listContacts,
  listContactTimeline,
  updateContact,
  type Contact,
  type ContactFields,
} from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import { matchWorkspace } from '../../../platform/database/queries';
import { ForbiddenError, ValidationError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { contacts, followUps, lockAddresses } from '../../contacts';
import {
  hasScheduledRule,
  SCHEDULED_AUDIENCE_NOTE,
} from './scheduledAudiences';
import { defineCreationUndo, ignoreNotFound } from './undoCreation';
import {
  compareFields,
  defineWriteTool,
  pickFields,
  type UndoResult,
} from './writeTool';

function buildTarget(contact: Contact) {
  return {
    type: 'contact' as const,
    id: contact.id,
    name: getContactName(contact),
  };
}

function assertNoOptIn({ consent }: Partial<ContactFields>): void {
  if (consent === 'opted_in') {
    throw new ForbiddenError('The agent can’t mark anyone as opted in.');
  }
}

/** The current values of the custom fields that `changes` names. An empty value means that the field is absent. */
function pickCustomFields(contact: Contact, changes: Partial<ContactFields>) {
  return Object.fromEntries(
    Object.keys(changes.customFields ?? {}).map(name => [
      name,
      contact.customFields[name] ?? '',
    ]),
  );
}

/** The entries of `previous` for the fields whose `current` value is still the `written` one. */
function pickRevertible(
  previous: ToolArguments,
  written: ToolArguments,
  current: ToolArguments,
) {
  const names = Object.keys(written).filter(name =>
    isDeepStrictEqual(written[name] ?? '', current[name] ?? ''),
  );
  return {
    values: pickFields(previous, names),
    count: names.length,
    isComplete: names.length === Object.keys(written).length,
  };
}

async function revertUpdate(
  context: MemberContext,
  { id, customFields = {}, ...changes }: ParsedInput<typeof updateContact>,
  before: Partial<ContactFields>,
): Promise<UndoResult> {
  await lockAddresses(context);
  const contact = await runOperation(context, getContact, { id }).catch(
    ignoreNotFound,
  );
  if (!contact) {
    return { revertedCount: 0, skipped: [] };
  }
  const builtIn = pickRevertible(before, changes, contact);
  const custom = pickRevertible(
    before.customFields ?? {},
    customFields,
    contact.customFields,
  );
  await runOperation(context, updateContact, {
    ...builtIn.values,
    id,
    customFields: custom.values as ContactFields['customFields'],
  });
  return {
    revertedCount: builtIn.count + custom.count > 0 ? 1 : 0,
    skipped:
      builtIn.isComplete && custom.isComplete ? [] : [buildTarget(contact)],
  };
}

async function hasActivity(
  context: MemberContext,
  { id }: Contact,
): Promise<boolean> {
  const timeline = await runOperation(context, listContactTimeline, { id });
  const followUpCount = await context.db.$count(
    followUps,
    matchWorkspace(context, followUps, eq(followUps.contactId, id)),
  );
  // An inherited unsubscribe dates from before the contact, and outlives it.
  return (
    followUpCount > 0 ||
    timeline.items.some(entry => entry.kind !== 'unsubscribed')
  );
}

export const CONTACT_TOOLS = [
  defineWriteTool(createContact, {
    async propose(context, input) {
      assertNoOptIn(input);
      if (
        await context.db.$count(
          contacts,
          matchWorkspace(context, contacts, eq(contacts.email, input.email)),
        )
      ) {
        throw new ValidationError({
          email: 'Another contact already has this email address.',
        });
      }
      // An unsubscribe belongs to the address, and only its recipient can lift it.
      const isReversible = input.consent !== 'unsubscribed';
      return {
        title: `Add ${getContactName({ firstName: '', lastName: '', ...input })} as a contact`,
        after: input,
        canAutoApprove: isReversible,
        canUndo: isReversible,
      };
    },
    undo: defineCreationUndo(getContact, deleteContact, hasActivity),
    formDefaults: { firstName: '', lastName: '', phone: '', tags: [] },
  }),

  defineWriteTool(updateContact, {
    async propose(context, { id, ...changes }) {
      assertNoOptIn(changes);
      const contact = await runOperation(context, getContact, { id });
      const isChanged = (name: 'email' | 'consent' | 'consentSource') =>
        (changes[name] ?? contact[name]) !== contact[name];
      // Undoing these would have to restore an opt-in or lift an unsubscribe.
      const changesConsent =
        isChanged('email') ||
        isChanged('consent') ||
        isChanged('consentSource');
      const changedRuleFields: ToolArguments = {
        ...changes,
        tag: changes.tags,
        custom: changes.customFields,
      };
      const changesAudience = await hasScheduledRule(
        context,
        rule => changedRuleFields[rule.field] !== undefined,
      );
      return {
        title: `Update ${getContactName(contact)}`,
        target: buildTarget(contact),
        ...compareFields(
          { ...contact, customFields: pickCustomFields(contact, changes) },
          changes,
        ),
        notes: [
          isChanged('email') && 'A new address resets their consent.',
          changesAudience && SCHEDULED_AUDIENCE_NOTE,
        ],
        canAutoApprove: !changesConsent && !changesAudience,
        canUndo: !changesConsent,
      };
    },
    undo: {
      revert: (context, { input, before }) =>
        revertUpdate(context, input, before),
    },
  }),

  defineWriteTool(deleteContact, {
    async propose(context, { id }) {
      const contact = await runOperation(context, getContact, { id });
      return {
        title: `Delete ${getContactName(contact)}`,
        target: buildTarget(contact),
        before: pickFields(contact, ['email', 'phone', 'tags']),
        notes: [
          'Their follow-ups and history are deleted too, and upcoming bookings are cancelled.',
        ],
      };
    },
    listOperation: listContacts,
  }),
];

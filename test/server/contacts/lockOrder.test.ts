import { sendAgreement } from '@worksprig/core/agreements';
import { sendCampaign } from '@worksprig/core/campaigns';
import { tagContacts } from '@worksprig/core/contacts';
import { expect, test, vi } from 'vitest';
import { deleteContact } from '../../../server/src/flows/contacts/deleteContacts';
import { refreshOriginalReaders } from '../../../server/src/modules/agreements/access';
import { lockCalendar } from '../../../server/src/modules/calendar';
import {
  lockAddresses,
  updateContact,
} from '../../../server/src/modules/contacts';
import { runInTransaction } from '../../../server/src/platform/context';
import { startAgentServer } from '../agent/support';
import { createDraft } from '../agreements/support/agreements';
import { createSampleCampaign } from '../campaigns/samples';
import { createSampleContact, OPTED_IN } from './samples';

const { server, createOwner, startRun } = await startAgentServer();

async function hasBlockedQuery() {
  const rows = await server.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

/** Runs `request` until it blocks on a transaction that has run `before`. That transaction then runs `after` and commits. */
async function interleaveRequest(owner, { before, request, after }) {
  let pendingResult;
  await runInTransaction(owner.context, async transaction => {
    await before(transaction);
    pendingResult = request();
    await vi.waitUntil(hasBlockedQuery, { timeout: 20_000 });
    await after?.(transaction);
  });
  return pendingResult;
}

test('a campaign starts while one of its contacts is being deleted', async () => {
  const owner = await createOwner();
  const deletedContact = await createSampleContact(owner, OPTED_IN);
  await createSampleContact(owner, OPTED_IN);
  const { id } = await createSampleCampaign(owner);

  const campaign = await interleaveRequest(owner, {
    before: transaction => deleteContact(transaction, deletedContact),
    request: () => owner.call(sendCampaign, { id }),
  });

  expect(campaign.recipientCount).toBe(1);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'tagging does not deadlock with a write to contact %i and then %i',
  async (firstIndex, secondIndex) => {
    const owner = await createOwner();
    const contacts = [
      await createSampleContact(owner, { email: 'ada@example.com' }),
      await createSampleContact(owner, { email: 'ben@example.com' }),
    ];
    const writeNote = index => transaction =>
      updateContact(transaction, { id: contacts[index].id, notes: 'Called' });

    const result = await interleaveRequest(owner, {
      before: writeNote(firstIndex),
      request: () =>
        owner.call(tagContacts, { select: { all: true }, add: ['lead'] }),
      after: writeNote(secondIndex),
    });

    expect(result.changed).toBe(2);
  },
);

test('sending an agreement does not deadlock with a template of the same file', async () => {
  const owner = await createOwner();
  const { id, fileRef } = await createDraft(owner);

  const agreement = await interleaveRequest(owner, {
    before: transaction => refreshOriginalReaders(transaction, fileRef),
    request: () => owner.call(sendAgreement, { id }),
    after: lockAddresses,
  });

  expect(agreement.status).toBe('sent');
});

test('auto-approved writes do not deadlock with a booking', async () => {
  const owner = await createOwner({ autoApprove: true });
  const toolCalls = [
    { name: 'contacts_create', arguments: { email: 'ada@example.com' } },
    {
      name: 'events_create',
      arguments: {
        title: 'Call',
        start: '2027-06-14T10:00',
        end: '2027-06-14T11:00',
      },
    },
  ];

  const run = await interleaveRequest(owner, {
    before: lockCalendar,
    request: () => startRun(owner, { toolCalls }),
    after: lockAddresses,
  });

  expect(run.steps).toMatchObject([{ status: 'done' }, { status: 'done' }]);
});

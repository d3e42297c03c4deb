import {
  createAgentRun,
  getAgentRun,
  rejectAgentStep,
} from '@worksprig/core/agent';
import { getAgreement, voidAgreement } from '@worksprig/core/agreements';
import { getEvent } from '@worksprig/core/calendar';
import {
  deleteContact,
  deleteSelectedContacts,
  mergeContacts,
  updateContact,
} from '@worksprig/core/contacts';
import {
  createExport,
  deleteAccount,
  EXPORT_RETENTION_DAYS,
} from '@worksprig/core/privacy';
import { createShift, declineShift } from '@worksprig/core/rota';
import {
  acceptInvitation,
  createApiKey,
  createInvitation,
  leaveWorkspace,
  transferOwnership,
} from '@worksprig/core/workspaces';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSignUpInvitation } from '../../../server/src/modules/accounts';
import { recordEnquiry } from '../../../server/src/modules/sites/enquiries';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { buildToolReply, startAgentServer } from '../agent/support';
import {
  createCompletedAgreement,
  createDraft,
  createSentAgreement,
  signByEmail,
} from '../agreements/support/agreements';
import { createSampleEvent } from '../calendar/samples';
import { deliverCampaign } from '../campaigns/support/campaignHelpers';
import { importFile } from '../contactImports/samples';
import {
  createSampleContact,
  createSampleFollowUp,
  OPTED_IN,
} from '../contacts/samples';
import { createSamplePressKit } from '../pressKits/samples';
import { buildShiftInput } from '../rota/samples';
import { generateEmail } from '../support/testClient';
import { createUpcomingBooking } from './support/records';
import { listTableNames, scanDatabase } from './support/scanDatabase';
import { TABLES_BY_ERASURE } from './support/tableInventory';

const { server, model, createOwner, settleRun, startRun, approveLastStep } =
  await startAgentServer();

const { deleted, redacted, retainedWhenCompleted } = TABLES_BY_ERASURE;
const COMPLETED_AGREEMENT_LOCATIONS = [
  ...retainedWhenCompleted,
  'file: completed agreement',
].sort();
const SHARED_TABLES = [...retainedWhenCompleted, 'agent_runs', 'notifications'];
const CONTACT_TABLES = [
  ...SHARED_TABLES,
  'agent_steps',
  'bookings',
  'campaign_recipients',
  'consent_events',
  'contacts',
  'events',
  'follow_ups',
  'merged_contacts',
  'site_enquiries',
  'skipped_import_rows',
].sort();
const USER_TABLES = [
  ...SHARED_TABLES,
  'api_keys',
  'coach_messages',
  'focus_sessions',
  'former_members',
  'habits',
  'invitations',
  'press_kits',
  'sign_up_invitations',
  'users',
  'workspaces',
].sort();

/** Every part is unique, so that a scan also finds a first or last name on its own. */
function buildPerson() {
  const [firstName, lastName] = ['Zoë', 'Okafor'].map(
    name => name + randomUUID().slice(0, 6),
  );
  const email = generateEmail('person');
  return {
    fields: { firstName, lastName, email },
    name: `${firstName} ${lastName}`,
    firstName,
    email,
    terms: [firstName, lastName, email],
  };
}

async function runPrompt(client, input, ...replies) {
  model.enqueueReplies(...replies);
  const { id } = await client.call(createAgentRun, input);
  return settleRun(client, id);
}

async function createVoidedAgreement(sender, { name, email }) {
  const { id } = await createSentAgreement(sender, {
    title: `Lease for ${name}`,
    signers: [{ name, email }, { name: 'Ben Pike' }],
  });
  await signByEmail(server, { email }, { signature: { text: name } });
  await sender.call(voidAgreement, { id, reason: `${name} moved away` });
}

async function arrangeContact(owner) {
  const [person, duplicate] = [buildPerson(), buildPerson()];
  const contact = await createSampleContact(owner, {
    ...person.fields,
    ...OPTED_IN,
  });
  const { id } = contact;
  const { id: duplicateId } = await createSampleContact(owner, {
    ...duplicate.fields,
    ...OPTED_IN,
  });
  await deliverCampaign(server, owner, contact);
  await runPrompt(
    owner,
    { prompt: 'List everyone' },
    buildToolReply('contacts_list'),
    { content: `${person.name} and ${duplicate.name}` },
  );
  await owner.call(mergeContacts, { id, duplicateId });

  const guestName = buildPerson().firstName;
  await createUpcomingBooking(server, owner, {
    name: guestName,
    email: person.email,
  });
  await createSampleEvent(owner, {
    title: `Lunch with ${person.firstName}`,
    notes: person.email,
    contactId: id,
  });
  await createSampleFollowUp(owner, {
    contactId: id,
    note: `Call ${person.name}`,
    dueAt: '2020-01-01T09:00:00.000Z',
  });
  await recordEnquiry(owner.context, {
    name: guestName,
    email: person.email,
    message: `This is ${person.firstName}`,
  });
  await importFile(
    server,
    owner,
    `email,name\n${generateEmail()},Ben Pike\nunknown,${person.name}\n`,
  );
  await createDraft(owner, { signers: [person, { name: 'Ben Pike' }] });
  await createVoidedAgreement(owner, person);

  const run = await approveLastStep(
    owner,
    await startRun(
      owner,
      buildToolReply('contacts_update', { id, notes: 'Prefers mornings' }),
    ),
  );
  await runPrompt(
    owner,
    { prompt: `Thank ${person.firstName}`, previousRunId: run.id },
    { content: 'Noted.' },
  );
  return { id, terms: [...person.terms, ...duplicate.terms, guestName] };
}

async function arrangeUser() {
  const person = buildPerson();
  const { name, email } = person;
  const user = await createOwner({ name, email });
  const successor = await server.createMember(user);
  await user.call(transferOwnership, { id: successor.user.id });

  await user.call(createApiKey, { label: name });
  await user.request('POST', '/habits', { body: { name } });
  await user.request('POST', '/focus-sessions', {
    body: { plannedMin: 25, label: name },
  });
  await user.request('POST', '/coach/messages', {
    body: { text: `I am ${name}` },
  });
  await createVoidedAgreement(user, person);
  await createSentAgreement(user);
  await createSamplePressKit(user, { contactName: name, contactEmail: email });
  await createUpcomingBooking(server, user);
  await user.call(declineShift, {
    id: (await successor.call(createShift, buildShiftInput(user))).id,
  });
  await startRun(
    user,
    buildToolReply('contacts_create', { email: generateEmail() }),
  );
  await runPrompt(
    successor,
    { prompt: `When does ${name} work?` },
    { content: `${person.firstName} has no shifts.` },
  );

  const formerOwner = await createOwner();
  await user.call(acceptInvitation, {
    id: (await formerOwner.call(createInvitation, { email })).id,
  });
  await user.call(leaveWorkspace, { id: formerOwner.workspace.id });
  await (await createOwner()).call(createInvitation, { email });
  await createSignUpInvitation(server.context, email);
  await server.runJobs();
  return { user, terms: person.terms };
}

test('every table is accounted for', async () => {
  expect(await listTableNames(server)).toEqual(
    Object.values(TABLES_BY_ERASURE).flat().sort(),
  );
});

test('the scenarios reach every table that holds a name or an address', () => {
  expect(new Set([...CONTACT_TABLES, ...USER_TABLES])).toEqual(
    new Set([...deleted, ...redacted, ...retainedWhenCompleted]),
  );
});

test.each([
  ['singly', (owner, id) => owner.call(deleteContact, { id })],
  [
    'in bulk',
    (owner, id) =>
      owner.call(deleteSelectedContacts, { select: { ids: [id] } }),
  ],
  [
    'by the agent',
    async (owner, id) =>
      approveLastStep(
        owner,
        await startRun(owner, buildToolReply('contacts_delete', { id })),
      ),
  ],
])(
  'a contact deleted %s is in no table, job or file',
  async (_method, deleteById) => {
    const owner = await createOwner();
    const { id, terms } = await arrangeContact(owner);
    expect(await scanDatabase(server, terms)).toEqual(CONTACT_TABLES);

    await deleteById(owner, id);
    await server.runScheduledJobs();

    expect(await scanDatabase(server, terms)).toEqual([]);
  },
);

test('a deleted user is in no table, job or file', async () => {
  const { user, terms } = await arrangeUser();
  expect(await scanDatabase(server, terms)).toEqual(USER_TABLES);

  await user.call(deleteAccount);
  await server.runJobs();

  expect(await scanDatabase(server, terms)).toEqual([]);
});

test('a deleted contact stays only in a completed agreement', async () => {
  const owner = await createOwner();
  const person = buildPerson();
  const { id } = await createSampleContact(owner, person.fields);
  await createCompletedAgreement(server, owner, { signers: [person] });

  await owner.call(deleteContact, { id });
  await server.runJobs();

  expect(await scanDatabase(server, person.terms)).toEqual(
    COMPLETED_AGREEMENT_LOCATIONS,
  );
});

test('a deleted user stays only in a completed agreement', async () => {
  const { name, email, terms } = buildPerson();
  const member = await server.createMember(await createOwner(), {
    name,
    email,
  });
  await createCompletedAgreement(server, member, {
    signers: [{ name, email }],
  });

  await member.call(deleteAccount);
  await server.runJobs();

  expect(await scanDatabase(server, terms)).toEqual(
    COMPLETED_AGREEMENT_LOCATIONS,
  );
});

test('a redacted task can still be read', async () => {
  const owner = await createOwner();
  const { id } = await createSampleContact(owner, buildPerson().fields);
  const run = await approveLastStep(
    owner,
    await startRun(owner, buildToolReply('contacts_delete', { id })),
  );

  await server.runScheduledJobs();

  expect((await owner.call(getAgentRun, { id: run.id })).steps).toMatchObject([
    { status: 'done', preview: null },
  ]);
});

test('a draft that lost its only signer can still be read', async () => {
  const owner = await createOwner();
  const person = buildPerson();
  const contact = await createSampleContact(owner, person.fields);
  const { id } = await createDraft(owner, { signers: [person] });

  await owner.call(deleteContact, { id: contact.id });
  await server.runJobs();

  expect(await owner.call(getAgreement, { id })).toMatchObject({
    signers: [],
    fields: [],
  });
});

test('a pending card is erased only after its decision', async () => {
  const owner = await createOwner();
  const person = buildPerson();
  const { id } = await createSampleContact(owner, person.fields);
  const run = await startRun(
    owner,
    buildToolReply('contacts_update', { id, notes: 'Moved' }),
  );
  await owner.call(deleteContact, { id });
  await server.runJobs();
  expect(await scanDatabase(server, person.terms)).toContain('agent_steps');

  await owner.call(rejectAgentStep, { id: run.steps[0].id });
  await server.runScheduledJobs();

  expect(await scanDatabase(server, person.terms)).toEqual([]);
});

test('notifications about a user with a one-word name are erased', async () => {
  const owner = await createOwner();
  const { firstName } = buildPerson();
  const member = await server.createMember(owner, { name: firstName });
  await member.call(leaveWorkspace, { id: owner.workspace.id });
  expect(await scanDatabase(server, [firstName])).toContain('notifications');

  await member.call(deleteAccount);
  await server.runJobs();

  expect(await scanDatabase(server, [firstName])).toEqual([]);
});

test('a namesake’s mentions are kept', async () => {
  const owner = await createOwner();
  const { fields, name } = buildPerson();
  const { id } = await createSampleContact(owner, fields);
  await createSampleContact(owner, { ...fields, email: generateEmail() });
  const run = await runPrompt(
    owner,
    { prompt: `Call ${name}` },
    { content: 'Noted.' },
  );

  await owner.call(deleteContact, { id });

  expect((await settleRun(owner, run.id)).prompt).toBe(`Call ${name}`);
});

test('a merge erases nothing', async () => {
  const owner = await createOwner();
  const { fields, name } = buildPerson();
  const duplicate = await createSampleContact(owner, fields);
  const { id } = await createSampleContact(owner);
  const event = await createSampleEvent(owner, {
    title: name,
    contactId: duplicate.id,
  });

  await owner.call(mergeContacts, { id, duplicateId: duplicate.id });
  await server.runJobs();

  expect((await owner.call(getEvent, { id: event.id })).title).toBe(name);
});

test('an unsubscribe survives the erasure', async () => {
  const owner = await createOwner();
  const { id, email } = await createSampleContact(owner, OPTED_IN);
  await owner.call(updateContact, { id, consent: 'unsubscribed' });
  await owner.call(deleteContact, { id });
  await server.runJobs();

  expect((await createSampleContact(owner, { email })).consent).toBe(
    'unsubscribed',
  );
});

test('an open agreement with a deleted signer is voided and redacted before the deadline', async () => {
  const owner = await createOwner();
  const person = buildPerson();
  const contact = await createSampleContact(owner, person.fields);
  const { id } = await createSentAgreement(owner, {
    signers: [person],
    expiryDays: 60,
  });
  const readStatus = async () =>
    (await server.query('select status from agreements where id = $1', [id]))[0]
      .status;
  await owner.call(deleteContact, { id: contact.id });
  await server.runJobs();
  expect(await readStatus()).toBe('sent');

  await server.advanceTime(29 * DAY_MS);
  await server.runScheduledJobs();

  expect(await readStatus()).toBe('voided');
  expect(await scanDatabase(server, person.terms)).toEqual([]);
});

test('an export made before the deletion holds the contact only until it expires', async () => {
  const owner = await createOwner();
  const person = buildPerson();
  const { id } = await createSampleContact(owner, person.fields);
  await owner.call(createExport);
  await server.runJobs();
  await owner.call(deleteContact, { id });
  await server.runJobs();
  expect(await scanDatabase(server, person.terms)).toEqual([
    'file: workspace-export.zip',
  ]);

  await server.advanceTime(EXPORT_RETENTION_DAYS * DAY_MS);
  await server.runScheduledJobs();

  expect(await scanDatabase(server, person.terms)).toEqual([]);
});

import { sendCampaign } from '@worksprig/core/campaigns';
import { listContacts } from '@worksprig/core/contacts';
import { deleteWorkspace } from '@worksprig/core/privacy';
import {
  createInvitation,
  listReceivedInvitations,
  listWorkspaces,
} from '@worksprig/core/workspaces';
import { expect, test } from 'vitest';
import { buildSignedFileUrl } from '../../../server/src/modules/files';
import {
  createCompletedAgreement,
  createSentAgreement,
  readSigningUrl,
  readSubjects,
} from '../agreements/support/agreements';
import {
  arrangeDraft,
  insertOptedInContacts,
} from '../campaigns/support/campaignHelpers';
import { createSampleContact } from '../contacts/samples';
import { createSampleMailingList } from '../mailingLists/samples';
import { createSamplePressKit } from '../pressKits/samples';
import { createPublishedSite } from '../sites/samples';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { createKeyClient } from '../workspaces/samples';
import { createUpcomingBooking } from './support/records';
import { scanDatabase } from './support/scanDatabase';

const server = await startTestServer();
// Some jobs fail by design here.
server.context.logger.level = 'silent';

function deleteOwnWorkspace(owner) {
  return owner.call(deleteWorkspace, { id: owner.workspace.id });
}

async function countContactRows({ workspace }) {
  const [{ count }] = await server.query(
    'select count(*)::int from contacts where workspace_id = $1',
    [workspace.id],
  );
  return count;
}

const PUBLIC_URL_FACTORIES = {
  'a booking page': async owner =>
    `/book/${(await createUpcomingBooking(server, owner)).page.slug}`,
  'a slot list': async owner =>
    `/book/${(await createUpcomingBooking(server, owner)).page.slug}/slots`,
  'a booking link': async owner => {
    const { guestEmail } = await createUpcomingBooking(server, owner);
    return extractLink((await server.readMail(guestEmail))[0], '/booking/');
  },
  'a signing link': async owner =>
    readSigningUrl(server, (await createSentAgreement(owner)).signers[0]),
  'a sign-up form': async owner =>
    `/join/${(await createSampleMailingList(owner)).slug}`,
  'a site': async owner => `/s/${(await createPublishedSite(owner)).slug}`,
  'a press kit': async owner =>
    `/press/${(await createSamplePressKit(owner)).slug}`,
  'a file link': async owner =>
    buildSignedFileUrl(
      owner.context,
      (await owner.upload('list.csv', 'email')).id,
    ),
};

test.each(Object.entries(PUBLIC_URL_FACTORIES))(
  '%s stops before the purge',
  async (_name, createUrl) => {
    const owner = await server.createOwner();
    const url = await createUrl(owner);
    expect((await server.guest.request('GET', url)).status).toBe(200);

    await deleteOwnWorkspace(owner);

    expect((await server.guest.request('GET', url)).status).toBe(404);
  },
);

test('an API key stops before the purge', async () => {
  const owner = await server.createOwner();
  const keyClient = await createKeyClient(owner, server);

  await deleteOwnWorkspace(owner);

  expect((await keyClient.send(listContacts)).status).toBe(401);
});

test('a member loses access at once and is told', async () => {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);

  await deleteOwnWorkspace(owner);

  expect((await member.send(listContacts)).status).toBe(404);
  expect((await member.call(listWorkspaces)).items).toEqual([]);
  expect(await readSubjects(server, member.user)).toContain(
    'Harbour Studio was deleted',
  );
});

test('an invitation is withdrawn', async () => {
  const owner = await server.createOwner();
  const invitee = await server.signIn();
  await owner.call(createInvitation, { email: invitee.user.email });

  await deleteOwnWorkspace(owner);

  expect((await invitee.call(listReceivedInvitations)).items).toEqual([]);
});

test('a guest is told that their booking is cancelled', async () => {
  const owner = await server.createOwner();
  const { guestEmail } = await createUpcomingBooking(server, owner);

  const message = await server.readNextMail(guestEmail, () =>
    deleteOwnWorkspace(owner),
  );

  expect(message.subject).toMatch(/cancelled/i);
  expect(message.text).not.toContain('/book/');
});

test('a signer is told that the agreement is voided', async () => {
  const owner = await server.createOwner();
  const { signers } = await createSentAgreement(owner);

  const message = await server.readNextMail(signers[0].email, () =>
    deleteOwnWorkspace(owner),
  );

  expect(message.text).toContain('Harbour Studio has closed its workspace.');
});

test('a campaign that is sending is stopped before the purge', async () => {
  const { owner, id, emails } = await arrangeDraft(server, 1);
  await owner.call(sendCampaign, { id });

  await deleteOwnWorkspace(owner);

  expect(
    await server.query(
      'select from campaigns where id = $1 and stopped_at is not null',
      [id],
    ),
  ).toHaveLength(1);
  expect(await server.readMail(emails[0])).toEqual([]);
});

test('the purge leaves no row of the workspace, and spares other workspaces', async () => {
  const [owner, otherOwner] = [
    await server.createOwner({ credits: 5 }),
    await server.createOwner(),
  ];
  await createCompletedAgreement(server, owner);
  await createSampleContact(otherOwner);

  await deleteOwnWorkspace(owner);
  await server.runJobs();

  expect(await scanDatabase(server, [owner.workspace.id])).toEqual([]);
  expect(await countContactRows(otherOwner)).toBe(1);
});

test('a purge that fails part-way and loses its job resumes, and confirms once', async () => {
  const owner = await server.createOwner();
  await insertOptedInContacts(server, owner.workspace.id, 2500);
  await owner.upload('list.csv', 'email');
  const listConfirmations = async () =>
    (await readSubjects(server, owner.user)).filter(subject =>
      subject.includes('erased'),
    );
  // The purge deletes the contacts, then fails on this reference to the file.
  await server.query(
    'create table purge_blocker (workspace_id uuid, id uuid, foreign key (workspace_id, id) references files)',
  );
  await server.query(
    'insert into purge_blocker select workspace_id, id from files where workspace_id = $1',
    [owner.workspace.id],
  );
  await deleteOwnWorkspace(owner);
  expect(await listConfirmations()).toEqual([]);
  expect(await countContactRows(owner)).toBe(0);
  await server.query('drop table purge_blocker');
  await server.query(
    `select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs where task_identifier = 'deletion_purge'`,
  );

  await server.runScheduledJobs();
  await server.runScheduledJobs();

  expect(await scanDatabase(server, [owner.workspace.id])).toEqual([]);
  expect(await listConfirmations()).toEqual(['Harbour Studio has been erased']);
});

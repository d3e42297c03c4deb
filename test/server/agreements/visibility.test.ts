import {
  countAgreements,
  createAgreement,
  getAgreement,
  listAgreements,
  previewAgreement,
  voidAgreement,
} from '@worksprig/core/agreements';
import {
  countSegment,
  deleteContact,
  listContacts,
  listContactTimeline,
} from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import { agreementsModule } from '../../../server/src/modules/agreements';
import { createSampleContact } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import {
  createCompletedAgreement,
  createDraft,
  createSentAgreement,
} from './support/agreements';

const server = await startTestServer();
const owner = await server.createOwner();
const sender = await server.createMember(owner);
const signingMember = await server.createMember(owner);
const otherMember = await server.createMember(owner);
const contact = await createSampleContact(owner);
const { agreement } = await createCompletedAgreement(server, sender, {
  signers: [contact, signingMember.user],
});

async function listTimelineKinds(client, { id }) {
  const { items } = await client.call(listContactTimeline, { id });
  return items.map(entry => entry.kind);
}

describe.each([
  { role: 'the owner', client: owner, isVisible: true },
  { role: 'the sender', client: sender, isVisible: true },
  { role: 'a signing member', client: signingMember, isVisible: true },
  { role: 'another member', client: otherMember, isVisible: false },
])('for $role, visibility is $isVisible', ({ client, isVisible }) => {
  test('in the list', async () => {
    const { items } = await client.call(listAgreements);

    expect(items.some(item => item.id === agreement.id)).toBe(isVisible);
  });

  test('on each route to the agreement and its files', async () => {
    const paths = [
      ...['', '/events', '/pages', '/pdf?version=completed'].map(
        suffix => `/agreements/${agreement.id}${suffix}`,
      ),
      ...[agreement.fileRef, agreement.completedFileRef].flatMap(id => [
        `/files/${id}`,
        `/files/${id}/pages`,
      ]),
    ];

    for (const path of paths) {
      expect((await client.request('GET', path)).status, path).toBe(
        isVisible ? 200 : 404,
      );
    }
  });

  test('on the contact’s timeline', async () => {
    expect(await listTimelineKinds(client, contact)).toEqual(
      isVisible ? ['signed', 'agreement_sent'] : [],
    );
  });
});

test('a member does not see a draft that names them', async () => {
  const { id } = await createDraft(sender, { signers: [signingMember.user] });

  expect((await signingMember.send(getAgreement, { id })).status).toBe(404);
});

test('reusing a completed PDF in a draft leaves it readable by its parties', async () => {
  await signingMember.call(createAgreement, {
    title: 'Addendum',
    fileRef: agreement.completedFileRef,
  });

  expect(
    (await sender.request('GET', `/files/${agreement.completedFileRef}`))
      .status,
  ).toBe(200);
});

test('a signing member cannot void', async () => {
  const { id } = await createSentAgreement(sender, {
    signers: [signingMember.user],
  });

  expect((await signingMember.send(voidAgreement, { id })).status).toBe(403);
});

test('only the current signer has it counted as their turn', async () => {
  const member = await server.createMember(owner);
  await createSentAgreement(sender, { signers: [member.user, {}] });
  await createSentAgreement(sender, { signers: [{}, member.user] });

  expect(await member.call(countAgreements)).toEqual({
    open: 2,
    myTurn: 1,
    completed: 0,
  });
});

test('a page image needs the exact signed URL', async () => {
  const { pages } = await sender.call(previewAgreement, { id: agreement.id });
  const otherFileUrl = pages[0].url.replace(
    agreement.fileRef,
    agreement.completedFileRef,
  );

  expect(
    (await server.guest.request('GET', pages[0].url)).headers.get(
      'Content-Type',
    ),
  ).toBe('image/webp');
  expect((await server.guest.request('GET', otherFileUrl)).status).toBe(404);
});

test('the signed rule selects only the contacts who have signed', async () => {
  await createSentAgreement(sender);

  const { total } = await owner.call(countSegment, {
    rules: [{ field: 'signed', op: 'has' }],
  });

  expect(total).toBe(1);
});

test('a typed address becomes a contact whose consent is unknown', async () => {
  const { signers } = await createSentAgreement(sender, {
    signers: [{ name: 'Nora Pike' }],
  });

  const { items } = await owner.call(listContacts, { q: signers[0].email });

  expect(items).toMatchObject([
    { firstName: 'Nora', lastName: 'Pike', consent: 'unknown' },
  ]);
});

test('a merge moves an agreement to the remaining contact', async () => {
  const [source, target] = [
    await createSampleContact(owner),
    await createSampleContact(owner),
  ];
  await createSentAgreement(sender, { signers: [source] });

  await agreementsModule.moveContactRecords(
    owner.context,
    source.id,
    target.id,
  );

  expect(await listTimelineKinds(owner, target)).toEqual(['agreement_sent']);
});

test('deleting a contact keeps the agreement and its signer', async () => {
  const deletedContact = await createSampleContact(owner);
  const { id } = await createSentAgreement(sender, {
    signers: [deletedContact],
  });

  await owner.call(deleteContact, { id: deletedContact.id });

  expect((await owner.call(getAgreement, { id })).signers).toMatchObject([
    { email: deletedContact.email },
  ]);
});

test('a departing member’s agreements pass to the owner', async () => {
  const member = await server.createMember(owner);
  const { id } = await createSentAgreement(member);

  await agreementsModule.reassignMemberRecords(owner.context, member.user.id);

  expect((await owner.call(getAgreement, { id })).senderId).toBe(owner.user.id);
});

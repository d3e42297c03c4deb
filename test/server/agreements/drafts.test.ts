import { randomUUID } from 'node:crypto';
import * as operations from '@worksprig/core/agreements';
import { describe, expect, test } from 'vitest';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import {
  createCompletedAgreement,
  createDraft,
  createSentAgreement,
  readSubjects,
} from './support/agreements';

const server = await startTestServer();
const owner = await server.createOwner();

test.each([
  { change: { page: 2 }, path: 'fields.0.page' },
  { change: { x: 0.9 }, path: 'fields.0' },
  { change: { signerId: randomUUID() }, path: 'fields.0.signerId' },
])('refuses a field with an invalid $path', async ({ change, path }) => {
  const { id, fields } = await createDraft(owner);

  const response = await owner.send(operations.updateAgreement, {
    id,
    fields: [{ ...fields[0], ...change }],
  });

  expect(Object.keys(response.body.errors)).toEqual([path]);
});

test('refuses a file that is not a PDF', async () => {
  const file = await owner.upload('list.csv', 'email\n');

  const response = await owner.send(operations.createAgreement, {
    title: 'Lease',
    fileRef: file.id,
  });

  expect(response.body.errors).toHaveProperty('fileRef');
});

test('orders signers by their order, not by their index', async () => {
  const { id, signers } = await createDraft(owner);

  const draft = await owner.call(operations.updateAgreement, {
    id,
    signers: [{ ...signers[0], order: 9 }, signers[1]],
  });

  expect(draft.signers.map(signer => signer.name)).toEqual([
    'Ben Pike',
    'Ada Byron',
  ]);
});

test('an edit raises the revision', async () => {
  const { id, revision } = await createDraft(owner);

  const draft = await owner.call(operations.updateAgreement, {
    id,
    message: 'Hello',
  });

  expect(draft.revision).toBe(revision + 1);
});

test.each([
  { options: { signers: [] }, detail: 'Add at least one signer.' },
  {
    options: { fields: [{ signerIndex: 0 }] },
    detail: 'Add a signature field for Ben Pike.',
  },
  {
    options: { expiresAt: '2020-01-01T00:00:00Z' },
    detail: 'Choose an expiry in the future.',
  },
])('refuses to send with: $detail', async ({ options, detail }) => {
  const { id } = await createDraft(owner, options);

  const response = await owner.send(operations.sendAgreement, { id });

  expect(response.body).toMatchObject({ status: 422, detail });
});

test.each(['updateAgreement', 'sendAgreement', 'deleteAgreement'])(
  '%s refuses a sent agreement',
  async name => {
    const { id } = await createSentAgreement(owner);

    const response = await owner.send(operations[name], { id });

    expect(response.status).toBe(409);
  },
);

test.each(['voidAgreement', 'deleteAgreement'])(
  '%s refuses a completed agreement',
  async name => {
    const { agreement } = await createCompletedAgreement(server, owner, {
      signers: [{}],
    });

    const response = await owner.send(operations[name], { id: agreement.id });

    expect(response.status).toBe(409);
  },
);

test('search matches words of the title and the signers, ignoring accents', async () => {
  const { id } = await createDraft(owner, {
    title: 'Studio waiver',
    signers: [{ name: 'Zoë Martin' }],
  });

  const { items } = await owner.call(operations.listAgreements, {
    q: 'zoe WAIVER',
  });

  expect(items).toMatchObject([{ id }]);
});

describe('a template', () => {
  async function createTemplate() {
    const draft = await createDraft(owner, {
      signers: [{ name: 'Ada Byron' }, owner.user],
    });
    const template = await owner.call(operations.createAgreementTemplate, {
      agreementId: draft.id,
      title: 'Waiver',
    });
    await owner.call(operations.deleteAgreement, { id: draft.id });
    return template;
  }

  test('keeps members in their roles, and no other signer', async () => {
    const { roles } = await createTemplate();

    expect(roles).toMatchObject([
      { member: null },
      { member: { email: owner.user.email } },
    ]);
  });

  test('is sent by any member in one call', async () => {
    const { id, fields } = await createTemplate();
    const member = await server.createMember(owner);
    const signer = { name: 'Tom Baker', email: generateEmail() };

    const agreement = await member.call(operations.sendAgreementTemplate, {
      id,
      signers: [signer],
    });

    expect(agreement).toMatchObject({
      status: 'sent',
      fields,
      signers: [signer, { email: owner.user.email }],
    });
    expect(await readSubjects(server, signer)).toEqual([
      'Please sign “Waiver”',
    ]);
  });

  test('needs one signer for each open role', async () => {
    const { id } = await createTemplate();

    const response = await owner.send(operations.sendAgreementTemplate, {
      id,
      signers: [],
    });

    expect(response.body.errors).toEqual({
      signers: 'This template needs 1 signer.',
    });
  });
});

import { randomUUID } from 'node:crypto';
import {
  createContact,
  deleteContact,
  deleteSelectedContacts,
  listContacts,
  mergeContacts,
  updateContact,
} from '@worksprig/core/contacts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildUnsubscribeUrl } from '../../../server/src/platform/mail/unsubscribeLink';
import { importFile, OPTED_IN_FILL } from '../contactImports/samples';
import { startTestServer } from '../support/testServer';
import { OPTED_IN } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

/** One run of the property, on addresses of its own domain. Every write asks for an opt-in where it can. */
function createScenario() {
  const domain = `${randomUUID()}.example`;
  const unsubscribedEmails = new Set();
  const sentWrites = [];

  const listOwnContacts = async () =>
    (await owner.call(listContacts, { q: domain })).items;
  const findId = async email =>
    (await listOwnContacts()).find(contact => contact.email === email)?.id ??
    randomUUID();

  async function sendWrite(operation, input, idempotencyKey = randomUUID()) {
    sentWrites.push([operation, input, idempotencyKey]);
    const { status } = await owner.send(operation, input, {
      headers: { 'Idempotency-Key': idempotencyKey },
    });
    expect([200, 404, 409]).toContain(status);
  }

  const actions = {
    async unsubscribe(email) {
      await server.guest.request(
        'POST',
        buildUnsubscribeUrl(server.context.settings, {
          email,
          workspaceId: owner.workspace.id,
        }),
      );
      unsubscribedEmails.add(email);
    },
    async import(email, otherEmail) {
      const { status } = await importFile(
        server,
        owner,
        `email\n${email.toUpperCase()}\n${otherEmail}\n`,
        { fill: OPTED_IN_FILL },
      );
      expect(status).toBe('done');
    },
    add: email =>
      sendWrite(createContact, {
        id: randomUUID(),
        email: ` ${email.toUpperCase()} `,
        ...OPTED_IN,
      }),
    optIn: async email =>
      sendWrite(updateContact, { id: await findId(email), ...OPTED_IN }),
    resetConsent: async email =>
      sendWrite(updateContact, { id: await findId(email), consent: 'unknown' }),
    changeAddress: async (email, otherEmail) =>
      sendWrite(updateContact, {
        id: await findId(email),
        email: otherEmail,
        ...OPTED_IN,
      }),
    merge: async (email, otherEmail) =>
      sendWrite(mergeContacts, {
        id: await findId(email),
        duplicateId: await findId(otherEmail),
      }),
    delete: async email =>
      sendWrite(deleteContact, { id: await findId(email) }),
    deleteSelected: email =>
      sendWrite(deleteSelectedContacts, { select: { q: email } }),
    /** Sends the earlier writes again: as a retry, and as the stale queue of another device. */
    async replay() {
      for (const [operation, input, idempotencyKey] of sentWrites.slice()) {
        await sendWrite(operation, input, idempotencyKey);
        await sendWrite(operation, input);
      }
      sentWrites.length = 0;
    },
  };

  return {
    actions,
    buildEmail: localPart => `${localPart}@${domain}`,
    listLiftedContacts: async () =>
      (await listOwnContacts()).filter(
        ({ email, consent }) =>
          unsubscribedEmails.has(email) && consent !== 'unsubscribed',
      ),
  };
}

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(createScenario().actions)),
  fc.shuffledSubarray(['ada', 'ben', 'eve'], { minLength: 2, maxLength: 2 }),
);
const FIRST_STEPS = [
  ['add', ['ada']],
  ['add', ['ben']],
  ['unsubscribe', ['ada']],
];
const LAST_STEP = ['add', ['ada']];

test(
  'no sequence of imports, edits, merges, deletes, re-adds and replays lifts an unsubscribe',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
      async steps => {
        const scenario = createScenario();

        for (const [actionName, localParts] of [
          ...FIRST_STEPS,
          ...steps,
          LAST_STEP,
        ]) {
          await scenario.actions[actionName](
            ...localParts.map(scenario.buildEmail),
          );

          expect(await scenario.listLiftedContacts()).toEqual([]);
        }
      },
    );

    await fc.assert(property, { seed: 4, numRuns: 20 });
  },
);

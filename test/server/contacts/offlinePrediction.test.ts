import { randomUUID } from 'node:crypto';
import {
  applyContactEdits,
  createContact,
  getContact,
  tagContacts,
  updateContact,
} from '@worksprig/core/contacts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { OPTED_IN } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

const tagsArbitrary = fc.subarray(['vip', 'lead', 'fair']);
const fieldsArbitrary = fc
  .tuple(
    fc.record(
      {
        firstName: fc.constantFrom('', 'Ada'),
        phone: fc.constantFrom(null, '', '0100'),
        tags: tagsArbitrary,
        customFields: fc.dictionary(
          fc.constantFrom('City', 'Size'),
          fc.constantFrom('', 'x', 'y'),
        ),
      },
      { requiredKeys: [] },
    ),
    fc.constantFrom(
      {},
      OPTED_IN,
      { consent: 'unknown' },
      { consent: 'unsubscribed' },
    ),
  )
  .map(([fields, consent]) => ({ ...fields, ...consent }));

/** Each value builds an operation and its input for a contact id. */
const writeArbitrary = fc.oneof(
  fieldsArbitrary.map(fields => id => [updateContact, { id, ...fields }]),
  fc.constant(id => [updateContact, { id, email: generateEmail() }]),
  fc
    .tuple(tagsArbitrary, tagsArbitrary)
    .map(([add, remove]) => id => [
      tagContacts,
      { select: { ids: [id] }, add: [...add, 'new'], remove },
    ]),
);

function pickPredictedFields({
  email,
  firstName,
  phone,
  tags,
  customFields,
  consent,
}) {
  return { email, firstName, phone, tags, customFields, consent };
}

test('the contact that the app shows for queued edits equals the one that the server stores', async () => {
  const property = fc.asyncProperty(
    fieldsArbitrary,
    fc.array(writeArbitrary, { maxLength: 5 }),
    async (fields, writeBuilders) => {
      const id = randomUUID();
      const writes = [
        [createContact, { id, email: generateEmail(), ...fields }],
        ...writeBuilders.map(buildWrite => buildWrite(id)),
      ];
      for (const [operation, input] of writes) {
        await owner.call(operation, input);
      }

      const edits = writes.map(([operation, input]) => ({
        operationName: operation.name,
        input,
        createdAt: '2027-01-01T00:00:00.000Z',
      }));
      const [predicted] = applyContactEdits([], edits);

      expect(pickPredictedFields(predicted)).toEqual(
        pickPredictedFields(await owner.call(getContact, { id })),
      );
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 30 });
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BOUNCE_LIMIT } from '@worksprig/core/contacts';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createDraft,
  importFile,
  OPTED_IN_FILL,
  readContacts,
  readSkippedRows,
  SOURCE_FILL,
} from '../server/contactImports/samples';
import { startTestServer } from '../server/support/testServer';

const server = await startTestServer();

const REASONS = {
  'no-email': 'No email address',
  'invalid-email': 'Invalid email address',
  duplicate: 'Repeats the address of an earlier row',
};

function resolveSamplePath(relativePath) {
  return path.join(process.env.SAMPLES_DIRECTORY, relativePath);
}

function readSample(relativePath) {
  return readFileSync(resolveSamplePath(relativePath));
}

/** What a user has to say about a file, because the file does not. */
function chooseFill(fileName, { mapping }) {
  if (fileName === 'mailchimp-subscribed.csv') {
    return OPTED_IN_FILL;
  }
  return mapping.consentSource ? {} : SOURCE_FILL;
}

function buildExpectedContact(sample) {
  const { email, firstName, lastName, phone, tags, consentAt } = sample;
  return {
    email,
    firstName,
    lastName,
    phone,
    tags,
    consent: sample.consent ?? 'unknown',
    bounceCount: sample.bounced ? BOUNCE_LIMIT : 0,
    ...(sample.consentSource && { consentSource: sample.consentSource }),
    ...(consentAt && { consentAt: new Date(`${consentAt}Z`).toISOString() }),
  };
}

describe.each(Object.entries(JSON.parse(readSample('contacts/expected.json'))))(
  '%s',
  (fileName, expected) => {
    let owner;
    let contactImport;

    beforeAll(async () => {
      owner = await server.createOwner({ timeZone: 'UTC' });
      contactImport = await importFile(
        server,
        owner,
        readSample(`contacts/${fileName}`),
        {
          encoding: expected.bom ? undefined : expected.encoding,
          fill: chooseFill(fileName, expected),
        },
      );
    });

    test('gives the expected contacts', async () => {
      expect(await readContacts(owner)).toMatchObject(
        expected.contacts.map(buildExpectedContact),
      );
    });

    test('lists the expected skipped rows', async () => {
      const headerRowNumber = expected.linesBeforeHeader + 1;

      expect(await readSkippedRows(owner, contactImport)).toMatchObject(
        expected.skipped
          .filter(({ reason }) => reason !== 'empty')
          .map(({ row, reason }) => ({
            Row: String(headerRowNumber + row),
            Reason: REASONS[reason],
          })),
      );
    });
  },
);

test.for(readdirSync(resolveSamplePath('csv/csvs')))(
  'csv/%s gives the expected rows',
  async fileName => {
    const owner = await server.createOwner();
    const expectedPath = `csv/json/${path.parse(fileName).name}.json`;

    const draft = await createDraft(owner, readSample(`csv/csvs/${fileName}`));

    expect(draft.sample).toEqual(JSON.parse(readSample(expectedPath)));
  },
);

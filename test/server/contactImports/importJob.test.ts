import {
  getContactImport,
  startContactImport,
} from '@worksprig/core/contactImports';
import { downloadFile } from '@worksprig/core/files';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { importContactsJob } from '../../../server/src/modules/contactImports/importJob';
import { DAY_MS, HOUR_MS } from '../../../server/src/platform/time/clock';
import { startTestServer } from '../support/testServer';
import { createDraft, importFile, OPTED_IN_FILL } from './samples';

// Three batches: the last holds a new address, a repeat from the first, and an invalid row.
const LONG_CSV = [
  'email',
  ...Array.from({ length: 2000 }, (_, index) => `person${index}@example.com`),
  'last@example.com',
  'person0@example.com',
  'invalid',
].join('\n');
const FINAL_STATE = {
  status: 'done',
  created: 2001,
  updated: 0,
  repeated: 1,
  skipped: 1,
};

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createOwner();
});

async function startImport(content = LONG_CSV, fill = OPTED_IN_FILL) {
  const { id } = await createDraft(owner, content);
  await owner.call(startContactImport, { id, fill });
  return id;
}

function runAttempt(importId, overrides) {
  return importContactsJob.run(
    { ...server.context, signal: new AbortController().signal, ...overrides },
    { workspaceId: owner.workspace.id, importId },
  );
}

/** Makes the last batch fail, until the returned function is called. */
async function rejectLastBatch() {
  const removeConstraint = () =>
    server.query('alter table contacts drop constraint if exists fault');
  await server.query(
    `alter table contacts add constraint fault check (email <> 'last@example.com') not valid`,
  );
  onTestFinished(removeConstraint);
  return removeConstraint;
}

function queryWorkspaceRows(tableName) {
  return server.query(`select * from ${tableName} where workspace_id = $1`, [
    owner.workspace.id,
  ]);
}

describe('an interrupted import', () => {
  test('resumes after a failed batch and counts each row once', async () => {
    const id = await startImport();
    const removeFault = await rejectLastBatch();
    await expect(runAttempt(id)).rejects.toThrow();
    const interrupted = await owner.call(getContactImport, { id });
    await removeFault();

    await server.runJobs();

    expect(interrupted).toMatchObject({ status: 'running', created: 2000 });
    expect(await owner.call(getContactImport, { id })).toMatchObject(
      FINAL_STATE,
    );
  });

  test('enqueues itself again at shutdown', async () => {
    const id = await startImport();
    await server.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    await runAttempt(id, { signal: AbortSignal.abort() });
    const interrupted = await owner.call(getContactImport, { id });

    await server.runJobs();

    expect(interrupted.status).toBe('running');
    expect(await owner.call(getContactImport, { id })).toMatchObject(
      FINAL_STATE,
    );
  });

  test('fails with advice after its last attempt', async () => {
    const id = await startImport('email\nlast@example.com');
    await rejectLastBatch();

    await expect(runAttempt(id, { isLastAttempt: true })).rejects.toThrow();

    expect(await owner.call(getContactImport, { id })).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('Import the file again'),
    });
  });
});

test('two workers on one import count each row once', async () => {
  const id = await startImport();

  await Promise.allSettled([runAttempt(id), runAttempt(id)]);
  await server.runJobs();

  expect(await owner.call(getContactImport, { id })).toMatchObject(FINAL_STATE);
});

test('of two concurrent imports, the withdrawal wins for every address', async () => {
  const ids = [
    await startImport(),
    await startImport(LONG_CSV, { ...OPTED_IN_FILL, consent: 'unsubscribed' }),
  ];

  await Promise.allSettled(ids.map(id => runAttempt(id)));
  await server.runJobs();

  const contacts = await queryWorkspaceRows('contacts');
  expect(contacts.map(({ consent }) => consent)).toEqual(
    Array(FINAL_STATE.created).fill('unsubscribed'),
  );
});

describe('retention', () => {
  test('the uploaded file is deleted when the import ends', async () => {
    const { id, fileId } = await createDraft(owner, 'email\na@b.co');
    await owner.call(startContactImport, { id, fill: OPTED_IN_FILL });

    await server.runJobs();

    expect((await owner.send(downloadFile, { id: fileId })).status).toBe(404);
  });

  test('an ended import holds nothing about a person with a valid address', async () => {
    await importFile(
      server,
      owner,
      'email,name\nmira@b.co,Mira\nmira@b.co,Mira\nmira@b.co,Mira,extra',
    );

    const storedRows = [
      ...(await queryWorkspaceRows('contact_imports')),
      ...(await queryWorkspaceRows('skipped_import_rows')),
    ];

    expect(storedRows).toHaveLength(3);
    expect(JSON.stringify(storedRows)).not.toMatch(/mira/i);
  });

  test('a draft and its file are deleted after a day', async () => {
    await createDraft(owner, 'email\na@b.co');
    await server.advanceTime(DAY_MS + HOUR_MS);

    await server.runScheduledJobs();

    expect(await queryWorkspaceRows('contact_imports')).toEqual([]);
    expect(await queryWorkspaceRows('files')).toEqual([]);
  });

  test('skipped rows are deleted after a week', async () => {
    await importFile(server, owner, 'email\ninvalid');
    await server.advanceTime(7 * DAY_MS + HOUR_MS);

    await server.runScheduledJobs();

    expect(await queryWorkspaceRows('skipped_import_rows')).toEqual([]);
    expect(await queryWorkspaceRows('contact_imports')).toMatchObject([
      { skipped: 1, has_skipped_rows_file: false },
    ]);
  });
});

import {
  createExport,
  downloadExport,
  EXPORT_RETENTION_DAYS,
  exportAccount,
  getExport,
  listExports,
} from '@worksprig/core/privacy';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { getTableName } from 'drizzle-orm';
import { buildExportJob } from '../../../server/src/flows/export/exportJob';
import { WORKSPACE_DATASETS } from '../../../server/src/flows/export/workspaceDatasets';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { createCompletedAgreement } from '../agreements/support/agreements';
import { buildPdf } from '../agreements/support/pdfs';
import {
  arrangeDelivery,
  insertOptedInContacts,
} from '../campaigns/support/campaignHelpers';
import { createSampleFollowUp } from '../contacts/samples';
import { selectWorkspace } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { createKeyClient } from '../workspaces/samples';
import { readArchive } from './support/scanDatabase';
import { UNEXPORTED_TABLES } from './support/tableInventory';

const server = await startTestServer();

async function exportWorkspace(owner) {
  const { id } = await owner.call(createExport);
  await server.runJobs();
  return readArchive((await owner.send(downloadExport, { id })).bytes);
}

function parseCsv(bytes) {
  return parse(bytes, { bom: true, columns: true });
}

function runExportAttempt(
  { workspace },
  id,
  signal = new AbortController().signal,
) {
  return buildExportJob.run(
    { ...server.context, signal, isLastAttempt: true },
    { workspaceId: workspace.id, id },
  );
}

async function listLeakedSecrets(archive) {
  const rows = await server.query(`
    select address_key as secret from workspaces
    union all select hash from api_keys
    union all select token_hash from signing_links
    union all select token_hash from refresh_tokens
    union all select id::text from sessions
    union all select tracking_key from campaigns
    union all select id::text from campaign_recipients
    union all select sha256 from files where sha256 is not null`);
  const text = Object.entries(archive)
    .filter(([path]) => !path.endsWith('.pdf'))
    .join('\n');
  return rows.filter(({ secret }) => text.includes(secret));
}

test('every workspace table is exported, or excluded for a reason', async () => {
  const rows = await server.query(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'workspace_id'`,
  );
  const exportedTables = WORKSPACE_DATASETS.map(({ table }) =>
    getTableName(table),
  );

  expect(rows.map(row => row.table_name).sort()).toEqual(
    [...exportedTables, ...Object.values(UNEXPORTED_TABLES).flat()].sort(),
  );
});

test('holds each contact of the workspace once, across batches', async () => {
  const owner = await server.createOwner();
  await createSampleFollowUp(await server.createOwner());
  const emails = await insertOptedInContacts(server, owner.workspace.id, 1200);

  const archive = await exportWorkspace(owner);

  const listEmails = rows => rows.map(row => row.email).sort();
  expect(listEmails(parseCsv(archive['contacts/contacts.csv']))).toEqual(
    emails,
  );
  expect(listEmails(JSON.parse(archive['contacts/contacts.json']))).toEqual(
    emails,
  );
});

test('holds the signed PDF, byte for byte', async () => {
  const owner = await server.createOwner();
  const { pdf } = await createCompletedAgreement(server, owner);

  const archive = await exportWorkspace(owner);

  const signedPaths = Object.keys(archive).filter(path =>
    path.startsWith('agreements/signed/'),
  );
  expect(signedPaths.map(path => archive[path].equals(pdf))).toEqual([true]);
});

test('gives uploads with the same awkward name distinct, safe paths', async () => {
  const owner = await server.createOwner();
  const pdf = await buildPdf();
  const uploads = [
    await owner.upload('..menu: été?.pdf', pdf),
    await owner.upload('..menu: été?.pdf', pdf),
  ];

  const archive = await exportWorkspace(owner);

  expect(
    Object.keys(archive)
      .filter(path => path.startsWith('files/'))
      .sort(),
  ).toEqual(uploads.map(({ id }) => `files/menu été ${id}.pdf`));
});

test('holds no secret or hash', async () => {
  const { owner } = await arrangeDelivery(server);
  await createCompletedAgreement(server, owner);
  await createKeyClient(owner, server);

  expect(await listLeakedSecrets(await exportWorkspace(owner))).toEqual([]);
});

test('holds no focus data', async () => {
  const owner = await server.createOwner();
  await owner.request('POST', '/habits', { body: { name: 'Meditate' } });

  expect(Object.values(await exportWorkspace(owner)).join()).not.toContain(
    'Meditate',
  );
});

test('escapes text that a spreadsheet would run, but not a negative number', async () => {
  const { owner } = await arrangeDelivery(server);
  await createSampleFollowUp(owner, { note: '=1+1' });

  const archive = await exportWorkspace(owner);

  expect(parseCsv(archive['contacts/follow-ups.csv'])).toMatchObject([
    { note: "'=1+1" },
  ]);
  expect(parseCsv(archive['workspace/credit-history.csv'])).toMatchObject([
    { delta: '10' },
    { delta: '-1' },
  ]);
});

test('emails the owner when it is ready', async () => {
  const owner = await server.createOwner();

  const message = await server.readNextMail(owner.user.email, () =>
    owner.call(createExport),
  );

  expect(message.text).toContain('/app/settings/export');
});

test('a second request returns the running export', async () => {
  const owner = await server.createOwner();
  const { id } = await owner.call(createExport);

  expect(await owner.call(createExport)).toMatchObject({
    id,
    status: 'running',
  });
});

test('a running export cannot be downloaded', async () => {
  const owner = await server.createOwner();
  const { id } = await owner.call(createExport);

  expect((await owner.send(downloadExport, { id })).body.code).toBe(
    'export_not_ready',
  );
});

test('a new export replaces the last one and its file', async () => {
  const owner = await server.createOwner();
  await exportWorkspace(owner);

  await exportWorkspace(owner);

  expect((await owner.call(listExports)).items).toHaveLength(1);
  expect(
    await server.query('select from files where workspace_id = $1', [
      owner.workspace.id,
    ]),
  ).toHaveLength(1);
});

test('an export interrupted by a shutdown is finished by the next worker', async () => {
  const owner = await server.createOwner();
  const { id } = await owner.call(createExport);

  await runExportAttempt(owner, id, AbortSignal.abort());
  await server.runJobs();

  expect(await owner.call(getExport, { id })).toMatchObject({
    status: 'done',
    progressPercent: 100,
  });
});

test('an unreadable file fails the export at the progress that it had reached', async () => {
  const owner = await server.createOwner();
  const file = await owner.upload('menu.pdf', await buildPdf());
  await server.query('delete from file_chunks where file_id = $1', [file.id]);
  const { id } = await owner.call(createExport);

  await expect(runExportAttempt(owner, id)).rejects.toThrow('This file');

  expect(await owner.call(getExport, { id })).toMatchObject({
    status: 'failed',
    progressPercent: 49,
  });
});

test('a user’s own export holds their records and nobody else’s', async () => {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);
  await owner.request('POST', '/habits', { body: { name: 'Meditate' } });
  await member.request('POST', '/habits', { body: { name: 'Stretch' } });

  const archive = readArchive((await member.send(exportAccount)).bytes);

  expect(JSON.parse(archive['profile.json'])).toMatchObject({
    email: member.user.email,
    workspaces: [{ role: 'member' }],
  });
  expect(JSON.parse(archive['focus/habits.json'])).toMatchObject([
    { name: 'Stretch' },
  ]);
});

test('a user’s own export holds no secret or hash', async () => {
  const owner = await server.createOwner();
  await createKeyClient(owner, server);

  expect(
    await listLeakedSecrets(
      readArchive((await owner.send(exportAccount)).bytes),
    ),
  ).toEqual([]);
});

test('an expired export is refused before the sweep deletes it', async () => {
  const owner = await server.createOwner();
  const { id } = await owner.call(createExport);
  await server.runJobs();

  await server.advanceTime(EXPORT_RETENTION_DAYS * DAY_MS);

  const client = selectWorkspace(
    server,
    await server.signIn({ email: owner.user.email }),
    owner.workspace,
  );
  expect((await client.send(downloadExport, { id })).status).toBe(404);
});

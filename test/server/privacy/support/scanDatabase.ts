import { foldText } from '@worksprig/core/common';
import { unzipSync } from 'fflate';
import * as z from 'zod';
import { decryptToken } from '../../../../server/src/platform/tokens';
import { readPageTexts } from '../../agreements/support/readPdf';

export async function listTableNames(server) {
  const rows = await server.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  return rows.map(row => row.tablename).sort();
}

/** The entries of a ZIP, as buffers by path. */
export function readArchive(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [
      path,
      Buffer.from(content),
    ]),
  );
}

async function extractFileText({ content_type: contentType, bytes }) {
  if (contentType === 'application/pdf') {
    return (await readPageTexts(bytes)).join('\n');
  }
  return contentType === 'application/zip'
    ? Object.values(readArchive(bytes)).join('\n')
    : bytes.toString();
}

async function readFiles(server) {
  const rows = await server.query(`
    select name, content_type,
      exists (select from agreements where completed_file_ref = files.id) as is_signed,
      (select string_agg(content, '' order by chunk_index) from file_chunks where file_id = files.id) as bytes
    from files`);
  return Promise.all(
    rows.map(async file => [
      `file: ${file.is_signed ? 'completed agreement' : file.name}`,
      await extractFileText(file),
    ]),
  );
}

async function readJobs(server) {
  const rows = await server.query(`
    select identifier, payload, key, last_error from graphile_worker._private_jobs as job
    join graphile_worker._private_tasks as task on task.id = job.task_id`);
  return rows.map(job => {
    const { APP_SECRET } = server.context.settings;
    const message = decryptToken(
      APP_SECRET,
      'outbox',
      job.payload.encryptedMessage ?? '',
      z.unknown(),
    );
    return [`job: ${job.identifier}`, JSON.stringify([job, message])];
  });
}

async function readTables(server) {
  const queries = (await listTableNames(server)).map(
    name =>
      `select '${name}' as name, coalesce(string_agg(entry::text, ' '), '') as content from ${name} as entry`,
  );
  const rows = await server.query(queries.join(' union all '));
  return rows.map(({ name, content }) => [name, content]);
}

/** The sorted names of the tables, jobs and files that contain any of `terms`, ignoring case and accents. */
export async function scanDatabase(server, terms) {
  const sources = [
    ...(await readTables(server)),
    ...(await readJobs(server)),
    ...(await readFiles(server)),
  ];
  const locations = sources
    .filter(([, content]) =>
      terms.some(term => foldText(content).includes(foldText(term))),
    )
    .map(([location]) => location);
  return [...new Set(locations)].sort();
}

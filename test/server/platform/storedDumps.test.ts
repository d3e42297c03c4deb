import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { describe, expect, test } from 'vitest';
import { DEMO_OWNER_EMAIL } from '../../../dev/server/demo/demoWorkspace';
import { JOBS } from '../../../server/src/registry';
import { listWorkspaceReads } from '../support/readWorkspace';
import { startTestServer } from '../support/testServer';

// After changing a migration that is not released yet, run `npm run fixture:dump`.
const DUMPS = import.meta.glob('../fixtures/*.sql', {
  eager: true,
  query: '?raw',
  import: 'default',
});

const TABLES = Object.values(
  import.meta.glob('../../../server/src/**/tables.ts', { eager: true }),
)
  .flatMap(Object.values)
  .filter(value => is(value, PgTable));

describe.each(Object.keys(DUMPS))(
  '%s, migrated by the current code',
  async dumpPath => {
    const server = await startTestServer({ dump: DUMPS[dumpPath] });
    const [{ dumpedAt }] = await server.query(
      'select max(created_at) as "dumpedAt" from users',
    );
    await server.setTime(dumpedAt);
    const storedJobs = await server.query(
      `select task_identifier as name, payload
     from graphile_worker.jobs join graphile_worker._private_jobs using (id)`,
    );
    const owner = await server.signIn({ email: DEMO_OWNER_EMAIL });

    test('has every table and column', async () => {
      for (const table of TABLES) {
        await expect(
          server.context.db.select().from(table),
          getTableName(table),
        ).resolves.toBeInstanceOf(Array);
      }
    });

    test('answers every list, and every read of a listed record', async () => {
      const reads = await listWorkspaceReads(owner);

      const failures = [];
      for (const { operation, input } of reads) {
        const { status } = await owner.send(operation, input);
        // The state of a record can refuse a read: a campaign whose segment is deleted has no quote.
        if (![200, 409, 422].includes(status)) {
          failures.push(`${operation.name}: ${status}`);
        }
      }

      expect(reads.length).toBeGreaterThan(100);
      expect(failures).toEqual([]);
    });

    test('serves every file whole', async () => {
      const files = await server.query('select id, size::int from files');

      expect(files).not.toEqual([]);
      for (const { id, size } of files) {
        expect((await owner.request('GET', `/files/${id}`)).bytes).toHaveLength(
          size,
        );
      }
    });

    test('accepts the payload of every waiting job', () => {
      const unreadableJobs = storedJobs.filter(
        ({ name, payload }) =>
          !JOBS.find(job => job.name === name)?.payload.safeParse(payload)
            .success,
      );

      expect(storedJobs).not.toEqual([]);
      expect(unreadableJobs).toEqual([]);
    });
  },
);

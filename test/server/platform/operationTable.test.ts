import { listPathParameters } from '@worksprig/core/common';
import { describe, expect, test } from 'vitest';
import {
  PROTECTED_OPERATIONS,
  startFullyConfiguredServer,
} from '../support/operationTable';
import { createSampleInput, sendSample } from '../support/samples';

const server = await startFullyConfiguredServer();
const outsider = await server.createOwner({ credits: 1000 });

// These delete the caller's session or membership, so a replay is refused before it is looked up.
const REPLAY_REFUSAL_STATUSES = { me_delete: 401, workspaces_delete: 404 };

async function hashTables() {
  const tables = await server.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`,
  );
  const queries = [
    ...tables.map(table => table.tablename),
    'graphile_worker.jobs',
  ].map(
    name =>
      `select '${name}' as name, md5(string_agg(entry::text, '' order by entry::text)) from ${name} as entry`,
  );
  return server.query(`${queries.join(' union all ')} order by name`);
}

function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, record[name]]));
}

describe.each(PROTECTED_OPERATIONS)('$name', operation => {
  async function createSample() {
    const owner = await server.createOwner({ credits: 1000 });
    return { owner, input: await createSampleInput(operation, owner, server) };
  }

  test('responds 401 without credentials', async () => {
    const response = await server.guest.send(operation);

    expect(response.status).toBe(401);
  });

  if (listPathParameters(operation).includes('id')) {
    test('responds 404 for an id from another workspace', async () => {
      const { input } = await createSample();

      const response = await sendSample(outsider, operation, input);

      expect(response.status).toBe(404);
    });
  }

  if (operation.effect === 'read') {
    test('accepts its sample input', async () => {
      const { owner, input } = await createSample();

      const response = await sendSample(owner, operation, input);

      expect(response.status, JSON.stringify(response.body)).toBe(200);
    });
  } else if (operation.name in REPLAY_REFUSAL_STATUSES) {
    test('refuses a replay and changes nothing', async () => {
      const { owner, input } = await createSample();
      const headers = { 'Idempotency-Key': 'repeated-key' };
      await owner.call(operation, input, { headers });
      const tablesAfterFirstCall = await hashTables();

      const response = await sendSample(owner, operation, input, headers);

      expect(response.status).toBe(REPLAY_REFUSAL_STATUSES[operation.name]);
      expect(await hashTables()).toEqual(tablesAfterFirstCall);
    });
  } else {
    test('acts once for a repeated idempotency key', async () => {
      const { owner, input } = await createSample();
      const headers = { 'Idempotency-Key': 'repeated-key' };
      const firstResponse = await sendSample(owner, operation, input, headers);
      expect(firstResponse.status, JSON.stringify(firstResponse.body)).toBe(
        200,
      );
      const tablesAfterFirstCall = await hashTables();

      const secondResponse = await sendSample(owner, operation, input, headers);

      expect(secondResponse.body).toEqual({
        ...firstResponse.body,
        ...pickFields({}, operation.secretFields ?? []),
      });
      expect(await hashTables()).toEqual(tablesAfterFirstCall);
    });
  }

  if (operation.method === 'PATCH') {
    const fieldNames = Object.keys(operation.input.shape);
    const optionalFields = fieldNames.filter(
      name => operation.input.shape[name].safeParse(undefined).success,
    );
    const requiredFields = fieldNames.filter(
      name => !optionalFields.includes(name),
    );
    const readOperation = PROTECTED_OPERATIONS.find(
      ({ method, path }) => method === 'GET' && path === operation.path,
    );

    test('has no default that would overwrite an omitted field', () => {
      const defaultedFields = optionalFields.filter(
        name => operation.input.shape[name].parse(undefined) !== undefined,
      );

      expect(defaultedFields).toEqual([]);
    });

    test.for(optionalFields)(
      'changes no other field when patching %s',
      async patchedField => {
        const { owner, input } = await createSample();
        const requiredInput = pickFields(input, requiredFields);
        const otherFields = optionalFields.filter(
          name => name !== patchedField,
        );
        const before = await owner.call(
          readOperation ?? operation,
          requiredInput,
        );

        const after = await owner.call(operation, {
          ...requiredInput,
          [patchedField]: input[patchedField],
        });

        expect(pickFields(after, otherFields)).toEqual(
          pickFields(before, otherFields),
        );
      },
    );
  }
});

import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { validate } from '@readme/openapi-parser';
import { createContact } from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { buildOpenApiDocument } from '../../../server/src/flows/team/apiReference/openApiDocument';
import { BINDINGS } from '../../../server/src/registry';
import { startTestServer } from '../support/testServer';
import { createKeyClient } from './samples';

const server = await startTestServer();
const operationNames = BINDINGS.handlers
  .map(({ operation }) => operation.name)
  .sort();

async function readBody(path) {
  return (await server.guest.request('GET', path)).body;
}

async function listValidationErrors(document) {
  const result = await validate(JSON.parse(JSON.stringify(document)), {
    resolve: { external: false },
  });
  return result.valid ? [] : result.errors;
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const document = await readBody('/openapi.json');

describe('the OpenAPI document', () => {
  test('passes an independent validator', async () => {
    expect(await listValidationErrors(document)).toEqual([]);
  });

  test('stays valid with a recursive schema', async () => {
    const operation = { ...createContact, input: z.object({ args: z.json() }) };

    expect(
      await listValidationErrors(buildOpenApiDocument([operation], server.url)),
    ).toEqual([]);
  });

  test('has every operation', () => {
    const operationIds = Object.values(document.paths)
      .flatMap(Object.values)
      .map(operation => operation.operationId);

    expect(operationIds.sort()).toEqual(operationNames);
  });

  test('requires only the body fields that the operation requires', () => {
    expect(
      document.paths['/contacts'].post.requestBody.content['application/json']
        .schema.required,
    ).toEqual(['email']);
  });

  test('offers API keys only where they are accepted', () => {
    expect(document.paths['/contacts'].get.security).toContainEqual({
      apiKey: [],
    });
    expect(document.paths['/api-keys'].get.security).toEqual([{ session: [] }]);
  });
});

test('the reference pages describe every operation', async () => {
  const paths = listCaptures(
    await readBody('/api-reference'),
    /href="(\/api-reference\/[^"]+)"/g,
  );

  const pages = await Promise.all(paths.map(readBody));

  expect(
    listCaptures(pages.join(''), /<section class="card" id="(\w+)"/g).sort(),
  ).toEqual(operationNames);
});

test('the examples in docs/api.md print what the page says', async () => {
  const markdown = await readFile('docs/api.md', 'utf8');
  const script = listCaptures(markdown, /```js\n(.*?)```/gs).join('');
  const expectedOutput = listCaptures(markdown, /```text\n(.*?)```/gs).join('');
  const { apiKey } = await createKeyClient(await server.createOwner(), server);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {
      env: { WORKSPRIG_URL: server.url, WORKSPRIG_KEY: apiKey.secret },
    },
  );

  expect(expectedOutput).not.toBe('');
  expect(stdout).toBe(expectedOutput);
});

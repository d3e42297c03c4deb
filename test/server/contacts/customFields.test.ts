import { listCustomFields, updateContact } from '@worksprig/core/contacts';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createSampleContact } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

async function patchCustomFields(customFields) {
  const { id } = await createSampleContact(owner, {
    customFields: { City: 'Bath', Size: 'M' },
  });
  return owner.send(updateContact, { id, customFields });
}

test('a patch changes only the fields that it names', async () => {
  expect(
    (await patchCustomFields({ City: 'Leeds' })).body.customFields,
  ).toEqual({ City: 'Leeds', Size: 'M' });
});

test('an empty value removes a field', async () => {
  expect((await patchCustomFields({ City: '' })).body.customFields).toEqual({
    Size: 'M',
  });
});

test('the field limit counts the stored fields too', async () => {
  const entries = Array.from({ length: 99 }, (_, index) => [
    `Field ${index}`,
    'x',
  ]);

  const { body } = await patchCustomFields(Object.fromEntries(entries));

  expect(body.errors).toEqual({
    customFields: 'A contact can have at most 100 custom fields.',
  });
});

test('the field list names each field of the workspace once, in order', async () => {
  const client = await server.createOwner();
  await createSampleContact(owner, { customFields: { Secret: 'x' } });
  await createSampleContact(client, { customFields: { Town: 'Bath' } });
  await createSampleContact(client, {
    customFields: { Town: 'Leeds', company: 'Acme' },
  });

  expect((await client.call(listCustomFields)).items).toEqual([
    { name: 'company' },
    { name: 'Town' },
  ]);
});

test('a field that only one of many contacts has is listed', async () => {
  const { call, workspace } = await server.createOwner();
  await server.query(
    `insert into contacts (workspace_id, id, created_at, email, search_text, custom_fields)
     select $1, gen_random_uuid(), now(), number || '@example.com', '',
       jsonb_build_object(case when number = 999 then 'Size' else 'City' end, 'M')
     from generate_series(1, 1000) as number`,
    [workspace.id],
  );

  expect((await call(listCustomFields)).items).toEqual([
    { name: 'City' },
    { name: 'Size' },
  ]);
});

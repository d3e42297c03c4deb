import { getContact } from '@worksprig/core/contacts';
import {
  createMailingList,
  deleteMailingList,
  ensureMailingListSegment,
} from '@worksprig/core/mailingLists';
import { expect, test } from 'vitest';
import { createSampleContact, OPTED_IN } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import { createSampleMailingList } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

test('a list with only a name and a slug gets a tag and a consent wording', async () => {
  const list = await owner.call(createMailingList, {
    name: 'Offers',
    slug: 'offers',
  });

  expect(list).toMatchObject({
    tag: 'offers',
    consentWording: expect.stringContaining('Harbour Studio'),
    url: `${server.url}/join/offers`,
  });
});

test('a slug that another workspace uses is refused by its field', async () => {
  const { slug } = await createSampleMailingList(await server.createOwner());

  const response = await owner.send(createMailingList, { name: 'News', slug });

  expect(response.status).toBe(409);
  expect(response.body.errors).toHaveProperty('slug');
});

test('deleting a list leaves its subscribers unchanged', async () => {
  const { id, tag } = await createSampleMailingList(owner);
  const contact = await createSampleContact(owner, {
    tags: [tag],
    ...OPTED_IN,
  });

  await owner.call(deleteMailingList, { id });

  expect(await owner.call(getContact, { id: contact.id })).toEqual(contact);
});

test('a list has one segment, however often it is asked for', async () => {
  const { id, tag } = await createSampleMailingList(owner);

  const firstSegment = await owner.call(ensureMailingListSegment, { id });
  const secondSegment = await owner.call(ensureMailingListSegment, { id });

  expect(firstSegment.rules).toEqual([{ field: 'tag', op: 'has', value: tag }]);
  expect(secondSegment.id).toBe(firstSegment.id);
});

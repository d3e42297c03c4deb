import { randomBytes } from 'node:crypto';
import { createDesign } from '@worksprig/core/designs';
import { downloadFile, getFileLink } from '@worksprig/core/files';
import { describe, expect, test } from 'vitest';
import {
  buildPublicImageUrl,
  setFileReaders,
  setFileReferences,
} from '../../../server/src/modules/files';
import { DAY_MS, HOUR_MS } from '../../../server/src/platform/time/clock';
import { createSampleCampaign } from '../campaigns/samples';
import { startTestServer } from '../support/testServer';
import { uploadSampleImage } from './samples';

const server = await startTestServer();

test('a file of several chunks downloads byte for byte', async () => {
  const owner = await server.createOwner();
  const content = Buffer.from(randomBytes(1_300_000).toString('hex'));
  const { id } = await owner.upload('large.csv', content);

  const response = await owner.send(downloadFile, { id });

  expect(response.bytes.equals(content)).toBe(true);
});

test('a restricted file is hidden from other members', async () => {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);
  const { id } = await owner.upload('list.csv', 'email');
  await setFileReaders(owner.context, id, []);

  expect((await member.send(downloadFile, { id })).status).toBe(404);
});

describe('an upload is refused', () => {
  test.each([
    ['when empty', 'list.csv', '', 422],
    ['when the image is damaged', 'photo.jpg', 'not an image', 422],
    [
      'when the image exceeds 25 MB',
      'photo.jpg',
      Buffer.alloc(27_000_000),
      413,
    ],
  ])('%s', async (_description, fileName, content, status) => {
    const owner = await server.createOwner();

    await expect(owner.upload(fileName, content)).rejects.toMatchObject({
      problem: { status },
    });
  });

  test('when the body is not multipart', async () => {
    const owner = await server.createOwner();

    const response = await owner.request('POST', '/files', {
      body: { file: 'text' },
    });

    expect(Object.keys(response.body.errors)).toEqual(['file']);
  });

  test.each([100, 100_000])(
    'when the multipart body is truncated after %i bytes',
    async byteCount => {
      const owner = await server.createOwner();
      const body = `--boundary\r\nContent-Disposition: form-data; name="file"; filename="list.csv"\r\n\r\n${'x'.repeat(byteCount)}`;

      const response = await owner.request('POST', '/files', {
        body,
        headers: { 'Content-Type': 'multipart/form-data; boundary=boundary' },
      });

      expect(response.status).toBe(422);
    },
  );
});

describe('an image URL', () => {
  test('without a signature is a 404 while the image is private', async () => {
    const owner = await server.createOwner();
    const { id } = await uploadSampleImage(owner);

    expect(
      (
        await server.guest.request(
          'GET',
          buildPublicImageUrl(owner.context, id),
        )
      ).status,
    ).toBe(404);
  });

  test('without a signature works once a public record uses the image', async () => {
    const owner = await server.createOwner();
    const { id } = await uploadSampleImage(owner);
    await setFileReferences(
      owner.context,
      { type: 'design', id: owner.workspace.id },
      [id],
      {
        isPublic: true,
      },
    );

    expect(
      (
        await server.guest.request(
          'GET',
          buildPublicImageUrl(owner.context, id, 160),
        )
      ).status,
    ).toBe(200);
  });

  test('with a signature works until it expires', async () => {
    const owner = await server.createOwner();
    const { id } = await uploadSampleImage(owner);
    const { url } = await owner.call(getFileLink, { id });
    expect((await server.guest.request('GET', url)).status).toBe(200);

    await server.advanceTime(2 * HOUR_MS);

    expect((await server.guest.request('GET', url)).status).toBe(404);
  });
});

test('the sweep deletes only old files that nothing uses', async () => {
  const owner = await server.createOwner();
  await uploadSampleImage(owner);
  const usedFile = await uploadSampleImage(owner);
  await setFileReferences(
    owner.context,
    { type: 'design', id: owner.workspace.id },
    [usedFile.id],
  );
  await server.advanceTime(22 * DAY_MS);

  await server.runScheduledJobs();

  expect(
    await server.query('select id from files where workspace_id = $1', [
      owner.workspace.id,
    ]),
  ).toEqual([{ id: usedFile.id }]);
});

test('a record keeps its files when a record of another type takes the same id', async () => {
  const owner = await server.createOwner();
  const file = await uploadSampleImage(owner);
  const { id } = await createSampleCampaign(owner, {
    bodyBlocks: [{ type: 'image', fileId: file.id, alt: '' }],
  });
  await owner.call(createDesign, {
    id,
    title: 'Poster',
    kind: 'graphic',
    width: 400,
    height: 400,
  });
  await server.advanceTime(22 * DAY_MS);

  await server.runScheduledJobs();

  expect(
    await server.query('select id from files where id = $1', [file.id]),
  ).toHaveLength(1);
});

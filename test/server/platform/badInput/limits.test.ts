import { hasJsonBody, LIMITS } from '@worksprig/core/common';
import { createContact, tagContacts } from '@worksprig/core/contacts';
import { createDesign } from '@worksprig/core/designs';
import { uploadFile } from '@worksprig/core/files';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { BINDINGS } from '../../../../server/src/registry';
import { buildPdf } from '../../agreements/support/pdfs';
import { buildLayer, SAMPLE_FIELDS } from '../../designs/samples';
import { createImageBytes } from '../../files/samples';
import { buildFileForm } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';
import { listFloodValues } from './badValues';
import { listMutations } from './mutations';

const OPERATIONS = BINDINGS.handlers.map(handler => handler.operation);
const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const FILE_PART =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

const server = await startTestServer();
const owner = await server.createOwner();

function padBytes(bytes, length) {
  return Buffer.concat([bytes], length);
}

/** A small JPEG whose frame header claims one row more than the pixel limit allows. */
async function buildOversizedJpeg() {
  const bytes = await sharp(await createImageBytes())
    .jpeg()
    .toBuffer();
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  const sideLength = Math.sqrt(LIMITS.imagePixels);
  bytes.writeUInt16BE(sideLength + 1, frameOffset + 5);
  bytes.writeUInt16BE(sideLength, frameOffset + 7);
  return bytes;
}

test.for([
  ['csvBytes', () => Buffer.alloc(LIMITS.csvBytes + 1, 'a@example.com\n')],
  ['pdfBytes', async () => padBytes(await buildPdf(), LIMITS.pdfBytes + 1)],
  ['pdfPages', () => buildPdf({ pageCount: LIMITS.pdfPages + 1 })],
  [
    'imageBytes',
    async () => padBytes(await createImageBytes(), LIMITS.imageBytes + 1),
  ],
  ['imagePixels', buildOversizedJpeg],
])(
  'an upload past LIMITS.%s is refused, and nothing of it is stored',
  async ([, buildContent]) => {
    const body = buildFileForm('upload', await buildContent());

    const response = await owner.send(uploadFile, {}, { body });

    expect(response.status).toBeOneOf([413, 422]);
    expect(response.body.detail).toMatch(/limit is \d+/);
    expect(await server.query('select from file_chunks')).toEqual([]);
  },
);

test.for([
  ['slides', Array(LIMITS.slides + 1).fill({ layers: [] })],
  [
    'layersPerSlide',
    [{ layers: Array(LIMITS.layersPerSlide + 1).fill(buildLayer('star')) }],
  ],
])('a design past LIMITS.%s is a 422', async ([, slides]) => {
  const response = await owner.send(createDesign, { ...SAMPLE_FIELDS, slides });

  expect(response.status).toBe(422);
});

test.for([
  ['an array', tagContacts, { select: { ids: Array(900_000).fill(0) } }],
  [
    'nested arrays',
    tagContacts,
    { select: { ids: Array(900).fill(Array(1000).fill(0)) } },
  ],
  ['an object', createContact, { customFields: { ...Array(100_000).fill(0) } }],
])(
  '%s with too many values is refused before validation',
  async ([, operation, input]) => {
    const response = await owner.send(operation, input);

    expect(response.body).toMatchObject({
      status: 422,
      detail: 'This has too many entries.',
    });
  },
);

test('a problem lists at most 100 fields', async () => {
  const response = await owner.send(tagContacts, {
    select: { ids: Array(5000).fill(0) },
  });

  expect(Object.keys(response.body.errors)).toHaveLength(100);
});

test.for(OPERATIONS.filter(hasJsonBody))(
  '$name validates 2 MB of text in any field',
  operation => {
    for (const { input } of listMutations(operation, {}, listFloodValues)) {
      expect(() => operation.input.safeParse(input)).not.toThrow();
    }
  },
);

test.for(OPERATIONS.filter(operation => operation.requestMediaType))(
  '$name never responds 5xx to a malformed body',
  async operation => {
    for (const [contentType, body] of [
      ['application/json', '{}'],
      ['multipart/form-data', ''],
      [MULTIPART_TYPE, '--x--\r\n'],
      [MULTIPART_TYPE, '--x\r\n\0\r\n\r\n'],
      [MULTIPART_TYPE, `${FILE_PART}truncated`],
      [MULTIPART_TYPE, `${FILE_PART}${'a'.repeat(200_000)}`],
      [MULTIPART_TYPE, `${FILE_PART}%PDF-1.7\r\n--x--\r\n`],
      [
        MULTIPART_TYPE,
        `${FILE_PART.replace('="a.csv"', "*=utf-8''%00")}a\r\n--x--\r\n`,
      ],
      ['message/rfc822', `X-Failed-Recipients: ${'a'.repeat(1_500_000)}`],
    ]) {
      const response = await owner.send(
        operation,
        {},
        { body, headers: { 'Content-Type': contentType } },
      );

      expect.soft(response.status, body.slice(0, 100)).toBeLessThan(500);
    }
  },
);

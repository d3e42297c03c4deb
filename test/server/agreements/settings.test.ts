import { PDF } from '@libpdf/core';
import { expect, test } from 'vitest';
import { sealingSettingsSchema } from '../../../server/src/platform/settings/sealing';
import { startTestServer } from '../support/testServer';
import {
  createCompletedAgreement,
  createSentAgreement,
  readCompletedPdf,
  signByEmail,
} from './support/agreements';
import { createSealEnvironment } from './support/certificate';
import { readPageTexts } from './support/readPdf';

const sealEnvironment = createSealEnvironment();
const server = await startTestServer({
  environment: { ...sealEnvironment, TRUST_PROXY: '1' },
});
const owner = await server.createOwner();

test('with a certificate, one seal covers the whole completed PDF', async () => {
  const { pdf, agreement } = await createCompletedAgreement(server, owner);

  const signatureFields = (await PDF.load(pdf)).getForm().getSignatureFields();

  expect(agreement.isSealed).toBe(true);
  expect(signatureFields).toHaveLength(1);
  const [firstOffset, , lastOffset, lastLength] = signatureFields[0]
    .getSignatureDict()
    .getArray('ByteRange');
  expect([firstOffset.value, lastOffset.value + lastLength.value]).toEqual([
    0,
    pdf.length,
  ]);
});

test('a wrong certificate password is an invalid setting', () => {
  const result = sealingSettingsSchema.safeParse({
    ...sealEnvironment,
    SEAL_CERTIFICATE_PASSWORD: 'wrong',
  });

  expect(result.error.issues).toMatchObject([
    { path: ['SEAL_CERTIFICATE_FILE'] },
  ]);
});

test('with TRUST_PROXY, the recorded IP is the one that the proxy added', async () => {
  const agreement = await createSentAgreement(owner, { signers: [{}] });

  await signByEmail(
    server,
    agreement.signers[0],
    {},
    { 'X-Forwarded-For': '198.51.100.1, 203.0.113.9' },
  );

  const [, trailText] = await readPageTexts(
    await readCompletedPdf(server, owner, agreement),
  );
  expect(trailText).toContain('IP address 203.0.113.9');
});

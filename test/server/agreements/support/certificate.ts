import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import forge from 'node-forge';
import { afterAll } from 'vitest';

const PASSWORD = 'test-password';

/** Writes a self-signed PKCS #12 file until the test file ends, and returns the settings that name it. */
export function createSealEnvironment() {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(2048);
  const subject = [{ name: 'commonName', value: 'Harbour Studio Seal' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = publicKey;
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.sign(privateKey, forge.md.sha256.create());
  const archive = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, PASSWORD, {
    algorithm: 'aes256',
  });

  const directory = mkdtempSync(path.join(tmpdir(), 'worksprig-seal-'));
  const filePath = path.join(directory, 'seal.p12');
  writeFileSync(filePath, forge.asn1.toDer(archive).getBytes(), 'binary');
  afterAll(() => rmSync(directory, { recursive: true }));
  return {
    SEAL_CERTIFICATE_FILE: filePath,
    SEAL_CERTIFICATE_PASSWORD: PASSWORD,
  };
}

import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import * as z from 'zod';

function canOpenCertificate(filePath: string, passphrase: string): boolean {
  try {
    createSecureContext({ pfx: readFileSync(filePath), passphrase });
    return true;
  } catch {
    return false;
  }
}

export const sealingSettingsSchema = z
  .object({
    SEAL_CERTIFICATE_FILE: z.string().optional(),
    SEAL_CERTIFICATE_PASSWORD: z.string().default(''),
  })
  .refine(
    ({ SEAL_CERTIFICATE_FILE, SEAL_CERTIFICATE_PASSWORD }) =>
      !SEAL_CERTIFICATE_FILE ||
      canOpenCertificate(SEAL_CERTIFICATE_FILE, SEAL_CERTIFICATE_PASSWORD),
    {
      path: ['SEAL_CERTIFICATE_FILE'],
      error:
        'must be a readable PKCS #12 file that SEAL_CERTIFICATE_PASSWORD opens',
    },
  );

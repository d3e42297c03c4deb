import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type * as z from 'zod';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For high-entropy values only. A guessable value needs `signText`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

// A campaign encrypts one token for each recipient, and every request decrypts one.
const derivedKeys = new LRUCache<string, KeyObject>({ max: 100 });

function deriveKey(secret: string, purpose: string): KeyObject {
  const cacheKey = `${purpose}\0${secret}`;
  const key =
    derivedKeys.get(cacheKey) ??
    createSecretKey(createHmac('sha256', secret).update(purpose).digest());
  derivedKeys.set(cacheKey, key);
  return key;
}

export function signText(
  secret: string,
  purpose: string,
  text: string,
): string {
  return createHmac('sha256', deriveKey(secret, purpose))
    .update(text)
    .digest('base64url');
}

/** Encrypts and authenticates `payload` as a URL-safe token that is valid for one `purpose`. */
export function encryptToken(
  secret: string,
  purpose: string,
  payload: unknown,
): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secret, purpose), nonce);
  const parts = [
    nonce,
    cipher.update(JSON.stringify(payload)),
    cipher.final(),
    cipher.getAuthTag(),
  ];
  return Buffer.concat(parts).toString('base64url');
}

/** Returns undefined when `token` is malformed, forged or issued for another `purpose`. */
export function decryptToken<Payload>(
  secret: string,
  purpose: string,
  token: string,
  schema: z.ZodType<Payload>,
): Payload | undefined {
  try {
    const bytes = Buffer.from(token, 'base64url');
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(
      CIPHER,
      deriveKey(secret, purpose),
      nonce,
      { authTagLength: TAG_BYTES },
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const json = Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
    return schema.parse(JSON.parse(json.toString()));
  } catch {
    return undefined;
  }
}

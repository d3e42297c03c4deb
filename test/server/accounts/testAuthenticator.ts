import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import {
  createPasskey,
  startPasskeyRegistration,
} from '@worksprig/core/accounts';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest();
}

function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const { COSEKEYS, COSEKTY, COSEALG, COSECRV } = cose;
  return isoCBOR.encode(
    new Map([
      [COSEKEYS.kty, COSEKTY.EC2],
      [COSEKEYS.alg, COSEALG.ES256],
      [COSEKEYS.crv, COSECRV.P256],
      [COSEKEYS.x, Buffer.from(x, 'base64url')],
      [COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** The signature counter stays at zero, as it does for a synced passkey. */
function buildAuthenticatorData(relyingPartyId, flags) {
  return Buffer.concat([
    hashBytes(relyingPartyId),
    Buffer.of(flags, 0, 0, 0, 0),
  ]);
}

/** A software WebAuthn authenticator that holds one ES256 credential. */
export function createTestAuthenticator(serverUrl) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const idBytes = randomBytes(16);
  const id = idBytes.toString('base64url');

  return {
    createCredential({ challenge, rp }) {
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        buildAuthenticatorData(
          rp.id,
          USER_PRESENT_FLAG + USER_VERIFIED_FLAG + CREDENTIAL_DATA_FLAG,
        ),
        aaguid,
        Buffer.of(0, idBytes.length),
        idBytes,
        encodePublicKey(publicKey),
      ]);
      const attestation = isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      );
      const clientData = JSON.stringify({
        type: 'webauthn.create',
        challenge,
        origin: serverUrl,
      });
      const response = {
        clientDataJSON: Buffer.from(clientData).toString('base64url'),
        attestationObject: Buffer.from(attestation).toString('base64url'),
      };
      return { id, rawId: id, response };
    },

    getAssertion(
      { challenge, rpId },
      { origin = serverUrl, isUserVerified = true } = {},
    ) {
      const authenticatorData = buildAuthenticatorData(
        rpId,
        USER_PRESENT_FLAG + (isUserVerified ? USER_VERIFIED_FLAG : 0),
      );
      const clientData = JSON.stringify({
        type: 'webauthn.get',
        challenge,
        origin,
      });
      const signedBytes = Buffer.concat([
        authenticatorData,
        hashBytes(clientData),
      ]);
      const response = {
        clientDataJSON: Buffer.from(clientData).toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedBytes, privateKey).toString(
          'base64url',
        ),
      };
      return { id, rawId: id, response };
    },
  };
}

export async function addTestPasskey(account, server, requestOptions) {
  const authenticator = createTestAuthenticator(server.url);
  const credential = authenticator.createCredential(
    await account.call(startPasskeyRegistration),
  );
  const passkey = await account.call(
    createPasskey,
    { credential },
    requestOptions,
  );
  return { authenticator, passkey };
}

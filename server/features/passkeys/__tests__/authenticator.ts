// A passkey in software, answering as a phone's would: a P-256 key and no attestation.
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (data) => Buffer.from(data).toString('base64url');
const authenticatorData = (rpId, flags, ...rest) =>
  Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0]), ...rest]);

export function makeAuthenticator(rawId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credential = (response) => ({
    id: encoded(rawId),
    rawId: encoded(rawId),
    type: 'public-key',
    response: Object.fromEntries(
      Object.entries(response).map(([key, data]) => [key, encoded(data)]),
    ),
  });

  return {
    rawId,

    create({ challenge, rp }, origin) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]);
      const attested = [
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        isoCBOR.encode(coseKey),
      ];
      const attestation = new Map([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authenticatorData(rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL, ...attested)],
      ]);
      return credential({
        clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin }),
        attestationObject: isoCBOR.encode(attestation),
      });
    },

    get({ challenge, rpId }, origin, { verified = true } = {}) {
      const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const data = authenticatorData(rpId, PRESENT | (verified ? VERIFIED : 0));
      const signature = sign('sha256', Buffer.concat([data, sha256(clientDataJSON)]), privateKey);
      return credential({ clientDataJSON, authenticatorData: data, signature });
    },
  };
}

export async function addPasskey(account, origin, key = makeAuthenticator()) {
  const { body: options } = await account.post('/auth/passkey/register-options');
  return { key, reply: await account.post('/auth/passkey/register', key.create(options, origin)) };
}

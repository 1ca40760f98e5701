// Passkeys in production, from a browser, an iPhone and an Android phone.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ok, refused } from '../../../__tests__/support/samples';
import { PRODUCTION, startTestServer } from '../../../__tests__/support/testServer';
import { MINUTE_MS } from '../../../time';
import { addPasskey, makeAuthenticator } from './authenticator';

const WEB = PRODUCTION.PUBLIC_URL;
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const APPS = {
  APPLE_APP_IDS: 'ABCDE12345.com.example.app',
  ANDROID_PACKAGE: 'com.example.app',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
};

let server;
before(async () => (server = await startTestServer({ env: { ...PRODUCTION, ...APPS } })));
after(() => server.close());

const options = () => ok(server.anonymous.post('/auth/passkey/options'));
const verify = (answer) => server.anonymous.post('/auth/passkey/verify', answer);

for (const origin of [WEB, ANDROID]) {
  test(`a passkey added from ${origin} signs in, once per challenge`, async () => {
    const account = await server.signIn();
    const { key, reply } = await addPasskey(account, origin);
    await ok(reply);

    const answer = key.get(await options(), origin);
    const { token, accountId, email } = await ok(verify(answer));
    assert.deepEqual([accountId, email], [account.accountId, account.email]);
    await ok(server.callerWith(token).get('/projects'));
    await refused(verify(answer), 400, 'passkey_refused');

    const { excludeCredentials } = await ok(account.post('/auth/passkey/register-options'));
    assert.equal(excludeCredentials[0].id, answer.id);
  });
}

test('a wrong origin, key or challenge, or an unverified user, is refused', async () => {
  const account = await server.signIn();
  const { key } = await addPasskey(account, WEB);
  const forAdding = await ok(account.post('/auth/passkey/register-options'));
  for (const answer of [
    key.get(await options(), 'https://example.net'),
    key.get({ ...(await options()), rpId: 'example.net' }, WEB),
    key.get({ ...(await options()), challenge: forAdding.challenge }, WEB),
    key.get(await options(), WEB, { verified: false }),
    makeAuthenticator(key.rawId).get(await options(), WEB),
    makeAuthenticator().get(await options(), WEB),
  ]) {
    await refused(verify(answer), 400, 'passkey_refused');
  }
  const late = key.get(await options(), WEB);
  server.passTime(5 * MINUTE_MS);
  await refused(verify(late), 400, 'passkey_refused');
});

test("one account can use neither another's challenge nor its credential id", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const { key } = await addPasskey(owner, WEB);
  const theirs = await ok(owner.post('/auth/passkey/register-options'));
  await refused(other.post('/auth/passkey/register', makeAuthenticator().create(theirs, WEB)), 400);
  await refused((await addPasskey(other, WEB, makeAuthenticator(key.rawId))).reply, 400);

  assert.equal((await ok(verify(key.get(await options(), WEB)))).accountId, owner.accountId);
});

test('the well-known files name the apps', async () => {
  assert.deepEqual(await ok(server.anonymous.get('/.well-known/apple-app-site-association')), {
    webcredentials: { apps: [APPS.APPLE_APP_IDS] },
  });
  const [{ relation, target }] = await ok(server.anonymous.get('/.well-known/assetlinks.json'));
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.example.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

// E-mail codes over real SMTP, their limits, sessions, and the stand-in's confinement to local mode.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { allRows } from '../../../__tests__/support/inspect';
import { aProfile, ok, refused, save } from '../../../__tests__/support/samples';
import { PRODUCTION, startTestServer } from '../../../__tests__/support/testServer';
import { codeSenderFor } from '../../../adapters/mail';
import { readConfig } from '../../../config';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../time';

const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('nobody@') ? new Error(`No mailbox ${address}`) : undefined),
  async onData(stream, { envelope }, done) {
    const text = Buffer.concat(await stream.toArray()).toString();
    mails.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map((to) => to.address),
      text,
    });
    done();
  },
});

let server, env;
before(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  env = { ...PRODUCTION, SMTP_URL, LOG_LEVEL: 'error' };
  server = await startTestServer({ env, sendCode: codeSenderFor(readConfig(env)) });
});
beforeEach(() => server.passTime(2 * DAY_MS));
after(async () => {
  await server.close();
  smtp.close();
});

const ask = (email, headers?) => server.anonymous.post('/auth/email-code', { email }, headers);
const verify = (email, code) => server.anonymous.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');
async function codeFor(email) {
  await ok(ask(email));
  return /is (\d{6})/.exec(mails.at(-1).text)[1];
}
const signIn = async (email) => ok(verify(email, await codeFor(email)));

test('a mailed code signs in once, whatever the case of the address', async () => {
  const code = await codeFor('  Anna@Example.com ');
  assert.deepEqual(mails.at(-1).to, ['anna@example.com']);
  assert.equal(mails.at(-1).from, 'no-reply@app.example.com');

  const replies = await Promise.all([1, 2, 3].map(() => verify('ANNA@example.com', code)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
  const { token, email, profile } = replies.find(({ status }) => status === 200).body;
  assert.deepEqual([email, profile], ['anna@example.com', null]);
  await ok(server.callerWith(token).get('/projects'));
  assert.ok(!JSON.stringify(await allRows(server.db)).includes(token.split('.')[1]));
});

test('a second device gets the same account and its profile, with a token of its own', async () => {
  const first = await signIn('two@example.com');
  const updatedAt = new Date(server.context.now()).toISOString();
  await save(server.callerWith(first.token), 'profiles', aProfile(first.accountId, { updatedAt }));

  const second = await signIn('two@example.com');
  assert.equal(second.profile.authUserId, first.accountId);
  await ok(server.callerWith(first.token).post('/auth/sign-out'));
  await refused(server.callerWith(first.token).get('/projects'), 401, 'unauthorized');
  await ok(server.callerWith(second.token).get('/projects'));
});

test('a code lapses after 10 minutes, and works for its own address only', async () => {
  const code = await codeFor('slow@example.com');
  await refused(verify('other@example.com', code), 400, 'wrong_code', 'code');
  server.passTime(10 * MINUTE_MS);
  await refused(verify('slow@example.com', code), 400, 'wrong_code');
});

test('the fifth try still counts and the sixth does not, even when they come at once', async () => {
  const email = 'tries@example.com';
  const miss = (code, times) =>
    Promise.all(Array.from({ length: times }, () => refused(verify(email, otherThan(code)), 400)));
  const first = await codeFor(email);
  await miss(first, 4);
  await ok(verify(email, first));

  const second = await codeFor(email);
  const errors = await miss(second, 12);
  assert.equal(errors.filter(({ message }) => message.includes('is wrong')).length, 5);
  await refused(verify(email, second), 400, 'wrong_code');
});

test('an address gets 5 codes an hour', async () => {
  for (let sent = 0; sent < 5; sent++) await ok(ask('eager@example.com'));
  const sixth = await ask('eager@example.com');
  await refused(sixth, 429, 'rate_limited');
  assert.ok(sixth.headers['retry-after'] > 0);
  server.passTime(HOUR_MS);
  await ok(ask('eager@example.com'));
});

test('20 wrong tries close an address for the day', async () => {
  const email = 'guessed@example.com';
  for (let codes = 0; codes < 4; codes++) {
    const wrong = otherThan(await codeFor(email));
    for (let tries = 0; tries < 5; tries++) await refused(verify(email, wrong), 400);
  }
  await refused(verify(email, await codeFor(email)), 429, 'rate_limited');
  server.passTime(DAY_MS);
  await signIn(email);
});

test('one caller behind the proxy is limited across API processes, and others are not', async (t) => {
  const twin = await startTestServer({ env, database: server.database, now: server.context.now });
  t.after(twin.close);
  const askTwin = (n, from) =>
    twin.anonymous.post('/auth/email-code', { email: `n${n}@example.com` }, from);
  const from = { 'x-forwarded-for': '192.0.2.1' };
  for (let n = 0; n < 60; n++) await ok(askTwin(n, from));
  await refused(ask('next@example.com', from), 429, 'rate_limited');
  await ok(ask('next@example.com', { 'x-forwarded-for': '192.0.2.2' }));
});

test('a refused mail is reported, costs no send and keeps the address out of the log', async () => {
  for (let n = 0; n < 6; n++) await refused(ask('nobody@example.com'), 503, 'mail_failed');
  assert.match(server.logLines.join(''), /mail failed/);
  assert.doesNotMatch(server.logLines.join(''), /nobody/);
});

test('a session lasts 30 days from its last use', async () => {
  const account = server.callerWith((await signIn('away@example.com')).token);
  for (const days of [29, 29]) {
    server.passTime(days * DAY_MS);
    await server.runJobs();
    await ok(account.get('/projects'));
  }
  server.passTime(30 * DAY_MS);
  await refused(account.get('/projects'), 401, 'unauthorized');
  await server.runJobs();
  const { sessions, sign_in_codes, rate_counters } = await allRows(server.db);
  assert.deepEqual([sessions, sign_in_codes, rate_counters], [[], [], []]);
});

test("production and LAN mode refuse 000000 and the stand-in's token", async (t) => {
  const shared = { database: server.database, now: server.context.now };
  const local = await startTestServer(shared);
  const lan = await startTestServer({ ...shared, flags: { lan: true } });
  t.after(() => Promise.all([local.close(), lan.close()]));
  const email = 'trial@example.com';
  const { token } = await local.signIn(email);
  assert.equal((await local.signIn(email)).token, token);
  await ok(local.callerWith(token).get('/projects'));
  await refused(local.anonymous.post('/auth/verify', { email, code: '123456' }), 400, 'wrong_code');

  for (const { anonymous, callerWith } of [server, lan]) {
    await ok(anonymous.post('/auth/email-code', { email }));
    await refused(anonymous.post('/auth/verify', { email, code: '000000' }), 400, 'wrong_code');
    await refused(callerWith(token).get('/projects'), 401, 'unauthorized');
  }
});

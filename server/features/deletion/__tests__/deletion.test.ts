// "Delete my data": closed at once, and nothing left after the purge but what must be kept.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fullAccount, SUPPLIER_TOKEN } from '../../../__tests__/support/fullAccount';
import { allRows } from '../../../__tests__/support/inspect';
import { aClient, ok, refused } from '../../../__tests__/support/samples';
import { startTestServer } from '../../../__tests__/support/testServer';

let server;
before(async () => (server = await startTestServer({ env: { SUPPLIER_TOKEN } })));
after(() => server.close());

/** How many rows of each table contain the text. */
async function mentions(text) {
  const counts = Object.entries(await allRows(server.db)).map(([table, rows]) => [
    table,
    rows.filter((row) => row.includes(text)).length,
  ]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

test('after the purge only the request and a paid order remain, with nothing personal', async () => {
  const staying = await fullAccount(server, 'staying');
  const leaving = await fullAccount(server, 'leaving');
  const { body: again } = leaving.requestFor({ method: 'POST', path: '/orders' });
  const paid = await ok(leaving.post('/orders', again));
  await ok(leaving.post(`/orders/${paid.id}/pay`, { cardToken: 'test_approved' }));
  for (const status of ['confirmed', 'shipped', 'delivered']) {
    await ok(
      server.callerWith(SUPPLIER_TOKEN).post(`/supplier/orders/${paid.id}/status`, { status }),
    );
  }
  const [held, neighbours] = [await mentions(leaving.accountId), await mentions(staying.accountId)];
  const ownedTables = Object.entries(await allRows(server.db))
    .filter(([, rows]) => rows.some((row) => row.includes('"owner_id"')))
    .map(([table]) => table);
  assert.deepEqual(Object.keys(held).sort(), ['accounts', ...ownedTables].sort());

  const request = await ok(leaving.post('/deletion-requests'));
  assert.deepEqual([request.status, request.ownerId], ['pending', leaving.accountId]);
  await server.runJobs();

  assert.deepEqual(await mentions(leaving.accountId), { deletion_requests: 1, orders: 1 });
  assert.deepEqual(await mentions('leaving'), {});
  for (const [resource, { id }] of Object.entries(leaving.owned)) {
    if (resource !== 'profiles') assert.deepEqual(await mentions(id), {}, resource);
  }
  assert.deepEqual(await mentions('"status":"done"'), { deletion_requests: 1 });
  assert.deepEqual(await mentions(staying.accountId), neighbours);
});

test('every way in closes at once, and the address then makes a new account', async (t) => {
  const account = await fullAccount(server, 'returning');
  const lan = await startTestServer({ database: server.database, flags: { lan: true } });
  t.after(lan.close);
  const otherDevice = await lan.signIn(account.email);
  await ok(lan.anonymous.post('/auth/email-code', { email: account.email }));

  await ok(account.post('/deletion-requests'));

  assert.deepEqual(await mentions(account.email), {});
  await refused(otherDevice.get('/projects'), 401, 'account_deleted');
  const challenge = await ok(server.anonymous.post('/auth/passkey/options'));
  const answer = account.passkey.get(challenge, 'http://localhost:80');
  await refused(server.anonymous.post('/auth/passkey/verify', answer), 400, 'passkey_refused');

  const anew = await server.signIn(account.email);
  await server.runJobs();
  assert.notEqual(anew.accountId, account.accountId);
  assert.deepEqual([anew.profile, await ok(anew.get('/projects'))], [null, []]);
  for (const device of [account, otherDevice]) {
    await refused(device.get('/projects'), 401, 'account_deleted');
  }
});

test('writes that race the request and the purge leave nothing behind', async () => {
  const account = await server.signIn();
  const write = (client = aClient()) => account.put(`/clients/${client.id}`, client);
  const some = () => Array.from({ length: 10 }, () => write());
  const early = some();
  const deleting = ok(account.post('/deletion-requests')).then(server.runJobs);
  for (const { status } of await Promise.all([...early, ...some()])) {
    assert.ok(status === 200 || status === 401);
  }
  await deleting;
  assert.deepEqual(await mentions(account.accountId), { deletion_requests: 1 });
});

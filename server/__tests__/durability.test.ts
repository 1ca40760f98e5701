// The server as a process: killed, started twice, stopped politely, and opened in the wrong mode.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { administer, POSTGRES_URL } from './support/database';
import { pullAll } from './support/inspect';
import { aClient, anItem, aProject, ok, save, setUpAccount } from './support/samples';
import { freshStore, launch, startProcess } from './support/serverProcess';
import { PRODUCTION } from './support/testServer';

const embeddedOnly = { skip: Boolean(POSTGRES_URL) };
const postgresOnly = { skip: !POSTGRES_URL };

test('20 kills under write load lose no acknowledged write and split no batch', async (t) => {
  const store = await freshStore(t);
  let server = await startProcess(t, store);
  const { token } = await setUpAccount(server);
  const acknowledged = [];

  async function writeUntilKilled(account, onWrite) {
    for (;;) {
      const project = aProject({ notes: 'n'.repeat(3000) });
      const items = [1, 2, 3].map(() => ({ resource: 'items', record: anItem(project.id) }));
      const writes = [{ resource: 'projects', record: project }, ...items];
      const reply = await account.post('/batch', { writes }).catch(() => null);
      if (!reply) return;
      assert.deepEqual(
        reply.body.map(({ status }) => status),
        [200, 200, 200, 200],
      );
      acknowledged.push(project.id);
      onWrite();
    }
  }

  for (let kill = 0; kill < 20; kill++) {
    let writers;
    await new Promise((resolve, reject) => {
      writers = Promise.all(
        [1, 2, 3, 4].map(() => writeUntilKilled(server.callerWith(token), resolve)),
      );
      writers.catch(reject);
    });
    await sleep((kill * 37) % 200);
    await server.stop('SIGKILL');
    await writers;
    server = await startProcess(t, store);
  }

  const account = server.callerWith(token);
  const stored = new Set((await pullAll(account, '/projects')).map(({ id }) => id));
  assert.ok(acknowledged.length >= 20);
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
  assert.equal((await pullAll(account, '/items')).length, 3 * stored.size);
  await server.stop('SIGKILL');
});

test(
  'a second server on the folder is refused, even while the first is paused',
  embeddedOnly,
  async (t) => {
    const store = await freshStore(t);
    const first = await startProcess(t, store);
    const account = await first.signIn();

    first.child.kill('SIGSTOP');
    const second = await launch(t, store).exited;
    first.child.kill('SIGCONT');

    assert.equal(second.code, 1);
    assert.match(second.output, /is in use by another server/);
    await save(account, 'clients', aClient());
    await first.stop('SIGKILL');
  },
);

test('SIGTERM lets a request finish, and the database then opens only in its own mode', async (t) => {
  const store = await freshStore(t);
  const server = await startProcess(t, store);
  const { token } = await server.signIn();
  const client = aClient();
  const slow = request(`${server.url}/clients/${client.id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  await sleep(200);
  slow.end(JSON.stringify(client));
  const [reply] = await once(slow, 'response');
  reply.resume();
  assert.equal(reply.statusCode, 200);
  assert.equal((await stopped).code, 0);

  const asProduction = await launch(t, { ...store, ...PRODUCTION }).exited;
  assert.equal(asProduction.code, 1);
  assert.match(asProduction.output, /made for trying the app/);

  const again = await startProcess(t, store);
  await ok(again.callerWith(token).get(`/clients/${client.id}`));
  await again.stop('SIGKILL');
});

test('production logs only JSON, and its database never opens with the stand-ins', async (t) => {
  const store = await freshStore(t);
  const server = await startProcess(t, { ...store, ...PRODUCTION });
  await ok(server.callerWith().get('/config'));
  const { output } = await server.stop('SIGTERM');
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(lines.some(({ route, status }) => route === '/config' && status === 200));

  const asLocal = await launch(t, store).exited;
  assert.equal(asLocal.code, 1);
  assert.match(asLocal.output, /This is a production database/);
});

test(
  'two processes start together, share sessions and outlive lost connections',
  postgresOnly,
  async (t) => {
    const store = await freshStore(t);
    const [one, two] = await Promise.all([startProcess(t, store), startProcess(t, store)]);
    const account = await one.signIn();
    const client = await save(account, 'clients', aClient());

    const name = new URL(store.DATABASE_URL).pathname.slice(1);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    while ((await two.callerWith().get('/health')).status !== 200) await sleep(50);

    assert.deepEqual(await ok(two.callerWith(account.token).get('/clients')), [client]);
  },
);

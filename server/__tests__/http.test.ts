// What surrounds the routes: origins, headers, the browser app, the OpenAPI document and the logs.
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { allRoutes } from './support/inspect';
import { aClient, ok, refused, save } from './support/samples';
import { scratchFolder } from './support/serverProcess';
import { PRODUCTION, startTestServer } from './support/testServer';

let local;
before(async () => (local = await startTestServer()));
after(() => local.close());

async function variant(t, options) {
  const server = await startTestServer({ ...options, database: local.database });
  t.after(server.close);
  return server;
}

test('local mode refuses a foreign origin or host, and a forwarded request', async () => {
  for (const headers of [
    { origin: 'https://example.com' },
    { origin: 'http://localhost.example.com' },
    { origin: 'null' },
    { host: 'example.com' },
    { host: '192.0.2.7:3000' },
    { 'x-forwarded-for': '192.0.2.7' },
    { forwarded: 'for=192.0.2.7' },
  ]) {
    await refused(local.anonymous.get('/config', headers), 403, 'foreign_origin');
  }
  await ok(local.anonymous.get('/config', { host: '127.0.0.1:3000' }));
});

test("a development server on this computer may call the API and read the server's time", async () => {
  const origin = 'http://localhost:8081';
  const asking = { origin, 'access-control-request-method': 'PUT' };
  const preflight = await local.anonymous.call('OPTIONS', '/projects/x', undefined, asking);
  assert.equal(preflight.status, 204);
  assert.match(preflight.headers['access-control-allow-methods'], /PUT/);

  const { status, headers } = await local.anonymous.get('/projects', { origin });
  assert.equal(status, 401);
  assert.equal(headers['access-control-allow-origin'], origin);
  assert.match(headers['access-control-expose-headers'], /x-server-time/);
  assert.match(headers['x-server-time'], /^\d{4}-.+Z$/);
});

test('LAN mode answers by address, but not under a public name', async (t) => {
  const { anonymous } = await variant(t, { flags: { lan: true } });
  const host = '192.0.2.7:3000';
  await ok(anonymous.get('/config', { host, origin: `http://${host}` }));
  await refused(anonymous.get('/config', { host, origin: 'https://example.com' }), 403);
  await refused(anonymous.get('/config', { host: 'example.com' }), 403);
});

test('production sets HSTS, offers no stand-in and lets no other origin read', async (t) => {
  const { anonymous } = await variant(t, { env: PRODUCTION });
  const { body, headers } = await anonymous.get('/config', { origin: 'https://example.com' });
  assert.deepEqual(body, {
    mode: 'production',
    signInCode: null,
    testCards: false,
    paymentsAvailable: false,
    deliveryMinor: 2500,
  });
  assert.match(headers['strict-transport-security'], /max-age/);
  assert.equal(headers['access-control-allow-origin'], undefined);
  assert.equal(headers['cache-control'], 'no-store');
});

test('the browser app is served compressed, cached by hash, and from its folder only', async (t) => {
  const folder = await scratchFolder(t);
  const script = `index-${'a1'.repeat(16)}.js`;
  const source = 'console.log(1);'.repeat(500);
  await mkdir(join(folder, 'web'));
  await writeFile(join(folder, 'web/index.html'), '<title>App</title>');
  await writeFile(join(folder, 'web', script), source);
  await writeFile(join(folder, 'outside.txt'), 'private');
  const { anonymous } = await variant(t, { env: { WEB_DIR: join(folder, 'web') } });

  assert.equal((await anonymous.get('/')).headers.location, '/app/');
  for (const path of ['/app/', '/app/project/7/parts']) {
    const { body, headers } = await anonymous.get(path);
    assert.equal(String(body), '<title>App</title>');
    assert.equal(headers['cache-control'], 'no-cache');
    assert.match(headers['content-security-policy'], /default-src 'self'/);
  }
  const { body, headers } = await anonymous.get(`/app/${script}`, { 'accept-encoding': 'gzip' });
  assert.equal(String(gunzipSync(body)), source);
  assert.match(headers['cache-control'], /immutable/);

  for (const path of ['/app/..%2Foutside.txt', `/app/${script.replace('a1', 'b2')}`]) {
    const reply = await anonymous.get(path);
    await refused(reply, 404, 'not_found');
    assert.equal(reply.headers['cache-control'], 'no-store');
  }
});

test('the OpenAPI document describes every API route', async () => {
  const { paths } = await ok(local.anonymous.get('/openapi.json'));
  const hidden = /^\/($|app|openapi|\.well-known)|\*/;
  const routes = allRoutes(local.app).filter(({ path }) => !hidden.test(path));
  assert.ok(routes.length > 40);
  for (const { method, path } of routes) {
    const operation = paths[path.replace(':id', '{id}')]?.[method.toLowerCase()];
    assert.ok(operation?.summary, `${method} ${path}`);
  }
  const { schema } = paths['/items/{id}'].put.requestBody.content['application/json'];
  assert.equal(schema.properties.widthMm.maximum, 3000);
  assert.ok(paths['/media'].post.requestBody.content['multipart/form-data']);
});

test("logs hold no token, code, address or client's data, even when a query fails", async (t) => {
  const server = await variant(t, { env: { ...PRODUCTION, LOG_LEVEL: 'debug' } });
  const account = await server.signIn('private@example.com');
  await save(account, 'clients', aClient({ name: 'Private Person' }));
  await account.get(`/clients?token=${account.token}`);

  await server.db.execute(sql`alter table records add constraint broken check (false) not valid`);
  const client = aClient({ name: 'Private Person' });
  const failure = await refused(account.put(`/clients/${client.id}`, client), 500, 'internal');
  await server.db.execute(sql`alter table records drop constraint broken`);

  const log = server.logLines.join('');
  assert.match(log, /violates check constraint/);
  assert.match(log, /"route":"\/clients\/:id","status":200/);
  assert.doesNotMatch(log + failure.message, /private/i);
  assert.ok(!log.includes(account.token.split('.')[1]));
  assert.doesNotMatch(log, new RegExp(`[^\\w.:]${server.mailbox.get('private@example.com')}\\b`));
});

// Every route in the router, tried with no token and with another account's.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fullAccount, send, SUPPLIER_TOKEN } from './support/fullAccount';
import { allRoutes, allRows } from './support/inspect';
import * as samples from './support/samples';
import { startTestServer } from './support/testServer';

const { anItem, aPhoto, aProject, edited, makeDraft, ok, refused, setUpAccount } = samples;

/** A route that is not named here must refuse a caller with no token. */
const OPEN = [
  'GET /',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /app',
  'GET /app*',
  'GET /config',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/email-code',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
  'POST /auth/verify',
];
const nameOf = ({ method, path }) => `${method} ${path}`;
const isSuppliers = ({ path }) => path.startsWith('/supplier/');

let server, owner, guarded;
before(async () => {
  server = await startTestServer({ env: { SUPPLIER_TOKEN } });
  owner = await fullAccount(server, 'owners-secret');
  guarded = allRoutes(server.app).filter((route) => !OPEN.includes(nameOf(route)));
  assert.ok(guarded.length > 40);
});
after(() => server.close());

const ownersRows = async () =>
  Object.values(await allRows(server.db))
    .flat()
    .filter((row) => row.includes(owner.accountId));

test('with no token, a guessed one or the wrong kind, every guarded route answers 401', async () => {
  const untouched = await allRows(server.db);
  for (const route of guarded) {
    const wrongKind = isSuppliers(route) ? owner.token : SUPPLIER_TOKEN;
    for (const token of [undefined, owner.accountId, `${owner.accountId}.guess`, wrongKind]) {
      const { status, body } = await send(server.callerWith(token), owner.requestFor(route));
      assert.deepEqual([status, body.code], [401, 'unauthorized'], nameOf(route));
    }
  }
  assert.deepEqual(await allRows(server.db), untouched);
});

test("with another account's token, no route shows or changes anything of the owner's", async () => {
  const untouched = await ownersRows();
  const secrets = [
    'owners-secret',
    owner.accountId,
    ...Object.values(owner.owned).map(({ id }) => id),
  ];

  for (const route of guarded.filter((one) => !isSuppliers(one))) {
    const request = owner.requestFor(route);
    const { status, body } = await send(await setUpAccount(server), request);
    const name = nameOf(route);
    if (name === 'POST /batch') {
      assert.deepEqual([...new Set(body.map((result) => result.status))], [404]);
    } else if (name === 'POST /auth/passkey/register') assert.equal(status, 400);
    else {
      const namesOwnersRecord = request.url !== route.path || request.body;
      assert.equal(status, namesOwnersRecord ? 404 : 200, name);
    }
    for (const secret of secrets) assert.ok(!JSON.stringify(body).includes(secret), name);
  }
  assert.deepEqual(await ownersRows(), untouched);
});

test('the same reads succeed for the owner, so those 404s were about ownership', async () => {
  for (const route of guarded.filter((one) => one.method === 'GET' && !isSuppliers(one))) {
    await ok(send(owner, owner.requestFor(route)));
  }
});

test("another account's project, client or image cannot be a parent", async () => {
  const other = await setUpAccount(server);
  const { project } = await makeDraft(other);
  const { projects, clients, profiles, items } = owner.owned;
  for (const [resource, record, field] of [
    ['items', anItem(projects.id), 'projectId'],
    ['items', anItem(projects.id, { deletedAt: samples.stamp() }), 'projectId'],
    ['items', edited(items, { projectId: project.id }), undefined],
    ['portfolio-photos', aPhoto(projects.id, await samples.upload(other)), 'projectId'],
    ['portfolio-photos', aPhoto(project.id, profiles.logoUrl), 'url'],
    ['projects', aProject({ clientId: clients.id }), 'clientId'],
    ['projects', aProject({ revisionOf: projects.id }), 'revisionOf'],
    ['profiles', edited(other.profile, { logoUrl: profiles.logoUrl }), 'logoUrl'],
  ]) {
    await refused(other.put(`/${resource}/${record.id}`, record), 404, 'not_found', field);
  }
});

// Last write wins, tombstones, batches, limits and the pull cursor.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { pullAll } from '../../../__tests__/support/inspect';
import * as samples from '../../../__tests__/support/samples';
import { startTestServer } from '../../../__tests__/support/testServer';
import { HOUR_MS, isoOf, MINUTE_MS } from '../../../time';

const { aClient, anItem, aPhoto, aProfile, aProject, edited, LONG_AGO, stamp } = samples;
const { makeDraft, ok, refused, save, setUpAccount, upload } = samples;

let server, account;
before(async () => (server = await startTestServer()));
beforeEach(async () => (account = await setUpAccount(server)));
after(() => server.close());

const put = (resource, record) => account.put(`/${resource}/${record.id}`, record);
const batch = (...pairs) =>
  ok(account.post('/batch', { writes: pairs.map(([resource, record]) => ({ resource, record })) }));
const times = (count, make) => Array.from({ length: count }, make);

test('the later stamp wins; an equal or older write gets the stored record', async () => {
  const first = await save(account, 'clients', aClient({ name: '<b>Smith & Sons</b>' }));
  assert.equal(first.name, '<b>Smith & Sons</b>');
  assert.deepEqual(await save(account, 'clients', { ...first, name: 'Equal' }), first);
  assert.deepEqual(await save(account, 'clients', { ...first, updatedAt: LONG_AGO }), first);

  const second = await save(account, 'clients', edited(first, { name: 'Later' }));
  assert.deepEqual(await ok(account.get(`/clients?updatedSince=${first.syncedAt}`)), [second]);
  assert.deepEqual(await ok(account.get(`/clients?updatedSince=${second.syncedAt}`)), []);
});

test('a stamp more than 5 minutes ahead is refused', async () => {
  const ahead = (minutes) => aClient({ updatedAt: isoOf(Date.now() + minutes * MINUTE_MS) });
  await ok(put('clients', ahead(4)));
  await refused(put('clients', ahead(6)), 422, 'clock_ahead', 'updatedAt');
});

test('the owner comes from the token, and the id from the path', async () => {
  const stranger = randomUUID();
  const client = await save(account, 'clients', aClient({ ownerId: stranger }));
  const profile = await save(
    account,
    'profiles',
    edited(account.profile, { authUserId: stranger }),
  );
  assert.deepEqual([client.ownerId, profile.authUserId], [account.accountId, account.accountId]);
  await refused(put('profiles', aProfile(stranger)), 404, 'not_found');
  await refused(account.put(`/clients/${stranger}`, aClient()), 400, 'invalid', 'id');
  await refused(put('profiles', edited(profile, { deletedAt: stamp() })), 400, 'invalid');
});

test('a bad field is named, with the message the form shows', async () => {
  const { project } = await makeDraft(account);
  const narrow = anItem(project.id, { widthMm: 50 });
  const { message } = await refused(put('items', narrow), 400, 'invalid', 'widthMm');
  assert.equal(message, 'Width must be 100–3000 mm.');
  const extras = [{ label: 'x'.repeat(201), amountMinor: 1 }];
  await refused(put('projects', edited(project, { extras })), 400, 'invalid', 'extras.0.label');
});

test("a caller with only the basic fields gets the profile's rates and erases nothing", async () => {
  await save(account, 'profiles', aProfile(account.accountId, { vatPct: 23 }));
  const basic = aProject({ description: 'Oak' });
  const created = await save(account, 'projects', basic);
  assert.deepEqual(
    [created.currency, created.labourRatePerHour, created.vatPct],
    ['EUR', 3000, 23],
  );

  await save(account, 'projects', edited(created, { notes: 'Keep me', shareSheets: true }));
  const again = await save(account, 'projects', edited(basic, { description: undefined }));
  assert.deepEqual([again.notes, again.shareSheets, again.description], ['Keep me', true, null]);

  const item = anItem(basic.id);
  await save(account, 'items', { ...item, bays: 2, hoursFollowDesign: true });
  const retimed = await save(account, 'items', edited(item, { labourHours: 9 }));
  assert.deepEqual([retimed.bays, retimed.hoursFollowDesign], [2, false]);
});

test('no rate is carried into another currency', async () => {
  const inZloty = await save(account, 'projects', aProject({ currency: 'PLN' }));
  assert.equal(inZloty.labourRatePerHour, 0);

  const basic = aProject();
  await save(account, 'projects', basic);
  await refused(
    put('projects', edited(basic, { currency: 'PLN' })),
    400,
    'invalid',
    'labourRatePerHour',
  );
});

test('deleting a project takes its items and photos, and no older write brings them back', async () => {
  const { project, items } = await makeDraft(account);
  const photo = await save(account, 'portfolio-photos', aPhoto(project.id, await upload(account)));
  const [offlineEdit, offlineItem] = [edited(items[0], { qty: 2 }), anItem(project.id)];

  const updatedAt = stamp();
  const tombstone = await ok(account.delete(`/projects/${project.id}?updatedAt=${updatedAt}`));
  assert.deepEqual(await ok(account.delete(`/projects/${project.id}`)), tombstone);
  await refused(account.get(`/projects/${project.id}`), 404);
  const [pulled] = await ok(account.get(`/portfolio-photos?updatedSince=${photo.syncedAt}`));
  assert.equal(pulled.deletedAt, updatedAt);

  const late = await batch(['projects', project], ['items', offlineEdit], ['items', offlineItem]);
  assert.deepEqual(
    late.map(({ record }) => record.deletedAt),
    [updatedAt, updatedAt, updatedAt],
  );
  await refused(put('items', edited(items[0])), 409, 'project_deleted');
});

test('a later write revives a tombstone', async () => {
  const { project, items } = await makeDraft(account);
  await batch(['projects', { id: project.id, updatedAt: stamp(), deletedAt: stamp() }]);
  await batch(['projects', edited(project)], ['items', edited(items[0])]);
  await ok(account.get(`/items/${items[0].id}`));
});

test('a batch applies in order, and a bad write holds up no other', async () => {
  const [client, project] = [aClient(), aProject()];
  const item = anItem(project.id);
  const results = await batch(
    ['items', item],
    ['projects', { ...project, clientId: client.id }],
    ['clients', client],
    ['projects', { ...project, clientId: client.id }],
    ['proposals', aClient()],
    ['items', { ...item, qty: 0 }],
    ['items', item],
    ['items', { id: item.id, updatedAt: stamp(), deletedAt: stamp() }],
  );
  assert.deepEqual(
    results.map(({ status, error }) => error?.field ?? status),
    ['projectId', 'clientId', 200, 200, 'resource', 'qty', 200, 200],
  );
  assert.deepEqual(await ok(account.get('/items')), [results.at(-1).record]);
  assert.ok(results.at(-1).record.deletedAt);
});

test('a project holds 200 items, and an item stays in its project', async () => {
  const { project, items } = await makeDraft(account);
  const results = await batch(...times(200, () => ['items', anItem(project.id)]));
  assert.equal(results.filter(({ status }) => status === 200).length, 199);
  assert.match((await refused(results.at(-1), 422, 'limit_reached')).message, /200 items/);

  const other = await save(account, 'projects', aProject());
  await refused(
    put('items', edited(items[0], { projectId: other.id })),
    400,
    'invalid',
    'projectId',
  );
  await ok(put('items', edited(items[0], { qty: 3 })));
  await ok(account.delete(`/items/${items[0].id}`));
  await ok(put('items', anItem(project.id)));
  await refused(put('items', anItem(project.id)), 422, 'limit_reached');
});

test('pulls come in pages of 500, and a cascade gives each record its own syncedAt', async () => {
  const projects = times(6, () => aProject());
  for (const project of projects) {
    await batch(['projects', project], ...times(200, () => ['items', anItem(project.id)]));
  }
  assert.equal((await ok(account.get('/items'))).length, 500);
  const cursor = (await pullAll(account, '/items')).at(-1).syncedAt;

  await batch(...projects.map((project) => ['projects', edited(project, { deletedAt: stamp() })]));
  const gone = await pullAll(account, '/items', cursor);
  assert.equal(new Set(gone.map(({ syncedAt }) => syncedAt)).size, 1200);
  assert.ok(gone.every(({ deletedAt }) => deletedAt));
  assert.ok((await save(account, 'clients', aClient())).syncedAt > gone.at(-1).syncedAt);
});

test('a cursor misses nothing among concurrent writers whose servers disagree on the time', async (t) => {
  const fast = await startTestServer({
    database: server.database,
    now: () => Date.now() + HOUR_MS,
  });
  t.after(fast.close);
  const devices = [account, fast.callerWith(account.token)];
  let writing = true;
  const writers = Promise.all(
    times(8, async (_, n) => {
      for (let count = 0; count < 25; count++) await save(devices[n % 2], 'clients', aClient());
    }),
  ).finally(() => (writing = false));

  const seen = [];
  for (let last = false; !last;) {
    // An injected GET never leaves this turn of the event loop, and the writers need the next one.
    await setImmediate();
    last = !writing;
    seen.push(...(await pullAll(account, '/clients', seen.at(-1)?.syncedAt)));
  }
  await writers;
  assert.equal(new Set(seen.map(({ id }) => id)).size, 200);
});

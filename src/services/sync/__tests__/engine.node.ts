// The sync rules one at a time, on the real engine and the real server.
import { revisedId, withStatus } from '@core/projects';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { startTestServer } from '../../../../server/__tests__/support/testServer';
import { injectInto, launchDevice, memoryDisk } from './support/device';
import { itemEdit, PIXEL_PNG, projectEdit, sendProposal } from './support/work';

let server;
before(async () => void (server = await startTestServer()));
after(() => server.close());

/** An account with one synced project of two items, on two devices. */
async function workshop() {
  const account = await server.signIn();
  const deliver = injectInto(server.app);
  const open = (options = {}) => launchDevice(account, { adapter: deliver, ...options });
  const [projectId, firstId, secondId] = [randomUUID(), randomUUID(), randomUUID()];
  const [phone, tablet] = [await open(), await open()];
  await phone.engine.save([
    projectEdit(projectId),
    itemEdit(firstId, projectId),
    itemEdit(secondId, projectId, { sortOrder: 1 }),
  ]);
  await phone.engine.sync();
  await tablet.engine.sync();
  const stored = async (resource, id) => (await account.get(`/${resource}/${id}`)).body;
  return { open, deliver, phone, tablet, projectId, firstId, secondId, stored };
}

const change = ({ engine }, resource, id, fields) =>
  engine.save([{ resource, record: { ...engine.view[resource].get(id), ...fields } }]);

test('a save that is not valid, or does not reach the disk, changes nothing', async () => {
  const { open } = await workshop();
  let full = false;
  const { engine } = await open({ disk: memoryDisk(new Map(), () => full && 'nothing') });
  const id = randomUUID();

  const narrow = [projectEdit(id), itemEdit(randomUUID(), id, { widthMm: 50 })];
  await assert.rejects(engine.save(narrow), /Width must be 100–3000 mm/);
  full = true;
  await assert.rejects(engine.save([projectEdit(id)]), /Free some storage/);

  assert.deepEqual([engine.view.projects.size, engine.queue], [0, []]);
});

test('a save leaves every other record and list with its identity', async () => {
  const { phone, projectId, firstId, secondId } = await workshop();
  const earlier = phone.engine.view;
  await change(phone, 'items', firstId, { sortOrder: 2 });
  const { projects, items, itemsByProject } = phone.engine.view;

  assert.equal(projects, earlier.projects);
  assert.equal(items.get(secondId), earlier.items.get(secondId));
  const order = itemsByProject.get(projectId).map(({ id }) => id);
  assert.deepEqual(order, [secondId, firstId]);
});

test('a clock hours ahead is restamped, and a later edit elsewhere still wins', async () => {
  const { open, phone, tablet, firstId, stored } = await workshop();
  await phone.engine.close();
  const fast = await open({ disk: phone.disk, deviceNow: () => Date.now() + 5 * 3_600_000 });
  await change(fast, 'items', firstId, { qty: 2 });
  await fast.engine.sync();
  assert.equal((await stored('items', firstId)).qty, 2);

  await tablet.engine.sync();
  await change(tablet, 'items', firstId, { qty: 3 });
  await tablet.engine.sync();
  assert.equal((await stored('items', firstId)).qty, 3);
});

test('a refused project blocks nothing, and its items follow once it is put right', async () => {
  const { phone, firstId, stored } = await workshop();
  const [badId, childId] = [randomUUID(), randomUUID()];
  await phone.engine.save([
    projectEdit(badId, { clientId: randomUUID() }),
    itemEdit(childId, badId),
  ]);
  await change(phone, 'items', firstId, { qty: 4 });
  await phone.engine.sync();

  assert.equal((await stored('items', firstId)).qty, 4);
  const reasons = phone.engine.queue.map(({ refusal }) => refusal.message);
  assert.deepEqual(reasons, ['That client was not found.', 'That project was not found.']);

  await change(phone, 'projects', badId, { clientId: null });
  await phone.engine.sync();
  assert.deepEqual(phone.engine.queue, []);
  assert.equal((await stored('items', childId)).projectId, badId);
});

test("two devices' late edits of a sent project meet in one draft revision", async () => {
  const { open, phone, tablet, projectId, firstId, secondId, stored } = await workshop();
  const laptop = await open();
  await laptop.engine.sync();
  await change(tablet, 'items', firstId, { widthMm: 900 });
  await change(laptop, 'items', secondId, { qty: 5 });
  await change(laptop, 'projects', projectId, { markupPct: 40, notes: 'Call first' });
  await sendProposal(phone, projectId);

  await Promise.all([tablet.engine.sync(), laptop.engine.sync()]);

  const [sent, draft] = [
    await stored('projects', projectId),
    await stored('projects', revisedId(projectId)),
  ];
  assert.deepEqual([sent.status, sent.markupPct, sent.notes], ['proposal_sent', 25, 'Call first']);
  assert.deepEqual([draft.status, draft.markupPct, draft.revision], ['draft', 40, 2]);
  assert.equal((await stored('items', firstId)).widthMm, 800);
  assert.equal((await stored('items', revisedId(firstId))).widthMm, 900);
  assert.equal((await stored('items', revisedId(secondId))).qty, 5);
  assert.deepEqual([tablet.engine.queue, laptop.engine.queue], [[], []]);
});

test('a late edit takes nothing from a revision that was cancelled', async () => {
  const { phone, tablet, projectId, firstId, secondId, stored } = await workshop();
  await change(tablet, 'items', firstId, { widthMm: 900 });
  await sendProposal(phone, projectId);
  await change(phone, 'items', secondId, { qty: 5 });
  await phone.engine.sync();
  const rejected = phone.engine.view.projects.get(revisedId(projectId));
  await change(
    phone,
    'projects',
    rejected.id,
    withStatus(rejected, 'cancelled', phone.clock.now()),
  );
  await phone.engine.sync();

  await tablet.engine.sync();

  const third = (resource, id) => stored(resource, revisedId(revisedId(id)));
  assert.equal((await third('projects', projectId)).revision, 3);
  assert.equal((await third('items', firstId)).widthMm, 900);
  assert.equal((await third('items', secondId)).qty, 1);
});

test('a note on a stale copy of a sent project makes no revision', async () => {
  const { phone, tablet, projectId, stored } = await workshop();
  await change(phone, 'projects', projectId, { markupPct: 30 });
  await sendProposal(phone, projectId);
  await change(tablet, 'projects', projectId, { notes: 'Gate code 12' });
  await tablet.engine.sync();

  const { markupPct, notes } = await stored('projects', projectId);
  assert.deepEqual([markupPct, notes, tablet.engine.view.projects.size], [30, 'Gate code 12', 1]);
});

test('of done and cancelled the first to arrive is final, and discarding shows it', async () => {
  const { phone, tablet, projectId } = await workshop();
  await sendProposal(phone, projectId);
  await tablet.engine.sync();
  for (const [device, status] of [
    [phone, 'done'],
    [tablet, 'cancelled'],
  ]) {
    const project = device.engine.view.projects.get(projectId);
    await change(device, 'projects', projectId, withStatus(project, status, device.clock.now()));
    await device.engine.sync();
  }

  const [parked] = tablet.engine.queue;
  assert.equal(parked.refusal.message, 'This project is already done.');
  await tablet.engine.discard(parked.position);
  assert.equal(tablet.engine.view.projects.get(projectId).status, 'done');
});

for (const status of [401, 408, 429, 500, 403, 200]) {
  test(`a ${status} page in place of the reply keeps writes and uploads waiting`, async () => {
    const { open, deliver, projectId, stored } = await workshop();
    let broken = true;
    const page = { status, headers: {}, data: '<html>' };
    const { engine } = await open({ adapter: async (config) => (broken ? page : deliver(config)) });
    const [imageId, photoId] = [randomUUID(), randomUUID()];
    await engine.saveImage(imageId, 'image/png', PIXEL_PNG);
    const record = { id: photoId, projectId, url: `/media/${imageId}` };
    await engine.save([{ resource: 'portfolio-photos', record }]);

    await assert.rejects(engine.sync());
    assert.equal(engine.queue.filter(({ refusal }) => !refusal).length, 2);
    broken = false;
    await engine.sync();
    assert.equal((await stored('portfolio-photos', photoId)).url, record.url);
  });
}

test("two tabs see each other's saves, and send each once, in order", async () => {
  const { open, deliver, projectId } = await workshop();
  const sent = [];
  const adapter = (config) => {
    if (config.url === '/batch') sent.push(...JSON.parse(config.data).writes);
    return deliver(config);
  };
  const left = await open({ adapter });
  const right = await open({ adapter, disk: left.disk.otherTab() });
  const id = randomUUID();
  await left.engine.save([itemEdit(id, projectId, { qty: 1 })]);
  await right.engine.save([itemEdit(id, projectId, { qty: 2 })]);

  await Promise.all([left.engine.sync(), right.engine.sync(), left.engine.sync()]);

  const quantities = sent.map(({ record }) => record.qty);
  assert.deepEqual(quantities, [1, 2]);
  assert.deepEqual(left.engine.view.items.get(id), right.engine.view.items.get(id));
});

test('more than a page of records arrives whole, and a damaged one is pulled again', async () => {
  const { open, phone, tablet } = await workshop();
  const ids = Array.from({ length: 1100 }, () => randomUUID());
  await phone.engine.save(ids.map((id) => ({ resource: 'clients', record: { id, name: 'Ann' } })));
  await phone.engine.sync();
  await tablet.engine.sync();
  assert.equal(tablet.engine.view.clients.size, 1100);

  await tablet.engine.close();
  const key = [...tablet.disk.rows.keys()].find((name) => name.endsWith(ids[0]));
  tablet.disk.rows.set(key, '{"id":');
  const { engine } = await open({ disk: tablet.disk });
  assert.equal(engine.view.clients.size, 1099);
  await engine.sync();
  assert.equal(engine.view.clients.size, 1100);
});

// Parts and hardware lines, read and written through their item.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { pullAll } from '../../../__tests__/support/inspect';
import * as samples from '../../../__tests__/support/samples';
import { startTestServer } from '../../../__tests__/support/testServer';

const { anItem, BOARD, edited, LONG_AGO, makeDraft, makeSent, ok, refused, save } = samples;

let server, account, item;
before(async () => (server = await startTestServer()));
beforeEach(async () => {
  account = await samples.setUpAccount(server);
  [item] = (await makeDraft(account)).items;
});
after(() => server.close());

const partsOf = ({ id }) => ok(account.get(`/parts?itemId=${id}`));
const partOf = async (holder, key) => (await partsOf(holder)).find((part) => part.key === key);
const newRow = (fields) => ({
  id: randomUUID(),
  itemId: item.id,
  updatedAt: item.updatedAt,
  ...fields,
});

test("the parts are worked out from the item and the catalog's thickness", async () => {
  const sizes = (await partsOf(item)).map((p) => `${p.key} ${p.qty} ${p.lengthMm}×${p.widthMm}`);
  assert.deepEqual(sizes.sort(), [
    'bottom 1 764×560',
    'door 2 716×396',
    'shelf 1 764×540',
    'side 2 720×560',
    'top 1 764×560',
  ]);
});

test('an override goes into the item and survives a resize; an older one is ignored', async () => {
  const shelf = await partOf(item, 'shelf');
  assert.deepEqual(await save(account, 'parts', { ...shelf, qty: 9, updatedAt: LONG_AGO }), shelf);
  await save(account, 'parts', edited(shelf, { qty: 3 }));
  const { parts: _unknownToTheCaller, ...basic } = item;
  await save(account, 'items', edited(basic, { widthMm: 700 }));

  const { qty, lengthMm, overridden } = await ok(account.get(`/parts/${shelf.id}`));
  assert.deepEqual([qty, lengthMm, overridden], [3, 664, true]);
  assert.equal((await ok(account.delete(`/parts/${shelf.id}`))).qty, 0);
});

test("rows sent with their item's own stamp are added under the caller's ids", async () => {
  const plinth = { name: 'Plinth', lengthMm: 800, widthMm: 100, qty: 1, edges: 'L1' };
  for (const [resource, row] of [
    ['parts', newRow({ ...plinth, materialId: BOARD.id })],
    ['hardware-lines', newRow({ materialId: 'LEG-100', qty: 4 })],
  ]) {
    const path = `/${resource}/${row.id}`;
    await save(account, resource, row);
    const stored = await save(account, resource, row);
    assert.deepEqual({ ...stored, ...row }, stored);
    assert.deepEqual(await ok(account.get(path)), stored);
  }
  const { parts, hardware } = await ok(account.get(`/items/${item.id}`));
  assert.deepEqual([parts.length, hardware.length], [1, 1]);

  const [line] = await ok(account.get('/hardware-lines'));
  assert.ok((await ok(account.delete(`/hardware-lines/${line.id}`))).deletedAt);
  await refused(account.get(`/hardware-lines/${line.id}`), 404);
});

test("a bad size is named, and a sent project's rows are frozen", async () => {
  const side = await partOf(item, 'side');
  await refused(
    account.put(`/parts/${side.id}`, edited(side, { widthMm: 5 })),
    400,
    'invalid',
    'widthMm',
  );
  const frozen = await partOf((await makeSent(account)).items[0], 'side');
  await refused(account.put(`/parts/${frozen.id}`, edited(frozen, { qty: 1 })), 409, 'not_draft');
});

test("pages keep an item's rows together, and a deleted item's rows are tombstones", async () => {
  const writes = Array.from({ length: 149 }, () => ({
    resource: 'items',
    record: anItem(item.projectId),
  }));
  await ok(account.post('/batch', { writes }));
  const parts = await pullAll(account, '/parts');
  assert.equal(new Set(parts.map(({ id }) => id)).size, 150 * 5);
  await ok(account.get(`/parts/${parts.at(-1).id}`));

  await ok(account.delete(`/items/${item.id}`));
  const gone = await pullAll(account, '/parts', parts.at(-1).syncedAt);
  assert.equal(gone.filter(({ deletedAt }) => deletedAt).length, 5);
});

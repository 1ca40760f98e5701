import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, beforeEach, test } from 'node:test';
import { startTestServer } from '../../../__tests__/support/testServer';
import { testPayments } from '../../../adapters/payment';
import { OAK, ok, openShop, order, pay, refusal } from '../../orders/__tests__/shop';
import { STAND_IN_STEP_MS } from '../fulfilment';

let shop, buyer;
before(async () => (shop = await openShop()));
beforeEach(async () => (buyer = await shop.newDay()));
after(() => shop.server.close());

const SAMPLE = readFileSync('docs/price-list.csv', 'utf8');
const putCsv = (text) =>
  shop.supplier.put('/supplier/materials', text, { 'content-type': 'text/csv; charset=utf-8' });
const paidOrder = async () => ok(pay(buyer, await ok(order(buyer))));

test('a CSV list becomes the catalog, and what it leaves out is discontinued, not deleted', async () => {
  assert.deepEqual(await ok(putCsv(SAMPLE)), { materials: 6, discontinued: 2, ignoredColumns: [] });
  const catalog = await ok(buyer.get('/materials'));
  assert.deepEqual(
    catalog
      .filter(({ discontinued }) => !discontinued)
      .map(({ id, priceMinor }) => `${id} ${priceMinor}`),
    [
      'EGG-W1000-18 4850',
      'OAK-186 10330',
      'HDF-3 1800',
      'ABS-W-08 19',
      '007155 349',
      'RUNNER-500 770',
    ],
  );
  const oak = catalog.find(({ id }) => id === 'OAK');
  assert.deepEqual([oak.discontinued, oak.inStock, oak.priceMinor], [true, 0, 8700]);

  await shop.list(OAK);
  await ok(order(buyer));
});

test('one bad cell, or another currency, changes nothing', async () => {
  const untouched = await buyer.get('/materials');
  const { status, body } = await putCsv(SAMPLE.replace('7.70', '0'));
  assert.equal(status, 400);
  assert.equal(
    body.message,
    'Row 7, column price: The price must be above zero. Nothing was changed.',
  );
  assert.equal(await refusal(putCsv(SAMPLE.replaceAll('EUR', 'PLN'))), '409 currency_differs');
  const later = await buyer.get('/materials');
  assert.deepEqual([later.body, later.headers.etag], [untouched.body, untouched.headers.etag]);
});

test('an order goes from paid to delivered one step at a time, and its buyer sees each', async () => {
  const unpaid = await ok(order(buyer));
  const paid = await paidOrder();
  const listed = await ok(shop.supplier.get('/supplier/orders?status=paid'));
  assert.deepEqual(
    listed.map(({ id }) => id),
    [paid.id],
  );
  assert.equal(listed[0].ownerId, undefined);
  assert.equal(await refusal(shop.move(unpaid, 'confirmed')), '404 not_found');
  assert.equal(await refusal(shop.move(paid, 'delivered')), '409 status_conflict');

  let seen = paid;
  for (const status of ['confirmed', 'shipped', 'delivered']) {
    await Promise.all([ok(shop.move(paid, status)), ok(shop.move(paid, status))]);
    [seen] = await ok(buyer.get(`/orders?updatedSince=${seen.syncedAt}`));
    assert.equal(seen.status, status);
  }
  assert.equal(seen.statusHistory.length, 5);
  assert.equal(await refusal(shop.move(paid, 'cancelled')), '409 status_conflict');
});

test("the supplier sees the buyer's contacts and nothing else of their profile", async () => {
  const contacts = { name: 'Maker', businessName: 'Joinery', phone: '555 0100', email: null };
  const profile = { ...contacts, role: 'maker', currency: 'EUR', defaultMarkupPct: 25 };
  await ok(
    buyer.put(`/profiles/${buyer.accountId}`, { ...profile, updatedAt: new Date().toISOString() }),
  );
  assert.deepEqual((await ok(shop.move(await paidOrder(), 'confirmed'))).buyer, contacts);
});

test('cancelling a paid order refunds it', async (t) => {
  const refund = t.mock.method(testPayments, 'refund');
  const paid = await paidOrder();
  assert.equal((await ok(shop.move(paid, 'cancelled'))).status, 'cancelled');
  assert.deepEqual(refund.mock.calls[0].arguments, [paid.paymentRef]);
});

test('a stand-in advances paid orders, but only on a server with no supplier', async (t) => {
  const paid = await paidOrder();
  const statusAfterRound = async (server) => {
    server.passTime(STAND_IN_STEP_MS);
    await server.runJobs();
    return (await ok(buyer.get(`/orders/${paid.id}`))).status;
  };
  assert.equal(await statusAfterRound(shop.server), 'paid');

  const alone = await startTestServer({ database: shop.server.database });
  t.after(() => alone.close());
  alone.passTime(shop.server.context.now() - Date.now());
  for (const status of ['confirmed', 'shipped', 'delivered', 'delivered']) {
    assert.equal(await statusAfterRound(alone), status);
  }
});

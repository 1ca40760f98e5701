import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { supplyOrderSchema } from '@core/records';
import { testPayments } from '../../../adapters/payment';
import { MINUTE_MS } from '../../../time';
import { ASH, OAK, ok, openShop, order, pay, refusal } from './shop';

let shop, buyer;
before(async () => (shop = await openShop()));
beforeEach(async () => (buyer = await shop.newDay()));
after(() => shop.server.close());

const twenty = (make) => Promise.all(Array.from({ length: 20 }, make));
const statusOf = async ({ id }) => (await ok(buyer.get(`/orders/${id}`))).status;
const realCharge = testPayments.charge;

test('the server prices an order, holds its stock, and sells it on payment', async () => {
  const lines = [
    { materialId: 'OAK', qty: 2, priceMinor: 1 },
    { materialId: 'OAK', qty: 1 },
  ];
  const made = supplyOrderSchema.parse(await ok(buyer.post('/orders', { lines, status: 'paid' })));
  assert.deepEqual(made.lines, [{ materialId: 'OAK', qty: 3, priceMinor: 8700 }]);
  assert.deepEqual(
    [made.status, made.subtotalMinor, made.deliveryMinor, made.fulfilment, made.currency],
    ['pending_payment', 26100, 0, 'pickup', 'EUR'],
  );
  assert.equal(await shop.stockOf(buyer), 7);

  const paid = await ok(pay(buyer, made));
  assert.deepEqual([paid.status, paid.paymentRef], ['paid', `test_${made.id}`]);
  assert.equal(await shop.stockOf(buyer), 7);
  assert.deepEqual(await ok(buyer.get(`/orders?updatedSince=${made.syncedAt}`)), [paid]);
  assert.deepEqual(await ok(buyer.get(`/orders?updatedSince=${paid.syncedAt}`)), []);
});

test('delivery needs an address, and its fee is charged', async (t) => {
  const charge = t.mock.method(testPayments, 'charge');
  const { body } = await order(buyer, 1, { fulfilment: 'delivery', address: ' ' });
  assert.equal(body.field, 'address');
  await pay(buyer, await ok(order(buyer, 1, { fulfilment: 'delivery', address: 'Mill Lane 4' })));
  assert.equal(charge.mock.calls[0].arguments[0].amountMinor, 8700 + 2500);
});

test('twenty simultaneous payments of one order charge once', async (t) => {
  const charge = t.mock.method(testPayments, 'charge', (asked) =>
    pause(300).then(() => realCharge(asked)),
  );
  const made = await ok(order(buyer));
  const replies = await twenty(() => ok(pay(buyer, made)));
  assert.equal(charge.mock.callCount(), 1);
  for (const { statusHistory } of replies) {
    assert.deepEqual(
      statusHistory.map(({ status }) => status),
      ['pending_payment', 'paid'],
    );
  }
  assert.equal(await shop.stockOf(buyer), 8);
});

test('twenty buyers of the last sheet get one sale', async () => {
  const buyers = await twenty(() => shop.server.signIn());
  const lines = [
    { materialId: 'OAK', qty: 1 },
    { materialId: 'ASH', qty: 1 },
  ];
  const replies = await Promise.all(
    buyers.map((one, index) =>
      one.post('/orders', { lines: index % 2 ? lines : lines.toReversed() }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
  assert.deepEqual([await shop.stockOf(buyer, 'ASH'), await shop.stockOf(buyer)], [0, 9]);
});

test('a 409 names each short line and how many are left, and holds nothing', async () => {
  await shop.list(OAK, { ...OAK, id: 'ELM' }, { ...ASH, inStock: 3 });
  const lines = [
    ['OAK', 1],
    ['ASH', 4],
    ['HDF-3', 1],
  ].map(([materialId, qty]) => ({ materialId, qty }));
  const { status, body } = await buyer.post('/orders', { lines });
  assert.equal(status, 409);
  assert.deepEqual(body, {
    code: 'out_of_stock',
    message: 'Ash 18: only 3 sheets left.',
    field: 'lines.1',
    lines: [
      { materialId: 'ASH', inStock: 3 },
      { materialId: 'HDF-3', inStock: 0 },
    ],
  });
  assert.equal(await shop.stockOf(buyer), 10);
  assert.deepEqual(await ok(buyer.get('/orders')), []);
});

test('a total other than the one the buyer saw is refused with the new one', async () => {
  await shop.list({ ...OAK, priceMinor: 9000 });
  const { body } = await order(buyer, 2, { expectedTotalMinor: 17400 });
  assert.deepEqual([body.code, body.totalMinor], ['price_changed', 18000]);
  assert.equal(await shop.stockOf(buyer), 10);
});

test('a repeat with the same id makes no second order, and the id is no use to anyone else', async () => {
  const id = randomUUID();
  await twenty(() => ok(order(buyer, 2, { id })));
  assert.equal(await refusal(order(await shop.server.signIn(), 1, { id })), '404 not_found');
  assert.equal(await shop.stockOf(buyer), 8);
});

test('a decline fails the order for good and releases its stock', async () => {
  const made = await ok(order(buyer));
  assert.equal((await ok(pay(buyer, made, 'test_declined'))).status, 'failed');
  assert.equal((await ok(pay(buyer, made))).status, 'failed');
  assert.equal(await shop.stockOf(buyer), 10);
});

test('an order unpaid for 30 minutes is cancelled and releases its stock', async () => {
  const made = await ok(order(buyer));
  shop.server.passTime(29 * MINUTE_MS);
  await shop.server.runJobs();
  assert.equal(await shop.stockOf(buyer), 8);
  shop.server.passTime(MINUTE_MS);
  await Promise.all([shop.server.runJobs(), shop.server.runJobs()]);
  assert.equal(await shop.stockOf(buyer), 10);
  assert.equal(await refusal(pay(buyer, made)), '409 order_cancelled');
});

test('a new price list neither undoes a hold nor gains from its release', async () => {
  const made = await ok(order(buyer, 4));
  await shop.list({ ...OAK, inStock: 6 });
  assert.equal(await shop.stockOf(buyer), 2);
  assert.equal((await ok(buyer.post(`/orders/${made.id}/cancel`))).status, 'cancelled');
  assert.equal(await shop.stockOf(buyer), 6);
});

test("when the provider's answer is lost, the order ends paid after one charge", async (t) => {
  const charge = t.mock.method(testPayments, 'charge', async (asked) => {
    await realCharge(asked);
    throw new Error('The provider did not answer.');
  });
  const retried = await ok(order(buyer));
  const givenUp = await ok(order(buyer));
  const forgotten = await ok(order(buyer));
  for (const made of [retried, givenUp, forgotten]) {
    assert.equal(await refusal(pay(buyer, made)), '503 payment_unconfirmed');
  }
  await ok(pay(buyer, retried));
  await ok(buyer.post(`/orders/${givenUp.id}/cancel`));
  shop.server.passTime(30 * MINUTE_MS);
  await shop.server.runJobs();
  for (const made of [retried, givenUp, forgotten]) assert.equal(await statusOf(made), 'paid');
  assert.equal(charge.mock.callCount(), 3);
});

test('an order cannot be given up while its charge is in flight', async (t) => {
  const made = await ok(order(buyer));
  let cancelling;
  t.mock.method(testPayments, 'charge', async (asked) => {
    cancelling = await refusal(buyer.post(`/orders/${made.id}/cancel`));
    return realCharge(asked);
  });
  assert.equal((await ok(pay(buyer, made))).status, 'paid');
  assert.equal(cancelling, '409 payment_in_progress');
});

test('bad requests name their field, and a card number is never taken for a token', async () => {
  const made = await ok(order(buyer));
  for (const [call, field] of [
    [buyer.post('/orders', { lines: [] }), 'lines'],
    [order(buyer, 0), 'lines.0.qty'],
    [order(buyer, 1.5), 'lines.0.qty'],
    [buyer.post('/orders', { lines: [{ materialId: 'NONE', qty: 1 }] }), 'lines.0.materialId'],
    [pay(buyer, made, '4242 4242 4242 4242'), 'cardToken'],
  ]) {
    const { status, body } = await call;
    assert.deepEqual([status, body.field], [400, field]);
  }
  assert.equal(await statusOf(made), 'pending_payment');
});

test('deleting an account releases its holds and keeps a paid address only until delivery', async () => {
  const paid = await ok(order(buyer, 1, { fulfilment: 'delivery', address: 'Mill Lane 4' }));
  await ok(pay(buyer, paid));
  await ok(order(buyer, 5));
  await buyer.post('/deletion-requests');
  await shop.server.runJobs();
  assert.equal(await shop.stockOf(await shop.server.signIn()), 9);
  await ok(shop.move(paid, 'confirmed'));
  assert.equal((await ok(shop.move(paid, 'shipped'))).address, 'Mill Lane 4');
  assert.equal((await ok(shop.move(paid, 'delivered'))).address, null);
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { isStale } from '@core/catalog';
import { HARDWARE_KINDS } from '@core/records';
import { PRODUCTION, startTestServer } from '../../../__tests__/support/testServer';
import { DAY_MS } from '../../../time';
import { OAK, ok, openShop, order, pay, refusal } from '../../orders/__tests__/shop';
import { readPriceList } from '../../supplier/priceList';

let shop, buyer;
before(async () => {
  shop = await openShop();
  buyer = await shop.server.signIn();
});
after(() => shop.server.close());

async function catalogAfterTwoDays() {
  shop.server.passTime(2 * DAY_MS);
  await shop.server.runJobs();
  return ok(buyer.get('/materials'));
}

test("the sample passes a price list's rules and has all that the calculator suggests", async () => {
  const { materials } = readPriceList(await ok(buyer.get('/materials')), new Date().toISOString());
  assert.deepEqual([materials[0].id, materials[0].priceMinor], ['EGG-W1000-18', 4850]);
  const stocked = materials.filter(({ inStock }) => inStock > 0);
  for (const kind of HARDWARE_KINDS)
    assert.ok(
      stocked.some((one) => one.hardwareKind === kind),
      kind,
    );
  assert.deepEqual(
    stocked.filter((one) => one.hardwareKind === 'runner').map((one) => one.lengthMm),
    [250, 300, 350, 400, 450, 500, 550, 600, 650, 700],
  );
});

test('a repeat is a 304 until a price or the stock changes', async () => {
  const first = await buyer.get('/materials');
  const unchanged = { 'if-none-match': first.headers.etag };
  assert.equal((await buyer.get('/materials', unchanged)).status, 304);
  const zipped = await buyer.get('/materials', { 'accept-encoding': 'br, gzip' });
  assert.deepEqual(JSON.parse(gunzipSync(zipped.body)), first.body);

  await ok(buyer.post('/orders', { lines: [{ materialId: 'EGG-W1000-18', qty: 3 }] }));
  const [board] = await ok(buyer.get('/materials', unchanged));
  assert.equal(board.inStock, first.body[0].inStock - 3);
});

test("the sample stays fresh, and never returns over a supplier's list", async (t) => {
  const stale = (material) => isStale(material, shop.server.context.now());
  assert.equal((await catalogAfterTwoDays()).some(stale), false);

  await shop.list(OAK);
  const restarted = await startTestServer({ database: shop.server.database });
  t.after(() => restarted.close());
  const onSale = (await catalogAfterTwoDays()).filter(({ discontinued }) => !discontinued);
  assert.deepEqual(
    onSale.map((one) => [one.id, stale(one)]),
    [['OAK', true]],
  );
});

test('production has no sample, and without a provider never marks an order paid', async (t) => {
  const SUPPLIER_TOKEN = 'supplier-token-in-production';
  const server = await startTestServer({ env: { ...PRODUCTION, SUPPLIER_TOKEN } });
  t.after(() => server.close());
  const maker = await server.signIn();
  await server.runJobs();
  assert.deepEqual(await ok(maker.get('/materials')), []);

  await ok(server.callerWith(SUPPLIER_TOKEN).put('/supplier/materials', [OAK]));
  const made = await ok(order(maker));
  assert.equal(await refusal(pay(maker, made)), '503 payments_unavailable');
  assert.equal((await ok(maker.get(`/orders/${made.id}`))).status, 'pending_payment');
  assert.equal((await ok(maker.get('/config'))).paymentsAvailable, false);
});

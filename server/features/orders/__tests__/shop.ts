// A server with a supplier, and the few moves that the order tests repeat.
import assert from 'node:assert/strict';
import { startTestServer } from '../../../__tests__/support/testServer';

const SUPPLIER_TOKEN = 'supplier-token-for-order-tests';
const sheet = {
  category: 'board',
  unit: 'sheet',
  thicknessMm: 18,
  sheetWidthMm: 2800,
  sheetLengthMm: 2070,
  currency: 'EUR',
};
export const OAK = { ...sheet, id: 'OAK', name: 'Oak 18', priceMinor: 8700, inStock: 10 };
export const ASH = { ...sheet, id: 'ASH', name: 'Ash 18', priceMinor: 8150, inStock: 1 };

export async function ok(call) {
  const { status, body } = await call;
  assert.equal(status, 200, body.message);
  return body;
}

export async function refusal(call) {
  const { status, body } = await call;
  return `${status} ${body.code}`;
}

export const order = (buyer, qty = 2, fields = {}) =>
  buyer.post('/orders', { lines: [{ materialId: 'OAK', qty }], ...fields });

export const pay = (buyer, { id }, cardToken = 'test_approved') =>
  buyer.post(`/orders/${id}/pay`, { cardToken });

export async function openShop() {
  const server = await startTestServer({ env: { SUPPLIER_TOKEN } });
  const supplier = server.callerWith(SUPPLIER_TOKEN);
  const list = (...materials) => ok(supplier.put('/supplier/materials', materials));
  return {
    server,
    supplier,
    list,
    stockOf: async (buyer, sku = 'OAK') =>
      (await ok(buyer.get('/materials'))).find(({ id }) => id === sku).inStock,
    move: ({ id }, status) => supplier.post(`/supplier/orders/${id}/status`, { status }),
    /** Lets earlier tests' unpaid orders lapse, restocks, and signs a new buyer in. */
    async newDay() {
      server.passTime(60 * 60_000);
      await server.runJobs();
      await list(OAK, ASH);
      return server.signIn();
    },
  };
}

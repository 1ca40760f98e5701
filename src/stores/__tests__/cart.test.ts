// The cart on a phone, over the real stores. Only the native modules and the wire are replaced.
jest.setTimeout(60_000);

const mockKeychain = new Map();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.useFakeTimers();
require('axios').default.defaults.adapter = () => Promise.reject(new Error('airplane mode'));

const { closeAccount } = require('../accountLifecycle');
const { fillCart, setCartQty, useSupplyCart } = require('../cart');
const { beginSession, startSession } = require('../session');

const KITCHEN = '00000000-0000-4000-8000-000000000001';
const line = (materialId, qty) => ({ materialId, qty });
const inCart = () => useSupplyCart.getState().lines.map((one) => `${one.qty} ${one.materialId}`);

async function signInAs(letter) {
  await jest.advanceTimersByTimeAsync(10);
  const accountId = `${letter.repeat(8)}-0000-4000-8000-000000000000`;
  await beginSession({ token: letter, accountId, email: `${letter}@example.com`, profile: null });
}

beforeAll(() => startSession());
afterAll(closeAccount);

test('a shopping list links the cart, replaces its earlier self and keeps lines added by hand', async () => {
  await signInAs('a');
  setCartQty('LEG', 8);
  await fillCart(KITCHEN, [line('OAK', 3), line('EDGE', 40)]);
  await fillCart(KITCHEN, [line('ASH', 2), line('EDGE', 30), line('EDGE', 5)]);
  expect(inCart()).toEqual(['2 ASH', '35 EDGE', '8 LEG']);
  expect(useSupplyCart.getState().projectId).toBe(KITCHEN);

  for (const materialId of ['ASH', 'EDGE', 'LEG']) setCartQty(materialId, 0);
  expect(useSupplyCart.getState().projectId).toBeNull();
});

test('each account has its own cart, read back from the device', async () => {
  await signInAs('b');
  await fillCart(KITCHEN, [line('OAK', 3)]);
  await signInAs('c');
  expect(inCart()).toEqual([]);
  await signInAs('b');
  expect(inCart()).toEqual(['3 OAK']);
  expect(useSupplyCart.getState().projectId).toBe(KITCHEN);
});

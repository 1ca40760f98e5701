// The session and the stored data on a phone. Only the native modules and the wire are replaced.
import stored from './storedVersion1.json';

// The first launch also compiles the app.
jest.setTimeout(60_000);

const mockKeychain = new Map();
const mockRows = new Map();
let mockWire;

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockRows.get(key) ?? null,
  getAllKeys: async () => [...mockRows.keys()],
  multiGet: async (keys) => keys.map((key) => [key, mockRows.get(key)]),
  multiSet: async (rows) => rows.forEach(([key, text]) => mockRows.set(key, text)),
  multiRemove: async (keys) => keys.forEach((key) => mockRows.delete(key)),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

const ANNA = {
  token: 'secret-token',
  accountId: 'aaaaaaaa-0000-4000-8000-000000000000',
  email: 'anna@example.com',
};
const OTHER_ID = 'bbbbbbbb-0000-4000-8000-000000000000';
const id = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const accountKeys = () => [...mockRows.keys()].filter((key) => key.includes(ANNA.accountId));
const settle = () => jest.advanceTimersByTimeAsync(10);
const refuseWith = (code) => {
  mockWire = async () => ({ status: 401, headers: {}, data: JSON.stringify({ code }) });
};

async function launch() {
  jest.resetModules();
  require('axios').default.defaults.adapter = (config) => mockWire(config);
  const app = { ...require('../session'), ...require('../records'), ...require('../unsent') };
  await app.startSession();
  await settle();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockWire = () => Promise.reject(new Error('airplane mode'));
  mockRows.clear();
  for (const [key, text] of Object.entries(stored)) mockRows.set(key, text);
  mockKeychain.set('sign-in', { value: JSON.stringify(ANNA) });
});
afterEach(() => jest.clearAllTimers());

test('data stored by version 1 opens whole, without a network', async () => {
  const { useSession, useRecords, useUnsent, accountValue } = await launch();
  const records = useRecords.getState();

  expect(useSession.getState()).toMatchObject({ phase: 'signed_in', email: ANNA.email });
  expect(records.profile.businessName).toBe('Joinery');
  expect(records.clients.get(id(1)).name).toBe('Smith & Sons');
  const names = [...records.projects.values()].map(({ name }) => name);
  expect(names.sort()).toEqual(['Hall', 'Kitchen', 'Refused']);
  expect(records.proposalByProject.get(id(2)).snapshot.items[0].widthMm).toBe(800);
  expect(records.itemsByProject.get(id(4))).toMatchObject([{ widthMm: 600 }]);
  expect(records.photosByProject.get(id(4))).toMatchObject([{ url: `/media/${id(8)}` }]);
  expect(useUnsent.getState().entries.map((e) => [e.resource, e.refusal?.code])).toEqual([
    ['projects', 'not_found'],
    ['items', undefined],
    ['media', undefined],
    ['portfolio-photos', undefined],
  ]);
  expect(accountValue.get('example')).toEqual({ kept: true });
});

test('data from a newer version is refused, and not a byte of it changes', async () => {
  mockRows.set('format', '2');
  const before = [new Map(mockRows), new Map(mockKeychain)];

  const { useSession } = await launch();

  expect(useSession.getState().farewell.message).toContain('Update the app');
  expect([mockRows, mockKeychain]).toEqual(before);
});

test('a token that outlived an uninstall is dropped', async () => {
  mockRows.clear();
  const { useSession } = await launch();
  expect([useSession.getState().phase, mockKeychain.size]).toEqual(['signed_out', 0]);
});

test('a 401 clears the token and keeps the queue for the same account, not for another', async () => {
  refuseWith('unauthorized');
  const { useSession, useRecords, useUnsent, beginSession } = await launch();
  expect(useSession.getState().farewell).toMatchObject({ reason: 'expired', hasUnsent: true });
  expect([mockKeychain.size, useRecords.getState().projects.size]).toEqual([0, 0]);

  mockWire = () => Promise.reject(new Error('airplane mode'));
  await beginSession({ token: 'b', accountId: OTHER_ID, email: 'bob@example.com', profile: null });
  expect([useUnsent.getState().entries, useRecords.getState().projects.size]).toEqual([[], 0]);

  await beginSession({ ...ANNA, profile: null });
  expect(useUnsent.getState().entries).toHaveLength(4);
  expect(mockKeychain.get('sign-in').options.keychainAccessible).toBe('this device only');
  expect([...mockRows.values()].join()).not.toContain(ANNA.token);
});

test('an account deleted elsewhere is erased here', async () => {
  refuseWith('account_deleted');
  const { useSession } = await launch();
  expect(useSession.getState().farewell).toEqual({ reason: 'deleted_elsewhere' });
  expect([accountKeys(), mockKeychain.size]).toEqual([[], 0]);
});

test("an address's earlier, deleted account is erased when it signs in anew", async () => {
  const { beginSession } = await launch();
  await beginSession({ ...ANNA, accountId: OTHER_ID, profile: null });
  expect(accountKeys()).toEqual([]);
});

test('signing out keeps unsent work, and otherwise erases the account', async () => {
  await (await launch()).signOut();
  expect(accountKeys()).not.toEqual([]);

  for (const key of accountKeys()) if (key.includes('/queue/')) mockRows.delete(key);
  const { beginSession, signOut } = await launch();
  await beginSession({ ...ANNA, profile: null });
  await signOut();
  expect([accountKeys(), mockKeychain.size]).toEqual([[], 0]);
});

test('a deletion that cannot reach the server changes nothing', async () => {
  const { deleteMyData, useSession } = await launch();
  await expect(deleteMyData()).rejects.toThrow("You're offline");
  expect(useSession.getState().phase).toBe('signed_in');
  expect(Object.fromEntries(mockRows)).toEqual(stored);
});

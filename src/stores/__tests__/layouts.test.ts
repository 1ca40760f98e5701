// The layouts store and its hooks, on the real packer and the real device store.
import { cutListOf, layOut, materialLayoutOf, sheetsToBuyOf } from '@core/cutting';
import { catalogOf } from '@core/records';

import stored from './storedVersion1.json';

const mockRows = new Map();
const mockSignIn = {
  token: 'token',
  accountId: 'aaaaaaaa-0000-4000-8000-000000000000',
  email: 'anna@example.com',
};

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async () => JSON.stringify(mockSignIn),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockRows.get(key) ?? null,
  getAllKeys: async () => [...mockRows.keys()],
  multiGet: async (keys) => keys.map((key) => [key, mockRows.get(key)]),
  multiSet: async (rows) => rows.forEach(([key, text]) => mockRows.set(key, text)),
  multiRemove: async (keys) => keys.forEach((key) => mockRows.delete(key)),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

const sheet = { sheetLengthMm: 2800, sheetWidthMm: 2070 };
const catalog = catalogOf([
  { id: 'white', ...sheet },
  { id: 'oak', ...sheet, grained: true },
]);

function wardrobes({ name = 'Wardrobe', doorMm = 496 } = {}) {
  const parts = [
    { materialId: 'white', lengthMm: 2300, widthMm: 600, qty: 2 },
    { materialId: 'white', lengthMm: 964, widthMm: 580, qty: 5 },
    { materialId: 'oak', lengthMm: 2296, widthMm: doorMm, qty: 2 },
  ];
  const items = [{ id: 'item', type: 'wardrobe', name, qty: 5 }];
  return cutListOf(items, [{ itemId: 'item', parts }], catalog, { kerfMm: 4, trimMm: 10 });
}

async function launch() {
  jest.resetModules();
  require('axios').default.defaults.adapter = () => Promise.reject(new Error('airplane mode'));
  await require('../session').startSession();
  const app = {
    ...require('../layouts'),
    ...require('../sheetCounts'),
    ...require('../../hooks/useLayouts'),
    ...require('@testing-library/react-native/pure'),
  };
  // A slow phone: every step of the packer takes a whole slice.
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 20));
  return app;
}

const passTime = () => jest.advanceTimersByTimeAsync(5000);
const nextSlice = () => jest.advanceTimersToNextTimerAsync();

beforeEach(() => {
  jest.useFakeTimers();
  mockRows.clear();
  for (const [key, text] of Object.entries(stored)) mockRows.set(key, text);
});
afterEach(() => jest.clearAllTimers());

test('the hook shows progress, then the layouts that the blocking packer gives', async () => {
  const { useLayouts, renderHook, act } = await launch();
  const cutList = wardrobes();
  const { result } = renderHook(() => useLayouts(cutList));
  expect(result.current).toEqual({ layouts: null, sheetsToBuy: null, progress: 0 });

  const shown = new Set();
  while (!result.current.layouts) {
    await act(nextSlice);
    shown.add(result.current.progress);
  }
  expect(shown.size).toBeGreaterThan(2);
  expect([...shown]).toEqual([...shown].sort((a, b) => a - b));
  expect(result.current.sheetsToBuy).toEqual(sheetsToBuyOf(cutList));
  expect(result.current.layouts.oak).toEqual(materialLayoutOf(cutList[1], layOut(cutList[1].job)));
});

test('a new name keeps the layouts; a new size keeps only the other materials’', async () => {
  const { useLayouts, renderHook, act } = await launch();
  const { result, rerender } = renderHook(useLayouts, { initialProps: wardrobes() });
  await act(passTime);

  rerender(wardrobes({ name: 'Hall' }));
  expect(result.current.layouts.oak.groups[0].pieces[0].row.itemName).toBe('Hall');

  rerender(wardrobes({ doorMm: 700 }));
  expect(result.current).toMatchObject({ layouts: null, sheetsToBuy: null });
  expect(result.current.progress).toBeCloseTo(35 / 45);
  await act(passTime);
  expect(result.current.sheetsToBuy.oak).toBe(5);
});

test('a layout that nobody waits for is dropped, and one that someone still does is not', async () => {
  const { requestLayouts, layoutsFor, layoutStateOf } = await launch();
  const withdraw = requestLayouts(wardrobes(), 'layouts', jest.fn(), jest.fn());
  await nextSlice();
  withdraw();
  await passTime();
  expect(layoutStateOf(wardrobes(), 'layouts').progress).toBe(0);

  const withdrawAgain = requestLayouts(wardrobes(), 'layouts', jest.fn(), jest.fn());
  const layouts = layoutsFor(wardrobes());
  await nextSlice();
  withdrawAgain();
  await passTime();
  expect((await layouts).oak.toBuy).toBe(3);
});

test('after a restart the sheets to buy are known at once', async () => {
  const before = (await launch()).sheetsToBuyFor(wardrobes());
  await passTime();

  const { useSheetsToBuy, layoutStateOf, renderHook } = await launch();
  const cutList = wardrobes();
  expect(renderHook(() => useSheetsToBuy(cutList)).result.current).toEqual(await before);
  expect(layoutStateOf(cutList, 'layouts').layouts).toBeNull();
});

test('the device keeps the latest 1,000 counts', async () => {
  const { rememberCount, rememberedCount } = await launch();
  const full = Array.from({ length: 1000 }, (_, index) => [`job-${index}`, 1]);
  await require('../records').accountValue.set('sheetCounts', Object.fromEntries(full));
  rememberCount('latest', 7);
  await passTime();
  expect(['job-0', 'job-1', 'latest'].map(rememberedCount)).toEqual([undefined, 1, 7]);
});

test('a job that the packer refuses fails its own request and no other', async () => {
  const { layoutsFor, sheetsToBuyFor } = await launch();
  const broken = wardrobes();
  broken[0].job.trimMm = 1000;
  const outcomes = Promise.allSettled([layoutsFor(broken), sheetsToBuyFor(wardrobes())]);
  await passTime();
  expect(await outcomes).toMatchObject([
    { reason: { message: expect.stringContaining('fits no') } },
    { value: { oak: 3 } },
  ]);
});

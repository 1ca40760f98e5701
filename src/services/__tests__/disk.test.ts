// A phone's key-value storage and its format version, over AsyncStorage's own mock.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { disk } from '../storage/disk';
import { NewerFormatError, prepareDisk } from '../storage/format';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('writes, lists, removes and clears by prefix', async () => {
  await disk.write([
    ['a/1', '1'],
    ['a/2', '2'],
    ['b/1', '3'],
  ]);
  await disk.write([['a/1', null]]);
  expect(await disk.entries('a/')).toEqual([['a/2', '2']]);

  await disk.clear('a/');
  expect(await disk.entries('')).toEqual([['b/1', '3']]);
});

test("a text past Android's row limit is stored in whole characters, and comes back whole", async () => {
  const text = JSON.stringify('🪚ж'.repeat(900_000) + 'x🪚'.repeat(400_000));
  await disk.write([['big/1', text]]);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const [, row] of rows) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect((await disk.get('big/1')) === text).toBe(true);
  expect((await disk.entries('big/')).map(([key, read]) => [key, read === text])).toEqual([
    ['big/1', true],
  ]);
});

test('a failed write says what to do, and removes nothing', async () => {
  await disk.write([['kept', '1']]);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  const write = disk.write([
    ['kept', null],
    ['new', '2'],
  ]);
  await expect(write).rejects.toThrow('Free some storage');
  expect(await disk.entries('')).toEqual([['kept', '1']]);
});

describe('the format version', () => {
  test('is written on a fresh device', async () => {
    expect(await prepareDisk(disk)).toEqual({ fresh: true });
    expect(await prepareDisk(disk)).toEqual({ fresh: false });
    expect(await disk.get('format')).toBe('1');
  });

  test('rises step by step, and resumes after a step that was cut short', async () => {
    await prepareDisk(disk);
    const toSecond = jest.fn(async () => {});
    const toThird = jest.fn(async () => {}).mockRejectedValueOnce(new Error('killed'));

    await expect(prepareDisk(disk, [toSecond, toThird])).rejects.toThrow('killed');
    expect(await disk.get('format')).toBe('2');
    await prepareDisk(disk, [toSecond, toThird]);

    expect(await disk.get('format')).toBe('3');
    expect([toSecond.mock.calls.length, toThird.mock.calls.length]).toEqual([1, 2]);
  });

  test('is refused when newer', async () => {
    await disk.write([['format', '2']]);
    await expect(prepareDisk(disk)).rejects.toThrow(NewerFormatError);
    expect(await disk.get('format')).toBe('2');
  });
});

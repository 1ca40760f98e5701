import { SyncScheduler } from '../scheduler';

let calls, online, scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  calls = [];
  online = true;
  const sync = async ({ pull }) => {
    calls.push({ atMs: Date.now(), pull });
    if (!online) throw new Error('offline');
  };
  scheduler = new SyncScheduler(sync, () => {});
});
afterEach(() => jest.useRealTimers());

test('a burst of writes is one push, and does not put off the pull each minute', async () => {
  await scheduler.now();
  for (let write = 0; write < 5; write++) scheduler.afterWrite();
  await jest.advanceTimersByTimeAsync(61_000);

  expect(calls).toEqual([
    { atMs: 0, pull: true },
    { atMs: 150, pull: false },
    { atMs: 60_000, pull: true },
  ]);
});

test('failures back off to between half a minute and a minute, and success ends that', async () => {
  online = false;
  scheduler.soon();
  await jest.advanceTimersByTimeAsync(600_000);
  const gaps = calls.slice(1).map((call, index) => call.atMs - calls[index].atMs);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  for (const gap of gaps.slice(5)) expect(gap >= 30_000 && gap <= 60_000).toBe(true);

  online = true;
  await scheduler.now();
  calls = [];
  scheduler.afterWrite();
  await jest.advanceTimersByTimeAsync(200);
  expect(calls).toHaveLength(1);
});

test('nothing runs after stop', async () => {
  await scheduler.now();
  scheduler.afterWrite();
  scheduler.stop();
  expect(jest.getTimerCount()).toBe(0);
});

// The client's timeout and errors, and the rule for a phone's server address.
import { apiAddress } from '../api/address';
import { createApiClient } from '../api/client';
import { OfflineError } from '../api/errors';

const clientOver = (adapter, options = {}) =>
  createApiClient({ baseUrl: () => 'https://api.test', token: () => 'abc', adapter, ...options });

describe('the timeout', () => {
  let line;
  const slowLine = (config) =>
    new Promise((resolve, reject) => {
      line = { config, answer: () => resolve({ status: 200, headers: {}, data: '"ok"' }) };
      config.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('ends a call after 15 s of silence', async () => {
    const outcome = clientOver(slowLine)
      .get('/materials')
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(14_900);
    expect(line.config.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(200);
    expect(await outcome).toBeInstanceOf(OfflineError);
  });

  test('lets an upload that keeps moving run for minutes', async () => {
    const call = clientOver(slowLine).post('/media');
    for (let step = 0; step < 12; step++) {
      await jest.advanceTimersByTimeAsync(14_000);
      line.config.onUploadProgress();
    }
    line.answer();
    expect((await call).data).toBe('ok');
    expect(jest.getTimerCount()).toBe(0);
  });
});

test("a refusal carries the server's code, message and field", async () => {
  const body = { code: 'invalid', message: 'Enter a name.', field: 'name' };
  const client = clientOver(async () => ({ status: 400, headers: {}, data: JSON.stringify(body) }));
  await expect(client.put('/clients/1')).rejects.toMatchObject({ status: 400, ...body });
});

test("a proxy's error page becomes a readable message", async () => {
  const client = clientOver(async () => ({ status: 502, headers: {}, data: '<html>' }));
  await expect(client.get('/projects')).rejects.toThrow('The server could not do that (502)');
});

test('a 401 names the token that was refused, also on a download', async () => {
  const onUnauthorized = jest.fn();
  const data = new TextEncoder().encode('{"code":"account_deleted","message":"Gone."}').buffer;
  const client = clientOver(async () => ({ status: 401, headers: {}, data }), { onUnauthorized });
  await expect(client.get('/media/1', { responseType: 'arraybuffer' })).rejects.toThrow('Gone.');
  expect(onUnauthorized).toHaveBeenCalledWith('abc', 'account_deleted');
});

describe("a phone's server address", () => {
  afterEach(() => {
    global.__DEV__ = true;
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  test('may be http in development', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://192.168.1.5:3000/';
    expect(apiAddress()).toBe('http://192.168.1.5:3000');
  });

  test('must be https in a release build, where nothing is sent otherwise', async () => {
    global.__DEV__ = false;
    const send = jest.fn();
    const client = clientOver(send, { baseUrl: apiAddress });

    await expect(client.get('/config')).rejects.toThrow('must be https');
    process.env.EXPO_PUBLIC_API_URL = 'http://workshop.example';
    await expect(client.get('/config')).rejects.toThrow('must be https');
    expect(send).not.toHaveBeenCalled();

    process.env.EXPO_PUBLIC_API_URL = 'https://workshop.example';
    expect(apiAddress()).toBe('https://workshop.example');
  });
});

// Generated bad input to every route never gives a 500. FUZZ_RUNS=1000 and FUZZ_SEED try harder.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LIMITS } from '@core/records';
import fc from 'fast-check';
import { fullAccount, send, SUPPLIER_TOKEN } from './support/fullAccount';
import { allRoutes } from './support/inspect';
import { aProject, ok, refused } from './support/samples';
import { startTestServer } from './support/testServer';

const RUNS = {
  numRuns: Number(process.env.FUZZ_RUNS ?? 100),
  seed: Number(process.env.FUZZ_SEED ?? 4),
};
const AWKWARD = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1, length: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 5e-324],
  ...['', ' ', '\0', 'a\0@b.cc', '\ud800', 'x'.repeat(20_000), "'; drop table records;--"],
  ...['__proto__', 'constructor', '00000000-0000-0000-0000-000000000000', '2027-02-30'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '1970-01-01T00:00:00+01:00'],
];
const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);
const JSON_TYPE = { 'content-type': 'application/json' };

const isBranch = (value) => value && typeof value === 'object' && !Buffer.isBuffer(value);
const pathsIn = (value) => [
  [],
  ...(isBranch(value) ? Object.keys(value) : []).flatMap((key) =>
    pathsIn(value[key]).map((rest) => [key, ...rest]),
  ),
];
function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

let server, owner, routes;
before(async () => {
  server = await startTestServer({ env: { SUPPLIER_TOKEN } });
  owner = await fullAccount(server, 'fuzzed');
  const endsSession = ['/auth/sign-out', '/deletion-requests'];
  routes = allRoutes(server.app).filter(({ path }) => !endsSession.includes(path));
});
after(() => server.close());

const callerFor = ({ path }) =>
  path.startsWith('/supplier/') ? server.callerWith(SUPPLIER_TOKEN) : owner;

function assertHandled({ status, body }, what) {
  assert.ok(status < 500 && status !== 401, `${what} gave ${status}`);
  if (status >= 400) assert.ok(body.code && body.message, `${what} gave no code or message`);
}

test('malformed, deeply nested and oversized bodies', async () => {
  const deep = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const part = (name, rest) => `--x\r\nContent-Disposition: form-data; name="${name}"${rest}`;
  const bodies = [
    ...['{', '1e999', '{"__proto__":{"id":1}}', deep].map((text) => [text, JSON_TYPE]),
    [Buffer.from([0x22, 0xff, 0xfe, 0x22]), JSON_TYPE],
    ['{}', { ...JSON_TYPE, 'content-encoding': 'gzip' }],
    ...['text/plain', 'text/csv', 'application/xml', ';'].map((type) => [
      '\0',
      { 'content-type': type },
    ]),
    ['x', { 'content-type': 'multipart/form-data' }],
    ['x', multipart],
    [part('file', '; filename="a"\r\n\r\ncut short'), multipart],
    [
      part('proposal', `\r\n\r\n${deep}\r\n`) + part('pdf', '; filename="a"\r\n\r\n\r\n--x--'),
      multipart,
    ],
  ];
  for (const route of routes.filter(({ method }) => method !== 'GET' && method !== 'DELETE')) {
    const { method, url, body } = owner.requestFor(route);
    const nested = Object.keys(body ?? {}).map((key) => [
      JSON.stringify({ ...body, [key]: 'DEEP' }).replace('"DEEP"', deep),
      JSON_TYPE,
    ]);
    for (const [payload, headers] of [...bodies, ...nested]) {
      const reply = await callerFor(route).call(method, url, payload, headers);
      assertHandled(reply, `${method} ${url} with ${String(payload).slice(0, 60)}`);
    }
  }
  const heavy = owner.call('POST', '/batch', `"${'x'.repeat(LIMITS.jsonBytes)}"`, JSON_TYPE);
  assert.match((await refused(heavy, 413, 'too_large')).message, /5 MB/);
});

test('a very long list of bad entries is refused', async () => {
  const project = aProject({ extras: Array(1_000_000).fill({}) });
  await refused(owner.put(`/projects/${project.id}`, project), 400, 'invalid');
  const request = owner.requestFor({ method: 'POST', path: '/proposals' });
  const body = replaced(request.body, ['proposal', 'snapshot', 'materials'], project.extras);
  await refused(send(owner, { ...request, body }), 400, 'invalid');
});

test('bad ids and query strings', async () => {
  const texts = [
    '%00',
    '%ED%A0%80',
    '%',
    'x'.repeat(500),
    '1&updatedSince=2',
    ...AWKWARD.slice(-3).map(encodeURIComponent),
  ];
  for (const route of routes) {
    for (const text of texts) {
      const path = route.path.replace(/:id|\*/, text);
      const url = `${path}?updatedSince=${text}&updatedAt=${text}&itemId=${text}`;
      assertHandled(await callerFor(route).call(route.method, url), `${route.method} ${url}`);
    }
  }
});

test('a valid body with any one value replaced', async () => {
  // The price list goes last, since a valid one discontinues what the others use.
  const isPriceList = ({ path }) => Number(path === '/supplier/materials');
  for (const route of routes.toSorted((a, b) => isPriceList(a) - isPriceList(b))) {
    const { body } = owner.requestFor(route);
    if (!body) continue;
    const property = fc.asyncProperty(
      fc.constantFrom(...pathsIn(body)),
      anyValue,
      async (path, value) => {
        const request = owner.requestFor(route);
        const changed = { ...request, body: replaced(request.body, path, value) };
        assertHandled(await send(callerFor(route), changed), `${route.method} ${route.path}`);
      },
    );
    await fc.assert(property, RUNS);
  }
  // Whatever was accepted can be read back.
  for (const path of ['/parts', '/hardware-lines', '/proposals', '/orders'])
    await ok(owner.get(path));
});

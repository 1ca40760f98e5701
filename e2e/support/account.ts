// A new account on a running server, and seeding its records through the API.
import { randomUUID } from 'node:crypto';

type Fields = Record<string, unknown>;
type Write = { resource: string; record: Fields };

const PROFILE = {
  name: 'Anna Nowak',
  businessName: 'Nowak Joinery',
  role: 'maker',
  currency: 'EUR',
  defaultMarkupPct: 25,
  labourRatePerHour: 4000,
};
const PROJECT = { name: 'Kitchen', markupPct: 25, currency: 'EUR', labourRatePerHour: 4000 };
const ITEM = {
  type: 'cabinet',
  widthMm: 800,
  heightMm: 720,
  depthMm: 560,
  qty: 1,
  bodyMaterialId: 'EGG-W1000-18',
};
const WRITES_PER_BATCH = 200;

async function call(url: string, method: string, body?: unknown, token?: string) {
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  if (body !== undefined) headers.set('content-type', 'application/json');
  const reply = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${url} answered ${reply.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** `profile` is laid over a maker's in euros; null leaves the account before Profile setup. */
export async function createAccount(url: string, profile: Fields | null = {}) {
  const email = `maker-${randomUUID().slice(0, 8)}@example.com`;
  await call(`${url}/auth/email-code`, 'POST', { email });
  const { token, accountId } = await call(`${url}/auth/verify`, 'POST', { email, code: '000000' });
  const send = (method: string, route: string, body?: unknown) =>
    call(url + route, method, body, token);

  /** Gives each record an id and a stamp unless it has them, and returns the stored records. */
  async function seed(writes: Write[]) {
    const stamped = writes.map(({ resource, record }) => ({
      resource,
      record: { id: randomUUID(), updatedAt: new Date().toISOString(), ...record },
    }));
    const stored = [];
    for (let start = 0; start < stamped.length; start += WRITES_PER_BATCH) {
      const batch = { writes: stamped.slice(start, start + WRITES_PER_BATCH) };
      for (const result of await send('POST', '/batch', batch)) {
        if (result.error) throw new Error(`Seeding was refused: ${JSON.stringify(result.error)}`);
        stored.push(result.record);
      }
    }
    return stored;
  }

  /** A draft. Each item is laid over an 800 × 720 × 560 cabinet in 18 mm white board. */
  async function seedProject(fields: Fields = {}, itemFields: Fields[] = [{}], client?: Fields) {
    const projectId = fields.id ?? randomUUID();
    const [stored] = client ? await seed([{ resource: 'clients', record: client }]) : [];
    const [project, ...items] = await seed([
      {
        resource: 'projects',
        record: { ...PROJECT, clientId: stored?.id, ...fields, id: projectId },
      },
      ...itemFields.map((item, sortOrder) => ({
        resource: 'items',
        record: { ...ITEM, projectId, sortOrder, ...item },
      })),
    ]);
    return { project, items, client: stored };
  }

  if (profile)
    await seed([{ resource: 'profiles', record: { ...PROFILE, ...profile, id: accountId } }]);
  const get = (route: string) => send('GET', route);
  return {
    url,
    email,
    id: accountId as string,
    token: token as string,
    get,
    send,
    seed,
    seedProject,
  };
}

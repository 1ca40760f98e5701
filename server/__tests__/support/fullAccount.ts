// An account that owns one of everything, and a valid request of its own for any route.
import assert from 'node:assert/strict';
import { addPasskey } from '../../features/passkeys/__tests__/authenticator';
import * as samples from './samples';

const { aClient, anImage, aPhoto, BOARD, edited, makeDraft, makeSent, ok, PDF, save } = samples;

export const SUPPLIER_TOKEN = 'supplier-token-for-tests';

/** Needs local mode, for the sample catalog. Every text it stores contains `mark`. */
export async function fullAccount(server, mark) {
  const account = await samples.setUpAccount(server, `${mark}@example.com`);
  const logoUrl = await samples.upload(account);
  const profile = await save(account, 'profiles', edited(account.profile, { name: mark, logoUrl }));
  const client = await save(account, 'clients', aClient({ name: mark }));
  const draft = await makeDraft(account, { name: mark, clientId: client.id });
  const { proposal } = await makeSent(account, { name: mark });
  const { project, items } = draft;
  const photo = await save(account, 'portfolio-photos', aPhoto(project.id, logoUrl));
  const ofItem = { id: photo.id, itemId: items[0].id, updatedAt: items[0].updatedAt };
  const line = await save(account, 'hardware-lines', { ...ofItem, materialId: mark, qty: 1 });
  const passkey = await addPasskey(account, 'http://localhost:80');
  await ok(passkey.reply);
  const orderRequest = {
    projectId: project.id,
    lines: [{ materialId: BOARD.id, qty: 1 }],
    fulfilment: 'delivery',
    address: `${mark} Street 1`,
  };

  const owned = {
    profiles: profile,
    clients: client,
    projects: project,
    items: items[0],
    'portfolio-photos': photo,
    parts: (await ok(account.get(`/parts?itemId=${items[0].id}`)))[0],
    'hardware-lines': line,
    proposals: proposal,
    media: { id: logoUrl.split('/').at(-1) },
    orders: await ok(account.post('/orders', orderRequest)),
  };
  const creation = await ok(account.post('/auth/passkey/register-options'));
  const challenge = await ok(account.post('/auth/passkey/options'));
  const bodies = {
    '/auth/email-code': { email: account.email },
    '/auth/verify': { email: account.email, code: '000000' },
    '/auth/passkey/register': passkey.key.create(creation, 'http://localhost:80'),
    '/auth/passkey/verify': passkey.key.get(challenge, 'http://localhost:80'),
    '/batch': {
      writes: ['profiles', 'clients', 'projects', 'items', 'portfolio-photos'].map((resource) => ({
        resource,
        record: edited(owned[resource]),
      })),
    },
    '/media': { id: owned.media.id, file: await anImage().png().toBuffer() },
    '/proposals': { proposal: await samples.proposalFor(account, draft), pdf: PDF },
    '/orders': orderRequest,
    '/orders/:id/pay': { cardToken: 'test_approved' },
    '/supplier/materials': [BOARD],
    '/supplier/orders/:id/status': { status: 'confirmed' },
  };

  function requestFor({ method, path }) {
    const segments = path.split('/');
    const record = owned[segments[segments.indexOf(':id') - 1]];
    assert.ok(record || !path.includes(':'), `fullAccount owns nothing to try ${path} with`);
    const body = { PUT: record ? edited(record) : bodies[path], POST: bodies[path] }[method];
    return { method, url: path.replace(':id', record?.id), body };
  }
  return { ...account, owned, requestFor, passkey: passkey.key };
}

/** A body that holds a file goes as a form; any other as JSON. */
export function send(caller, { method, url, body }) {
  if (body === undefined) return caller.call(method, url);
  const entries = Object.entries(body ?? {});
  if (!entries.some(([, value]) => Buffer.isBuffer(value))) {
    return caller.call(method, url, JSON.stringify(body), { 'content-type': 'application/json' });
  }
  const asField = (value) =>
    Buffer.isBuffer(value) || typeof value === 'string' ? value : JSON.stringify(value);
  const fields = entries.map(([name, value]) => [name, asField(value)]);
  return caller.call(method, url, samples.formOf(Object.fromEntries(fields)));
}

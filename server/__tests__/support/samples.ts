// Valid records and uploads with only the basic fields, for a test to vary.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { estimateProject } from '@core/costing';
import { snapshotOf } from '@core/projects';
import { catalogOf } from '@core/records';
import sharp from 'sharp';

let lastStamp = 0;
/** Later than every stamp before it. */
export const stamp = () =>
  new Date((lastStamp = Math.max(Date.now(), lastStamp + 1))).toISOString();
export const LONG_AGO = '2020-01-01T00:00:00.000Z';

const record = (fields) => ({ id: randomUUID(), updatedAt: stamp(), ...fields });

export const BOARD = {
  id: 'EGG-W1000-18',
  category: 'board',
  name: 'White melamine 18',
  thicknessMm: 18,
  sheetWidthMm: 2800,
  sheetLengthMm: 2070,
  unit: 'sheet',
  priceMinor: 4850,
  currency: 'EUR',
  inStock: 12,
  updatedAt: LONG_AGO,
};

export const aProfile = (id, fields = {}) =>
  record({
    id,
    name: 'Maker',
    businessName: 'Oak Works',
    role: 'maker',
    currency: 'EUR',
    defaultMarkupPct: 25,
    labourRatePerHour: 3000,
    ...fields,
  });
export const aClient = (fields = {}) => record({ name: 'Client', ...fields });
export const aProject = (fields = {}) =>
  record({ name: 'Kitchen', status: 'draft', markupPct: 25, ...fields });
export const anItem = (projectId, fields = {}) =>
  record({
    projectId,
    type: 'cabinet',
    widthMm: 800,
    heightMm: 720,
    depthMm: 560,
    qty: 1,
    bodyMaterialId: BOARD.id,
    labourHours: 2,
    ...fields,
  });
export const aPhoto = (projectId, url, fields = {}) => record({ projectId, url, ...fields });
export const edited = (before, fields = {}) => ({ ...before, updatedAt: stamp(), ...fields });

export const anImage = (width = 8, height = 4) =>
  sharp({ create: { width, height, channels: 3, background: 'tan' } });
export const PDF = Buffer.from('%PDF-1.7\n\xe2\xe3\xcf\xd3\n%%EOF', 'latin1');

/** A Buffer becomes a file. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value]), 'upload');
    else form.append(name, value);
  }
  return form;
}

/** The body of a reply that must have succeeded. */
export async function ok(reply) {
  const { status, body } = await reply;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** `expected` is the status, the code and, where there is one, the field. */
export async function refused(reply, ...expected) {
  const { status, body, error = body } = await reply;
  assert.deepEqual([status, error?.code, error?.field].slice(0, expected.length), expected);
  return error;
}

export const save = (account, resource, value) =>
  ok(account.put(`/${resource}/${value.id}`, value));

export const upload = async (account) =>
  (await ok(account.post('/media', formOf({ file: await anImage().jpeg().toBuffer() })))).url;

export async function setUpAccount(server, email?) {
  const account = await server.signIn(email);
  return { ...account, profile: await save(account, 'profiles', aProfile(account.accountId)) };
}

export async function makeDraft(account, fields = {}) {
  const project = await save(account, 'projects', aProject(fields));
  return { project, items: [await save(account, 'items', anItem(project.id))] };
}

/** What the app would post for the draft, with its number reserved. */
export async function proposalFor(account, { project, items }) {
  const { number } = await ok(account.post(`/projects/${project.id}/proposal-number`));
  const catalog = catalogOf([BOARD]);
  const estimate = estimateProject(project, items, catalog);
  const source = { project, items, catalog, estimate, photos: [], client: null };
  const snapshot = snapshotOf({ ...source, profile: account.profile }, number, '2027-01-10');
  return structuredClone({
    projectId: project.id,
    number,
    validUntil: snapshot.validUntil,
    snapshot,
  });
}

export const postProposal = (account, request, pdf = PDF) =>
  account.post('/proposals', formOf({ proposal: JSON.stringify(request), pdf }));

export async function makeSent(account, fields = {}) {
  const draft = await makeDraft(account, fields);
  const proposal = await ok(postProposal(account, await proposalFor(account, draft)));
  return { ...draft, proposal, project: await ok(account.get(`/projects/${draft.project.id}`)) };
}

// Numbers, and Send as one transaction that can be repeated.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { LIMITS } from '@core/records';
import { sql } from 'drizzle-orm';
import * as samples from '../../../__tests__/support/samples';
import { startTestServer } from '../../../__tests__/support/testServer';

const { anItem, edited, makeDraft, ok, PDF, postProposal, proposalFor, refused } = samples;
const { save, setUpAccount } = samples;

let server, account, draft;
before(async () => (server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })));
beforeEach(async () => {
  account = await setUpAccount(server);
  draft = await makeDraft(account, {
    vatPct: 20,
    extras: [{ label: 'Fitting', amountMinor: 1000 }],
  });
});
after(() => server.close());

const numberOf = async (caller, { project }) =>
  (await ok(caller.post(`/projects/${project.id}/proposal-number`))).number;

async function assertUnsent() {
  assert.equal((await ok(account.get(`/projects/${draft.project.id}`))).status, 'draft');
  assert.deepEqual(await ok(account.get('/proposals')), []);
}

test('numbers run per account and year, and a project keeps its own', async (t) => {
  const at = async (moment) => {
    const then = await startTestServer({
      database: server.database,
      now: () => Date.parse(moment),
    });
    t.after(then.close);
    return then.callerWith(account.token);
  };
  const [december, january] = [await at('2019-12-30T12:00:00Z'), await at('2020-01-02T12:00:00Z')];
  const drafts = [draft, await makeDraft(account), await makeDraft(account)];
  const numbers = await Promise.all([...drafts, draft].map((one) => numberOf(december, one)));
  assert.deepEqual([...new Set(numbers)].sort(), ['2019-001', '2019-002', '2019-003']);
  assert.equal(await numberOf(january, draft), numbers[0]);
  assert.equal(await numberOf(january, await makeDraft(account)), '2020-001');

  await numberOf(account, await makeDraft(account));
  const other = await setUpAccount(server);
  assert.match(await numberOf(other, await makeDraft(other)), /-001$/);
});

test('Send stores the PDF, the snapshot, the status, the total and the rates used', async () => {
  const priced = { ...draft, project: { ...draft.project, labourRatePerHour: 4000 } };
  const request = await proposalFor(account, priced);
  const proposal = await ok(postProposal(account, request));

  assert.deepEqual(proposal.snapshot, request.snapshot);
  assert.deepEqual(await ok(account.get('/proposals')), [proposal]);
  assert.deepEqual(await ok(account.get(proposal.pdfUrl)), PDF);
  const [project] = await ok(account.get(`/projects?updatedSince=${draft.project.syncedAt}`));
  // (one sheet at 48.50 + 2 hours at 40.00) × 1.25 + 10.00
  assert.deepEqual(
    [project.status, project.totalMinor, project.labourRatePerHour],
    ['proposal_sent', 17063, 4000],
  );
});

test('repeats, even at once, make one proposal and keep the first PDF', async () => {
  const request = await proposalFor(account, draft);
  const replies = await Promise.all([1, 2, 3].map(() => ok(postProposal(account, request))));
  replies.push(await ok(postProposal(account, request, Buffer.from('%PDF-other'))));
  for (const reply of replies) assert.deepEqual(reply, replies[0]);
  assert.deepEqual(await ok(account.get(replies[0].pdfUrl)), PDF);
  await refused(account.put(`/proposals/${replies[0].id}`, replies[0]), 404);
});

test('a price change made before Send and delivered after it is refused, not dropped', async () => {
  const offline = edited(draft.project, { markupPct: 40 });
  await ok(postProposal(account, await proposalFor(account, draft)));
  await refused(account.put(`/projects/${offline.id}`, offline), 409, 'not_draft');
});

for (const [what, change] of Object.entries({
  'the project is edited': () => save(account, 'projects', edited(draft.project, { name: 'New' })),
  'an item is edited': () => save(account, 'items', edited(draft.items[0], { qty: 2 })),
  'an item is added': () => save(account, 'items', anItem(draft.project.id)),
  'an item is deleted': () => account.delete(`/items/${draft.items[0].id}`),
  'the snapshot has another markup': ({ snapshot }) => (snapshot.project.markupPct = 1),
  'the number is not the reserved one': (request) =>
    (request.number = request.snapshot.number = '2027-999'),
})) {
  test(`the proposal is stale when ${what}`, async () => {
    const request = await proposalFor(account, draft);
    await change(request);
    await refused(postProposal(account, request), 409, 'stale_proposal');
    await assertUnsent();
  });
}

test('an estimate that is provisional, blocked or does not add up is refused', async () => {
  const noPrice = { code: 'no_price', message: 'No price.' };
  for (const [code, spoil] of [
    ['provisional_total', (estimate) => (estimate.provisional = true)],
    ['blocked_estimate', (estimate) => estimate.problems.push(noPrice)],
    ['blocked_estimate', (estimate) => estimate.items[0].problems.push(noPrice)],
    ['wrong_total', (estimate) => estimate.lineAmountsMinor[0]++],
    ['wrong_total', (estimate) => estimate.lineAmountsMinor.push(0)],
    ['wrong_total', (estimate) => (estimate.totalMinor++, estimate.grossMinor++)],
    ['wrong_total', (estimate) => (estimate.vatMinor++, estimate.grossMinor++)],
    ['wrong_total', (estimate) => estimate.grossMinor++],
  ]) {
    const request = await proposalFor(account, draft);
    spoil(request.snapshot.estimate);
    await refused(postProposal(account, request), 422, code);
  }
  await assertUnsent();
});

test('a wrong file, an unknown image and a cancelled project are refused', async () => {
  const request = await proposalFor(account, draft);
  await refused(
    postProposal(account, request, Buffer.from('<html>')),
    415,
    'unsupported_type',
    'pdf',
  );
  const heavy = Buffer.concat([PDF, Buffer.alloc(LIMITS.pdfBytes)]);
  assert.match((await refused(postProposal(account, request, heavy), 413)).message, /20 MB/);
  const snapshot = { ...request.snapshot, photoUrls: [`/media/${randomUUID()}`] };
  await refused(postProposal(account, { ...request, snapshot }), 404, 'not_found');
  await assertUnsent();

  await save(account, 'projects', edited(draft.project, { status: 'cancelled' }));
  await refused(postProposal(account, request), 409, 'not_draft');
});

test('if the PDF cannot be stored, nothing is', async () => {
  const request = await proposalFor(account, draft);
  await server.db.execute(
    sql`alter table proposal_pdfs add constraint broken check (false) not valid`,
  );
  await refused(postProposal(account, request), 500);
  await server.db.execute(sql`alter table proposal_pdfs drop constraint broken`);
  await assertUnsent();
  await ok(postProposal(account, request));
});

// What a project's status allows, whatever order the writes arrive in.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import * as samples from '../../../__tests__/support/samples';
import { startTestServer } from '../../../__tests__/support/testServer';

const { anItem, aPhoto, aProject, edited, LONG_AGO } = samples;
const { makeDraft, makeSent, ok, refused, save, setUpAccount, upload } = samples;

let server, account;
before(async () => {
  server = await startTestServer();
  account = await setUpAccount(server);
});
after(() => server.close());

const put = (resource, record) => account.put(`/${resource}/${record.id}`, record);

test('only Send moves a draft on', async () => {
  const { project } = await makeDraft(account);
  for (const status of ['proposal_sent', 'accepted', 'done']) {
    await refused(put('projects', edited(project, { status })), 409, 'status_conflict');
    await refused(put('projects', aProject({ status })), 409, 'status_conflict');
  }
});

test('the status moves forward on an older stamp, and never back on a newer one', async () => {
  const { project } = await makeSent(account);
  const older = { ...project, name: 'Lost', status: 'accepted', updatedAt: LONG_AGO };
  const accepted = await save(account, 'projects', older);
  assert.deepEqual([accepted.status, accepted.name], ['accepted', 'Kitchen']);
  assert.ok(accepted.acceptedAt && accepted.syncedAt > project.syncedAt);

  const stale = edited(project, { name: 'Won', status: 'draft', totalMinor: 1 });
  assert.deepEqual(
    await save(account, 'projects', stale).then((stored) => ({ ...stored, syncedAt: 0 })),
    {
      ...accepted,
      name: 'Won',
      updatedAt: stale.updatedAt,
      syncedAt: 0,
    },
  );
});

test('the first of done and cancelled to arrive is final', async () => {
  for (const [first, second] of [
    ['done', 'cancelled'],
    ['cancelled', 'done'],
  ]) {
    const { project } = await makeSent(account);
    const stored = await save(account, 'projects', edited(project, { status: first }));
    assert.equal(Boolean(stored.doneAt), first === 'done');
    await refused(put('projects', edited(project, { status: second })), 409, 'status_conflict');
  }
});

test("a sent project's items and prices are frozen, but not its photos", async () => {
  const { project, items } = await makeSent(account);
  await refused(put('items', edited(items[0], { qty: 2 })), 409, 'not_draft');
  await refused(put('items', anItem(project.id)), 409, 'not_draft');
  await refused(account.delete(`/items/${items[0].id}`), 409, 'not_draft');
  await refused(put('projects', edited(project, { markupPct: 30 })), 409, 'not_draft', 'markupPct');
  const extras = [{ label: 'Fitting', amountMinor: 100 }];
  await refused(put('projects', edited(project, { extras })), 409, 'not_draft', 'extras');

  assert.deepEqual(await save(account, 'items', items[0]), items[0], 'a lost reply is replayed');
  await save(account, 'portfolio-photos', aPhoto(project.id, await upload(account)));
});

test('only a project that was never sent can be deleted', async () => {
  const [sent, draft] = [await makeSent(account), await makeDraft(account)];
  for (const { project } of [sent, draft]) {
    await save(account, 'projects', edited(project, { status: 'cancelled' }));
  }
  await refused(account.delete(`/projects/${sent.project.id}`), 409, 'not_draft');
  await ok(account.delete(`/projects/${draft.project.id}`));
});

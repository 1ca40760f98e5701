// Backups: made by the command or the daily job, and restored whole or not at all.
import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { installation } from '../adapters/database/tables';
import { backUp, restore } from '../backup/archive';
import { DAY_MS } from '../time';
import { allRows } from './support/inspect';
import { aClient, makeSent, ok, PDF, save, setUpAccount, upload } from './support/samples';
import { freshStore, launch, scratchFolder, startProcess } from './support/serverProcess';
import { startTestServer } from './support/testServer';

const AWKWARD = 'Tab\t"quote" \\ line\n\u2028 Żółć 🪚';

test('a backup restores, into the other engine where there is one', async (t) => {
  const file = join(await scratchFolder(t), 'backup.gz');
  const source = { DATA_DIR: await scratchFolder(t) };
  const before = await startProcess(t, source);
  const account = await setUpAccount(before);
  const { project, proposal } = await makeSent(account, { notes: AWKWARD });
  const url = await upload(account);
  const image = await ok(account.get(url));
  await before.stop('SIGTERM');

  assert.equal((await launch(t, source, ['backup', file]).exited).code, 0);
  const target = await freshStore(t);
  const restored = await launch(t, target, ['restore', file]).exited;
  assert.equal(restored.code, 0, restored.output);

  const after = await startProcess(t, target);
  const sameSession = after.callerWith(account.token);
  assert.deepEqual(await ok(sameSession.get('/projects')), [project]);
  assert.deepEqual(await ok(sameSession.get(proposal.pdfUrl)), PDF);
  assert.deepEqual(await ok(sameSession.get(url)), image);
  const { syncedAt } = await save(sameSession, 'clients', aClient());
  assert.ok(syncedAt > project.syncedAt);
  await after.stop('SIGKILL');
});

test('restoring is all or nothing', async (t) => {
  const folder = await scratchFolder(t);
  const [source, target] = [await startTestServer(), await startTestServer()];
  t.after(() => Promise.all([source.close(), target.close()]));
  const account = await setUpAccount(source);
  await makeSent(account, { notes: AWKWARD });
  await upload(account);
  const file = join(folder, 'whole.gz');
  await backUp(source.db, file);
  const whole = await readFile(file);
  const text = gunzipSync(whole).toString();

  const untouched = await allRows(target.db);
  const faults = [
    [whole.subarray(0, whole.length - 200), /cannot be read as a backup/],
    [Buffer.from('not gzip'), /cannot be read as a backup/],
    [gzipSync('something else'), /not a backup/],
    [gzipSync(text.replace(/end\n$/, '')), /cut short/],
    [gzipSync(text.replace(/schema \d+/, 'schema 999')), /version that made it/],
    [gzipSync(text.replace('trial', 'production')), /production backup cannot be restored/],
  ];
  for (const [content, message] of faults) {
    await writeFile(join(folder, 'bad.gz'), content);
    await assert.rejects(restore(target.db, join(folder, 'bad.gz')), message);
  }
  await assert.rejects(restore(target.db, join(folder, 'missing.gz')), /ENOENT/);
  assert.deepEqual(await allRows(target.db), untouched);

  await restore(target.db, file);
  assert.deepEqual(await allRows(target.db), await allRows(source.db));
  await assert.rejects(restore(target.db, file), /has accounts in it/);
});

test('BACKUP_DIR gets one backup a day and keeps 14', async (t) => {
  const folder = await scratchFolder(t);
  await writeFile(join(folder, 'notes.txt'), '');
  let nowMs = Date.parse('2027-03-01T12:00:00Z');
  const server = await startTestServer({ env: { BACKUP_DIR: folder }, now: () => nowMs });
  t.after(server.close);
  await server.db.insert(installation).values({ id: 1, production: true });

  for (let halfDays = 0; halfDays < 31; halfDays++, nowMs += DAY_MS / 2) await server.runJobs();

  const names = (await readdir(folder)).sort();
  assert.equal(names.length, 15);
  assert.deepEqual(
    [names[0], ...names.slice(-2)],
    ['backup-2027-03-03.gz', 'backup-2027-03-16.gz', 'notes.txt'],
  );
  assert.match(gunzipSync(await readFile(join(folder, names[0]))).toString(), /\tproduction\n/);
});

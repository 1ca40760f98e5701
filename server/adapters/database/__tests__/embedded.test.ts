// The embedded engine's guards: flushing, reclaiming space and the folder's lock.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { MIGRATIONS, POSTGRES_URL } from '../../../__tests__/support/database';
import { scratchFolder } from '../../../__tests__/support/serverProcess';
import { openEmbedded } from '../embedded';
import { lockFolder } from '../folderLock';
import { rowsOf } from '../types';

describe('the embedded engine', { skip: Boolean(POSTGRES_URL) }, () => {
  test('flushes each commit to disk, and tidying stops a rewritten table from growing', async (t) => {
    const { db, tidy, close } = await openEmbedded(await scratchFolder(t), MIGRATIONS);
    await db.execute(sql`create table churn as select generate_series(1, 5000) as n`);

    const fsync = t.mock.method(fs, 'fsyncSync');
    syncBuiltinESMExports();
    await db.execute(sql`insert into churn values (0)`);
    assert.ok(fsync.mock.callCount() > 0);

    const size = async () =>
      (await rowsOf(db, sql`select pg_relation_size('churn')::int as bytes`))[0].bytes;
    const atFirst = await size();
    for (let round = 0; round < 6; round++) {
      await db.execute(sql`update churn set n = n + 1`);
      await tidy();
    }
    assert.ok((await size()) < 3 * atFirst);
    await close();
  });

  test('holds a folder once, until it is given back', async (t) => {
    const folder = await scratchFolder(t);
    const release = await lockFolder(folder);
    await assert.rejects(lockFolder(folder), /in use by another server/);
    await release();
    await (
      await lockFolder(folder)
    )();
  });

  test("honours another host's claim until it falls silent, and none from before a reboot", async (t) => {
    const folder = await scratchFolder(t);
    const claim = async (name, touched) => {
      await mkdir(join(folder, 'lock'), { recursive: true });
      await writeFile(join(folder, 'lock', name), '');
      await utimes(join(folder, 'lock', name), touched, touched);
    };
    await claim('7@other-container', new Date());
    await assert.rejects(lockFolder(folder), /7@other-container/);

    await claim('7@other-container', new Date(Date.now() - 60_000));
    await claim(`${process.ppid}@${encodeURIComponent(hostname())}`, new Date(0));
    await (
      await lockFolder(folder)
    )();
    assert.deepEqual(await readdir(join(folder, 'lock')), []);
  });
});

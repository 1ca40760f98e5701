// One backup a day from the running server, which is the only process that can read embedded data.
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Feature } from '../context';
import { HOUR_MS, isoOf } from '../time';
import { backUp } from './archive';

/** Short enough that a deleted account has left the backups too within 30 days. */
const DAYS_KEPT = 14;
const DAILY = /^backup-\d{4}-\d\d-\d\d\.gz$/;

export const dailyBackups: Feature = (_app, { config: { backupDir }, db, jobs, now }) => {
  if (!backupDir) return;
  jobs.every('back up', HOUR_MS, async () => {
    await mkdir(backupDir, { recursive: true, mode: 0o700 });
    const today = `backup-${isoOf(now()).slice(0, 10)}.gz`;
    const earlier = (await readdir(backupDir)).filter((name) => DAILY.test(name)).sort();
    if (earlier.includes(today)) return;
    await backUp(db, join(backupDir, today));
    for (const name of earlier.slice(0, 1 - DAYS_KEPT))
      await rm(join(backupDir, name), { force: true });
  });
};

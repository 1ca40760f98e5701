// `npm run -s layout`, run as a user runs it.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { layOut } from '../layOut';

const folder = mkdtempSync(path.join(tmpdir(), 'layout-'));
afterAll(() => rmSync(folder, { recursive: true }));

const jobWith = (part) => ({
  sheet: { lengthMm: 2800, widthMm: 2070 },
  kerfMm: 4,
  trimMm: 10,
  parts: [{ lengthMm: 2300, widthMm: 600, qty: 10, rotate: false, ...part }],
});

function run(text) {
  const file = path.join(folder, 'jobs.json');
  writeFileSync(file, text);
  return spawnSync('npm', ['run', '-s', 'layout', '--', file], { encoding: 'utf8' });
}

test('prints one answer a job and nothing else', () => {
  const jobs = [jobWith({}), jobWith({ qty: 2 })];
  const { status, stdout } = run(JSON.stringify(jobs));
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual(
    jobs.map((job) => ({ ms: expect.any(Number), sheets: layOut(job) })),
  );
});

test.each([
  ['as JSON', '[{'],
  ['Job 1, parts[0].qty', JSON.stringify([jobWith({}), jobWith({ qty: 1.5 })])],
  ['Job 0: Part 0 (2790 × 600 mm', JSON.stringify([jobWith({ lengthMm: 2790 })])],
  ['The pooled area formula gives 2739 sheets', JSON.stringify([jobWith({ qty: 10_001 })])],
])('refuses with "%s"', (message, text) => {
  expect(run(text)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

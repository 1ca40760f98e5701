import { createHash } from 'node:crypto';
import fc from 'fast-check';

import { furnitureJobs } from '../../../bench/support/furnitureJobs';
import { LAYOUT_VERSION, layOut, layOutInSteps } from '../layOut';
import { offcutOf } from '../sheetGroups';
import { faultsOf, hasLongFirstCut } from './faults';

const part = (lengthMm, widthMm, qty = 1, rotate = false) => ({ lengthMm, widthMm, qty, rotate });
const jobOf = (parts, changes = {}) => ({
  sheet: { lengthMm: 2800, widthMm: 2070 },
  kerfMm: 4,
  trimMm: 10,
  parts,
  ...changes,
});

/** Parts that fit, some only when turned, and many at a half or a third of the sheet exactly. */
const anyJob = fc
  .record({
    sheet: fc.record({
      lengthMm: fc.integer({ min: 300, max: 3000 }),
      widthMm: fc.integer({ min: 300, max: 2100 }),
    }),
    kerfMm: fc.constantFrom(0, 2.25, 3.2, 4, 10),
    trimMm: fc.constantFrom(0, 7.5, 10, 50),
  })
  .chain((saw) => {
    const side = (sheetMm) => {
      const usable = sheetMm - 2 * saw.trimMm;
      const shares = [1, 2, 3].map((n) =>
        Math.floor((usable + saw.kerfMm) / n - saw.kerfMm + 1e-9),
      );
      return fc.oneof(fc.integer({ min: 10, max: usable }), fc.constantFrom(...shares));
    };
    const anyPart = fc
      .tuple(side(saw.sheet.lengthMm), side(saw.sheet.widthMm), fc.nat(6), fc.nat(2))
      .map(([along, across, qty, grain]) =>
        grain === 2 ? part(across, along, qty, true) : part(along, across, qty, grain === 1),
      );
    return fc.array(anyPart, { maxLength: 10 }).map((parts) => ({ ...saw, parts }));
  });

const positionsOf = (sheets) => sheets.map((sheet) => sheet.map(({ part: _, ...at }) => at));

describe('any job', () => {
  test('holds each part once, inside the trim, a kerf apart, with its grain, by through cuts', () => {
    fc.assert(
      fc.property(anyJob, (job) => expect(faultsOf(job, layOut(job))).toEqual([])),
      { seed: 1, numRuns: 150 },
    );
  });

  test('repeats exactly, and cuts the same however its parts are ordered or split into rows', () => {
    fc.assert(
      fc.property(anyJob, (job) => {
        const sheets = layOut(job);
        const singles = job.parts.flatMap((row) => Array(row.qty).fill({ ...row, qty: 1 }));
        expect(layOut(job)).toEqual(sheets);
        expect(positionsOf(layOut({ ...job, parts: singles.reverse() }))).toEqual(
          positionsOf(sheets),
        );
      }),
      { seed: 2, numRuns: 30 },
    );
  });
});

describe('the checker', () => {
  const at = (x, y, lengthMm, widthMm, index = 0) => ({ part: index, x, y, lengthMm, widthMm });
  const pair = jobOf([part(200, 100, 2)]);

  test.each([
    ['part 0: 1 pieces, not 2', [at(10, 10, 200, 100)]],
    ['part 0: outside the trim', [at(9, 10, 200, 100), at(500, 10, 200, 100)]],
    ['part 0: wrong size or grain', [at(10, 10, 100, 200), at(500, 10, 200, 100)]],
    ['sheet 0: cannot be sawn', [at(10, 10, 200, 100), at(213.9, 10, 200, 100)]],
  ])('finds "%s"', (fault, sheet) => expect(faultsOf(pair, [sheet])).toEqual([fault]));

  test('refuses a pinwheel, which no through cut divides', () => {
    const job = jobOf([part(200, 100, 4, true)], { kerfMm: 0, trimMm: 0 });
    const sheet = [
      at(0, 0, 200, 100),
      at(200, 0, 100, 200),
      at(100, 200, 200, 100),
      at(0, 100, 100, 200),
    ];
    expect(faultsOf(job, [sheet])).toEqual(['sheet 0: cannot be sawn']);
  });
});

test('ten 2300 × 600 sides need four sheets, where their area says three', () => {
  expect(layOut(jobOf([part(2300, 600, 10)])).map((sheet) => sheet.length)).toEqual([3, 3, 3, 1]);
});

test('a kerf of 3.2 is exact: six pieces fill 2776 mm, and a tenth more does not fit', () => {
  const job = jobOf([part(460, 2050, 6)], {
    sheet: { lengthMm: 2796, widthMm: 2070 },
    kerfMm: 3.2,
  });
  expect(layOut(job).map((sheet) => sheet.map(({ x }) => x))).toEqual([
    [10, 473.2, 936.4, 1399.6, 1862.8, 2326],
  ]);
  expect(layOut({ ...job, sheet: { lengthMm: 2795.9, widthMm: 2070 } })).toHaveLength(2);
});

test('turns only the parts that may turn', () => {
  expect(layOut(jobOf([part(2000, 1300, 2, true)]))).toHaveLength(1);
  expect(layOut(jobOf([part(2000, 1300, 2, false)]))).toHaveLength(2);
});

test('leaves one offcut of the full length beside a few shelves', () => {
  const job = jobOf([part(900, 300, 6)]);
  const [sheet] = layOut(job);
  expect(hasLongFirstCut(sheet, job)).toBe(true);
  expect(offcutOf(sheet, job)).toEqual({ x: 10, y: 618, lengthMm: 2780, widthMm: 1442 });
});

test('lays out 10,000 pieces of many sizes, reporting progress as it goes', () => {
  const parts = Array.from({ length: 1000 }, (_, i) =>
    part(100 + i, 80 + ((i * 37) % 700), 10, i % 2 === 0),
  );
  const steps = layOutInSteps(jobOf(parts));
  const progress = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) progress.push(step.value);
  expect(faultsOf(jobOf(parts), step.value)).toEqual([]);
  expect(progress.length).toBeGreaterThan(100);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(Math.max(...progress)).toBeLessThan(1);
});

test('hundreds of small sizes go into the gaps beside parts that each need a sheet', () => {
  const small = Array.from({ length: 900 }, (_, i) =>
    part(60 + (i % 30) * 4, 40 + Math.floor(i / 30) * 4),
  );
  const job = jobOf([part(1500, 1200, 10), ...small]);
  const sheets = layOut(job);
  expect(faultsOf(job, sheets)).toEqual([]);
  expect(sheets).toHaveLength(10);
});

test('refuses a part that fits no sheet, and more pieces than the limit', () => {
  expect(() => layOut(jobOf([part(500, 500), part(600, 2300)]))).toThrow(
    'Part 1 (600 × 2300 mm, grain fixed) fits no 2800 × 2070 mm sheet with a 10 mm trim.',
  );
  expect(() => layOut(jobOf([part(100, 100, 10_001)]))).toThrow('at most 10000 pieces');
});

test('layouts change only together with LAYOUT_VERSION, as devices remember sheet counts', () => {
  const jobs = furnitureJobs(8, 1);
  const layouts = jobs.map(layOut);
  const digest = createHash('sha256').update(JSON.stringify(layouts)).digest('hex').slice(0, 12);
  expect(jobs.flatMap((job, index) => faultsOf(job, layouts[index]))).toEqual([]);
  expect([LAYOUT_VERSION, digest]).toEqual([1, '174551e91d3e']);
});

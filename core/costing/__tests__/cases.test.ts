// Jobs whose answers were worked out apart from this code, through `npm run -s estimate`.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { estimateAnswers } from '../../../scripts/lib/estimateAnswers';
import cases from './cases/estimates.json';

const { materials, jobs } = cases;
const run = (...args) =>
  spawnSync('npm', ['run', '-s', 'estimate', '--', ...args], { encoding: 'utf8' });

/** The order of an item's rows is free. */
const inKeyOrder = (answer) => ({
  ...answer,
  items: answer.items?.map((item) => ({
    ...item,
    parts: [...item.parts].sort((a, b) => a.key.localeCompare(b.key)),
  })),
});

describe('the command', () => {
  let answers;
  beforeAll(() => {
    answers = JSON.parse(run(path.join(__dirname, 'cases/estimates.json')).stdout);
  });

  test.each(jobs.map((job, index) => ({ ...job, index })))('$name', ({ expected, index }) => {
    const message = expected.blocked && expect.any(String);
    expect(inKeyOrder(answers[index])).toEqual({ ...inKeyOrder(expected), message });
  });

  test('names a file that is not JSON, and prints no answer', () => {
    const stderr = expect.stringContaining(`Cannot read ${__filename} as JSON`);
    expect(run(__filename)).toMatchObject({ status: 1, stdout: '', stderr });
  });
});

const cabinet = jobs[0];
const fileWith = (item, job = {}) => ({
  materials,
  jobs: [{ ...cabinet, ...job, items: [{ ...cabinet.items[0], ...item }] }],
});
const answer = (item, job) => estimateAnswers(fileWith(item, job))[0];
const panel = { name: 'Panel', lengthMm: 1389, widthMm: 2050, qty: 2, materialId: 'OAK-18' };
const discount = (amountMinor) => ({ extras: [{ label: 'Discount', amountMinor }] });

test.each([
  ['out_of_range', { depthMm: 1001 }],
  ['out_of_range', { widthMm: 800.5 }],
  ['out_of_range', { qty: 100 }],
  ['out_of_range', { bays: 7 }],
  ['out_of_range', { drawersPerBay: 1, drawerHeightMm: 99 }],
  ['out_of_range', { type: 'drawer_unit', drawersPerBay: 0 }],
  ['out_of_range', { overrides: { door: { lengthMm: 9 } } }],
  ['out_of_range', { addedParts: [{ ...panel, widthMm: 3001 }] }],
  ['out_of_range', {}, discount(-6064)],
  ['too_small', { drawersPerBay: 5 }, discount(-100)],
  ['no_price', { bodyMaterialId: 'UNKNOWN' }, discount(-100)],
  ['no_exchange_rate', {}, { currency: 'PLN' }],
])('a job is blocked as %s for %j', (blocked, item, job = {}) => {
  expect(answer(item, job)).toEqual({ blocked, message: expect.any(String) });
});

test('a discount may take the whole subtotal', () => {
  expect(answer({}, discount(-6063)).totalMinor).toBe(0);
});

test('fields that a drawer unit ignores are not checked', () => {
  const ignored = { doorsPerBay: 9, shelvesPerBay: -1, hangingBays: 7, drawerHeightMm: 5 };
  expect(answer({ type: 'drawer_unit', ...ignored })).toEqual(answer({ type: 'drawer_unit' }));
});

test.each([
  [{}, 2],
  [{ kerfMm: 2 }, 1],
  [{ trimMm: 9 }, 1],
])('with the saw set to %j two large panels take %i sheets', (saw, sheets) => {
  const { sheetsToBuy } = answer({ addedParts: [panel] }, { shareSheets: true, ...saw });
  expect(sheetsToBuy['OAK-18']).toBe(sheets);
});

test.each([
  ['The file: Give an object with materials and jobs.', []],
  ['The file, jobs: List the jobs here.', { materials }],
  ['SKUs must differ.', { materials: [materials[0], materials[0]], jobs }],
  ['one currency.', { materials: [materials[0], { ...materials[1], currency: 'USD' }], jobs }],
  ['Job 0, items[0].type: Choose a furniture type.', fileWith({ type: 'sofa' })],
  ['Job 0, items[0].widthMm: Width must be 100–3000 mm.', fileWith({ widthMm: 'wide' })],
  ['Job 0, currency: Use an ISO 4217', fileWith({}, { currency: 'euro' })],
])('a bad file is refused with "%s"', (message, json) => {
  expect(() => estimateAnswers(json)).toThrow(message);
});

// A project's figures: they add up, and they equal the rule worked in plain integers.
import fc from 'fast-check';

import { sumOf } from '../../numbers';
import { catalogOf, projectEstimateSchema } from '../../records';
import { allProblems, canBeSent, estimateProject, settleItem } from '..';
import { anyItem, between, holds } from './arbitraries';
import { catalog, itemOf, materials, NOW, pricingOf } from './samples';

const BOARDS = materials.filter(({ unit }) => unit === 'sheet').map(({ id }) => id);
const anyJob = fc.record({
  items: fc.array(anyItem, { minLength: 1, maxLength: 8 }),
  markupTenths: between(0, 3000),
  rateInTenThousandths: between(1, 100_000),
  labourRatePerHour: between(0, 50_000),
  amountMinor: between(0, 100_000),
  vatPct: between(0, 27),
  sheetsToBuy: fc.record(Object.fromEntries(BOARDS.map((id) => [id, between(1, 500)]))),
});
const halfUp = (top, bottom) => Number((2n * top + bottom) / (2n * bottom));
const priceOf = (id) => catalog.get(id ?? '')?.priceMinor ?? 0;

test.each([false, true])('shown lines add up to the exact total (shared: %s)', (shareSheets) => {
  holds(200, anyJob, (job) => {
    const { items, sheetsToBuy, amountMinor, vatPct, labourRatePerHour } = job;
    const pricing = pricingOf({
      ...{ shareSheets, vatPct, labourRatePerHour, currency: 'PLN' },
      exchangeRate: job.rateInTenThousandths / 10_000,
      markupPct: job.markupTenths / 10,
      extras: [{ label: 'Fitting', amountMinor }],
    });
    const estimate = estimateProject(pricing, items, catalog, { sheetsToBuy });
    const overItems = (figure) =>
      sumOf([...items.keys()], (at) => items[at].qty * figure(estimate.items[at]));
    const priced = (lines, amount) =>
      sumOf(lines, (line) => line[amount] * priceOf(line.materialId));

    const sheets = shareSheets
      ? priced(estimate.sheets, 'toBuy')
      : overItems(({ boards }) => priced(boards, 'sheets'));
    const boughtThousandths =
      1000 * sheets +
      overItems(
        ({ edging, hardware }) => priced(edging, 'lengthMm') + 1000 * priced(hardware, 'qty'),
      );
    const labourHundredths = overItems(
      (item) => Math.round(item.labourHours * 100) * labourRatePerHour,
    );
    const cost =
      BigInt(boughtThousandths) * BigInt(job.rateInTenThousandths) +
      BigInt(labourHundredths) * 100_000n;
    const subtotal = halfUp(cost * BigInt(1000 + job.markupTenths), 10n ** 10n);

    expect(sumOf(estimate.lineAmountsMinor, (line) => line)).toBe(subtotal);
    expect(estimate.breakdown.totalMinor).toBe(subtotal);
    expect(estimate.totalMinor).toBe(subtotal + amountMinor);
    expect(estimate.vatMinor).toBe(halfUp(BigInt(estimate.totalMinor) * BigInt(vatPct), 100n));
    for (const { breakdown: shown } of [estimate, ...estimate.items]) {
      const { sheetsMinor, edgingMinor, hardwareMinor, labourMinor, costMinor } = shown;
      expect(sheetsMinor + edgingMinor + hardwareMinor + labourMinor).toBe(costMinor);
      expect(costMinor + shown.markupMinor).toBe(shown.totalMinor);
    }
    expect(projectEstimateSchema.safeParse(estimate).error).toBeUndefined();
  });
});

const estimateOf = (pricing, circumstances, item = itemOf(), prices = catalog) =>
  estimateProject(pricingOf(pricing), [item], prices, circumstances);
const codesOf = (estimate) => estimate.problems.map(({ code }) => code);
const withBoard = (fields) => catalogOf([{ ...materials[0], ...fields }]);

test('a shared sheet is split between items by their area of it', () => {
  const items = [itemOf(), itemOf({ qty: 2 })];
  const sheetsToBuy = { 'EGG-W1000-18': 2 };
  const estimate = estimateProject(pricingOf({ shareSheets: true }), items, catalog, {
    sheetsToBuy,
  });
  expect(estimate).toMatchObject({
    lineAmountsMinor: [4042, 8083],
    sharedTotalMinor: 12125,
    formulaTotalMinor: 18188,
    provisional: false,
  });
});

test('until the layout is known, a shared total is the formula’s and provisional', () => {
  const expected = { totalMinor: 6063, sharedTotalMinor: null, provisional: true };
  expect(estimateOf({ shareSheets: true })).toMatchObject(expected);
  expect(estimateOf({}).provisional).toBe(false);
});

test('a layout that needs more sheets than were priced is pointed out', () => {
  const sheetsToBuy = { 'EGG-W1000-18': 2 };
  expect(codesOf(estimateOf({}, { sheetsToBuy }))).toEqual(['sheets_short']);
  expect(codesOf(estimateOf({ shareSheets: true }, { sheetsToBuy }))).toEqual([]);
});

test('a stale or discontinued price and a labour rate of 0 do not stop a proposal', () => {
  const item = itemOf({ labourHours: 1 });
  const old = estimateOf({ labourRatePerHour: 0 }, { nowMs: Date.parse(NOW) }, item);
  const gone = estimateOf({}, {}, item, withBoard({ discontinued: true }));
  expect(codesOf(old)).toEqual(['no_labour_rate', 'stale_price']);
  expect(codesOf(gone)).toEqual(['discontinued']);
  expect([old, gone].map(canBeSent)).toEqual([true, true]);
});

test.each([
  ['a price of 0', {}, withBoard({ priceMinor: 0 })],
  ['a board with no sheet size', {}, withBoard({ sheetWidthMm: null })],
  ['a board that left the catalog', {}, catalogOf([])],
  ['a missing exchange rate', { currency: 'PLN' }, catalog],
  ['a discount above the subtotal', { extras: [{ label: 'Off', amountMinor: -6064 }] }, catalog],
])('%s stops a proposal', (_name, pricing, prices) => {
  expect(canBeSent(estimateOf(pricing, {}, itemOf(), prices))).toBe(false);
});

test('a problem that items share is listed once, under their names', () => {
  const items = ['Sink', 'Hob', 'Corner'].map((name) => itemOf({ name }));
  const problems = allProblems(estimateProject(pricingOf(), items, catalog), items);
  expect(problems.filter(({ code }) => code === 'no_back')).toMatchObject([
    { message: expect.stringMatching(/^Sink and 2 more: No back/) },
  ]);
});

test('saving fills in hardware, hours and cost, and drops overrides of rows that are gone', () => {
  const item = itemOf({ hoursFollowDesign: true, parts: [{ key: 'partition', qty: 2 }] });
  expect(settleItem(item, pricingOf(), catalog)).toMatchObject({
    parts: [],
    hardware: [{ materialId: 'HINGE' }, { materialId: 'SUPPORT' }],
    labourHours: 1.6,
    costMinor: 4850 + 4 * 349 + 4 * 7 + 6400,
  });
});

import { catalogOf } from '../../records';
import { cutListOf, layOut, materialLayoutOf, sheetsToBuyOf, shoppingListOf } from '..';

const board = { sheetWidthMm: 2800, sheetLengthMm: 2070, inStock: 3 };
const catalog = catalogOf([
  { id: 'white', ...board },
  { id: 'oak', ...board, grained: true },
  { id: 'tape', inStock: 100 },
  { id: 'hinge', inStock: 50, discontinued: true },
]);
const saw = { kerfMm: 4, trimMm: 10 };

const row = (materialId, lengthMm, widthMm, qty, more = {}) => ({
  materialId,
  lengthMm,
  widthMm,
  qty,
  edges: '',
  edgingId: null,
  ...more,
});

/** Items and their estimates, from `[name, qty, parts, hardware]`. */
const project = (...entries) => [
  entries.map(([name, qty], index) => ({ id: `item-${index}`, type: 'cabinet', name, qty })),
  entries.map(([, , parts, hardware = []], index) => ({
    itemId: `item-${index}`,
    parts,
    hardware,
  })),
];
const listOf = (...entries) => cutListOf(...project(...entries), catalog, saw);
const layoutOf = (cuts) => materialLayoutOf(cuts, layOut(cuts.job));

test('groups rows by material, times quantity, with a mark and the item they belong to', () => {
  const cutList = listOf(
    ['Sink unit', 2, [row('white', 720, 560, 2), row('oak', 716, 396, 2)]],
    ['', 3, [row('white', 900, 300, 1), row('unknown', 500, 500, 1)]],
  );
  const shown = cutList.map(({ material, rows }) => [
    material.id,
    rows.map(({ mark, itemName, qty }) => `${mark} ${itemName} ×${qty}`),
  ]);
  expect(shown).toEqual([
    ['white', ['A1 Sink unit ×4', 'B1 Cabinet ×3']],
    ['oak', ['A2 Sink unit ×4']],
  ]);
  expect(cutList[1].job).toEqual({
    sheet: { lengthMm: 2800, widthMm: 2070 },
    ...saw,
    parts: [{ lengthMm: 716, widthMm: 396, qty: 4, rotate: false }],
  });
});

test('marks stay unique and short over 200 items, and never use I or O', () => {
  const [{ rows }] = listOf(...Array(200).fill(['Box', 1, [row('white', 100, 100, 1)]]));
  expect(new Set(rows.map(({ mark }) => mark)).size).toBe(200);
  for (const { mark } of rows) expect(mark).toMatch(/^[A-HJ-NP-Z]{1,2}1$/);
});

test('an oversize piece is left out of the layout and buys the formula’s sheets on its own', () => {
  const parts = (id) => [row(id, 2900, 2000, 2), row(id, 600, 2300, 1), row(id, 500, 500, 1)];
  const cutList = listOf(['Wall', 1, [...parts('white'), ...parts('oak')]]);
  expect(cutList.map(({ rows }) => rows.map(({ oversize }) => oversize))).toEqual([
    [true, false, false],
    [true, true, false],
  ]);
  expect(sheetsToBuyOf(cutList)).toEqual({ white: 1 + 2 * 2, oak: 1 + 2 * 2 + 1 });
  const { groups, toBuy } = layoutOf(cutList[0]);
  const pieces = Object.fromEntries(groups[0].pieces.map((p) => [p.row.mark, p.turned]));
  expect([pieces, toBuy]).toEqual([{ A2: true, A3: false }, 5]);
});

test('past 10,000 pieces the sheets come from the pooled formula, and it says so', () => {
  const [atLimit] = listOf(['Tiles', 50, [row('white', 300, 300, 200)]]);
  const [past] = listOf(['Tiles', 73, [row('white', 300, 300, 137)]]);
  expect([atLimit.pooled, past.pooled, past.pieces]).toEqual([false, true, 10_001]);
  expect(layoutOf(past)).toEqual({ groups: [], sheets: 0, toBuy: 179, yieldPct: 0 });
});

test('identical sheets are listed once, with their count, yield and offcut', () => {
  const layout = layoutOf(listOf(['Wardrobe', 5, [row('oak', 2300, 600, 2)]])[0]);
  expect(layout).toMatchObject({
    sheets: 4,
    yieldPct: 60,
    groups: [
      { count: 3, yieldPct: 71, offcut: { x: 2314, y: 10, lengthMm: 476, widthMm: 2050 } },
      { count: 1, yieldPct: 24, offcut: { x: 10, y: 614, lengthMm: 2780, widthMm: 1446 } },
    ],
  });
});

test('the shopping list adds 40 mm an edge, rounds up to metres once, and compares with stock', () => {
  const door = row('oak', 716, 396, 2, { edges: 'L1,L2,W1,W2', edgingId: 'tape' });
  const side = row('white', 720, 560, 2, { edges: 'L1', edgingId: 'tape' });
  const bare = row('white', 764, 560, 2, { edges: 'L1' });
  const hardware = [
    { materialId: 'hinge', qty: 4 },
    { materialId: null, qty: 2 },
  ];
  const [items, estimates] = project(['Base', 3, [side, bare, door], hardware]);
  const lines = shoppingListOf(items, estimates, catalog, { white: 5, oak: 1 });
  // Tape: 3 × 2 × (2224 + 160 + 720 + 40) = 18,864 mm.
  expect(lines.map(({ material, qty, shortBy }) => [material.id, qty, shortBy])).toEqual([
    ['white', 5, 2],
    ['oak', 1, 0],
    ['tape', 19, 0],
    ['hinge', 12, 12],
  ]);
});

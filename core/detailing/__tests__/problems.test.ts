// Each construction problem, on both sides of its limit.
import { catalog, itemOf } from '../../costing/__tests__/samples';
import { detailItem } from '..';

const problemsOf = (fields, code) =>
  detailItem(itemOf(fields), catalog, 10).problems.filter((problem) => problem.code === code);
const wardrobe = { type: 'wardrobe', heightMm: 2000 };
const hinges = (materialId) => ({ doorsPerBay: 1, hardware: [{ key: 'hinge', materialId }] });
const runners = { type: 'drawer_unit', hardware: [{ key: 'runner', materialId: 'RUNNER-350' }] };

test.each([
  ['too_small', '1 mm taller', { drawersPerBay: 4 }, { heightMm: 719 }],
  [
    'too_small',
    'leave 99 mm',
    { heightMm: 280, drawersPerBay: 1, doorsPerBay: 1 },
    { heightMm: 279 },
  ],
  ['too_small', 'fewer shelves', { heightMm: 217, shelvesPerBay: 10 }, { heightMm: 216 }],
  ['too_small', 'A bay', { type: 'custom', bays: 6, widthMm: 222 }, { widthMm: 221 }],
  ['too_small', 'Drawer end', { type: 'drawer_unit', widthMm: 108 }, { widthMm: 107 }],
  ['too_small', 'taller drawers', { type: 'drawer_unit', drawersPerBay: 9 }, { heightMm: 710 }],
  ['oversize', 'Side, 2781 × 560', { heightMm: 2780 }, { heightMm: 2781 }],
  [
    'oversize',
    'across the grain',
    { type: 'drawer_unit', bays: 1, widthMm: 2100 },
    { frontMaterialId: 'OAK-18' },
  ],
  ['long_shelf', 'Shelf is 801 mm', { widthMm: 836 }, { widthMm: 837 }],
  [
    'long_shelf',
    '22 mm or more',
    { widthMm: 1000, bodyMaterialId: 'BIRCH-25' },
    { bodyMaterialId: 'GREY-19' },
  ],
  ['wide_door', 'Door is 601 mm', { widthMm: 1209 }, { widthMm: 1210 }],
  ['wide_door', 'Door is 650 mm', {}, { parts: [{ key: 'door', widthMm: 650 }] }],
  ['tight_hanging', '550 mm of depth', { ...wardrobe, depthMm: 550 }, { depthMm: 549 }],
  ['tight_hanging', '900 of height', { ...wardrobe, heightMm: 900 }, { heightMm: 899 }],
  ['no_runner', 'wooden guides', { type: 'drawer_unit', depthMm: 260 }, { depthMm: 259 }],
  [
    'no_edging',
    'Side, Top and 2 more',
    { bodyEdgingId: 'ABS-W-08', frontEdgingId: 'ABS-OAK-2' },
    { bodyEdgingId: null },
  ],
  ['no_back', 'back panel', { backMaterialId: 'HDF-3' }, { backMaterialId: null }],
  ['wrong_runner', 'runners are 350 mm', { ...runners, depthMm: 400 }, { depthMm: 410 }],
])('%s says "%s"', (code, words, fine, change) => {
  expect(problemsOf(fine, code)).toEqual([]);
  expect(problemsOf({ ...fine, ...change }, code)[0].message).toContain(words);
});

test('hardware with no product is named with its count', () => {
  const messages = (fields) => problemsOf(fields, 'no_hardware').map(({ message }) => message);
  expect(messages(hinges(null))).toContain('2 hinges: choose a product.');
  expect(messages(hinges('HINGE'))).not.toContain('2 hinges: choose a product.');
});

test('too small is judged before overrides', () => {
  const parts = [{ key: 'drawer_end', qty: 0 }];
  expect(problemsOf({ type: 'drawer_unit', widthMm: 100, parts }, 'too_small')).toHaveLength(1);
});

test('calculated and added rows together stop at 200', () => {
  const row = { added: true, name: 'Slat', lengthMm: 500, widthMm: 50, qty: 1, edges: '' };
  const adding = (length) => ({
    parts: Array.from({ length }, (_, at) => ({ ...row, key: `slat-${at}`, materialId: 'OAK-18' })),
  });
  expect(problemsOf(adding(195), 'out_of_range')).toEqual([]);
  expect(problemsOf(adding(196), 'out_of_range')[0].message).toContain('at most 200 rows');
});

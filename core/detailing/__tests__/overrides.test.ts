// The maker's changes to the parts list.
import { catalog, itemOf } from '../../costing/__tests__/samples';
import { itemSchema } from '../../records';
import {
  cutSizeOf,
  detailItem,
  orphanedEdits,
  partRecordsOf,
  partsOf,
  withPartReset,
  withPartValues,
} from '..';

const rowOf = (item, key) => partsOf(item, catalog).find((row) => row.key === key);
const edited = (item, key, change) =>
  itemSchema.parse(withPartValues(item, catalog, key, { ...rowOf(item, key), ...change }));
const cabinet = itemOf({ bodyEdgingId: 'ABS-W-08', frontEdgingId: 'ABS-OAK-2' });
const plinth = { name: 'Plinth', lengthMm: 800, widthMm: 100, qty: 1, edges: 'L1' };

test('a door in another material follows a resize, and takes that thickness', () => {
  const item = { ...edited(cabinet, 'door', { materialId: 'GREY-19' }), heightMm: 900 };
  expect(rowOf(item, 'door')).toMatchObject({
    lengthMm: 896,
    thicknessMm: 19,
    overriddenFields: ['materialId'],
    needsCheck: false,
  });
});

test('a typed length is kept, and marked only by a resize that would have changed it', () => {
  const item = edited(cabinet, 'door', { lengthMm: 700 });
  const wider = { lengthMm: 700, widthMm: 446, needsCheck: false };
  expect(rowOf({ ...item, widthMm: 900 }, 'door')).toMatchObject(wider);

  const taller = { ...item, heightMm: 900 };
  expect(rowOf(taller, 'door')).toMatchObject({ lengthMm: 700, needsCheck: true });
  expect(detailItem(taller, catalog, 10).problems).toContainEqual(
    expect.objectContaining({ code: 'check_override', partKey: 'door' }),
  );
  expect(rowOf(edited(taller, 'door', {}), 'door').needsCheck).toBe(false);
});

test('a reset, or typing the calculated value, ends an override', () => {
  const item = edited(cabinet, 'top', { widthMm: 100 });
  expect(withPartReset(item, 'top')).toEqual(cabinet);
  expect(edited(item, 'top', { widthMm: 560 })).toEqual(cabinet);
});

test('a removed row stays in the list to be reset, and leaves the costing and hardware', () => {
  const item = edited(cabinet, 'door', { qty: 0 });
  const { parts, hardware } = detailItem(item, catalog, 10);
  expect(rowOf(item, 'door').qty).toBe(0);
  expect(parts.map(({ key }) => key)).toEqual(['side', 'top', 'bottom', 'shelf']);
  expect(hardware.map(({ key }) => key)).toEqual(['shelf_support']);
});

test('an added row takes the body edging, and goes at quantity 0', () => {
  const item = edited(cabinet, 'plinth', { ...plinth, materialId: 'OAK-186' });
  expect(rowOf(item, 'plinth')).toMatchObject({
    added: true,
    thicknessMm: 18.6,
    edgingId: 'ABS-W-08',
  });
  expect(edited(item, 'plinth', { qty: 0 })).toEqual(cabinet);
});

test('an override whose row a change of design removes is found', () => {
  const item = edited(edited(cabinet, 'door', { name: 'Glass door' }), 'top', { qty: 2 });
  expect(orphanedEdits(item, catalog)).toEqual([]);
  expect(orphanedEdits({ ...item, doorsPerBay: 0 }, catalog)).toMatchObject([{ key: 'door' }]);
});

test("a part's id survives a resize, and differs between items", () => {
  const ids = (item) => partRecordsOf(item, catalog).map(({ id }) => id);
  expect(ids({ ...cabinet, widthMm: 500 })).toEqual(ids(cabinet));
  expect(new Set([...ids(cabinet), ...ids(itemOf())]).size).toBe(10);
});

test.each([
  ['door', { lengthMm: 712, widthMm: 392 }],
  ['side', { lengthMm: 720, widthMm: 559.2 }],
])('the %s is cut smaller by its edging', (key, size) => {
  expect(cutSizeOf(rowOf(cabinet, key), catalog)).toEqual(size);
});

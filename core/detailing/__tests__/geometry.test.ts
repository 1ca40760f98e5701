// What holds for every item that can be built.
import { anyItem, between, holds } from '../../costing/__tests__/arbitraries';
import { catalog, itemOf } from '../../costing/__tests__/samples';
import { carcassOf, countsOf, detailItem, partsOf } from '..';

const canBeBuilt = (item) => detailItem(item, catalog, 10).problems[0]?.code !== 'too_small';
const built = anyItem.filter(canBeBuilt);
const rowsOf = (item) => Object.fromEntries(partsOf(item, catalog).map((row) => [row.key, row]));
const FLOAT_NOISE = 1e-6;

/** Each of the pieces was rounded down, so together they are short by less than 1 mm a piece. */
function expectToFill(spaceMm, filledMm, pieces = 1) {
  expect(spaceMm - filledMm).toBeGreaterThan(-FLOAT_NOISE);
  expect(spaceMm - filledMm).toBeLessThan(pieces - FLOAT_NOISE);
}

test('the parts rebuild the carcass within rounding', () => {
  holds(1000, built, (item) => {
    const rows = rowsOf(item);
    const { widthMm, heightMm, depthMm } = item;
    const { bays, doorsPerBay, drawersPerBay } = countsOf(item);
    const t = rows.side.thicknessMm;
    const acrossBays = (role, size) =>
      Math.min(bays, 2) * rows[role][size] +
      (bays > 2 ? (bays - 2) * rows[`${role}_inner`][size] : 0);
    const clearMm = widthMm - (bays + 1) * t;

    expect(rows.side).toMatchObject({ qty: 2, lengthMm: heightMm, widthMm: depthMm });
    expectToFill(widthMm, rows.top.lengthMm + 2 * t);
    expectToFill(widthMm, rows.bottom.lengthMm + 2 * t);
    expect(rows.partition?.qty ?? 0).toBe(bays - 1);
    if (bays > 1) expectToFill(heightMm, rows.partition.lengthMm + 2 * t);
    if (rows.shelf && (bays < 3 || rows.shelf_inner)) {
      expectToFill(clearMm, acrossBays('shelf', 'lengthMm') + (bays > 1 ? bays : 0), bays);
    }
    if (item.backMaterialId) {
      expectToFill(widthMm - 4, acrossBays('back', 'widthMm'), bays);
      expect(rows.back.lengthMm).toBe(heightMm - 4);
    }
    if (doorsPerBay > 0) {
      const { qty, ...door } = rows.door;
      expectToFill(widthMm, qty * (door.widthMm + 4), qty);
      const drawersMm = drawersPerBay * ((rows.drawer_front?.lengthMm ?? 0) + 4);
      expect(door.lengthMm + 4 + drawersMm).toBe(heightMm);
    }
    if (drawersPerBay > 0) {
      const front = rows.drawer_front;
      expectToFill(widthMm, bays * (front.widthMm + 4), bays);
      expectToFill(clearMm, acrossBays('drawer_bottom', 'widthMm') + bays * 26, bays);
      expectToFill(clearMm, acrossBays('drawer_end', 'lengthMm') + bays * (26 + 2 * t), bays);
      expect(rows.drawer_side.lengthMm).toBeLessThanOrEqual(depthMm - 10);
      expect(rows.drawer_side.widthMm).toBeLessThan(front.lengthMm);
      if (item.type === 'drawer_unit') {
        expectToFill(heightMm, drawersPerBay * (front.lengthMm + 4), drawersPerBay);
      }
    }
    const sizes = Object.values(rows).flatMap((row) => [row.lengthMm, row.widthMm]);
    expect(sizes.filter((size) => !Number.isInteger(size) || size < 10)).toEqual([]);
  });
});

const gapBetween = (a, b) =>
  Math.max(
    a.xMm - b.xMm - b.widthMm,
    b.xMm - a.xMm - a.widthMm,
    a.yMm - b.yMm - b.heightMm,
    b.yMm - a.yMm - a.heightMm,
  );
const leastGap = (boxes) =>
  Math.min(...boxes.flatMap((a, index) => boxes.slice(0, index).map((b) => gapBetween(a, b))));

test('fronts keep 4 mm apart and 2 mm inside the carcass, and are the listed parts', () => {
  holds(600, built, (item) => {
    const { doors, drawerFronts } = carcassOf(item, catalog);
    const fronts = [...doors, ...drawerFronts];
    const margins = fronts.flatMap(({ xMm, yMm, widthMm, heightMm }) => [
      ...[xMm, item.widthMm - xMm - widthMm],
      ...[yMm, item.heightMm - yMm - heightMm],
    ]);
    expect(leastGap(fronts)).toBeGreaterThan(4 - FLOAT_NOISE);
    expect(Math.min(...margins)).toBeGreaterThan(2 - FLOAT_NOISE);

    const rows = rowsOf(item);
    for (const [boxes, row] of [
      [doors, rows.door],
      [drawerFronts, rows.drawer_front],
    ]) {
      expect(boxes).toHaveLength(row?.qty ?? 0);
      if (!row) continue;
      expectToFill(boxes.at(-1).heightMm, row.lengthMm);
      expectToFill(boxes.at(-1).widthMm, row.widthMm);
    }
  });
});

test('the drawing has the listed shelves, and no two boards overlap', () => {
  holds(400, built, (item) => {
    const { boards, shelves } = carcassOf(item, catalog);
    const { shelf, shelf_inner } = rowsOf(item);
    expect(shelves).toHaveLength((shelf?.qty ?? 0) + (shelf_inner?.qty ?? 0));
    expect(leastGap([...boards, ...shelves])).toBeGreaterThan(-FLOAT_NOISE);
  });
});

test.each(['cabinet', 'wardrobe', 'shelf', 'drawer_unit', 'custom'])(
  'with default counts any %s can be built, drawer units from 110 wide',
  (type) => {
    const widths = between(type === 'drawer_unit' ? 110 : 100, 3000);
    holds(300, widths, between(100, 3000), between(100, 1000), (widthMm, heightMm, depthMm) =>
      canBeBuilt(itemOf({ type, widthMm, heightMm, depthMm })),
    );
  },
);

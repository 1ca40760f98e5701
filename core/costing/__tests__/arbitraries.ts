// Random items over the whole valid range, for property tests.
import fc from 'fast-check';

import { COUNT_RANGES, ITEM_TYPES } from '../../records';
import { itemOf } from './samples';

export const between = (min, max) => fc.integer({ min, max });
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const board = fc.constantFrom('EGG-W1000-18', 'OAK-18', 'OAK-186', 'GREY-19', 'BIRCH-25');
const edging = maybe(fc.constantFrom('ABS-W-08', 'ABS-OAK-2'));
const counts = Object.entries(COUNT_RANGES).map(([name, { least, most }]) => [
  name,
  maybe(between(least, most)),
]);

export const anyItem = fc
  .record({
    type: fc.constantFrom(...ITEM_TYPES),
    widthMm: between(100, 3000),
    heightMm: between(100, 3000),
    depthMm: between(100, 1000),
    qty: between(1, 99),
    ...Object.fromEntries(counts),
    drawerHeightMm: maybe(between(100, 400)),
    bodyMaterialId: board,
    frontMaterialId: maybe(board),
    backMaterialId: maybe(fc.constant('HDF-3')),
    bodyEdgingId: edging,
    frontEdgingId: edging,
    labourHours: between(0, 4000).map((hundredths) => hundredths / 100),
    hardware: between(1, 40).map((qty) => [{ key: 'hinge', materialId: 'HINGE', qty }]),
  })
  .filter((fields) => fields.type !== 'drawer_unit' || fields.drawersPerBay !== 0)
  .map(itemOf);

export const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 2027, numRuns });

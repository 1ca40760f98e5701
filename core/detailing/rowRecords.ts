// An item's rows as the API's Part and HardwareLine records.
import { derivedId, type Catalog, type HardwareLine, type Item, type Part } from '../records';
import { hardwareOf } from './detail';
import { partsOf } from './parts';

const ownSuffix = (itemId: string) => `_${itemId.slice(0, 8)}`;

/** The key for a row that a caller adds under an id of its own, so that the row keeps that id. */
export const keyForRowId = (itemId: string, id: string) => id + ownSuffix(itemId);

/** A copy of the item has another id, and so have all its rows. */
export function rowIdOf(itemId: string, key: string): string {
  const suffix = ownSuffix(itemId);
  return key.endsWith(suffix) ? key.slice(0, -suffix.length) : derivedId(itemId, key);
}

const envelope = ({ id, updatedAt, syncedAt, deletedAt }: Item, key: string) => ({
  id: rowIdOf(id, key),
  itemId: id,
  key,
  updatedAt,
  syncedAt,
  deletedAt,
});

/** Removed rows are included, with quantity 0. */
export const partRecordsOf = (item: Item, catalog: Catalog): Part[] =>
  partsOf(item, catalog).map((row) => ({
    ...envelope(item, row.key),
    name: row.name,
    lengthMm: row.lengthMm,
    widthMm: row.widthMm,
    thicknessMm: row.thicknessMm,
    qty: row.qty,
    materialId: row.materialId,
    edges: row.edges,
    overridden: row.added || row.overriddenFields.length > 0,
    overriddenFields: row.overriddenFields,
  }));

/** Lines with no SKU yet are left out. */
export const hardwareRecordsOf = (item: Item, catalog: Catalog): HardwareLine[] =>
  hardwareOf(item, catalog).flatMap(({ key, materialId, qty }) =>
    materialId ? [{ ...envelope(item, key), materialId, qty }] : [],
  );

// Readies an item for saving.
import { orphanedEdits, withHardwareFilled, type UsualHardware } from '../detailing';
import type { Catalog, Item, Pricing } from '../records';
import { estimateItem } from './costItem';

/** Needed hardware gets a SKU, overrides of rows that are gone go, and hours and cost are noted. */
export function settleItem(
  item: Item,
  pricing: Pricing,
  catalog: Catalog,
  usual?: UsualHardware,
): Item {
  const orphans = orphanedEdits(item, catalog);
  const parts = item.parts.filter((edit) => !orphans.includes(edit));
  const filled = withHardwareFilled({ ...item, parts }, catalog, usual);
  const { labourHours, costMinor } = estimateItem(filled, pricing, catalog);
  return { ...filled, labourHours, costMinor };
}

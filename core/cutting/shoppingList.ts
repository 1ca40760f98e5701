// What a project needs from the supplier: sheets, edging by the metre and hardware, against stock.
import { edgedLengthMm, edgesOf } from '../detailing';
import type { Catalog, ItemEstimate, Material } from '../records';
import { withEstimates, type ListedItem, type SheetsToBuy } from './cutList';

export interface ShoppingLine {
  material: Material;
  /** Sheets, whole metres or pieces, as the material is sold. */
  qty: number;
  /** How much of that the supplier cannot deliver. */
  shortBy: number;
}

/** An edge bander needs some overhang at both ends of each edge. */
export const EDGING_EXTRA_MM = 40;

/** Sheets, then edging, then hardware. What has no material chosen, or none in the catalog, is left out. */
export function shoppingListOf(
  items: readonly ListedItem[],
  estimates: readonly ItemEstimate[],
  catalog: Catalog,
  sheetsToBuy: SheetsToBuy,
): ShoppingLine[] {
  const add = (totals: Map<string, number>, id: string | null, amount: number) => {
    if (id !== null) totals.set(id, (totals.get(id) ?? 0) + amount);
  };
  const edgingMm = new Map<string, number>();
  const hardware = new Map<string, number>();
  for (const { item, estimate } of withEstimates(items, estimates)) {
    for (const part of estimate.parts) {
      const perPieceMm = edgedLengthMm(part) + EDGING_EXTRA_MM * edgesOf(part).length;
      add(edgingMm, part.edgingId, perPieceMm * part.qty * item.qty);
    }
    for (const line of estimate.hardware) add(hardware, line.materialId, line.qty * item.qty);
  }

  const quantities = new Map(Object.entries(sheetsToBuy));
  edgingMm.forEach((lengthMm, id) => add(quantities, id, Math.ceil(lengthMm / 1000)));
  hardware.forEach((qty, id) => add(quantities, id, qty));
  return Array.from(quantities).flatMap(([id, qty]) => {
    const material = catalog.get(id);
    if (!material || qty === 0) return [];
    const available = material.discontinued ? 0 : material.inStock;
    return [{ material, qty, shortBy: Math.max(0, qty - available) }];
  });
}

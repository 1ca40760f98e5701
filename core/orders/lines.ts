// An order's lines, priced and checked against the catalog, the same in the cart and on the server.
import { quantityText } from '../catalog';
import { sumOf } from '../numbers';
import type { Material, SupplyOrder } from '../records';
import type { WantedLine } from '../records/orderRequests';

/** One line per material, in the order of first mention. */
export function mergeLines(lines: readonly WantedLine[]): WantedLine[] {
  const totals = new Map<string, number>();
  for (const { materialId, qty } of lines) {
    totals.set(materialId, (totals.get(materialId) ?? 0) + qty);
  }
  return [...totals].map(([materialId, qty]) => ({ materialId, qty }));
}

export const subtotalOf = (lines: Readonly<SupplyOrder['lines']>) =>
  sumOf(lines, ({ qty, priceMinor }) => qty * priceMinor);

export const availableOf = (material: Material | undefined) =>
  material && !material.discontinued ? material.inStock : 0;

/** Why this quantity cannot be bought, or null if it can. */
export function shortageText(material: Material | undefined, qty: number): string | null {
  if (!material || material.discontinued) return 'No longer sold';
  if (qty <= material.inStock) return null;
  if (material.inStock === 0) return 'Out of stock';
  return `Only ${quantityText(material.inStock, material.unit)} left`;
}

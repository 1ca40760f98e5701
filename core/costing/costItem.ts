// What one item costs: sheets, edging, hardware and labour.
import { detailItem, edgedLengthMm } from '../detailing';
import { exact, roundHalfUp } from '../money';
import { sumOf } from '../numbers';
import type { Catalog, Item, ItemEstimate, Material, Pricing, Problem } from '../records';
import { breakdownOf, costSum, mapCosts, type Costs } from './breakdown';
import { conversionOrZero, unitPrice } from './prices';
import { formulaSheets } from './sheets';

export interface CostedItem {
  item: Item;
  estimate: ItemEstimate;
  /** Unrounded, for the item's whole quantity. */
  costs: Costs;
}

const addTo = (sums: Map<string, number>, id: string, amount: number) =>
  sums.set(id, (sums.get(id) ?? 0) + amount);

export function costItem(item: Item, pricing: Pricing, catalog: Catalog): CostedItem {
  const { parts, hardware, labourHours, problems } = detailItem(item, catalog, pricing.trimMm);

  const areas = new Map<string, number>();
  const edgings = new Map<string, number>();
  for (const part of parts) {
    addTo(areas, part.materialId, part.lengthMm * part.widthMm * part.qty);
    if (part.edgingId) addTo(edgings, part.edgingId, edgedLengthMm(part) * part.qty);
  }
  const boards = [...areas].map(([materialId, areaMm2]) => ({
    materialId,
    areaMm2,
    sheets: formulaSheets(areaMm2, catalog.get(materialId)),
  }));
  const edging = [...edgings].map(([materialId, lengthMm]) => ({ materialId, lengthMm }));

  const unpriced = new Set<string>();
  const priceOf = (materialId: string | null, unit?: Material['unit']) => {
    const priceMinor = materialId ? unitPrice(catalog, materialId, unit) : 0;
    if (materialId && priceMinor === 0) unpriced.add(materialId);
    return priceMinor;
  };
  const conversion = conversionOrZero(pricing, catalog);
  const bought = <T>(lines: readonly T[], amount: (line: T) => number) =>
    conversion.mul(sumOf(lines, amount));
  const piece: Costs = {
    sheets: bought(boards, (board) => board.sheets * priceOf(board.materialId, 'sheet')),
    edging: bought(edging, (tape) => tape.lengthMm * priceOf(tape.materialId, 'm')).div(1000),
    hardware: bought(hardware, (line) => line.qty * priceOf(line.materialId)),
    labour: exact(labourHours).mul(pricing.labourRatePerHour),
  };
  const costs = item.qty === 1 ? piece : mapCosts((kind) => piece[kind].mul(item.qty));

  const missingPrices = [...unpriced].map((id): Problem => ({
    code: 'no_price',
    message: `${catalog.get(id)?.name ?? id} has no price in the catalog. Refresh the catalog or choose another material.`,
  }));
  const estimate: ItemEstimate = {
    itemId: item.id,
    parts,
    hardware,
    boards,
    edging,
    labourHours,
    costMinor: roundHalfUp(costSum(piece)),
    breakdown: breakdownOf(costs, pricing.markupPct),
    problems: [...missingPrices, ...problems],
  };
  return { item, estimate, costs };
}

export const estimateItem = (item: Item, pricing: Pricing, catalog: Catalog) =>
  costItem(item, pricing, catalog).estimate;

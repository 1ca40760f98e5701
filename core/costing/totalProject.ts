// A project's total: its items with markup, rounded once, then extras and VAT.
import { exact, percent, roundHalfUp, roundToTotal, sumExact } from '../money';
import { sumOf } from '../numbers';
import type { Catalog, Item, Pricing, ProjectEstimate } from '../records';
import { breakdownOf, costSum, mapCosts, type Costs } from './breakdown';
import { costItem, type CostedItem } from './costItem';
import { conversionOrZero, unitPrice } from './prices';
import { projectProblems } from './projectProblems';

export interface Circumstances {
  /** By material, from the cutting layout; null or absent until that is known. */
  sheetsToBuy?: Readonly<Record<string, number>> | null;
  /** With it, prices older than a day are pointed out. */
  nowMs?: number;
}

type SheetCounts = ProjectEstimate['sheets'];

function sheetCounts(
  costed: readonly CostedItem[],
  toBuy: Circumstances['sheetsToBuy'],
): SheetCounts {
  const counts = new Map<string, SheetCounts[number]>();
  for (const { item, estimate } of costed) {
    for (const { materialId, areaMm2, sheets } of estimate.boards) {
      const count = counts.get(materialId) ?? {
        materialId,
        areaMm2: 0,
        byFormula: 0,
        toBuy: toBuy ? (toBuy[materialId] ?? 0) : null,
      };
      count.areaMm2 += areaMm2 * item.qty;
      count.byFormula += sheets * item.qty;
      counts.set(materialId, count);
    }
  }
  return [...counts.values()];
}

/** Each material costs its sheets to buy, spread over the items by their area of it. */
function sharedCosts(
  costed: readonly CostedItem[],
  sheets: SheetCounts,
  pricing: Pricing,
  catalog: Catalog,
) {
  const conversion = conversionOrZero(pricing, catalog);
  const perMm2 = new Map(
    sheets.map(({ materialId, areaMm2, toBuy }) => [
      materialId,
      conversion.mul((toBuy ?? 0) * unitPrice(catalog, materialId, 'sheet')).div(areaMm2),
    ]),
  );
  return costed.map(({ item, estimate, costs }): Costs => {
    const shares = estimate.boards.map(({ materialId, areaMm2 }) =>
      exact(areaMm2 * item.qty).mul(perMm2.get(materialId) ?? 0),
    );
    return { ...costs, sheets: sumExact(shares) };
  });
}

export function totalProject(
  pricing: Pricing,
  costed: readonly CostedItem[],
  catalog: Catalog,
  { sheetsToBuy, nowMs }: Circumstances = {},
): ProjectEstimate {
  const sheets = sheetCounts(costed, sheetsToBuy);
  const laidOut = sheets.every((count) => count.toBuy !== null);
  const sharing = pricing.shareSheets && laidOut;

  const formulaCosts = mapCosts((kind) => sumExact(costed.map(({ costs }) => costs[kind])));
  const boughtSheets = sumOf(
    sheets,
    ({ materialId, toBuy }) => (toBuy ?? 0) * unitPrice(catalog, materialId, 'sheet'),
  );
  const byFormula = breakdownOf(formulaCosts, pricing.markupPct);
  const byLayout = breakdownOf(
    { ...formulaCosts, sheets: conversionOrZero(pricing, catalog).mul(boughtSheets) },
    pricing.markupPct,
  );
  const breakdown = sharing ? byLayout : byFormula;

  const withMarkup = percent(pricing.markupPct).add(1);
  const itemCosts = sharing
    ? sharedCosts(costed, sheets, pricing, catalog)
    : costed.map(({ costs }) => costs);
  const lines = itemCosts.map((costs) => costSum(costs).mul(withMarkup));

  const extrasMinor = sumOf(pricing.extras, (extra) => extra.amountMinor);
  const totalMinor = breakdown.totalMinor + extrasMinor;
  const vatMinor = roundHalfUp(percent(pricing.vatPct).mul(totalMinor));
  return {
    items: costed.map(({ estimate }) => estimate),
    lineAmountsMinor: roundToTotal(lines, breakdown.totalMinor),
    breakdown,
    totalMinor,
    vatMinor,
    grossMinor: totalMinor + vatMinor,
    sheets,
    formulaTotalMinor: byFormula.totalMinor + extrasMinor,
    sharedTotalMinor: laidOut ? byLayout.totalMinor + extrasMinor : null,
    provisional: pricing.shareSheets && !laidOut,
    problems: projectProblems({ pricing, costed, catalog, sheets, totalMinor, nowMs }),
  };
}

export function estimateProject(
  pricing: Pricing,
  items: readonly Item[],
  catalog: Catalog,
  circumstances?: Circumstances,
): ProjectEstimate {
  const costed = items.map((item) => costItem(item, pricing, catalog));
  return totalProject(pricing, costed, catalog, circumstances);
}

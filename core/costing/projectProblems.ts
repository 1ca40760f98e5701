// Problems with a project's prices and rates, as against one item's construction.
import { isStale } from '../catalog';
import { formatMoney } from '../money';
import { counted } from '../numbers';
import { itemTitle, PROBLEM_EFFECTS } from '../records';
import type { Catalog, Item, Material, Pricing, Problem, ProjectEstimate } from '../records';
import type { CostedItem } from './costItem';
import { catalogCurrency, conversionOf } from './prices';

interface Figures {
  pricing: Pricing;
  costed: readonly CostedItem[];
  catalog: Catalog;
  sheets: ProjectEstimate['sheets'];
  totalMinor: number;
  nowMs: number | undefined;
}

function pricedMaterials(costed: readonly CostedItem[], catalog: Catalog): Material[] {
  const ids = new Set<string | null>();
  for (const { estimate } of costed) {
    for (const lines of [estimate.boards, estimate.edging, estimate.hardware]) {
      for (const line of lines) ids.add(line.materialId);
    }
  }
  return [...ids].flatMap((id) => catalog.get(id ?? '') ?? []);
}

export function projectProblems(figures: Figures): Problem[] {
  const { pricing, costed, catalog, sheets, totalMinor, nowMs } = figures;
  const problems: Problem[] = [];
  const add = (code: Problem['code'], message: string) => problems.push({ code, message });
  const materials = pricedMaterials(costed, catalog);

  if (materials.length > 0 && !conversionOf(pricing, catalog)) {
    add(
      'no_exchange_rate',
      `Materials are priced in ${catalogCurrency(catalog)}. Set the exchange rate to ${pricing.currency}.`,
    );
  }
  if (totalMinor < 0) {
    const excess = formatMoney(-totalMinor, pricing.currency);
    add('discount_too_large', `The discount is ${excess} more than the subtotal. Lower it.`);
  }
  if (pricing.labourRatePerHour === 0 && costed.some(({ estimate }) => estimate.labourHours > 0)) {
    add('no_labour_rate', 'The labour rate is 0, so the hours cost nothing. Set your rate.');
  }
  for (const { materialId, byFormula, toBuy } of pricing.shareSheets ? [] : sheets) {
    if (toBuy === null || toBuy <= byFormula) continue;
    add(
      'sheets_short',
      `${catalog.get(materialId)?.name ?? materialId} takes ${counted(toBuy, 'sheet')} to cut, but the price covers ${byFormula}. Share sheets to price them all.`,
    );
  }
  for (const { name, discontinued } of materials) {
    if (discontinued) add('discontinued', `${name} is discontinued. Choose another material.`);
  }
  const stale = materials.filter((one) => !one.discontinued && nowMs && isStale(one, nowMs));
  if (stale.length > 0) {
    const which =
      stale.length === 1 ? `The price of ${stale[0]?.name} is` : `${stale.length} prices are`;
    add('stale_price', `${which} over 24 hours old. Refresh the catalog when you are online.`);
  }
  return problems;
}

/** The project's problems, then its items' under their names. The same message is listed once. */
export function allProblems(estimate: ProjectEstimate, items: readonly Item[]): Problem[] {
  const shared = new Map<string, { problem: Problem; titles: string[] }>();
  estimate.items.forEach(({ problems }, index) => {
    const item = items[index];
    for (const problem of item ? problems : []) {
      const entry = shared.get(problem.message) ?? { problem, titles: [] };
      entry.titles.push(itemTitle(item as Item));
      shared.set(problem.message, entry);
    }
  });
  const named = [...shared.values()].map(({ problem, titles }) => {
    const who =
      titles.length > 2 ? `${titles[0]} and ${titles.length - 1} more` : titles.join(', ');
    return { ...problem, message: `${who}: ${problem.message}` };
  });
  return [...estimate.problems, ...named];
}

/** While it does, the total is not a price that can be offered. */
export const blocksSend = ({ code }: Problem) =>
  PROBLEM_EFFECTS[code] === 'blocks_send' || PROBLEM_EFFECTS[code] === 'blocks_save';

export const canBeSent = (estimate: ProjectEstimate) =>
  ![estimate, ...estimate.items].some(({ problems }) => problems.some(blocksSend));

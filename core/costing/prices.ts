// Catalog prices in a project's currency.
import { sheetOf } from '../detailing';
import { currencyDecimals, exact, ZERO, type Exact } from '../money';
import type { Catalog, Material, Pricing } from '../records';

export const catalogCurrency = (catalog: Catalog): string | undefined =>
  catalog.values().next().value?.currency;

/** Project minor units for one catalog minor unit, or null if that takes a rate it lacks. */
export function conversionOf(pricing: Pricing, catalog: Catalog): Exact | null {
  const from = catalogCurrency(catalog) ?? pricing.currency;
  if (from === pricing.currency) return exact(1);
  if (pricing.exchangeRate === null) return null;
  return exact(pricing.exchangeRate)
    .mul(10 ** currencyDecimals(pricing.currency))
    .div(10 ** currencyDecimals(from));
}

/** Without a rate the materials count as nothing, and the estimate carries a problem that says so. */
export const conversionOrZero = (pricing: Pricing, catalog: Catalog) =>
  conversionOf(pricing, catalog) ?? ZERO;

/** In the catalog's minor units; 0 when the catalog has no price for it in that unit. */
export function unitPrice(catalog: Catalog, materialId: string, unit?: Material['unit']): number {
  const material = catalog.get(materialId);
  if (!material || (unit && material.unit !== unit)) return 0;
  return unit === 'sheet' && !sheetOf(material) ? 0 : material.priceMinor;
}

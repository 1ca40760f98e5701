// The cart's lines at the catalog's current prices, with what stands in the way of buying each.
import { shortageText, subtotalOf } from '@core/orders';

import { useSupplyCart } from '@/stores/cart';
import { useCatalog } from '@/stores/catalog';
import { useRecords } from '@/stores/records';

export function usePricedCart() {
  const { lines: cartLines, projectId, attempt } = useSupplyCart();
  const catalog = useCatalog((state) => state.catalog);
  const currency = useCatalog((state) => state.currency);
  const project = useRecords((state) => (projectId ? state.projects.get(projectId) : undefined));

  const lines = cartLines.map(({ materialId, qty, seenPriceMinor }) => {
    const material = catalog.get(materialId);
    const priceMinor = material?.priceMinor ?? 0;
    return {
      materialId,
      material,
      name: material?.name ?? materialId,
      qty,
      priceMinor,
      formerPriceMinor: material && seenPriceMinor !== priceMinor ? seenPriceMinor : null,
      // An open attempt may itself hold the missing stock, so then only the server can tell.
      shortage: attempt ? null : shortageText(material, qty),
    };
  });
  const blocked = lines.some(({ shortage }) => shortage);
  return { lines, currency, project, blocked, subtotalMinor: subtotalOf(lines) };
}

export type PricedLine = ReturnType<typeof usePricedCart>['lines'][number];

// A project's items costed at today's prices, each worked out again only when it changes.
import { useMemo } from 'react';

import { useCatalog } from '@/stores/catalog';
import { useRecords } from '@/stores/records';
import { costItem, type CostedItem } from '@core/costing';
import { wasSent, withCurrentRates } from '@core/projects';
import type { Catalog, Item, Project } from '@core/records';

export const NO_ITEMS: readonly Item[] = [];

const cache = new WeakMap<Item, { rates: string; catalog: Catalog; costed: CostedItem }>();

function costAll(items: readonly Item[], project: Project, catalog: Catalog): CostedItem[] {
  const { currency, exchangeRate, labourRatePerHour, markupPct, trimMm } = project;
  const rates = [currency, exchangeRate, labourRatePerHour, markupPct, trimMm].join();
  return items.map((item) => {
    const known = cache.get(item);
    if (known?.rates === rates && known.catalog === catalog) return known.costed;
    const costed = costItem(item, project, catalog);
    cache.set(item, { rates, catalog, costed });
    return costed;
  });
}

/** Null for a project that was sent, or that does not exist. */
export function useCosted(stored: Project | undefined) {
  const profile = useRecords((records) => records.profile);
  const items = useRecords((records) => records.itemsByProject.get(stored?.id ?? '')) ?? NO_ITEMS;
  const catalog = useCatalog((state) => state.catalog);
  return useMemo(() => {
    if (!stored || wasSent(stored)) return null;
    const project = withCurrentRates(stored, profile);
    const costed = costAll(items, project, catalog);
    return { project, items, catalog, costed, estimates: costed.map(({ estimate }) => estimate) };
  }, [stored, profile, items, catalog]);
}

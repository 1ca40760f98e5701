// The total on a project's card, without VAT: derived for a draft, as sent from then on.
import { useMemo } from 'react';

import { canBeSent, totalProject } from '@core/costing';
import { cutListOf } from '@core/cutting';
import type { Project } from '@core/records';

import { useCosted } from './useCosted';
import { useSheetsToBuy } from './useLayouts';

export function useProjectTotal(project: Project) {
  const live = useCosted(project);
  const cutList = useMemo(
    () =>
      live?.project.shareSheets
        ? cutListOf(live.items, live.estimates, live.catalog, live.project)
        : null,
    [live],
  );
  const sheetsToBuy = useSheetsToBuy(cutList);
  return useMemo(() => {
    if (!live) return { totalMinor: project.totalMinor, provisional: false, incomplete: false };
    const estimate = totalProject(live.project, live.costed, live.catalog, { sheetsToBuy });
    const { totalMinor, provisional } = estimate;
    return { totalMinor, provisional, incomplete: !canBeSent(estimate) };
  }, [live, project, sheetsToBuy]);
}

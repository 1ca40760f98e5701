// A cut list's layouts and sheets to buy, computed in the background while the screen wants them.
import { useEffect, useMemo, useState } from 'react';

import { layoutStateOf, requestLayouts, type LayoutState, type Need } from '@/stores/layouts';
import type { CutList } from '@core/cutting';

const NOTHING: LayoutState = { layouts: null, sheetsToBuy: null, progress: 0 };

type Update = { cutList: CutList; state?: LayoutState; error?: unknown };

function useLayoutState(cutList: CutList | null, need: Need): LayoutState {
  const known = useMemo(() => (cutList ? layoutStateOf(cutList, need) : NOTHING), [cutList, need]);
  const [update, setUpdate] = useState<Update | null>(null);

  useEffect(() => {
    if (!cutList || known.progress === 1) return;
    let { sheetsToBuy } = known;
    const onChange = (state: LayoutState) => {
      // The first counts stay the same object, so that progress does not cost the project again.
      sheetsToBuy ??= state.sheetsToBuy;
      if (need === 'layouts' || sheetsToBuy)
        setUpdate({ cutList, state: { ...state, sheetsToBuy } });
    };
    return requestLayouts(cutList, need, onChange, (error) => setUpdate({ cutList, error }));
  }, [cutList, need, known]);

  if (update?.cutList !== cutList) return known;
  if (!update.state) throw update.error;
  return update.state;
}

/** Pass the same `cutList` object until the parts change. Sheets to buy may arrive first. */
export const useLayouts = (cutList: CutList | null) => useLayoutState(cutList, 'layouts');

/** For totals: lays out only what the device has no count for. */
export const useSheetsToBuy = (cutList: CutList | null) =>
  useLayoutState(cutList, 'counts').sheetsToBuy;

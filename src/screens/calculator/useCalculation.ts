// The item being designed, and its estimate after every keystroke.
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCatalog } from '@/stores/catalog';
import { serverNow, useRecords } from '@/stores/records';
import { usualChoices } from '@/stores/usualChoices';
import { estimateProject } from '@core/costing';
import { withHardwareFilled } from '@core/detailing';
import { numberText } from '@core/numbers';
import { withCurrentRates } from '@core/projects';
import { catalogOf } from '@core/records';
import type { Catalog, Item, ItemEstimate, ItemType, Problem, Project } from '@core/records';

import { SIZE_NAMES, textsOf, TYPICAL_SIZES, typedItemSchema, withTyped } from './typedItem';

export interface Calculation {
  item: Item;
  project: Project;
  catalog: Catalog;
  estimate: ItemEstimate;
  problems: Problem[];
  /** The figures are a sent proposal's, which no rate can change. */
  frozen: boolean;
}

export type ChangeItem = (change: (item: Item) => Item) => void;

/** Counts are reset too, since each type has its own. */
const COUNTS_FOLLOWING = {
  bays: null,
  doorsPerBay: null,
  shelvesPerBay: null,
  drawersPerBay: null,
  hangingBays: null,
};

export function useCalculation(stored: Project, start: Item, isNew: boolean) {
  const form = useForm({
    resolver: zodResolver(typedItemSchema),
    defaultValues: textsOf(start),
    mode: 'onChange',
  });
  const texts = useWatch({ control: form.control });
  const [chosen, change] = useState(start);

  // While a field is half typed, the drawing keeps the last sizes that could be read.
  const reading = useMemo(() => typedItemSchema.safeParse(texts), [texts]);
  const [typed, setTyped] = useState(reading.data);
  if (reading.success && reading.data !== typed) setTyped(reading.data);
  const designed = useMemo(() => (typed ? withTyped(chosen, typed) : chosen), [chosen, typed]);
  const dirty = !reading.success || JSON.stringify(designed) !== JSON.stringify(start);

  const profile = useRecords((records) => records.profile);
  const proposal = useRecords((records) => records.proposalByProject.get(stored.id));
  const today = useCatalog((state) => state.catalog);
  const asSent = dirty || isNew ? undefined : proposal?.snapshot;

  const calculation = useMemo((): Calculation => {
    const catalog = asSent ? catalogOf(asSent.materials) : today;
    const project = asSent?.project ?? withCurrentRates({ ...stored, status: 'draft' }, profile);
    const filled = dirty || isNew;
    const item = filled ? withHardwareFilled(designed, catalog, usualChoices().hardware) : designed;
    const alone = estimateProject({ ...project, extras: [], shareSheets: false }, [item], catalog, {
      nowMs: asSent ? undefined : Date.parse(serverNow()),
    });
    const estimate = alone.items[0] as ItemEstimate;
    const problems = [...estimate.problems, ...alone.problems];
    return { item, project, catalog, estimate, problems, frozen: Boolean(asSent) };
  }, [asSent, today, stored, profile, designed, dirty, isNew]);

  const { getFieldState, setValue } = form;
  const changeType = useCallback(
    (type: ItemType) => {
      change((item) => (item.type === type ? item : { ...item, ...COUNTS_FOLLOWING, type }));
      if (type === 'drawer_unit') setValue('drawerHeightMm', '', { shouldValidate: true });
      if (!isNew || SIZE_NAMES.some((size) => getFieldState(size).isTouched)) return;
      for (const size of SIZE_NAMES) {
        setValue(size, numberText(TYPICAL_SIZES[type][size]), { shouldValidate: true });
      }
    },
    [isNew, getFieldState, setValue],
  );

  const unreadable = reading.error?.issues[0]?.message;
  return { control: form.control, calculation, change, changeType, dirty, unreadable };
}

export type ItemControl = ReturnType<typeof useCalculation>['control'];

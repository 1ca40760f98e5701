// Detailing from end to end: sizes in; parts, hardware, hours and problems out.
import type { Catalog, HardwareRow, Item, PartRow, Problem } from '../records';
import { calculatedParts } from './calculatedParts';
import { frameOf } from './frame';
import { hardwareRows, withOfferedSkus, type UsualHardware } from './hardware';
import { needsOf, type Needs } from './needs';
import { partsOf, rowsOver } from './parts';
import { fittingProblems, partProblems, rowLimitProblems, tooSmall } from './problems';

export interface Detail {
  /** Removed rows are left out, and a design that cannot be built has none. */
  parts: PartRow[];
  hardware: HardwareRow[];
  labourHours: number;
  problems: Problem[];
}

export const itemNeeds = (item: Item, catalog: Catalog): Needs =>
  needsOf(item, frameOf(item, catalog), partsOf(item, catalog));

/** Every hardware line, the removed ones included. */
export const hardwareOf = (item: Item, catalog: Catalog) =>
  hardwareRows(item, itemNeeds(item, catalog));

export const withHardwareFilled = (item: Item, catalog: Catalog, usual: UsualHardware = {}) =>
  withOfferedSkus(item, itemNeeds(item, catalog), catalog, usual);

export function detailItem(item: Item, catalog: Catalog, trimMm: number): Detail {
  const frame = frameOf(item, catalog);
  const calculated = calculatedParts(item, frame);
  const message = tooSmall(frame, calculated);
  if (message) {
    return { parts: [], hardware: [], labourHours: 0, problems: [{ code: 'too_small', message }] };
  }
  const rows = rowsOver(calculated, item, catalog);
  const parts = rows.filter((row) => row.qty > 0);
  const needs = needsOf(item, frame, parts);
  const hardware = hardwareRows(item, needs).filter((row) => row.qty > 0);
  return {
    parts,
    hardware,
    labourHours: item.hoursFollowDesign ? needs.labourHours : item.labourHours,
    problems: [
      ...rowLimitProblems(rows),
      ...partProblems(parts, catalog, trimMm),
      ...fittingProblems(item, frame, needs, { parts, hardware }, catalog),
    ],
  };
}

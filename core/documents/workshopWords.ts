// The workshop's wording of rows, hardware and warnings. Nothing here may name a price.
import type { CutRow, SheetGroup } from '../cutting';
import { hardwareCountText } from '../detailing';
import type { Catalog, PartRow, ProblemCode } from '../records';
import type { WorkshopItem } from './workshopJob';

/** The problems that matter at the bench; the others are about money. */
const BENCH_PROBLEMS: readonly ProblemCode[] = [
  'too_small',
  'oversize',
  'long_shelf',
  'wide_door',
  'tight_hanging',
  'no_runner',
  'wrong_runner',
  'check_override',
  'no_edging',
  'no_back',
];

export const warningsOf = ({ estimate }: WorkshopItem) =>
  estimate.problems.flatMap(({ code, message }) => (BENCH_PROBLEMS.includes(code) ? message : []));

export function edgingNameOf(part: PartRow, catalog: Catalog): string {
  if (!part.edges) return '';
  return part.edgingId ? (catalog.get(part.edgingId)?.name ?? part.edgingId) : 'Not chosen';
}

export const rowNoteOf = ({ part, oversize }: Pick<CutRow, 'part' | 'oversize'>) =>
  [oversize && 'Fits no sheet', part.needsCheck && 'Check the typed size']
    .filter(Boolean)
    .join('. ');

/** Counts are for the item's whole quantity, as the rows' are; a note speaks of one piece. */
export const hardwareLinesOf = ({ item, estimate }: WorkshopItem, catalog: Catalog) =>
  estimate.hardware.map((row) => ({
    count: hardwareCountText({ ...row, qty: row.qty * item.qty }),
    product: row.materialId ? (catalog.get(row.materialId)?.name ?? row.materialId) : 'Not chosen',
    note: row.note && (item.qty > 1 ? `Per item: ${row.note}` : row.note),
  }));

/** The rows on one sheet, in the order of the list, each with its number of pieces there. */
export function legendOf(rows: readonly CutRow[], { pieces }: SheetGroup) {
  const counts = new Map<string, number>();
  for (const { row } of pieces) counts.set(row.mark, (counts.get(row.mark) ?? 0) + 1);
  return rows.flatMap((row) => (counts.has(row.mark) ? { row, qty: counts.get(row.mark)! } : []));
}

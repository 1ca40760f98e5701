// A material's layout as the workshop reads it: marked pieces, identical sheets once with a count.
import { sumOf } from '../numbers';
import type { CutRow, MaterialCuts } from './cutList';
import type { CutJob, Placement, Rectangle } from './job';

export interface MarkedPiece extends Placement {
  row: CutRow;
  /** The part's length lies across the sheet. */
  turned: boolean;
}

export interface SheetGroup {
  count: number;
  /** Parts' area as a share of the whole sheet's, rounded to a whole percent. */
  yieldPct: number;
  /** The larger free strip along one side or one end, if it is worth keeping. */
  offcut: Rectangle | null;
  pieces: MarkedPiece[];
}

export interface MaterialLayout {
  groups: SheetGroup[];
  /** Laid out; `toBuy` adds the formula's sheets for what is not. */
  sheets: number;
  toBuy: number;
  yieldPct: number;
}

/** By material id. */
export type Layouts = Record<string, MaterialLayout>;

const SMALLEST_OFFCUT_SIDE_MM = 100;

const areaOf = ({ lengthMm, widthMm }: CutJob['sheet']) => lengthMm * widthMm;
/** Rounded first to micrometres, so that a sum of decimals just under a whole is not cut short. */
const wholeMm = (mm: number) => Math.floor(Math.round(mm * 1000) / 1000);

function yieldPctOf(sheets: Placement[][], job: CutJob): number {
  const usedMm2 = sumOf(sheets, (placed) => sumOf(placed, areaOf));
  return sheets.length ? Math.round((100 * usedMm2) / (sheets.length * areaOf(job.sheet))) : 0;
}

export function offcutOf(placed: Placement[], { sheet, kerfMm, trimMm }: CutJob): Rectangle | null {
  const freeFrom = (x: number, y: number) => ({
    x,
    y,
    lengthMm: wholeMm(sheet.lengthMm - trimMm - x),
    widthMm: wholeMm(sheet.widthMm - trimMm - y),
  });
  const usedX = placed.reduce((most, { x, lengthMm }) => Math.max(most, x + lengthMm), 0);
  const usedY = placed.reduce((most, { y, widthMm }) => Math.max(most, y + widthMm), 0);
  const [side, end] = [freeFrom(trimMm, usedY + kerfMm), freeFrom(usedX + kerfMm, trimMm)].filter(
    ({ lengthMm, widthMm }) => Math.min(lengthMm, widthMm) >= SMALLEST_OFFCUT_SIDE_MM,
  );
  return side && end && areaOf(end) > areaOf(side) ? end : (side ?? null);
}

/** `sheets` is the layout of `cuts.job`. Sheets are identical only if their marks are too. */
export function materialLayoutOf(cuts: MaterialCuts, sheets: Placement[][]): MaterialLayout {
  const rows = cuts.rows.filter((row) => !row.oversize);
  const marked = ({ part, x, y, lengthMm, widthMm }: Placement): MarkedPiece => {
    const row = rows[part]!;
    return { part, x, y, lengthMm, widthMm, row, turned: lengthMm !== row.part.lengthMm };
  };
  const groups = new Map<Placement[], SheetGroup>();
  for (const placed of sheets) {
    const same = groups.get(placed);
    if (same) {
      same.count++;
      continue;
    }
    groups.set(placed, {
      count: 1,
      yieldPct: yieldPctOf([placed], cuts.job),
      offcut: offcutOf(placed, cuts.job),
      pieces: placed.map(marked),
    });
  }
  return {
    groups: Array.from(groups.values()),
    sheets: sheets.length,
    toBuy: sheets.length + cuts.formulaSheets,
    yieldPct: yieldPctOf(sheets, cuts.job),
  };
}

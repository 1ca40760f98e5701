// A project's parts by material, times quantity, each row with the mark that the layout repeats.
import { formulaSheets } from '../costing/sheets';
import { fitsSheet, sheetOf } from '../detailing';
import { sumOf } from '../numbers';
import { itemTitle, LIMITS } from '../records';
import type { Catalog, Item, ItemEstimate, Material, PartRow } from '../records';
import type { CutJob } from './job';
import { layOut } from './layOut';

export interface CutRow {
  /** The item's letter and the row's number in that item, such as `B3`. */
  mark: string;
  itemId: string;
  itemName: string;
  part: PartRow;
  /** The row's quantity times the item's. */
  qty: number;
  /** Fits no sheet, so it is left out of the layout. */
  oversize: boolean;
}

export interface MaterialCuts {
  material: Material;
  rows: CutRow[];
  /** Its parts are the rows that are not oversize, in order; it has none when `pooled`. */
  job: CutJob;
  /** All the rows' pieces. */
  pieces: number;
  /** There are too many pieces to lay out, so their sheets come from the area formula. */
  pooled: boolean;
  /** Sheets for what is not laid out: each oversize piece on its own, and the rest if pooled. */
  formulaSheets: number;
}

export type CutList = MaterialCuts[];
export type SheetsToBuy = Record<string, number>;
export type ListedItem = Pick<Item, 'id' | 'name' | 'type' | 'qty'>;
type Saw = Pick<CutJob, 'kerfMm' | 'trimMm'>;

/** Without I and O, which pencilled beside a number read as 1 and 0. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

function itemLetters(index: number): string {
  const before = index < LETTERS.length ? '' : itemLetters(Math.floor(index / LETTERS.length) - 1);
  return before + LETTERS[index % LETTERS.length];
}

/** Each item that has an estimate, with it. */
export function withEstimates(items: readonly ListedItem[], estimates: readonly ItemEstimate[]) {
  const byItem = new Map(estimates.map((estimate) => [estimate.itemId, estimate]));
  return items.flatMap((item) => {
    const estimate = byItem.get(item.id);
    return estimate ? [{ item, estimate }] : [];
  });
}

const areaOf = ({ part }: CutRow) => part.lengthMm * part.widthMm;

function materialCutsOf(material: Material, rows: CutRow[], saw: Saw): MaterialCuts {
  const fitting = rows.filter((row) => !row.oversize);
  const pooled = sumOf(fitting, (row) => row.qty) > LIMITS.piecesPerLayout;
  const pooledAreaMm2 = pooled ? sumOf(fitting, (row) => row.qty * areaOf(row)) : 0;
  const oversizeSheets = sumOf(rows, (row) =>
    row.oversize ? row.qty * formulaSheets(areaOf(row), material) : 0,
  );
  const parts = (pooled ? [] : fitting).map(({ part: { lengthMm, widthMm }, qty }) => ({
    lengthMm,
    widthMm,
    qty,
    rotate: !material.grained,
  }));
  const sheet = sheetOf(material) ?? { lengthMm: 0, widthMm: 0 };
  return {
    material,
    rows,
    job: { sheet, kerfMm: saw.kerfMm, trimMm: saw.trimMm, parts },
    pieces: sumOf(rows, (row) => row.qty),
    pooled,
    formulaSheets: oversizeSheets + formulaSheets(pooledAreaMm2, material),
  };
}

/**
 * Materials come in order of first use. A row whose material is not in the catalog is left out:
 * its item's estimate already names that as a problem.
 */
export function cutListOf(
  items: readonly ListedItem[],
  estimates: readonly ItemEstimate[],
  catalog: Catalog,
  saw: Saw,
): CutList {
  const rowsByMaterial = new Map<Material, CutRow[]>();
  withEstimates(items, estimates).forEach(({ item, estimate }, itemIndex) => {
    const letters = itemLetters(itemIndex);
    estimate.parts.forEach((part, rowIndex) => {
      const material = catalog.get(part.materialId);
      if (!material) return;
      if (!rowsByMaterial.has(material)) rowsByMaterial.set(material, []);
      rowsByMaterial.get(material)!.push({
        mark: `${letters}${rowIndex + 1}`,
        itemId: item.id,
        itemName: itemTitle(item),
        part,
        qty: part.qty * item.qty,
        oversize: !fitsSheet(part, material, saw.trimMm),
      });
    });
  });
  return Array.from(rowsByMaterial, ([material, rows]) => materialCutsOf(material, rows, saw));
}

/** One item's share of a project's list: the project's marks, with jobs of these rows alone. */
export function cutListOfItem(cutList: CutList, itemId: string): CutList {
  const firstRow = ({ rows }: MaterialCuts) => Number(rows[0]!.mark.replace(/\D/g, ''));
  const share = cutList.flatMap(({ material, rows, job }) => {
    const own = rows.filter((row) => row.itemId === itemId);
    return own.length ? [materialCutsOf(material, own, job)] : [];
  });
  return share.sort((a, b) => firstRow(a) - firstRow(b));
}

/** Sheets to buy by material. Left to itself it lays every job out, which blocks for a while. */
export function sheetsToBuyOf(
  cutList: CutList,
  laidOut = (job: CutJob) => layOut(job).length,
): SheetsToBuy {
  return Object.fromEntries(
    cutList.map((cuts) => [cuts.material.id, laidOut(cuts.job) + cuts.formulaSheets]),
  );
}

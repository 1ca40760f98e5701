// The layout that the search starts from. On jobs of thousands of pieces it decides the result.
import { fillSheet } from './filling';
import { insertPieces } from './insertion';
import {
  isPauseDue,
  KINDS_BETWEEN_PAUSES,
  type Effort,
  type Pausing,
  type Problem,
} from './problem';
import { MOST_OPEN_PILES, pileOf, stockOf, type Pile } from './stock';
import { EMPTY_SHEET, piecesOf, type Strip } from './strips';

/** A piece is offered to this many sheets at a time, and to at most `MOST_BATCHES` such batches. */
const SHEETS_PER_BATCH = 16;
const MOST_BATCHES = 64;
const MOST_FITTING_WORK = 25_000_000;

/** Sheet after sheet, each repeated for as long as the stock allows. */
function* sheetBySheet({ board, kinds }: Problem, effort: Effort): Pausing<Strip[]> {
  const piles: Pile[] = [];
  for (const kind of kinds) {
    piles.push(pileOf(kind, kind.qty, effort));
    if (piles.length % KINDS_BETWEEN_PAUSES === 0) yield;
  }
  const stock = stockOf(piles);
  const sheets: Strip[] = [];
  for (;;) {
    const sheet = yield* fillSheet(stock, board, effort);
    const used = piecesOf(sheet).map((kind) => piles[kind.id]!);
    if (!used.length) return sheets;
    do {
      sheets.push(sheet);
      for (const pile of used) pile.left--;
    } while (used.every((pile) => pile.left >= 0));
    for (const pile of used) pile.left++;
  }
}

/**
 * The widest pieces first, each into a gap on some sheet already begun, starting where the last
 * one went. Null once it needs `toBeat` sheets, or too much work.
 */
function* pieceByPiece(
  { board, kinds }: Problem,
  toBeat: number,
  effort: Effort,
): Pausing<Strip[] | null> {
  const stopAt = effort.spent + MOST_FITTING_WORK;
  const sheets: Strip[] = [];
  const batches: number[][] = [[]];
  let at = 0;
  for (let index = kinds.length - 1; index >= 0; index--) {
    const kind = kinds[index]!;
    let misses = 0;
    for (let left = kind.qty; left > 0;) {
      const placed = insertPieces(sheets, batches[at]!, kind, left, board, effort);
      left -= placed;
      if (!placed && ++misses < Math.min(batches.length, MOST_BATCHES)) {
        at = (at + 1) % batches.length;
      } else if (!placed) {
        if (batches[batches.length - 1]!.length === SHEETS_PER_BATCH) batches.push([]);
        at = batches.length - 1;
        batches[at]!.push(sheets.push(EMPTY_SHEET) - 1);
      }
      if (sheets.length >= toBeat || effort.spent > stopAt) return null;
      if (isPauseDue(effort)) yield;
    }
  }
  return sheets.filter((sheet) => sheet.area > 0);
}

/** Filling sees only so many kinds at once. With more, placing piece by piece may do better. */
export function* firstLayout(problem: Problem, effort: Effort): Pausing<Strip[]> {
  const filled = yield* sheetBySheet(problem, effort);
  if (problem.kinds.length <= MOST_OPEN_PILES) return filled;
  return (yield* pieceByPiece(problem, filled.length, effort)) ?? filled;
}

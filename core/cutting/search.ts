// Ruin and recreate with a goal (Gardeyn and Wauters): get every piece onto a fixed number of sheets.
import { sumOf } from '../numbers/sumOf';
import { refill, reinsert, type Attempt } from './moves';
import type { Board, Effort, Pausing } from './problem';
import { EMPTY_SHEET, piecesOf } from './strips';

const REFILL_CHANCE = 0.15;
/** At first a move may leave this share of a sheet more over; by the end, none. */
const FIRST_TOLERANCE = 0.015;
/**
 * The search goes on to the end while no more is left over than this share of a sheet and this
 * many average pieces. With twice as much it stops halfway, and so on.
 */
const HOPEFUL = { sheets: 0.02, pieces: 1 };

function meanPieceArea({ sheets, leftOver, leftOverArea }: Attempt): number {
  const pieces = leftOver.length + sumOf(sheets, (sheet) => piecesOf(sheet).length);
  return (leftOverArea + sumOf(sheets, (sheet) => sheet.area)) / pieces;
}

/** The attempt with the least left over that `work` finds. Stops early if done, or far from it. */
export function* improve(
  start: Attempt,
  board: Board,
  work: number,
  effort: Effort,
): Pausing<Attempt> {
  const sheetArea = board.length * board.width;
  const everySheet = start.sheets.map((_, index) => index);
  yield;
  const hopefulArea = HOPEFUL.sheets * sheetArea + HOPEFUL.pieces * meanPieceArea(start);
  const startedAt = effort.spent;
  let current = start;
  let best = start;
  while (best.leftOver.length > 0) {
    const used = (effort.spent - startedAt) / work;
    if (used >= 1 || best.leftOverArea * used > hopefulArea) break;
    const tolerance = FIRST_TOLERANCE * (1 - used) * effort.random() * sheetArea;
    const mostLeftOver = current.leftOverArea + tolerance;
    // An empty sheet is filled whole before any piece is moved on its own.
    const next =
      current.sheets[0] === EMPTY_SHEET || effort.random() < REFILL_CHANCE
        ? yield* refill(current, board, effort)
        : yield* reinsert(current, everySheet, mostLeftOver, board, effort);
    effort.spent += 20 + (everySheet.length >> 3);
    if (!next || next.leftOverArea > mostLeftOver) continue;
    current = next;
    if (next.leftOverArea < best.leftOverArea) best = next;
  }
  return best;
}

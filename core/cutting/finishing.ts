// Among layouts with equal sheets: long first cuts, and one large offcut on the last sheet.
import { fillSheet } from './filling';
import { attemptOf } from './moves';
import type { Board, Effort, Kind, Pausing } from './problem';
import { improve } from './search';
import { pilesOf, stockOf } from './stock';
import { EMPTY_SHEET, piecesOf, type Strip } from './strips';

const RIP_TRIALS = 6;
/** An offcut of the sheet's full length wins unless one of its full width is this much larger. */
const LONG_OFFCUT_BONUS = 1.2;
const SQUEEZE_ROUNDS = 5;

/** A lone piece counts: it can be freed by either cut first. */
const startsWithRip = ({ strips }: Strip) => strips.length > 1 || strips[0]!.kind !== null;

/** The same pieces with a first cut along the sheet's length, if a few trials find a way. */
export function* withLongFirstCut(sheet: Strip, board: Board, effort: Effort): Pausing<Strip> {
  if (startsWithRip(sheet)) return sheet;
  const pieces = piecesOf(sheet);
  for (let trial = 0; trial < RIP_TRIALS; trial++) {
    const ripped = yield* fillSheet(stockOf(pilesOf(pieces, effort)), board, effort, true);
    if (piecesOf(ripped).length === pieces.length) return ripped;
  }
  return sheet;
}

/** All the pieces on one sheet, or null if `work` finds no way. */
export function* onOneSheet(
  pieces: Kind[],
  board: Board,
  work: number,
  effort: Effort,
): Pausing<Strip | null> {
  const { sheets, leftOver } = yield* improve(
    attemptOf([EMPTY_SHEET], pieces),
    board,
    work,
    effort,
  );
  return leftOver.length ? null : sheets[0]!;
}

/** Bisects one side of the board for the least of it that still holds the sheet's pieces. */
function* squeezed(
  sheet: Strip,
  side: keyof Board,
  board: Board,
  work: number,
  effort: Effort,
): Pausing<Strip> {
  const usedOf = (strip: Strip) => (side === 'width' ? strip.reach : strip.thick);
  const pieces = piecesOf(sheet);
  let tooLittle = Math.ceil(sheet.area / (side === 'width' ? board.length : board.width)) - 1;
  for (const kind of pieces) {
    tooLittle = Math.max(tooLittle, (kind.turns ? kind.width : kind[side]) - 1);
  }
  let best = sheet;
  for (let round = 0; round < SQUEEZE_ROUNDS && usedOf(best) - tooLittle > 1; round++) {
    const size = Math.floor((tooLittle + usedOf(best)) / 2);
    const smaller = { ...board, [side]: size };
    const tighter = yield* onOneSheet(pieces, smaller, work / SQUEEZE_ROUNDS, effort);
    if (tighter) best = tighter;
    else tooLittle = size;
  }
  return best;
}

/** The same pieces pushed to one side or one end, whichever leaves the better offcut. */
export function* withLargeOffcut(
  sheet: Strip,
  board: Board,
  work: number,
  effort: Effort,
): Pausing<Strip> {
  const narrow = yield* squeezed(sheet, 'width', board, work / 2, effort);
  const short = yield* squeezed(sheet, 'length', board, work / 2, effort);
  const sideOffcut = (board.width - narrow.reach) * board.length;
  const endOffcut = (board.length - short.thick) * board.width;
  return sideOffcut * LONG_OFFCUT_BONUS >= endOffcut ? narrow : short;
}

// The search's two moves. Each takes pieces off a few sheets and lays them again with those left over.
import { fillSheet } from './filling';
import { insertPieces } from './insertion';
import { isPauseDue, type Board, type Effort, type Kind, type Pausing } from './problem';
import { randomBelow } from './random';
import { pilesOf, stockOf, type Pile } from './stock';
import { NO_STRIPS, piecesOf, rewritten, type Strip } from './strips';

/** A fixed number of sheets, and the pieces that found no place on them. */
export interface Attempt {
  sheets: Strip[];
  leftOver: Kind[];
  leftOverArea: number;
}

const MOST_SHEETS_REFILLED = 2;
const MOST_SHEETS_THINNED = 3;
const MOST_STRIPS_TAKEN = 2;
const WHOLE_STRIP_CHANCE = 0.2;
const LINE_CHANCE = 0.5;
const ORDER_NOISE = 0.5;

const byWorth = (a: Pile, b: Pile) => b.worth - a.worth || a.kind.id - b.kind.id;

export function attemptOf(sheets: Strip[], leftOver: Kind[]): Attempt {
  let leftOverArea = 0;
  for (let i = 0; i < leftOver.length; i++) leftOverArea += leftOver[i]!.area;
  return { sheets, leftOver, leftOverArea };
}

/** From one to `most` different indexes, the emptier sheets more often. */
function pickSheets(sheets: Strip[], most: number, { random }: Effort): number[] {
  const picked: number[] = [];
  for (let left = 1 + randomBelow(random, most); left > 0; left--) {
    const one = randomBelow(random, sheets.length);
    const another = randomBelow(random, sheets.length);
    const emptier = sheets[another]!.area < sheets[one]!.area ? another : one;
    if (!picked.includes(emptier)) picked.push(emptier);
  }
  return picked;
}

export function piecesLeftIn(piles: Pile[]): Kind[] {
  const pieces: Kind[] = [];
  for (const { kind, left } of piles) for (let i = 0; i < left; i++) pieces.push(kind);
  return pieces;
}

/** Empties whole sheets and fills them afresh. Strong where many parts share a size. */
export function* refill(from: Attempt, board: Board, effort: Effort): Pausing<Attempt> {
  const sheets = from.sheets.slice();
  const picked = pickSheets(sheets, MOST_SHEETS_REFILLED, effort);
  const pieces = from.leftOver.slice();
  for (const index of picked) piecesOf(sheets[index]!, pieces);
  const piles = pilesOf(pieces, effort);
  const stock = stockOf(piles);
  for (const index of picked) sheets[index] = yield* fillSheet(stock, board, effort);
  return attemptOf(sheets, piecesLeftIn(piles));
}

/** The sheet less one strip or piece, chosen at random; what it held is added to `taken`. */
function thinned(sheet: Strip, taken: Kind[], effort: Effort): Strip {
  if (!sheet.strips.length) return sheet;
  const path: number[] = [];
  let strip = sheet;
  do {
    const index = randomBelow(effort.random, strip.strips.length);
    path.push(index);
    strip = strip.strips[index]!;
  } while (!strip.kind && effort.random() >= WHOLE_STRIP_CHANCE);
  piecesOf(strip, taken);
  effort.spent += 15 + 10 * path.length;
  return rewritten(sheet, { path, depth: path.length - 1, span: 1 }, () => NO_STRIPS);
}

/**
 * Takes a few strips out and puts pieces back one gap at a time, roughly largest first. Strong
 * where sizes all differ. Gives up, with null, once more than `mostLeftOver` area has found no gap.
 */
export function* reinsert(
  from: Attempt,
  everySheet: number[],
  mostLeftOver: number,
  board: Board,
  effort: Effort,
): Pausing<Attempt | null> {
  const { random } = effort;
  const sheets = from.sheets.slice();
  const picked = pickSheets(sheets, MOST_SHEETS_THINNED, effort);
  const pieces = from.leftOver.slice();
  for (const index of picked) {
    for (let left = 1 + randomBelow(random, MOST_STRIPS_TAKEN); left > 0; left--) {
      sheets[index] = thinned(sheets[index]!, pieces, effort);
    }
  }

  const piles = pilesOf(pieces, effort, ORDER_NOISE);
  piles.sort(byWorth);
  effort.spent += 6 * piles.length;
  const inLines = random() < LINE_CHANCE;
  let leftOverArea = 0;
  for (let i = 0; i < piles.length; i++) {
    const pile = piles[i]!;
    // A kind that was left over has already been tried on the sheets that did not change.
    const among = from.leftOver.includes(pile.kind) ? picked : everySheet;
    while (pile.left > 0) {
      const placed = insertPieces(sheets, among, pile.kind, inLines ? pile.left : 1, board, effort);
      if (isPauseDue(effort)) yield;
      if (!placed) break;
      pile.left -= placed;
    }
    leftOverArea += pile.left * pile.kind.area;
    if (leftOverArea > mostLeftOver) return null;
  }
  return { sheets, leftOver: piecesLeftIn(piles), leftOverArea };
}

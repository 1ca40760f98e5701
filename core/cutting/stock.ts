// The pieces still to be laid out, listed in the order in which a sheet is filled from them.
import type { Effort, Kind } from './problem';
import { randomBelow } from './random';

/** How many pieces of one kind are left. */
export interface Pile {
  kind: Kind;
  left: number;
  /** The kind's worth, nudged at random so that no two fills are alike. */
  worth: number;
}

/** A pile's piece as it lies in a strip. */
export interface Shape {
  pile: Pile;
  thick: number;
  reach: number;
  rank: number;
}

/** Strips run along the sheet's length (rips) or across it. */
export const ALONG = 0;
export const ACROSS = 1;
export type Direction = typeof ALONG | typeof ACROSS;

export interface Stock {
  /** The piles in use. Their number is capped, which keeps a fill's cost flat on huge jobs. */
  open: Pile[];
  waiting: Pile[];
  /** For strips in each direction: the open piles' shapes, thickest first, roughly. */
  shapes: [Shape[], Shape[]];
  thinnest: [number, number];
}

export const MOST_OPEN_PILES = 240;
const FEWEST_OPEN_PILES = 180;
const WORTH_NOISE = 0.05;
const RANK_NOISE = 0.02;

export function pileOf(kind: Kind, left: number, effort: Effort, noise = WORTH_NOISE): Pile {
  return { kind, left, worth: kind.worth * (1 + noise * effort.random()) };
}

export function pilesOf(pieces: Kind[], effort: Effort, noise = WORTH_NOISE): Pile[] {
  const piles = new Map<Kind, Pile>();
  for (let i = 0; i < pieces.length; i++) {
    const kind = pieces[i]!;
    const pile = piles.get(kind);
    if (pile) pile.left++;
    else piles.set(kind, pileOf(kind, 1, effort, noise));
  }
  effort.spent += 3 * pieces.length;
  return Array.from(piles.values());
}

export function stockOf(piles: Pile[]): Stock {
  return { open: [], waiting: piles.slice(), shapes: [[], []], thinnest: [0, 0] };
}

/** Ties are broken, so that the order is the same under any engine's sort. */
const byRank = (a: Shape, b: Shape) =>
  b.rank - a.rank || a.pile.kind.id - b.pile.kind.id || a.thick - b.thick;

function shapeOf(pile: Pile, thick: number, reach: number, effort: Effort): Shape {
  return { pile, thick, reach, rank: (pile.worth / reach) * (1 + RANK_NOISE * effort.random()) };
}

function shapesOf(piles: Pile[], direction: Direction, effort: Effort): Shape[] {
  const shapes: Shape[] = [];
  for (const pile of piles) {
    const { length, width, turns } = pile.kind;
    if (turns || direction === ALONG) shapes.push(shapeOf(pile, width, length, effort));
    if (turns || direction === ACROSS) shapes.push(shapeOf(pile, length, width, effort));
  }
  effort.spent += 12 * shapes.length;
  return shapes.sort(byRank);
}

const isLeft = (pile: Pile) => pile.left > 0;
const isShapeLeft = (shape: Shape) => shape.pile.left > 0;

function thinnestOf(shapes: Shape[]): number {
  let thinnest = shapes.length ? shapes[0]!.thick : 0;
  for (let i = 1; i < shapes.length; i++) {
    if (shapes[i]!.thick < thinnest) thinnest = shapes[i]!.thick;
  }
  return thinnest;
}

/** Closes the piles that ran out and opens waiting ones, picked at random for an even mix. */
export function restock(stock: Stock, effort: Effort): void {
  const open = stock.open.filter(isLeft);
  const { waiting, shapes } = stock;
  effort.spent += open.length;
  if (waiting.length && open.length < FEWEST_OPEN_PILES) {
    while (waiting.length && open.length < MOST_OPEN_PILES) {
      const index = randomBelow(effort.random, waiting.length);
      open.push(waiting[index]!);
      waiting[index] = waiting[waiting.length - 1]!;
      waiting.pop();
    }
    stock.shapes = [shapesOf(open, ALONG, effort), shapesOf(open, ACROSS, effort)];
  } else if (open.length < stock.open.length) {
    stock.shapes = [shapes[ALONG].filter(isShapeLeft), shapes[ACROSS].filter(isShapeLeft)];
    effort.spent += shapes[ALONG].length;
  } else {
    return;
  }
  stock.open = open;
  stock.thinnest = [thinnestOf(stock.shapes[ALONG]), thinnestOf(stock.shapes[ACROSS])];
}

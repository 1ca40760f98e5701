// Fills one sheet from a stock: try several strips in each direction, cut off the densest, repeat.
import { isPauseDue, type Board, type Effort, type Pausing } from './problem';
import { ACROSS, ALONG, restock, type Direction, type Pile, type Shape, type Stock } from './stock';
import { crosswise, merged, NO_STRIPS, pieceStrip, rowOf, type Strip } from './strips';

const TRIALS_PER_DIRECTION = 7;
/** On a strip of very many pieces, trials stop early so that a pause is never far off. */
const MOST_TRIAL_WORK = 4_000;
const SKIP_CHANCE = 0.2;
const SHORT_RUN_CHANCE = 0.2;
const THICK_STRIP_BONUS = 0.02;
/** A sheet starts with a cut across only if that strip is this much denser. */
const LONG_FIRST_CUT_BONUS = 1.06;

/** What a strip has drawn from the stock, so that it can be put back after a trial. */
interface Draw {
  stock: Stock;
  effort: Effort;
  piles: Pile[];
  counts: number[];
  size: number;
  worth: number;
}

interface Choice {
  direction: Direction;
  first: Shape;
  /** Takes one fewer of the first piece than would fit, to leave room for another kind. */
  shortRun: boolean;
  density: number;
}

const other = (direction: Direction) => (direction === ALONG ? ACROSS : ALONG);

function putBack(draw: Draw): void {
  while (draw.size > 0) {
    draw.size--;
    draw.piles[draw.size]!.left += draw.counts[draw.size]!;
  }
  draw.worth = 0;
}

/**
 * Fills a strip with `first` and then whatever fits, in stock order. Room beside a thinner piece
 * is filled the same way, crosswise. The strips inside are added to `built`; a trial passes null.
 */
function fillStrip(
  draw: Draw,
  direction: Direction,
  thick: number,
  reach: number,
  first: Shape,
  shortRun: boolean,
  built: Strip[] | null,
): void {
  const shapes = draw.stock.shapes[direction];
  const thinnest = draw.stock.thinnest[direction];
  const crossing = other(direction);
  const shortest = draw.stock.thinnest[crossing];
  let room = reach;
  let next = 0;
  let shape: Shape | undefined = first;
  while (shape) {
    const { pile } = shape;
    if (thick - shape.thick >= thinnest) {
      const inner = built && [];
      const turned = { pile, thick: shape.reach, reach: shape.thick, rank: 0 };
      fillStrip(draw, crossing, shape.reach, thick, turned, false, inner);
      if (inner) built.push(...asStrips(inner));
      room -= shape.reach;
    } else {
      let count = Math.min(pile.left, Math.floor(room / shape.reach));
      if (shortRun && shape === first && count > 1) count--;
      pile.left -= count;
      draw.piles[draw.size] = pile;
      draw.counts[draw.size++] = count;
      draw.worth += count * pile.worth;
      room -= count * shape.reach;
      while (built && count-- > 0) built.push(pieceStrip(pile.kind, shape.reach, shape.thick));
    }
    draw.effort.spent += 5;
    if (room < shortest) break;
    for (shape = shapes[next]; shape; shape = shapes[++next]) {
      if (shape.reach <= room && shape.thick <= thick && shape.pile.left > 0) break;
    }
  }
  draw.effort.spent += next >> 1;
}

/** What `fillStrip` built, as strips of the level above. */
function asStrips(built: Strip[]): readonly Strip[] {
  let ordered = NO_STRIPS;
  // Stock order is nearly order of size, so there are few runs to merge.
  for (let start = 0, end = 1; start < built.length; end++) {
    if (end < built.length && built[end]!.reach <= built[end - 1]!.reach) continue;
    ordered = merged(ordered, built.slice(start, end));
    start = end;
  }
  return crosswise(ordered);
}

/** The densest of a few trial strips off a rest that is `depth` deep and `reach` long. */
function bestStrip(draw: Draw, direction: Direction, depth: number, reach: number): Choice | null {
  const { stock, effort } = draw;
  const shapes = stock.shapes[direction];
  const stopAt = effort.spent + MOST_TRIAL_WORK;
  let best: Choice | null = null;
  let trials = 0;
  for (let i = 0; i < shapes.length && trials < TRIALS_PER_DIRECTION; i++) {
    const first = shapes[i]!;
    if (first.thick > depth || first.reach > reach) continue;
    if (best && effort.random() < SKIP_CHANCE) continue;
    const shortRun = effort.random() < SHORT_RUN_CHANCE;
    fillStrip(draw, direction, first.thick, reach, first, shortRun, null);
    const usedUp = depth - first.thick < stock.thinnest[direction] ? depth : first.thick;
    const bonus = 1 + (THICK_STRIP_BONUS * first.thick) / depth;
    const density = (draw.worth / (usedUp * reach)) * bonus;
    putBack(draw);
    if (!best || density > best.density) best = { direction, first, shortRun, density };
    if (effort.spent > stopAt) break;
    trials++;
  }
  effort.spent += shapes.length >> 2;
  return best;
}

/** Takes the sheet's pieces out of the stock. With `ripFirst`, the first cut runs its length. */
export function* fillSheet(
  stock: Stock,
  board: Board,
  effort: Effort,
  ripFirst = false,
): Pausing<Strip> {
  const draw: Draw = { stock, effort, piles: [], counts: [], size: 0, worth: 0 };
  const cuts: { direction: Direction; strips: readonly Strip[] }[] = [];
  let { length, width } = board;
  for (;;) {
    restock(stock, effort);
    const rip = bestStrip(draw, ALONG, width, length);
    if (!rip) break;
    const cross = ripFirst && !cuts.length ? null : bestStrip(draw, ACROSS, length, width);
    const toBeat = rip.density * (cuts.length ? 1 : LONG_FIRST_CUT_BONUS);
    const { direction, first, shortRun } = cross && cross.density > toBeat ? cross : rip;
    const built: Strip[] = [];
    const reach = direction === ALONG ? length : width;
    fillStrip(draw, direction, first.thick, reach, first, shortRun, built);
    draw.size = draw.worth = 0;
    cuts.push({ direction, strips: asStrips(built) });
    if (direction === ALONG) width -= first.thick;
    else length -= first.thick;
    effort.spent += 20 + 4 * built.length;
    if (isPauseDue(effort)) yield;
  }
  const rips = cuts.reduceRight(
    (rest, { direction, strips }) =>
      direction === ALONG ? merged(strips, rest) : crosswise(merged(strips, crosswise(rest))),
    NO_STRIPS,
  );
  return rowOf(rips);
}

// Puts pieces into the tightest gap of a partly filled sheet, after Fleszar's insertion heuristics.
import type { Board, Effort, Kind } from './problem';
import { crosswise, merged, pieceStrip, rewritten, type Address, type Strip } from './strips';

/** Now and then the best gap is overlooked, so that the search does not repeat itself. */
const BLINK_CHANCE = 0.02;

/** The best gap so far: past the end of the addressed strips. */
interface Hunt extends Address {
  kind: Kind;
  effort: Effort;
  spare: number;
  thick: number;
  reach: number;
  room: number;
}

/** Weighs a gap of `gapThick` × `room` for the piece, lying `thick` × `reach`. */
function isBetterGap(
  hunt: Hunt,
  thick: number,
  reach: number,
  gapThick: number,
  room: number,
  depth: number,
  span: number,
): boolean {
  const spare = Math.min(gapThick - thick, room - reach);
  if (spare >= hunt.spare || hunt.effort.random() < BLINK_CHANCE) return false;
  hunt.spare = spare;
  hunt.thick = thick;
  hunt.reach = reach;
  hunt.room = room;
  hunt.depth = depth;
  hunt.span = span;
  return true;
}

/**
 * Looks in a row whose strips may grow to `mostThick` together and `mostReach` each, for a piece
 * lying `thick` × `reach`. True if it found a better gap, which `hunt` then addresses.
 */
function findGap(
  hunt: Hunt,
  row: Strip,
  mostThick: number,
  mostReach: number,
  thick: number,
  reach: number,
  depth: number,
): boolean {
  const { strips } = row;
  const { area } = hunt.kind;
  const slack = mostThick - row.reach;
  let found = -1;
  let thickFromHere = mostThick;
  // Past all of an inner row's strips is past the row itself, which the level above has tried.
  let reachBefore = depth > 0 ? row.thick : -1;
  for (let i = 0; i < strips.length; i++) {
    const strip = strips[i]!;
    const room = mostReach - strip.reach;
    let gapThick = strip.thick + slack;
    if (thick <= gapThick) {
      if (reach <= room && isBetterGap(hunt, thick, reach, gapThick, room, depth, 1)) found = i;
      const mayHold = strip.kind === null && gapThick * mostReach - strip.area >= area;
      if (mayHold && findGap(hunt, strip, mostReach, gapThick, reach, thick, depth + 1)) found = i;
    } else if (reach <= room && thick <= thickFromHere && strip.reach !== reachBefore) {
      let span = 1;
      while (gapThick < thick) gapThick += strips[i + span++]!.thick;
      if (isBetterGap(hunt, thick, reach, gapThick, room, depth, span)) found = i;
    }
    reachBefore = strip.reach;
    thickFromHere -= strip.thick;
  }
  const startsStrip = depth === 0 && thick <= slack && reach <= mostReach;
  if (startsStrip && isBetterGap(hunt, thick, reach, slack, mostReach, 0, 0)) found = strips.length;
  hunt.effort.spent += strips.length + 1;
  if (found >= 0) hunt.path[depth] = found;
  return found >= 0;
}

/**
 * Puts up to `most` pieces of a kind, in a line, on one of the sheets listed in `among`, and
 * replaces that sheet. Returns how many went in.
 */
export function insertPieces(
  sheets: Strip[],
  among: number[],
  kind: Kind,
  most: number,
  { length, width }: Board,
  effort: Effort,
): number {
  const hunt: Hunt = {
    kind,
    effort,
    path: [],
    depth: 0,
    span: 0,
    spare: length + width,
    thick: 0,
    reach: 0,
    room: 0,
  };
  const fullest = length * width - kind.area;
  let chosen = -1;
  for (let i = 0; i < among.length; i++) {
    const sheet = sheets[among[i]!]!;
    if (sheet.area > fullest) continue;
    if (findGap(hunt, sheet, width, length, kind.width, kind.length, 0)) chosen = among[i]!;
    if (kind.turns && findGap(hunt, sheet, width, length, kind.length, kind.width, 0)) {
      chosen = among[i]!;
    }
  }
  effort.spent += 3 + among.length;
  if (chosen < 0) return 0;

  const count = Math.min(most, Math.floor(hunt.room / hunt.reach));
  const piece = pieceStrip(kind, hunt.reach, hunt.thick);
  const line = [piece];
  while (line.length < count) line.push(piece);
  sheets[chosen] = rewritten(sheets[chosen]!, hunt, (before) =>
    crosswise(merged(crosswise(before), line)),
  );
  effort.spent += 25 + 10 * hunt.depth;
  return count;
}

// A sheet as a tree of strips. Any such tree can be cut by through cuts.
//
// A strip is one piece, or a row of smaller strips that lie across it. `thick` is a strip's extent
// across the cuts that free it, and `reach` its extent along them, so the two swap axes at each
// level. A sheet is the root: its own strips lie along the sheet's length.
//
// Strips hold sizes and no positions. Spare room therefore belongs to no strip, and whichever
// needs it may grow into it. They are never changed, so undoing a move costs nothing.
import type { Kind } from './problem';

export interface Strip {
  readonly thick: number;
  readonly reach: number;
  /** Of the pieces inside. */
  readonly area: number;
  readonly kind: Kind | null;
  /** Longest reach first. */
  readonly strips: readonly Strip[];
}

export const NO_STRIPS: readonly Strip[] = [];

export function pieceStrip(kind: Kind, thick: number, reach: number): Strip {
  return { thick, reach, area: kind.area, kind, strips: NO_STRIPS };
}

export function rowOf(strips: readonly Strip[]): Strip {
  let reach = 0;
  let area = 0;
  for (let i = 0; i < strips.length; i++) {
    reach += strips[i]!.thick;
    area += strips[i]!.area;
  }
  return { thick: strips.length ? strips[0]!.reach : 0, reach, area, kind: null, strips };
}

export const EMPTY_SHEET = rowOf(NO_STRIPS);

/** The same pieces as strips of the level above, or below. A lone strip needs no cut of its own. */
export function crosswise(strips: readonly Strip[]): readonly Strip[] {
  if (strips.length > 1) return [rowOf(strips)];
  const only = strips[0];
  if (!only) return NO_STRIPS;
  return only.kind ? [pieceStrip(only.kind, only.reach, only.thick)] : only.strips;
}

/** Both lists in order of reach, leaving out `span` of the first list's strips from `from` on. */
export function merged(
  strips: readonly Strip[],
  added: readonly Strip[],
  from = 0,
  span = 0,
): readonly Strip[] {
  const result: Strip[] = [];
  let next = 0;
  for (let i = 0; i < strips.length; i++) {
    if (i >= from && i < from + span) continue;
    const strip = strips[i]!;
    while (next < added.length && added[next]!.reach > strip.reach) result.push(added[next++]!);
    result.push(strip);
  }
  while (next < added.length) result.push(added[next++]!);
  return result;
}

/** Some neighbouring strips: the index at each level down to `depth`, and how many from there. */
export interface Address {
  path: number[];
  depth: number;
  span: number;
}

type Change = (strips: readonly Strip[]) => readonly Strip[];

function rewrite(
  strips: readonly Strip[],
  level: number,
  address: Address,
  change: Change,
): readonly Strip[] {
  const { path, depth, span } = address;
  const at = path[level]!;
  return level === depth
    ? merged(strips, change(strips.slice(at, at + span)), at, span)
    : merged(strips, crosswise(rewrite(strips[at]!.strips, level + 1, address, change)), at, 1);
}

/** The sheet with the addressed strips replaced by what `change` makes of them. */
export function rewritten(sheet: Strip, address: Address, change: Change): Strip {
  return rowOf(rewrite(sheet.strips, 0, address, change));
}

/** Adds the strip's pieces to `pieces`, and returns that list. */
export function piecesOf(strip: Strip, pieces: Kind[] = []): Kind[] {
  if (strip.kind) pieces.push(strip.kind);
  else for (let i = 0; i < strip.strips.length; i++) piecesOf(strip.strips[i]!, pieces);
  return pieces;
}

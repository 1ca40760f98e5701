// A job restated for the search: whole numbers, the kerf built into every size, equal parts merged.
import type { CutJob, CutPart } from './job';
import { seededRandom, type Random } from './random';

/** Parts that are the same to the saw. Each size includes one kerf. */
export interface Kind {
  id: number;
  length: number;
  width: number;
  area: number;
  turns: boolean;
  /** A little more than its share of area, because large pieces are the hard ones to place. */
  worth: number;
  qty: number;
}

/** The trimmed sheet plus one kerf, since no cut follows the last piece. */
export interface Board {
  length: number;
  width: number;
}

export interface Problem {
  board: Board;
  /** In an order that does not depend on the order of the job's parts. */
  kinds: Kind[];
  /** For each kind, the indexes of the parts it stands for. */
  parts: number[][];
  unitsPerMm: number;
  kerf: number;
  trim: number;
}

/** The search's only source of chance, and its measure of time. */
export interface Effort {
  random: Random;
  /** Work done so far, in rough units of one comparison of sizes. */
  spent: number;
  pauseAt: number;
}

/** A computation that pauses often enough for a screen to stay alive. */
export type Pausing<Result> = Generator<void, Result, void>;

const SEED = 1;
const WORK_BETWEEN_PAUSES = 4_000;
export const KINDS_BETWEEN_PAUSES = 1_000;
const FINEST_UNITS_PER_MM = 1000;
const FLOAT_NOISE = 1e-6;

export const newEffort = (): Effort => ({ random: seededRandom(SEED), spent: 0, pauseAt: 0 });

export function isPauseDue(effort: Effort): boolean {
  if (effort.spent < effort.pauseAt) return false;
  effort.pauseAt = effort.spent + WORK_BETWEEN_PAUSES;
  return true;
}

export const fitsBoard = (length: number, width: number, board: Board) =>
  length <= board.length && width <= board.width;

/** The coarsest decimal unit in which every size is whole. Small integers are the fast ones. */
function unitsPerMmOf({ sheet, kerfMm, trimMm, parts }: CutJob): number {
  let units = 1;
  const refine = (mm: number) => {
    while (
      units < FINEST_UNITS_PER_MM &&
      Math.abs(mm * units - Math.round(mm * units)) > FLOAT_NOISE
    ) {
      units *= 10;
    }
  };
  [sheet.lengthMm, sheet.widthMm, kerfMm, trimMm].forEach(refine);
  for (const part of parts) {
    refine(part.lengthMm);
    refine(part.widthMm);
  }
  return units;
}

/** area ^ (17 / 16). Engines agree on every bit of a square root, but not of Math.pow. */
const worthOf = (area: number) => area * Math.sqrt(Math.sqrt(Math.sqrt(Math.sqrt(area))));

function fitsNoSheet(job: CutJob, part: CutPart, index: number): RangeError {
  const { sheet, trimMm } = job;
  return new RangeError(
    `Part ${index} (${part.lengthMm} × ${part.widthMm} mm${part.rotate ? '' : ', grain fixed'}) ` +
      `fits no ${sheet.lengthMm} × ${sheet.widthMm} mm sheet with a ${trimMm} mm trim.`,
  );
}

/** Throws a RangeError for a part that fits no sheet. */
export function* problemOf(job: CutJob, effort: Effort): Pausing<Problem> {
  const unitsPerMm = unitsPerMmOf(job);
  const up = (mm: number) => Math.max(0, Math.ceil(mm * unitsPerMm - FLOAT_NOISE));
  const down = (mm: number) => Math.floor(mm * unitsPerMm + FLOAT_NOISE);
  const kerf = up(job.kerfMm);
  const trim = up(job.trimMm);
  const board = {
    length: down(job.sheet.lengthMm) - 2 * trim + kerf,
    width: down(job.sheet.widthMm) - 2 * trim + kerf,
  };

  const bySize = new Map<number, { kind: Kind; parts: number[] }>();
  for (const [index, part] of job.parts.entries()) {
    if (part.qty === 0) continue;
    const along = up(part.lengthMm) + kerf;
    const across = up(part.widthMm) + kerf;
    const straight = fitsBoard(along, across, board);
    const turned = part.rotate && fitsBoard(across, along, board);
    if (!straight && !turned) throw fitsNoSheet(job, part, index);
    const swap = turned && (!straight || across > along);
    const length = swap ? across : along;
    const width = swap ? along : across;
    const turns = straight && turned && length !== width;
    const key = 2 * (width * (board.length + 1) + length) + Number(turns);
    const same = bySize.get(key);
    if (same) {
      same.kind.qty += part.qty;
      same.parts.push(index);
    } else {
      const area = length * width;
      const kind = { id: 0, length, width, area, turns, worth: worthOf(area), qty: part.qty };
      bySize.set(key, { kind, parts: [index] });
    }
    effort.spent += 20;
    if (isPauseDue(effort)) yield;
  }

  // Not Float64Array.from: given an iterator, Hermes makes an empty array of it.
  const keys = new Float64Array(Array.from(bySize.keys())).sort();
  yield;
  const kinds: Kind[] = [];
  const parts: number[][] = [];
  for (const key of keys) {
    const entry = bySize.get(key)!;
    entry.kind.id = kinds.length;
    kinds.push(entry.kind);
    parts.push(entry.parts);
    if (kinds.length % KINDS_BETWEEN_PAUSES === 0) yield;
  }
  return { board, kinds, parts, unitsPerMm, kerf, trim };
}

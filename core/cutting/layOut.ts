// Lays a job out on as few sheets as a fixed amount of work can find. docs/cutting.md has the method.
import { sumOf } from '../numbers/sumOf';
import { LIMITS } from '../records/limits';
import { fewestSheets } from './bound';
import { onOneSheet, withLargeOffcut, withLongFirstCut } from './finishing';
import { firstLayout } from './firstLayout';
import type { CutJob, Placement } from './job';
import { attemptOf } from './moves';
import { placementsOf } from './placements';
import {
  newEffort,
  problemOf,
  type Board,
  type Effort,
  type Pausing,
  type Problem,
} from './problem';
import { improve } from './search';
import { piecesOf, type Strip } from './strips';

/** Raise it with any change that alters a layout: devices then forget the counts they remember. */
export const LAYOUT_VERSION = 1;

const WORK_PER_PIECE = 60_000;
const MOST_WORK = 12_000_000;
/** Shares of the work: for emptying the last sheet when no sheet can be saved, and squeezing it. */
const EMPTYING_SHARE = 0.03;
const SQUEEZING_SHARE = 0.015;
/** About what filling and placing cost; it only steadies the progress shown. */
const FILLING_WORK_PER_PIECE = 1_000;

/** Moves the emptiest sheet to the end. */
function emptiestLast(sheets: Strip[]): Strip[] {
  const emptiest = sheets.reduce((at, { area }, i) => (area <= sheets[at]!.area ? i : at), 0);
  return [...sheets.filter((_, index) => index !== emptiest), sheets[emptiest]!];
}

/** Tries again and again to do without the emptiest sheet. Failing that leaves it emptier. */
function* withFewerSheets(
  start: Strip[],
  problem: Problem,
  work: number,
  effort: Effort,
): Pausing<Strip[]> {
  const { board } = problem;
  const fewest = yield* fewestSheets(problem, effort);
  const stopAt = effort.spent + work;
  let sheets = emptiestLast(start);
  while (sheets.length > 1) {
    const goal = attemptOf(sheets.slice(0, -1), piecesOf(sheets[sheets.length - 1]!));
    const share = Math.max(
      sheets.length > fewest ? stopAt - effort.spent : 0,
      work * EMPTYING_SHARE,
    );
    const best = yield* improve(goal, board, share, effort);
    const used = best.sheets.filter((sheet) => sheet.area > 0);
    if (best.leftOver.length) {
      const last = yield* onOneSheet(best.leftOver, board, work * SQUEEZING_SHARE, effort);
      return last ? emptiestLast([...used, last]) : sheets;
    }
    sheets = emptiestLast(used);
    if (effort.spent > stopAt + work * EMPTYING_SHARE) break;
  }
  return sheets;
}

function* finished(sheets: Strip[], board: Board, work: number, effort: Effort): Pausing<Strip[]> {
  const ripped = new Map<Strip, Strip>();
  const result: Strip[] = [];
  const stopAt = effort.spent + work;
  for (const sheet of sheets.slice(0, -1)) {
    if (!ripped.has(sheet) && effort.spent < stopAt) {
      ripped.set(sheet, yield* withLongFirstCut(sheet, board, effort));
    }
    result.push(ripped.get(sheet) ?? sheet);
  }
  const last = sheets[sheets.length - 1]!;
  result.push(yield* withLargeOffcut(last, board, work * SQUEEZING_SHARE, effort));
  return result;
}

function* solve(job: CutJob, work: number, effort: Effort): Pausing<Placement[][]> {
  const problem = yield* problemOf(job, effort);
  if (!problem.kinds.length) return [];
  const first = yield* firstLayout(problem, effort);
  const fewer = yield* withFewerSheets(first, problem, work, effort);
  const sheets = yield* finished(fewer, problem.board, work, effort);
  return yield* placementsOf(sheets, job, problem, effort);
}

export const pieceCountOf = (job: CutJob) => sumOf(job.parts, (part) => part.qty);

/**
 * `layOut` in short steps, yielding its progress from 0 to 1. The result does not depend on how
 * the steps are spread over time.
 */
export function* layOutInSteps(job: CutJob): Generator<number, Placement[][], void> {
  const pieces = pieceCountOf(job);
  if (pieces > LIMITS.piecesPerLayout) {
    throw new RangeError(`A layout takes at most ${LIMITS.piecesPerLayout} pieces, not ${pieces}.`);
  }
  const work = Math.min(pieces * WORK_PER_PIECE, MOST_WORK);
  const expected = work + pieces * FILLING_WORK_PER_PIECE + 1;
  const effort = newEffort();
  const steps = solve(job, work, effort);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield Math.min(effort.spent / expected, 0.99);
  }
}

/**
 * The job's sheets, the emptiest last; identical ones are the same list. Throws a RangeError for a
 * part that fits no sheet, or for more pieces than the limit.
 */
export function layOut(job: CutJob): Placement[][] {
  const steps = layOutInSteps(job);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

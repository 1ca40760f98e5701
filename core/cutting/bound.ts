// A number of sheets that no layout can beat, so that the search knows when to stop.
//
// It is the area bound after rescaling sizes with Fekete and Schepers's dual feasible functions:
// sizes that fit side by side still add up to at most 1, while awkward ones count for more.
import { sumOf } from '../numbers/sumOf';
import { isPauseDue, type Effort, type Kind, type Pausing, type Problem } from './problem';

type Rescale = (size: number, whole: number) => number;

const FLOAT_NOISE = 1e-7;
/** With more kinds than this the rescaled bounds cost more than they save. */
const MOST_KINDS_RESCALED = 300;

const plain: Rescale = (size, whole) => size / whole;

/** Counts in whole steps of 1 / `steps`: over a third of the side is as bad as half of it. */
const stepped =
  (steps: number): Rescale =>
  (size, whole) =>
    (size * (steps + 1)) % whole === 0
      ? size / whole
      : Math.floor((size * (steps + 1)) / whole) / steps;

/** Ignores sizes under `tenths` of the side, and counts those that leave less as all of it. */
const withoutSmall =
  (tenths: number): Rescale =>
  (size, whole) => {
    if (size * 10 < whole * tenths) return 0;
    return (whole - size) * 10 < whole * tenths ? 1 : size / whole;
  };

const RESCALES = [plain, ...[1, 2, 3, 4].flatMap((n) => [stepped(n), withoutSmall(n)])];

export function* fewestSheets({ board, kinds }: Problem, effort: Effort): Pausing<number> {
  if (kinds.length > MOST_KINDS_RESCALED) {
    return Math.ceil(sumOf(kinds, (kind) => kind.qty * kind.area) / (board.length * board.width));
  }
  const sharesOf = (whole: number, straight: (kind: Kind) => number, turned: typeof straight) =>
    RESCALES.map((rescale) => ({
      straight: kinds.map((kind) => rescale(straight(kind), whole)),
      turned: kinds.map((kind) => rescale((kind.turns ? turned : straight)(kind), whole)),
    }));
  const lengthOf = (kind: Kind) => kind.length;
  const widthOf = (kind: Kind) => kind.width;
  const alongShares = sharesOf(board.length, lengthOf, widthOf);
  yield;
  const acrossShares = sharesOf(board.width, widthOf, lengthOf);

  let most = 0;
  for (const along of alongShares) {
    for (const across of acrossShares) {
      let sheets = 0;
      for (let i = 0; i < kinds.length; i++) {
        const straight = along.straight[i]! * across.straight[i]!;
        sheets += kinds[i]!.qty * Math.min(straight, along.turned[i]! * across.turned[i]!);
      }
      most = Math.max(most, sheets);
      effort.spent += kinds.length;
      if (isPauseDue(effort)) yield;
    }
  }
  return Math.ceil(most - FLOAT_NOISE);
}

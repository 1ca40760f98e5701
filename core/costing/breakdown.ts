// Exact costs, and the whole amounts that are shown for them.
import { percent, roundHalfUp, roundToTotal, sumExact, type Exact } from '../money';
import type { Breakdown } from '../records';

export interface Costs {
  sheets: Exact;
  edging: Exact;
  hardware: Exact;
  labour: Exact;
}

export const mapCosts = (figure: (kind: keyof Costs) => Exact): Costs => ({
  sheets: figure('sheets'),
  edging: figure('edging'),
  hardware: figure('hardware'),
  labour: figure('labour'),
});

export const costSum = (costs: Costs) => sumExact(Object.values(costs));

/** The total is rounded once, and the lines are made to add up to it. */
export function breakdownOf(costs: Costs, markupPct: number): Breakdown {
  const cost = costSum(costs);
  const markup = cost.mul(percent(markupPct));
  const totalMinor = roundHalfUp(cost.add(markup));
  const [sheetsMinor = 0, edgingMinor = 0, hardwareMinor = 0, labourMinor = 0, markupMinor = 0] =
    roundToTotal([costs.sheets, costs.edging, costs.hardware, costs.labour, markup], totalMinor);
  const costMinor = totalMinor - markupMinor;
  return {
    sheetsMinor,
    edgingMinor,
    hardwareMinor,
    labourMinor,
    costMinor,
    markupMinor,
    totalMinor,
  };
}

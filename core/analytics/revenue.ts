// What finished projects earned, without VAT, one currency at a time.
import { sumOf } from '../numbers';
import type { Project } from '../records';
import { isWithin, periodBefore, stepsOf, type Period, type Span } from './periods';

export interface Revenue {
  currency: string;
  totalMinor: number;
  projectCount: number;
  /** The total of the period before. */
  previousMinor: number;
  steps: { label: string; totalMinor: number }[];
}

const doneWithin = (projects: readonly Project[], span: Span) =>
  projects.filter(
    ({ status, doneAt }) => status === 'done' && doneAt && isWithin(span, Date.parse(doneAt)),
  );

const totalOf = (projects: readonly Project[]) => sumOf(projects, ({ totalMinor }) => totalMinor);

/** One entry for each currency earned, the maker's own first; that one alone if none was. */
export function revenueOf(
  projects: readonly Project[],
  period: Period,
  ownCurrency: string,
): Revenue[] {
  const done = doneWithin(projects, period);
  const doneBefore = doneWithin(projects, periodBefore(period));
  const currencies = [...new Set(done.map(({ currency }) => currency))].sort(
    (a, b) => Number(b === ownCurrency) - Number(a === ownCurrency) || a.localeCompare(b),
  );
  return (currencies.length > 0 ? currencies : [ownCurrency]).map((currency) => {
    const inCurrency = (project: Project) => project.currency === currency;
    const earned = done.filter(inCurrency);
    return {
      currency,
      totalMinor: totalOf(earned),
      projectCount: earned.length,
      previousMinor: totalOf(doneBefore.filter(inCurrency)),
      steps: stepsOf(period).map((step) => ({
        label: step.label,
        totalMinor: totalOf(doneWithin(earned, step)),
      })),
    };
  });
}

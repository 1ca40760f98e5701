// Prices a file's jobs with the app's core, and lays each answer out as docs/rules.md describes.
import { allProblems, blocksSend, costItem, totalProject, type CostedItem } from '@core/costing';
import { cutListOf, sheetsToBuyOf } from '@core/cutting';
import { itemNeeds } from '@core/detailing';
import { PROBLEM_EFFECTS, type Catalog, type Problem, type ProblemCode } from '@core/records';

import { estimateJobsOf, type Blocked, type EstimateJob } from './estimateJobs';

/** Warnings about the construction, in alphabetical order. */
const WARNINGS: ProblemCode[] = [
  'long_shelf',
  'no_edging',
  'no_runner',
  'oversize',
  'tight_hanging',
  'wide_door',
];

function itemAnswer({ item, estimate }: CostedItem, catalog: Catalog) {
  const { hardware, runnerLengthMm, railLengthsMm, labourHours } = itemNeeds(item, catalog);
  return {
    parts: estimate.parts.map((row) => {
      const { lengthMm, widthMm, qty, materialId, edges, thicknessMm } = row;
      const key = row.added ? 'added' : row.key;
      return { key, lengthMm, widthMm, qty, materialId, edges, thicknessMm };
    }),
    sheets: Object.fromEntries(estimate.boards.map((board) => [board.materialId, board.sheets])),
    edgingMm: Object.fromEntries(estimate.edging.map((tape) => [tape.materialId, tape.lengthMm])),
    suggested: {
      hinges: hardware.hinge,
      handles: hardware.handle,
      shelfSupports: hardware.shelf_support,
      runnerPairs: hardware.runner,
      runnerLengthMm,
      railLengthsMm,
      labourHours,
    },
    problems: WARNINGS.filter((code) => estimate.problems.some((found) => found.code === code)),
    costMinor: estimate.costMinor,
  };
}

/** What stops an item being saved comes first, since the figures after it mean nothing. */
function blockerOf(problems: Problem[]): Blocked | null {
  const blocker =
    problems.find(({ code }) => PROBLEM_EFFECTS[code] === 'blocks_save') ??
    problems.find((problem) => blocksSend(problem) && problem.code !== 'discount_too_large') ??
    problems.find(blocksSend);
  if (!blocker) return null;
  const { code, message } = blocker;
  return { blocked: code === 'discount_too_large' ? 'out_of_range' : code, message };
}

function answerOf({ pricing, items }: EstimateJob, catalog: Catalog) {
  const costed = items.map((item) => costItem(item, pricing, catalog));
  const estimates = costed.map(({ estimate }) => estimate);
  const sheetsToBuy = pricing.shareSheets
    ? sheetsToBuyOf(cutListOf(items, estimates, catalog, pricing))
    : undefined;
  const project = totalProject(pricing, costed, catalog, { sheetsToBuy });
  return (
    blockerOf(allProblems(project, items)) ?? {
      items: costed.map((one) => itemAnswer(one, catalog)),
      sheetsToBuy,
      lineAmountsMinor: project.lineAmountsMinor,
      totalMinor: project.totalMinor,
      vatMinor: project.vatMinor,
    }
  );
}

export function estimateAnswers(json: unknown) {
  const { catalog, jobs } = estimateJobsOf(json);
  return jobs.map((job) => ('blocked' in job ? job : answerOf(job, catalog)));
}

// What must hold of a snapshot before its total becomes binding.
import { isDeepStrictEqual } from 'node:util';
import { percent, roundHalfUp } from '@core/money';
import { sumOf } from '@core/numbers';
import { minorField, PRICED_FIELDS, PROBLEM_EFFECTS } from '@core/records';
import type { Item, Project, ProposalRequest, Snapshot } from '@core/records';
import { invalid, Refusal } from '../../http/errors';

/** A draft follows the profile's rates, so these may differ from the project's stored ones. */
const FOLLOWED_RATES: readonly string[] = ['labourRatePerHour', 'exchangeRate'];

export function checkConsistent({ projectId, number, validUntil, snapshot }: ProposalRequest) {
  const differs = (field: string) => invalid(`${field} differs from the snapshot's.`, field);
  if (projectId !== snapshot.project.id) throw differs('projectId');
  if (number !== snapshot.number) throw differs('number');
  if (validUntil !== snapshot.validUntil) throw differs('validUntil');

  const refuse = (code: string, message: string) =>
    new Refusal(422, code, message, { field: 'snapshot.estimate' });
  const { provisional, problems, items } = snapshot.estimate;
  if (provisional) throw refuse('provisional_total', 'The total waits for the cutting layout.');
  const blocker = [problems, ...items.map((item) => item.problems)]
    .flat()
    .find(({ code }) => PROBLEM_EFFECTS[code].startsWith('blocks_'));
  if (blocker) throw refuse('blocked_estimate', blocker.message);
  if (!addsUp(snapshot))
    throw refuse('wrong_total', "The proposal's lines do not add up to its total.");
}

function addsUp({ project, items, estimate }: Snapshot): boolean {
  const { lineAmountsMinor, breakdown, totalMinor, vatMinor, grossMinor } = estimate;
  const linesMinor = sumOf(lineAmountsMinor, (amount) => amount);
  return (
    lineAmountsMinor.length === items.length &&
    isDeepStrictEqual(
      estimate.items.map(({ itemId }) => itemId),
      items.map(({ id }) => id),
    ) &&
    linesMinor === breakdown.totalMinor &&
    totalMinor === linesMinor + sumOf(project.extras, (extra) => extra.amountMinor) &&
    minorField.safeParse(totalMinor).success &&
    vatMinor === roundHalfUp(percent(project.vatPct).mul(totalMinor)) &&
    grossMinor === totalMinor + vatMinor
  );
}

export const staleProposal = (message: string, field?: string) =>
  new Refusal(409, 'stale_proposal', message, { field });

/** The snapshot must have been priced from exactly the records that are stored. */
export function checkCurrent(snapshot: Snapshot, project: Project, items: Item[]): void {
  const stamps = (list: Item[]) => list.map(({ id, updatedAt }) => `${id} ${updatedAt}`).sort();
  const isCurrent =
    snapshot.project.updatedAt === project.updatedAt &&
    isDeepStrictEqual(stamps(snapshot.items), stamps(items)) &&
    PRICED_FIELDS.every(
      (key) =>
        FOLLOWED_RATES.includes(key) || isDeepStrictEqual(snapshot.project[key], project[key]),
    );
  if (!isCurrent) {
    throw staleProposal(
      'The project changed while the proposal was made. Check it and send again.',
    );
  }
}

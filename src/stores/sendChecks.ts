// What stops a proposal from being sent, and the one question that Send may ask.
import { allProblems, blocksSend } from '@core/costing';
import { formatMoney } from '@core/money';
import { PROBLEM_EFFECTS, type Snapshot } from '@core/records';

import type { Question } from './prompts';

/** A dialog holds this many lines; the screen behind it lists them all. */
const MOST_LISTED = 5;

/** Why the proposal cannot go out as it is, if there is a reason. */
export function obstacleTo({ items, estimate, issuedOn, validUntil }: Snapshot): string | null {
  if (items.length === 0) return 'Add an item before you send the proposal.';
  const blocker = allProblems(estimate, items).find(blocksSend);
  if (blocker) return blocker.message;
  return validUntil < issuedOn ? 'The validity date has passed. Choose a later one.' : null;
}

/** A moved total and what is not priced share one dialog, so Send never asks twice. */
export function questionBefore(snapshot: Snapshot, shownMinor: number): Question | null {
  const { estimate, items, project } = snapshot;
  const money = (minor: number) => formatMoney(minor, project.currency);
  const total = money(estimate.grossMinor);
  const moved = estimate.grossMinor !== shownMinor;
  const unpriced = allProblems(estimate, items)
    .filter(({ code }) => PROBLEM_EFFECTS[code] === 'not_priced')
    .map(({ message }) => `• ${message}`);
  if (!moved && unpriced.length === 0) return null;

  const listed = unpriced.slice(0, MOST_LISTED);
  if (unpriced.length > MOST_LISTED) listed.push(`• and ${unpriced.length - MOST_LISTED} more`);
  const paragraphs = [
    moved && `It was ${money(shownMinor)}. With the latest prices and changes it is ${total}.`,
    listed.length > 0 && ['Not priced, so not in the total:', ...listed].join('\n'),
  ];
  return {
    title: moved ? 'The total has changed' : 'Send without these?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirm: `Send for ${total}`,
    cancel: 'Not yet',
  };
}

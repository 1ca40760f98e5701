// How many sheets recent cutting jobs took, kept on the device so that totals survive a restart.
import { v5 as nameBasedUuid } from 'uuid';

import { LAYOUT_VERSION, type CutJob } from '@core/cutting';

import { accountValue } from './records';

/** Oldest first. */
type Counts = Record<string, number>;

const STORED_AS = 'sheetCounts';
const MOST_COUNTS = 1000;
const KEY_NAMESPACE = '6f1d3c0e-52b7-4a89-9d44-0c7b8e21a5f3';

const keys = new WeakMap<CutJob, string>();

/** A digest of everything that decides the job's layout. Names and prices are no part of it. */
export function jobKeyOf(job: CutJob): string {
  if (!keys.has(job)) {
    const { sheet, kerfMm, trimMm } = job;
    const parts = job.parts.map((part) => [part.lengthMm, part.widthMm, part.qty, +part.rotate]);
    const text = [LAYOUT_VERSION, sheet.lengthMm, sheet.widthMm, kerfMm, trimMm, parts].join();
    keys.set(job, nameBasedUuid(text, KEY_NAMESPACE));
  }
  return keys.get(job)!;
}

export const rememberedCount = (key: string) => accountValue.get<Counts>(STORED_AS)?.[key];

let writing = Promise.resolve();

export function rememberCount(key: string, sheets: number): void {
  const write = async () => {
    if (rememberedCount(key) === sheets) return;
    const kept = Object.entries(accountValue.get<Counts>(STORED_AS) ?? {}).slice(1 - MOST_COUNTS);
    await accountValue.set(STORED_AS, Object.fromEntries([...kept, [key, sheets]]));
  };
  // A count that cannot be stored (no room, or signed out meanwhile) is just computed again.
  writing = writing.then(write).catch(() => {});
}

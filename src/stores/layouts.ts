// Cutting layouts: computed in slices, one at a time, while someone waits for them, and then kept.
import {
  layOutInSteps,
  materialLayoutOf,
  pieceCountOf,
  sheetsToBuyOf,
  type CutJob,
  type CutList,
  type Layouts,
  type Placement,
  type SheetsToBuy,
} from '@core/cutting';
import { sumOf } from '@core/numbers';

import { jobKeyOf, rememberCount, rememberedCount } from './sheetCounts';

type Sheets = Placement[][];

/** A card needs only counts, which the device may remember; a drawing needs the layouts. */
export type Need = 'counts' | 'layouts';

export interface LayoutState {
  layouts: Layouts | null;
  sheetsToBuy: SheetsToBuy | null;
  /** From 0 to 1. */
  progress: number;
}

interface Request {
  need: Need;
  /** Held here as well as in the cache, so that a project too large for the cache still finishes. */
  done: Map<string, Sheets>;
  onChange: (state: LayoutState) => void;
  onError: (error: unknown) => void;
  cutList: CutList;
}

const SLICE_MS = 12;
const PROGRESS_EVERY_MS = 200;
const MOST_CACHED_PIECES = 30_000;

/** Oldest use first. */
const cache = new Map<string, { sheets: Sheets; pieces: number }>();
const requests = new Set<Request>();
let running: { key: string; steps: ReturnType<typeof layOutInSteps>; progress: number } | null =
  null;
let timer: ReturnType<typeof setTimeout> | null = null;
let reportedAt = 0;

function keep(key: string, sheets: Sheets): void {
  cache.delete(key);
  cache.set(key, { sheets, pieces: sumOf(sheets, (sheet) => sheet.length) });
  let pieces = sumOf([...cache.values()], (entry) => entry.pieces);
  for (const [oldKey, old] of cache) {
    if (pieces <= MOST_CACHED_PIECES) break;
    cache.delete(oldKey);
    pieces -= old.pieces;
  }
}

type Known = Pick<Request, 'cutList' | 'need' | 'done'>;

function knownOf(cutList: CutList, need: Need): Known {
  const done = new Map<string, Sheets>();
  for (const { job } of cutList) {
    const sheets = job.parts.length ? cache.get(jobKeyOf(job))?.sheets : [];
    if (sheets) done.set(jobKeyOf(job), sheets);
  }
  return { cutList, need, done };
}

const countOf = ({ done }: Known, job: CutJob) =>
  done.get(jobKeyOf(job))?.length ?? rememberedCount(jobKeyOf(job));

function missingJobs(known: Known, need = known.need): CutJob[] {
  const isMissing = (job: CutJob) =>
    need === 'layouts' ? !known.done.has(jobKeyOf(job)) : countOf(known, job) === undefined;
  return known.cutList.map((cuts) => cuts.job).filter(isMissing);
}

function stateOf(known: Known): LayoutState {
  const { cutList, need, done } = known;
  const missing = missingJobs(known);
  const piecesToGo = sumOf(missing, (job) => {
    const progress = running?.key === jobKeyOf(job) ? running.progress : 0;
    return pieceCountOf(job) * (1 - progress);
  });
  const layoutEntries = () =>
    cutList.map((cuts) => [
      cuts.material.id,
      materialLayoutOf(cuts, done.get(jobKeyOf(cuts.job))!),
    ]);
  const counted = missingJobs(known, 'counts').length === 0;
  return {
    layouts: need === 'layouts' && !missing.length ? Object.fromEntries(layoutEntries()) : null,
    sheetsToBuy: counted ? sheetsToBuyOf(cutList, (job) => countOf(known, job)!) : null,
    progress: missing.length ? 1 - piecesToGo / sumOf(cutList, ({ job }) => pieceCountOf(job)) : 1,
  };
}

/** What is known of a cut list right now, without computing anything. */
export const layoutStateOf = (cutList: CutList, need: Need) => stateOf(knownOf(cutList, need));

const waitingFor = (key: string) =>
  [...requests].filter((request) => missingJobs(request).some((job) => jobKeyOf(job) === key));

/** The open project comes before the cards behind it, and otherwise the first to ask. */
function nextJob(): CutJob | undefined {
  const all = [...requests];
  const request = all.find(({ need }) => need === 'layouts') ?? all[0];
  return request && missingJobs(request)[0];
}

function report(request: Request): void {
  if (!missingJobs(request).length) requests.delete(request);
  request.onChange(stateOf(request));
}

function runSlice(): void {
  if (running && !waitingFor(running.key).length) running = null;
  if (!running) {
    const job = nextJob();
    if (!job) return [...requests].forEach(report);
    running = { key: jobKeyOf(job), steps: layOutInSteps(job), progress: 0 };
  }
  const { key, steps } = running;
  const waiting = waitingFor(key);
  const stopAt = performance.now() + SLICE_MS;
  let step;
  try {
    do step = steps.next();
    while (!step.done && performance.now() < stopAt);
  } catch (error) {
    running = null;
    for (const request of waiting) {
      requests.delete(request);
      request.onError(error);
    }
    return;
  }

  if (step.done) {
    running = null;
    keep(key, step.value);
    rememberCount(key, step.value.length);
    for (const request of waiting) request.done.set(key, step.value);
  } else {
    running.progress = step.value;
    if (stopAt - reportedAt < PROGRESS_EVERY_MS) return;
  }
  reportedAt = stopAt;
  waiting.forEach(report);
}

function schedule(): void {
  timer ??= setTimeout(() => {
    timer = null;
    if (requests.size) schedule();
    runSlice();
  }, 0);
}

/**
 * Computes what the cut list still lacks. `onChange` is called at once, then with progress, and
 * last with progress 1. Returns a function that withdraws the request; a layout that nobody waits
 * for any more is dropped.
 */
export function requestLayouts(
  cutList: CutList,
  need: Need,
  onChange: Request['onChange'],
  onError: Request['onError'],
): () => void {
  const request = { ...knownOf(cutList, need), onChange, onError };
  request.done.forEach((sheets, key) => keep(key, sheets));
  requests.add(request);
  report(request);
  if (requests.size) schedule();
  return () => void requests.delete(request);
}

function whenKnown<Result>(
  cutList: CutList,
  need: Need,
  pick: (state: LayoutState) => Result | null,
) {
  return new Promise<Result>((resolve, reject) => {
    const settle = (state: LayoutState) => {
      const result = pick(state);
      if (result) resolve(result);
    };
    requestLayouts(cutList, need, settle, reject);
  });
}

export const layoutsFor = (cutList: CutList) => whenKnown(cutList, 'layouts', (s) => s.layouts);

export const sheetsToBuyFor = (cutList: CutList) =>
  whenKnown(cutList, 'counts', (s) => s.sheetsToBuy);

// What has not reached the server yet, and what the server refused.
import { create } from 'zustand';

import type { QueueEntry } from '@/services/sync/types';

import { openAccount, queueing } from './openAccount';

/** Online, a write is sent well within this, and nothing need be said about it. */
const QUIET_MS = 2000;

export type UnsentMark = 'waiting' | 'attention';

type UnsentState = {
  /** The newest entry of each unsent record, oldest first. */
  entries: readonly QueueEntry[];
  /** By record id. A project also takes the marks of its items and photos. */
  marks: ReadonlyMap<string, UnsentMark>;
  /** Something has been waiting for long enough to mention. */
  overdue: boolean;
  /** Why the last sync stopped short. */
  failure: Error | null;
};

export const useUnsent = create<UnsentState>(() => ({
  entries: [],
  marks: new Map(),
  overdue: false,
  failure: null,
}));

let shownQueue: readonly QueueEntry[] | undefined;
let overdueTimer: ReturnType<typeof setTimeout> | undefined;

export function showQueue(queue: readonly QueueEntry[]): void {
  if (queue === shownQueue) return;
  shownQueue = queue;
  const entries = [...new Map(queue.map((entry) => [entry.record.id, entry])).values()];
  const marks = new Map<string, UnsentMark>();
  for (const { record, refusal } of entries) {
    for (const id of 'projectId' in record ? [record.id, record.projectId] : [record.id]) {
      if (marks.get(id) !== 'attention') marks.set(id, refusal ? 'attention' : 'waiting');
    }
  }

  if (entries.some((entry) => !entry.refusal)) {
    overdueTimer ??= setTimeout(() => useUnsent.setState({ overdue: true }), QUIET_MS);
    useUnsent.setState({ entries, marks });
  } else {
    clearTimeout(overdueTimer);
    overdueTimer = undefined;
    useUnsent.setState({ entries, marks, overdue: false });
  }
}

export const retryEntry = ({ position }: QueueEntry) =>
  queueing((engine) => engine.retry(position));

export const discardEntry = ({ position }: QueueEntry) => openAccount().engine.discard(position);

/** How many other records are thrown away with this one. */
export function countDiscardedWith({ position, record }: QueueEntry): number {
  const others = new Set(
    openAccount()
      .engine.discardedWith(position)
      .map((e) => e.record.id),
  );
  others.delete(record.id);
  return others.size;
}

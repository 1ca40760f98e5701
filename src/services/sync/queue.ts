// The write queue in memory: every unsent write and upload, in order and by record.
import type { QueueEntry } from './types';

const POSITION_DIGITS = 12;
const byPosition = (a: QueueEntry, b: QueueEntry) => (a.position < b.position ? -1 : 1);

export class WriteQueue {
  private readonly all = new Map<string, QueueEntry>();
  private readonly byRecord = new Map<string, QueueEntry[]>();
  private sorted: QueueEntry[] | null = null;
  private lastCount = 0;

  /** Oldest first. The array keeps its identity until the queue changes. */
  entries(): readonly QueueEntry[] {
    return (this.sorted ??= [...this.all.values()].sort(byPosition));
  }

  /** One record's entries, oldest first. */
  of(resource: string, id: string): readonly QueueEntry[] {
    return this.byRecord.get(`${resource}/${id}`) ?? [];
  }

  at(position: string): QueueEntry | undefined {
    return this.all.get(position);
  }

  /** A position after every one seen. The writer's tag keeps two tabs from taking the same one. */
  nextPosition(writerTag: string): string {
    return `${String(++this.lastCount).padStart(POSITION_DIGITS, '0')}-${writerTag}`;
  }

  /** Sets or removes the entry at a position, and returns the entry concerned. */
  replace(position: string, next: QueueEntry | undefined): QueueEntry | undefined {
    const entry = next ?? this.all.get(position);
    if (!entry) return undefined;
    const key = `${entry.resource}/${entry.record.id}`;
    const others = (this.byRecord.get(key) ?? []).filter((other) => other.position !== position);
    const ofRecord = next ? [...others, next].sort(byPosition) : others;

    if (next) this.all.set(position, next);
    else this.all.delete(position);
    if (ofRecord.length > 0) this.byRecord.set(key, ofRecord);
    else this.byRecord.delete(key);
    this.lastCount = Math.max(this.lastCount, parseInt(position, 10));
    this.sorted = null;
    return entry;
  }
}

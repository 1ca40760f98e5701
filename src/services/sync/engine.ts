// One signed-in account's records: saved on the device first, exchanged with the server on request.
// It knows no platform and sets no timer, so the simulation runs it as the app does.
import { LIMITS, type Resource, type WritableResource } from '@core/records';

import type { Disk } from '../storage/types';
import type { SyncContext } from './context';
import { discarded, enqueue, unpark } from './edits';
import { pullAll } from './pull';
import { pushQueue } from './push';
import { dropEntry, putEntry, Replica } from './replica';
import { carryLateEdits, lateEdits } from './revisions';
import type { Edit, QueueEntry, Stamped } from './types';
import { EMPTY_VIEW, updatedView, type RecordsView } from './view';

/** A carried edit can meet a revision that was sent meanwhile, and be carried again. */
const MOST_ROUNDS = 3;

export type EngineOptions = Omit<SyncContext, 'replica'> & {
  accountId: string;
  disk: Disk;
  onChange?: (view: RecordsView, queue: readonly QueueEntry[]) => void;
};

export class SyncEngine {
  view = EMPTY_VIEW;
  private readonly replica: Replica;
  private readonly context: SyncContext;
  private proposalsLoaded?: Promise<void>;
  private lastRun: Promise<unknown> = Promise.resolve();
  private nextRun: { pull: boolean; done: Promise<void> } | null = null;

  constructor(private readonly options: EngineOptions) {
    this.replica = new Replica(options.disk, options.accountId, (touched) => {
      this.view = updatedView(this.view, this.replica, touched);
      options.onChange?.(this.view, this.queue);
    });
    this.context = { ...options, replica: this.replica };
  }

  get queue(): readonly QueueEntry[] {
    return this.replica.queue.entries();
  }

  get hasPulled(): boolean {
    return this.replica.cursors.size > 0;
  }

  /** Loads everything but the proposals, which follow with the first sync, online or not. */
  open(): Promise<void> {
    return this.replica.open();
  }

  close(): Promise<void> {
    return this.replica.close();
  }

  /** Give a function to build the edits from the records as they are after earlier saves. */
  save(edits: readonly Edit[] | (() => readonly Edit[])): Promise<void> {
    return this.replica.commit(() =>
      enqueue(this.context, typeof edits === 'function' ? edits() : edits),
    );
  }

  remove(resource: WritableResource, id: string): Promise<void> {
    return this.save(() => {
      const record = this.replica.live(resource, id);
      const deletedAt = this.options.clock.now();
      return record ? [{ resource, record: { ...record, deletedAt } } as Edit] : [];
    });
  }

  async saveImage(id: string, mime: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > LIMITS.photoBytes) {
      throw new Error(`A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
    }
    await this.options.files.write(id, bytes);
    await this.replica.commit(() => {
      const position = this.replica.queue.nextPosition(this.options.writerTag);
      return [putEntry({ position, resource: 'media', record: { id, mime } })];
    });
  }

  accept(resource: Resource, record: Stamped): Promise<void> {
    return this.replica.commit(() => this.replica.accept(resource, record));
  }

  value(name: string): unknown {
    return this.replica.values.get(name);
  }

  setValue(name: string, value: unknown): Promise<void> {
    return this.replica.commit(() => [[`value/${name}`, value]]);
  }

  retry(position: string): Promise<void> {
    return this.replica.commit(() => {
      const entry = this.replica.queue.at(position);
      return entry?.refusal ? [unpark(entry)] : [];
    });
  }

  /** What `discard` would throw away. */
  discardedWith(position: string): QueueEntry[] {
    const entry = this.replica.queue.at(position);
    return entry?.refusal ? discarded(this.replica, entry) : [];
  }

  async discard(position: string): Promise<void> {
    let gone: QueueEntry[] = [];
    await this.replica.commit(() => (gone = this.discardedWith(position)).map(dropEntry));
    for (const { resource, record } of gone) {
      if (resource === 'media') await this.options.files.remove(record.id);
    }
  }

  /** Resolves after a replay that began after this call. Calls that are waiting share one. */
  sync({ pull } = { pull: true }): Promise<void> {
    if (this.nextRun) {
      this.nextRun.pull ||= pull;
      return this.nextRun.done;
    }
    const { disk, accountId } = this.options;
    const start = async () => {
      this.nextRun = null;
      await this.loadProposals();
      await disk.exclusive(`replay/${accountId}`, () => this.replay(run.pull));
    };
    const run: { pull: boolean; done: Promise<void> } = { pull, done: this.lastRun.then(start) };
    this.nextRun = run;
    this.lastRun = run.done.catch(() => {});
    return run.done;
  }

  private loadProposals(): Promise<void> {
    return (this.proposalsLoaded ??= this.replica.loadProposals().catch((error: unknown) => {
      this.proposalsLoaded = undefined;
      throw error;
    }));
  }

  private async replay(pull: boolean): Promise<void> {
    await this.replica.refreshQueue();
    for (let round = 0; round < MOST_ROUNDS; round++) {
      await pushQueue(this.context);
      if (pull || lateEdits(this.replica).length > 0) await pullAll(this.context);
      if (!(await carryLateEdits(this.context))) return;
    }
    await pushQueue(this.context);
  }
}

// One account's data on the device: the server's records, the write queue, cursors and small
// values. Memory mirrors the disk key for key, and changes only after the disk has.
import { SYNCED, type RecordOf, type Resource } from '@core/records';

import type { Disk } from '../storage/types';
import { WriteQueue } from './queue';
import type { QueueEntry, Stamped } from './types';

export const RESOURCES = Object.keys(SYNCED) as Resource[];

/** A key inside the account with its new value, or with undefined to remove it. */
export type Change = readonly [key: string, value: unknown];
export type Touched = { resource: Resource; id: string };

/** Proposals hold whole snapshots, so they load after the rest, a sixteenth at a time. */
const EARLY_PREFIXES = [
  'queue/',
  'cursor/',
  'value/',
  ...RESOURCES.filter((name) => name !== 'proposals').map((name) => `record/${name}/`),
];
const LATE_PREFIXES = [...'0123456789abcdef'].map((digit) => `record/proposals/${digit}`);

export const accountPrefix = (accountId: string) => `account/${accountId}/`;
export const putEntry = (entry: QueueEntry): Change => [`queue/${entry.position}`, entry];
export const dropEntry = (entry: QueueEntry): Change => [`queue/${entry.position}`, undefined];

export class Replica {
  readonly queue = new WriteQueue();
  readonly cursors = new Map<string, string>();
  readonly values = new Map<string, unknown>();
  private readonly records = new Map(RESOURCES.map((name) => [name, new Map<string, Stamped>()]));
  private readonly prefix: string;
  private turn: Promise<unknown> = Promise.resolve();
  private stopWatching = () => {};
  private closed = false;

  constructor(
    private readonly disk: Disk,
    accountId: string,
    private readonly onChange: (touched: Touched[]) => void,
  ) {
    this.prefix = accountPrefix(accountId);
  }

  open(): Promise<void> {
    this.stopWatching = this.disk.watch((keys) => void this.reread(keys).catch(() => {}));
    return this.load(EARLY_PREFIXES);
  }

  async loadProposals(): Promise<void> {
    for (const prefix of LATE_PREFIXES) await this.load([prefix]);
  }

  /** Resolves when nothing more will be written. */
  async close(): Promise<void> {
    this.closed = true;
    this.stopWatching();
    await this.turn;
  }

  /** The server's version as last seen, which may be a tombstone. */
  stored(resource: Resource, id: string): Stamped | undefined {
    return this.records.get(resource)?.get(id);
  }

  storedLive<R extends Resource>(resource: R): RecordOf<R>[] {
    const all = [...(this.records.get(resource)?.values() ?? [])];
    return all.filter((record) => !record.deletedAt) as RecordOf<R>[];
  }

  /** The server's version with the queue laid over it, which may be a tombstone. */
  latest(resource: Resource, id: string): Stamped | undefined {
    const queued = this.queue.of(resource, id).at(-1)?.record as Stamped | undefined;
    return queued ?? this.stored(resource, id);
  }

  live<R extends Resource>(resource: R, id: string): RecordOf<R> | undefined {
    const record = this.latest(resource, id);
    return record && !record.deletedAt ? (record as RecordOf<R>) : undefined;
  }

  /** The change that keeps a record from the server, or none if it is no news. */
  accept(resource: Resource, record: Stamped): Change[] {
    const { id, updatedAt, syncedAt, deletedAt } = record;
    const known = this.stored(resource, id)?.syncedAt;
    if (known && syncedAt && syncedAt <= known) return [];
    const kept = deletedAt ? { id, updatedAt, syncedAt, deletedAt } : record;
    return [[`record/${resource}/${id}`, kept]];
  }

  /** `plan` runs after every earlier commit has landed, so it never works from stale state. */
  commit(plan: () => readonly Change[]): Promise<void> {
    return this.inTurn(async () => {
      const changes = plan();
      if (changes.length === 0) return;
      await this.disk.write(
        changes.map(([key, value]) => [this.prefix + key, JSON.stringify(value) ?? null]),
      );
      this.absorb(changes);
    });
  }

  /** Catches up with what another tab queued or sent, without waiting for its message. */
  refreshQueue(): Promise<void> {
    return this.inTurn(async () => {
      const onDisk = new Map(await this.read('queue/'));
      const changes: Change[] = [];
      for (const entry of this.queue.entries()) {
        const [key] = putEntry(entry);
        if (!onDisk.has(key)) changes.push(dropEntry(entry));
        else if (JSON.stringify(onDisk.get(key)) === JSON.stringify(entry)) onDisk.delete(key);
      }
      this.absorb([...changes, ...onDisk]);
    });
  }

  private load(prefixes: string[]): Promise<void> {
    return this.inTurn(async () => {
      this.absorb((await Promise.all(prefixes.map((prefix) => this.read(prefix)))).flat());
    });
  }

  private async read(prefix: string): Promise<Change[]> {
    const changes: Change[] = [];
    for (const [fullKey, text] of await this.disk.entries(this.prefix + prefix)) {
      const key = fullKey.slice(this.prefix.length);
      try {
        changes.push([key, JSON.parse(text)]);
      } catch {
        // One damaged value must not lock the account. Without its cursor a record is pulled again.
        if (key.startsWith('record/')) changes.push([`cursor/${key.split('/')[1]}`, undefined]);
      }
    }
    return changes;
  }

  private reread(fullKeys: string[]): Promise<void> {
    const reread = async (fullKey: string): Promise<Change> => {
      const text = await this.disk.get(fullKey);
      return [fullKey.slice(this.prefix.length), text === null ? undefined : JSON.parse(text)];
    };
    const ours = fullKeys.filter((key) => key.startsWith(this.prefix));
    return this.inTurn(async () => this.absorb(await Promise.all(ours.map(reread))));
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.turn.then(() => {
      if (this.closed) throw new Error('You are signed out. Sign in and try again.');
      return task();
    });
    this.turn = done.catch(() => {});
    return done;
  }

  private absorb(changes: readonly Change[]): void {
    const touched: Touched[] = [];
    for (const [key, value] of changes) {
      const cut = key.indexOf('/');
      const area = key.slice(0, cut);
      const name = key.slice(cut + 1);
      if (area === 'record') {
        const [resource, id] = name.split('/') as [Resource, string];
        setOrDelete(this.records.get(resource), id, value);
        touched.push({ resource, id });
      } else if (area === 'queue') {
        const entry = this.queue.replace(name, value as QueueEntry | undefined);
        if (entry && entry.resource !== 'media') {
          touched.push({ resource: entry.resource, id: entry.record.id });
        }
      } else {
        setOrDelete(area === 'cursor' ? this.cursors : this.values, name, value);
      }
    }
    if (changes.length > 0 && !this.closed) this.onChange(touched);
  }
}

function setOrDelete(map: Map<string, unknown> | undefined, key: string, value: unknown): void {
  if (value === undefined) map?.delete(key);
  else map?.set(key, value);
}

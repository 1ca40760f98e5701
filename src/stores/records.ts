// The account's records as screens see them, and the only ways to change them.
import type { RecordOf, Resource, WritableResource } from '@core/records';
import { create } from 'zustand';

import { disk } from '@/services/storage/disk';
import { ServerClock } from '@/services/sync/clock';
import type { Edit } from '@/services/sync/types';
import { EMPTY_VIEW, type RecordsView } from '@/services/sync/view';

import { openAccount, openAccountOrNull, queueing } from './openAccount';

export { revisionEdits } from '@/services/sync/revisions';
export type { Edit };

type AsReadonlyMap<T> = T extends ReadonlyMap<string, infer V> ? ReadonlyMap<string, V> : T;

export type RecordsState = { [K in keyof RecordsView]: AsReadonlyMap<RecordsView[K]> } & {
  /** A new device is fetching the account for the first time: an empty list is not yet empty. */
  loading: boolean;
};

/** The maps iterate in no particular order. */
export const useRecords = create<RecordsState>(() => ({ ...EMPTY_VIEW, loading: false }));

export const serverClock = new ServerClock(disk, () => Date.now());

export const serverNow = (): string => serverClock.now();

/**
 * Validates and stamps the records, and resolves once they are on disk and in `useRecords`.
 * A function is called after earlier saves have landed, so it can build on their result.
 */
export function saveRecords(edits: readonly Edit[] | (() => readonly Edit[])): Promise<void> {
  return queueing((engine) => engine.save(edits));
}

export function removeRecord(resource: WritableResource, id: string): Promise<void> {
  return queueing((engine) => engine.remove(resource, id));
}

/** Sends everything saved so far and fetches what is new. Parked records do not make it reject. */
export async function syncNow(): Promise<void> {
  await openAccount().scheduler.now();
}

/** Keeps a record that one of the server's own endpoints returned. */
export async function acceptFromServer<R extends Resource>(resource: R, record: RecordOf<R>) {
  await openAccount().engine.accept(resource, record);
}

/** Small JSON state that stays on this device and goes with the account. Undefined removes it. */
export const accountValue = {
  get: <T>(name: string) => openAccountOrNull()?.engine.value(name) as T | undefined,
  async set(name: string, value: unknown): Promise<void> {
    await openAccount().engine.setValue(name, value);
  },
};

// The signed-in account's engine, files and scheduler, for the other stores to reach.
import type { FileShelf } from '@/services/storage/types';
import type { SyncEngine } from '@/services/sync/engine';
import type { SyncScheduler } from '@/services/sync/scheduler';

export type OpenAccount = { engine: SyncEngine; scheduler: SyncScheduler; files: FileShelf };

let current: OpenAccount | null = null;

export function setOpenAccount(account: OpenAccount | null): void {
  current = account;
}

export function openAccountOrNull(): OpenAccount | null {
  return current;
}

export function openAccount(): OpenAccount {
  if (!current) throw new Error('You are signed out. Sign in and try again.');
  return current;
}

/** Makes a change to the queue, and has it sent shortly. */
export async function queueing(change: (engine: SyncEngine) => Promise<void>): Promise<void> {
  const { engine, scheduler } = openAccount();
  await change(engine);
  scheduler.afterWrite();
}

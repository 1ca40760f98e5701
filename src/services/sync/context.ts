// What the engine's steps work with.
import type { FileShelf } from '../storage/types';
import type { ServerClock } from './clock';
import type { Replica } from './replica';
import type { Transport } from './types';

export type SyncContext = {
  replica: Replica;
  files: FileShelf;
  transport: Transport;
  clock: ServerClock;
  /** Differs between two tabs, and between two runs of the app. */
  writerTag: string;
};

// The shapes that the sync engine keeps on the device and exchanges with the server.
import type { RecordOf, RecordWrite, Resource, WritableResource } from '@core/records';

/** What every synced record has. A tombstone on the device has nothing more. */
export type Stamped = Pick<RecordOf<Resource>, 'id' | 'updatedAt' | 'syncedAt' | 'deletedAt'>;

export type Refusal = { status: number; code: string; message: string };

type Queued = {
  /** Entries sort by this into the order they were made in. */
  position: string;
  /** Set while the entry is parked. */
  refusal?: Refusal;
};

export type QueuedWrite = Queued &
  RecordWrite & {
    /** On a project: the unsent edits changed a priced field. */
    repriced?: boolean;
  };

/** An image whose bytes wait in the account's files. */
export type QueuedUpload = Queued & { resource: 'media'; record: { id: string; mime: string } };

export type QueueEntry = QueuedWrite | QueuedUpload;

export type Edit = RecordWrite & {
  /** Not a new edit: the record keeps its `updatedAt`, so that any later edit of it wins. */
  keepStamp?: boolean;
};

export type WriteResult =
  | { status: number; record: RecordOf<WritableResource> }
  | { status: number; error: { code: string; message: string } };

/** Each call rejects with an ApiError or an OfflineError. */
export type Transport = {
  push(writes: readonly RecordWrite[]): Promise<WriteResult[]>;
  pull(resource: Resource, since: string | null): Promise<Stamped[]>;
  upload(id: string, mime: string, bytes: Uint8Array): Promise<void>;
};

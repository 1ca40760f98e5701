// What the app needs from a device's storage, on a phone, in a browser or in a simulation.

/** A key with its new text, or with null to remove it. */
export type DiskChange = readonly [key: string, text: string | null];

export type Disk = {
  get(key: string): Promise<string | null>;
  entries(prefix: string): Promise<[key: string, text: string][]>;
  /** Resolves once the changes are on disk. If it is cut short, removals are the last to happen. */
  write(changes: readonly DiskChange[]): Promise<void>;
  clear(prefix: string): Promise<void>;
  /** Runs the task while no other window of the app runs one under the same name. */
  exclusive<T>(name: string, task: () => Promise<T>): Promise<T>;
  /** Reports the keys that another window wrote. Returns the function that stops it. */
  watch(listener: (keys: string[]) => void): () => void;
};

/** One account's files. A key may be any text. */
export type FileShelf = {
  read(key: string): Promise<Uint8Array | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
  /** An address from which an image view can load the file, or null without the file. */
  uri(key: string): Promise<string | null>;
  clear(): Promise<void>;
};

export class StorageError extends Error {
  constructor(cause: unknown) {
    super('This device could not save that. Free some storage and try again.', { cause });
    this.name = 'StorageError';
  }
}

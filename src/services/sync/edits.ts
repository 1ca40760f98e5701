// Turns a person's edits into queue entries, and takes parked entries back or throws them away.
import { PRICED_FIELDS, WRITABLE, type Project } from '@core/records';

import { stampAfter } from './clock';
import type { SyncContext } from './context';
import { dropEntry, putEntry, type Change, type Replica } from './replica';
import type { Edit, QueueEntry, QueuedWrite, Stamped } from './types';

/** Checks and stamps the edits. Throws with the field's own message if one is not valid. */
export function enqueue({ replica, clock, writerTag }: SyncContext, edits: readonly Edit[]) {
  const now = clock.now();
  const planned = new Map<string, Stamped>();
  return edits.flatMap(({ resource, record, keepStamp }): Change[] => {
    const key = `${resource}/${record.id}`;
    const previous = planned.get(key) ?? replica.latest(resource, record.id);
    const updatedAt = stampAfter(previous?.updatedAt, keepStamp ? record.updatedAt : now);
    const parsed = WRITABLE[resource].safeParse({ ...record, updatedAt });
    if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
    planned.set(key, parsed.data);

    const earlier = replica.queue.of(resource, record.id) as QueuedWrite[];
    const position = replica.queue.nextPosition(writerTag);
    const entry = { position, resource, record: parsed.data } as QueuedWrite;
    if (entry.resource === 'projects' && previous) {
      entry.repriced = earlier.at(-1)?.repriced || pricesDiffer(previous as Project, entry.record);
    }
    // A write carries the whole record, so it takes the place of a parked one.
    return [putEntry(entry), ...earlier.filter((other) => other.refusal).map(dropEntry)];
  });
}

function pricesDiffer(before: Project, after: Project): boolean {
  return PRICED_FIELDS.some((key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]));
}

export function unpark(entry: QueueEntry): Change {
  return putEntry({ ...entry, refusal: undefined });
}

/** Whether the server must have the record or image with this id before it takes the entry. */
export function dependsOn({ resource, record }: QueueEntry, id: string): boolean {
  const url = `/media/${id}`;
  if (resource === 'items') return record.projectId === id;
  if (resource === 'projects') return record.clientId === id || record.revisionOf === id;
  if (resource === 'profiles') return record.logoUrl === url;
  return resource === 'portfolio-photos' && (record.projectId === id || record.url === url);
}

export function dependantsOf(replica: Replica, { record }: QueueEntry): QueueEntry[] {
  return replica.queue.entries().filter((entry) => dependsOn(entry, record.id));
}

/** Without a project or an image, its unsent items and photos go too. A client's projects stay. */
export function discarded(replica: Replica, entry: QueueEntry): QueueEntry[] {
  const own = replica.queue.of(entry.resource, entry.record.id);
  const onServer = entry.resource !== 'media' && replica.stored(entry.resource, entry.record.id);
  if (onServer && !onServer.deletedAt) return [...own];
  const children = dependantsOf(replica, entry).filter(
    ({ resource }) => resource === 'items' || resource === 'portfolio-photos',
  );
  return [...own, ...children];
}

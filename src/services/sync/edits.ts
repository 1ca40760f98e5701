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

/** The entries that cannot be stored before the given record or image is. */
export function dependantsOf(replica: Replica, { record: { id } }: QueueEntry): QueueEntry[] {
  const url = `/media/${id}`;
  return replica.queue.entries().filter((entry) => {
    if (entry.resource === 'items') return entry.record.projectId === id;
    if (entry.resource === 'projects') return entry.record.clientId === id;
    if (entry.resource === 'profiles') return entry.record.logoUrl === url;
    if (entry.resource !== 'portfolio-photos') return false;
    return entry.record.projectId === id || entry.record.url === url;
  });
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

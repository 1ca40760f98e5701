// What a list of writes needs to know, read in a few queries however long the list is, and what
// the writes have changed so far.
import { idField, type RecordOf, type WritableResource } from '@core/records';
import { and, count, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { mediaIdOf, ownMediaUrls } from '../media/queries';
import type { Change } from './queries';
import { records, type StoredRecord, type StoredResource } from './tables';

/** A write whose record has not been checked yet, apart from its id. */
export interface Write {
  resource: WritableResource;
  record: { id: string; [field: string]: unknown };
  /** The write adds to the stored record, so it applies on an equal stamp too. */
  winsTie?: boolean;
}

const keyOf = (resource: StoredResource, id: string) => `${resource}/${id}`;
const distinct = (values: (string | null | undefined)[]) =>
  [...new Set(values)].filter((value) => typeof value === 'string');
const idIn = (value: unknown) => (value ? idField.safeParse(value).data : undefined);

export class WorkingSet {
  private readonly known = new Map<string, Change>();
  private readonly foreign = new Set<string>();
  private readonly changed = new Set<string>();
  private readonly itemCounts = new Map<string, number>();
  private mediaUrls = new Set<string>();

  private constructor(readonly ownerId: string) {}

  static async load(tx: Db, ownerId: string, writes: readonly Write[]): Promise<WorkingSet> {
    const set = new WorkingSet(ownerId);
    const given = writes.map(({ record }) => record);
    const ids = given.flatMap((one) => [one.id, one.projectId, one.clientId, one.revisionOf]);
    const asked = distinct([ownerId, ...ids.map(idIn)]);
    const found = await set.read(tx, inArray(records.id, asked));

    // A delete need not name its record's parent.
    const parents = distinct(found.map((row) => row.projectId)).filter((id) => !asked.includes(id));
    if (parents.length > 0) await set.read(tx, inArray(records.id, parents));

    const doomed = writes.filter(
      ({ resource, record }) => resource === 'projects' && record.deletedAt,
    );
    if (doomed.length > 0) {
      const ofDoomed = inArray(records.projectId, distinct(doomed.map(({ record }) => record.id)));
      await set.read(tx, and(ofDoomed, eq(records.ownerId, ownerId), eq(records.deleted, false)));
    }

    await set.countItems(tx, writes);
    const mediaIds = given.flatMap(({ url, logoUrl }) => [url, logoUrl].map(mediaIdOf));
    set.mediaUrls = await ownMediaUrls(tx, ownerId, distinct(mediaIds));
    return set;
  }

  /** The account's record, or its tombstone. */
  get<R extends StoredResource>(resource: R, id: string): RecordOf<R> | null {
    return (this.known.get(keyOf(resource, id))?.record ?? null) as RecordOf<R> | null;
  }

  isForeign(resource: StoredResource, id: string): boolean {
    return this.foreign.has(keyOf(resource, id));
  }

  hasMedia(url: string): boolean {
    return this.mediaUrls.has(url);
  }

  /** Known for the projects that gain an item. */
  itemCount(projectId: string): number {
    return this.itemCounts.get(projectId) ?? 0;
  }

  /** Complete for the projects that are being deleted. */
  liveChildren(projectId: string): Change[] {
    return [...this.known.values()].filter(
      ({ record }) => 'projectId' in record && record.projectId === projectId && !record.deletedAt,
    );
  }

  put<T extends StoredRecord>(resource: StoredResource, record: T): T {
    if (resource === 'items' && 'projectId' in record) {
      const gained = Number(!record.deletedAt) - Number(this.isLive('items', record.id));
      this.itemCounts.set(record.projectId, this.itemCount(record.projectId) + gained);
    }
    const key = keyOf(resource, record.id);
    this.known.set(key, { resource, record });
    this.changed.add(key);
    return record;
  }

  changes(): Change[] {
    return [...this.changed].flatMap((key) => this.known.get(key) ?? []);
  }

  private isLive(resource: StoredResource, id: string): boolean {
    return this.get(resource, id)?.deletedAt === null;
  }

  private async read(tx: Db, where: ReturnType<typeof and>) {
    const rows = await tx
      .select()
      .from(records)
      .where(and(where, ne(records.resource, 'proposals')));
    for (const { resource, id, ownerId, body } of rows) {
      if (ownerId !== this.ownerId) this.foreign.add(keyOf(resource, id));
      else this.known.set(keyOf(resource, id), { resource, record: body });
    }
    return rows;
  }

  private async countItems(tx: Db, writes: readonly Write[]): Promise<void> {
    const growing = distinct(
      writes
        .filter(({ resource, record }) => resource === 'items' && !this.isLive('items', record.id))
        .map(({ record }) => idIn(record.projectId)),
    ).filter((id) => this.get('projects', id));
    if (growing.length === 0) return;
    const counts = await tx
      .select({ projectId: records.projectId, items: count() })
      .from(records)
      .where(
        and(
          inArray(records.projectId, growing),
          eq(records.resource, 'items'),
          eq(records.deleted, false),
        ),
      )
      .groupBy(records.projectId);
    for (const { projectId, items } of counts) this.itemCounts.set(projectId ?? '', items);
  }
}

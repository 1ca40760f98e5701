// Reading and storing records. Every query names the owner.
import { LIMITS, type RecordOf } from '@core/records';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { notFound } from '../../http/errors';
import { isoOf } from '../../time';
import { records, type StoredRecord, type StoredResource } from './tables';

export const NOUNS: Record<StoredResource, string> = {
  profiles: 'profile',
  clients: 'client',
  projects: 'project',
  items: 'item',
  'portfolio-photos': 'photo',
  proposals: 'proposal',
};

export const ownedBy = (ownerId: string, resource: StoredResource) =>
  and(eq(records.ownerId, ownerId), eq(records.resource, resource));

export const liveIn = (projectId: string) =>
  and(eq(records.projectId, projectId), eq(records.deleted, false));

export const syncedAfter = (since: string | undefined) =>
  since ? gt(records.syncedAtMs, Date.parse(since)) : undefined;

/** Null if the record is missing, deleted or another account's. */
export async function findRecord<R extends StoredResource>(
  db: Db,
  ownerId: string,
  resource: R,
  id: string,
  { orTombstone = false } = {},
): Promise<RecordOf<R> | null> {
  const [row] = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.id, id), ownedBy(ownerId, resource)));
  return row && (orTombstone || !row.body.deletedAt) ? (row.body as RecordOf<R>) : null;
}

export async function requireRecord<R extends StoredResource>(
  db: Db,
  ownerId: string,
  resource: R,
  id: string,
  field?: string,
): Promise<RecordOf<R>> {
  const record = await findRecord(db, ownerId, resource, id);
  if (!record) throw notFound(NOUNS[resource], field);
  return record;
}

/** One page of changes, tombstones included, as the text of a JSON array. */
export async function pullPage(db: Db, ownerId: string, resource: StoredResource, since?: string) {
  const rows = await db
    .select({ text: sql<string>`${records.body}::text` })
    .from(records)
    .where(and(ownedBy(ownerId, resource), syncedAfter(since)))
    .orderBy(records.syncedAtMs)
    .limit(LIMITS.recordsPerPage);
  return `[${rows.map(({ text }) => text).join(',')}]`;
}

export interface Change {
  resource: StoredResource;
  record: StoredRecord;
}

/** Keeps a statement far below PostgreSQL's 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

/** Stores the records, setting each one's `syncedAt` to the next stamp from `firstStamp`. */
export async function storeRecords(tx: Db, ownerId: string, changes: Change[], firstStamp: number) {
  const rows = changes.map(({ resource, record }, index) => {
    const syncedAtMs = firstStamp + index;
    record.syncedAt = isoOf(syncedAtMs);
    const projectId = 'projectId' in record ? record.projectId : null;
    const deleted = record.deletedAt !== null;
    return { id: record.id, resource, ownerId, projectId, syncedAtMs, deleted, body: record };
  });
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const stored = await tx
      .insert(records)
      .values(chunk)
      .onConflictDoUpdate({
        target: [records.id, records.resource],
        set: {
          syncedAtMs: sql`excluded.synced_at_ms`,
          deleted: sql`excluded.deleted`,
          body: sql`excluded.body`,
        },
        setWhere: eq(records.ownerId, ownerId),
      })
      .returning({ id: records.id });
    // Another account has taken one of these ids since it was looked up.
    if (stored.length < chunk.length) throw notFound('record');
  }
}

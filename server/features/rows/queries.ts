// Rows are not stored: they are worked out from their item, and a change to one is a write of it.
import { keyForRowId, materialIdsOf } from '@core/detailing';
import { LIMITS, type Item } from '@core/records';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { notFound } from '../../http/errors';
import { catalogFor } from '../materials/queries';
import { ownedBy, requireRecord, syncedAfter } from '../records/queries';
import { records } from '../records/tables';
import { writeRecord } from '../records/write';
import type { Row, RowKind } from './kinds';

const ITEMS_PER_READ = 100;

export interface RowFilter {
  itemId?: string;
  updatedSince?: string;
}

/** Each item's rows together, in the order in which the items changed. */
async function* rowsByItem(db: Db, ownerId: string, kind: RowKind, filter: RowFilter) {
  const ofItem = filter.itemId ? eq(records.id, filter.itemId) : undefined;
  for (let since = filter.updatedSince; ;) {
    const found = await db
      .select({ body: records.body })
      .from(records)
      .where(and(ownedBy(ownerId, 'items'), ofItem, syncedAfter(since)))
      .orderBy(records.syncedAtMs)
      .limit(ITEMS_PER_READ);
    const items = found.map(({ body }) => body as Item);
    const catalog = await catalogFor(db, [...new Set(items.flatMap(materialIdsOf))]);
    for (const item of items) yield kind.rowsOf(item, catalog);
    if (items.length < ITEMS_PER_READ) return;
    since = items.at(-1)?.syncedAt ?? undefined;
  }
}

/** A page never splits an item, whose rows share one `syncedAt`, so it may run past 500. */
export async function pullRows(db: Db, ownerId: string, kind: RowKind, filter: RowFilter) {
  const page: Row[] = [];
  for await (const rows of rowsByItem(db, ownerId, kind, filter)) {
    if (page.push(...rows) >= LIMITS.recordsPerPage) break;
  }
  return page;
}

/** Without the item's id, this searches the account's items. */
export async function requireRow(
  db: Db,
  ownerId: string,
  kind: RowKind,
  id: string,
  itemId?: string,
) {
  for await (const rows of rowsByItem(db, ownerId, kind, { itemId })) {
    const row = rows.find((candidate) => candidate.id === id && !candidate.deletedAt);
    if (row) return row;
  }
  throw notFound(kind.noun);
}

/** The caller holds the account's lock. A row that is older than its item changes nothing. */
export async function writeRow(tx: Db, ownerId: string, kind: RowKind, row: Row, nowMs: number) {
  const item = await requireRecord(tx, ownerId, 'items', row.itemId, 'itemId');
  const catalog = await catalogFor(tx, [...materialIdsOf(item), row.materialId]);
  const rowIn = (holder: Item) => kind.rowsOf(holder, catalog).find(({ id }) => id === row.id);

  const key = rowIn(item)?.key ?? keyForRowId(item.id, row.id);
  const edited = kind.withRow(item, catalog, key, row.deletedAt ? { ...row, qty: 0 } : row);
  const record = { ...edited, updatedAt: row.updatedAt };
  const write = { resource: 'items', record, winsTie: true } as const;
  const stored = (await writeRecord(tx, ownerId, write, nowMs)) as Item;
  const { updatedAt, syncedAt } = stored;
  return rowIn(stored) ?? { ...row, updatedAt, syncedAt, deletedAt: updatedAt };
}

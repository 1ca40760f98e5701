// Every record that syncs, as the API shows it, beside the columns it is found by.
import type { RecordOf, Resource } from '@core/records';
import { bigint, boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';

/** Orders have a table of their own, since they outlive their owner. */
export type StoredResource = Exclude<Resource, 'orders'>;
export type StoredRecord = RecordOf<StoredResource>;

export const records = pgTable(
  'records',
  {
    id: uuid().notNull(),
    resource: text().$type<StoredResource>().notNull(),
    ownerId: owner(),
    /** The parent of an item, a photo or a proposal. */
    projectId: uuid(),
    syncedAtMs: bigint({ mode: 'number' }).notNull(),
    deleted: boolean().notNull(),
    /** Not jsonb: a pull sends this text as it is. */
    body: json().$type<StoredRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.resource] }),
    index('records_pull').on(table.ownerId, table.resource, table.syncedAtMs),
    index('records_project').on(table.projectId),
  ],
);

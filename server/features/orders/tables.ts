// Supply orders. A paid one outlives its owner's account, so `ownerId` is no foreign key.
import { ORDER_STATUSES, type SupplyOrder } from '@core/records';
import { bigint, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    /** When it took this status. */
    movedAt: moment().notNull(),
    paidAt: moment(),
    /** When a request last took the right to charge it. */
    claimedAt: moment(),
    syncedAtMs: bigint({ mode: 'number' }).notNull(),
    body: json().$type<SupplyOrder>().notNull(),
  },
  (table) => [
    index('orders_by_owner').on(table.ownerId, table.syncedAtMs),
    index('orders_by_status').on(table.status, table.movedAt),
    index('orders_by_payment').on(table.paidAt),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

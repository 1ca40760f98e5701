// An account: the address that signs in to it, and the clock that orders its changes.
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  /** Null from the moment deletion is asked for, which closes the account. */
  email: text().unique(),
  /** The last `syncedAt` given out, in milliseconds. */
  clock: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: moment().notNull(),
});

/** The owner of a row that the purge removes with its account. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

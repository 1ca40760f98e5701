// What a database knows about itself.
import { boolean, integer, pgTable } from 'drizzle-orm/pg-core';

/** One row, written when the database is first opened. */
export const installation = pgTable('installation', {
  id: integer().primaryKey(),
  production: boolean().notNull(),
});

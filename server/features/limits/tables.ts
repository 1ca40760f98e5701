// Counts of recent attempts, shared by every API process.
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';

export const rateCounters = pgTable('rate_counters', {
  /** A hash, so that no e-mail or IP address is stored as such. */
  key: text().primaryKey(),
  hits: integer().notNull(),
  expiresAt: moment().notNull(),
});

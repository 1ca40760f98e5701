// Sessions, and the e-mail codes that lead to one.
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';
import { owner } from '../accounts/tables';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), ownerId: owner(), lastUsedAt: moment().notNull() },
  (table) => [index('sessions_owner').on(table.ownerId)],
);

/** An address has one code at a time: the last one sent. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

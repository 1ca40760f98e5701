// Sessions, and the two ways to get one.
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';
import { accounts, owner } from '../accounts/tables';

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

export const passkeys = pgTable(
  'passkeys',
  {
    /** The credential's id and its public key, both in base64url. */
    id: text().primaryKey(),
    publicKey: text().notNull(),
    ownerId: owner(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index('passkeys_owner').on(table.ownerId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Set for adding a passkey, null for signing in. */
  ownerId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
  expiresAt: moment().notNull(),
});

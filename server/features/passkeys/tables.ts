// Passkeys, and the challenges that are waiting for an answer.
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';
import { accounts, owner } from '../accounts/tables';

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

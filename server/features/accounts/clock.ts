// The owner's clock, which gives every change its `syncedAt`. Advancing it locks the account's row
// until commit, so an account's changes commit in the order of their stamps and a pull skips none.
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { Refusal } from '../../http/errors';
import { accounts } from './tables';

export const accountDeleted = () =>
  new Refusal(401, 'account_deleted', 'This account has been deleted.');

async function advance(tx: Db, ownerId: string, nowMs: number, count: number) {
  const [account] = await tx
    .update(accounts)
    .set({ clock: sql`greatest(${accounts.clock}, ${nowMs}) + ${count}` })
    .where(eq(accounts.id, ownerId))
    .returning({ clock: accounts.clock, email: accounts.email });
  return account;
}

/**
 * Call first in a transaction that writes for a signed-in account. Reserves `count` consecutive
 * milliseconds and returns the first.
 */
export async function takeStamps(tx: Db, ownerId: string, nowMs: number, count = 1) {
  const account = await advance(tx, ownerId, nowMs, count);
  if (!account?.email) throw accountDeleted();
  return account.clock - count + 1;
}

/** One stamp for a change that the supplier or a job makes, when the owner may be gone. */
export async function takeStampOnBehalf(tx: Db, ownerId: string, nowMs: number) {
  return (await advance(tx, ownerId, nowMs, 1))?.clock ?? nowMs;
}

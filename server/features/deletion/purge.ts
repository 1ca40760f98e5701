// Closing an account at once, and erasing it soon after.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import type { Context } from '../../context';
import { takeStamps } from '../accounts/clock';
import { accounts } from '../accounts/tables';
import { forgetAddress } from '../auth/emailCodes';
import { sessions } from '../auth/tables';
import { purgeOrders } from '../orders/queries';
import { passkeys } from '../passkeys/tables';
import { deletionRequests } from './tables';

/** Every way in ends here, and the address is free for a new account. */
export async function closeAccount(tx: Db, ownerId: string, nowMs: number) {
  await takeStamps(tx, ownerId, nowMs, 0);
  const thisAccount = eq(accounts.id, ownerId);
  const [account] = await tx.select({ email: accounts.email }).from(accounts).where(thisAccount);
  await forgetAddress(tx, account?.email ?? '');
  await tx.update(accounts).set({ email: null }).where(thisAccount);
  await tx.delete(sessions).where(eq(sessions.ownerId, ownerId));
  await tx.delete(passkeys).where(eq(passkeys.ownerId, ownerId));
  const [request] = await tx
    .insert(deletionRequests)
    .values({ id: randomUUID(), ownerId, requestedAt: new Date(nowMs), status: 'pending' })
    .returning();
  return request!;
}

export async function purgeClosedAccounts({ db, now }: Context): Promise<void> {
  const pending = await db
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.status, 'pending'));
  for (const { id, ownerId } of pending) {
    await db.transaction(async (tx) => {
      if (!(await purgeOrders(tx, ownerId, now()))) return;
      // Every table with an `owner()` column follows its account.
      await tx.delete(accounts).where(eq(accounts.id, ownerId));
      await tx.update(deletionRequests).set({ status: 'done' }).where(eq(deletionRequests.id, id));
    });
  }
}

// Session tokens. One reads `<account id>.<secret>`: the id lets a device be told that its account
// was deleted even after the purge, without keeping anything of its session.
import { randomBytes, randomUUID } from 'node:crypto';
import { idField } from '@core/records';
import type { SignInReply } from '@core/records/auth';
import { and, eq, gt, isNotNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal } from '../../http/errors';
import { DAY_MS, HOUR_MS } from '../../time';
import { accountDeleted } from '../accounts/clock';
import { accounts } from '../accounts/tables';
import { deletionRequests } from '../deletion/tables';
import { findRecord } from '../records/queries';
import { digestOf } from './secrets';
import { sessions } from './tables';

const IDLE_MS = 30 * DAY_MS;
/** `lastUsedAt` is written no more often than this, so that a read stays a read. */
const TOUCH_MS = HOUR_MS;
const STAND_IN_SECRET = 'stand-in';

/** Signs in to the address's account, which is made if there is none. */
export async function signIn(
  { db, now }: Context,
  email: string,
  { standIn = false } = {},
): Promise<SignInReply> {
  const at = new Date(now());
  return db.transaction(async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values({ id: randomUUID(), email, createdAt: at })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id });
    const accountId = account!.id;
    const secret = standIn ? STAND_IN_SECRET : randomBytes(32).toString('base64url');
    const token = `${accountId}.${secret}`;
    await tx
      .insert(sessions)
      .values({ tokenHash: digestOf(token), ownerId: accountId, lastUsedAt: at })
      .onConflictDoUpdate({ target: sessions.tokenHash, set: { lastUsedAt: at } });
    const profile = await findRecord(tx, accountId, 'profiles', accountId);
    return { token, accountId, email, profile };
  });
}

export async function accountOfToken({ config, db, now }: Context, token: string): Promise<string> {
  const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in to continue.');
  const [prefix, secret] = token.split('.');
  const accountId = idField.safeParse(prefix).data;
  if (!accountId || (secret === STAND_IN_SECRET && config.mode !== 'local')) throw unauthorized();

  const thisSession = eq(sessions.tokenHash, digestOf(token));
  const [session] = await db
    .select({ ownerId: sessions.ownerId, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(and(thisSession, gt(sessions.lastUsedAt, new Date(now() - IDLE_MS))));
  if (!session) {
    const deleted = await db.$count(deletionRequests, eq(deletionRequests.ownerId, accountId));
    throw deleted ? accountDeleted() : unauthorized();
  }
  if (now() - session.lastUsedAt.getTime() > TOUCH_MS) {
    await db
      .update(sessions)
      .set({ lastUsedAt: new Date(now()) })
      .where(thisSession);
  }
  return session.ownerId;
}

export async function emailOfAccount({ db }: Context, accountId: string): Promise<string> {
  const [account] = await db
    .select({ email: accounts.email })
    .from(accounts)
    .where(and(eq(accounts.id, accountId), isNotNull(accounts.email)));
  if (!account?.email) throw accountDeleted();
  return account.email;
}

export async function revokeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digestOf(token)));
}

export async function dropIdleSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, new Date(now() - IDLE_MS)));
}

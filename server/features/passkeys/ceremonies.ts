// Adding a passkey and proving one. Each challenge is answered once, within five minutes.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal } from '../../http/errors';
import { MINUTE_MS } from '../../time';
import { takeStamps } from '../accounts/clock';
import { emailOfAccount } from '../auth/sessions';
import type { RelyingParty } from './relyingParty';
import { passkeyChallenges, passkeys } from './tables';

const CHALLENGE_MS = 5 * MINUTE_MS;

const refused = (message = 'The passkey was not accepted. Try again, or use an e-mail code.') =>
  new Refusal(400, 'passkey_refused', message);

async function remembered<T extends { challenge: string }>(
  { db, now }: Context,
  ownerId: string | null,
  options: T,
): Promise<T> {
  const expiresAt = new Date(now() + CHALLENGE_MS);
  await db.insert(passkeyChallenges).values({ challenge: options.challenge, ownerId, expiresAt });
  return options;
}

function expectations({ db, now }: Context, party: RelyingParty, ownerId: string | null) {
  const table = passkeyChallenges;
  const expectedChallenge = async (challenge: string) => {
    const ofOwner = ownerId ? eq(table.ownerId, ownerId) : isNull(table.ownerId);
    const spent = await db
      .delete(table)
      .where(and(eq(table.challenge, challenge), ofOwner, gt(table.expiresAt, new Date(now()))))
      .returning();
    return spent.length > 0;
  };
  return { expectedChallenge, expectedOrigin: party.origins, expectedRPID: party.id };
}

export async function registrationOptions(context: Context, party: RelyingParty, ownerId: string) {
  const known = await context.db
    .select({ id: passkeys.id })
    .from(passkeys)
    .where(eq(passkeys.ownerId, ownerId));
  const options = await generateRegistrationOptions({
    rpID: party.id,
    rpName: party.id,
    userID: new TextEncoder().encode(ownerId),
    userName: await emailOfAccount(context, ownerId),
    excludeCredentials: known,
    // Discoverable, so that signing in needs no address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CHALLENGE_MS,
  });
  return remembered(context, ownerId, options);
}

export async function registerPasskey(
  context: Context,
  party: RelyingParty,
  ownerId: string,
  response: RegistrationResponseJSON,
): Promise<void> {
  const expected = expectations(context, party, ownerId);
  const result = await verifyRegistrationResponse({ response, ...expected }).catch(() => null);
  if (!result?.verified) throw refused();
  const { id, publicKey, counter } = result.registrationInfo.credential;
  await context.db.transaction(async (tx) => {
    await takeStamps(tx, ownerId, context.now(), 0);
    const added = await tx
      .insert(passkeys)
      .values({
        id,
        ownerId,
        counter,
        publicKey: Buffer.from(publicKey).toString('base64url'),
        createdAt: new Date(context.now()),
      })
      .onConflictDoNothing()
      .returning({ id: passkeys.id });
    if (added.length === 0) throw refused('That passkey has been added already.');
  });
}

export async function signInOptions(context: Context, party: RelyingParty) {
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    userVerification: 'required',
    timeout: CHALLENGE_MS,
  });
  return remembered(context, null, options);
}

/** Resolves to the account that the passkey belongs to. */
export async function provePasskey(
  context: Context,
  party: RelyingParty,
  response: AuthenticationResponseJSON,
): Promise<string> {
  const thisKey = eq(passkeys.id, response.id);
  const [passkey] = await context.db.select().from(passkeys).where(thisKey);
  if (!passkey) throw refused('That passkey belongs to no account here. Use an e-mail code.');
  const result = await verifyAuthenticationResponse({
    response,
    credential: { ...passkey, publicKey: Buffer.from(passkey.publicKey, 'base64url') },
    ...expectations(context, party, null),
  }).catch(() => null);
  if (!result?.verified) throw refused();
  await context.db
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter })
    .where(thisKey);
  return passkey.ownerId;
}

export async function dropLapsedChallenges({ db, now }: Context): Promise<void> {
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, new Date(now())));
}

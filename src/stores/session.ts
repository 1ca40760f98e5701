// Who is signed in on this device, and every way that this begins or ends.
import type { DeletionRequest, Profile } from '@core/records';
import { signInReplySchema, type SignInReply } from '@core/records/auth';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { api, apiFor, setApiListeners } from '@/services/api';
import { reportCrash, startCrashReports } from '@/services/crash';
import { watchNetwork } from '@/services/network';
import { disk } from '@/services/storage/disk';
import { NewerFormatError, prepareDisk } from '@/services/storage/format';
import { tokenVault } from '@/services/token';

import {
  catchUp,
  closeAccount,
  eraseAccount,
  finishErasing,
  loadAccount,
  registerOwner,
} from './accountLifecycle';
import { setOnline } from './connection';
import { openAccountOrNull } from './openAccount';
import { serverClock } from './records';

const signInSchema = signInReplySchema.omit({ profile: true });
type SignIn = Omit<SignInReply, 'profile'>;

/** Why the Sign-in screen is showing, when there is something to say. */
export type Farewell =
  | { reason: 'expired'; email: string; hasUnsent: boolean }
  | { reason: 'deletion_requested'; request: DeletionRequest }
  | { reason: 'deleted_elsewhere' }
  | { reason: 'cannot_open'; message: string };

type SessionState = {
  phase: 'starting' | 'signed_out' | 'signed_in';
  accountId: string | null;
  email: string | null;
  farewell: Farewell | null;
};

const NOBODY = { accountId: null, email: null, farewell: null };

export const useSession = create<SessionState>(() => ({ phase: 'starting', ...NOBODY }));

let current: SignIn | null = null;
let started = false;
let lastChange: Promise<unknown> = Promise.resolve();

/** Sessions begin and end one at a time, whichever button, reply or tab asks for it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

/** Call once at launch. It never waits for the network, and never rejects. */
export function startSession(): Promise<void> {
  if (!started) listen();
  started = true;
  return inTurn(async () => {
    // iOS keeps Keychain items when an app is removed, and a fresh install starts signed out.
    if ((await prepareDisk(disk)).fresh) await tokenVault.clear();
    await serverClock.load();
    await followVault();
  }).catch(cannotOpen);
}

export function beginSession(reply: SignInReply): Promise<void> {
  return inTurn(async () => {
    const signIn = signInSchema.parse(reply);
    await leave(null);
    await registerOwner(signIn.accountId, signIn.email);
    await enter(signIn, reply.profile);
    await tokenVault.write(JSON.stringify(signIn));
  });
}

/** Unsent work stays on the device for the account's next sign-in. Otherwise its data is erased. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    if (!current) return;
    // Offline, the token cannot be revoked; the device forgets it and it lapses.
    apiFor(current.token)
      .post('/auth/sign-out')
      .catch(() => {});
    await end({ erase: !hasUnsent(), farewell: null });
  });
}

/** Rejects, changing nothing, if the server cannot take the request. */
export function deleteMyData(): Promise<void> {
  return inTurn(async () => {
    const { data: request } = await api.post<DeletionRequest>('/deletion-requests');
    await end({ erase: true, farewell: { reason: 'deletion_requested', request } });
  });
}

function listen(): void {
  startCrashReports();
  setApiListeners({
    onReply(serverTimeMs) {
      if (serverTimeMs) serverClock.observe(serverTimeMs);
      setOnline(true);
    },
    onSilence() {
      setOnline(false);
      openAccountOrNull()?.scheduler.afterSilence();
    },
    onUnauthorized: (token, code) => void inTurn(() => refused(token, code)).catch(reportCrash),
  });
  const catchUpIfStarted = () => useSession.getState().phase !== 'starting' && catchUp();
  watchNetwork((connected) => {
    setOnline(connected);
    if (connected) catchUpIfStarted();
  });
  AppState.addEventListener('change', (state) => state === 'active' && catchUpIfStarted());
  tokenVault.watch(() => void inTurn(followVault).catch(cannotOpen));
}

async function refused(token: string, code: string): Promise<void> {
  if (current?.token !== token) return;
  if (code === 'account_deleted') {
    return end({ erase: true, farewell: { reason: 'deleted_elsewhere' } });
  }
  const farewell = { reason: 'expired', email: current.email, hasUnsent: hasUnsent() } as const;
  return end({ erase: false, farewell });
}

/** Takes on whatever sign-in is stored, at launch and when another tab has changed it. */
async function followVault(): Promise<void> {
  const stored = await readVault();
  if (stored && stored.token === current?.token) return;
  const left = current;
  if (left || !stored) await leave(null);
  if (left) await finishErasing(left.accountId);
  if (stored) await enter(stored, null);
  else catchUp();
}

async function readVault(): Promise<SignIn | null> {
  try {
    return signInSchema.parse(JSON.parse((await tokenVault.read()) ?? ''));
  } catch {
    // Nothing stored, or a Keystore entry that did not survive a restore: sign in again.
    return null;
  }
}

async function enter(signIn: SignIn, profile: Profile | null): Promise<void> {
  const { accountId, token, email } = signIn;
  const { engine } = await loadAccount(accountId, token);
  if (profile) await engine.accept('profiles', profile);
  current = signIn;
  useSession.setState({ phase: 'signed_in', accountId, email, farewell: null });
  catchUp();
}

async function leave(farewell: Farewell | null): Promise<void> {
  current = null;
  useSession.setState({ phase: 'signed_out', ...NOBODY, farewell });
  await closeAccount();
}

async function end({ erase, farewell }: { erase: boolean; farewell: Farewell | null }) {
  const ending = current;
  await leave(farewell);
  // Erased first: if the app is killed here, the refused token brings it back to this point.
  if (ending && erase) await eraseAccount(ending.accountId);
  if ((await readVault())?.token === ending?.token) await tokenVault.clear();
}

function hasUnsent(): boolean {
  return (openAccountOrNull()?.engine.queue.length ?? 0) > 0;
}

async function cannotOpen(error: unknown): Promise<void> {
  const isNewer = error instanceof NewerFormatError;
  if (!isNewer) reportCrash(error);
  const message = isNewer ? error.message : "This device's storage could not be opened.";
  await leave({ reason: 'cannot_open', message });
}

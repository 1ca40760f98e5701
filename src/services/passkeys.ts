// Passkey ceremonies with the server. The library loads on first use, because Expo Go lacks it.
import type { SignInReply } from '@core/records/auth';

import { api } from './api';

const UNSUPPORTED = 'Passkeys are not available here. Use an e-mail code instead.';

/** What browsers, iOS and Android call each outcome, in the error's name, code or message. */
const CANCELLED = /NotAllowedError|AbortError|User_?Cancelled/i;
const FAILURES: [RegExp, string][] = [
  [/InvalidState/i, 'This device already has a passkey for your account.'],
  [/NoCredentials/i, 'This device has no passkey for the app. Use an e-mail code instead.'],
  [/SecurityError|Not_?Supported|Not_?Configured/i, UNSUPPORTED],
];

/** False if the person closed the prompt. */
export async function addPasskey(): Promise<boolean> {
  const { create } = await loadLibrary();
  const { data: options } = await api.post('/auth/passkey/register-options');
  const credential = await create(options).catch(nullIfCancelled);
  if (credential) await api.post('/auth/passkey/register', credential);
  return credential !== null;
}

/** Null if the person closed the prompt. */
export async function provePasskey(): Promise<SignInReply | null> {
  const { get } = await loadLibrary();
  const { data: options } = await api.post('/auth/passkey/options');
  const credential = await get(options).catch(nullIfCancelled);
  return credential && (await api.post<SignInReply>('/auth/passkey/verify', credential)).data;
}

async function loadLibrary() {
  const library = await import('react-native-passkeys').catch(() => null);
  if (!library?.isSupported()) throw new Error(UNSUPPORTED);
  return library;
}

function nullIfCancelled(error: Error & { code?: unknown }): null {
  const words = `${error.name} ${error.code} ${error.message}`;
  if (CANCELLED.test(words)) return null;
  const known = FAILURES.find(([pattern]) => pattern.test(words));
  throw new Error(known?.[1] ?? 'The passkey did not work. Try again, or use an e-mail code.');
}

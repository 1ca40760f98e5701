// The two ways in: a code sent by e-mail, and a passkey.
import type { SignInReply } from '@core/records/auth';

import { api } from '@/services/api';
import { provePasskey } from '@/services/passkeys';

import { beginSession } from './session';

export async function sendSignInCode(email: string): Promise<void> {
  await api.post('/auth/email-code', { email });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await beginSession((await api.post<SignInReply>('/auth/verify', { email, code })).data);
}

export async function signInWithPasskey(): Promise<void> {
  const reply = await provePasskey();
  if (reply) await beginSession(reply);
}

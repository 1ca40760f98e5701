// Sends whose reply never came. Until the server says whether it stored one, its project may be a
// draft or already sent, so it takes no edit. The doubt is on disk and outlasts a restart.
import { create } from 'zustand';

import { OfflineError } from '@/services/api';

import { accountValue, syncNow } from './records';

const nameOf = (projectId: string) => `send-unanswered:${projectId}`;

/** Changes whenever a doubt begins or ends; the doubts themselves are kept with the account. */
const useDoubtVersion = create(() => 0);

const uploads = new Map<string, Promise<unknown>>();

const inDoubt = (projectId: string) => accountValue.get(nameOf(projectId)) === true;

export const useSendInDoubt = (projectId: string) => useDoubtVersion(() => inDoubt(projectId));

export async function setSendInDoubt(projectId: string, doubt: boolean): Promise<void> {
  if (inDoubt(projectId) === doubt) return;
  await accountValue.set(nameOf(projectId), doubt || undefined);
  useDoubtVersion.setState((version) => version + 1, true);
}

/** Notes the doubt before the upload starts, and lifts it once the upload has succeeded. */
export function whileInDoubt<T>(projectId: string, upload: () => Promise<T>): Promise<T> {
  const done = setSendInDoubt(projectId, true).then(async () => {
    const result = await upload();
    // A doubt left behind costs one more sync; it must not hide a Send that succeeded.
    await setSendInDoubt(projectId, false).catch(() => {});
    return result;
  });
  uploads.set(projectId, done);
  return done.finally(() => uploads.delete(projectId));
}

/** Call before changing a project. Once it resolves, the project's status is the server's. */
export async function learnSendOutcome(projectId: string): Promise<void> {
  await uploads.get(projectId)?.catch(() => {});
  if (!inDoubt(projectId)) return;
  try {
    await syncNow();
  } catch (cause) {
    if (!(cause instanceof OfflineError)) throw cause;
    throw new Error(
      "You're offline, and this project's proposal may have been sent. Connect once to find out before you change it.",
      { cause },
    );
  }
  await setSendInDoubt(projectId, false);
}

// Opens an account's data on this device and keeps it in step with the server; closes or erases it.
import { ApiError, apiFor, OfflineError, setApiToken } from '@/services/api';
import { postForm } from '@/services/api/multipart';
import { reportCrash } from '@/services/crash';
import { accountFiles } from '@/services/files';
import { newId } from '@/services/ids';
import { forgetSharedFiles } from '@/services/sharing';
import { disk } from '@/services/storage/disk';
import { StorageError } from '@/services/storage/types';
import { SyncEngine } from '@/services/sync/engine';
import { accountPrefix } from '@/services/sync/replica';
import { SyncScheduler } from '@/services/sync/scheduler';
import { httpTransport } from '@/services/sync/transport';
import { EMPTY_VIEW } from '@/services/sync/view';

import { forgetCatalog, loadCatalogCache, refreshCatalog, useCatalog } from './catalog';
import { openAccountOrNull, setOpenAccount, type OpenAccount } from './openAccount';
import { serverClock, useRecords } from './records';
import { refreshServerInfo, useServerInfo } from './serverInfo';
import { showQueue, useUnsent } from './unsent';

/** Names each account with data here by its e-mail address, until that data is erased. */
const OWNERS = 'owner/';
const CATALOG_FRESH_MS = 60 * 60 * 1000;

export async function loadAccount(accountId: string, token: string): Promise<OpenAccount> {
  const files = accountFiles(accountId);
  const engine = new SyncEngine({
    accountId,
    disk,
    files,
    clock: serverClock,
    transport: httpTransport(apiFor(token), postForm),
    writerTag: newId().slice(0, 8),
    onChange(view, queue) {
      useRecords.setState(view);
      showQueue(queue);
    },
  });
  const scheduler = new SyncScheduler((options) => engine.sync(options), afterSync);
  const account = { engine, scheduler, files };
  setOpenAccount(account);
  setApiToken(token);
  await engine.open();
  await loadCatalogCache(account);
  useRecords.setState({ loading: !engine.hasPulled });
  return account;
}

/** Fetches everything that may have changed while the app was away. */
export function catchUp(): void {
  const account = openAccountOrNull();
  refreshServerInfo().catch(() => {});
  if (!account) return;
  account.scheduler.soon();
  refreshCatalog().catch(() => {});
}

function afterSync(failure: unknown): void {
  useRecords.setState({ loading: false });
  useUnsent.setState({ failure: failure instanceof Error ? failure : null });
  if (failure) {
    const expected = [OfflineError, ApiError, StorageError].some((type) => failure instanceof type);
    if (!expected) reportCrash(failure);
    return;
  }
  const { failed, fetchedAt } = useCatalog.getState();
  const ageMs = Date.parse(serverClock.now()) - Date.parse(fetchedAt ?? '');
  if (failed || ageMs > CATALOG_FRESH_MS) refreshCatalog().catch(() => {});
  if (!useServerInfo.getState().info) refreshServerInfo().catch(() => {});
}

export async function closeAccount(): Promise<void> {
  const account = openAccountOrNull();
  setOpenAccount(null);
  setApiToken(null);
  account?.scheduler.stop();
  await account?.engine.close();
  useRecords.setState({ ...EMPTY_VIEW, loading: false });
  useUnsent.setState({ failure: null });
  showQueue([]);
  forgetCatalog();
}

export async function eraseAccount(accountId: string): Promise<void> {
  // Cursors first: one that outlived its records would keep them from ever being pulled again.
  await disk.clear(`${accountPrefix(accountId)}cursor/`);
  await accountFiles(accountId).clear();
  forgetSharedFiles();
  await disk.clear(accountPrefix(accountId));
  await disk.write([[OWNERS + accountId, null]]);
}

/** If another tab erased the account, this one may have written a little more of it meanwhile. */
export async function finishErasing(accountId: string): Promise<void> {
  if ((await disk.get(OWNERS + accountId)) === null) await eraseAccount(accountId);
}

/** An address gets a new account id only after deletion, so its older data here is erased. */
export async function registerOwner(accountId: string, email: string): Promise<void> {
  for (const [key, address] of await disk.entries(OWNERS)) {
    const otherId = key.slice(OWNERS.length);
    if (address === email && otherId !== accountId) await eraseAccount(otherId);
  }
  await disk.write([[OWNERS + accountId, email]]);
}

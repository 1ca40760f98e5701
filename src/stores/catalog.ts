// The supplier's catalog: the cached list at once, then the server's.
import { catalogOf, type Catalog, type Material } from '@core/records';
import { create } from 'zustand';

import { api, OfflineError } from '@/services/api';

import { openAccount, openAccountOrNull, type OpenAccount } from './openAccount';
import { accountValue, serverNow } from './records';

const FILE_KEY = 'catalog';
const FETCHED_AT = 'catalog-fetched-at';

type CatalogState = {
  catalog: Catalog;
  materials: readonly Material[];
  /** Null while the catalog is empty. */
  currency: string | null;
  fetchedAt: string | null;
  /** The last refresh failed, so these are the prices as of `fetchedAt`. */
  failed: boolean;
  loading: boolean;
};

const NO_CATALOG: CatalogState = {
  ...listed([]),
  fetchedAt: null,
  failed: false,
  loading: false,
};

export const useCatalog = create<CatalogState>(() => NO_CATALOG);

/** The shown list as the server wrote it. The same text again keeps every cached estimate. */
let shownText = '';
let refresh: { account: OpenAccount; done: Promise<void> } | null = null;

function listed(materials: readonly Material[]) {
  return { materials, catalog: catalogOf(materials), currency: materials[0]?.currency ?? null };
}

function materialsIn(text: string): Material[] | null {
  try {
    const parsed: unknown = JSON.parse(text);
    return Array.isArray(parsed) ? parsed : null;
  } catch {
    return null;
  }
}

export async function loadCatalogCache({ engine, files }: OpenAccount): Promise<void> {
  const bytes = await files.read(FILE_KEY);
  const text = bytes ? new TextDecoder().decode(bytes) : '';
  const materials = materialsIn(text);
  if (!materials) return;
  shownText = text;
  // The list is written before its time, so a restart between the two leaves only the list.
  const fetchedAt =
    (engine.value(FETCHED_AT) as string | undefined) ?? materials[0]?.updatedAt ?? null;
  useCatalog.setState({ ...listed(materials), fetchedAt });
}

export function forgetCatalog(): void {
  shownText = '';
  useCatalog.setState(NO_CATALOG);
}

/** Rejects when the call fails, and keeps the list it had. */
export async function refreshCatalog(): Promise<void> {
  const account = openAccount();
  if (refresh?.account !== account) {
    const done = fetchCatalog(account).finally(() => {
      if (refresh?.done === done) refresh = null;
    });
    refresh = { account, done };
  }
  await refresh.done;
}

async function fetchCatalog(account: OpenAccount): Promise<void> {
  const stillOpen = () => openAccountOrNull() === account;
  useCatalog.setState({ loading: true });
  try {
    const { data: text } = await api.get<string>('/materials', { responseType: 'text' });
    if (!stillOpen()) return;
    const changed = text !== shownText;
    if (changed) {
      const materials = materialsIn(text);
      if (!materials) throw new OfflineError();
      shownText = text;
      useCatalog.setState(listed(materials));
    }
    const fetchedAt = serverNow();
    useCatalog.setState({ fetchedAt, failed: false, loading: false });
    await keep(account, changed ? text : null, fetchedAt);
  } catch (error) {
    if (stillOpen()) useCatalog.setState({ failed: true, loading: false });
    throw error;
  }
}

async function keep({ files }: OpenAccount, text: string | null, fetchedAt: string) {
  try {
    if (text !== null) await files.write(FILE_KEY, new TextEncoder().encode(text));
    await accountValue.set(FETCHED_AT, fetchedAt);
  } catch {
    // A full device still shows today's prices, and the next refresh tries to keep them again.
    shownText = '';
  }
}

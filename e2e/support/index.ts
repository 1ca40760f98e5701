// Playwright's `test` with a real server, a new account, and a console that must stay clean.
import { test as base, expect, type Page, type WorkerFixture } from '@playwright/test';
import axe from 'axe-core';

import { createAccount, type Account } from './account';
import { signInAndSettle } from './browser';
import { startServer, type RunningServer } from './server';

export { expect };
export { createAccount } from './account';
export { captureFile, openTab, pdfText, signIn, signInAndSettle } from './browser';
export { startServer, SUPPLIER_TOKEN } from './server';

interface Fixtures {
  /** With `test.use`: fields laid over the account's profile, or null for none. */
  profile: Record<string, unknown> | null;
  account: Account;
  /** Signs the account in, then goes to a path under /app/. Seed first: the app pulls at sign-in. */
  openApp: (path?: string) => Promise<void>;
  /** Lets console errors that match pass, in a test that causes them. */
  allowConsole: (pattern: RegExp) => void;
}

/** Chromium logs every refused or failed request, which offline and bad-input tests provoke. */
const REFUSED_REQUEST = /^Failed to load resource: (net::|.* status of (401|402|409|422))/;

/** Each call gives its tests a server that no other call's tests share. */
export const serverFixture = (
  env?: Record<string, string>,
): [WorkerFixture<RunningServer, object>, { scope: 'worker'; timeout: number }] => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async ({}, provide) => {
    const server = await startServer({ env });
    await provide(server);
    await server.stop();
  },
  { scope: 'worker', timeout: 120_000 },
];

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: serverFixture(),
  baseURL: ({ server }, provide) => provide(server.url),
  profile: [{}, { option: true }],
  account: async ({ server, profile }, provide) =>
    provide(await createAccount(server.url, profile)),
  openApp: ({ page, account }, provide) =>
    provide(async (path) => {
      await signInAndSettle(page, account);
      if (path) await page.goto(`/app/${path}`, { waitUntil: 'networkidle' });
    }),
  allowConsole: [
    async ({ context }, provide) => {
      const allowed = [REFUSED_REQUEST];
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await provide((pattern) => void allowed.push(pattern));
      const unexpected = errors.filter((text) => !allowed.some((pattern) => pattern.test(text)));
      expect(unexpected, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

/** Where the window's edge cuts through a control, axe compares its name with half of its text. */
async function isMisread(page: Page, rule: string, { target }: axe.NodeResult) {
  if (rule !== 'label-content-name-mismatch') return false;
  return page.locator(String(target[0])).evaluate((control) => {
    const { top, bottom, left, right } = control.getBoundingClientRect();
    return top < 0 || left < 0 || bottom > innerHeight || right > innerWidth;
  });
}

/** Fails on any serious or critical finding of axe on what the page shows now. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const findings: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const node of nodes) {
      if (await isMisread(page, id, node)) continue;
      findings.push(`${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);
    }
  }
  expect(findings, 'accessibility findings').toEqual([]);
}

/** Call before the app is opened. */
export function chooseLightTheme(page: Page) {
  return page.addInitScript(() => localStorage.setItem('scheme.v1', 'light'));
}

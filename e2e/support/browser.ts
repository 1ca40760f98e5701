// Chromium as a phone, and the steps that tests, benchmarks and scripts all take in it.
import type { BrowserContextOptions, LaunchOptions, Page, Request } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder: string) => path.join(folder, name)),
  )
  .find((file) => existsSync(file));

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
} satisfies BrowserContextOptions;

const QUIET_MS = 500;

/** Playwright's 'networkidle' comes once a page load, so it cannot wait for what follows sign-in. */
function watchRequests(page: Page) {
  const open = new Set<Request>();
  let catalogCame = false;
  let lastEnd = 0;
  const end = (request: Request) => {
    open.delete(request);
    catalogCame ||= request.url().endsWith('/materials');
    lastEnd = Date.now();
  };
  page.on('request', (request) => void (request.url().startsWith('http') && open.add(request)));
  page.on('requestfinished', end).on('requestfailed', end);
  return () => catalogCame && open.size === 0 && Date.now() - lastEnd > QUIET_MS;
}

/** Signs in, and waits until the records, the catalog and the lazy chunks are on the device. */
export async function signInAndSettle(page: Page, account: { url: string; email: string }) {
  const settled = watchRequests(page);
  await signIn(page, account);
  while (!settled()) await page.waitForTimeout(50);
}

/** Signs in through the screen with the local server's stand-in code. */
export async function signIn(page: Page, { url, email }: { url: string; email: string }) {
  await page.goto(`${url}/app/`);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByLabel('Code', { exact: true });
  await code.fill('000000');
  await code.waitFor({ state: 'detached' });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** The file that `action` shares. A browser without a share sheet downloads it. */
export async function captureFile(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    action(),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** A PDF's text with its columns kept, and a form feed after each page. */
export function pdfText(bytes: Uint8Array): string {
  return execFileSync('pdftotext', ['-layout', '-enc', 'UTF-8', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  });
}

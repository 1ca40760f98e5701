// `npm run check:install`: installs the packed tarball, then the git URL of the last commit, each in
// an empty folder outside the checkout, and sends a proposal through the command that it provides.
import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createAccount } from '../e2e/support/account';
import {
  captureFile,
  LAUNCH_OPTIONS,
  pdfText,
  PHONE,
  signInAndSettle,
} from '../e2e/support/browser';
import { startServer } from '../e2e/support/server';
import { bin, name, version } from '../package.json';

function npm(cwd: string, ...args: string[]) {
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const SOURCES: Record<string, (folder: string) => string> = {
  tarball(folder) {
    npm('.', 'pack', '--pack-destination', folder);
    return path.join(folder, `${name}-${version}.tgz`);
  },
  git: () => `git+${pathToFileURL(process.cwd()).href}`,
};

async function sendProposal(url: string) {
  const account = await createAccount(url);
  const { project } = await account.seedProject({ name: 'Hall cabinet' }, [{}], {
    name: 'Jan Kowalski',
  });
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage(PHONE);
    await signInAndSettle(page, account);
    await page.goto(`${url}/app/project/${project.id}/proposal`);
    const pdf = await captureFile(page, async () => {
      await page.getByTestId('send-proposal').click();
      // The seeded cabinet has no edging or hardware, which Send asks about.
      await page.getByTestId('question').getByRole('button').first().click();
    });
    assert.match(pdfText(pdf.bytes), /Jan Kowalski/);
    assert.equal((await account.get(`/projects/${project.id}`)).status, 'proposal_sent');
  } finally {
    await browser.close();
  }
}

async function check(source: string, specIn: (folder: string) => string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'furniture-install-'));
  try {
    console.log(`Installing from the ${source} source…`);
    writeFileSync(path.join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', '--no-fund', specIn(folder));
    assert.ok(!existsSync(path.join(folder, 'node_modules/expo')), 'Expo was installed too');

    const server = await startServer({
      entry: path.join(folder, 'node_modules/.bin', ...Object.keys(bin)),
    });
    await sendProposal(server.url).finally(server.stop);
    console.log('It serves the app, and a proposal was sent through it.');
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

async function main() {
  const only = process.argv[2];
  assert.ok(!only || only in SOURCES, `Name one of: ${Object.keys(SOURCES).join(', ')}.`);
  for (const [source, specIn] of Object.entries(SOURCES)) {
    if (!only || only === source) await check(source, specIn);
  }
}

void main();

// `npm run screenshots` remakes the README's pictures from the built app.
import { chromium } from '@playwright/test';

import { createAccount } from '../e2e/support/account';
import { LAUNCH_OPTIONS, PHONE, signIn } from '../e2e/support/browser';
import { KITCHEN_UNITS } from '../e2e/support/kitchen';
import { startServer } from '../e2e/support/server';

async function main() {
  const server = await startServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const profile = { name: 'Sample maker', businessName: 'Sample Workshop' };
    const account = await createAccount(server.url, profile);
    const { project, items } = await account.seedProject({ name: 'Oak kitchen' }, KITCHEN_UNITS, {
      name: 'Sample client',
    });
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
    await signIn(page, account);
    await page.getByTestId('project-card').waitFor();
    const open = (path: string) => page.goto(`${server.url}/app/project/${project.id}/${path}`);
    const save = async (name: string, testId: string) => {
      await page.getByTestId(testId).first().waitFor();
      await page.waitForLoadState('networkidle');
      await page.screenshot({ path: `docs/images/${name}.png` });
    };

    await open(`item/${items[0].id}`);
    await save('calculator', 'item-drawing');
    await open('parts');
    await page.getByText('Layout', { exact: true }).click();
    await page
      .getByTestId('sheet')
      .first()
      .evaluate((card) => card.scrollIntoView());
    await save('layout', 'sheet');
    await open('proposal');
    await save('proposal', 'proposal-preview');
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();

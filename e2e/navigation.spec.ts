// The browser's own Back, reload and address bar.
import { expect, openTab, test } from './support';

const title = (page) => page.getByRole('heading', { level: 1 });

test('Back retraces screens and tabs, and a reloaded screen can still go back', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Edit cutting' }).click();
  await expect(page).toHaveURL(/\/app\/account\/edit\/cutting$/);
  await page.goBack();
  await expect(title(page)).toHaveText('Account');
  await page.goBack();
  await expect(title(page)).toHaveText('Workshop');

  await page.goto('/app/account/edit/cutting');
  await expect(title(page)).toHaveText('Cutting');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(title(page)).toHaveText('Workshop');
});

test('Back asks before typing is lost', async ({ page, openApp }) => {
  await openApp('account');
  await page.getByRole('button', { name: 'Edit cutting' }).click();
  const kerf = page.getByRole('textbox', { name: 'Kerf' });
  await kerf.fill('3');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(kerf).toHaveValue('3');
  await expect(page).toHaveURL(/edit\/cutting$/);

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(title(page)).toHaveText('Account');
  await expect(page).toHaveURL(/\/app\/account$/);
});

test('an address leads to Sign-in when signed out, and an unknown one to the Workshop', async ({
  page,
  openApp,
}) => {
  await page.goto('/app/account/edit/pricing');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await openApp('no/such/screen');
  await expect(title(page)).toHaveText('Workshop');
});

test('the keyboard reaches only the screen in front', async ({ page, openApp }) => {
  await openApp('account');
  await openTab(page, 'Analytics');
  for (let presses = 0; presses < 25; presses += 1) {
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]')),
    ).toBeNull();
  }
  await page.getByRole('tab', { name: 'Orders' }).press('Enter');
  await expect(title(page)).toHaveText('Orders');
  await expect(page.getByRole('tab', { name: 'Orders' })).toHaveCSS('outline-style', 'solid');
});

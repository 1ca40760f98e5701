// Ways in and out: the e-mail code, a passkey, and deleting the account.
import { expect, expectAccessible, signIn, test } from './support';
import { PHONE } from './support/browser';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Every key in the app's two IndexedDB databases and in localStorage, with the latter's values. */
const storedOnDevice = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const found = Object.entries(localStorage).flat();
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        found.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())));
      }
    }
    return found.join(' ');
  });

test('a bad address and a wrong code are named, and the local code is given', async ({
  page,
  account,
  allowConsole,
}) => {
  allowConsole(/status of 400/);
  await page.goto('/app/');
  const email = page.getByLabel('E-mail', { exact: true });
  await email.fill('anna');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('name@example.com');
  await expectAccessible(page);

  await email.fill(` ${account.email.toUpperCase()} `);
  await email.press('Enter');
  await expect(page.getByText('Use 000000')).toBeVisible();
  const code = page.getByLabel('Code', { exact: true });
  await code.fill('123456');
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);

  await code.fill('000 000');
  await expect(page.getByRole('tab', { name: 'Workshop' })).toBeVisible();
});

test('a passkey added in Account signs in', async ({ page, context, account, openApp }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await openApp('account');
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('Passkey added')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('already has a passkey')).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page, 'Use a passkey').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText(`Signed in as ${account.email}`)).toBeVisible();
});

test('acceptance 11: Delete my data shows a pending request, signs out and clears every device', async ({
  page,
  browser,
  account,
  openApp,
}) => {
  await account.seedProject();
  const tablet = await browser.newPage(PHONE);
  await signIn(tablet, account);
  await openApp('account');
  expect(await storedOnDevice(page)).toContain(account.id);

  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();

  await expect(page.getByText('Deletion request pending')).toBeVisible();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain(account.id);
  await expect(account.get('/projects')).rejects.toThrow('account_deleted');

  await tablet.reload();
  await expect(tablet.getByText('This account was deleted')).toBeVisible();
  await expect.poll(() => storedOnDevice(tablet)).not.toContain(account.id);
  await tablet.close();
});

// Working without the server: the queue across restarts and tabs, refusals, and a lapsed session.
import { expect, expectAccessible, signIn, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const storedName = (account) => async () => (await account.get('/profiles'))[0].businessName;

/** Cuts off the API alone, so that the page can be loaded again as an installed app can. */
const isApi = (url) => !url.pathname.startsWith('/app');
const cutOff = (context) => context.route(isApi, (route) => route.abort('internetdisconnected'));

async function renameBusiness(page, name) {
  await page.goto('/app/account/edit/business');
  await page.getByRole('textbox', { name: 'Business name', exact: true }).fill(name);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
}

test('offline work survives a restart, and is sent when the network returns', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await openApp();
  await cutOff(context);
  await renameBusiness(page, 'Oak & Ash');

  await page.goto('/app/account');
  await expect(page.getByTestId('business-card')).toContainText('Oak & Ash');
  await expect(page.getByText("You're offline")).toHaveCount(0);
  await page.goto('/app/unsent');
  await expect(page.getByTestId('unsent-entry')).toContainText('Waiting');
  await expectAccessible(page);
  expect(await storedName(account)()).toBe('Nowak Joinery');

  await context.setOffline(true);
  await context.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await storedName(account)()).toBe('Oak & Ash');
});

test('a refused change needs attention, and can be retried or discarded', async ({
  page,
  account,
  openApp,
}) => {
  // The record is spoiled on its way, so that the refusal is the real server's.
  const spoil = () =>
    page.route('**/batch', (route) => {
      const body = route.request().postDataJSON();
      body.writes[0].record.name = '';
      return route.continue({ postData: body });
    });
  const entry = page.getByTestId('unsent-entry');
  await openApp();

  await spoil();
  await renameBusiness(page, 'Oak & Ash');
  await page.goto('/app/unsent');
  await expect(entry).toContainText('Needs attention');
  await expect(entry).toContainText('Enter your name.');
  await expectAccessible(page);
  await page.unrouteAll();
  await page.getByRole('button', { name: /^Retry/ }).click();
  await expect.poll(storedName(account)).toBe('Oak & Ash');

  await spoil();
  await renameBusiness(page, 'Mistake');
  await page.goto('/app/unsent');
  await page.getByRole('button', { name: /^Discard / }).click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await page.goto('/app/account');
  await expect(page.getByTestId('business-card')).toContainText('Oak & Ash');
});

test('a 401 returns to Sign-in and keeps the queue', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await openApp();
  await cutOff(context);
  await renameBusiness(page, 'Oak & Ash');
  await account.send('POST', '/auth/sign-out');

  await context.unrouteAll();
  await page.reload();
  await expect(page.getByTestId('session-ended')).toContainText('unsent changes are safe');
  await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue(account.email);

  await signIn(page, account);
  await expect.poll(() => storedName(account)()).toBe('Oak & Ash');
});

test('signing out with unsent work asks first', async ({ page, context, openApp }) => {
  await openApp();
  await cutOff(context);
  await renameBusiness(page, 'Oak & Ash');
  await page.goto('/app/account');

  await page.getByTestId('sign-out').click();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('business-card')).toContainText('Oak & Ash');
});

test('a second tab shows an unsent edit, sends it once, and follows a sign-out', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await openApp();
  const other = await context.newPage();
  await other.goto('/app/account');
  await cutOff(context);
  await renameBusiness(page, 'Oak & Ash');
  await expect(other.getByTestId('business-card')).toContainText('Oak & Ash');

  let delivered = 0;
  context.on('response', (response) => (delivered += Number(response.url().endsWith('/batch'))));
  await context.setOffline(true);
  await context.unrouteAll();
  await context.setOffline(false);
  await expect.poll(storedName(account)).toBe('Oak & Ash');
  await page.goto('/app/unsent');
  await expect(page.getByText('Everything is sent')).toBeVisible();

  await other.getByTestId('sign-out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(delivered).toBe(1);
});

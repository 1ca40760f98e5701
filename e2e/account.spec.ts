// Profile setup and the Account tab.
import { expect, expectAccessible, openTab, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const storedProfile = (account) => async () => (await account.get('/profiles'))[0];

async function chooseCurrency(page, search, code) {
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill(search);
  await page.getByRole('radio', { name: code }).click();
}

test.describe('a new account', () => {
  test.use({ profile: null });

  test('acceptance 1: sign-in and profile setup lead to the empty Workshop', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp();
    await field(page, 'Your name').fill('Anna Nowak');
    await field(page, 'Business name').fill('Nowak & Daughters');
    await field(page, 'Labour rate').fill('37,50');
    await expectAccessible(page);
    await button(page, 'Open my workshop').click();

    await expect(page.getByText('Create your first project').first()).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText([
      'Workshop',
      'Catalog',
      'Orders',
      'Analytics',
      'Account',
    ]);
    await expect(page.getByRole('tab', { name: 'Workshop' })).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await expect.poll(storedProfile(account)).toMatchObject({
      name: 'Anna Nowak',
      businessName: 'Nowak & Daughters',
      role: 'maker',
      currency: 'EUR',
      defaultMarkupPct: 25,
      labourRatePerHour: 3750,
      exchangeRate: null,
    });
  });

  test('the markup follows the role until it is typed', async ({ page, openApp }) => {
    await openApp();
    const markup = field(page, 'Default markup');
    await button(page, 'Designer').click();
    await expect(button(page, 'Designer')).toHaveAttribute('aria-pressed', 'true');
    await expect(markup).toHaveValue('30');
    await markup.fill('42');
    await button(page, 'Maker').click();
    await expect(markup).toHaveValue('42');
  });

  test('bad input is named beside its field, and another currency needs its rate', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp();
    await chooseCurrency(page, 'zlot', 'PLN');
    await field(page, 'Labour rate').fill('1,200');
    await button(page, 'Open my workshop').click();
    await expect(page.getByRole('alert')).toHaveText([
      /Enter your name/,
      /how many PLN one EUR/,
      /two ways/,
    ]);
    await expect(field(page, 'Your name')).toBeFocused();

    await page.keyboard.type('Anna');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Business name')).toBeFocused();
    await field(page, 'Exchange rate').fill('4,32');
    await field(page, 'Labour rate').fill('1 200');
    await button(page, 'Open my workshop').click();
    await expect
      .poll(storedProfile(account))
      .toMatchObject({ currency: 'PLN', exchangeRate: 4.32, labourRatePerHour: 120_000 });
  });
});

test('changing currency asks for both rates again', async ({ page, account, openApp }) => {
  await openApp('account');
  await button(page, 'Edit pricing').click();
  await chooseCurrency(page, 'jpy', 'JPY');
  await expect(field(page, 'Labour rate')).toHaveValue('');
  await chooseCurrency(page, 'eur', 'EUR');
  await expect(field(page, 'Labour rate')).toHaveValue('40.00');

  await chooseCurrency(page, 'jpy', 'JPY');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/how many JPY one EUR/, /your rate in JPY/]);
  await field(page, 'Exchange rate').fill('170');
  await field(page, 'Labour rate').fill('6500');
  await field(page, 'VAT').fill('10%');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByTestId('pricing-card')).toContainText('¥6,500 an hour');
  await expect
    .poll(storedProfile(account))
    .toMatchObject({ currency: 'JPY', exchangeRate: 170, labourRatePerHour: 6500, vatPct: 10 });
});

test('business details and cutting defaults are saved', async ({ page, account, openApp }) => {
  await openApp();
  await openTab(page, 'Account');
  await button(page, 'Edit business details').click();
  await field(page, 'Address').fill('Stolarska 4\nKraków');
  await field(page, 'Phone').fill('+48 600 100 200');
  await field(page, 'Contact e-mail').fill('anna@example.com');
  await field(page, 'Tax ID').fill('PL123');
  await field(page, 'Standard terms').fill('Half on order.');
  await button(page, 'Save').click();
  await expect(page.getByTestId('business-card')).toContainText('Kraków');

  await button(page, 'Edit cutting').click();
  await field(page, 'Kerf').fill('3,2');
  await field(page, 'Trim').fill('15 mm');
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await expect.poll(storedProfile(account)).toMatchObject({
    address: 'Stolarska 4\nKraków',
    phone: '+48 600 100 200',
    email: 'anna@example.com',
    taxId: 'PL123',
    terms: 'Half on order.',
    kerfMm: 3.2,
    trimMm: 15,
    shareSheets: true,
    labourRatePerHour: 4000,
  });
});

test('the light theme is kept across a reload', async ({ page, openApp }) => {
  await openApp('account');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(28, 20, 16)');
  await button(page, 'Light').click();
  await page.reload();
  await expect(button(page, 'Light')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(232, 213, 183)');
  await expectAccessible(page);
});

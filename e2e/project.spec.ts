// The Workshop and the project editor.
import type { Page } from '@playwright/test';

import { captureFile, expect, expectAccessible, test } from './support';
import { PRICED_CABINET } from './support/pricedCabinet';

/** One sheet at 48.50 and 51.50 of labour. */
const COSTS_100 = { labourHours: 1.2875 };

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const answer = (page: Page, name: string) =>
  page.getByTestId('question').getByRole('button', { name, exact: true }).click();
const total = (page: Page) => page.getByTestId('project-total');
const cards = (page: Page) => page.getByTestId('project-card');

async function addExtra(page: Page, label: string, amount: string) {
  await button(page, 'Add an extra or discount').click();
  await field(page, 'Description').fill(label);
  await field(page, 'Amount').fill(amount);
  await button(page, 'Save extra').click();
}

test('acceptance 4: a cost of 100.00 at 30% markup totals 130.00', async ({
  page,
  account,
  openApp,
}) => {
  await account.seedProject({}, [COSTS_100]);
  await openApp();
  await expect(cards(page)).toContainText('€125.00');
  await expectAccessible(page);
  await cards(page).click();
  await expect(page.getByTestId('project-cost')).toHaveText('€100.00');

  await field(page, 'Markup').fill('3o');
  await expect(page.getByText('Type this in %, not “o”.')).toBeVisible();
  await expect(total(page)).toHaveText('€125.00');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');

  await field(page, 'Markup').fill('30');
  await expect(total(page)).toHaveText('€130.00');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(cards(page)).toContainText('€130.00');
});

test('a new project is stored once there is something to keep', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await button(page, 'New project').click();
  await expect(field(page, 'Project name')).toBeFocused();
  await button(page, 'Back').click();
  await expect(page.getByText('Create your first project')).toBeVisible();

  await button(page, 'New project').click();
  // Slow enough that the project is stored in the middle of the name.
  await page.keyboard.type('Oak ', { delay: 500 });
  await page.keyboard.type('kitchen');
  await expect(field(page, 'Project name')).toHaveValue('Oak kitchen');
  await button(page, 'Client: Pick or add').click();
  await field(page, 'Client name').fill('<b>Smith & Sons</b>');
  await field(page, 'E-mail').fill('smith');
  await button(page, 'Save client').click();
  await expect(page.getByText(/^Enter an e-mail address such as/)).toBeVisible();
  await field(page, 'E-mail').fill('smith@example.com');
  await button(page, 'Save client').click();
  await button(page, 'Edit client').click();
  await field(page, 'Phone').fill('600 100 200');
  await button(page, 'Save client').click();
  await expect(page.getByText('600 100 200 · smith@example.com')).toBeVisible();

  await field(page, 'Notes').fill('Third floor, no lift');
  await page.goBack();
  await expect(cards(page)).toContainText('<b>Smith & Sons</b>');
  await expect
    .poll(() => account.get('/projects'))
    .toMatchObject([{ name: 'Oak kitchen', notes: 'Third floor, no lift' }]);

  await button(page, 'New project').click();
  await button(page, 'Client: Pick or add').click();
  await button(page, /^<b>Smith/).click();
  await expect(button(page, 'Client: <b>Smith & Sons</b>')).toBeVisible();
  await button(page, 'Delete project').click();
  await answer(page, 'Delete');
  await expect(cards(page)).toHaveCount(1);
});

test('extras take no markup, and VAT goes on top', async ({ page, account, openApp }) => {
  const { project } = await account.seedProject({}, [COSTS_100]);
  await openApp(`project/${project.id}`);
  await addExtra(page, 'Delivery', '40,50');
  await expect(total(page)).toHaveText('€165.50');

  await addExtra(page, 'Discount', '-200');
  await expect(page.getByText(/more than the subtotal, €165\.50/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Amount').fill('-15.50');
  await button(page, 'Save extra').click();
  await field(page, 'VAT').fill('23%');
  await expect(page.getByTestId('project-vat')).toHaveText('€34.50');
  await expect(page.getByTestId('project-gross')).toHaveText('€184.50');

  await button(page, /^Delivery/).click();
  await field(page, 'Amount').fill('50.50');
  await button(page, 'Save extra').click();
  await expect(total(page)).toHaveText('€160.00');
  await button(page, 'Remove Discount').click();
  await answer(page, 'Remove');
  await expect(total(page)).toHaveText('€175.50');
});

test('items are duplicated and deleted', async ({ page, account, openApp }) => {
  const { project } = await account.seedProject({}, [{ name: 'Sink unit' }]);
  await openApp(`project/${project.id}`);
  await button(page, 'Duplicate Sink unit').click();
  await expect(page.getByTestId('item-card')).toHaveCount(2);
  await button(page, 'Delete Sink unit').click();
  await answer(page, 'Delete');
  await expect(page.getByTestId('item-card')).toHaveText([/Sink unit copy/]);
  await expect(total(page)).toHaveText(await page.getByTestId('line-amount').innerText());
});

test('a sent project is revised only by a change, and moves on to done', async ({
  page,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject({}, [PRICED_CABINET], { name: 'Smith' });
  await openApp(`project/${project.id}/proposal`);
  await captureFile(page, () => page.getByTestId('send-proposal').click());
  await page.goto(`/app/project/${project.id}`);
  const sentTotal = await total(page).innerText();

  await field(page, 'Markup').fill('25,0');
  await field(page, 'Markup').press('Enter');
  await expect(field(page, 'Markup')).toHaveValue('25');
  await expect(page).toHaveURL(new RegExp(project.id));

  await field(page, 'Markup').fill('40');
  await field(page, 'Markup').press('Enter');
  await expect(page.getByText('Revision 2', { exact: true })).toBeVisible();
  await expect(total(page)).not.toHaveText(sentTotal);

  await page.goto(`/app/project/${project.id}`);
  await expect(button(page, 'Open revision 2')).toBeVisible();
  await expect(total(page)).toHaveText(sentTotal);
  await expect(button(page, 'Delete project')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Mark as accepted').click();
  await answer(page, 'Accept');
  await button(page, 'Mark as in production').click();
  await button(page, 'Mark as done').click();
  await expect(button(page, 'Cancel project')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await expect(cards(page)).toHaveText([/Revision 2/]);
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(cards(page)).toContainText(sentTotal);
});

test('one tap prices the sheets to buy', async ({ page, account, openApp }) => {
  const bedside = { widthMm: 400, heightMm: 500, depthMm: 400, qty: 10 };
  const { project } = await account.seedProject({ markupPct: 0 }, [bedside]);
  await openApp(`project/${project.id}`);
  const counts = page.getByRole('group', { name: 'White melamine 18: 10 by formula, 2 to buy' });
  await expect(counts).toBeVisible();
  await expect(total(page)).toHaveText('€485.00');
  await page.getByRole('switch', { name: 'Share sheets' }).click();
  await expect(total(page)).toHaveText('€97.00');
});

test.describe('without rates', () => {
  test.use({ profile: { currency: 'PLN', labourRatePerHour: 0 } });

  test('they are set where the problem shows', async ({ page, account, openApp }) => {
    const fields = { currency: 'PLN', labourRatePerHour: 0 };
    const { project } = await account.seedProject(fields, [{ labourHours: 1 }]);
    await openApp(`project/${project.id}`);
    for (const [label, text] of Object.entries({ 'Exchange rate': '4', 'Labour rate': '106' })) {
      await field(page, label).fill(text);
      await field(page, label).press('Enter');
      await expect(field(page, label)).toHaveCount(0);
    }
    await expect(page.getByTestId('project-cost')).toHaveText(/PLN\s300\.00/);
  });
});

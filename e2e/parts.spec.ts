// Detailing: changing an item's rows, and the project's layout, exports and shopping list.
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { captureFile, expect, expectAccessible, pdfText, test } from './support';
import { PRICED_CABINET } from './support/pricedCabinet';

const OAK_FRONTED = { ...PRICED_CABINET, frontMaterialId: 'OAK-18', frontEdgingId: 'ABS-OAK-2' };
const KITCHEN = [
  { ...OAK_FRONTED, name: 'Base unit', qty: 3 },
  { ...OAK_FRONTED, name: 'Wall unit', widthMm: 600, depthMm: 320, qty: 2 },
];

const pathOf = (item: { id: string; projectId: string }) =>
  `project/${item.projectId}/parts/${item.id}`;
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const row = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^[A-Z]+\\d+ ${name} `) });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name: new RegExp(`^${name}`) });

async function submit(page: Page, label = 'Save part') {
  await button(page, label).click();
  await expect(page.getByTestId('part-sheet')).toBeHidden();
}

test('a row is overridden field by field, checked after a resize, and reset', async ({
  page,
  account,
  openApp,
}) => {
  const { items } = await account.seedProject({}, [OAK_FRONTED]);
  const stored = () => account.get(`/items/${items[0].id}`);
  await openApp(pathOf(items[0]));
  await expect(row(page, 'Door')).toContainText('716 × 396');
  await expect(page.getByTestId('hardware')).toContainText('4 hinges');
  await expectAccessible(page);

  await row(page, 'Door').click();
  await expect(page.getByTestId('cut-size')).toHaveText('712 × 392 mm');
  await field(page, 'Length').fill('5');
  await button(page, 'Save part').click();
  await expect(page.getByRole('alert')).toHaveText('Length must be 10–3000 mm.');
  await field(page, 'Length').fill('700 mm');
  await page.getByRole('checkbox', { name: 'W2 end' }).click();
  await expect(page.getByTestId('cut-size')).toHaveText('698 × 392 mm');
  await expectAccessible(page);
  await submit(page);

  await expect(row(page, 'Door')).toContainText(/700 × 396.*Overridden/);
  const basis = { lengthMm: 716, widthMm: 396 };
  await expect
    .poll(async () => (await stored()).parts)
    .toEqual([{ key: 'door', lengthMm: 700, edges: 'L1,L2,W1', basis }]);

  await button(page, 'Open in the calculator').click();
  await field(page, 'Width').fill('900');
  await field(page, 'Height').fill('800');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(field(page, 'Height')).toBeHidden();
  await page.goto(`/app/${pathOf(items[0])}`);
  await expect(row(page, 'Door')).toContainText(/700 × 446.*Check/);

  await row(page, 'Door').click();
  await submit(page, 'Reset row');
  await expect(row(page, 'Door')).toContainText('796 × 446');
  await expect(row(page, 'Door')).not.toContainText('Overridden');
  await expect.poll(async () => (await stored()).parts).toEqual([]);
});

test('rows are added, removed and restored', async ({ page, account, openApp }) => {
  const { items } = await account.seedProject({}, [PRICED_CABINET]);
  await openApp(pathOf(items[0]));

  await button(page, 'Add a part').click();
  await field(page, 'Part name').fill('Plinth');
  await field(page, 'Length').fill('800');
  await field(page, 'Width').fill('100');
  await page.getByRole('button', { name: /^Material:/ }).click();
  await page.getByLabel('Search materials').fill('oak 25');
  await page.getByTestId('material-OAK-25').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await submit(page, 'Add part');
  await expect(row(page, 'Plinth')).toContainText(/25 mm · Oak melamine 25.*800 × 100.*Added/);

  await row(page, 'Shelf').click();
  await submit(page, 'Remove row');
  await expect(page.getByTestId('removed-line')).toContainText('Shelf');
  await expect(page.getByTestId('hardware')).not.toContainText('shelf support');
  await page.reload();
  await button(page, 'Restore Shelf').click();
  await expect(row(page, 'Shelf')).toContainText('1 piece');

  await row(page, 'Plinth').click();
  await button(page, 'Remove row').click();
  await submit(page, 'Remove');
  await expect(page.getByText('Plinth')).toHaveCount(0);
});

test('an item at the row limit takes no more rows', async ({ page, account, openApp }) => {
  const slat = { name: 'Slat', lengthMm: 400, widthMm: 40, qty: 1, edges: '', added: true };
  const parts = Array.from({ length: 194 }, (_, index) => ({
    ...slat,
    key: `slat-${index}`,
    materialId: 'OAK-18',
  }));
  const { items } = await account.seedProject({}, [{ ...PRICED_CABINET, parts }]);
  await openApp(pathOf(items[0]));

  await expect(button(page, 'Add a part')).toBeDisabled();
  await expect(page.getByText('An item holds at most 200 rows.')).toBeVisible();
});

test('an override on a sent project goes into a revision', async ({ page, account, openApp }) => {
  const { project, items } = await account.seedProject({}, [PRICED_CABINET]);
  await openApp(`project/${project.id}/parts`);
  await page.getByTestId('to-proposal').click();
  await captureFile(page, () => page.getByTestId('send-proposal').click());
  await page.goto(`/app/${pathOf(items[0])}`);

  await row(page, 'Door').click();
  await submit(page);
  await expect(page).toHaveURL(new RegExp(project.id));
  await row(page, 'Door').click();
  await field(page, 'Length').fill('700');
  await submit(page);

  await expect(row(page, 'Door')).toContainText('700 × 396');
  await expect(page).not.toHaveURL(new RegExp(project.id));
  await expect
    .poll(() => account.get('/projects'))
    .toContainEqual(expect.objectContaining({ revisionOf: project.id, status: 'draft' }));
  await page.goto(`/app/${pathOf(items[0])}`);
  await expect(row(page, 'Door')).toContainText('716 × 396');
});

test('a kitchen goes through an override to the layout and both exports', async ({
  page,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject({}, KITCHEN);
  await openApp(`project/${project.id}/parts`);
  await expect(row(page, 'Side').first()).toContainText(/A1.*Base unit.*720 × 560.*6 pieces/);
  await expectAccessible(page);

  await button(page, 'Base unit Quantity 3').click();
  await row(page, 'Door').click();
  await field(page, 'Part name').fill('=Door, left');
  await field(page, 'Length').fill('701');
  await submit(page);
  await button(page, 'Back').click();

  await button(page, 'Layout').click();
  await expect(page.getByTestId('sheet').first()).toContainText(/\d+% yield/);
  await expectAccessible(page);
  const doors = page.getByTestId('sheet').filter({ hasText: '=Door, left' });
  await expect(async () => {
    await page.getByTestId('sheet-layouts').evaluate((list) => list.scrollBy(0, 600));
    await expect(doors).toContainText(/A6=Door, left · Base unit701 × 3966 pcs/, { timeout: 500 });
  }).toPass();

  await button(page, 'Parts').click();
  const pdf = await captureFile(page, () => button(page, 'Workshop PDF').click());
  expect(pdfText(pdf.bytes)).toMatch(/A6 +=Door, left +6 +697 × 392 +701 × 396/);
  const csv = await captureFile(page, () => button(page, 'CSV').click());
  const lines: string[][] = parse(csv.bytes, { bom: true });
  expect(lines.find((cells) => cells.includes('A6'))).toEqual(
    expect.arrayContaining(["'=Door, left", '701', '396', '697', '392', '6']),
  );
});

test('the layout names a part that fits no sheet', async ({ page, account, openApp }) => {
  const { project } = await account.seedProject({}, [{ heightMm: 2900 }]);
  await openApp(`project/${project.id}/parts`);
  await expect(row(page, 'Side')).toContainText('Oversize');

  await button(page, 'Layout').click();

  await expect(page.getByText(/Not drawn: A1 Side \(2900 × 560\)/)).toBeVisible();
});

test('the shopping list goes to the cart in one tap', async ({ page, account, openApp }) => {
  const { project } = await account.seedProject({}, [
    { ...OAK_FRONTED, frontMaterialId: 'MEL-NAVY-18', qty: 3 },
  ]);
  await openApp(`project/${project.id}/parts`);
  await button(page, 'Shopping').click();
  await expect(page.getByTestId('buy-MEL-NAVY-18')).toContainText('Out of stock1 sheet');
  // Six doors of 716 × 396, with 40 mm extra on each edge: 14.3 m.
  await expect(page.getByTestId('buy-ABS-OAK-2')).toContainText('15 m');
  await expect(page.getByTestId('buy-HINGE')).toContainText('12 pieces');
  await expectAccessible(page);

  await button(page, 'Add all to cart').click();

  await expect(page.getByTestId('cart-screen')).toContainText('Kitchen');
  await expect(page.getByTestId('cart-line-ABS-OAK-2').getByRole('textbox')).toHaveValue('15');
  await expect(page.getByTestId('cart-line-HINGE').getByRole('textbox')).toHaveValue('12');
});

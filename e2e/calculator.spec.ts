// The calculator, and the way from the Workshop to a sent proposal.
import type { Page } from '@playwright/test';

import { captureFile, expect, expectAccessible, pdfText, test } from './support';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const save = (page: Page) => page.getByTestId('save-item');

test('acceptance 2: a cabinet goes from the Workshop to a sent proposal in 7 taps', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await button(page, /^New project/)
    .first()
    .click();
  await page.keyboard.type('Hall cupboard');
  await button(page, /^Add item/)
    .last()
    .click();
  await field(page, 'Width').click();
  for (const size of ['800', '720', '560']) {
    await page.keyboard.type(size);
    await page.keyboard.press('Enter');
  }
  await expectAccessible(page);
  await save(page).click();
  await page.getByTestId('project-next').last().click();

  await expect.poll(async () => (await account.get('/parts')).length).toBe(6);
  const parts = await account.get('/parts');
  expect(parts.map((part) => `${part.qty} ${part.name} ${part.lengthMm}×${part.widthMm}`)).toEqual([
    '2 Side 720×560',
    '1 Top 764×560',
    '1 Bottom 764×560',
    '1 Shelf 764×540',
    '1 Back 716×796',
    '2 Door 716×396',
  ]);
  const shown = (size: RegExp) => page.getByText(size).filter({ visible: true });
  await expect(shown(/720 × 560$/)).toHaveCount(1);
  await expect(shown(/764 × 560/)).toHaveCount(2);
  await expect(shown(/764 × 540/)).toHaveCount(1);
  await expect(shown(/716 × 396/)).toHaveCount(1);

  await button(page, /^Proposal/)
    .last()
    .click();
  const pdf = await captureFile(page, () => button(page, /^Send/).click());
  const text = await pdfText(pdf.bytes);
  expect(text).toContain('Hall cupboard');
  // 48.50 + 18.00 of sheets, 8.18 m × 0.19, 20.04 of hardware and 1.6 h × 40, all × 1.25.
  expect(text).toContain('€190.12');
});

test('acceptance 3: a width of 50 disables Save and names the range', async ({
  page,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject({}, []);
  await openApp(`project/${project.id}/item`);
  await field(page, 'Width').fill('50');
  await expect(page.getByText('Width must be 100–3000 mm.')).toBeVisible();
  await expect(save(page)).toBeDisabled();

  await field(page, 'Width').fill('80 cm');
  await expect(page.getByText('Type this in mm, not “cm”.')).toBeVisible();
  await field(page, 'Width').fill('1 200 mm');
  await expect(save(page)).toBeEnabled();
  await expect(page.getByLabel(/^Drawing of Cabinet, 1200 wide/)).toBeVisible();
});

test('counts, hardware and hours follow the design until they are set', async ({
  page,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject({}, []);
  await openApp(`project/${project.id}/item`);
  await button(page, /^Type:/).click();
  await page.getByRole('radio', { name: 'Wardrobe' }).click();
  await field(page, 'Width').fill('2400');
  await field(page, 'Height').fill('2300');
  await expect(page.getByTestId('count-bays')).toHaveText('3');
  await expect(page.getByTestId('hardware-hinge')).toContainText('30 hinges');
  await expect(page.getByTestId('hardware-rail')).toContainText('cut to 776, 767 mm');
  await expect(field(page, 'Hours for one piece')).toHaveValue('8.2');

  await button(page, 'Increase Bays').click();
  await field(page, 'Hours for one piece').fill('7,5');
  await page.getByTestId('hardware-handle').click();
  await button(page, 'Remove').click();
  await field(page, 'Width').fill('2000');
  await expect(page.getByTestId('count-bays')).toHaveText('4');
  await button(page, 'Reset Bays').click();
  await expect(page.getByTestId('count-bays')).toHaveText('3');

  await button(page, /^Fronts:/).click();
  await field(page, 'Search materials').fill('oak 18.6');
  await page.getByTestId('material-OAK-186').click();
  await save(page).click();

  await expect.poll(async () => (await account.get('/items')).length).toBe(1);
  const [item] = await account.get('/items');
  expect(item).toMatchObject({ type: 'wardrobe', widthMm: 2000, bays: null, labourHours: 7.5 });
  expect(item.hardware).toContainEqual(expect.objectContaining({ key: 'handle', qty: 0 }));

  await button(page, /^Add item/)
    .last()
    .click();
  await expect(button(page, 'Fronts: Textured oak 18.6')).toBeVisible();
});

test('it asks before losing typing or an overridden row', async ({ page, account, openApp }) => {
  const { project, items } = await account.seedProject({}, [{ parts: [{ key: 'shelf', qty: 3 }] }]);
  await openApp(`project/${project.id}/item/${items[0].id}`);
  await field(page, 'Height').fill('390');
  await page.getByTestId('back').filter({ visible: true }).click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Height')).toHaveValue('390');

  await save(page).click();
  await expect(page.getByText('This design no longer has: Shelf.')).toBeVisible();
  await button(page, 'Drop and save').click();
  await expect
    .poll(async () => (await account.get('/items'))[0])
    .toMatchObject({
      heightMm: 390,
      parts: [],
    });
});

// Photos, the logo and the portfolio, from the file chooser to the shared PDF.
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { captureFile, expect, expectAccessible, openTab, pdfText, test } from './support';
import type { Account } from './support/account';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function picture(width: number, height: number, format: 'png' | 'jpeg' | 'webp' = 'jpeg') {
  const background = { r: 180, g: 130, b: 80, alpha: format === 'png' ? 0 : 1 };
  const image = sharp({ create: { width, height, channels: 4, background } });
  const buffer = await image.toFormat(format).toBuffer();
  return { name: `picture.${format}`, mimeType: `image/${format}`, buffer };
}
type Upload = Awaited<ReturnType<typeof picture>>;

async function choose(page: Page, label: string, files: Upload[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles(files);
}

async function addPhotos(page: Page, ...files: Upload[]) {
  await button(page, 'Add photo').click();
  await choose(page, 'Library', files);
}

async function uploaded({ url, token }: Account, path: string) {
  const reply = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
  return sharp(await reply.arrayBuffer());
}

async function widthsOfImagesIn(pdf: Uint8Array) {
  const { context } = await PDFDocument.load(pdf);
  return context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => /\/Subtype \/Image[^]*?\/Width (\d+)/.exec(String(object))?.[1] ?? [])
    .map(Number);
}

test('check 10: with the permission denied, Add photo explains and points to the settings', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject();
  // Granting a list denies whatever is not on it.
  await context.grantPermissions([]);
  await openApp(`portfolio/${project.id}`);

  await button(page, 'Add photo').click();

  const notice = page.getByTestId('photo-permission');
  await expect(notice).toContainText('Access to your camera is off');
  await expectAccessible(page);
  await button(page, 'How to allow it in settings').click();
  await expect(notice).toContainText('set Camera to Allow');

  await context.grantPermissions(['camera']);
  await choose(page, 'Camera', [await picture(300, 200)]);
  await expect(button(page, 'Photo 1, Portfolio only')).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a published project is shared without its price, client or site photos', async ({
  page,
  account,
  openApp,
}) => {
  const client = { name: 'Jan Kowalski', phone: '600 100 200', email: 'jan@example.com' };
  const fields = { name: 'Oak kitchen', notes: 'Key under the mat' };
  const { project } = await account.seedProject(fields, [{}], client);
  await openApp(`project/${project.id}/proposal`);
  await addPhotos(page, await picture(640, 480));
  await expect(button(page, 'Photo 1, Proposal only')).toBeVisible();

  await page.goto('/app/portfolio');
  await expect(page.getByText('Show your best work')).toBeVisible();
  await button(page, 'Publish a project').click();
  await button(page, /Oak kitchen/).click();
  await expect(button(page, 'Add a photo to publish')).toBeDisabled();
  await addPhotos(page, await picture(4000, 3000, 'webp'), await picture(600, 900));
  await expect(button(page, 'Photo 3, Portfolio only')).toBeVisible();
  await page.getByLabel('Description').fill('Oiled oak <b>fronts</b> & brass, made in Łódź.');
  await expectAccessible(page);
  await button(page, 'Publish').click();

  await expect(page.getByTestId('portfolio-tile')).toContainText('Oiled oak');
  await expectAccessible(page);
  await page.getByTestId('portfolio-tile').click();
  const { name, bytes } = await captureFile(page, () => button(page, 'Share').click());

  expect(name).toBe('Portfolio Oak kitchen.pdf');
  expect(pdfText(bytes).replace(/\s+/g, ' ').trim()).toBe(
    'Nowak Joinery PORTFOLIO Oak kitchen Oiled oak <b>fronts</b> & brass, made in Łódź. Nowak Joinery 1/1',
  );
  expect(await widthsOfImagesIn(bytes)).toEqual([1600, 600]);
  await expect
    .poll(() => account.get(`/projects/${project.id}`))
    .toMatchObject({ published: true });
});

test('the whole portfolio has a page for each published project, until one is taken out', async ({
  page,
  account,
  openApp,
}) => {
  await account.seedProject({ name: 'Hall wardrobe', published: true });
  await account.seedProject({ name: 'Bookcase', published: true });
  await account.seedProject({ name: 'Private job' });
  await openApp('portfolio');

  const { name, bytes } = await captureFile(page, () => button(page, 'Share portfolio').click());

  expect(name).toBe('Portfolio Nowak Joinery.pdf');
  const pages = pdfText(bytes).split('\f').slice(0, -1);
  expect(pages.map((text) => /Hall wardrobe|Bookcase|Private job/.exec(text)?.[0]).sort()).toEqual([
    'Bookcase',
    'Hall wardrobe',
  ]);

  await button(page, /Bookcase/).click();
  await button(page, 'Remove from portfolio').click();
  await expect(page.getByText('Not in your portfolio yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('portfolio-tile')).toHaveText(['Hall wardrobe']);
});

test('photos added offline are uploaded later, and can be marked, reordered and removed', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject();
  const stored = () => account.get('/portfolio-photos');
  await openApp(`portfolio/${project.id}`);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  const broken = { ...(await picture(10, 10)), buffer: Buffer.from('not a picture') };
  const huge = { ...broken, buffer: Buffer.alloc(15 * 2 ** 20 + 1) };
  await addPhotos(page, await picture(300, 200), broken, huge, await picture(200, 300, 'png'));
  await expect(page.getByRole('alert')).toContainText(
    /2 of 4 not added.*could not be read.*at most 15 MB/,
  );
  await button(page, 'Photo 2, Portfolio only').click();
  await page.getByRole('switch', { name: 'Show in the proposal' }).click();
  await button(page, 'Put first').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Photo 1, In both')).toBeVisible();
  await button(page, 'Photo 2, Portfolio only').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await expect(button(page, /^Photo \d/)).toHaveCount(1);
  expect(await stored()).toEqual([]);

  await context.setOffline(false);
  const live = async () => (await stored()).filter(({ deletedAt }: never) => !deletedAt);
  await expect.poll(live).toMatchObject([{ inProposal: true, inPortfolio: true, sortOrder: 0 }]);
  const image = await uploaded(account, (await live())[0].url);
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 200, height: 300 });
  expect((await image.stats()).channels[0]!.min, 'transparent turns white').toBeGreaterThan(250);
});

test('a logo is scaled down, keeps its transparency, and can be removed', async ({
  page,
  account,
  openApp,
}) => {
  const logoUrl = async () => (await account.get(`/profiles/${account.id}`)).logoUrl;
  await openApp();
  await openTab(page, 'Account');

  await choose(page, 'Add logo', [await picture(2000, 500, 'png')]);

  await expect.poll(logoUrl).toMatch(/^\/media\//);
  const logo = await uploaded(account, await logoUrl());
  expect(await logo.metadata()).toMatchObject({ format: 'png', width: 800, height: 200 });
  expect((await logo.stats()).isOpaque).toBe(false);
  await button(page, 'Remove logo').click();
  await button(page, 'Remove').click();
  await expect.poll(logoUrl).toBeNull();
});

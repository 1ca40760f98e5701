// The workshop's PDF and CSV, made in the browser and read back.
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { captureFile, expect, pdfText, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const exported = (page: Page, name: string) => captureFile(page, () => button(page, name).click());

const ITEMS = [
  { name: '=Sink', widthMm: 600 },
  { name: 'Szafka, Шкаф', qty: 2, frontMaterialId: 'OAK-18', frontEdgingId: 'ABS-OAK-2' },
];

test("offline, one item is exported under the project's marks", async ({
  page,
  context,
  account,
  openApp,
}) => {
  const { project, items } = await account.seedProject({ name: 'Kuchnia Łódź' }, ITEMS);
  await openApp(`project/${project.id}/parts/${items[1].id}`);
  await expect(button(page, 'CSV')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  const pdf = await exported(page, 'Workshop PDF');
  expect(pdf.name).toBe('Parts B Szafka, Шкаф - Kuchnia Łódź.pdf');
  const text = await pdfText(pdf.bytes);
  expect(text).toContain('Item B of Kuchnia Łódź');
  expect(text).toContain('712 × 392');
  expect(text).not.toMatch(/Sink|\bA\d|€/);

  const csv = await exported(page, 'CSV');
  expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = parse<Record<string, string>>(csv.bytes, { bom: true, columns: true });
  expect(rows.map((row) => row.Mark)).toEqual(['B1', 'B2', 'B3', 'B4', 'B5']);
  expect(rows[4]).toMatchObject({ Item: 'Szafka, Шкаф', Qty: '4', 'Cut length mm': '712' });
});

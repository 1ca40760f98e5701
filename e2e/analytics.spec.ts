// Analytics, over projects that were really sent and moved along.
import { estimateProject } from '@core/costing';
import { snapshotOf, withStatus } from '@core/projects';
import { catalogOf } from '@core/records';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, openTab, test } from './support';
import type { Account } from './support/account';

/** Sends a proposal through the API. An extra line brings the project's total to `totalMinor`. */
async function seedSent(account: Account, totalMinor: number, fields = {}, itemFields = [{}]) {
  const { project: draft, items } = await account.seedProject(fields, itemFields);
  const catalog = catalogOf(await account.get('/materials'));
  const amountMinor = totalMinor - estimateProject(draft, items, catalog).totalMinor;
  const extras = [{ label: 'Fitting', amountMinor }];
  const [project] = await account.seed([
    { resource: 'projects', record: { ...draft, extras, updatedAt: new Date().toISOString() } },
  ]);
  const { number } = await account.send('POST', `/projects/${project.id}/proposal-number`);
  const profile = await account.get(`/profiles/${account.id}`);
  const estimate = estimateProject(project, items, catalog);
  const source = { project, items, catalog, estimate, profile, photos: [], client: null };
  const snapshot = snapshotOf(source, number, new Date().toISOString().slice(0, 10));
  const body = new FormData();
  const request = { projectId: project.id, number, validUntil: snapshot.validUntil, snapshot };
  body.append('proposal', JSON.stringify(request));
  body.append('pdf', new Blob(['%PDF-1.7\n%%EOF']), 'proposal.pdf');
  const headers = { authorization: `Bearer ${account.token}` };
  const reply = await fetch(`${account.url}/proposals`, { method: 'POST', headers, body });
  expect(reply.status, await reply.text()).toBe(200);
  return account.get(`/projects/${project.id}`);
}

async function seedDone(
  account: Account,
  at: string,
  totalMinor: number,
  fields = {},
  items = [{}],
) {
  const done = withStatus(await seedSent(account, totalMinor, fields, items), 'done', at);
  await account.seed([
    { resource: 'projects', record: { ...done, updatedAt: new Date().toISOString() } },
  ]);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

test('a new account is told how to fill Analytics', async ({ page, openApp }) => {
  await openApp('analytics');
  await expect(page.getByRole('heading', { name: 'Nothing to count yet' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Create a project');
  await expect(page).toHaveURL(/\/app\/project/);
});

test('acceptance 9: projects of 500 and 700 marked done give a monthly revenue of 1200', async ({
  page,
  account,
  openApp,
}) => {
  const projects = [await seedSent(account, 50000, { vatPct: 23 }), await seedSent(account, 70000)];
  await seedSent(account, 90000);
  await openApp();

  for (const { id } of projects) {
    await page.goto(`/app/project/${id}`);
    for (const status of ['accepted', 'in production', 'done'])
      await press(page, `Mark as ${status}`);
    await expect.poll(async () => (await account.get(`/projects/${id}`)).status).toBe('done');
  }
  await press(page, 'Back');
  await openTab(page, 'Analytics');

  await expect(page.getByTestId('revenue-EUR')).toHaveText('€1,200.00');
  await expect(page.getByRole('img', { name: /^Revenue chart.*€1,200.00$/ })).toBeVisible();
  await expect(page.getByTestId('count-done')).toHaveText('2');
  await expect(page.getByTestId('count-proposal_sent')).toHaveText('1');
  await expect(page.getByTestId('top-materials')).toContainText('White melamine 182 projects');
  await expectAccessible(page);
});

test.describe('ten hours behind UTC', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('an earlier year keeps its last evening, and currencies stay apart', async ({
    page,
    account,
    openApp,
  }) => {
    const year = new Date(Date.now() - 10 * 3_600_000).getUTCFullYear() - 1;
    const evening = new Date(`${year}-12-31T23:30-10:00`).toISOString();
    await seedDone(account, evening, 50000);
    await seedDone(account, evening, 70000, { currency: 'GBP', exchangeRate: 0.85 });
    await openApp('analytics');

    await page.getByRole('group', { name: 'Period' }).getByText('Year').click();
    await expect(page.getByTestId('revenue-EUR')).toHaveText('€0.00');
    await expect(page.getByRole('button', { name: 'Next year' })).toBeDisabled();
    await press(page, 'Previous year');
    await page.getByRole('group', { name: 'Period' }).getByText('Month').click();

    await expect(page.getByTestId('analytics-period')).toHaveText(`December ${year}`);
    await expect(page.getByTestId('revenue-EUR')).toHaveText('€500.00');
    await expect(page.getByTestId('revenue-GBP')).toHaveText('£700.00');
    await expect(page.getByRole('img', { name: 'Revenue chart. 31 Dec: £700.00' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    await expectAccessible(page);
  });
});

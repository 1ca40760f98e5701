// Sending a proposal, and what stands in its way.
import type { Page } from '@playwright/test';

import {
  captureFile,
  createAccount,
  expect,
  expectAccessible,
  pdfText,
  signInAndSettle,
  startServer,
  SUPPLIER_TOKEN,
  test,
} from './support';
import { PRICED_CABINET } from './support/pricedCabinet';

const proposalPath = ({ id }: { id: string }) => `project/${id}/proposal`;
const sendButton = (page: Page) => page.getByTestId('send-proposal');
const shareButton = (page: Page) => page.getByRole('button', { name: 'Share again' });
const send = (page: Page) => captureFile(page, () => sendButton(page).click());
const shareAgain = (page: Page) => captureFile(page, () => shareButton(page).click());
const shownTotal = (page: Page) => page.getByTestId('proposal-total').innerText();

async function editWidth(page: Page, item: { id: string; projectId: string }, width: string) {
  await page.goto(`/app/project/${item.projectId}/item/${item.id}`);
  await page.getByLabel('Width', { exact: true }).fill(width);
  await page.getByRole('button', { name: /^Save/ }).click();
}

test('acceptance 5: Send shares a PDF and the project becomes proposal_sent', async ({
  page,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject(
    { name: 'Kuchnia Żółta', vatPct: 23, extras: [{ label: 'Fitting', amountMinor: 12000 }] },
    [{ ...PRICED_CABINET, name: 'Шафа', qty: 2 }],
    { name: '<b>Smith & Sons</b>' },
  );
  await openApp(proposalPath(project));
  await page.getByLabel('Valid until').fill('2099-03-31');
  await page.getByRole('button', { name: /^Terms/ }).click();
  await page.getByLabel('Terms of this proposal').fill('Half on acceptance.');
  await page.getByRole('button', { name: 'Save terms' }).click();
  await expect(page.getByTestId('proposal-preview')).toContainText('Half on acceptance.');
  await expectAccessible(page);
  const total = await shownTotal(page);

  const pdf = await send(page);

  await expect(page.getByTestId('proposal-screen').getByText('Proposal sent')).toBeVisible();
  await expectAccessible(page);
  expect((await account.get(`/projects/${project.id}`)).status).toBe('proposal_sent');
  const [{ number }] = await account.get('/proposals');
  expect(pdf.name).toBe(`Proposal ${number} Kuchnia Żółta.pdf`);
  const text = pdfText(pdf.bytes);
  const printed = ['Kuchnia Żółta', '<b>Smith & Sons</b>', 'Шафа', '800 × 720 × 560 mm', 'Fitting'];
  for (const words of [...printed, 'VAT 23%', total, '31 March 2099', 'Half on acceptance.']) {
    expect(text).toContain(words);
  }
  expect(text).toMatch(new RegExp(`Proposal ${number} · .* 1 ?/ ?1`));
  expect(text).not.toMatch(/markup|cost|labour|hour|sheet/i);
});

test('acceptance 6: an edit after Send makes a draft revision and leaves the PDF as it was', async ({
  page,
  account,
  openApp,
}) => {
  const { project, items } = await account.seedProject({}, [PRICED_CABINET]);
  await openApp(proposalPath(project));
  const sent = await send(page);

  await editWidth(page, items[0], '900');

  await expect.poll(async () => (await account.get('/projects')).length).toBe(2);
  expect(await account.get('/projects')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: project.id, status: 'proposal_sent' }),
      expect.objectContaining({ revisionOf: project.id, revision: 2, status: 'draft' }),
    ]),
  );
  await page.goto(`/app/${proposalPath(project)}`);
  expect((await shareAgain(page)).bytes.equals(sent.bytes)).toBe(true);
  const [{ pdfUrl }] = await account.get('/proposals');
  const headers = { authorization: `Bearer ${account.token}` };
  expect((await (await page.request.get(pdfUrl, { headers })).body()).equals(sent.bytes)).toBe(
    true,
  );

  await page.getByRole('button', { name: /^Revision 2/ }).click();
  expect(pdfText((await send(page)).bytes)).toContain('900 × 720 × 560 mm');
});

test('a moved price and what is not priced are confirmed in one dialog', async ({ page }) => {
  // Its own server, since the price list is everyone's.
  const server = await startServer({ env: { SUPPLIER_TOKEN } });
  try {
    const account = await createAccount(server.url);
    const { project } = await account.seedProject({}, [{ ...PRICED_CABINET, bodyEdgingId: null }]);
    await signInAndSettle(page, account);
    await page.goto(`${server.url}/app/${proposalPath(project)}`);
    await page.waitForLoadState('networkidle');
    const before = await shownTotal(page);
    const materials: { priceMinor: number }[] = await account.get('/materials');
    const raised = await page.request.put(`${server.url}/supplier/materials`, {
      headers: { authorization: `Bearer ${SUPPLIER_TOKEN}` },
      data: materials.map((material) => ({ ...material, priceMinor: material.priceMinor * 2 })),
    });
    expect(raised.ok()).toBe(true);

    await sendButton(page).click();
    await expect(page.getByText(`It was ${before}.`)).toContainText('No edging');
    await page.getByRole('button', { name: 'Not yet' }).click();
    const after = await shownTotal(page);
    expect(after).not.toBe(before);
    expect(await account.get('/proposals')).toEqual([]);

    await sendButton(page).click();
    const confirm = page.getByRole('button', { name: `Send for ${after}` });
    expect(pdfText((await captureFile(page, () => confirm.click())).bytes)).toContain(after);
  } finally {
    await page.close();
    await server.stop();
  }
});

test('a material without a price blocks Send', async ({ page, account, openApp }) => {
  const { project } = await account.seedProject({}, [
    { ...PRICED_CABINET, frontMaterialId: 'GONE' },
  ]);
  await openApp(proposalPath(project));
  await expect(page.getByRole('alert').last()).toContainText('GONE');
  await Promise.all([page.waitForResponse('**/materials'), sendButton(page).click()]);
  await expect(sendButton(page)).toBeEnabled();
  expect(await account.get('/proposals')).toEqual([]);
});

test('with shared sheets the total sent is the laid-out one', async ({
  page,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject({ shareSheets: true }, [
    { ...PRICED_CABINET, qty: 10 },
  ]);
  await openApp(proposalPath(project));
  await expect(sendButton(page)).toBeVisible();
  await expect(page.getByText('provisional')).toBeHidden();
  await send(page);
  const { estimate } = (await account.get('/proposals'))[0].snapshot;
  expect(estimate.totalMinor).toBe(estimate.sharedTotalMinor);
  expect(estimate.totalMinor).toBeLessThan(estimate.formulaTotalMinor);
});

for (const stored of [true, false]) {
  test(`a Send that ${stored ? 'was' : 'was not'} stored gets no reply: edits wait, and a retry leaves one proposal`, async ({
    page,
    account,
    openApp,
  }) => {
    const { project } = await account.seedProject({}, [PRICED_CABINET]);
    await openApp(proposalPath(project));
    await page.waitForLoadState('networkidle');
    // From the upload on, the API is out of reach while the app's own files still load.
    let cut = false;
    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      async (route) => {
        const request = route.request();
        if (!cut && request.method() === 'POST' && request.url().endsWith('/proposals')) {
          cut = true;
          if (stored) await route.fetch();
        }
        await (cut ? route.abort() : route.continue());
      },
    );

    await sendButton(page).click();
    await expect(page.getByText('The proposal may have been sent')).toBeVisible();
    expect(await account.get('/proposals')).toHaveLength(stored ? 1 : 0);

    // Loading the page anew is a restart.
    await page.reload();
    await page.getByLabel('Valid until').fill('2099-03-31');
    await expect(page.getByText('Connect once to find out')).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    const pdf = await (stored ? shareAgain(page) : send(page));
    expect(pdfText(pdf.bytes)).toContain('800 × 720 × 560 mm');
    expect(pdfText(pdf.bytes)).not.toContain('2099');
    const numbers = (await account.get('/proposals')).map(
      ({ number }: { number: string }) => number,
    );
    expect(numbers).toEqual([expect.stringMatching(/-001$/)]);
  });
}

test('offline, Send says so, and a sent proposal can still be shared', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const { project } = await account.seedProject({}, [PRICED_CABINET]);
  await openApp(proposalPath(project));
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await sendButton(page).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  expect(await account.get('/proposals')).toEqual([]);

  await context.setOffline(false);
  const sent = await send(page);
  await context.setOffline(true);
  expect((await shareAgain(page)).bytes.equals(sent.bytes)).toBe(true);
});

test('forty items run over numbered pages, and Japanese is painted rather than lost', async ({
  page,
  account,
  openApp,
}) => {
  const items = Array.from({ length: 40 }, (_, index) => ({
    ...PRICED_CABINET,
    name: `Unit ${index}`,
  }));
  const { project } = await account.seedProject({}, items, { name: '山田家具' });
  await openApp(proposalPath(project));
  const { bytes } = await send(page);

  const pages = pdfText(bytes).split('\f').slice(0, -1);
  pages.forEach((text, index) =>
    expect(text).toMatch(new RegExp(` ${index + 1} ?/ ?${pages.length}\\s*$`)),
  );
  expect(pages.join('').match(/Unit \d+/g)).toEqual(items.map(({ name }) => name));
  expect(bytes.toString('latin1')).toContain('/Subtype /Image');
});

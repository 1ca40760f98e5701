// Catalog, cart, checkout and orders in a browser, against a server whose supplier is the test.
import { edited, makeSent } from '../server/__tests__/support/samples';
import {
  createAccount,
  expect,
  expectAccessible,
  openTab,
  serverFixture,
  SUPPLIER_TOKEN,
  test as base,
} from './support';

const APPROVED = '4242 4242 4242 4242';
const DECLINED = '4000 0000 0000 0002';
const sheet = {
  category: 'board',
  unit: 'sheet',
  thicknessMm: 18,
  sheetWidthMm: 2800,
  sheetLengthMm: 2070,
  currency: 'EUR',
};
const OAK = { ...sheet, id: 'OAK', name: 'Dąb naturalny 18', priceMinor: 8700, inStock: 5 };
const OLD = { ...OAK, id: 'OLD', name: 'White 18', updatedAt: '2025-01-10T08:00:00Z' };
const EDGE = {
  id: 'EDGE',
  category: 'edging',
  name: 'White ABS',
  unit: 'm',
  priceMinor: 19,
  currency: 'EUR',
  inStock: 900,
};

const test = base.extend({
  // These tests replace the catalog, so they cannot share the other tests' server.
  server: serverFixture({ SUPPLIER_TOKEN }),
  supplier: [
    async ({ request }, provide) => {
      const headers = { authorization: `Bearer ${SUPPLIER_TOKEN}` };
      const call = (method, path, data) =>
        request.fetch(path, { method, headers, data, failOnStatusCode: true });
      const list = (...materials) => call('PUT', '/supplier/materials', materials);
      await list(OAK, OLD, EDGE);
      await provide({
        list,
        move: (id, status) => call('POST', `/supplier/orders/${id}/status`, { status }),
      });
    },
    { auto: true },
  ],
});

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const statusesOf = async (account) => (await account.get('/orders')).map(({ status }) => status);

async function checkOutOak(page, sheets = 1) {
  for (let added = 0; added < sheets; added += 1) await button(page, /^Add to cart: Dąb/).click();
  await button(page, 'Cart, 1 line').click();
  await button(page, /^Checkout/).click();
}

async function fillCard(page, number) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry').fill('12/99');
  await page.getByLabel('Security code').fill('123');
}

async function payWith(page, number) {
  await fillCard(page, number);
  await button(page, /^Pay/).click();
}

test('the catalog is searched and filtered, and marks an old price', async ({ page, openApp }) => {
  await openApp('catalog');
  const rows = page.getByTestId(/^material-/);
  await expect(rows).toHaveText([
    /Dąb.*18 mm.*€87\.00 \/ sheet5 sheets in stock.*Updated/,
    /Stale/,
    /ABS/,
  ]);
  await expect(page.getByText('Stale', { exact: true })).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('DAB');
  await expect(rows).toHaveText([/Dąb/]);
  await page.getByRole('radio', { name: 'Edging' }).click();
  await expect(shown(page, 'No material matches')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(rows).toHaveText([/ABS/]);
});

test('acceptance check 7: offline, the cached catalog shows with its banner and checkout is blocked', async ({
  page,
  context,
  openApp,
}) => {
  await openApp('catalog');
  await button(page, /^Add to cart: Dąb/).click();
  await openTab(page, 'Workshop');
  await context.setOffline(true);
  await openTab(page, 'Catalog');

  await expect(shown(page, /You're offline — prices as of \d/)).toBeVisible();
  await expect(page.getByTestId('material-OAK')).toContainText('€87.00');
  await expect(button(page, /^Add to cart: White ABS/)).toBeDisabled();
  await button(page, 'Cart, 1 line').click();
  await expect(button(page, /^Checkout/)).toBeDisabled();

  await context.setOffline(false);
  await expect(button(page, /^Checkout/)).toBeEnabled();
});

test('when the call fails, a restarted app shows the prices that it kept', async ({
  page,
  openApp,
  allowConsole,
}) => {
  allowConsole(/status of 500/);
  await openApp('catalog');
  await expect(page.getByTestId('material-OAK')).toBeVisible();
  await page.route('**/materials', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(shown(page, /prices as of \d/)).toBeVisible();
  await expect(page.getByTestId('material-OAK')).toBeVisible();
});

test('acceptance check 8: a declined card fails the order and keeps the cart', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('catalog');
  await checkOutOak(page);
  await payWith(page, DECLINED);
  await expect(shown(page, /card was declined/)).toBeVisible();
  expect(await statusesOf(account)).toEqual(['failed']);

  await page.goto('/app/orders');
  await expect(page.getByTestId('order-card')).toContainText('Failed');
  await page.goto('/app/cart');
  await expect(page.getByLabel('Quantity of Dąb')).toHaveValue('1');
  await button(page, /^Checkout/).click();
  await payWith(page, APPROVED);
  await expect(shown(page, 'Order placed')).toBeVisible();
});

test('an order goes from the catalog to delivered, and no card number is sent', async ({
  page,
  account,
  openApp,
  supplier,
}) => {
  await openApp('orders');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await button(page, 'Open the catalog').click();
  await button(page, /^Add to cart: Dąb/).click();
  await button(page, /^Add to cart: White ABS/).click();
  await button(page, 'Cart, 2 lines').click();
  await button(page, 'Increase Dąb').click();
  await page.getByLabel('Quantity of White ABS').fill('120');
  await expectAccessible(page);
  await button(page, /^Checkout.*€196\.80/).click();

  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  await page.getByText('Delivery', { exact: true }).click();
  await payWith(page, APPROVED);
  await expect(shown(page, 'Enter the delivery address.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Delivery address').fill('Mill Lane 4');
  await button(page, /^Pay.*€221\.80/).click();
  await expect(shown(page, 'You paid €221.80')).toBeVisible();
  await expectAccessible(page);
  expect(sent.join()).toContain('test_approved');
  expect(sent.join()).not.toMatch(/4242 ?4242/);

  const [order] = await account.get('/orders');
  expect(order).toMatchObject({
    subtotalMinor: 19680,
    deliveryMinor: 2500,
    address: 'Mill Lane 4',
  });
  for (const status of ['confirmed', 'shipped', 'delivered']) await supplier.move(order.id, status);
  await button(page, 'Done').click();
  await expect(page.getByTestId('order-card')).toContainText('Delivered');
  await expectAccessible(page);
  await page.getByTestId('order-card').click();
  await expect(page.getByRole('listitem', { name: /, done, \d/ })).toHaveCount(5);
  await page.goto('/app/cart');
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});

test('projects that were sent and supplier orders share one list', async ({
  page,
  account,
  openApp,
}) => {
  const caller = (method) => async (path, body) => {
    const json = body && !(body instanceof FormData);
    const headers = {
      authorization: `Bearer ${account.token}`,
      ...(json && { 'content-type': 'application/json' }),
    };
    const reply = await fetch(account.url + path, {
      method,
      headers,
      body: json ? JSON.stringify(body) : body,
    });
    return { status: reply.status, body: await reply.json() };
  };
  const [profile] = await account.get('/profiles');
  const maker = { get: caller('GET'), put: caller('PUT'), post: caller('POST'), profile };
  const { project } = await makeSent(maker, { name: 'Hall wardrobe' });
  await maker.put(`/projects/${project.id}`, edited(project, { status: 'accepted' }));
  await account.seedProject({ name: 'Only a draft' });
  await maker.post('/orders', { projectId: project.id, lines: [{ materialId: 'EDGE', qty: 10 }] });

  await openApp('orders');
  const cards = page.getByTestId('order-card');
  await expect(cards).toHaveText([/Awaiting payment.*White ABS€1\.90/, /Hall wardrobe.*Accepted/]);
  await cards.last().click();
  await expect(page.getByRole('listitem', { name: /^Accepted, current step/ })).toBeVisible();
  await button(page, 'Back').click();
  await cards.first().click();
  await expect(button(page, /For the project.*Hall wardrobe/)).toBeVisible();
});

test('a price that moves during checkout is shown before anything is paid', async ({
  page,
  account,
  openApp,
  supplier,
}) => {
  await openApp('catalog');
  await checkOutOak(page);
  await fillCard(page, APPROVED);
  await supplier.list({ ...OAK, priceMinor: 9100 });
  await button(page, /^Pay.*€87\.00/).click();
  await expect(shown(page, 'The total is now €91.00')).toBeVisible();
  await expect(shown(page, 'Price changed from €87.00 to €91.00')).toBeVisible();
  expect(await statusesOf(account)).toEqual([]);
  await button(page, /^Pay.*€91\.00/).click();
  await expect(shown(page, 'You paid €91.00')).toBeVisible();
});

test('stock sold during checkout blocks that line and says how many are left', async ({
  page,
  server,
  openApp,
}) => {
  await openApp('catalog');
  await checkOutOak(page, 3);
  await fillCard(page, APPROVED);
  const rival = await createAccount(server.url);
  const taken = await rival.send('POST', '/orders', { lines: [{ materialId: 'OAK', qty: 3 }] });
  await rival.send('POST', `/orders/${taken.id}/pay`, { cardToken: 'test_approved' });

  await button(page, /^Pay/).click();
  await button(page, 'Change the cart').click();
  await expect(page.getByTestId('cart-line-OAK')).toContainText('Only 2 sheets left');
  await expect(button(page, /^Checkout/)).toBeDisabled();
  await button(page, 'Decrease Dąb').click();
  await expect(button(page, /^Checkout/)).toBeEnabled();
});

/** The server gets the next such request, and the app never hears its reply. */
const loseReply = (page, url) =>
  page.route(
    (address) => url.test(address.pathname),
    async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      await route.abort();
      await page.unrouteAll();
    },
  );

test('a lost reply to the payment ends in the confirmation, with one order paid', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('catalog');
  await checkOutOak(page);
  await loseReply(page, /\/pay$/);
  await payWith(page, APPROVED);
  await expect(shown(page, 'Order placed')).toBeVisible({ timeout: 30_000 });
  expect(await statusesOf(account)).toEqual(['paid']);
});

for (const [when, delivery, statuses] of [
  ['is resumed', false, ['paid']],
  ['is cancelled if the terms change', true, ['cancelled', 'paid']],
]) {
  test(`after a lost reply and a restart, an order for the last sheets ${when}`, async ({
    page,
    account,
    openApp,
  }) => {
    await openApp('catalog');
    await checkOutOak(page, OAK.inStock);
    await loseReply(page, /^\/orders$/);
    await payWith(page, APPROVED);
    await expect(shown(page, /will not be charged twice/)).toBeVisible();

    await page.reload();
    if (delivery) {
      await page.getByText('Delivery', { exact: true }).click();
      await page.getByLabel('Delivery address').fill('Mill Lane 4');
    }
    await payWith(page, APPROVED);
    await expect(shown(page, 'Order placed')).toBeVisible();
    expect(await statusesOf(account)).toEqual(statuses);
  });
}

// The steps of a job from measurement to delivery, as a maker takes them on the screens.
import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { Account } from './account';
import type { Hands } from './hands';
import { captureFile, expect, expectAccessible, pdfText, SUPPLIER_TOKEN, test } from './index';

export interface Unit {
  name: string;
  type?: string;
  sizes: [width: number, height: number, depth: number];
  qty?: number;
  /** SKUs by their field's label. Those left out stay as in the last item saved. */
  materials?: Record<string, string>;
}

/** By SKU. Where the layout decides a count of sheets, `qty` lists every count that is sound. */
export type Purchases = Record<string, { qty: number | number[]; priceMinor: number }>;

const CARD = { 'Card number': '4242 4242 4242 4242', Expiry: '12/99', 'Security code': '123' };
const DELIVERY_MINOR = 2500;
const euros = (minor: number) =>
  (minor / 100).toLocaleString('en-GB', { style: 'currency', currency: 'EUR' });

export function jobSteps(page: Page, { press, type }: Hands, account: Account) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const shown = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const fill = async (texts: Record<string, string | number>) => {
    for (const [name, text] of Object.entries(texts))
      await type(page.getByRole('textbox', { name, exact: true }), String(text));
  };

  /** Runs axe on the screen, and leaves its picture with the test's results. */
  async function inspect(name: string) {
    await expectAccessible(page);
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }

  async function startProject(name: string, client: string) {
    await press(button('New project'));
    await fill({ 'Project name': name });
    await press(button('Client: Pick or add'));
    await fill({ 'Client name': client });
    await inspect('client');
    await press(button('Save client'));
    await expect(button(`Client: ${client}`)).toBeVisible();
  }

  async function measure({ name, type: kind, sizes, qty = 1, materials = {} }: Unit) {
    await press(button('Add item').last());
    if (kind) {
      await press(button(/^Type:/));
      await press(page.getByRole('radio', { name: kind }));
    }
    const [Width, Height, Depth] = sizes;
    await fill({ Width, Height, Depth, Quantity: qty, 'Item name': name });
    for (const [label, sku] of Object.entries(materials)) {
      await press(button(new RegExp(`^${label}:`)));
      await type(page.getByLabel('Search materials'), sku);
      await inspect('material-picker');
      await press(shown(`material-${sku}`));
      await expect(page.getByTestId('material-picker')).toBeHidden();
    }
  }

  async function saveItem() {
    await press(shown('save-item'));
    await expect(page.getByTestId('calculator-screen')).toHaveCount(0);
  }

  async function addExtra(Description: string, Amount: string) {
    await press(button('Add an extra or discount'));
    await fill({ Description, Amount });
    await inspect('extra');
    await press(button('Save extra'));
    await expect(shown('extra').filter({ hasText: Description })).toBeVisible();
  }

  /** From the project's items, by way of its parts. Returns the text of the PDF. */
  async function sendProposal() {
    await inspect('project');
    await press(shown('project-next'));
    await expect(shown('part-line').first()).toBeVisible();
    await inspect('parts');
    await press(button('Layout'));
    await expect(shown('sheet').first()).toBeVisible();
    await inspect('layout');
    await press(shown('to-proposal'));
    await expect(shown('proposal-total')).toBeVisible();
    await inspect('proposal');
    const pdf = await captureFile(page, () => press(shown('send-proposal')));
    await expect(button('Share again')).toBeVisible();
    await inspect('proposal-sent');
    await writeFile(test.info().outputPath(pdf.name), pdf.bytes);
    return pdfText(pdf.bytes);
  }

  /** From the proposal. Checks the cart against `purchases`, and returns what they come to. */
  async function fillCart(purchases: Purchases) {
    await press(button('Step 2: Parts'));
    await press(button('Shopping'));
    await expect(page.getByTestId(/^buy-/).first()).toBeVisible();
    await inspect('shopping');
    await press(button('Add all to cart'));
    await expect(page.getByTestId(/^cart-line-/).first()).toBeVisible();
    await inspect('cart');
    let subtotalMinor = 0;
    for (const [sku, { qty, priceMinor }] of Object.entries(purchases)) {
      const inCart = Number(await shown(`cart-line-${sku}`).getByRole('textbox').inputValue());
      expect([qty].flat(), sku).toContain(inCart);
      subtotalMinor += inCart * priceMinor;
    }
    return subtotalMinor;
  }

  /** From the proposal to a paid order that the supplier has delivered. */
  async function orderMaterials(purchases: Purchases) {
    const subtotalMinor = await fillCart(purchases);
    await expect(button(/^Checkout/)).toContainText(euros(subtotalMinor));
    await press(button(/^Checkout/));
    await press(button('Delivery'));
    await fill({ 'Delivery address': 'Mill Lane 4', ...CARD });
    await inspect('checkout');
    await press(button(/^Pay/));
    await expect(page.getByText(`You paid ${euros(subtotalMinor + DELIVERY_MINOR)}`)).toBeVisible();
    await inspect('order-placed');

    const [order] = await account.get('/orders');
    for (const status of ['confirmed', 'shipped', 'delivered']) {
      await page.request.post(`/supplier/orders/${order.id}/status`, {
        headers: { authorization: `Bearer ${SUPPLIER_TOKEN}` },
        data: { status },
        failOnStatusCode: true,
      });
    }
    await press(button('Done'));
    const delivered = shown('order-card').filter({ hasText: 'Delivered' });
    await expect(delivered).toContainText(euros(subtotalMinor + DELIVERY_MINOR));
    await inspect('orders');
    await press(delivered);
    await expect(page.getByRole('listitem', { name: /, done, \d/ })).toHaveCount(5);
    await inspect('order-delivered');
  }

  return {
    press,
    button,
    shown,
    fill,
    inspect,
    startProject,
    measure,
    saveItem,
    addExtra,
    sendProposal,
    orderMaterials,
  };
}

// The cart of materials. It stays on the device, per account, until its order is paid.
import { isBought, mergeLines } from '@core/orders';
import type { SupplyOrder } from '@core/records';
import { MOST_PER_LINE, type WantedLine } from '@core/records/orderRequests';
import { create } from 'zustand';

import { useCatalog } from './catalog';
import { ask, toast } from './prompts';
import { accountValue, useRecords } from './records';
import { useSession } from './session';

export type CartLine = WantedLine & {
  /** The price when the line was added, to show the buyer that it has moved. */
  seenPriceMinor: number | null;
  /** It came from the linked project's shopping list, so the next fill replaces it. */
  listed?: boolean;
};

type Cart = {
  lines: readonly CartLine[];
  projectId: string | null;
  /** The order last tried for this cart, while its outcome is unknown, and what it asked for. */
  attempt: { orderId: string; request: string } | null;
};

const STORED_AS = 'cart';
const EMPTY: Cart = { lines: [], projectId: null, attempt: null };

/** `paidOrderId` is the order that last emptied the cart, since the app started. */
export const useSupplyCart = create<Cart & { paidOrderId: string | null }>(() => ({
  ...EMPTY,
  paidOrderId: null,
}));

/** Shows the change at once, and resolves when it is on disk. */
export function saveCart(change: Partial<Cart>): Promise<void> {
  useSupplyCart.setState(change.lines?.length === 0 ? { ...change, projectId: null } : change);
  const { lines, projectId, attempt } = useSupplyCart.getState();
  return accountValue.set(STORED_AS, { lines, projectId, attempt });
}

function changeCart(change: Partial<Cart>): void {
  saveCart(change).catch(() =>
    toast('The cart could not be saved. Free some space on this device.'),
  );
}

const linesNow = () => useSupplyCart.getState().lines;

const newLine = ({ materialId, qty }: WantedLine): CartLine => ({
  materialId,
  qty: Math.min(qty, MOST_PER_LINE),
  seenPriceMinor: useCatalog.getState().catalog.get(materialId)?.priceMinor ?? null,
});

export const qtyInCart = (lines: readonly WantedLine[], materialId: string) =>
  lines.find((line) => line.materialId === materialId)?.qty ?? 0;

/** Adds the line if it is new. Zero removes it. */
export function setCartQty(materialId: string, qty: number): void {
  const isNew = qtyInCart(linesNow(), materialId) === 0;
  const lines = isNew
    ? [...linesNow(), newLine({ materialId, qty })]
    : linesNow().map((line) => (line.materialId === materialId ? { ...line, qty } : line));
  changeCart({ lines: lines.filter((line) => line.qty > 0) });
}

export const emptyCart = () => changeCart({ lines: [] });

/**
 * Puts a project's shopping list in the cart, in place of any earlier list, and links the order to
 * the project. Lines added by hand stay. Resolves to false if the buyer keeps another project's list.
 */
export async function fillCart(projectId: string, list: readonly WantedLine[]): Promise<boolean> {
  const linkedId = useSupplyCart.getState().projectId;
  const other = linkedId && linkedId !== projectId && useRecords.getState().projects.get(linkedId);
  if (other) {
    const message = `The cart holds the shopping list of “${other.name}”. An order is for one project.`;
    if (!(await ask({ title: 'Replace the list?', message, confirm: 'Replace' }))) return false;
  }
  const listed = mergeLines(list)
    .filter(({ qty }) => qty > 0)
    .map((line) => ({ ...newLine(line), listed: true }));
  const byHand = linesNow().filter((line) => !line.listed && !qtyInCart(listed, line.materialId));
  changeCart({ lines: [...listed, ...byHand], projectId });
  return true;
}

/** Takes in the outcome of the cart's attempt. A paid order's lines leave the cart; else it stays. */
export function settleAttempt(order: SupplyOrder | undefined): void {
  const { attempt, lines } = useSupplyCart.getState();
  if (!order || order.id !== attempt?.orderId || order.status === 'pending_payment') return;
  if (!isBought(order.status)) return changeCart({ attempt: null });
  const left = lines
    .map((line) => ({ ...line, qty: line.qty - qtyInCart(order.lines, line.materialId) }))
    .filter(({ qty }) => qty > 0);
  changeCart({ attempt: null, lines: left });
  useSupplyCart.setState({ paidOrderId: order.id });
}

/** After a lost reply, the outcome arrives with the next sync. */
function settleFromRecords(): void {
  const { attempt } = useSupplyCart.getState();
  if (attempt) settleAttempt(useRecords.getState().orders.get(attempt.orderId));
}

function loadCart(): void {
  const stored = useSession.getState().accountId ? accountValue.get<Cart>(STORED_AS) : undefined;
  useSupplyCart.setState({ ...EMPTY, ...stored, paidOrderId: null });
  settleFromRecords();
}

loadCart();
useSession.subscribe((session, before) => session.accountId !== before.accountId && loadCart());
useRecords.subscribe(settleFromRecords);

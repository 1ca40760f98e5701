// A supply order's way from payment to delivery, and what it is called on the way.
import type { SupplyOrder, SupplyOrderStatus } from '../records';

export const ORDER_PATH: readonly SupplyOrderStatus[] = [
  'pending_payment',
  'paid',
  'confirmed',
  'shipped',
  'delivered',
];

/** Paid, and still with the supplier. */
export const UNDER_WAY = ORDER_PATH.slice(1, -1);

export const stepAfter = (status: SupplyOrderStatus) =>
  UNDER_WAY.includes(status) ? ORDER_PATH[ORDER_PATH.indexOf(status) + 1] : undefined;

/** Paid, and not cancelled since. */
export const isBought = (status: SupplyOrderStatus) => ORDER_PATH.indexOf(status) > 0;

export const orderTotalMinor = (order: Pick<SupplyOrder, 'subtotalMinor' | 'deliveryMinor'>) =>
  order.subtotalMinor + order.deliveryMinor;

/** The start of the id: short enough to read out at the supplier's counter. */
export const orderNumberOf = (id: string) => id.slice(0, 8).toUpperCase();

const LABELS: Record<SupplyOrderStatus, string> = {
  pending_payment: 'Awaiting payment',
  paid: 'Paid',
  confirmed: 'Confirmed',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  failed: 'Failed',
};
const PICKUP_LABELS = { ...LABELS, shipped: 'Ready for pickup', delivered: 'Collected' };

export const orderStatusLabel = (
  status: SupplyOrderStatus,
  fulfilment: SupplyOrder['fulfilment'],
) => (fulfilment === 'pickup' ? PICKUP_LABELS : LABELS)[status];

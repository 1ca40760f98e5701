// Turns the cart into a paid order. Whatever reply is lost, trying again never charges twice.
import { isBought } from '@core/orders';
import type { SupplyOrder } from '@core/records';
import type { OrderRequest } from '@core/records/orderRequests';

import { api, ApiError } from '@/services/api';
import { newId } from '@/services/ids';

import { saveCart, settleAttempt, useSupplyCart } from './cart';
import { refreshCatalog } from './catalog';
import { acceptFromServer, syncNow } from './records';
import { refreshServerInfo } from './serverInfo';

export type Terms = Pick<OrderRequest, 'fulfilment' | 'address' | 'expectedTotalMinor'>;

/** Prices, stock and the delivery fee. A failure shows as the catalog's banner. */
export const refreshOffer = () => Promise.allSettled([refreshCatalog(), refreshServerInfo()]);

async function post(path: string, body?: object): Promise<SupplyOrder> {
  const { data: order } = await api.post<SupplyOrder>(path, body);
  // If the device cannot keep the order now, a later sync brings it.
  await acceptFromServer('orders', order).catch(() => {});
  settleAttempt(order);
  return order;
}

/** An earlier attempt for other lines or terms must be over before a new one starts. */
async function closeAttempt(orderId: string): Promise<SupplyOrder | null> {
  try {
    return await post(`/orders/${orderId}/cancel`);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

async function create(request: OrderRequest): Promise<SupplyOrder> {
  try {
    return await post('/orders', request);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    // A project that was deleted, or that the server has refused, does not stop the order.
    if (error.field === 'projectId') return create({ ...request, projectId: null });
    if (error.status === 409) {
      await saveCart({ attempt: null });
      await refreshOffer();
    }
    throw error;
  }
}

/** Resolves to the order, paid or failed. */
export async function payForCart(terms: Terms, cardToken: string): Promise<SupplyOrder> {
  const { lines, projectId, attempt } = useSupplyCart.getState();
  const wanted = lines.map(({ materialId, qty }) => ({ materialId, qty }));
  const asked = { ...terms, projectId, lines: wanted };
  const request = JSON.stringify(asked);
  const resumed = attempt?.request === request;

  if (attempt && !resumed) {
    const earlier = await closeAttempt(attempt.orderId);
    if (earlier && isBought(earlier.status)) return earlier;
  }
  const orderId = resumed ? attempt.orderId : newId();
  await saveCart({ attempt: { orderId, request } });
  // The server must know the project before an order can name it.
  if (projectId) await syncNow();

  const order = await create({ ...asked, id: orderId });
  if (order.status === 'pending_payment') return post(`/orders/${orderId}/pay`, { cardToken });
  // The resumed attempt was declined or has lapsed, so this card has not been tried yet.
  return isBought(order.status) ? order : payForCart(terms, cardToken);
}

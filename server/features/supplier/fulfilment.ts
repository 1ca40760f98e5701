// Paid orders as the supplier sees and moves them.
import { orderNumberOf, stepAfter, UNDER_WAY } from '@core/orders';
import { LIMITS, profileSchema, supplyOrderSchema, type SupplyOrderStatus } from '@core/records';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../adapters/database/types';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../http/errors';
import { requirePayments } from '../orders/payment';
import { findOrder, moveOrder, ordersWaiting } from '../orders/queries';
import { orders } from '../orders/tables';
import { records } from '../records/tables';

export const supplierOrderSchema = supplyOrderSchema
  .omit({ ownerId: true, projectId: true, syncedAt: true, deletedAt: true })
  .extend({
    number: z.string(),
    /** Null before the buyer has a profile, and once their account is deleted. */
    buyer: profileSchema
      .pick({ name: true, businessName: true, phone: true, email: true })
      .nullable(),
  });

type Filter = { id?: string; status?: SupplyOrderStatus; offset?: number };

/** The latest paid first. Parsing drops every field that is not the supplier's to see. */
export async function paidOrders(db: Db, { id, status, offset = 0 }: Filter) {
  const rows = await db
    .select({ order: orders.body, buyer: records.body })
    .from(orders)
    .leftJoin(records, and(eq(records.id, orders.ownerId), eq(records.resource, 'profiles')))
    .where(
      and(
        isNotNull(orders.paidAt),
        status && eq(orders.status, status),
        id ? eq(orders.id, id) : undefined,
      ),
    )
    .orderBy(desc(orders.paidAt), orders.id)
    .limit(LIMITS.recordsPerPage)
    .offset(offset);
  return rows.map(({ order, buyer }) =>
    supplierOrderSchema.parse({ ...order, number: orderNumberOf(order.id), buyer }),
  );
}

/** One step on, or cancelled and refunded. A repeat is harmless, and retries a failed refund. */
export async function moveAsSupplier(context: Context, id: string, status: SupplyOrderStatus) {
  const row = await findOrder(context.db, id);
  if (!row?.paidAt) throw notFound('order');
  const next = stepAfter(row.status);
  const allowed = next && (status === next || status === 'cancelled');
  const order = allowed ? await moveOrder(context, row, { status }) : row.body;
  if (order.status !== status) {
    const step = stepAfter(order.status);
    const choice = step ? `It can become ${step} or cancelled.` : 'That is final.';
    throw new Refusal(409, 'status_conflict', `This order is ${order.status}. ${choice}`, {
      field: 'status',
    });
  }
  if (status === 'cancelled' && order.paymentRef) {
    await requirePayments(context).refund(order.paymentRef);
  }
}

export const STAND_IN_STEP_MS = 20_000;

/** The stand-in supplier's round: every paid order that has waited long enough moves one step. */
export async function advanceAsStandIn(context: Context): Promise<void> {
  for (const row of await ordersWaiting(context.db, UNDER_WAY, context.now() - STAND_IN_STEP_MS)) {
    const status = stepAfter(row.status);
    if (status) await moveOrder(context, row, { status });
  }
}

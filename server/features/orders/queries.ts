// Reading orders, and the one way in which an order changes status.
import { UNDER_WAY } from '@core/orders';
import { LIMITS, type SupplyOrder, type SupplyOrderStatus } from '@core/records';
import { and, eq, gt, inArray, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { isoOf } from '../../time';
import { takeStampOnBehalf } from '../accounts/clock';
import { deletionRequests } from '../deletion/tables';
import { lockCatalog } from '../materials/queries';
import { endReservation } from '../materials/stock';
import { orders, type OrderRow } from './tables';

export async function findOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  const [row] = await db.select().from(orders).where(eq(orders.id, id));
  return row;
}

export async function requireOrder(db: Db, ownerId: string, id: string): Promise<OrderRow> {
  const row = await findOrder(db, id);
  if (row?.ownerId !== ownerId) throw notFound('order');
  return row;
}

export async function pullOrders(db: Db, ownerId: string, since?: string) {
  const rows = await db
    .select({ body: orders.body })
    .from(orders)
    .where(and(eq(orders.ownerId, ownerId), gt(orders.syncedAtMs, since ? Date.parse(since) : 0)))
    .orderBy(orders.syncedAtMs)
    .limit(LIMITS.recordsPerPage);
  return rows.map(({ body }) => body);
}

/** Orders that have had one of these statuses since that time or longer. */
export const ordersWaiting = (db: Db, statuses: readonly SupplyOrderStatus[], sinceMs: number) =>
  db
    .select()
    .from(orders)
    .where(and(inArray(orders.status, [...statuses]), lte(orders.movedAt, new Date(sinceMs))));

/** What is kept of an order whose buyer has asked to be deleted. */
const anonymous = (order: SupplyOrder): SupplyOrder => ({
  ...order,
  projectId: null,
  address: UNDER_WAY.includes(order.status) ? order.address : null,
});

async function hasLeft(tx: Db, ownerId: string): Promise<boolean> {
  return (await tx.$count(deletionRequests, eq(deletionRequests.ownerId, ownerId))) > 0;
}

type Move = { status: SupplyOrderStatus; paymentRef?: string };

/**
 * Moves an order if its status and claim are still as `seen`, and ends its hold on stock when it
 * stops being unpaid. Returns the order as it then stands, moved or not.
 */
export function moveOrder({ db, now }: Context, seen: OrderRow, move: Move): Promise<SupplyOrder> {
  return db.transaction(async (tx) => {
    const syncedAtMs = await takeStampOnBehalf(tx, seen.ownerId, now());
    const [row] = await tx.select().from(orders).where(eq(orders.id, seen.id)).for('update');
    if (!row) throw notFound('order');
    const claimedSince = row.claimedAt?.getTime() !== seen.claimedAt?.getTime();
    if (row.status !== seen.status || claimedSince) return row.body;

    const { status } = move;
    const movedAt = new Date(now());
    const moved: SupplyOrder = {
      ...row.body,
      ...move,
      updatedAt: isoOf(syncedAtMs),
      syncedAt: isoOf(syncedAtMs),
      statusHistory: [...row.body.statusHistory, { status, at: movedAt.toISOString() }],
    };
    const body = (await hasLeft(tx, row.ownerId)) ? anonymous(moved) : moved;
    const paidAt = status === 'paid' ? movedAt : row.paidAt;
    await tx
      .update(orders)
      .set({ status, movedAt, paidAt, syncedAtMs, body })
      .where(eq(orders.id, row.id));
    if (row.status === 'pending_payment') {
      await lockCatalog(tx);
      await endReservation(tx, body.lines, status === 'paid');
    }
    return body;
  });
}

/** Whether a charge may have been made whose outcome is not stored yet. */
export const isBeingCharged = (row: OrderRow) =>
  row.status === 'pending_payment' && row.claimedAt !== null;

/**
 * Of a deleted account, keeps only the paid orders, and their address only until delivery. Returns
 * false, changing nothing, while a charge is unsettled: money may have moved for that order.
 */
export async function purgeOrders(tx: Db, ownerId: string, nowMs: number): Promise<boolean> {
  await takeStampOnBehalf(tx, ownerId, nowMs);
  const owned = eq(orders.ownerId, ownerId);
  const rows = await tx.select().from(orders).where(owned).for('update');
  if (rows.some(isBeingCharged)) return false;
  for (const { id, status, paidAt, body } of rows) {
    if (paidAt)
      await tx
        .update(orders)
        .set({ body: anonymous(body) })
        .where(eq(orders.id, id));
    if (status !== 'pending_payment') continue;
    await lockCatalog(tx);
    await endReservation(tx, body.lines, false);
  }
  await tx.delete(orders).where(and(owned, isNull(orders.paidAt)));
  return true;
}

// Ends an unpaid order: charged at most once, given up by its buyer, or lapsed.
import { setTimeout as pause } from 'node:timers/promises';
import { orderTotalMinor } from '@core/orders';
import type { SupplyOrder } from '@core/records';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { paymentsFor, type ChargeOutcome } from '../../adapters/payment';
import type { Context } from '../../context';
import { Refusal } from '../../http/errors';
import { MINUTE_MS } from '../../time';
import { moveOrder, ordersWaiting, requireOrder } from './queries';
import { orders, type OrderRow } from './tables';

const HOLD_MS = 30 * MINUTE_MS;
/** Longer than any call to the provider, so a claim this old has no charge in flight. */
const CLAIM_MS = 2 * MINUTE_MS;
/** A repeated request waits about ten seconds for the first one's outcome. */
const WAIT = { rounds: 50, everyMs: 200 };

const unsettled = () =>
  new Refusal(
    409,
    'payment_in_progress',
    'This payment is still being confirmed. Try again in a few minutes; you will not be charged twice.',
  );

function unconfirmed(): never {
  const message = 'The payment was not confirmed. Try again; you will not be charged twice.';
  throw new Refusal(503, 'payment_unconfirmed', message);
}

export function requirePayments({ config }: Context) {
  const payments = paymentsFor(config);
  if (payments) return payments;
  throw new Refusal(503, 'payments_unavailable', 'This server does not take card payments.');
}

const moveFor = (outcome: ChargeOutcome) =>
  outcome.approved
    ? ({ status: 'paid', paymentRef: outcome.paymentRef } as const)
    : ({ status: 'failed' } as const);

/** The right to charge the order, which one request holds at a time. */
async function claim({ db, now }: Context, id: string): Promise<OrderRow | undefined> {
  const free = or(isNull(orders.claimedAt), lte(orders.claimedAt, new Date(now() - CLAIM_MS)));
  const [row] = await db
    .update(orders)
    .set({ claimedAt: new Date(now()) })
    .where(and(eq(orders.id, id), eq(orders.status, 'pending_payment'), free))
    .returning();
  return row;
}

/**
 * Cancels an unpaid order, unless the provider knows of a charge for it or one may be in flight.
 * Returns the order as it then stands.
 */
async function giveUp(context: Context, row: OrderRow): Promise<SupplyOrder> {
  if (row.status !== 'pending_payment') return row.body;
  if (row.claimedAt) {
    const outcome = await requirePayments(context).outcomeOf(row.id);
    if (outcome) return moveOrder(context, row, moveFor(outcome));
    if (context.now() - row.claimedAt.getTime() < CLAIM_MS) return row.body;
  }
  return moveOrder(context, row, { status: 'cancelled' });
}

export async function cancelOrder(context: Context, ownerId: string, id: string) {
  const order = await giveUp(context, await requireOrder(context.db, ownerId, id));
  if (order.status === 'pending_payment') throw unsettled();
  return order;
}

/** A repeat returns the first payment's outcome, whatever card it names. */
export async function payOrder(context: Context, ownerId: string, id: string, cardToken: string) {
  const { db, now } = context;
  for (let round = 0; round < WAIT.rounds; round += 1) {
    const row = await requireOrder(db, ownerId, id);
    const lapsed = now() - row.movedAt.getTime() >= HOLD_MS;
    const order = lapsed ? await giveUp(context, row) : row.body;
    if (order.status === 'cancelled') {
      throw new Refusal(409, 'order_cancelled', 'This order was cancelled. Place a new one.');
    }
    if (order.status !== 'pending_payment') return order;

    const payments = requirePayments(context);
    const claimed = await claim(context, id);
    const amount = { amountMinor: orderTotalMinor(order), currency: order.currency };
    const outcome = claimed
      ? await payments.charge({ idempotencyKey: id, cardToken, ...amount }).catch(unconfirmed)
      : await payments.outcomeOf(id);
    if (outcome) {
      const settled = await moveOrder(context, claimed ?? row, moveFor(outcome));
      if (settled.status !== 'pending_payment') return settled;
    }
    await pause(WAIT.everyMs);
  }
  throw unsettled();
}

/** One order that the provider cannot answer for does not hold up the others. */
export async function releaseLapsedOrders(context: Context): Promise<void> {
  const lapsed = await ordersWaiting(context.db, ['pending_payment'], context.now() - HOLD_MS);
  const failures: unknown[] = [];
  for (const row of lapsed) await giveUp(context, row).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'Some orders were not released.');
}

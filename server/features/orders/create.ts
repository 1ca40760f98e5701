// Makes an unpaid order: prices its lines from the catalog and holds their stock.
import { randomUUID } from 'node:crypto';
import { formatMoney } from '@core/money';
import { availableOf, mergeLines, shortageText, subtotalOf } from '@core/orders';
import { LIMITS, type Material, type SupplyOrder } from '@core/records';
import { MOST_PER_LINE, type OrderRequest } from '@core/records/orderRequests';
import type { Db } from '../../adapters/database/types';
import type { Context } from '../../context';
import { invalid, notFound, Refusal } from '../../http/errors';
import { isoOf } from '../../time';
import { takeStamps } from '../accounts/clock';
import { catalogFor, lockCatalog } from '../materials/queries';
import { reserveStock } from '../materials/stock';
import { requireRecord } from '../records/queries';
import { findOrder } from './queries';
import { orders } from './tables';

type HeldLine = { material: Material; qty: number; field: string };

function outOfStock(short: HeldLine[]): Refusal {
  const { material, qty, field } = short[0]!;
  const lines = short.map(({ material }) => ({
    materialId: material.id,
    inStock: availableOf(material),
  }));
  const message = `${material.name}: ${shortageText(material, qty)?.toLowerCase()}.`;
  return new Refusal(409, 'out_of_stock', message, { field, lines });
}

async function holdLines(tx: Db, asked: OrderRequest['lines']): Promise<HeldLine[]> {
  const wanted = mergeLines(asked);
  const skus = asked.map(({ materialId }) => materialId);
  await lockCatalog(tx);
  const catalog = await catalogFor(tx, skus);
  const lines = wanted.map(({ materialId, qty }) => {
    const field = `lines.${skus.indexOf(materialId)}`;
    const material = catalog.get(materialId);
    if (!material) throw invalid(`${materialId} is not in the catalog.`, `${field}.materialId`);
    if (qty > MOST_PER_LINE) {
      throw invalid(`An order holds at most ${MOST_PER_LINE} of one material.`, `${field}.qty`);
    }
    return { material, qty, field };
  });
  const held = await reserveStock(tx, wanted);
  const short = lines.filter(({ material }) => !held.has(material.id));
  if (short.length > 0) throw outOfStock(short);
  return lines;
}

/** A repeat with the same id returns the order that the first request made. */
export function createOrder({ config, db, now }: Context, ownerId: string, request: OrderRequest) {
  const { id = randomUUID(), projectId, fulfilment, expectedTotalMinor } = request;
  return db.transaction(async (tx): Promise<SupplyOrder> => {
    const syncedAtMs = await takeStamps(tx, ownerId, now());
    const stored = await findOrder(tx, id);
    if (stored?.ownerId === ownerId) return stored.body;
    if (projectId) await requireRecord(tx, ownerId, 'projects', projectId, 'projectId');

    const held = await holdLines(tx, request.lines);
    const { currency } = held[0]!.material;
    const lines = held.map(({ material, qty }) => ({
      materialId: material.id,
      qty,
      priceMinor: material.priceMinor,
    }));
    const subtotalMinor = subtotalOf(lines);
    const deliveryMinor = fulfilment === 'delivery' ? config.deliveryMinor : 0;
    const totalMinor = subtotalMinor + deliveryMinor;
    if (totalMinor > LIMITS.amountMinor) {
      throw invalid(
        `An order comes to ${formatMoney(LIMITS.amountMinor, currency)} at most.`,
        'lines',
      );
    }
    if ((expectedTotalMinor ?? totalMinor) !== totalMinor) {
      const message = `Prices have changed. The total is now ${formatMoney(totalMinor, currency)}.`;
      throw new Refusal(409, 'price_changed', message, { lines, deliveryMinor, totalMinor });
    }

    const status = 'pending_payment';
    const createdAt = isoOf(now());
    const body: SupplyOrder = {
      id,
      ownerId,
      projectId,
      lines,
      subtotalMinor,
      deliveryMinor,
      currency,
      status,
      paymentRef: null,
      fulfilment,
      address: fulfilment === 'delivery' ? request.address : null,
      statusHistory: [{ status, at: createdAt }],
      createdAt,
      updatedAt: isoOf(syncedAtMs),
      syncedAt: isoOf(syncedAtMs),
      deletedAt: null,
    };
    const [inserted] = await tx
      .insert(orders)
      .values({ id, ownerId, status, movedAt: new Date(createdAt), syncedAtMs, body })
      .onConflictDoNothing()
      .returning({ id: orders.id });
    // The id is another account's.
    if (!inserted) throw notFound('order', 'id');
    return body;
  });
}

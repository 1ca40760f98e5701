// Holding stock for an unpaid order, then selling it or letting it go. Call under `lockCatalog`.
import type { WantedLine } from '@core/records/orderRequests';
import { and, sql } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { materials } from './tables';

const { id, stock, reserved } = materials;
const qty = sql`line.qty`;
const ofLine = sql`${id} = line."materialId"`;
const tableOf = (lines: readonly WantedLine[]) =>
  sql`json_to_recordset(${JSON.stringify(lines)}::text::json) as line("materialId" text, qty int)`;

/** Returns the SKUs that were held. The caller rolls back unless that is all of them. */
export async function reserveStock(tx: Db, lines: readonly WantedLine[]): Promise<Set<string>> {
  const held = await tx
    .update(materials)
    .set({ reserved: sql`${reserved} + ${qty}` })
    .from(tableOf(lines))
    .where(and(ofLine, sql`not ${materials.discontinued} and ${stock} - ${reserved} >= ${qty}`))
    .returning({ id });
  return new Set(held.map((material) => material.id));
}

export async function endReservation(tx: Db, lines: readonly WantedLine[], sold: boolean) {
  await tx
    .update(materials)
    .set({
      reserved: sql`${reserved} - ${qty}`,
      ...(sold && { stock: sql`greatest(${stock} - ${qty}, 0)` }),
    })
    .from(tableOf(lines))
    .where(ofLine);
}

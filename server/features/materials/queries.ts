// Reading the catalog, and replacing it with a new list.
import { catalogOf, type Catalog, type Material } from '@core/records';
import { and, inArray, not, sql } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { Refusal } from '../../http/errors';
import { catalogState, materials } from './tables';

type Source = (typeof catalogState.$inferSelect)['source'];

/** A Material as JSON. Joining text is several times faster than building 50,000 objects. */
const materialText = sql<string>`left(${materials.details}::text, -1)
  || ',"inStock":' || greatest(${materials.stock} - ${materials.reserved}, 0)
  || case when ${materials.discontinued} then ',"discontinued":true}' else '}' end`;

export async function readCatalogState(db: Db) {
  const [state] = await db.select().from(catalogState);
  return state;
}

export const catalogCurrency = async (db: Db) => (await readCatalogState(db))?.currency ?? null;

export async function catalogFor(db: Db, ids: readonly string[]): Promise<Catalog> {
  const rows = await db
    .select({ text: materialText })
    .from(materials)
    .where(inArray(materials.id, [...ids]));
  return catalogOf(rows.map(({ text }) => JSON.parse(text) as Material));
}

/** The whole catalog as the text of a JSON array, discontinued materials last. */
export async function catalogText(db: Db): Promise<string> {
  const order = sql`${materials.discontinued}, ${materials.position}, ${materials.id}`;
  const [row] = await db
    .select({ text: sql<string | null>`string_agg(${materialText}, ',' order by ${order})` })
    .from(materials);
  return `[${row?.text ?? ''}]`;
}

/** Call before changing a material. It holds the catalog until commit, so changes never interleave. */
export async function lockCatalog(tx: Db): Promise<void> {
  await tx.update(catalogState).set({ version: sql`default` });
}

/** Returns how many materials the list left out. A sample never replaces a supplier's list. */
export async function storeList(tx: Db, list: Material[], source: Source, nowMs: number) {
  const listing = { source, listedAt: new Date(nowMs) };
  const currency = list[0]!.currency;
  const [state] = await tx
    .insert(catalogState)
    .values({ id: 1, currency, ...listing })
    .onConflictDoUpdate({
      target: catalogState.id,
      set: { version: sql`default`, ...listing },
      setWhere: source === 'sample' ? sql`${catalogState.source} = 'sample'` : undefined,
    })
    .returning();
  if (!state) return 0;
  if (state.currency !== currency) {
    const message = `The catalog is in ${state.currency}, and projects are priced from it. A list in ${currency} cannot replace it.`;
    throw new Refusal(409, 'currency_differs', message, { field: 'currency' });
  }

  const rows = list.map(({ inStock, discontinued, ...details }, position) => ({
    id: details.id,
    position,
    details,
    stock: inStock,
    discontinued: discontinued ?? false,
  }));
  await tx.execute(sql`
    insert into ${materials} (id, position, details, stock, discontinued)
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as listed(id text, position int, details json, stock int, discontinued boolean)
    on conflict (id) do update set position = excluded.position, details = excluded.details,
      stock = excluded.stock, discontinued = excluded.discontinued`);

  const ids = JSON.stringify(list.map(({ id }) => id));
  const unlisted = sql`${materials.id} in (select id from ${materials}
    except select json_array_elements_text(${ids}::text::json))`;
  const dropped = await tx
    .update(materials)
    .set({ discontinued: true, stock: 0 })
    .where(and(not(materials.discontinued), unlisted))
    .returning({ id: materials.id });
  return dropped.length;
}

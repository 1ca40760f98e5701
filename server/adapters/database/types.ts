// The one face that both database engines show.
import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/**
 * The database, or a transaction on it. Inside `db.transaction` use only the transaction: the
 * embedded engine has one connection, so a query on `db` there would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Db;
  /** Housekeeping that the engine does not do by itself. */
  tidy?: () => Promise<void>;
  close: () => Promise<void>;
}

/** Columns are named in camel case in the code and in snake case in SQL. */
export const CASING = 'snake_case';

export const rowsOf = async <Row>(db: Db, query: SQL) =>
  ((await db.execute(query)) as { rows: Row[] }).rows;

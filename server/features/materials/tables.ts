// The supplier's catalog.
import type { Material } from '@core/records';
import { boolean, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';

export const materials = pgTable('materials', {
  id: text().primaryKey(),
  /** The supplier's order, in which the app offers them. */
  position: integer().notNull(),
  details: json().$type<Omit<Material, 'inStock' | 'discontinued'>>().notNull(),
  stock: integer().notNull(),
  /** Held by unpaid orders. Apart from `stock`, so that a new price list does not undo a hold. */
  reserved: integer().notNull().default(0),
  discontinued: boolean().notNull(),
});

/** One row, from the first list on. Whoever changes a material locks it and renews `version`. */
export const catalogState = pgTable('catalog_state', {
  id: integer().primaryKey(),
  version: uuid().notNull().defaultRandom(),
  currency: text().notNull(),
  source: text({ enum: ['sample', 'supplier'] }).notNull(),
  listedAt: moment().notNull(),
});

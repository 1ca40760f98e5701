// Logos and photos.
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../../adapters/database/columns';
import { owner } from '../accounts/tables';

export const media = pgTable(
  'media',
  { id: uuid().primaryKey(), ownerId: owner(), mime: text().notNull(), content: bytes().notNull() },
  (table) => [index('media_owner').on(table.ownerId)],
);

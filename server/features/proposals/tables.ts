// The numbers reserved for proposals, and the PDFs that were sent.
import { index, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../../adapters/database/columns';
import { owner } from '../accounts/tables';

export const proposalNumbers = pgTable(
  'proposal_numbers',
  {
    projectId: uuid().primaryKey(),
    ownerId: owner(),
    year: integer().notNull(),
    serial: integer().notNull(),
  },
  (table) => [unique('proposal_numbers_run').on(table.ownerId, table.year, table.serial)],
);

export const proposalPdfs = pgTable(
  'proposal_pdfs',
  { proposalId: uuid().primaryKey(), ownerId: owner(), content: bytes().notNull() },
  (table) => [index('proposal_pdfs_owner').on(table.ownerId)],
);

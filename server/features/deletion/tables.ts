// Requests to erase an account. One outlives its account, with nothing but the random id.
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../adapters/database/columns';

export const deletionRequests = pgTable('deletion_requests', {
  id: uuid().primaryKey(),
  ownerId: uuid().notNull().unique(),
  requestedAt: moment().notNull(),
  status: text({ enum: ['pending', 'done'] }).notNull(),
});

// "Delete my data".
import { deletionRequestSchema } from '@core/records';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../../context';
import { HOUR_MS } from '../../time';
import { closeAccount, purgeClosedAccounts } from './purge';
import { deletionRequests } from './tables';

const shown = (row: typeof deletionRequests.$inferSelect) => ({
  ...row,
  requestedAt: row.requestedAt.toISOString(),
});

export const deletionRoutes: Feature = (app, context) => {
  const { db, jobs, now } = context;

  app.post(
    '/deletion-requests',
    {
      schema: {
        summary: 'Close the account now and have it erased within the hour',
        response: { 200: deletionRequestSchema },
      },
    },
    async ({ accountId }) =>
      shown(await db.transaction((tx) => closeAccount(tx, accountId, now()))),
  );

  app.get(
    '/deletion-requests',
    {
      schema: {
        summary: "The account's requests; making one also ends its sessions",
        response: { 200: z.array(deletionRequestSchema) },
      },
    },
    async ({ accountId }) => {
      const own = eq(deletionRequests.ownerId, accountId);
      return (await db.select().from(deletionRequests).where(own)).map(shown);
    },
  );

  jobs.every('purge closed accounts', HOUR_MS, () => purgeClosedAccounts(context));
};

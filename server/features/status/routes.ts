// What the server tells anyone: whether it is ready, and which stand-ins it has.
import { serverInfoSchema } from '@core/records/auth';
import { sql } from 'drizzle-orm';
import { paymentsFor } from '../../adapters/payment';
import type { Feature } from '../../context';
import { PUBLIC } from '../../http/access';
import { Refusal } from '../../http/errors';
import { STAND_IN_CODE } from '../auth/emailCodes';
import { OK, okSchema } from '../auth/routes';

export const statusRoutes: Feature = (app, { config, db }) => {
  app.get(
    '/health',
    { config: PUBLIC, schema: { summary: 'Answers when ready', response: { 200: okSchema } } },
    async ({ log }) => {
      await db.execute(sql`select 1`).catch((err: unknown) => {
        log.error({ err }, 'health check failed');
        throw new Refusal(503, 'database_down', 'The database does not answer.');
      });
      return OK;
    },
  );

  app.get(
    '/config',
    {
      config: PUBLIC,
      schema: { summary: "The server's mode and stand-ins", response: { 200: serverInfoSchema } },
    },
    () => ({
      mode: config.mode,
      signInCode: config.mode === 'local' ? STAND_IN_CODE : null,
      testCards: config.mode !== 'production',
      paymentsAvailable: paymentsFor(config) !== null,
      deliveryMinor: config.deliveryMinor,
    }),
  );
};

// Builds the API from its features. It does not listen, open a database or start a timer.
import { constants } from 'node:zlib';
import { LIMITS } from '@core/records';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { dailyBackups } from './backup/daily';
import type { Api, Context, Feature } from './context';
import { authRoutes } from './features/auth/routes';
import { deletionRoutes } from './features/deletion/routes';
import { limitRates } from './features/limits/counters';
import { materialRoutes } from './features/materials/routes';
import { mediaRoutes } from './features/media/routes';
import { orderRoutes } from './features/orders/routes';
import { passkeyRoutes } from './features/passkeys/routes';
import { proposalRoutes } from './features/proposals/routes';
import { recordRoutes } from './features/records/routes';
import { rowRoutes } from './features/rows/routes';
import { statusRoutes } from './features/status/routes';
import { supplierRoutes } from './features/supplier/routes';
import { checkAccess } from './http/access';
import { handleBodies } from './http/bodies';
import { answerError, notFound } from './http/errors';
import { setHeaders } from './http/headers';
import { loggerOptions, logRequests, type LogSink } from './http/logging';
import { describeApi } from './http/openApi';
import { checkOrigins } from './http/origins';
import { serveWebApp } from './http/webApp';
import { MINUTE_MS } from './time';

/** In the order in which they meet a request. */
const GROUNDWORK = [logRequests, setHeaders, checkOrigins, handleBodies, checkAccess, limitRates];

const FEATURES: Feature[] = [
  describeApi,
  statusRoutes,
  authRoutes,
  passkeyRoutes,
  recordRoutes,
  rowRoutes,
  mediaRoutes,
  proposalRoutes,
  materialRoutes,
  orderRoutes,
  supplierRoutes,
  deletionRoutes,
  serveWebApp,
  dailyBackups,
];

export async function buildApp(context: Context, logSink?: LogSink): Promise<Api> {
  const app = Fastify({
    logger: loggerOptions(context.config, logSink),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest upload on a slow line.
    requestTimeout: 15 * MINUTE_MS,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  await app.register(multipart);
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
  });
  for (const add of [...GROUNDWORK, ...FEATURES]) await add(app, context);
  return app;
}

// Serves the catalog, and outside production fills it with the sample until a supplier sends a list.
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { materialSchema } from '@core/records';
import { z } from 'zod';
import type { Db } from '../../adapters/database/types';
import type { Context, Feature } from '../../context';
import { HOUR_MS, isoOf } from '../../time';
import { catalogText, readCatalogState, storeList } from './queries';
import { sampleCatalog } from './sampleCatalog';

/** Well inside the 24 hours after which a price shows as stale. */
const SAMPLE_RENEWED_AFTER_MS = 6 * HOUR_MS;

async function renewSample({ db, now }: Context): Promise<void> {
  const state = await readCatalogState(db);
  if (state?.source === 'supplier') return;
  if (state && now() - state.listedAt.getTime() < SAMPLE_RENEWED_AFTER_MS) return;
  await db.transaction((tx) => storeList(tx, sampleCatalog(isoOf(now())), 'sample', now()));
}

/** Reads and compresses each version of the catalog once, however many ask for it. */
function catalogCache(db: Db) {
  async function read() {
    const plain = Buffer.from(await catalogText(db));
    return { plain, zipped: await promisify(gzip)(plain) };
  }
  let cached: { etag: string; bodies: ReturnType<typeof read> } | undefined;
  return (etag: string) => {
    if (cached?.etag !== etag) {
      cached = { etag, bodies: read() };
      cached.bodies.catch(() => (cached = undefined));
    }
    return cached.bodies;
  };
}

export const materialRoutes: Feature = async (app, context) => {
  const { config, db, jobs } = context;
  if (config.mode !== 'production') {
    await renewSample(context);
    jobs.every('renew the sample catalog', HOUR_MS, () => renewSample(context));
  }

  const bodiesFor = catalogCache(db);
  app.get(
    '/materials',
    {
      compress: false,
      schema: {
        summary: 'The whole catalog; 304 if If-None-Match holds its current ETag',
        response: { 200: z.array(materialSchema) as z.ZodType, 304: z.undefined() },
      },
    },
    async ({ headers }, reply) => {
      const etag = `W/"${(await readCatalogState(db))?.version ?? 'empty'}"`;
      const vary = [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', ');
      reply.headers({ etag, vary, 'cache-control': 'private, no-cache' });
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send(undefined);

      const { plain, zipped } = await bodiesFor(etag);
      reply.type('application/json; charset=utf-8');
      if (!/\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(headers['accept-encoding'] ?? '')) return plain;
      return reply.header('content-encoding', 'gzip').send(zipped);
    },
  );
};

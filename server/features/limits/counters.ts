// Rate limits, counted in the database so that they hold across processes and restarts.
import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import type { Feature } from '../../context';
import { Refusal } from '../../http/errors';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { digestOf } from '../auth/secrets';
import { rateCounters } from './tables';

/** Counts one hit in a window that opens with the first. */
export async function countHit(db: Db, name: string, nowMs: number, windowMs: number) {
  const lapsed = lte(rateCounters.expiresAt, new Date(nowMs));
  const [counter] = await db
    .insert(rateCounters)
    .values({ key: digestOf(name), hits: 1, expiresAt: new Date(nowMs + windowMs) })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`case when ${lapsed} then 1 else ${rateCounters.hits} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${rateCounters.expiresAt} end`,
      },
    })
    .returning();
  return { current: counter!.hits, ttl: counter!.expiresAt.getTime() - nowMs };
}

export async function takeBackHit(db: Db, name: string): Promise<void> {
  await db
    .update(rateCounters)
    .set({ hits: sql`greatest(${rateCounters.hits} - 1, 0)` })
    .where(eq(rateCounters.key, digestOf(name)));
}

export async function forgetHits(db: Db, names: string[]): Promise<void> {
  await db.delete(rateCounters).where(inArray(rateCounters.key, names.map(digestOf)));
}

export function tooOften(reason: string, waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  return new Refusal(429, 'rate_limited', `${reason} Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

/** Lets a route set `config.rateLimit`, which counts per route and IP address. */
export const limitRates: Feature = async (app, { config, db, jobs, now }) => {
  class DatabaseStore implements FastifyRateLimitStore {
    private route = '';

    incr: FastifyRateLimitStore['incr'] = (key, done, windowMs) => {
      countHit(db, `${this.route} ${key}`, now(), windowMs).then(
        (count) => done(null, count),
        done,
      );
    };

    child(options: object) {
      const { routeInfo } = options as { routeInfo: { url: string } };
      return Object.assign(new DatabaseStore(), { route: routeInfo.url });
    }
  }

  await app.register(rateLimit, {
    global: false,
    store: DatabaseStore,
    // In local mode every caller is this computer.
    allowList: () => config.mode === 'local',
    errorResponseBuilder: (_request, { ttl }) => tooOften('Too many requests.', ttl),
  });
  jobs.every('drop lapsed rate counters', HOUR_MS, async () => {
    await db.delete(rateCounters).where(lte(rateCounters.expiresAt, new Date(now())));
  });
};

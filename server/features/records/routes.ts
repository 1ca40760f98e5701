// The collections that sync: pull, read, write, delete, and many writes in one request.
import { momentField, projectSchema, SYNCED, WRITABLE, type WritableResource } from '@core/records';
import {
  batchRequestSchema,
  idParamsSchema,
  pullQuerySchema,
  writeResultSchema,
  writeSchema,
} from '@core/records/sync';
import { z } from 'zod';
import type { Api, Context, Feature } from '../../context';
import { invalid, notFound, Refusal, refusalOfIssues } from '../../http/errors';
import { takeStamps } from '../accounts/clock';
import { findRecord, NOUNS, pullPage, requireRecord } from './queries';
import type { StoredResource } from './tables';
import { stampOver, writeRecord, writeRecords } from './write';

export const anyRecordSchema = z.looseObject({}, 'Send the record as a JSON object.');
export const deleteQuerySchema = z.object({ updatedAt: momentField.optional() });

/** A record may leave its id to the path, but not contradict it. */
export function withPathId(record: Record<string, unknown>, id: string) {
  const given = record.id ?? id;
  if (typeof given !== 'string' || given.toLowerCase() !== id) {
    throw invalid('The id differs from the one in the path.', 'id');
  }
  return { ...record, id };
}

export const recordRoutes: Feature = (app, context) => {
  for (const resource of Object.keys(NOUNS) as StoredResource[]) {
    readRoutes(app, context, resource);
    if (resource !== 'proposals') putRoute(app, context, resource);
    if (resource !== 'proposals' && resource !== 'profiles') deleteRoute(app, context, resource);
  }
  batchRoute(app, context);
};

function readRoutes(app: Api, { db }: Context, resource: StoredResource): void {
  const recordSchema: z.ZodType = SYNCED[resource];
  app.get(
    `/${resource}`,
    {
      schema: {
        summary: `A page of ${resource} changed since a syncedAt, tombstones included`,
        querystring: pullQuerySchema,
        response: { 200: z.array(recordSchema) as z.ZodType },
      },
    },
    async ({ accountId, query }, reply) => {
      const page = await pullPage(db, accountId, resource, query.updatedSince);
      return reply.type('application/json').send(page);
    },
  );
  app.get(
    `/${resource}/:id`,
    {
      schema: {
        summary: `One ${NOUNS[resource]}`,
        params: idParamsSchema,
        response: { 200: recordSchema },
      },
    },
    ({ accountId, params }) => requireRecord(db, accountId, resource, params.id),
  );
}

function putRoute(app: Api, { db, now }: Context, resource: WritableResource): void {
  const documentedBody =
    resource === 'projects'
      ? projectSchema.partial({ currency: true, labourRatePerHour: true })
      : WRITABLE[resource];
  app.put(
    `/${resource}/:id`,
    {
      config: { documentedBody },
      schema: {
        summary: `Write one ${NOUNS[resource]}; the later updatedAt wins`,
        params: idParamsSchema,
        body: anyRecordSchema,
        response: { 200: WRITABLE[resource] as z.ZodType },
      },
    },
    ({ accountId, params, body }) => {
      const write = { resource, record: withPathId(body, params.id) };
      return db.transaction((tx) => writeRecord(tx, accountId, write, now()));
    },
  );
}

function deleteRoute(app: Api, { db, now }: Context, resource: WritableResource): void {
  app.delete(
    `/${resource}/:id`,
    {
      schema: {
        summary: `Turn one ${NOUNS[resource]} into a tombstone`,
        params: idParamsSchema,
        querystring: deleteQuerySchema,
        response: { 200: WRITABLE[resource] as z.ZodType },
      },
    },
    ({ accountId, params: { id }, query }) =>
      db.transaction(async (tx) => {
        await takeStamps(tx, accountId, now(), 0);
        const stored = await findRecord(tx, accountId, resource, id, { orTombstone: true });
        if (!stored) throw notFound(NOUNS[resource]);
        if (stored.deletedAt) return stored;
        const updatedAt = query.updatedAt ?? stampOver(stored, now());
        const record = { id, updatedAt, deletedAt: updatedAt };
        return writeRecord(tx, accountId, { resource, record }, now());
      }),
  );
}

function batchRoute(app: Api, { db, now }: Context): void {
  app.post(
    '/batch',
    {
      config: { documentedBody: z.object({ writes: z.array(writeSchema) }) },
      schema: {
        summary: 'Many writes, in order, each with its own result',
        body: batchRequestSchema,
        response: { 200: z.array(writeResultSchema) },
      },
    },
    async ({ accountId, body }) => {
      const parsed = body.writes.map((write) => writeSchema.safeParse(write));
      const writes = parsed.flatMap(({ data }) => data ?? []);
      const outcomes = await db.transaction((tx) => writeRecords(tx, accountId, writes, now()));
      return parsed.map(({ error }) => {
        const outcome = error ? refusalOfIssues(error) : outcomes.shift()!;
        return outcome instanceof Refusal
          ? { status: outcome.status, error: outcome.body }
          : { status: 200 as const, record: outcome };
      });
    },
  );
}

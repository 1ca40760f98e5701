// Parts and hardware lines as collections of their own.
import { idField } from '@core/records';
import { idParamsSchema, pullQuerySchema } from '@core/records/sync';
import { z } from 'zod';
import type { Api, Context, Feature } from '../../context';
import { parseOrRefuse } from '../../http/errors';
import { takeStamps } from '../accounts/clock';
import { anyRecordSchema, deleteQuerySchema, withPathId } from '../records/routes';
import { stampOver } from '../records/write';
import { ROW_KINDS, type RowKind } from './kinds';
import { pullRows, requireRow, writeRow } from './queries';

const ofItem = { itemId: idField.optional() };

export const rowRoutes: Feature = (app, context) => {
  for (const kind of ROW_KINDS) routesOfKind(app, context, kind);
};

function routesOfKind(app: Api, { db, now }: Context, kind: RowKind): void {
  const { path, noun, schema } = kind;
  const one = { params: idParamsSchema, response: { 200: schema } };

  app.get(
    path,
    {
      schema: {
        summary: `Every ${noun} of one item, or of the items changed since a syncedAt`,
        querystring: pullQuerySchema.extend(ofItem),
        response: { 200: z.array(schema) },
      },
    },
    ({ accountId, query }) => pullRows(db, accountId, kind, query),
  );

  app.get(
    `${path}/:id`,
    { schema: { ...one, summary: `One ${noun}`, querystring: z.object(ofItem) } },
    ({ accountId, params, query }) => requireRow(db, accountId, kind, params.id, query.itemId),
  );

  app.put(
    `${path}/:id`,
    {
      config: { documentedBody: schema },
      schema: { ...one, summary: `Change or add a ${noun} of an item`, body: anyRecordSchema },
    },
    ({ accountId, params, body }) => {
      const row = parseOrRefuse(schema, withPathId(body, params.id));
      return db.transaction(async (tx) => {
        await takeStamps(tx, accountId, now(), 0);
        return writeRow(tx, accountId, kind, row, now());
      });
    },
  );

  app.delete(
    `${path}/:id`,
    {
      schema: {
        ...one,
        summary: `Remove a ${noun}; one that the design calls for stays, with quantity 0`,
        querystring: deleteQuerySchema.extend(ofItem),
      },
    },
    ({ accountId, params, query }) =>
      db.transaction(async (tx) => {
        await takeStamps(tx, accountId, now(), 0);
        const row = await requireRow(tx, accountId, kind, params.id, query.itemId);
        const updatedAt = query.updatedAt ?? stampOver(row, now());
        return writeRow(tx, accountId, kind, { ...row, updatedAt, deletedAt: updatedAt }, now());
      }),
  );
}

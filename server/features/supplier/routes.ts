// The supplier's side: sending a price list, and taking paid orders through to delivery.
import { LIMITS, ORDER_STATUSES } from '@core/records';
import { supplierMoveSchema } from '@core/records/orderRequests';
import { idParamsSchema } from '@core/records/sync';
import { z } from 'zod';
import type { Api, Context, Feature } from '../../context';
import { SUPPLIER } from '../../http/access';
import { isoOf } from '../../time';
import { storeList } from '../materials/queries';
import {
  advanceAsStandIn,
  moveAsSupplier,
  paidOrders,
  STAND_IN_STEP_MS,
  supplierOrderSchema,
} from './fulfilment';
import { listedMaterialSchema, readPriceList } from './priceList';

export const supplierRoutes: Feature = async (app, context) => {
  const { config, db, jobs } = context;
  // With a token, someone is there to move the orders, and a stand-in would race them.
  if (config.mode !== 'production' && !config.supplierToken) {
    jobs.every('stand in for the supplier', STAND_IN_STEP_MS / 4, () => advanceAsStandIn(context));
  }

  // In a scope of its own, so that no other route accepts CSV.
  await app.register(async (scope) => priceListRoute(scope, context));

  app.get(
    '/supplier/orders',
    {
      config: SUPPLIER,
      schema: {
        summary: 'A page of the orders that were paid, latest first',
        querystring: z.object({
          status: z.enum(ORDER_STATUSES).optional(),
          offset: z.coerce.number().pipe(z.int32().min(0)).optional(),
        }),
        response: { 200: z.array(supplierOrderSchema) },
      },
    },
    ({ query }) => paidOrders(db, query),
  );

  app.post(
    '/supplier/orders/:id/status',
    {
      config: SUPPLIER,
      schema: {
        summary: 'Move a paid order one step on, or cancel and refund it',
        params: idParamsSchema,
        body: supplierMoveSchema,
        response: { 200: supplierOrderSchema },
      },
    },
    async ({ params: { id }, body }) => {
      await moveAsSupplier(context, id, body.status);
      const [order] = await paidOrders(db, { id });
      return order!;
    },
  );
};

function priceListRoute(app: Api, { db, now }: Context): void {
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  app.put(
    '/supplier/materials',
    {
      bodyLimit: LIMITS.priceListBytes,
      config: { ...SUPPLIER, documentedBody: z.array(listedMaterialSchema) },
      schema: {
        summary: 'Replace the catalog with a price list, as JSON or text/csv: all or nothing',
        response: {
          200: z.object({
            materials: z.int(),
            discontinued: z.int(),
            ignoredColumns: z.array(z.string()),
          }),
        },
      },
    },
    async ({ body }) => {
      const { materials, ignoredColumns } = readPriceList(body, isoOf(now()));
      const discontinued = await db.transaction((tx) =>
        storeList(tx, materials, 'supplier', now()),
      );
      return { materials: materials.length, discontinued, ignoredColumns };
    },
  );
}

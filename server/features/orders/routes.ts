// A buyer's supply orders: make, pay, give up and follow.
import { supplyOrderSchema } from '@core/records';
import { orderRequestSchema, payRequestSchema } from '@core/records/orderRequests';
import { idParamsSchema, pullQuerySchema } from '@core/records/sync';
import { z } from 'zod';
import type { Feature } from '../../context';
import { MINUTE_MS } from '../../time';
import { createOrder } from './create';
import { cancelOrder, payOrder, releaseLapsedOrders } from './payment';
import { pullOrders, requireOrder } from './queries';

const response = { 200: supplyOrderSchema };
const ofOneOrder = { params: idParamsSchema, response };

export const orderRoutes: Feature = (app, context) => {
  const { db, jobs } = context;
  jobs.every('release unpaid orders', MINUTE_MS, () => releaseLapsedOrders(context));

  app.get(
    '/orders',
    {
      schema: {
        summary: 'A page of orders changed since a syncedAt',
        querystring: pullQuerySchema,
        response: { 200: z.array(supplyOrderSchema) },
      },
    },
    ({ accountId, query }) => pullOrders(db, accountId, query.updatedSince),
  );

  app.get(
    '/orders/:id',
    { schema: { summary: 'One order', ...ofOneOrder } },
    async ({ accountId, params }) => (await requireOrder(db, accountId, params.id)).body,
  );

  app.post(
    '/orders',
    {
      schema: {
        summary: 'Price an order and hold its stock for 30 minutes',
        body: orderRequestSchema,
        response,
      },
    },
    ({ accountId, body }) => createOrder(context, accountId, body),
  );

  app.post(
    '/orders/:id/pay',
    {
      schema: {
        summary: 'Charge an order once; it comes back paid or failed',
        body: payRequestSchema,
        ...ofOneOrder,
      },
    },
    ({ accountId, params, body }) => payOrder(context, accountId, params.id, body.cardToken),
  );

  app.post(
    '/orders/:id/cancel',
    {
      schema: { summary: 'Give up an unpaid order; any other comes back unchanged', ...ofOneOrder },
    },
    ({ accountId, params }) => cancelOrder(context, accountId, params.id),
  );
};

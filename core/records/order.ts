// An order of materials from the supplier, in the catalog's currency.
import { z } from 'zod';
import * as f from './fields';
import { LIMITS } from './limits';

export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'confirmed',
  'shipped',
  'delivered',
  'cancelled',
  'failed',
] as const;
export type SupplyOrderStatus = (typeof ORDER_STATUSES)[number];
export const FULFILMENTS = ['pickup', 'delivery'] as const;

export const orderLineSchema = z.object({
  materialId: f.skuField,
  qty: f.wholeField('Quantity', 1, 99_999),
  priceMinor: f.minorField,
});

export const supplyOrderSchema = z.object({
  ...f.syncedFields,
  ownerId: f.idField,
  projectId: f.optional(f.idField),
  lines: z.array(orderLineSchema).max(LIMITS.linesPerOrder),
  subtotalMinor: f.minorField,
  deliveryMinor: f.minorField,
  status: z.enum(ORDER_STATUSES),
  paymentRef: f.lineField,
  createdAt: f.momentField,
  currency: f.currencyField,
  fulfilment: z.enum(FULFILMENTS),
  address: f.optional(f.textField(1000)),
  statusHistory: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: f.momentField })),
});
export type SupplyOrder = z.infer<typeof supplyOrderSchema>;

// What a buyer and the supplier send to make, pay and move an order.
import { z } from 'zod';
import * as f from './fields';
import { LIMITS } from './limits';
import { FULFILMENTS, orderLineSchema } from './order';

export const MOST_ORDER_LINES = LIMITS.linesPerOrder;
export const MOST_PER_LINE = 99_999;

export const wantedLineSchema = orderLineSchema.pick({ materialId: true, qty: true });
export type WantedLine = z.infer<typeof wantedLineSchema>;

/** The checkout form and the server check these alike. */
export const handoverSchema = z
  .object({
    fulfilment: z.enum(FULFILMENTS, 'Choose pickup or delivery.').default('pickup'),
    address: f.optional(f.textField(1000).trim()),
  })
  .refine(({ fulfilment, address }) => fulfilment === 'pickup' || Boolean(address), {
    path: ['address'],
    error: 'Enter the delivery address.',
  });

export const orderRequestSchema = handoverSchema.safeExtend({
  /** Made on the device, so that a repeat after a lost reply finds the same order. */
  id: f.idField.optional(),
  projectId: f.optional(f.idField),
  lines: z
    .array(wantedLineSchema, 'Send the lines as an array.')
    .min(1, 'An order needs at least one line.')
    .max(MOST_ORDER_LINES, `An order holds at most ${MOST_ORDER_LINES} lines.`),
  /** The total that the buyer saw, delivery included. Any other total is refused. */
  expectedTotalMinor: f.minorField.optional(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const payRequestSchema = z.object({
  cardToken: f
    .nameField('Send the card token.')
    .regex(/[^\d\s-]/, 'Send a card token, never the card number.'),
});

export const supplierMoveSchema = z.object({
  status: z.enum(['confirmed', 'shipped', 'delivered', 'cancelled']),
});

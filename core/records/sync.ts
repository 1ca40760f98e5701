// The envelopes in which records travel: pulls, batches of writes and refusals.
import { z } from 'zod';
import * as f from './fields';
import { LIMITS } from './limits';
import { WRITABLE, type WritableResource } from './resources';

export const refusalSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** The path of the field at fault, such as `extras.0.label`. */
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export const pullQuerySchema = z.object({
  /** The last `syncedAt` pulled. Empty or absent starts from the beginning. */
  updatedSince: z.preprocess((text) => text || undefined, f.momentField.optional()),
});

export const idParamsSchema = z.object({ id: f.idField });

export const writeSchema = z.object({
  resource: z.enum(Object.keys(WRITABLE) as WritableResource[]),
  record: z.looseObject({ id: f.idField }),
});

/** Each write is checked on its own, so that a bad one does not hold up the rest. */
export const batchRequestSchema = z.object({
  writes: z
    .array(z.unknown())
    .max(LIMITS.recordsPerPage, `A batch holds at most ${LIMITS.recordsPerPage} writes.`),
});

export const writeResultSchema = z.union([
  z.object({ status: z.literal(200), record: z.looseObject({ id: f.idField }) }),
  z.object({ status: z.int(), error: refusalSchema }),
]);

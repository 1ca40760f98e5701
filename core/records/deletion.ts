// A request to erase an account.
import { z } from 'zod';
import * as f from './fields';

export const deletionRequestSchema = z.object({
  id: f.idField,
  ownerId: f.idField,
  requestedAt: f.momentField,
  status: z.enum(['pending', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

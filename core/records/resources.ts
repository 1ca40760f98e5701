// The collections that sync, by their path in the API, parents before children.
import type { z } from 'zod';
import { itemSchema } from './item';
import { supplyOrderSchema } from './order';
import { clientSchema, profileSchema } from './profile';
import { photoSchema, projectSchema } from './project';
import { proposalSchema } from './proposal';

export const WRITABLE = {
  profiles: profileSchema,
  clients: clientSchema,
  projects: projectSchema,
  items: itemSchema,
  'portfolio-photos': photoSchema,
};

/** Proposals and orders change only through their own endpoints. */
export const SYNCED = { ...WRITABLE, proposals: proposalSchema, orders: supplyOrderSchema };

export type WritableResource = keyof typeof WRITABLE;
export type Resource = keyof typeof SYNCED;
export type RecordOf<R extends Resource> = z.output<(typeof SYNCED)[R]>;
export type RecordWrite = {
  [R in WritableResource]: { resource: R; record: RecordOf<R> };
}[WritableResource];

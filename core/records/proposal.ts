// A sent proposal, with everything it was priced from frozen inside it.
import { z } from 'zod';
import { projectEstimateSchema } from './estimate';
import * as f from './fields';
import { itemFields } from './item';
import { LIMITS } from './limits';
import { materialSchema } from './material';
import { clientSchema, profileSchema } from './profile';
import { projectSchema } from './project';

const numberField = z.string().regex(/^\d{4}-\d{3,9}$/, 'Use a number such as 2027-001.');

export const snapshotSchema = z.object({
  version: z.literal(1),
  number: numberField,
  issuedOn: f.dayField,
  validUntil: f.dayField,
  terms: f.noteField,
  maker: profileSchema.pick({
    name: true,
    businessName: true,
    logoUrl: true,
    address: true,
    phone: true,
    email: true,
    taxId: true,
  }),
  client: clientSchema.pick({ name: true, phone: true, email: true }).nullable(),
  /** With the labour and exchange rates that were applied. */
  project: projectSchema,
  /** In the order of the estimate's items and lines. */
  items: z.array(itemFields).min(1, 'Add an item first.').max(LIMITS.itemsPerProject),
  /** The materials the items name, at the prices of the day. */
  materials: z.array(materialSchema).max(LIMITS.priceListMaterials),
  photoUrls: z
    .array(f.mediaUrlField)
    .max(LIMITS.photosPerProposal, `A proposal shows at most ${LIMITS.photosPerProposal} photos.`),
  estimate: projectEstimateSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const proposalRequestSchema = z.object({
  projectId: f.idField,
  number: numberField,
  validUntil: f.dayField,
  snapshot: snapshotSchema,
});
export type ProposalRequest = z.infer<typeof proposalRequestSchema>;

export const proposalSchema = proposalRequestSchema.extend({
  ...f.syncedFields,
  pdfUrl: z.string(),
  sentAt: f.momentField,
});
export type Proposal = z.infer<typeof proposalSchema>;

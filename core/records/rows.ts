// Parts and hardware lines as the API shows them. Both are read and written through their item.
import { z } from 'zod';
import * as f from './fields';
import { hardwareQtyField, PART_FIELDS, partValuesSchema } from './item';

const rowFields = { ...f.syncedFields, itemId: f.idField, key: z.string().optional() };

export const partSchema = partValuesSchema.extend({
  ...rowFields,
  thicknessMm: z.number().optional(),
  overridden: z.boolean().optional(),
  overriddenFields: z.array(z.enum(PART_FIELDS)).max(PART_FIELDS.length).optional(),
});
export type Part = z.infer<typeof partSchema>;

export const hardwareLineSchema = z.object({
  ...rowFields,
  materialId: f.skuField,
  qty: hardwareQtyField,
});
export type HardwareLine = z.infer<typeof hardwareLineSchema>;

// The form of one row: what is typed, how it is read, and what it differs in.
import { typedNumber } from '@core/numbers';
import { PART_FIELDS, partValuesSchema, type Item, type PartValues } from '@core/records';

const { shape } = partValuesSchema;

export const partFormSchema = partValuesSchema.extend({
  lengthMm: typedNumber(shape.lengthMm, 'mm'),
  widthMm: typedNumber(shape.widthMm, 'mm'),
  qty: typedNumber(shape.qty),
});

/** Quantity 0 removes a row, which for a new one would only throw away what was typed. */
export const newPartFormSchema = partFormSchema.refine(({ qty }) => qty > 0, {
  path: ['qty'],
  error: 'A new part needs a quantity of 1 or more.',
});

export function typedValuesOf(item: Item, row?: PartValues) {
  return {
    name: row?.name ?? '',
    lengthMm: String(row?.lengthMm ?? ''),
    widthMm: String(row?.widthMm ?? ''),
    qty: String(row?.qty ?? 1),
    materialId: row?.materialId ?? item.bodyMaterialId,
    edges: row?.edges ?? '',
  };
}

export function changedFields(row: PartValues, values: PartValues): Partial<PartValues> {
  const fields = PART_FIELDS.filter((field) => values[field] !== row[field]);
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

// The rules for a price list's materials, the same whether they came as CSV or JSON.
import { LIMITS, materialSchema, type Material, type MaterialCategory } from '@core/records';
import { z } from 'zod';
import { PriceListError, type ListProblem } from './problems';

/** One material as read. `faults` are the cells that could not be read, by field. */
export type ListEntry = { row: number; fields: unknown; faults?: Record<string, string> };

const UNITS: Record<MaterialCategory, Material['unit'][]> = {
  board: ['sheet'],
  back_panel: ['sheet'],
  edging: ['m'],
  hardware: ['piece', 'm'],
};
const SHEET_SIZES = ['thicknessMm', 'sheetWidthMm', 'sheetLengthMm'] as const;

const tidied = (field: z.ZodString) =>
  field
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' '))
    .refine((text) => !/\p{Cc}/u.test(text), 'Remove the hidden control character.');

const { shape } = materialSchema;

export const listedMaterialSchema = materialSchema
  .extend({
    id: tidied(shape.id),
    name: tidied(shape.name),
    priceMinor: shape.priceMinor.refine((minor) => minor !== 0, 'The price must be above zero.'),
    updatedAt: shape.updatedAt.nullish(),
  })
  .superRefine((material, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { category, hardwareKind, unit } = material;
    const units = hardwareKind && category === 'hardware' ? ['piece'] : UNITS[category];
    if (!units.includes(unit)) {
      refuse('unit', `The unit of ${hardwareKind ?? category} is ${units.join(' or ')}.`);
    } else if (unit === 'sheet') {
      for (const size of SHEET_SIZES) if (!material[size]) refuse(size, 'A sheet needs this size.');
    }
    if (hardwareKind && category !== 'hardware')
      refuse('hardwareKind', 'Only hardware has a kind.');
  });

function messageOf(issue: z.core.$ZodIssue): string {
  if (issue.path.length === 0) return 'Each material is a JSON object.';
  if (issue.input === undefined && issue.code !== 'custom') return 'This value is missing.';
  if (issue.code === 'invalid_type' && issue.expected === 'number') {
    return 'Send a JSON number, without quotes.';
  }
  if (issue.code !== 'invalid_value') return issue.message;
  return `${JSON.stringify(issue.input).slice(0, 40)} is not one of ${issue.values.join(', ')}.`;
}

/** Every material, or a PriceListError with every problem. `columnOf` names a field as the file did. */
export function checkEntries(
  entries: ListEntry[],
  now: string,
  columnOf = (field: string) => field,
): Material[] {
  if (entries.length === 0) throw new PriceListError({ message: 'The list has no materials.' });
  if (entries.length > LIMITS.priceListMaterials) {
    throw new PriceListError({
      message: `A price list holds at most ${LIMITS.priceListMaterials} materials.`,
    });
  }
  const materials: Material[] = [];
  const problems: ListProblem[] = [];
  const rowBySku = new Map<string, number>();

  for (const { row, fields, faults: unread } of entries) {
    const faults = { ...unread };
    const { data, error } = listedMaterialSchema.safeParse(fields, { reportInput: true });
    for (const issue of error?.issues ?? []) faults[issue.path.join()] ??= messageOf(issue);
    if (data) {
      const currency = materials[0]?.currency ?? data.currency;
      const twin = rowBySku.get(data.id);
      if (twin) faults.id = `${data.id} is also in row ${twin}.`;
      if (data.currency !== currency) faults.currency = `The rows above are in ${currency}.`;
      rowBySku.set(data.id, twin ?? row);
      // A time in the future would keep the price from ever showing as stale.
      const updatedAt = data.updatedAt && data.updatedAt < now ? data.updatedAt : now;
      materials.push({ ...data, updatedAt });
    }
    for (const [field, message] of Object.entries(faults)) {
      problems.push({ row, ...(field && { column: columnOf(field) }), message });
    }
  }
  if (problems[0]) throw new PriceListError(problems[0], problems.slice(1));
  return materials;
}

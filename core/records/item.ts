// A piece of furniture. It stores the maker's decisions; its rows are derived from them.
import { z } from 'zod';
import * as f from './fields';
import { LIMITS } from './limits';

export const ITEM_TYPES = ['cabinet', 'wardrobe', 'shelf', 'drawer_unit', 'custom'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];
export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  cabinet: 'Cabinet',
  wardrobe: 'Wardrobe',
  shelf: 'Shelf unit',
  drawer_unit: 'Drawer unit',
  custom: 'Custom',
};

/** L1 and L2 run along the part's length; L1 faces front. */
export const EDGES = ['L1', 'L2', 'W1', 'W2'] as const;
export type Edge = (typeof EDGES)[number];

const edgesField = z
  .string()
  .regex(/^([LW][12](, ?[LW][12]){0,3})?$/, 'List edges as L1,L2,W1,W2.')
  .overwrite((text) => EDGES.filter((edge) => text.includes(edge)).join(','));

const keyField = z.string().regex(/^[\w-]{1,64}$/, 'Use up to 64 letters, digits, - or _.');

/** What a maker can set on a row of the parts list. Quantity 0 removes the row. */
export const partValuesSchema = z.object({
  name: f.nameField('Enter a part name.'),
  lengthMm: f.wholeField('Length', 10, 3000, ' mm'),
  widthMm: f.wholeField('Width', 10, 3000, ' mm'),
  qty: f.wholeField('Quantity', 0, 999),
  materialId: f.skuField,
  edges: edgesField,
});
export type PartValues = z.infer<typeof partValuesSchema>;
export const PART_FIELDS = partValuesSchema.keyof().options;
export type PartField = keyof PartValues;

/** The overridden fields of a calculated row, or all the fields of an added one. */
export const partEditSchema = partValuesSchema
  .partial()
  .extend({
    key: keyField,
    added: z.boolean().optional(),
    /** The calculated size when the override was typed, so that a later resize shows. */
    basis: z.object({ lengthMm: z.int(), widthMm: z.int() }).optional(),
  })
  .refine((edit) => !edit.added || PART_FIELDS.every((field) => edit[field] !== undefined), {
    error: 'An added row needs a name, length, width, quantity, material and edges.',
  });
export type PartEdit = z.infer<typeof partEditSchema>;

export const hardwareQtyField = f.wholeField('Quantity', 0, 9999);

/** The key is a hardware kind for a line that the design calls for, else a UUID. */
export const hardwareChoiceSchema = z.object({
  key: keyField,
  materialId: f.optional(f.skuField),
  /** Null follows the design; 0 removes the line. */
  qty: f.optional(hardwareQtyField),
  /** The maker picked this SKU, so the calculator leaves it alone. */
  picked: z.boolean().default(false),
});
export type HardwareChoice = z.infer<typeof hardwareChoiceSchema>;

const keyedRows = <T extends z.ZodType<{ key: string }>>(row: T) =>
  z
    .array(row)
    .max(LIMITS.rowsPerItem, `An item holds at most ${LIMITS.rowsPerItem} rows.`)
    .refine((rows) => new Set(rows.map(({ key }) => key)).size === rows.length, 'Keys must differ.')
    .default([]);

export const COUNT_RANGES = {
  bays: { label: 'Bays', least: 1, most: 6 },
  doorsPerBay: { label: 'Doors per bay', least: 0, most: 2 },
  shelvesPerBay: { label: 'Shelves per bay', least: 0, most: 20 },
  drawersPerBay: { label: 'Drawers per bay', least: 0, most: 12 },
  hangingBays: { label: 'Hanging bays', least: 0, most: 6 },
} as const;
export type CountName = keyof typeof COUNT_RANGES;
export type Counts = Record<CountName, number>;

const countField = (name: CountName) => {
  const { label, least, most } = COUNT_RANGES[name];
  return f.optional(f.wholeField(label, least, most));
};

/** Fields that a drawer unit has no use for. */
export const IGNORED_BY_DRAWER_UNIT = [
  'doorsPerBay',
  'shelvesPerBay',
  'hangingBays',
  'drawerHeightMm',
] as const;

/** The item's fields one by one. `itemSchema` adds the rules that span fields. */
export const itemFields = z.object({
  ...f.syncedFields,
  projectId: f.idField,
  type: z.enum(ITEM_TYPES, 'Choose a furniture type.'),
  widthMm: f.wholeField('Width', 100, 3000, ' mm'),
  heightMm: f.wholeField('Height', 100, 3000, ' mm'),
  depthMm: f.wholeField('Depth', 100, 1000, ' mm'),
  qty: f.wholeField('Quantity', 1, 99),
  bodyMaterialId: f.skuField,
  frontMaterialId: f.optional(f.skuField),
  backMaterialId: f.optional(f.skuField),
  labourHours: f.decimalField('Labour', 0, 1000, 4, ' hours').default(0),
  /** While true, the hours come from the rows and `labourHours` is only their last value. */
  hoursFollowDesign: z.boolean().default(false),
  /** One piece at the last save, for show only. */
  costMinor: f.minorField.default(0),
  name: f.lineField,
  sortOrder: f.wholeField('Sort order', 0, 1_000_000).default(0),
  // A null count follows the sizes.
  bays: countField('bays'),
  doorsPerBay: countField('doorsPerBay'),
  shelvesPerBay: countField('shelvesPerBay'),
  drawersPerBay: countField('drawersPerBay'),
  hangingBays: countField('hangingBays'),
  drawerHeightMm: f.optional(f.wholeField('Drawer height', 100, 400, ' mm')),
  bodyEdgingId: f.optional(f.skuField),
  frontEdgingId: f.optional(f.skuField),
  parts: keyedRows(partEditSchema),
  hardware: keyedRows(hardwareChoiceSchema),
});
export type Item = z.infer<typeof itemFields>;

function withoutIgnoredFields(input: unknown) {
  if ((input as Partial<Item> | null | undefined)?.type !== 'drawer_unit') return input;
  const cleared = Object.fromEntries(IGNORED_BY_DRAWER_UNIT.map((field) => [field, null]));
  return { ...(input as object), ...cleared };
}

export const itemSchema = z.preprocess(
  withoutIgnoredFields,
  itemFields.refine((item) => item.type !== 'drawer_unit' || item.drawersPerBay !== 0, {
    path: ['drawersPerBay'],
    error: 'A drawer unit has 1–12 drawers per bay.',
  }),
);

export const itemTitle = (item: Pick<Item, 'name' | 'type'>) =>
  item.name?.trim() || ITEM_TYPE_LABELS[item.type];

export const itemSizeText = (item: Pick<Item, 'widthMm' | 'heightMm' | 'depthMm'>) =>
  `${item.widthMm} × ${item.heightMm} × ${item.depthMm} mm`;

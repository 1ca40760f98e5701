// What costing and detailing work out. A sent proposal stores these shapes as they were.
import { z } from 'zod';
import * as f from './fields';
import { PART_FIELDS, partValuesSchema } from './item';
import { LIMITS } from './limits';
import { HARDWARE_KINDS } from './material';

const words = f.textField(LIMITS.noteLength);
const count = z.int().min(0);

// A list that is too long is refused before its entries are read. No real estimate reaches these.
const MOST_ROWS = LIMITS.rowsPerItem + HARDWARE_KINDS.length;
const MOST_ITEM_PROBLEMS = 8 * MOST_ROWS;
const MOST_PROJECT_PROBLEMS = 2 * LIMITS.priceListMaterials;

/** What a problem stops: saving the item, sending, or sending until the maker confirms. */
export const PROBLEM_EFFECTS = {
  out_of_range: 'blocks_save',
  too_small: 'blocks_save',
  no_price: 'blocks_send',
  no_exchange_rate: 'blocks_send',
  discount_too_large: 'blocks_send',
  no_edging: 'not_priced',
  no_hardware: 'not_priced',
  no_back: 'not_priced',
  no_labour_rate: 'not_priced',
  oversize: 'warns',
  long_shelf: 'warns',
  wide_door: 'warns',
  tight_hanging: 'warns',
  no_runner: 'warns',
  wrong_runner: 'warns',
  check_override: 'warns',
  stale_price: 'warns',
  discontinued: 'warns',
  sheets_short: 'warns',
} as const;
export type ProblemCode = keyof typeof PROBLEM_EFFECTS;
export type ProblemEffect = (typeof PROBLEM_EFFECTS)[ProblemCode];

const problemSchema = z.object({
  code: z.enum(Object.keys(PROBLEM_EFFECTS) as ProblemCode[]),
  /** Names the part and the remedy. */
  message: words,
  partKey: words.optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** One row of the parts list, for one piece of its item, at its finished size. */
const partRowSchema = partValuesSchema.extend({
  key: words,
  lengthMm: count,
  widthMm: count,
  thicknessMm: z.number(),
  /** The edging on its edged sides, if one was chosen. */
  edgingId: f.skuField.nullable(),
  added: z.boolean(),
  overriddenFields: z.array(z.enum(PART_FIELDS)).max(PART_FIELDS.length),
  /** A typed size was kept through a resize that would have changed it. */
  needsCheck: z.boolean(),
});
export type PartRow = z.infer<typeof partRowSchema>;

const hardwareRowSchema = z.object({
  key: words,
  /** Null on a line the maker added. */
  kind: z.enum(HARDWARE_KINDS).nullable(),
  materialId: f.skuField.nullable(),
  qty: count,
  /** What the design calls for; 0 on an added line. */
  neededQty: count,
  /** Such as the rails' cut lengths. */
  note: words.nullable(),
});
export type HardwareRow = z.infer<typeof hardwareRowSchema>;

/** The four costs add up to `costMinor`, and with the markup to `totalMinor`. */
const breakdownSchema = z.object({
  sheetsMinor: count,
  edgingMinor: count,
  hardwareMinor: count,
  labourMinor: count,
  costMinor: count,
  markupMinor: count,
  totalMinor: count,
});
export type Breakdown = z.infer<typeof breakdownSchema>;

/** Amounts of board, edging, hardware and hours are for one piece. Removed rows are left out. */
export const itemEstimateSchema = z.object({
  itemId: f.idField,
  parts: z.array(partRowSchema).max(MOST_ROWS),
  hardware: z.array(hardwareRowSchema).max(MOST_ROWS),
  boards: z
    .array(z.object({ materialId: f.skuField, areaMm2: count, sheets: count }))
    .max(MOST_ROWS),
  edging: z.array(z.object({ materialId: f.skuField, lengthMm: count })).max(MOST_ROWS),
  labourHours: z.number(),
  /** One piece, with the formula's sheets. */
  costMinor: count,
  /** The whole quantity, priced on its own with the formula's sheets. */
  breakdown: breakdownSchema,
  problems: z.array(problemSchema).max(MOST_ITEM_PROBLEMS),
});
export type ItemEstimate = z.infer<typeof itemEstimateSchema>;

export const projectEstimateSchema = z.object({
  items: z.array(itemEstimateSchema).max(LIMITS.itemsPerProject),
  /** What the client pays for each item, in the order of `items`. */
  lineAmountsMinor: z.array(count).max(LIMITS.itemsPerProject),
  /** The items together: its total is the sum of the lines. */
  breakdown: breakdownSchema,
  /** Lines plus extras, without VAT. */
  totalMinor: z.int(),
  vatMinor: z.int(),
  grossMinor: z.int(),
  /** Per material, times quantity. `toBuy` is null until the layout is known. */
  sheets: z
    .array(
      z.object({
        materialId: f.skuField,
        areaMm2: count,
        byFormula: count,
        toBuy: count.nullable(),
      }),
    )
    .max(LIMITS.priceListMaterials),
  /** `totalMinor` under each way of counting sheets. */
  formulaTotalMinor: z.int(),
  sharedTotalMinor: z.int().nullable(),
  /** Sheets are shared and the layout is not known yet. */
  provisional: z.boolean(),
  /** The project's own problems; each item has its own. */
  problems: z.array(problemSchema).max(MOST_PROJECT_PROBLEMS),
});
export type ProjectEstimate = z.infer<typeof projectEstimateSchema>;

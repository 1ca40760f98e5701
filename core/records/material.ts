// One article of the supplier's catalog.
import { z } from 'zod';
import * as f from './fields';

export const MATERIAL_CATEGORIES = ['board', 'edging', 'hardware', 'back_panel'] as const;
export const MATERIAL_UNITS = ['sheet', 'm', 'piece'] as const;
export const HARDWARE_KINDS = ['hinge', 'handle', 'shelf_support', 'runner', 'rail'] as const;
export type MaterialCategory = (typeof MATERIAL_CATEGORIES)[number];
export type HardwareKind = (typeof HARDWARE_KINDS)[number];

export const materialSchema = z.object({
  id: f.nameField('Enter the SKU.'),
  category: z.enum(MATERIAL_CATEGORIES),
  name: f.nameField(),
  thicknessMm: f.decimalField('Thickness', 0.1, 100, 3, ' mm').nullish(),
  sheetWidthMm: f.wholeField('Sheet width', 100, 10_000, ' mm').nullish(),
  sheetLengthMm: f.wholeField('Sheet length', 100, 10_000, ' mm').nullish(),
  unit: z.enum(MATERIAL_UNITS),
  priceMinor: f.minorField,
  currency: f.currencyField,
  inStock: f.wholeField('Stock', 0, 1_000_000_000),
  updatedAt: f.momentField,
  grained: z.boolean().nullish(),
  hardwareKind: z.enum(HARDWARE_KINDS).nullish(),
  lengthMm: f.wholeField('Length', 1, 10_000, ' mm').nullish(),
  discontinued: z.boolean().nullish(),
});
export type Material = z.infer<typeof materialSchema>;

/** Materials by SKU, all in one currency. */
export type Catalog = ReadonlyMap<string, Material>;

export const catalogOf = (materials: readonly Material[]): Catalog =>
  new Map(materials.map((material) => [material.id, material]));

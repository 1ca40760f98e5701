// The area formula for sheets.
import { sheetOf } from '../detailing';
import type { Material } from '../records';

export const WASTE_PCT = 15;

/** ceil(area × 1.15 ÷ sheet area), in whole numbers. 0 for a material with no sheet size. */
export function formulaSheets(areaMm2: number, material: Material | undefined): number {
  const sheet = sheetOf(material);
  if (!sheet) return 0;
  return Math.ceil((areaMm2 * (100 + WASTE_PCT)) / (sheet.lengthMm * sheet.widthMm * 100));
}

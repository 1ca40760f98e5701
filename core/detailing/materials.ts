// What detailing needs to know about an item's materials.
import type { Item, Material, PartRow, Pricing } from '../records';

/** Every SKU the item names. */
export const materialIdsOf = (item: Item): string[] =>
  [
    item.bodyMaterialId,
    item.frontMaterialId,
    item.backMaterialId,
    item.bodyEdgingId,
    item.frontEdgingId,
    ...item.parts.map((edit) => edit.materialId),
    ...item.hardware.map((choice) => choice.materialId),
  ].filter((id) => typeof id === 'string');

/** The sheet with its longer side, which the grain follows, as its length. */
export function sheetOf(material: Material | undefined) {
  if (!material?.sheetLengthMm || !material.sheetWidthMm) return null;
  const { sheetLengthMm, sheetWidthMm } = material;
  return {
    lengthMm: Math.max(sheetLengthMm, sheetWidthMm),
    widthMm: Math.min(sheetLengthMm, sheetWidthMm),
  };
}

/** Whether the part can be cut from a trimmed sheet without turning it across the grain. */
export function fitsSheet(
  part: Pick<PartRow, 'lengthMm' | 'widthMm'>,
  material: Material,
  trimMm: Pricing['trimMm'],
): boolean {
  const sheet = sheetOf(material);
  if (!sheet) return false;
  const fits = (along: number, across: number) =>
    along <= sheet.lengthMm - 2 * trimMm && across <= sheet.widthMm - 2 * trimMm;
  return (
    fits(part.lengthMm, part.widthMm) || (!material.grained && fits(part.widthMm, part.lengthMm))
  );
}

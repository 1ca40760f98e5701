// The words for a material's category, size and quantity.
import { counted } from '../numbers';
import type { Material, MaterialCategory } from '../records';

export const CATEGORY_LABELS: Record<MaterialCategory, string> = {
  board: 'Boards',
  back_panel: 'Back panels',
  edging: 'Edging',
  hardware: 'Hardware',
};

/** "3 sheets", "12 m", "1 piece". */
export const quantityText = (qty: number, unit: Material['unit']) =>
  unit === 'm' ? `${qty} m` : counted(qty, unit);

const KINDS: Record<MaterialCategory, string> = {
  ...CATEGORY_LABELS,
  board: 'Board',
  back_panel: 'Back panel',
};

/** "Board · 18 mm · 2800 × 2070 · grained". */
export function sizeText(material: Material): string {
  const { thicknessMm, sheetWidthMm, sheetLengthMm, lengthMm } = material;
  return [
    KINDS[material.category],
    thicknessMm && `${thicknessMm} mm`,
    sheetWidthMm && sheetLengthMm && `${sheetWidthMm} × ${sheetLengthMm}`,
    lengthMm && `${lengthMm} mm long`,
    material.grained && 'grained',
  ]
    .filter(Boolean)
    .join(' · ');
}

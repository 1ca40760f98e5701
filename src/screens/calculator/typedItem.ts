// The calculator's typed fields, and the item that a new calculation starts from.
import { z } from 'zod';

import { newId } from '@/services/ids';
import { serverNow } from '@/stores/records';
import { startingMaterials } from '@/stores/usualChoices';
import { numberText, typedNumber, typedText } from '@core/numbers';
import { itemFields, type Catalog, type Item, type ItemType } from '@core/records';

const { shape } = itemFields;

export const typedItemSchema = z.object({
  name: typedText(shape.name),
  widthMm: typedNumber(shape.widthMm, 'mm'),
  heightMm: typedNumber(shape.heightMm, 'mm'),
  depthMm: typedNumber(shape.depthMm, 'mm'),
  qty: typedNumber(shape.qty),
  drawerHeightMm: typedNumber(shape.drawerHeightMm, 'mm'),
  /** Null while the hours follow the design. */
  labourHours: typedNumber(shape.labourHours, 'h', 'hours').nullable(),
});
export type ItemTexts = z.input<typeof typedItemSchema>;
export type TypedItem = z.output<typeof typedItemSchema>;

export const textsOf = (item: Item): ItemTexts => ({
  name: item.name ?? '',
  widthMm: numberText(item.widthMm),
  heightMm: numberText(item.heightMm),
  depthMm: numberText(item.depthMm),
  qty: numberText(item.qty),
  drawerHeightMm: numberText(item.drawerHeightMm),
  labourHours: item.hoursFollowDesign ? null : numberText(item.labourHours),
});

export const withTyped = (item: Item, { labourHours, ...typed }: TypedItem): Item => ({
  ...item,
  ...typed,
  labourHours: labourHours ?? item.labourHours,
  hoursFollowDesign: labourHours === null,
});

export const SIZE_NAMES = ['widthMm', 'heightMm', 'depthMm'] as const;

/** What a new item shows until its sizes are typed. */
export const TYPICAL_SIZES: Record<ItemType, Pick<Item, (typeof SIZE_NAMES)[number]>> = {
  cabinet: { widthMm: 800, heightMm: 720, depthMm: 560 },
  wardrobe: { widthMm: 1600, heightMm: 2200, depthMm: 600 },
  shelf: { widthMm: 800, heightMm: 1900, depthMm: 300 },
  drawer_unit: { widthMm: 600, heightMm: 720, depthMm: 560 },
  custom: { widthMm: 600, heightMm: 600, depthMm: 400 },
};

export function blankItem(projectId: string, catalog: Catalog): Item {
  const item = itemFields.omit({ bodyMaterialId: true }).parse({
    id: newId(),
    projectId,
    updatedAt: serverNow(),
    type: 'cabinet',
    ...TYPICAL_SIZES.cabinet,
    qty: 1,
    hoursFollowDesign: true,
  });
  return { ...item, ...startingMaterials(catalog) };
}

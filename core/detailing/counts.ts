// How many bays, doors, shelves, drawers and rails an item has: the maker's figure, else its type's.
import { COUNT_RANGES, type Counts, type Item } from '../records';
import * as c from './constants';

export type Design = Pick<Item, 'type' | 'widthMm' | 'heightMm' | 'drawerHeightMm' | keyof Counts>;

/** The height left for doors and shelves; negative when the drawers do not fit. */
export const openHeightMm = (item: Design, drawersPerBay: number) =>
  item.type === 'drawer_unit'
    ? 0
    : item.heightMm - drawersPerBay * (item.drawerHeightMm ?? c.DEFAULT_DRAWER_HEIGHT_MM);

export function countsOf(item: Design): Counts {
  const { type, widthMm, heightMm } = item;
  const oneBay = type === 'cabinet' || type === 'custom';
  const bays = item.bays ?? (oneBay ? 1 : Math.ceil(widthMm / c.WIDEST_BAY_MM[type]));

  if (type === 'drawer_unit') {
    const usual = Math.round(heightMm / c.HEIGHT_PER_UNIT_DRAWER_MM);
    const drawersPerBay =
      item.drawersPerBay ?? Math.min(COUNT_RANGES.drawersPerBay.most, Math.max(1, usual));
    return { bays, drawersPerBay, doorsPerBay: 0, shelvesPerBay: 0, hangingBays: 0 };
  }

  const drawersPerBay = item.drawersPerBay ?? 0;
  const openMm = Math.max(0, openHeightMm(item, drawersPerBay));
  const hasDoors = (type === 'cabinet' || type === 'wardrobe') && openMm >= c.LOWEST_OPENING_MM;
  const usualDoors = widthMm <= c.WIDEST_DOOR_MM * bays ? 1 : 2;
  const usualShelves = type === 'custom' ? 0 : Math.floor(openMm / c.HEIGHT_PER_SHELF_MM);
  const usualHanging = type === 'wardrobe' ? Math.max(1, bays - 1) : 0;
  return {
    bays,
    drawersPerBay,
    doorsPerBay: item.doorsPerBay ?? (hasDoors ? usualDoors : 0),
    shelvesPerBay: item.shelvesPerBay ?? usualShelves,
    hangingBays: Math.min(bays, item.hangingBays ?? usualHanging),
  };
}

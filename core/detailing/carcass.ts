// The item seen from the front, as rectangles in millimetres from its top left corner.
import type { Catalog, Counts, Item } from '../records';
import { REVEAL_MM } from './constants';
import { frameOf, MM, type Bay, type Frame } from './frame';

export interface Box {
  xMm: number;
  yMm: number;
  widthMm: number;
  heightMm: number;
}

export interface Carcass {
  counts: Counts;
  /** Sides, top, bottom and partitions. */
  boards: Box[];
  shelves: Box[];
  /** Each of no height: the rail's centre line. */
  rails: Box[];
  doors: (Box & { hinge: 'left' | 'right' })[];
  drawerFronts: Box[];
}

// Where a hanging bay's fittings are drawn. No part's size depends on these.
const HAT_SHELF_SHARE = 0.16;
const RAIL_DROP_SHARE = 0.04;

const box = (x: number, y: number, width: number, height: number): Box => ({
  xMm: x / MM,
  yMm: y / MM,
  widthMm: width / MM,
  heightMm: height / MM,
});

function fittingsOf(frame: Frame, bay: Bay) {
  const { height, open, thickness, drawersOnTop, drawersCovered } = frame;
  const top = drawersOnTop ? Math.max(thickness, height - open) : thickness;
  const floor = (drawersOnTop ? height : open) - thickness;
  const loose = bay.shelves - Number(drawersCovered);
  const gap = (floor - top - loose * thickness) / (loose + 1);
  const hatShelf = top + (floor - top) * HAT_SHELF_SHARE;
  const levels = bay.hanging
    ? [hatShelf]
    : Array.from({ length: loose }, (_, index) => top + gap + index * (gap + thickness));
  if (drawersCovered) levels.push(floor);
  const railLevel = hatShelf + thickness + (floor - top) * RAIL_DROP_SHARE;
  return {
    shelves: levels.map((y) => box(bay.left, y, bay.clear, thickness)),
    rails: bay.hanging ? [box(bay.left, railLevel, bay.clear, 0)] : [],
  };
}

/** Rows that the maker removed from the parts list are left out. */
export function carcassOf(item: Item, catalog: Catalog): Carcass {
  const frame = frameOf(item, catalog);
  const { counts, width, height, thickness, pitch, open, drawerPitch } = frame;
  const kept = (key: string) => !item.parts.some((edit) => edit.key === key && edit.qty === 0);
  const reveal = REVEAL_MM * MM;
  const front = (x: number, y: number, across: number, down: number) =>
    box(x + reveal, y + reveal, across - 2 * reveal, down - 2 * reveal);
  const doorsTop = frame.drawersOnTop ? height - open : 0;
  const drawersTop = frame.drawersOnTop ? 0 : open;
  const doorsPerBay = kept('door') ? counts.doorsPerBay : 0;
  const drawersPerBay = kept('drawer_front') ? counts.drawersPerBay : 0;
  const carcass: Carcass = {
    counts,
    boards: [],
    shelves: [],
    rails: [],
    doors: [],
    drawerFronts: [],
  };

  const board = (key: string, x: number, y: number, across: number, down: number) => {
    if (kept(key)) carcass.boards.push(box(x, y, across, down));
  };
  board('side', 0, 0, thickness, height);
  board('side', width - thickness, 0, thickness, height);
  board('top', thickness, 0, width - 2 * thickness, thickness);
  board('bottom', thickness, height - thickness, width - 2 * thickness, thickness);

  frame.bays.forEach((bay, index) => {
    const x = index * pitch;
    if (index > 0)
      board('partition', x - thickness / 2, thickness, thickness, height - 2 * thickness);
    const { shelves, rails } = fittingsOf(frame, bay);
    if (kept(bay.inner ? 'shelf_inner' : 'shelf')) carcass.shelves.push(...shelves);
    carcass.rails.push(...rails);
    for (let door = 0; door < doorsPerBay; door++) {
      const across = pitch / doorsPerBay;
      const onRight = doorsPerBay === 2 ? door === 1 : index >= counts.bays / 2;
      const leaf = front(x + door * across, doorsTop, across, open);
      carcass.doors.push({ ...leaf, hinge: onRight ? 'right' : 'left' });
    }
    for (let drawer = 0; drawer < drawersPerBay; drawer++) {
      carcass.drawerFronts.push(front(x, drawersTop + drawer * drawerPitch, pitch, drawerPitch));
    }
  });
  return carcass;
}

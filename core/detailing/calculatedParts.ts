// The parts that an item's sizes call for, before the maker changes any.
import { EDGES, type Item, type PartValues } from '../records';
import * as c from './constants';
import { MM, wholeMm, type Bay, type Frame } from './frame';

const PART_NAMES = {
  side: 'Side',
  top: 'Top',
  bottom: 'Bottom',
  partition: 'Partition',
  shelf: 'Shelf',
  back: 'Back',
  door: 'Door',
  drawer_front: 'Drawer front',
  drawer_side: 'Drawer side',
  drawer_end: 'Drawer end',
  drawer_bottom: 'Drawer bottom',
};
export type Role = keyof typeof PART_NAMES;

const INNER = '_inner';
const ALL_EDGES = EDGES.join(',');

export type CalculatedPart = PartValues & { key: string };

/** Whether a row's key is that role's, in an end bay or an inner one. */
export const hasRole = (key: string, role: Role) => key === role || key === role + INNER;

export const isFront = (key: string) => key === 'door' || key === 'drawer_front';

export const nameOfKey = (key: string) =>
  key.endsWith(INNER)
    ? `${PART_NAMES[key.slice(0, -INNER.length) as Role]}, inner bay`
    : PART_NAMES[key as Role];

export function calculatedParts(item: Item, frame: Frame): CalculatedPart[] {
  const { counts, width, height, depth, thickness, pitch, bays } = frame;
  const body = { materialId: item.bodyMaterialId, edges: 'L1' };
  const front = { materialId: item.frontMaterialId ?? item.bodyMaterialId, edges: ALL_EDGES };
  const panel = { materialId: item.backMaterialId ?? item.bodyMaterialId, edges: '' };
  const reveals = 2 * c.REVEAL_MM * MM;
  const drawers = counts.drawersPerBay;
  const rows = new Map<string, CalculatedPart>();

  function add(key: string, qty: number, along: number, across: number, stock: typeof body) {
    if (qty === 0) return;
    const row = rows.get(key);
    if (row) row.qty += qty;
    else {
      const size = { lengthMm: wholeMm(along), widthMm: wholeMm(across) };
      rows.set(key, { key, name: nameOfKey(key), ...size, qty, ...stock });
    }
  }
  const keyIn = (bay: Bay, role: Role) => (bay.inner ? role + INNER : role);
  const boxWidth = (bay: Bay) => bay.clear - c.RUNNER_GAP_MM * MM;

  add('side', 2, height, depth, body);
  add('top', 1, width - 2 * thickness, depth, body);
  add('bottom', 1, width - 2 * thickness, depth, body);
  add('partition', counts.bays - 1, height - 2 * thickness, depth, body);
  const play = counts.bays > 1 ? c.SHELF_PLAY_MM * MM : 0;
  for (const bay of bays) {
    add(keyIn(bay, 'shelf'), bay.shelves, bay.clear - play, depth - c.SHELF_SETBACK_MM * MM, body);
  }
  for (const bay of item.backMaterialId ? bays : []) {
    add(keyIn(bay, 'back'), 1, height - reveals, bay.backWidth, panel);
  }
  const doors = counts.doorsPerBay;
  add('door', counts.bays * doors, frame.open - reveals, pitch / doors - reveals, front);
  add('drawer_front', counts.bays * drawers, frame.drawerPitch - reveals, pitch - reveals, front);
  add('drawer_side', 2 * counts.bays * drawers, frame.drawerBoxLength, frame.drawerBoxHeight, body);
  for (const bay of bays) {
    const between = boxWidth(bay) - 2 * thickness;
    add(keyIn(bay, 'drawer_end'), 2 * drawers, between, frame.drawerBoxHeight, body);
  }
  for (const bay of bays) {
    add(keyIn(bay, 'drawer_bottom'), drawers, frame.drawerBoxLength, boxWidth(bay), panel);
  }
  return [...rows.values()];
}

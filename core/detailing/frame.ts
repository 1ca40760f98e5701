// The one geometry: an item's exact measures, from which both its parts and its drawing come.
import type { Catalog, Counts, Item } from '../records';
import * as c from './constants';
import { countsOf, openHeightMm } from './counts';

/**
 * Measures are whole numbers of this fraction of a millimetre. It divides by every count up to 12
 * and holds half a thickness given in thousandths, so no size is lost to binary rounding.
 */
export const MM = 27_720 * 2_000;

export const wholeMm = (measure: number) => Math.floor(measure / MM);

export interface Bay {
  /** Between two partitions. */
  inner: boolean;
  /** From the item's left side to the opening. */
  left: number;
  clear: number;
  backWidth: number;
  hanging: boolean;
  /** The shelf that covers the drawers is one of these. */
  shelves: number;
}

export interface Frame {
  counts: Counts;
  width: number;
  height: number;
  depth: number;
  thickness: number;
  /** From one door line to the next. */
  pitch: number;
  bays: Bay[];
  /** The height left for doors and shelves. */
  open: number;
  drawerPitch: number;
  drawersOnTop: boolean;
  drawersCovered: boolean;
  drawerBoxLength: number;
  drawerBoxHeight: number;
}

export const thicknessMmOf = (materialId: string, catalog: Catalog) =>
  catalog.get(materialId)?.thicknessMm ?? c.ASSUMED_THICKNESS_MM;

export const takesRunners = (item: Pick<Item, 'depthMm'>) =>
  item.depthMm >= c.SHALLOWEST_FOR_RUNNERS_MM;

function drawerBoxLengthMm(item: Item): number {
  const roomMm = item.depthMm - c.RUNNER_REAR_GAP_MM;
  if (!takesRunners(item)) return roomMm;
  return Math.floor(Math.min(c.LONGEST_RUNNER_MM, roomMm) / c.RUNNER_STEP_MM) * c.RUNNER_STEP_MM;
}

export function frameOf(item: Item, catalog: Catalog): Frame {
  const counts = countsOf(item);
  const thicknessOf = (id: string) => Math.round(thicknessMmOf(id, catalog) * MM);
  const thickness = thicknessOf(item.bodyMaterialId);
  const width = item.widthMm * MM;
  const height = item.heightMm * MM;
  const pitch = width / counts.bays;
  const open = openHeightMm(item, counts.drawersPerBay) * MM;
  const hasDrawers = counts.drawersPerBay > 0;
  const drawerPitch = hasDrawers ? (height - open) / counts.drawersPerBay : 0;
  const drawersOnTop = item.type === 'cabinet';
  const drawersCovered = hasDrawers && !drawersOnTop && open >= c.LOWEST_OPENING_MM * MM;

  const bays: Bay[] = [];
  for (let index = 0; index < counts.bays; index++) {
    const first = index === 0;
    const outerSides = Number(first) + Number(index === counts.bays - 1);
    const hanging = index >= counts.bays - counts.hangingBays;
    bays.push({
      inner: outerSides === 0,
      // A side lies wholly inside its bay's pitch; a partition is centred on the door line.
      left: index * pitch + (first ? thickness : thickness / 2),
      clear: pitch - thickness - (outerSides * thickness) / 2,
      backWidth: pitch - outerSides * c.REVEAL_MM * MM,
      hanging,
      shelves: (hanging ? 1 : counts.shelvesPerBay) + Number(drawersCovered),
    });
  }

  const drawerBottom = thicknessOf(item.backMaterialId ?? item.bodyMaterialId);
  const boxRoom = drawerPitch - 2 * thickness - c.DRAWER_HEADROOM_MM * MM - drawerBottom;
  return {
    counts,
    width,
    height,
    depth: item.depthMm * MM,
    thickness,
    pitch,
    bays,
    open,
    drawerPitch,
    drawersOnTop,
    drawersCovered,
    drawerBoxLength: drawerBoxLengthMm(item) * MM,
    drawerBoxHeight: Math.min(c.TALLEST_DRAWER_BOX_MM * MM, boxRoom),
  };
}

export const railLengthsMm = (frame: Frame) =>
  frame.bays.filter((bay) => bay.hanging).map((bay) => wholeMm(bay.clear) - c.RAIL_PLAY_MM);

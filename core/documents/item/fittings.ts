// Paths for what an item holds and wears: openings, hangers, handles and opening marks.
import { linePath, rectPath, tenth } from '../drawing';
import type { Area, View } from './view';

/** Below this many points, detail only muddies the picture. */
const LEAST_DETAIL = 7;

export const areaPath = ({ x, y, width, height }: Area) => rectPath(x, y, width, height);

/** Copies of a column of paths, which all start at one x and go on in relative steps. */
export function repeatAcross(column: string[], copies: number, pitch: number): string {
  if (!column[0]) return '';
  const x = parseFloat(column[0].slice(1));
  const rests = column.map((d) => d.slice(d.indexOf(' ')));
  let all = '';
  for (let copy = 0; copy < copies; copy++) {
    const start = `M${tenth(x + copy * pitch)}`;
    all += start + rests.join(start);
  }
  return all;
}

export function centreLine({ x, y, width, height }: Area): string {
  return `M${tenth(x)} ${tenth(y + height / 2)}h${tenth(width)}`;
}

/** The part of the back that shows through an opening, and the corner that leads to it. */
export function recessOf({ x, y, width, height }: Area, depth: View['depth']) {
  if (height < LEAST_DETAIL) return { back: '', corner: '' };
  const seen = Math.min(1, width / depth.x, height / depth.y);
  return {
    back: seen < 1 ? '' : rectPath(x + depth.x, y, width - depth.x, height - depth.y),
    corner: linePath(x, y + height, x + depth.x * seen, y + height - depth.y * seen),
  };
}

/** A coat hanger on the rail, so that the rail is not read as one more shelf. */
export function hangerOn(rail: Area, roomBelow: number): string {
  const half = Math.min(rail.width * 0.3, roomBelow * 0.4);
  if (half < LEAST_DETAIL / 2) return '';
  const [arm, drop] = [tenth(half), tenth(half * 0.45)];
  const hook = `M${tenth(rail.x + rail.width / 2)} ${tenth(rail.y)}v${drop}`;
  return `${hook}l${arm} ${drop}h${-2 * arm}l${arm} ${-drop}`;
}

/** Two lines that meet at the hinged side. */
export function openingMark({ x, y, width, height }: Area, hinge: 'left' | 'right'): string {
  if (width < LEAST_DETAIL) return '';
  const [free, hinged] = hinge === 'left' ? [x + width, x] : [x, x + width];
  const edge = tenth(free);
  return `M${edge} ${tenth(y)}L${tenth(hinged)} ${tenth(y + height / 2)}L${edge} ${tenth(y + height)}`;
}

/** Within reach: at mid height on a tall door, near the top on a low one. */
export function doorHandle(door: Area, hinge: 'left' | 'right', tall: boolean, pen: number) {
  const length = Math.min(door.height * 0.2, 14 * pen);
  const inset = Math.min(door.width * 0.22, 5.5 * pen);
  const x = hinge === 'left' ? door.x + door.width - inset : door.x + inset;
  const y = door.y + (tall ? (door.height - length) / 2 : Math.min(door.height * 0.2, length));
  return `M${tenth(x)} ${tenth(y)}v${tenth(length)}`;
}

export function drawerHandle({ x, y, width, height }: Area, pen: number): string {
  if (height < 3.5 * pen) return '';
  const length = Math.min(width * 0.3, 20 * pen);
  return `M${tenth(x + (width - length) / 2)} ${tenth(y + height / 2)}h${tenth(length)}`;
}

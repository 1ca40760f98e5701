// Fits an item into a box: its front true to scale, and its depth receding up and to the right.
import type { Box } from '../../detailing';
import type { Item } from '../../records';

/** How far the depth recedes across and up, per unit of depth. */
const RECEDE = { x: 0.3, y: 0.21 };

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface View {
  face: Area;
  depth: { x: number; y: number };
  /** A side too thin to show was widened. */
  stretched: boolean;
  /** Where a rectangle of the front lies. One that overflows the front is cut to it. */
  place(box: Box): Area;
}

const within = (value: number, most: number) => (value < 0 ? 0 : value > most ? most : value);

/** No side of the front is drawn shorter than `least`, nor the depth shorter than a fifth of that. */
export function viewOf({ widthMm, heightMm, depthMm }: Item, room: Area, least: number): View {
  const leastDepth = least / 5 / RECEDE.x;
  const largestScale = (space: number, sideMm: number, recede: number) =>
    Math.min(
      space / (sideMm + depthMm * recede),
      (space - least) / (depthMm * recede),
      (space - leastDepth * recede) / sideMm,
    );
  const scale = Math.min(
    largestScale(room.width, widthMm, RECEDE.x),
    largestScale(room.height, heightMm, RECEDE.y),
  );
  const width = Math.max(least, widthMm * scale);
  const height = Math.max(least, heightMm * scale);
  const deep = Math.max(leastDepth, depthMm * scale);
  const depth = { x: deep * RECEDE.x, y: deep * RECEDE.y };
  const x = room.x + (room.width - width - depth.x) / 2;
  const y = room.y + (room.height - height + depth.y) / 2;
  const across = width / widthMm;
  const down = height / heightMm;

  return {
    face: { x, y, width, height },
    depth,
    stretched: Math.max(across, down) > scale * 1.2,
    place(box) {
      const left = within(box.xMm * across, width);
      const top = within(box.yMm * down, height);
      return {
        x: x + left,
        y: y + top,
        width: within((box.xMm + box.widthMm) * across - left, width - left),
        height: within((box.yMm + box.heightMm) * down - top, height - top),
      };
    },
  };
}

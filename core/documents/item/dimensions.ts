// An item's dimension lines: width below, height at the left, depth along the receding edge.
import type { Item } from '../../records';
import { linePath, type Shape, type TextShape } from '../drawing';
import type { View } from './view';

/** The space that dimensions take around the item, for lettering of a size. */
export const dimensionMargins = (size: number) => ({
  left: size * 2,
  bottom: size * 2,
  right: size * 3.3,
});

export function dimensionShapes(item: Item, view: View, size: number): Shape[] {
  const { face, depth } = view;
  const right = face.x + face.width;
  const bottom = face.y + face.height;
  const off = size * 0.75;
  const tick = size * 0.2;
  const slash = (x: number, y: number) => linePath(x - tick, y + tick, x + tick, y - tick);
  const across = (x: number, y: number) => linePath(x - tick * 1.5, y, x + tick * 1.5, y);
  const heightX = face.x - off;
  const widthY = bottom + off;
  const depthX = right + off * 1.3;

  const lines =
    linePath(face.x, widthY, right, widthY) +
    linePath(face.x, bottom + tick, face.x, widthY + tick) +
    linePath(right, bottom + tick, right, widthY + tick) +
    linePath(heightX, face.y, heightX, bottom) +
    linePath(face.x - tick, face.y, heightX - tick, face.y) +
    linePath(face.x - tick, bottom, heightX - tick, bottom) +
    linePath(depthX, bottom, depthX + depth.x, bottom - depth.y);
  const ends =
    slash(face.x, widthY) +
    slash(right, widthY) +
    slash(heightX, face.y) +
    slash(heightX, bottom) +
    across(depthX, bottom) +
    across(depthX + depth.x, bottom - depth.y);

  const label = (text: string, x: number, y: number): TextShape => ({
    kind: 'text',
    text,
    x,
    y,
    size,
    ink: 'label',
    anchor: 'middle',
  });
  const width = view.stretched ? `${item.widthMm} (not to scale)` : `${item.widthMm}`;
  const depthLabelX = depthX + depth.x / 2 + size * 0.25;
  const depthLabelY = bottom - depth.y / 2 + size * 1.05;
  return [
    { kind: 'path', d: lines, stroke: 'guide', strokeWidth: size / 18 },
    { kind: 'path', d: ends, stroke: 'label', strokeWidth: size / 12 },
    label(width, face.x + face.width / 2, widthY + size),
    { ...label(`${item.heightMm}`, heightX - size * 0.35, face.y + face.height / 2), turned: true },
    { ...label(`${item.depthMm}`, depthLabelX, depthLabelY), anchor: 'start' },
  ];
}

// One sheet of a cutting layout: its pieces with marks and sizes, the offcut, and the grain.
import type { MaterialCuts, Rectangle, SheetGroup } from '../cutting';
import { linePath, rectPath, tenth, type Drawing, type Shape, type TextShape } from './drawing';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Words = Pick<TextShape, 'text' | 'size' | 'ink' | 'bold'>;

/** The body face's average advance and its capitals' height, in ems. */
const ADVANCE = { regular: 0.47, bold: 0.57 };
const CAP_HEIGHT = 0.66;
const CLEARANCE = 1;
const SMALLEST_LETTERING = 6;
const EDGE = 1;
const HATCH_PITCH = 6;

export const sizeText = ({ lengthMm, widthMm }: Pick<Rectangle, 'lengthMm' | 'widthMm'>) =>
  `${lengthMm} × ${widthMm}`;

const lengthOf = ({ text, size, bold }: Words) =>
  text.length * size * ADVANCE[bold ? 'bold' : 'regular'];

/** Centres the words in a box, one above the other or else in a line. Null if neither fits. */
function fitted(words: Words[], box: Box, turned: boolean): TextShape[] | null {
  const [along, across] = turned ? [box.height, box.width] : [box.width, box.height];
  const place = (word: Words, forward: number, down: number): TextShape => ({
    kind: 'text',
    ...word,
    anchor: 'middle',
    x: box.x + box.width / 2 + (turned ? down : forward),
    y: box.y + box.height / 2 + (turned ? -forward : down),
    turned,
  });
  const fits = (length: number, height: number) =>
    length + 2 * CLEARANCE <= along && height + 2 * CLEARANCE <= across;

  const [first, second] = words as [Words, Words?];
  const capitals = first.size * CAP_HEIGHT;
  if (!second) return fits(lengthOf(first), capitals) ? [place(first, 0, capitals / 2)] : null;

  const height = capitals + second.size * 1.15;
  if (fits(Math.max(lengthOf(first), lengthOf(second)), height + 2 * CLEARANCE)) {
    return [place(first, 0, capitals - height / 2), place(second, 0, height / 2)];
  }
  const length = lengthOf(first) + first.size / 2 + lengthOf(second);
  if (!fits(length, capitals)) return null;
  return [
    place(first, (lengthOf(first) - length) / 2, capitals / 2),
    place(second, (length - lengthOf(second)) / 2, capitals / 2),
  ];
}

/** The fullest of the wordings that fits the box, level if it can be. */
function labelIn(box: Box, wordings: Words[][]): TextShape[] {
  for (const words of wordings) {
    const shapes = fitted(words, box, false) ?? fitted(words, box, true);
    if (shapes) return shapes;
  }
  return [];
}

function pieceWordings(mark: string, sizes: string, size: number): Words[][] {
  const bold = (at: number): Words => ({ text: mark, size: at, ink: 'outline', bold: true });
  const smaller = tenth(size * 0.8);
  return [
    [bold(size), { text: sizes, size: smaller, ink: 'outline' }],
    [bold(smaller), { text: sizes, size: tenth(size * 0.7), ink: 'outline' }],
    [bold(size)],
    [bold(smaller)],
    [bold(SMALLEST_LETTERING)],
  ];
}

function offcutWordings(offcut: Rectangle, size: number): Words[][] {
  const words = (text: string): Words => ({ text, size, ink: 'accent' });
  return [[words('Offcut'), words(sizeText(offcut))], [words(sizeText(offcut))], [words('Offcut')]];
}

/** Diagonals across a box. They mark waste even on a printer without colour. */
function hatchPath({ x, y, width, height }: Box): string {
  let d = '';
  for (let reach = HATCH_PITCH; reach < width + height; reach += HATCH_PITCH) {
    const [down, across] = [Math.min(reach, height), Math.min(reach, width)];
    d += linePath(x + reach - down, y + down, x + across, y + reach - across);
  }
  return d;
}

/** A two-headed arrow and its word, above the sheet's right end. */
function grainShapes(right: number, baseline: number, size: number): Shape[] {
  const left = right - size * 4;
  const y = baseline - size * 0.28;
  const head = (x: number, back: number) =>
    linePath(x + back, y - size * 0.28, x, y) + linePath(x + back, y + size * 0.28, x, y);
  const d = linePath(left, y, right, y) + head(left, size / 2) + head(right, -size / 2);
  const x = left - size / 2;
  return [
    { kind: 'path', d, stroke: 'accent', strokeWidth: 0.9 },
    { kind: 'text', text: 'Grain', x, y: baseline, size, ink: 'accent', anchor: 'end', bold: true },
  ];
}

/** `width` is in points, and the height follows from the sheet's. Sizes are finished sizes. */
export function drawSheet(
  cuts: MaterialCuts,
  group: SheetGroup,
  { width }: { width: number },
): Drawing {
  const { sheet } = cuts.job;
  const size = tenth(Math.min(12, Math.max(9, width / 30)));
  const small = tenth(size * 0.85);
  const margin = size * 1.2;
  const scale = (width - margin - EDGE) / sheet.lengthMm;
  const boxOf = ({ x, y, lengthMm, widthMm }: Rectangle): Box => ({
    x: margin + x * scale,
    y: margin + y * scale,
    width: lengthMm * scale,
    height: widthMm * scale,
  });
  const outline = (rectangle: Rectangle) => {
    const box = boxOf(rectangle);
    return rectPath(box.x, box.y, box.width, box.height);
  };
  const whole = { x: 0, y: 0, ...sheet };
  const face = boxOf(whole);
  const baseline = margin - size * 0.4;
  const side = { kind: 'text', size: small, ink: 'label', anchor: 'middle' } as const;
  const pieces = group.pieces.map(outline).join('');

  const shapes: Shape[] = [
    { kind: 'path', d: outline(whole), fill: 'hollow', stroke: 'guide', strokeWidth: 0.8 },
    { kind: 'path', d: hatchPath(face), stroke: 'guide', strokeWidth: 0.35 },
    { ...side, text: `${sheet.lengthMm}`, x: margin + face.width / 2, y: baseline },
    { ...side, text: `${sheet.widthMm}`, x: baseline, y: margin + face.height / 2, turned: true },
  ];
  if (cuts.material.grained) shapes.push(...grainShapes(width - EDGE, baseline, small));
  if (group.offcut) {
    shapes.push(
      {
        kind: 'path',
        d: outline(group.offcut),
        fill: 'hollow',
        stroke: 'accent',
        strokeWidth: 0.6,
        dashed: true,
      },
      ...labelIn(boxOf(group.offcut), offcutWordings(group.offcut, small)),
    );
  }
  shapes.push({ kind: 'path', d: pieces, fill: 'board', stroke: 'outline', strokeWidth: 0.5 });
  for (const piece of group.pieces) {
    const { mark, part } = piece.row;
    shapes.push(...labelIn(boxOf(piece), pieceWordings(mark, sizeText(part), size)));
  }
  return { width, height: Math.ceil(margin + face.height + EDGE), shapes };
}

import fc from 'fast-check';

import { carcassOf } from '../../detailing';
import { ITEM_TYPES } from '../../records';
import { drawItem } from '../itemDrawing';
import { catalog, sampleItem } from './samples';

const CALCULATOR = { width: 300, height: 170 };
const BOXES = [
  CALCULATOR,
  { width: 128, height: 96 },
  { width: 56, height: 56, dimensions: false },
];

/** The corners of each of a path's subpaths. */
function outlines(d) {
  return d.match(/M[^M]+/g).map((subpath) => {
    let [x, y] = [0, 0];
    return subpath.match(/[MLlhv][^MLlhvz]+/g).map((step) => {
      const [a, b] = step.slice(1).split(' ').map(Number);
      const moves = { M: [a, b], L: [a, b], l: [x + a, y + b], h: [x + a, y], v: [x, y + a] };
      [x, y] = moves[step[0]];
      return { x, y };
    });
  });
}

const rectangles = (shape) =>
  (shape ? outlines(shape.d) : []).map(([from, , to]) => ({
    left: from.x,
    top: from.y,
    right: to.x,
    bottom: to.y,
  }));
const frontsOf = ({ shapes }) => rectangles(shapes.find((shape) => shape.fill === 'front'));
const faceOf = ({ shapes }) => rectangles(shapes.find((shape) => shape.fill === 'shade')).at(-1);
const labelsOf = ({ shapes }) => shapes.flatMap((shape) => shape.text ?? []);

const size = (most) => fc.oneof(fc.constantFrom(100, most), fc.integer({ min: 100, max: most }));
const count = (min, max) => fc.option(fc.integer({ min, max }), { freq: 2 });
const anyItem = fc
  .record({
    type: fc.constantFrom(...ITEM_TYPES),
    widthMm: size(3000),
    heightMm: size(3000),
    depthMm: size(1000),
    bays: count(1, 6),
    doorsPerBay: count(0, 2),
    shelvesPerBay: count(0, 20),
    drawersPerBay: count(1, 12),
    hangingBays: count(0, 6),
  })
  .map((fields) => sampleItem(fields));

const forAnyDrawing = (check) =>
  fc.assert(
    fc.property(anyItem, fc.constantFrom(...BOXES), (item, box) =>
      check(drawItem(item, catalog, box), item),
    ),
    { seed: 5, numRuns: 500 },
  );

test('a cabinet shows its sizes, two doors with handles, and its shelf dashed behind them', () => {
  const drawing = drawItem(sampleItem(), catalog, CALCULATOR);
  const countOf = (match) => outlines(drawing.shapes.find(match).d).length;
  expect(labelsOf(drawing)).toEqual(['800', '720', '560']);
  expect(frontsOf(drawing)).toHaveLength(2);
  expect(countOf((shape) => shape.stroke === 'accent')).toBe(2);
  expect(countOf((shape) => shape.dashed)).toBe(1);
});

test('open shelves are not dashed', () => {
  const drawing = drawItem(sampleItem({ type: 'shelf', heightMm: 2000 }), catalog, CALCULATOR);
  expect(drawing.shapes.filter((shape) => shape.dashed)).toEqual([]);
  expect(frontsOf(drawing)).toEqual([]);
});

test('the front is true to scale, or says that it is not', () => {
  const wide = drawItem(sampleItem({ widthMm: 1500, heightMm: 500 }), catalog, CALCULATOR);
  const { left, top, right, bottom } = faceOf(wide);
  expect((right - left) / (bottom - top)).toBeCloseTo(3, 1);

  const thin = drawItem(sampleItem({ widthMm: 100, heightMm: 3000 }), catalog, CALCULATOR);
  expect(faceOf(thin).right - faceOf(thin).left).toBeGreaterThan(20);
  expect(labelsOf(thin)).toContain('100 (not to scale)');
});

test('a thumbnail has no lettering', () => {
  expect(labelsOf(drawItem(sampleItem(), catalog, BOXES[2]))).toEqual([]);
});

test('every line and label lies inside the picture, in a dozen or so shapes', () => {
  forAnyDrawing(({ width, height, shapes }) => {
    const reach = ({ text, x, y, size, anchor, turned }) => {
      const length = text.length * size * 0.5;
      if (turned) return [-1, 1].map((side) => ({ x: x - size * 0.7, y: y + (side * length) / 2 }));
      const start = anchor === 'start' ? x : x - length / 2;
      return [start, start + length].map((end) => ({ x: end, y }));
    };
    const points = shapes.flatMap((shape) => (shape.d ? outlines(shape.d).flat() : reach(shape)));
    const inside = ({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height;
    expect(points.filter((point) => !inside(point))).toEqual([]);
    expect(shapes.length).toBeLessThanOrEqual(13);
  });
});

test('every door and drawer is drawn, on the face of the carcass', () => {
  const ROUNDING = 0.21;
  forAnyDrawing((drawing, item) => {
    const { doors, drawerFronts } = carcassOf(item, catalog);
    const face = faceOf(drawing);
    const fronts = frontsOf(drawing);
    const overhang = ({ left, top, right, bottom }) =>
      Math.max(face.left - left, face.top - top, right - face.right, bottom - face.bottom);
    expect(fronts).toHaveLength(doors.length + drawerFronts.length);
    expect(fronts.filter((front) => overhang(front) > ROUNDING)).toEqual([]);
  });
});

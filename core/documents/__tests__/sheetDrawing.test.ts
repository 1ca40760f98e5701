import { drawSheet } from '../sheetDrawing';

/** One piece on a 2800 × 2070 sheet, at a width that makes a point 10 mm. */
function drawn(lengthMm, widthMm, { grained = false, offcut = null, turned = false } = {}) {
  const cuts = { material: { grained }, job: { sheet: { lengthMm: 2800, widthMm: 2070 } } };
  const placed = turned ? { lengthMm: widthMm, widthMm: lengthMm } : { lengthMm, widthMm };
  const row = { mark: 'B12', part: { lengthMm, widthMm } };
  const pieces = [{ x: 10, y: 10, ...placed, row, turned }];
  return drawSheet(cuts, { pieces, offcut }, { width: 292.76 });
}
const labelsOf = (drawing) => drawing.shapes.filter((shape) => shape.kind === 'text');
const wordsOf = (drawing) => labelsOf(drawing).map((shape) => shape.text);

test('draws a piece to scale, with its mark and size', () => {
  const drawing = drawn(720, 560);
  expect(drawing.height).toBe(220);
  expect(drawing.shapes.find((shape) => shape.fill === 'board').d).toBe('M12.8 12.8h72v56h-72z');
  expect(wordsOf(drawing)).toEqual(['2800', '2070', 'B12', '720 × 560']);
});

test('a piece laid across keeps its own length first, lettered along it', () => {
  expect(labelsOf(drawn(900, 150, { turned: true })).slice(2)).toMatchObject([
    { text: 'B12', turned: true },
    { text: '900 × 150', turned: true },
  ]);
});

test('a small piece drops its size, and a sliver its mark too', () => {
  expect(wordsOf(drawn(200, 120))).toEqual(['2800', '2070', 'B12']);
  expect(wordsOf(drawn(600, 20))).toEqual(['2800', '2070']);
});

test('shows the grain of a grained board, and the offcut', () => {
  const offcut = { x: 10, y: 574, lengthMm: 2780, widthMm: 1486 };
  expect(wordsOf(drawn(720, 560, { grained: true, offcut }))).toEqual([
    ...['2800', '2070', 'Grain', 'Offcut', '2780 × 1486'],
    ...['B12', '720 × 560'],
  ]);
});

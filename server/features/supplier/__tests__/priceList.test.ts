import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { readPriceList } from '../priceList';

const NOW = '2027-01-10T08:00:00.000Z';
const SAMPLE = readFileSync('docs/price-list.csv', 'utf8');
const sheet = { sheetWidthMm: 2800, sheetLengthMm: 2070, unit: 'sheet' };
const piece = { category: 'hardware', unit: 'piece' };
const EXPECTED = [
  ['EGG-W1000-18', 'White melamine 18', 4850, 12, { category: 'board', thicknessMm: 18, ...sheet }],
  [
    'OAK-186',
    'Dąb naturalny, textured',
    10330,
    1,
    { category: 'board', thicknessMm: 18.6, ...sheet, grained: true },
  ],
  ['HDF-3', 'White HDF 3', 1800, 40, { category: 'back_panel', thicknessMm: 3, ...sheet }],
  ['ABS-W-08', 'White ABS 23×0.8', 19, 1500, { category: 'edging', thicknessMm: 0.8, unit: 'm' }],
  ['007155', 'Soft-close hinge 110°', 349, 0, { ...piece, hardwareKind: 'hinge' }],
  ['RUNNER-500', 'Runner pair 500', 770, 60, { ...piece, hardwareKind: 'runner', lengthMm: 500 }],
].map(([id, name, priceMinor, inStock, rest]) => ({
  id,
  name,
  priceMinor,
  inStock,
  currency: 'EUR',
  updatedAt: NOW,
  ...rest,
}));

const read = (body) => readPriceList(typeof body === 'string' ? Buffer.from(body) : body, NOW);
const separatedBy = (separator) => SAMPLE.replace(/,(?! )/g, separator);
const withHeader = (change) => SAMPLE.replace(/^.*/, change);

function problemsOf(body) {
  try {
    read(body);
  } catch (error) {
    assert.equal(error.status, 400, error);
    return error.body.problems;
  }
  assert.fail('The list was accepted.');
}

describe('files that give the same catalog as the sample', () => {
  const variants = {
    'the sample': SAMPLE,
    'saved by a European spreadsheet': readFileSync(
      'server/features/supplier/__tests__/spreadsheet.csv',
    ),
    'a byte-order mark': `\ufeff${SAMPLE}`,
    'Windows line ends': SAMPLE.replaceAll('\n', '\r\n'),
    'old Mac line ends': SAMPLE.replaceAll('\n', '\r'),
    'mixed line ends': SAMPLE.replace('\n', '\r\n'),
    tabs: separatedBy('\t'),
    'a space after each comma': separatedBy(', '),
    'a separator line for Excel': `sep=;\n${separatedBy(';')}`,
    'a title and empty rows': `Prices "winter", 2027\n\n${SAMPLE.replace('\nHDF', '\n  \n\nHDF')},,,\n`,
    'headers in capitals': withHeader((line) => line.toUpperCase()),
    'headers as words': SAMPLE.replace('id', 'SKU').replace('thicknessMm', 'Thickness (mm)'),
    'keywords as words': SAMPLE.replace('back_panel', 'Back panel').replace('EUR', 'eur'),
    'units beside numbers': SAMPLE.replace('48.50', '€48.50').replace('18.6', '18.6 mm'),
    'thousands commas beside decimal points': SAMPLE.replace(/\b(2|1)(800|500)\b/g, '"$1,$2"'),
    'accents as separate characters': SAMPLE.normalize('NFD'),
    'a line break in a name': SAMPLE.replace('naturalny, ', 'naturalny,\n'),
    'no-break spaces': SAMPLE.replace('White melamine', 'White\u00a0melamine'),
    'trailing empty cells left out': SAMPLE.replace(/,+$/gm, ''),
    JSON: EXPECTED,
  };
  for (const [name, body] of Object.entries(variants)) {
    test(name, () => assert.deepEqual(read(body).materials, EXPECTED));
  }
});

describe('cells refused by row and column', () => {
  const cases = [
    ['48.50', '0.00', 2, 'price', /above zero/],
    ['48.50', '-4', 2, 'price', /negative/],
    ['48.50', '', 2, 'price', /missing/],
    ['48.50', '"1,200"', 2, 'price', /two ways/],
    ['48.50', '0.195', 2, 'price', /2 decimals/],
    ['48.50', '$48.50', 2, 'price', /not a number/],
    ['1500', '1.500', 5, 'inStock', /two ways/],
    ['1500', '#N/A', 5, 'inStock', /not a number/],
    ['1500', '12.5', 5, 'inStock', /whole/],
    ['18.6', '1.86 cm', 3, 'thicknessMm', /in mm/],
    ['18.6', '', 3, 'thicknessMm', /needs this size/],
    [',m,', ',roll,', 5, 'unit', /"roll" is not one of sheet, m, piece/],
    [',m,', ',piece,', 5, 'unit', /unit of edging is m/],
    ['18.00,EUR', '18.00,PLN', 4, 'currency', /above are in EUR/],
    ['18.00,EUR', '18.00,euro', 4, 'currency', /ISO 4217/],
    ['HDF-3', 'OAK-186', 4, 'id', /also in row 3/],
    ['007155', '5.90123E+12', 6, 'id', /as text/],
    ['1500', '1.5E+03', 5, 'inStock', /lost digits/],
    ['White HDF 3', 'White\0', 4, 'name', /control character/],
    ['yes', 'maybe', 3, 'grained', /yes or no/],
    ['48.50', '48,50', 2, undefined, /14 cells under 13/],
    ['Runner pair', '"Runner pair', 7, undefined, /quote/],
    ['inStock', 'available', 1, 'inStock', /lacks/],
    ['grained', 'priceMinor', 1, 'priceMinor', /repeats the column price/],
  ];
  for (const [good, bad, row, column, message] of cases) {
    test(`${JSON.stringify(bad)} for ${good}`, () => {
      const [problem, ...others] = problemsOf(SAMPLE.replace(good, () => bad));
      assert.deepEqual([problem.row, problem.column, others], [row, column, []]);
      assert.match(problem.message, message);
    });
  }
});

test('a stray quote cannot swallow the rows after it', () => {
  const list = SAMPLE.replace('White HDF', '"White HDF').replace('White ABS 23×0.8', 'ABS 1"');
  assert.deepEqual(problemsOf(list), [{ row: 4, message: 'A quote (") is not closed properly.' }]);
});

test('all problems are listed, under the row numbers and headings that a spreadsheet shows', () => {
  const list = `Prices\n\n${SAMPLE}`.replace('price', 'Price').replace('48.50', '0');
  const problems = problemsOf(list.replace('\nHDF', '\n\n,,\nHDF').replace('18.00', 'ask'));
  assert.deepEqual(
    problems.map(({ row, column }) => [row, column]),
    [
      [4, 'Price'],
      [8, 'Price'],
    ],
  );
});

test('unknown columns are named, so that a misspelt one is noticed', () => {
  assert.deepEqual(read(SAMPLE.replace('grained', 'grane')).ignoredColumns, ['grane']);
});

test('a list is refused whole when it is empty, too long or not a list', () => {
  const [header] = SAMPLE.split('\n');
  const cases = [
    [undefined, /empty/],
    [[{ ...EXPECTED[0], inStock: '12' }], /without quotes/],
    [header, /no materials/],
    [[], /no materials/],
    [SAMPLE.replace(header, ''), /No header row/],
    [Buffer.from(SAMPLE, 'latin1'), /UTF-8/],
    [{ materials: EXPECTED }, /JSON array/],
    [[null], /JSON object/],
    [
      `id,category,name,unit,price,currency,inStock\n${'a,,,,,,\n'.repeat(50_001)}`,
      /at most 50000/,
    ],
  ];
  for (const [body, message] of cases) assert.match(problemsOf(body)[0].message, message);
});

test('JSON is held to the same rules, and a SKU must be text', () => {
  const problems = problemsOf([
    { ...EXPECTED[4], id: 7155 },
    { ...EXPECTED[0], priceMinor: 48.5 },
  ]);
  assert.deepEqual(
    problems.map(({ row, column }) => [row, column]),
    [
      [1, 'id'],
      [2, 'priceMinor'],
    ],
  );
});

test("a price keeps the supplier's time, unless that is in the future", () => {
  const timeOf = (updatedAt) => read([{ ...EXPECTED[0], updatedAt }]).materials[0].updatedAt;
  assert.equal(timeOf('2025-01-10T09:00:00+01:00'), '2025-01-10T08:00:00.000Z');
  assert.equal(timeOf('2031-01-01T00:00:00Z'), NOW);
});

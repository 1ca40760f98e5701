import { isStale, quantityText, searchMaterials } from '..';

const materials = [
  { id: 'EGG-W1000-18', category: 'board', name: 'White melamine', thicknessMm: 18 },
  { id: 'OAK-186', category: 'board', name: 'Dąb złoty, textured', thicknessMm: 18.6 },
  { id: 'ABS-W-08', category: 'edging', name: 'White ABS 23×0.8', thicknessMm: 0.8 },
  { id: '007155', category: 'hardware', name: 'Петля (110°)' },
  { id: 'OLD', category: 'board', name: 'White chipboard', discontinued: true },
];
const found = (query, categories) =>
  searchMaterials(materials, query, categories).map(({ id }) => id);

test.each([
  ['', ['EGG-W1000-18', 'OAK-186', 'ABS-W-08', '007155']],
  ['  WHITE ', ['EGG-W1000-18', 'ABS-W-08']],
  ['18mm white', ['EGG-W1000-18']],
  ['white, 18 mm', ['EGG-W1000-18']],
  ['dab zloty', ['OAK-186']],
  ['DĄB', ['OAK-186']],
  ['18,6', ['OAK-186']],
  ['23x0.8', ['ABS-W-08']],
  ['0071', ['007155']],
  ['петля (', ['007155']],
  ['.*', []],
  ['chipboard', []],
])('searching for "%s"', (query, ids) => {
  expect(found(query)).toEqual(ids);
});

test('a search can be kept to some categories', () => {
  expect(found('white', ['edging', 'hardware'])).toEqual(['ABS-W-08']);
});

test('a price is stale only once it is older than 24 hours', () => {
  const material = { updatedAt: '2027-01-10T08:00:00Z' };
  expect(isStale(material, Date.parse('2027-01-11T08:00:00.000Z'))).toBe(false);
  expect(isStale(material, Date.parse('2027-01-11T08:00:00.001Z'))).toBe(true);
});

test('quantities carry their unit', () => {
  expect(quantityText(1, 'sheet')).toBe('1 sheet');
  expect(quantityText(4, 'piece')).toBe('4 pieces');
  expect(quantityText(12, 'm')).toBe('12 m');
});

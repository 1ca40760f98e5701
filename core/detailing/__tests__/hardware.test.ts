// The hardware and hours that a design needs, and the products offered for them.
import { catalog, itemOf, materials } from '../../costing/__tests__/samples';
import { catalogOf } from '../../records';
import { hardwareOf, itemNeeds, withHardware, withHardwareFilled } from '..';

const like = (id, fields) => ({ ...catalog.get(id), ...fields });
const shop = catalogOf([
  like('HINGE', { id: 'SOLD-OUT', inStock: 0 }),
  like('HINGE', { id: 'OLD', discontinued: true }),
  ...materials,
  like('HINGE', { id: 'FAVOURITE' }),
  like('RUNNER-350', { id: 'RUNNER-550', lengthMm: 550 }),
]);
const lineOf = (item, key) => hardwareOf(item, shop).find((line) => line.key === key);
const offered = (item, key, usual) => lineOf(withHardwareFilled(item, shop, usual), key).materialId;

test.each([
  [900, 2],
  [901, 3],
  [1600, 3],
  [1601, 4],
  [2000, 4],
  [2001, 5],
  [2500, 5],
  [2501, 6],
])('a door of %i takes %i hinges', (lengthMm, hinges) => {
  const item = itemOf({ widthMm: 500, parts: [{ key: 'door', lengthMm }] });
  expect(itemNeeds(item, shop).hardware.hinge).toBe(hinges);
});

test.each([
  [259, null],
  [260, 250],
  [309, 250],
  [310, 300],
  [1000, 700],
])('at a depth of %i the runners are %s', (depthMm, lengthMm) => {
  expect(itemNeeds(itemOf({ type: 'drawer_unit', depthMm }), shop).runnerLengthMm).toBe(lengthMm);
});

test('a bay takes two hours once the item is over 1200 high', () => {
  const hours = (heightMm) => itemNeeds(itemOf({ type: 'custom', heightMm }), shop).labourHours;
  expect([hours(1200), hours(1201)]).toEqual([1, 2]);
});

test("a wardrobe's lines give the half-overlay hinges and the rails' lengths", () => {
  const item = itemOf({ type: 'wardrobe', widthMm: 2400, heightMm: 2300, depthMm: 600 });
  expect(lineOf(item, 'hinge')).toMatchObject({ qty: 30, note: '20 half-overlay' });
  expect(lineOf(item, 'rail')).toMatchObject({ qty: 2, note: 'cut to 776, 767 mm' });
});

test('the last product used is offered, else the first in stock, else none', () => {
  expect(offered(itemOf(), 'hinge', { hinge: 'FAVOURITE' })).toBe('FAVOURITE');
  expect(offered(itemOf(), 'hinge', { hinge: 'OLD' })).toBe('HINGE');
  expect(offered(itemOf(), 'hinge')).toBe('HINGE');
  expect(offered(itemOf(), 'handle')).toBeNull();
});

test('offered runners follow the depth, and picked ones stay', () => {
  const item = withHardwareFilled(itemOf({ type: 'drawer_unit' }), shop, { runner: 'RUNNER-350' });
  expect(lineOf(item, 'runner').materialId).toBe('RUNNER-550');
  expect(offered({ ...item, depthMm: 400 }, 'runner')).toBe('RUNNER-350');
  expect(offered({ ...item, depthMm: 500 }, 'runner')).toBeNull();
  const picked = withHardware(item, 'runner', { picked: true });
  expect(offered({ ...picked, depthMm: 400 }, 'runner')).toBe('RUNNER-550');
});

test('a quantity follows the design until it is typed', () => {
  const tall = (item) => lineOf({ ...item, heightMm: 2000 }, 'hinge');
  expect(tall(itemOf()).qty).toBe(8);
  expect(tall(withHardware(itemOf(), 'hinge', { qty: 5 }))).toMatchObject({ qty: 5, neededQty: 8 });
});

test('a free line is added, and dropped at quantity 0', () => {
  const item = withHardware(itemOf(), 'legs', { materialId: 'SUPPORT', qty: 4 });
  expect(lineOf(item, 'legs')).toMatchObject({ kind: null, qty: 4 });
  expect(withHardware(item, 'legs', { qty: 0 }).hardware).toEqual([]);
});

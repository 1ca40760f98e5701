// A made-up catalog for trying the app. Production never loads it.
import type { HardwareKind, Material } from '@core/records';

type Details = Omit<Material, 'id' | 'name' | 'priceMinor' | 'inStock' | 'currency' | 'updatedAt'>;
type Entry = [id: string, name: string, priceMinor: number, inStock: number, details: Details];

const board = (thicknessMm: number, sheetWidthMm = 2800, sheetLengthMm = 2070): Details => ({
  category: 'board',
  unit: 'sheet',
  thicknessMm,
  sheetWidthMm,
  sheetLengthMm,
});
const back = (...size: Parameters<typeof board>): Details => ({
  ...board(...size),
  category: 'back_panel',
});
const grained = (details: Details): Details => ({ ...details, grained: true });
const edging = (thicknessMm: number): Details => ({ category: 'edging', unit: 'm', thicknessMm });
const hardware = (hardwareKind?: HardwareKind, lengthMm?: number): Details => ({
  category: 'hardware',
  unit: 'piece',
  hardwareKind,
  lengthMm,
});

const runners = [250, 300, 350, 400, 450, 500, 550, 600, 650, 700].map((lengthMm): Entry => [
  `RUNNER-${lengthMm}`,
  `Soft-close runner pair ${lengthMm}`,
  270 + lengthMm,
  120,
  hardware('runner', lengthMm),
]);

const ENTRIES: Entry[] = [
  ['EGG-W1000-18', 'White melamine 18', 4850, 120, board(18)],
  ['MEL-WHITE-16', 'White melamine 16', 4420, 85, board(16)],
  ['MEL-WHITE-25', 'White melamine 25', 6890, 30, board(25)],
  ['MEL-CASHMERE-18', 'Cashmere melamine 18', 5840, 46, board(18)],
  ['GREY-19', 'Grey melamine 19', 6175, 52, board(19)],
  ['MEL-GRAPHITE-18', 'Graphite melamine 18', 6230, 38, board(18)],
  ['MEL-SAGE-18', 'Sage green melamine 18', 6690, 14, board(18)],
  ['MEL-NAVY-18', 'Navy melamine 18', 6690, 0, board(18)],
  ['OAK-18', 'Oak melamine 18', 8700, 64, grained(board(18))],
  ['OAK-186', 'Textured oak 18.6', 10330, 22, grained(board(18.6))],
  ['OAK-25', 'Oak melamine 25', 11450, 16, grained(board(25))],
  ['WALNUT-18', 'Walnut melamine 18', 9260, 28, grained(board(18))],
  ['ASH-18', 'Pale ash melamine 18', 8150, 3, grained(board(18))],
  ['VENEER-OAK-19', 'Oak veneered MDF 19', 16800, 12, grained(board(19))],
  ['MDF-18', 'Raw MDF 18', 5290, 70, board(18)],
  ['MDF-MR-18', 'Moisture-resistant MDF 18', 4780, 34, board(18, 2440, 1220)],
  ['GLOSS-WHITE-19', 'High-gloss white MDF 19', 13900, 18, board(19, 2800, 1300)],
  ['MATT-BLACK-19', 'Super-matt black MDF 19', 14900, 9, board(19, 2800, 1300)],
  ['BIRCH-18', 'Birch plywood 18', 9650, 40, grained(board(18, 2500, 1250))],
  ['BIRCH-25', 'Birch plywood 25', 12999, 15, grained(board(25, 2500, 1250))],
  ['HDF-3', 'White HDF 3', 1800, 140, back(3)],
  ['HDF-GREY-3', 'Grey HDF 3', 1990, 48, back(3)],
  ['HDF-OAK-3', 'Oak HDF 3', 2240, 55, grained(back(3))],
  ['BACK-WHITE-8', 'White melamine back 8', 3650, 36, back(8)],
  ['BACK-BIRCH-6', 'Birch plywood back 6', 3900, 24, grained(back(6, 2500, 1250))],
  ['ABS-W-08', 'White ABS 0.8', 19, 6000, edging(0.8)],
  ['ABS-W-2', 'White ABS 2', 52, 2500, edging(2)],
  ['ABS-CASHMERE-1', 'Cashmere ABS 1', 38, 1200, edging(1)],
  ['ABS-GREY-1', 'Grey ABS 1', 36, 1800, edging(1)],
  ['ABS-GRAPHITE-1', 'Graphite ABS 1', 38, 900, edging(1)],
  ['ABS-SAGE-1', 'Sage green ABS 1', 44, 450, edging(1)],
  ['ABS-OAK-08', 'Oak ABS 0.8', 41, 3000, edging(0.8)],
  ['ABS-OAK-2', 'Oak ABS 2', 85, 1500, edging(2)],
  ['ABS-WALNUT-1', 'Walnut ABS 1', 58, 800, edging(1)],
  ['EDGE-VENEER-OAK', 'Oak veneer edging 0.6', 96, 600, edging(0.6)],
  ['HINGE', 'Soft-close hinge 110°', 349, 900, hardware('hinge')],
  ['HINGE-PLAIN', 'Sprung hinge 110°', 165, 1400, hardware('hinge')],
  ['HINGE-WIDE', 'Wide-angle hinge 155°', 720, 160, hardware('hinge')],
  ['HANDLE-BAR-128', 'Steel bar handle 128', 290, 520, hardware('handle')],
  ['HANDLE-BLACK-160', 'Black bar handle 160', 440, 310, hardware('handle')],
  ['KNOB-BRASS', 'Brass knob 25', 610, 140, hardware('handle')],
  ['SUPPORT', 'Shelf support', 7, 12000, hardware('shelf_support')],
  ['SUPPORT-LOCK', 'Locking shelf support', 24, 4000, hardware('shelf_support')],
  ...runners,
  ['RAIL-OVAL-1000', 'Oval hanging rail 1000, with ends', 640, 90, hardware('rail', 1000)],
  ['RAIL-OVAL-3000', 'Oval hanging rail 3000, with ends', 1580, 40, hardware('rail', 3000)],
  ['LEG-100', 'Adjustable leg 100', 68, 1600, hardware()],
  ['HANGER', 'Wall cabinet hanger', 185, 420, hardware()],
  ['PUSH-LATCH', 'Push-to-open latch', 260, 230, hardware()],
  ['CAM-15', 'Cam and dowel connector 15', 18, 8000, hardware()],
  ['SCREW-7X50', 'Carcass screws 7×50, box of 100', 420, 75, hardware()],
];

export const sampleCatalog = (updatedAt: string): Material[] =>
  ENTRIES.map(([id, name, priceMinor, inStock, details]) => ({
    id,
    name,
    ...details,
    priceMinor,
    currency: 'EUR',
    inStock,
    updatedAt,
  }));

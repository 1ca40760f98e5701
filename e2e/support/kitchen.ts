// An eight-unit kitchen with oak fronts, for screenshots and benchmarks.
import { PRICED_CABINET } from './pricedCabinet';

const unit = { ...PRICED_CABINET, frontMaterialId: 'OAK-18', frontEdgingId: 'ABS-OAK-2' };
const drawers = [...unit.hardware, { key: 'runner', materialId: 'RUNNER-550' }];

export const KITCHEN_UNITS = [
  { name: 'Hob unit', widthMm: 800, drawersPerBay: 1, hardware: drawers },
  { name: 'Pan drawers', type: 'drawer_unit', widthMm: 600, hardware: drawers },
  { name: 'Sink unit', widthMm: 800, shelvesPerBay: 0 },
  { name: 'Base unit', widthMm: 450 },
  { name: 'Larder', widthMm: 600, heightMm: 2100 },
  { name: 'Wall unit, left', widthMm: 800, depthMm: 320 },
  { name: 'Wall unit, middle', widthMm: 600, depthMm: 320 },
  { name: 'Wall unit, right', widthMm: 450, depthMm: 320 },
].map((fields) => ({ ...unit, ...fields }));

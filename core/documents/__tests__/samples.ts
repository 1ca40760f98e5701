// A small catalog, and items and snapshots priced from it by the real core.
import { estimateProject, settleItem } from '../../costing';
import { newProject, snapshotOf } from '../../projects';
import { catalogOf, clientSchema, derivedId, itemSchema, profileSchema } from '../../records';

const NOW = '2027-01-06T08:00:00.000Z';
const idOf = (name) => derivedId('sample', name);

const material = (id, category, name, unit, priceMinor, more = {}) => ({
  ...{ id, category, name, unit, priceMinor, currency: 'EUR', inStock: 50, updatedAt: NOW },
  ...more,
});
const sheet = (thicknessMm) => ({ thicknessMm, sheetWidthMm: 2800, sheetLengthMm: 2070 });

export const catalog = catalogOf([
  material('WHITE', 'board', 'White melamine 18', 'sheet', 4850, sheet(18)),
  material('OAK', 'board', 'Natural oak veneer 19', 'sheet', 12900, sheet(19)),
  material('HDF', 'back_panel', 'White HDF 3', 'sheet', 1450, sheet(3)),
  material('EDGE', 'edging', 'White ABS 1', 'm', 45, { thicknessMm: 1 }),
  material('HINGE', 'hardware', 'Soft-close hinge', 'piece', 320, { hardwareKind: 'hinge' }),
]);

export const sampleItem = (fields = {}, index = 0) =>
  itemSchema.parse({
    id: idOf(`item ${index}`),
    projectId: idOf('project'),
    updatedAt: NOW,
    type: 'cabinet',
    widthMm: 800,
    heightMm: 720,
    depthMm: 560,
    qty: 1,
    bodyMaterialId: 'WHITE',
    frontMaterialId: 'OAK',
    backMaterialId: 'HDF',
    bodyEdgingId: 'EDGE',
    hoursFollowDesign: true,
    ...fields,
  });

export function sampleSnapshot({ items = [{}], project = {}, profile = {}, client = {} } = {}) {
  const maker = profileSchema.parse({
    id: idOf('maker'),
    updatedAt: NOW,
    name: 'Workshop owner',
    businessName: 'Oak & Iron Joinery',
    role: 'maker',
    currency: 'EUR',
    defaultMarkupPct: 25,
    labourRatePerHour: 3500,
    ...profile,
  });
  const job = { ...newProject(idOf('project'), 'Kitchen', maker, NOW), ...project };
  const settled = items.map((fields, index) => settleItem(sampleItem(fields, index), job, catalog));
  const source = {
    project: job,
    items: settled,
    photos: [],
    profile: maker,
    client:
      client &&
      clientSchema.parse({ id: idOf('client'), updatedAt: NOW, name: 'The client', ...client }),
    catalog,
    estimate: estimateProject(job, settled, catalog),
  };
  return snapshotOf(source, '2027-001', '2027-01-06');
}

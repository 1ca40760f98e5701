// Items and prices over the catalog of the worked cases.
import { catalogOf, derivedId, itemSchema, materialSchema, projectSchema } from '../../records';
import cases from './cases/estimates.json';

export const NOW = '2027-01-06T08:00:00.000Z';

export const materials = cases.materials.map((material) => materialSchema.parse(material));
export const catalog = catalogOf(materials);

const projectId = derivedId('sample', 'project');

/** In euros, at 40.00 an hour and 25% markup. */
export const pricingOf = (fields = {}) =>
  projectSchema.parse({
    id: projectId,
    updatedAt: NOW,
    name: 'Kitchen',
    currency: 'EUR',
    labourRatePerHour: 4000,
    markupPct: 25,
    ...fields,
  });

/** An 800 × 720 × 560 cabinet with only its body board chosen. */
export const itemOf = (fields = {}) =>
  itemSchema.parse({
    id: derivedId(projectId, JSON.stringify(fields)),
    projectId,
    updatedAt: NOW,
    type: 'cabinet',
    widthMm: 800,
    heightMm: 720,
    depthMm: 560,
    qty: 1,
    bodyMaterialId: 'EGG-W1000-18',
    ...fields,
  });

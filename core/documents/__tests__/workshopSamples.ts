// Projects as the workshop's exports take them, detailed and laid out by the real core.
import { estimateProject, settleItem } from '../../costing';
import { cutListOf, layOut, materialLayoutOf } from '../../cutting';
import { catalogOf } from '../../records';
import { catalog as plainCatalog, sampleItem, sampleSnapshot } from './samples';

const catalog = catalogOf([
  ...plainCatalog.values(),
  { ...plainCatalog.get('OAK'), id: 'GRAINED', name: 'Dąb sękaty 19', grained: true },
  { ...plainCatalog.get('EDGE'), id: 'EDGE-2', name: 'Oak ABS 2', thicknessMm: 2 },
  { ...plainCatalog.get('EDGE'), id: 'EDGE-08', name: 'White ABS 0.8', thicknessMm: 0.8 },
]);

export function sampleSource(itemFields = [{}], projectFields = {}) {
  const project = { ...sampleSnapshot().project, ...projectFields };
  const items = itemFields.map((fields, index) =>
    settleItem(sampleItem({ frontEdgingId: 'EDGE-2', ...fields }, index), project, catalog),
  );
  const estimate = estimateProject(project, items, catalog);
  const cutList = cutListOf(items, estimate.items, catalog, project);
  return { project, items, catalog, estimate, cutList };
}

export const layoutsOf = (cutList) =>
  Object.fromEntries(
    cutList.map((cuts) => [cuts.material.id, materialLayoutOf(cuts, layOut(cuts.job))]),
  );

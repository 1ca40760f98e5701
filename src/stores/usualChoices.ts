// The materials and hardware last used on this device, which the next item starts with.
import type { UsualHardware } from '@core/detailing';
import { HARDWARE_KINDS, type Catalog, type Item, type MaterialCategory } from '@core/records';

import { accountValue } from './records';

const NAME = 'usual-choices';
const COMMON_BOARD_MM = 18;

type Materials = Pick<
  Item,
  'bodyMaterialId' | 'frontMaterialId' | 'backMaterialId' | 'bodyEdgingId' | 'frontEdgingId'
>;
type Choices = { materials?: Materials; hardware?: UsualHardware };

export const usualChoices = (): Choices => accountValue.get<Choices>(NAME) ?? {};

export function rememberChoices(item: Item): Promise<void> {
  const { bodyMaterialId, frontMaterialId, backMaterialId, bodyEdgingId, frontEdgingId } = item;
  const hardware = { ...usualChoices().hardware };
  for (const kind of HARDWARE_KINDS) {
    hardware[kind] = item.hardware.find(({ key }) => key === kind)?.materialId ?? hardware[kind];
  }
  const materials = {
    bodyMaterialId,
    frontMaterialId,
    backMaterialId,
    bodyEdgingId,
    frontEdgingId,
  };
  return accountValue.set(NAME, { materials, hardware });
}

/** Before anything was used, the first board, back panel and edging in stock. */
export function startingMaterials(catalog: Catalog): Materials {
  const { materials } = usualChoices();
  if (materials) return materials;
  const stocked = [...catalog.values()].filter((one) => one.inStock > 0 && !one.discontinued);
  const first = (category: MaterialCategory, thicknessMm?: number) =>
    stocked.find(
      (one) => one.category === category && (!thicknessMm || one.thicknessMm === thicknessMm),
    )?.id ?? null;
  return {
    bodyMaterialId: first('board', COMMON_BOARD_MM) ?? first('board') ?? '',
    frontMaterialId: null,
    backMaterialId: first('back_panel'),
    bodyEdgingId: first('edging'),
    frontEdgingId: null,
  };
}

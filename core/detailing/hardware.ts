// An item's hardware lines: what the design needs, with the SKUs and quantities chosen for it.
import { counted } from '../numbers';
import { HARDWARE_KINDS } from '../records';
import type {
  Catalog,
  HardwareChoice,
  HardwareKind,
  HardwareRow,
  Item,
  Material,
} from '../records';
import type { Needs } from './needs';
import { withKeyed } from './parts';

export const HARDWARE_NOUNS: Record<HardwareKind, string> = {
  hinge: 'hinge',
  handle: 'handle',
  shelf_support: 'shelf support',
  runner: 'runner pair',
  rail: 'rail',
};

/** The SKU the maker last used for each kind. */
export type UsualHardware = Partial<Record<HardwareKind, string>>;

const isKind = (key: string): key is HardwareKind => Object.hasOwn(HARDWARE_NOUNS, key);

function noteFor(kind: HardwareKind, needs: Needs): string | null {
  if (kind === 'hinge' && needs.halfOverlayHinges) return `${needs.halfOverlayHinges} half-overlay`;
  if (kind === 'runner' && needs.runnerLengthMm) return `${needs.runnerLengthMm} mm long`;
  if (kind === 'rail' && needs.railLengthsMm.length) {
    return `cut to ${needs.railLengthsMm.join(', ')} mm`;
  }
  return null;
}

/** Every line, the removed ones (quantity 0) included. */
export function hardwareRows(item: Item, needs: Needs): HardwareRow[] {
  const rows: HardwareRow[] = [];
  for (const kind of HARDWARE_KINDS) {
    const choice = item.hardware.find(({ key }) => key === kind);
    const neededQty = needs.hardware[kind];
    const qty = choice?.qty ?? neededQty;
    if (qty === 0 && neededQty === 0) continue;
    const materialId = choice?.materialId ?? null;
    rows.push({ key: kind, kind, materialId, qty, neededQty, note: noteFor(kind, needs) });
  }
  for (const { key, materialId, qty } of item.hardware) {
    if (isKind(key) || !qty) continue;
    rows.push({ key, kind: null, materialId, qty, neededQty: 0, note: null });
  }
  return rows;
}

/** "4 hinges", for a line whose SKU is not chosen. */
export const hardwareCountText = (row: HardwareRow) =>
  counted(row.qty, row.kind ? HARDWARE_NOUNS[row.kind] : 'piece');

/** Changes one line. An added line whose quantity becomes 0 is dropped. */
export function withHardware(item: Item, key: string, change: Partial<HardwareChoice>): Item {
  const before = item.hardware.find((choice) => choice.key === key);
  const choice = { key, materialId: null, qty: null, picked: false, ...before, ...change };
  const hardware = withKeyed(item.hardware, choice);
  return { ...item, hardware: hardware.filter((line) => isKind(line.key) || line.qty) };
}

const stockedByCatalog = new WeakMap<Catalog, Material[]>();

function stockedHardware(catalog: Catalog): Material[] {
  let stocked = stockedByCatalog.get(catalog);
  if (!stocked) {
    stocked = [...catalog.values()].filter((one) => one.hardwareKind && one.inStock > 0);
    stockedByCatalog.set(catalog, stocked);
  }
  return stocked;
}

/** Gives each needed kind a SKU: the one it has, else the usual one, else the first in stock. */
export function withOfferedSkus(item: Item, needs: Needs, catalog: Catalog, usual: UsualHardware) {
  return HARDWARE_KINDS.reduce((filled, kind) => {
    const choice = item.hardware.find(({ key }) => key === kind);
    if (needs.hardware[kind] === 0 || choice?.picked) return filled;
    const current = choice?.materialId ?? null;
    const rightLength = (material?: Material) =>
      kind !== 'runner' || material?.lengthMm === needs.runnerLengthMm;
    if (current && (!catalog.has(current) || rightLength(catalog.get(current)))) return filled;

    const suits = (material?: Material) =>
      material && !material.discontinued && rightLength(material);
    const last = catalog.get(usual[kind] ?? '');
    const offer = suits(last)
      ? last
      : stockedHardware(catalog).find((one) => one.hardwareKind === kind && suits(one));
    const materialId = offer?.id ?? null;
    return materialId === current ? filled : withHardware(filled, kind, { materialId });
  }, item);
}

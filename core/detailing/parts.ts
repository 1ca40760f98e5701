// An item's parts list: the calculated rows with the maker's changes laid over them.
import { PART_FIELDS } from '../records';
import type { Catalog, Edge, Item, PartEdit, PartRow, PartValues } from '../records';
import { calculatedParts, isFront, type CalculatedPart } from './calculatedParts';
import { frameOf, thicknessMmOf } from './frame';

function rowOf(item: Item, catalog: Catalog, base: CalculatedPart, edit?: PartEdit): PartRow {
  const materialId = edit?.materialId ?? base.materialId;
  const edges = edit?.edges ?? base.edges;
  const edgingId = isFront(base.key)
    ? (item.frontEdgingId ?? item.bodyEdgingId)
    : item.bodyEdgingId;
  const outdated = (size: 'lengthMm' | 'widthMm') =>
    edit?.[size] !== undefined && edit.basis !== undefined && edit.basis[size] !== base[size];
  return {
    key: base.key,
    name: edit?.name ?? base.name,
    lengthMm: edit?.lengthMm ?? base.lengthMm,
    widthMm: edit?.widthMm ?? base.widthMm,
    thicknessMm: thicknessMmOf(materialId, catalog),
    qty: edit?.qty ?? base.qty,
    materialId,
    edges,
    edgingId: edges ? edgingId : null,
    added: edit?.added ?? false,
    overriddenFields:
      edit && !edit.added ? PART_FIELDS.filter((field) => edit[field] !== undefined) : [],
    needsCheck: outdated('lengthMm') || outdated('widthMm'),
  };
}

export function rowsOver(calculated: CalculatedPart[], item: Item, catalog: Catalog): PartRow[] {
  const overrides = item.parts.filter((edit) => !edit.added);
  const rows = calculated.map((base) =>
    rowOf(
      item,
      catalog,
      base,
      overrides.find((edit) => edit.key === base.key),
    ),
  );
  for (const edit of item.parts) {
    // The schema requires every field of an added row.
    if (edit.added) rows.push(rowOf(item, catalog, edit as CalculatedPart, edit));
  }
  return rows;
}

export const calculatedPartsOf = (item: Item, catalog: Catalog) =>
  calculatedParts(item, frameOf(item, catalog));

/** Every row, the removed ones (quantity 0) included. */
export const partsOf = (item: Item, catalog: Catalog): PartRow[] =>
  rowsOver(calculatedPartsOf(item, catalog), item, catalog);

/** Back to the calculated row; an added row goes altogether. */
export const withPartReset = (item: Item, key: string): Item => ({
  ...item,
  parts: item.parts.filter((edit) => edit.key !== key),
});

/**
 * Sets a row's values. Only the fields that differ from the calculated row become overrides, so the
 * rest go on following the design. A key that the design does not have adds a row.
 */
export function withPartValues(
  item: Item,
  catalog: Catalog,
  key: string,
  values: PartValues,
): Item {
  const base = calculatedPartsOf(item, catalog).find((part) => part.key === key);
  const fields = PART_FIELDS.filter((field) => values[field] !== base?.[field]);
  if (base ? fields.length === 0 : values.qty === 0) return withPartReset(item, key);

  const edit: PartEdit = {
    key,
    ...Object.fromEntries(fields.map((field) => [field, values[field]])),
    ...(base ? { basis: { lengthMm: base.lengthMm, widthMm: base.widthMm } } : { added: true }),
  };
  return { ...item, parts: withKeyed(item.parts, edit) };
}

/** The list with the entry in its key's place, or at the end. */
export const withKeyed = <T extends { key: string }>(list: readonly T[], entry: T): T[] =>
  list.some(({ key }) => key === entry.key)
    ? list.map((other) => (other.key === entry.key ? entry : other))
    : [...list, entry];

/** Overrides of rows that the design no longer has. */
export function orphanedEdits(item: Item, catalog: Catalog): PartEdit[] {
  const keys = new Set(calculatedPartsOf(item, catalog).map((part) => part.key));
  return item.parts.filter((edit) => !edit.added && !keys.has(edit.key));
}

export const edgesOf = (part: Pick<PartRow, 'edges'>) =>
  (part.edges ? part.edges.split(',') : []) as Edge[];

const edgeCount = (part: Pick<PartRow, 'edges'>, side: 'L' | 'W') =>
  Number(part.edges.includes(`${side}1`)) + Number(part.edges.includes(`${side}2`));

/** Of one piece. */
export const edgedLengthMm = (part: PartRow) =>
  edgeCount(part, 'L') * part.lengthMm + edgeCount(part, 'W') * part.widthMm;

/** What the saw cuts: the finished size less the edging on each edged side. May be fractional. */
export function cutSizeOf(part: PartRow, catalog: Catalog) {
  const edgingMm = catalog.get(part.edgingId ?? '')?.thicknessMm ?? 0;
  const less = (sizeMm: number, edges: number) =>
    Math.round((sizeMm - edges * edgingMm) * 1000) / 1000;
  return {
    lengthMm: less(part.lengthMm, edgeCount(part, 'W')),
    widthMm: less(part.widthMm, edgeCount(part, 'L')),
  };
}

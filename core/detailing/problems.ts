// What is wrong or risky about an item's construction. Each message names the part and the remedy.
import {
  LIMITS,
  type Catalog,
  type HardwareRow,
  type Item,
  type PartRow,
  type Problem,
} from '../records';
import { hasRole, type CalculatedPart } from './calculatedParts';
import * as c from './constants';
import { MM, takesRunners, wholeMm, type Frame } from './frame';
import { hardwareCountText } from './hardware';
import { fitsSheet, sheetOf } from './materials';
import type { Needs } from './needs';

/** Why the design cannot be built, judged before overrides. */
export function tooSmall(frame: Frame, calculated: readonly CalculatedPart[]): string | null {
  const { open, thickness, bays, counts } = frame;
  const shelves = Math.max(...bays.map((bay) => bay.shelves));
  if (open < 0) {
    return `The drawers are ${-wholeMm(open)} mm taller than the item. Use fewer or lower drawers.`;
  }
  if (open < c.LOWEST_OPENING_MM * MM && (counts.doorsPerBay > 0 || shelves > 0)) {
    return `The drawers leave ${wholeMm(open)} mm; doors, shelves and rails need ${c.LOWEST_OPENING_MM}. Remove those, or use fewer drawers.`;
  }
  if (shelves > 0 && shelves * thickness >= open - 2 * thickness) {
    return 'The shelves leave no space between them. Use fewer shelves or a taller item.';
  }
  if (bays.some((bay) => bay.clear < c.SMALLEST_PART_MM * MM)) {
    return `A bay would be under ${c.SMALLEST_PART_MM} mm wide. Use fewer bays or a wider item.`;
  }
  const part = calculated.find((row) => Math.min(row.lengthMm, row.widthMm) < c.SMALLEST_PART_MM);
  if (!part) return null;
  const remedy =
    wholeMm(frame.drawerBoxHeight) < c.SMALLEST_PART_MM && counts.drawersPerBay > 0
      ? 'Use fewer or taller drawers.'
      : 'Use a larger item or fewer bays.';
  return `${part.name} would be under ${c.SMALLEST_PART_MM} mm. ${remedy}`;
}

function oversizeText(part: PartRow, catalog: Catalog, trimMm: number): string | null {
  const material = catalog.get(part.materialId);
  const sheet = sheetOf(material);
  if (!material || !sheet || fitsSheet(part, material, trimMm)) return null;
  const what = `${part.name}, ${part.lengthMm} × ${part.widthMm},`;
  return fitsSheet(part, { ...material, grained: false }, trimMm)
    ? `${what} fits a sheet of ${material.name} only across the grain. Swap its length and width, or choose a plain board.`
    : `${what} is larger than a trimmed sheet (${sheet.lengthMm - 2 * trimMm} × ${sheet.widthMm - 2 * trimMm}). Split the item or join two pieces.`;
}

export function partProblems(
  parts: readonly PartRow[],
  catalog: Catalog,
  trimMm: number,
): Problem[] {
  const problems: Problem[] = [];
  for (const part of parts) {
    const { key: partKey, name, lengthMm, widthMm } = part;
    const oversize = oversizeText(part, catalog, trimMm);
    if (oversize) problems.push({ code: 'oversize', partKey, message: oversize });
    if (
      lengthMm > c.LONGEST_THIN_SHELF_MM &&
      part.thicknessMm < c.STIFF_SHELF_THICKNESS_MM &&
      hasRole(partKey, 'shelf')
    ) {
      const message = `${name} is ${lengthMm} mm long and may sag. Add a bay, or use board of ${c.STIFF_SHELF_THICKNESS_MM} mm or more.`;
      problems.push({ code: 'long_shelf', partKey, message });
    }
    if (partKey === 'door' && widthMm > c.WIDEST_DOOR_MM) {
      const message = `${name} is ${widthMm} mm wide; hinges are rated to ${c.WIDEST_DOOR_MM}. Add a door or a bay.`;
      problems.push({ code: 'wide_door', partKey, message });
    }
    if (part.needsCheck) {
      const message = `${name} keeps its typed size, ${lengthMm} × ${widthMm}, though the item changed. Check or reset it in the parts list.`;
      problems.push({ code: 'check_override', partKey, message });
    }
  }
  const bare = parts.filter((part) => part.edges && !part.edgingId).map((part) => part.name);
  if (bare.length > 0) {
    const names =
      bare.length > 3
        ? `${bare.slice(0, 2).join(', ')} and ${bare.length - 2} more`
        : bare.join(', ');
    problems.push({ code: 'no_edging', message: `No edging for ${names}. Choose an edging.` });
  }
  return problems;
}

export function rowLimitProblems(rows: readonly PartRow[]): Problem[] {
  const message = `An item holds at most ${LIMITS.rowsPerItem} rows. Remove some, or split the item.`;
  return rows.length > LIMITS.rowsPerItem ? [{ code: 'out_of_range', message }] : [];
}

export function fittingProblems(
  item: Item,
  frame: Frame,
  needs: Needs,
  rows: { parts: readonly PartRow[]; hardware: readonly HardwareRow[] },
  catalog: Catalog,
): Problem[] {
  const problems: Problem[] = [];
  const cramped = item.depthMm < c.HANGING_DEPTH_MM || frame.open < c.HANGING_HEIGHT_MM * MM;
  if (needs.hardware.rail > 0 && cramped) {
    const message = `A hanging rail needs ${c.HANGING_DEPTH_MM} mm of depth and ${c.HANGING_HEIGHT_MM} of height. Enlarge the item or remove the hanging bays.`;
    problems.push({ code: 'tight_hanging', message });
  }
  if (!takesRunners(item) && rows.parts.some((part) => part.key === 'drawer_front')) {
    const message = `No drawer runner fits under ${c.SHALLOWEST_FOR_RUNNERS_MM} mm of depth. Make wooden guides.`;
    problems.push({ code: 'no_runner', message });
  }
  for (const row of rows.hardware) {
    const lengthMm = catalog.get(row.materialId ?? '')?.lengthMm;
    if (!row.materialId) {
      problems.push({
        code: 'no_hardware',
        message: `${hardwareCountText(row)}: choose a product.`,
      });
    } else if (
      row.kind === 'runner' &&
      lengthMm &&
      lengthMm !== (needs.runnerLengthMm ?? lengthMm)
    ) {
      const message = `The runners are ${lengthMm} mm and the drawer boxes ${needs.runnerLengthMm}. Choose runners of that length.`;
      problems.push({ code: 'wrong_runner', message });
    }
  }
  if (!item.backMaterialId) {
    problems.push({ code: 'no_back', message: 'No back. Choose a back panel if it needs one.' });
  }
  return problems;
}

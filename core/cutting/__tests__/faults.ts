// Checks a layout from its positions alone, sharing no code with the packer.
import type { CutJob, Placement } from '../job';

const micro = (mm: number) => Math.round(mm * 1000);

type Box = { from: [number, number]; to: [number, number] };

const boxOf = ({ x, y, lengthMm, widthMm }: Placement): Box => ({
  from: [micro(x), micro(y)],
  to: [micro(x) + micro(lengthMm), micro(y) + micro(widthMm)],
});

/** The groups that every possible through cut across one axis leaves. */
function cutApart(boxes: Box[], axis: 0 | 1, kerf: number): Box[][] {
  const groups: Box[][] = [];
  let end = -Infinity;
  for (const box of [...boxes].sort((a, b) => a.from[axis] - b.from[axis])) {
    if (box.from[axis] >= end + kerf) groups.push([]);
    groups[groups.length - 1]!.push(box);
    end = Math.max(end, box.to[axis]);
  }
  return groups;
}

/** Pieces that overlap, or lie closer than a kerf, cannot be cut apart either. */
function canBeSawn(boxes: Box[], kerf: number): boolean {
  if (boxes.length === 1) return true;
  let groups = cutApart(boxes, 0, kerf);
  if (groups.length === 1) groups = cutApart(boxes, 1, kerf);
  return groups.length > 1 && groups.every((group) => canBeSawn(group, kerf));
}

export const hasLongFirstCut = (sheet: Placement[], job: CutJob) =>
  sheet.length === 1 || cutApart(sheet.map(boxOf), 1, micro(job.kerfMm)).length > 1;

/** Everything wrong with the layout, in words; empty if it can be cut as it stands. */
export function faultsOf(job: CutJob, sheets: Placement[][]): string[] {
  const faults: string[] = [];
  const counts = job.parts.map(() => 0);
  const trim = micro(job.trimMm);
  const far = [micro(job.sheet.lengthMm) - trim, micro(job.sheet.widthMm) - trim];
  sheets.forEach((sheet, index) => {
    for (const placed of sheet) {
      const { lengthMm, widthMm, rotate } = job.parts[placed.part]!;
      const straight = placed.lengthMm === lengthMm && placed.widthMm === widthMm;
      const turned = placed.lengthMm === widthMm && placed.widthMm === lengthMm;
      const { from, to } = boxOf(placed);
      counts[placed.part]!++;
      if (!straight && !(turned && rotate)) faults.push(`part ${placed.part}: wrong size or grain`);
      if (from.some((at) => at < trim) || to.some((at, axis) => at > far[axis]!)) {
        faults.push(`part ${placed.part}: outside the trim`);
      }
    }
    if (!sheet.length) faults.push(`sheet ${index}: empty`);
    else if (!canBeSawn(sheet.map(boxOf), micro(job.kerfMm)))
      faults.push(`sheet ${index}: cannot be sawn`);
  });
  job.parts.forEach(({ qty }, part) => {
    if (counts[part] !== qty) faults.push(`part ${part}: ${counts[part]} pieces, not ${qty}`);
  });
  return faults;
}

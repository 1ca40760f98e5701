// Turns the search's trees into positions in millimetres, each naming its part of the job.
import type { CutJob, Placement } from './job';
import { isPauseDue, type Effort, type Pausing, type Problem } from './problem';
import type { Strip } from './strips';

/** Identical sheets come back as one and the same list. */
export function* placementsOf(
  sheets: Strip[],
  job: CutJob,
  { parts, unitsPerMm, kerf, trim }: Problem,
  effort: Effort,
): Pausing<Placement[][]> {
  // Equal parts are handed out one after another, which keeps repeated sheets alike.
  const nextPart = new Int32Array(parts.length);
  const handedOut = new Int32Array(job.parts.length);
  const partFor = (kindId: number) => {
    const part = parts[kindId]![nextPart[kindId]!]!;
    if (++handedOut[part]! === job.parts[part]!.qty) nextPart[kindId]!++;
    return part;
  };

  const result: Placement[][] = [];
  const seen = new Map<string, Placement[]>();
  for (const sheet of sheets) {
    const placed: Placement[] = [];
    let key = '';
    // The sheet is a strip that lies across; the list grows as rows are opened.
    const pending = [{ strip: sheet, along: false, x: trim, y: trim }];
    for (const { strip, along, x, y } of pending) {
      if (strip.kind) {
        const part = partFor(strip.kind.id);
        key += `${part} ${x} ${y} ${along ? strip.reach : strip.thick},`;
        placed.push({
          part,
          x: x / unitsPerMm,
          y: y / unitsPerMm,
          lengthMm: ((along ? strip.reach : strip.thick) - kerf) / unitsPerMm,
          widthMm: ((along ? strip.thick : strip.reach) - kerf) / unitsPerMm,
        });
      }
      let offset = 0;
      for (const inner of strip.strips) {
        pending.push({
          strip: inner,
          along: !along,
          x: along ? x + offset : x,
          y: along ? y : y + offset,
        });
        offset += inner.thick;
      }
      effort.spent += 20;
      if (isPauseDue(effort)) yield;
    }
    if (!seen.has(key)) seen.set(key, placed);
    result.push(seen.get(key)!);
  }
  return result;
}

// `npm run -s layout -- FILE` lays out each job in a JSON file, with the app's effort, and prints
// one JSON array of `{ms, sheets}`. docs/cutting.md describes both formats.
import { formulaSheets } from '@core/costing/sheets';
import { layOut, pieceCountOf, type CutJob } from '@core/cutting';
import { sumOf } from '@core/numbers';
import { LIMITS, type Material } from '@core/records';

import { readCutJobs } from './lib/cutJobs';
import { printAnswers } from './lib/jsonFile';

/** What the app would buy for a job that is too large to lay out. */
function pooledNote({ sheet, parts }: CutJob): string {
  const areaMm2 = sumOf(parts, (part) => part.lengthMm * part.widthMm * part.qty);
  const board = { sheetLengthMm: sheet.lengthMm, sheetWidthMm: sheet.widthMm } as Material;
  return ` The pooled area formula gives ${formulaSheets(areaMm2, board)} sheets.`;
}

function answerOf(job: CutJob, index: number) {
  const startedAt = performance.now();
  try {
    const sheets = layOut(job);
    return { ms: Number((performance.now() - startedAt).toFixed(2)), sheets };
  } catch (error) {
    const note = pieceCountOf(job) > LIMITS.piecesPerLayout ? pooledNote(job) : '';
    throw new Error(`Job ${index}: ${(error as Error).message}${note}`);
  }
}

printAnswers('layout', (file) => readCutJobs(file).map(answerOf));

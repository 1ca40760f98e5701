// The workshop's rows as CSV, for a spreadsheet or a cutting service.
import { stringify } from 'csv-stringify/browser/esm/sync';

import { cutSizeOf, edgesOf } from '../detailing';
import type { WorkshopJob } from './workshopJob';
import { edgingNameOf, rowNoteOf } from './workshopWords';

const HEADINGS = [
  'Mark',
  'Item',
  'Part',
  'Material',
  'SKU',
  'Thickness mm',
  'Qty',
  'Finished length mm',
  'Finished width mm',
  'Cut length mm',
  'Cut width mm',
  'Grain',
  'Edged sides',
  'Edging',
  'Edging mm',
  'Note',
];

export function partsCsv({ cutList, catalog }: WorkshopJob): string {
  const records = cutList.flatMap(({ material, rows }) =>
    rows.map(({ mark, itemName, part, qty, oversize }) => {
      const cut = cutSizeOf(part, catalog);
      const edging = catalog.get(part.edgingId ?? '');
      return [
        ...[mark, itemName, part.name, material.name, material.id, part.thicknessMm, qty],
        ...[part.lengthMm, part.widthMm, cut.lengthMm, cut.widthMm],
        material.grained ? 'Along length' : '',
        edgesOf(part).join(' '),
        edgingNameOf(part, catalog),
        edging?.thicknessMm,
        rowNoteOf({ part, oversize }),
      ];
    }),
  );
  return stringify([HEADINGS, ...records], {
    // Without the byte order mark Excel reads the file in the computer's legacy code page.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets also split at these, and end a row at either half of a line break.
    quoted_match: /[;\t\r\n]/,
  });
}

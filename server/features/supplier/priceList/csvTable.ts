// Finds the table in a CSV file as a spreadsheet saves it: separator, header row and data rows.
import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS } from '@core/records';
import { columnNamed, REQUIRED_COLUMNS } from './columns';
import { PriceListError } from './problems';

/** `row` is the number that a spreadsheet shows beside it. */
export type CsvRow = { row: number; cells: string[] };

const SEPARATORS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 30;
const LEAST_KNOWN_COLUMNS = 3;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new PriceListError({ message: 'The file is not UTF-8 text. Save it as “CSV UTF-8”.' });
  }
}

/** Up to `most` rows that hold something, and the row at which the quoting broke, if it did. */
function readRows(text: string, delimiter: string, most: number) {
  const rows: CsvRow[] = [];
  const enough = new Error('Enough rows were read.');
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (cells, { records, empty_lines }) => {
        if (cells.some((cell) => cell.trim())) rows.push({ row: records + empty_lines, cells });
        if (rows.length === most) throw enough;
        return cells.slice(0, 0);
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      return { rows, brokenRow: Number(error.records) + Number(error.empty_lines) + 1 };
    }
    if (error !== enough) throw error;
  }
  return { rows };
}

const isHeader = ({ cells }: CsvRow) => cells.filter(columnNamed).length >= LEAST_KNOWN_COLUMNS;

/** An open quote closed by a later row's quote turns the rows between them into one cell. */
function swallowsRows({ cells }: CsvRow, delimiter: string): boolean {
  const required = Object.keys(REQUIRED_COLUMNS).length;
  return cells.some((cell) => /[\r\n]/.test(cell) && cell.split(delimiter).length >= required);
}

/** Reads one row past the limit at most, which is enough to refuse the list. */
export function readCsvTable(bytes: Uint8Array): { header: CsvRow; rows: CsvRow[] } {
  const text = decode(bytes);
  for (const delimiter of SEPARATORS) {
    const top = readRows(text, delimiter, HEADER_WITHIN_ROWS).rows;
    const header = top.find(isHeader);
    if (!header) continue;

    const dataStart = top.indexOf(header) + 1;
    const all = readRows(text, delimiter, dataStart + LIMITS.priceListMaterials + 1);
    const rows = all.rows.slice(dataStart);
    const row = rows.find((entry) => swallowsRows(entry, delimiter))?.row ?? all.brokenRow;
    if (row) throw new PriceListError({ row, message: 'A quote (") is not closed properly.' });
    return { header, rows };
  }
  throw new PriceListError({
    message:
      `No header row was found. It names the columns ${Object.values(REQUIRED_COLUMNS).join(', ')}` +
      ', separated by commas, semicolons or tabs.',
  });
}

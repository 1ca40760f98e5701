// Reads a supplier's price list, as CSV bytes or parsed JSON, into materials: all or nothing.
import type { Material } from '@core/records';
import { columnNamed, PRICE_COLUMN, readCell, REQUIRED_COLUMNS, type Column } from './columns';
import { readCsvTable, type CsvRow } from './csvTable';
import { checkEntries, type ListEntry } from './entries';
import { PriceListError } from './problems';

export { listedMaterialSchema } from './entries';

export type PriceList = { materials: Material[]; ignoredColumns: string[] };

type Columns = (Column | undefined)[];

const positionOf = (columns: Columns, field: string) =>
  columns.findIndex((column) => column?.field === field);

function columnsOf({ row, cells }: CsvRow): Columns {
  const columns = cells.map(columnNamed);
  columns.forEach((column, position) => {
    const first = column ? positionOf(columns, column.field) : position;
    if (first === position) return;
    const message = `This repeats the column ${cells[first]}. Keep one of them.`;
    throw new PriceListError({ row, column: cells[position], message });
  });
  const [missing, ...others] = Object.entries(REQUIRED_COLUMNS)
    .filter(([field]) => positionOf(columns, field) < 0)
    .map(([, column]) => ({ row, column, message: 'The header lacks this column.' }));
  if (missing) throw new PriceListError(missing, others);
  return columns;
}

/** The mark before the prices' last one or two decimals, if they all use the same. */
function decimalMarkOf(rows: CsvRow[], columns: Columns): string | null {
  const position = columns.indexOf(PRICE_COLUMN);
  const marks = rows.flatMap(({ cells }) => /[.,](?=\d\d?\D*$)/.exec(cells[position] ?? '') ?? []);
  return marks.every((mark) => mark === marks[0]) ? (marks[0] ?? null) : null;
}

function readCsv(bytes: Uint8Array, now: string): PriceList {
  const { header, rows } = readCsvTable(bytes);
  const columns = columnsOf(header);
  const decimalMark = decimalMarkOf(rows, columns);
  const currencyAt = positionOf(columns, 'currency');

  const entries = rows.map(({ row, cells }): ListEntry => {
    if (cells.length > columns.length) {
      const message =
        `There are ${cells.length} cells under ${columns.length} column names. ` +
        'Put quotes around a value that holds the separator.';
      throw new PriceListError({ row, message });
    }
    const context = { currency: cells[currencyAt]?.trim().toUpperCase() ?? '', decimalMark };
    const fields: Record<string, unknown> = {};
    const faults: Record<string, string> = {};
    columns.forEach((column, position) => {
      const text = cells[position]?.trim();
      if (!column || !text) return;
      const cell = readCell(column, text, context);
      if ('error' in cell) faults[column.field] = cell.error;
      else fields[column.field] = cell.value;
    });
    return { row, fields, faults };
  });

  const columnOf = (field: string) => header.cells[positionOf(columns, field)] ?? field;
  return {
    materials: checkEntries(entries, now, columnOf),
    ignoredColumns: header.cells.filter((heading, position) => heading && !columns[position]),
  };
}

/** In a JSON list, a row is a material's place in the array, from 1. */
export function readPriceList(body: unknown, now: string): PriceList {
  if (body === undefined) throw new PriceListError({ message: 'The file is empty.' });
  if (body instanceof Uint8Array) return readCsv(body, now);
  if (!Array.isArray(body)) {
    throw new PriceListError({ message: 'Send a JSON array of materials, or CSV as text/csv.' });
  }
  const entries = body.map((fields: unknown, index) => ({ row: index + 1, fields }));
  return { materials: checkEntries(entries, now), ignoredColumns: [] };
}

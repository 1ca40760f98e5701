// The columns of a CSV price list: the names they go by, and how each cell becomes a field.
import { isCurrency } from '@core/money';
import { readMoney, readNumber } from '@core/numbers';

type Cell = { value: unknown } | { error: string };
/** What the rest of the file says: the row's currency, and the decimal mark that its prices show. */
export type CellContext = { currency: string; decimalMark: string | null };
type Reader = (text: string, context: CellContext) => Cell;

const YES = ['yes', 'y', 'true', '1'];
const NO = ['no', 'n', 'false', '0'];
const ONE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const EXPONENT = /^\d([.,]\d+)?E[+-]\d\d$/i;

const asText: Reader = (value) => ({ value });

const asKeyword: Reader = (text) => ({ value: text.toLowerCase().replace(/[\s-]+/g, '_') });

const asYesOrNo: Reader = (text) => {
  const word = text.toLowerCase();
  if (YES.includes(word) || NO.includes(word)) return { value: YES.includes(word) };
  return { error: 'Write yes or no.' };
};

/** In a file whose prices read 48.50, a size of 2,800 has only one meaning. */
const asWhole =
  (...units: string[]): Reader =>
  (text, { decimalMark }) => {
    const mark = ONE_GROUP.exec(text)?.[1];
    const grouped = mark && decimalMark && mark !== decimalMark;
    return readNumber(grouped ? text.replace(mark, '') : text, units);
  };

// An unknown currency is reported in its own column, and hides any fault of the price.
const asPrice: Reader = (text, { currency }) =>
  isCurrency(currency) ? readMoney(text, currency) : { value: 1 };

export type Column = { field: string; read: Reader; names: string[] };

const column = (field: string, read: Reader, ...names: string[]): Column => ({
  field,
  read,
  names,
});

export const PRICE_COLUMN = column('priceMinor', asPrice, 'price');

const COLUMNS = [
  column('id', asText, 'id', 'sku'),
  column('category', asKeyword, 'category'),
  column('name', asText, 'name'),
  column('thicknessMm', (text) => readNumber(text, ['mm']), 'thicknessmm', 'thickness'),
  column('sheetWidthMm', asWhole('mm'), 'sheetwidthmm', 'sheetwidth'),
  column('sheetLengthMm', asWhole('mm'), 'sheetlengthmm', 'sheetlength'),
  column('unit', asKeyword, 'unit'),
  PRICE_COLUMN,
  column('priceMinor', asWhole(), 'priceminor'),
  column('currency', (text) => ({ value: text.toUpperCase() }), 'currency'),
  column('inStock', asWhole(), 'instock', 'stock'),
  column('grained', asYesOrNo, 'grained'),
  column('hardwareKind', asKeyword, 'hardwarekind'),
  column('lengthMm', asWhole('mm'), 'lengthmm', 'length'),
  column('discontinued', asYesOrNo, 'discontinued'),
  column('updatedAt', asText, 'updatedat'),
];

/** By field, with the name that a message gives the column. */
export const REQUIRED_COLUMNS = {
  id: 'id',
  category: 'category',
  name: 'name',
  unit: 'unit',
  priceMinor: 'price',
  currency: 'currency',
  inStock: 'inStock',
};

/** Case, spaces and punctuation don't count: "Thickness (mm)" is thicknessMm. */
export function columnNamed(heading: string): Column | undefined {
  const name = heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMNS.find(({ names }) => names.includes(name));
}

export function readCell(column: Column, text: string, context: CellContext): Cell {
  if (!EXPONENT.test(text)) return column.read(text, context);
  return {
    error: `A spreadsheet wrote “${text}”, and may have lost digits. Format the column as text.`,
  };
}

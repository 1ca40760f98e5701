// Why a price list was refused, by row and column.
import { Refusal } from '../../../http/errors';

export type ListProblem = { row?: number; column?: string; message: string };

const MOST_LISTED = 100;

function sentence({ row, column, message }: ListProblem): string {
  if (row === undefined) return message;
  return `Row ${row}${column ? `, column ${column}` : ''}: ${message}`;
}

export class PriceListError extends Refusal {
  constructor(first: ListProblem, others: ListProblem[] = []) {
    const more = others.length > 0 ? ` Problems in all: ${others.length + 1}.` : '';
    super(400, 'invalid', `${sentence(first)}${more} Nothing was changed.`, {
      row: first.row,
      column: first.column,
      problems: [first, ...others.slice(0, MOST_LISTED - 1)],
    });
  }
}

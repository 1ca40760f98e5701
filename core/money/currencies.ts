// ISO 4217 currencies, and how an amount in one is written.
import * as iso4217 from 'dinero.js/currencies';

// Dinero counts the ariary and the ouguiya in fifths; ISO 4217 gives both two decimals.
const DECIMALS = new Map<string, number>(
  Object.values(iso4217).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
);

export const CURRENCY_CODES = [...DECIMALS.keys()].sort();

export const isCurrency = (code: string) => DECIMALS.has(code);

export function currencyDecimals(currency: string): number {
  const decimals = DECIMALS.get(currency);
  if (decimals === undefined) throw new RangeError(`${currency} is not an ISO 4217 currency.`);
  return decimals;
}

const formats = new Map<string, Intl.NumberFormat>();

/** The same text on every device, such as €1,200.50. */
export function formatMoney(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  let format = formats.get(currency);
  if (!format) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    format = new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits });
    formats.set(currency, format);
  }
  return format.format(minor / 10 ** decimals);
}

export const currencySymbol = (currency: string) =>
  formatMoney(0, currency).replace(/[\d.\s]/g, '');

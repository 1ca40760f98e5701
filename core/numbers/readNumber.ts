// Reads a number as people type it, or says why it cannot. It never guesses.
import { currencyDecimals, currencySymbol } from '../money';

export type Reading = { value: number } | { error: string };

const PLAIN = /^(\d+|\d{1,3}(?:[ ']\d{3})+)?(?:[.,](\d*))?$/;
const COMMA_GROUPS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const POINT_GROUPS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
/** One separator before three digits: thousands to some people, decimals to others. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MOST_DIGITS = 15;

function withoutUnit(text: string, units: readonly string[]): string {
  for (const unit of units.map((name) => name.toLowerCase())) {
    if (text.toLowerCase().endsWith(unit)) return text.slice(0, -unit.length).trim();
    if (text.toLowerCase().startsWith(unit)) return text.slice(unit.length).trim();
  }
  return text;
}

type Digits = { sign: string; whole: string; decimals: string };

function readDigits(typed: string, units: readonly string[]): Digits | { error: string } {
  const tidy = typed.replace(/\s+/g, ' ').replace(/’/g, "'").replace(/[−–]/g, '-').trim();
  const sign = tidy.startsWith('-') ? '-' : '';
  const text = withoutUnit(tidy.replace(/^[-+] ?/, ''), units);
  const quoted = `“${tidy.slice(0, 30)}”`;

  if (AMBIGUOUS.test(text)) {
    const thousands = text.replace(/[.,]/, '');
    const fraction = text.endsWith('0') ? text.replace(/[.,]?0+$/, '') : `${text}0`;
    return { error: `${quoted} can be read two ways. Type ${thousands} or ${fraction}.` };
  }
  const match = PLAIN.exec(text) ?? COMMA_GROUPS.exec(text) ?? POINT_GROUPS.exec(text);
  if (!match || !/\d/.test(text)) {
    const unit = /^[\d .,]+([a-z"%]+)$/i.exec(text)?.[1];
    if (unit && units[0]) return { error: `Type this in ${units[0]}, not “${unit}”.` };
    return { error: `${quoted} is not a number. Use digits and one decimal mark at most.` };
  }
  const whole = (match[1] ?? '0').replace(/\D/g, '');
  const decimals = (match[2] ?? '').replace(/0+$/, '');
  if (whole.length + decimals.length > MOST_DIGITS)
    return { error: `${quoted} has too many digits.` };
  return { sign, whole, decimals };
}

// Adding zero turns -0 into 0.
const toNumber = (text: string) => Number(text) + 0;

/** `units` may stand before or after the number; the first is the one that messages name. */
export function readNumber(typed: string, units: readonly string[] = []): Reading {
  const digits = readDigits(typed, units);
  if ('error' in digits) return digits;
  return { value: toNumber(`${digits.sign}${digits.whole}.${digits.decimals}`) };
}

/** An amount typed in whole currency units, as minor units. */
export function readMoney(typed: string, currency: string): Reading {
  const digits = readDigits(typed, [currency, currencySymbol(currency)]);
  if ('error' in digits) return digits;
  const places = currencyDecimals(currency);
  if (digits.decimals.length > places) {
    return { error: `${currency} has ${places === 0 ? 'no' : `only ${places}`} decimals.` };
  }
  return { value: toNumber(digits.sign + digits.whole + digits.decimals.padEnd(places, '0')) };
}

const unambiguous = (text: string) => (AMBIGUOUS.test(text.replace('-', '')) ? `${text}0` : text);

/** A stored number as a field's text, which reads back as the same number. */
export const numberText = (value: number | null): string =>
  value === null ? '' : unambiguous(String(value));

/** A stored amount as a field's text, which reads back as the same amount. */
export function moneyText(minor: number, currency: string): string {
  const places = currencyDecimals(currency);
  return unambiguous((minor / 10 ** places).toFixed(places));
}

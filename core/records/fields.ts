// Field rules that records share, each with the message a person sees.
import { z } from 'zod';
import { isCurrency } from '../money';
import { LIMITS } from './limits';

// With the `u` flag the range matches only a surrogate that has lost its pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const textField = (most: number) =>
  z
    .string('Enter text.')
    .max(most, `Use at most ${most} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the hidden control character.');

export const nameField = (whenEmpty = 'Enter a name.') =>
  textField(LIMITS.nameLength).trim().min(1, whenEmpty);

export const optional = <T extends z.ZodType>(field: T) => field.nullable().default(null);

export const lineField = optional(textField(LIMITS.nameLength));
export const noteField = optional(textField(LIMITS.noteLength));

const EMAIL = /^[^\s@<>()[\],;:"\\]+@([^\s@<>()[\],;:"\\.]+\.)+[^\s@<>()[\],;:"\\.]{2,}$/;

export const emailField = z
  .string('Enter an e-mail address.')
  .trim()
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`)
  .regex(EMAIL, 'Enter an e-mail address such as name@example.com.')
  .refine((text) => !UNSTORABLE.test(text), 'Remove the hidden control character.');

export const idField = z.guid('Use a UUID.').toLowerCase();
export const skuField = nameField('Choose a material.');
export const mediaUrlField = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Use a URL from POST /media.');

/** Always stored as UTC with milliseconds, so two moments compare as strings. */
export const momentField = z.iso
  .datetime({ offset: true, abort: true, error: 'Use a time such as 2027-01-10T08:00:00Z.' })
  .overwrite((text) => new Date(text).toISOString())
  .refine((text) => text >= '1970', 'Use a time between 1970 and 9999.');

export const dayField = z.iso
  .date('Use a date such as 2027-01-31.')
  .refine((text) => text >= '1970', 'Use a date from 1970 on.');

export const currencyField = z
  .string('Choose a currency.')
  .refine(isCurrency, 'Use an ISO 4217 currency code such as EUR.');

const rangeText = (label: string, least: number, most: number, unit: string) =>
  `${label} must be ${least}–${most}${unit}.`;

export function wholeField(label: string, least: number, most: number, unit = '') {
  const range = rangeText(label, least, most, unit);
  return z
    .number(range)
    .min(least, { error: range, abort: true })
    .max(most, { error: range, abort: true })
    .int(`${label} must be a whole number.`);
}

export function decimalField(
  label: string,
  least: number,
  most: number,
  places: number,
  unit = '',
) {
  const range = rangeText(label, least, most, unit);
  return z
    .number(range)
    .min(least, range)
    .max(most, range)
    .refine(
      (value) => Number(value.toFixed(places)) === value,
      `${label} can have at most ${places} decimals.`,
    );
}

export const signedMinorField = z
  .number('Enter an amount.')
  .min(-LIMITS.amountMinor, 'That amount is too large.')
  .max(LIMITS.amountMinor, 'That amount is too large.')
  .int('Amounts are whole minor units.');
export const minorField = signedMinorField.min(0, 'The amount cannot be negative.');

export const markupField = decimalField('Markup', 0, 1000, 3, '%');
export const vatField = decimalField('VAT', 0, 100, 3, '%');
export const exchangeRateField = decimalField('The exchange rate', 0.000001, 10_000_000, 8);
export const kerfField = decimalField('Kerf', 0, 20, 1, ' mm');
export const trimField = wholeField('Trim', 0, 100, ' mm');

/** What every record that syncs carries. `updatedAt` settles conflicts; `syncedAt` is the cursor. */
export const syncedFields = {
  id: idField,
  updatedAt: momentField,
  syncedAt: optional(momentField),
  deletedAt: optional(momentField),
};

// Form fields: typed text goes in, and the record's own rule judges the number that comes out.
import { z } from 'zod';
import { readMoney, readNumber, type Reading } from './readNumber';

/** An empty field is null, which the rule accepts or answers with its own message. */
function typed<T extends number | null>(field: z.ZodType<T>, read: (text: string) => Reading) {
  return z
    .string()
    .transform((text, context): unknown => {
      if (text.trim() === '') return null;
      const reading = read(text);
      if ('value' in reading) return reading.value;
      context.addIssue(reading.error);
      return z.NEVER;
    })
    .pipe(field);
}

/** `units` are what may be typed beside the number, such as 'mm' or '%'. */
export const typedNumber = <T extends number | null>(field: z.ZodType<T>, ...units: string[]) =>
  typed(field, (text) => readNumber(text, units));

export const typedMoney = <T extends number | null>(field: z.ZodType<T>, currency: string) =>
  typed(field, (text) => readMoney(text, currency));

/** Optional text: an empty field is stored as null. */
export const typedText = <T extends string | null>(field: z.ZodType<T>) =>
  z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(field);

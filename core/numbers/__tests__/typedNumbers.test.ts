// Numbers as people type them: read as meant, or refused with the cause.
import fc from 'fast-check';

import { between, holds } from '../../costing/__tests__/arbitraries';
import { exchangeRateField, itemFields, markupField, minorField, optional } from '../../records';
import { moneyText, numberText, readMoney, readNumber, typedMoney, typedNumber } from '..';

const FIELDS = {
  width: typedNumber(itemFields.shape.widthMm, 'mm'),
  markup: typedNumber(markupField, '%'),
  rate: typedNumber(optional(exchangeRateField)),
  euros: typedMoney(minorField, 'EUR'),
  yen: typedMoney(minorField, 'JPY'),
};

test.each([
  ['width', ' 800 ', 800],
  ['width', '800 mm', 800],
  ['width', '800MM', 800],
  ['width', '800.0', 800],
  ['width', '1 200', 1200],
  ['width', '1\u202f200', 1200],
  ['markup', '25%', 25],
  ['markup', '12,5 %', 12.5],
  ['rate', '4,2735', 4.2735],
  ['rate', '0.125', 0.125],
  ['rate', ' ', null],
  ['euros', '37,50', 3750],
  ['euros', '37.50', 3750],
  ['euros', '19.99 eur', 1999],
  ['euros', '€ .5', 50],
  ['euros', '1,200.50', 120_050],
  ['euros', '1.200,50', 120_050],
  ['euros', '1’200', 120_000],
  ['yen', '4500', 4500],
])('%s reads "%s" as %s', (field, text, value) => {
  expect(FIELDS[field].parse(text)).toBe(value);
});

test.each([
  ['width', '', 'Width must be 100–3000 mm.'],
  ['width', '50', 'Width must be 100–3000 mm.'],
  ['width', '-800', 'Width must be 100–3000 mm.'],
  ['width', '800,5', 'whole number'],
  ['width', '80 cm', 'Type this in mm, not “cm”.'],
  ['width', '8 00', 'not a number'],
  ['width', '8e2', 'not a number'],
  ['width', '0x320', 'not a number'],
  ['width', '800+18', 'not a number'],
  ['markup', '1.2.3', 'not a number'],
  ['markup', '%', 'not a number'],
  ['markup', 'Infinity', 'not a number'],
  ['rate', '4.273', 'Type 4273 or 4.2730.'],
  ['euros', '1,200', 'can be read two ways. Type 1200 or 1,2.'],
  ['euros', '0.125', 'EUR has only 2 decimals.'],
  ['euros', '$20', 'not a number'],
  ['euros', '-5', 'cannot be negative'],
  ['euros', '9'.repeat(16), 'too many digits'],
  ['yen', '45.5', 'JPY has no decimals.'],
])('%s refuses "%s": %s', (field, text, message) => {
  expect(FIELDS[field].safeParse(text).error.issues[0].message).toContain(message);
});

test('a discount is typed with any minus sign', () => {
  expect(readMoney('−25,50', 'EUR')).toEqual({ value: -2550 });
  expect(readMoney('-0', 'EUR')).toEqual({ value: 0 });
});

test('a stored value put back in its field reads as the same value', () => {
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD', 'CLF');
  const amounts = fc.oneof(between(-999_999, 999_999), between(-1e12, 1e12));
  holds(1000, amounts, currencies, (minor, currency) => {
    expect(readMoney(moneyText(minor, currency), currency)).toEqual({ value: minor });
  });
  holds(1000, between(0, 999_999), between(0, 6), (digits, places) => {
    const value = digits / 10 ** places;
    expect(readNumber(numberText(value))).toEqual({ value });
  });
});

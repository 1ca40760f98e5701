// Exact amounts, their rounding and how they are written.
import { currencyDecimals, exact, formatMoney, percent, roundHalfUp, roundToTotal } from '..';

test('a half rounds up where binary floats would fall just short of it', () => {
  expect(roundHalfUp(exact(1.005).mul(100))).toBe(101);
  expect(roundHalfUp(percent(15).add(1).mul(10_250))).toBe(11_788);
  expect(roundHalfUp(exact(0.49999999))).toBe(0);
});

test.each([
  [[1252.5, 1252.5, 1252.5], 3758, [1253, 1253, 1252]],
  [[1.2, 2.7, 3.1], 7, [1, 3, 3]],
  [[0, 0.4, 0.4], 1, [0, 1, 0]],
  [[], 0, []],
])('%j shown to total %i is %j', (amounts, total, shown) => {
  expect(roundToTotal(amounts.map(exact), total)).toEqual(shown);
});

test.each([
  [120_050, 'EUR', '€1,200.50'],
  [-2550, 'USD', '-$25.50'],
  [44_178, 'JPY', '¥44,178'],
  [1234, 'KWD', 'KWD\u00a01.234'],
  [1234, 'HUF', 'HUF\u00a012.34'],
  [1234, 'MGA', 'MGA\u00a012.34'],
])('%i %s is written %s', (minor, currency, text) => {
  expect(formatMoney(minor, currency)).toBe(text);
});

test('an unknown currency is named', () => {
  expect(() => currencyDecimals('ZZZ')).toThrow('ZZZ is not an ISO 4217 currency.');
});

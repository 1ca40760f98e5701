// Exact fractions of a minor unit, and the only two ways they become whole amounts.
import Fraction from 'fraction.js';

export type Exact = Fraction;

const MOST_DECIMALS = 8;
const SCALE = 10 ** MOST_DECIMALS;

/** The decimal that was typed, not the binary float nearest to it. */
export const exact = (value: number): Exact =>
  Number.isInteger(value) ? new Fraction(value) : new Fraction(Math.round(value * SCALE), SCALE);

export const ZERO = exact(0);

export const sumExact = (amounts: readonly Exact[]): Exact =>
  amounts.reduce((sum, amount) => sum.add(amount), ZERO);

export const percent = (pct: number): Exact => exact(pct).div(100);

const HALF = exact(0.5);

export const roundHalfUp = (amount: Exact): number => amount.add(HALF).floor().valueOf();

/**
 * Whole amounts that add up to `totalMinor`: each is rounded down, and the missing units go to the
 * largest remainders, the earlier line on a tie. The total is the amounts' sum, rounded either way.
 */
export function roundToTotal(amounts: readonly Exact[], totalMinor: number): number[] {
  const lines = amounts.map((amount, index) => {
    const whole = amount.floor();
    return { index, minor: whole.valueOf(), remainder: amount.sub(whole) };
  });
  const missing = lines.reduce((left, line) => left - line.minor, totalMinor);
  const byRemainder = [...lines].sort(
    (a, b) => b.remainder.compare(a.remainder) || a.index - b.index,
  );
  for (const line of byRemainder.slice(0, missing)) line.minor += 1;
  return lines.map((line) => line.minor);
}

// Calendar months, quarters and years, in the time zone of the device.
import { MONTH_NAMES, shortMonthName } from '../numbers';

export type PeriodKind = 'month' | 'quarter' | 'year';

/** From `startMs` up to, but not including, `endMs`. */
export interface Span {
  label: string;
  startMs: number;
  endMs: number;
}

export interface Period extends Span {
  kind: PeriodKind;
}

const MONTHS_IN: Record<PeriodKind, number> = { month: 1, quarter: 3, year: 12 };

export const isWithin = (span: Span, ms: number) => ms >= span.startMs && ms < span.endMs;

export function periodAt(kind: PeriodKind, ms: number): Period {
  const date = new Date(ms);
  const year = date.getFullYear();
  const month = date.getMonth() - (date.getMonth() % MONTHS_IN[kind]);
  const labels = {
    month: `${MONTH_NAMES[month]} ${year}`,
    quarter: `Q${month / 3 + 1} ${year}`,
    year: `${year}`,
  };
  return {
    kind,
    label: labels[kind],
    startMs: new Date(year, month).getTime(),
    endMs: new Date(year, month + MONTHS_IN[kind]).getTime(),
  };
}

export const periodBefore = ({ kind, startMs }: Period) => periodAt(kind, startMs - 1);

export const periodAfter = ({ kind, endMs }: Period) => periodAt(kind, endMs);

/** The days of a month, or the months of a quarter or a year. */
export function stepsOf({ kind, startMs }: Period): Span[] {
  const start = new Date(startMs);
  const year = start.getFullYear();
  const month = start.getMonth();
  if (kind === 'month') {
    return Array.from({ length: new Date(year, month + 1, 0).getDate() }, (_, index) => ({
      label: `${index + 1} ${shortMonthName(month)}`,
      startMs: new Date(year, month, index + 1).getTime(),
      endMs: new Date(year, month, index + 2).getTime(),
    }));
  }
  return Array.from({ length: MONTHS_IN[kind] }, (_, index) => ({
    label: shortMonthName(month + index),
    startMs: new Date(year, month + index).getTime(),
    endMs: new Date(year, month + index + 1).getTime(),
  }));
}

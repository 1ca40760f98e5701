// Dates as the screens show them, in the device's time zone.
import { shortMonthName } from '@core/numbers';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `6 Jan 2027`, from a timestamp or a plain `2027-01-06`. */
export function formatDay(iso: string): string {
  const date = parseISO(iso);
  return `${date.getDate()} ${shortMonthName(date.getMonth())} ${date.getFullYear()}`;
}

/** `6 Jan 2027, 14:05` */
export function formatMoment(iso: string): string {
  return `${formatDay(iso)}, ${lightFormat(parseISO(iso), 'HH:mm')}`;
}

/** `2027-01-06` */
export function dayOf(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

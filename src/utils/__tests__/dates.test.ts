import { dayOf, formatDay, formatMoment } from '../dates';

it('reads a plain day as that day in any time zone', () => {
  expect(formatDay('2027-01-01')).toBe('1 Jan 2027');
});

it('shows a moment in local time', () => {
  const lateEvening = new Date(2027, 11, 31, 23, 30);
  expect(formatMoment(lateEvening.toISOString())).toBe('31 Dec 2027, 23:30');
  expect(dayOf(lateEvening)).toBe('2027-12-31');
});

// The months by name, counted from 0 as `Date` counts them.
export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const shortMonthName = (month: number) => MONTH_NAMES[month]?.slice(0, 3) ?? '';

/** "6 January 2027", for documents. */
export const longDayText = (date: Date) =>
  `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;

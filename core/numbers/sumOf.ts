// Adds up one figure over a list.
export const sumOf = <T>(list: readonly T[], figure: (entry: T) => number) =>
  list.reduce((sum, entry) => sum + figure(entry), 0);

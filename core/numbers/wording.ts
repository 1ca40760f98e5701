// Numbers as the screens and documents write them.

/** "1 sheet", "3 sheets". */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const areaText = (areaMm2: number) => `${(Math.round(areaMm2 / 1e4) / 100).toFixed(2)} m²`;

export const metresText = (lengthMm: number) => `${(Math.round(lengthMm / 10) / 100).toFixed(2)} m`;

// Sizes as the parts screens write them.

export const rectangleText = ({ lengthMm, widthMm }: { lengthMm: number; widthMm: number }) =>
  `${lengthMm} × ${widthMm}`;

// What the packer is asked and what it answers. Lengths run along x, which is the grain.

export interface CutPart {
  lengthMm: number;
  widthMm: number;
  qty: number;
  /** False keeps the part's length along the sheet's. */
  rotate: boolean;
}

export interface CutJob {
  sheet: { lengthMm: number; widthMm: number };
  kerfMm: number;
  trimMm: number;
  parts: CutPart[];
}

export interface Rectangle {
  /** From the corner of the untrimmed sheet. */
  x: number;
  y: number;
  /** The extents along x and y, as placed. */
  lengthMm: number;
  widthMm: number;
}

export interface Placement extends Rectangle {
  /** The index into the job's parts. */
  part: number;
}

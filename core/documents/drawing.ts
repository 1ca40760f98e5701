// A drawing as plain shapes in named inks, so that one picture serves both themes and print.

/** Lines and lettering from strongest to faintest, then fills from the front of a piece to its back. */
export type Ink = 'outline' | 'label' | 'accent' | 'guide' | 'front' | 'board' | 'shade' | 'hollow';

export type Inks = Record<Ink, string>;

/** Everything drawn in one manner is one path: a few nodes redraw much faster than hundreds. */
export interface PathShape {
  kind: 'path';
  d: string;
  fill?: Ink;
  stroke?: Ink;
  strokeWidth?: number;
  dashed?: boolean;
}

export interface TextShape {
  kind: 'text';
  text: string;
  /** Where the anchor meets the baseline. */
  x: number;
  y: number;
  size: number;
  ink: Ink;
  anchor: 'start' | 'middle' | 'end';
  bold?: boolean;
  /** Reads from bottom to top. */
  turned?: boolean;
}

export type Shape = PathShape | TextShape;

/** Units are points at the size the drawing was made for; y runs down, and later shapes lie on top. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export const tenth = (value: number) => Math.round(value * 10) / 10;

export function rectPath(x: number, y: number, width: number, height: number): string {
  const across = tenth(width);
  return `M${tenth(x)} ${tenth(y)}h${across}v${tenth(height)}h${-across}z`;
}

export function linePath(x1: number, y1: number, x2: number, y2: number): string {
  return `M${tenth(x1)} ${tenth(y1)}L${tenth(x2)} ${tenth(y2)}`;
}

/** A path's SVG attributes, in the spelling that react-native-svg takes. */
export function pathAttributes(shape: PathShape, inks: Inks) {
  return {
    d: shape.d,
    fill: shape.fill ? inks[shape.fill] : 'none',
    stroke: shape.stroke && inks[shape.stroke],
    strokeWidth: shape.strokeWidth,
    strokeDasharray: shape.dashed ? '2.5 2.5' : undefined,
    strokeLinejoin: 'round' as const,
    strokeLinecap: shape.dashed ? ('butt' as const) : ('round' as const),
  };
}

/** A label's SVG attributes, without its font. */
export function textAttributes(shape: TextShape, inks: Inks) {
  const x = tenth(shape.x);
  const y = tenth(shape.y);
  return {
    x,
    y,
    fill: inks[shape.ink],
    fontSize: shape.size,
    textAnchor: shape.anchor,
    transform: shape.turned ? `rotate(-90 ${x} ${y})` : undefined,
  };
}

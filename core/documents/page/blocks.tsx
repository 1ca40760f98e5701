/** @jsxImportSource preact */
// Text, pictures and page breaks, in the inline styles that web views and pdfmake set alike.
import type { ComponentChildren } from 'preact';

import { FAMILIES, PAPER, TYPE, type TypeStyle } from '../paper';

export type Align = 'left' | 'center' | 'right';

export const pt = (value: number | undefined) => (value ? `${value}pt` : undefined);

interface ParaProps {
  /** Text only; its line breaks are kept. */
  children: string | number | null | undefined;
  variant?: keyof typeof TYPE;
  tone?: keyof typeof PAPER;
  align?: Align;
  /** Space above, in points. Nothing has space below, since only web views collapse the two. */
  above?: number;
}

/** A paragraph, or nothing when there is no text. */
export function Para({ children, variant = 'body', tone = 'text', align, above }: ParaProps) {
  const text = String(children ?? '')
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .trim();
  if (!text) return null;
  const type: TypeStyle = TYPE[variant];
  return (
    <p
      style={{
        fontFamily: `${FAMILIES[type.family]},${type.family === 'display' ? 'serif' : 'sans-serif'}`,
        fontSize: pt(type.size),
        fontWeight: type.bold ? 'bold' : undefined,
        lineHeight: pt(type.leading),
        letterSpacing: type.capitals ? pt(0.6) : undefined,
        color: PAPER[tone],
        textAlign: align,
        marginTop: pt(above),
      }}
    >
      {type.capitals ? text.toUpperCase() : text}
    </p>
  );
}

interface BlockProps {
  children: ComponentChildren;
  above?: number;
  /** Moves to the next page whole rather than being split. */
  together?: boolean;
  /** Starts on a page of its own. */
  newPage?: boolean;
}

export function Block({ children, above, together, newPage }: BlockProps) {
  return (
    <div
      style={{
        marginTop: pt(above),
        breakInside: together ? 'avoid' : undefined,
        breakBefore: newPage ? 'page' : undefined,
      }}
    >
      {children}
    </div>
  );
}

interface PictureProps {
  /** A JPEG or PNG data URI. */
  src: string;
  width: number;
  height: number;
  /** Fills the box and is cropped to it; otherwise it is shown whole within the box. */
  cover?: boolean;
}

export function Picture({ src, width, height, cover }: PictureProps) {
  const box = cover
    ? { width: pt(width), height: pt(height), objectFit: 'cover' }
    : { maxWidth: pt(width), maxHeight: pt(height) };
  return <img src={src} alt="" style={box} />;
}

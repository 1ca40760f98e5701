// The paper that every document is set on: its size, colours and type, in points.
import type { Inks } from './drawing';

const MARGINS = { top: 48, right: 48, bottom: 60, left: 48 };

export const A4 = {
  width: 595,
  height: 842,
  margins: MARGINS,
  contentWidth: 595 - MARGINS.left - MARGINS.right,
  contentHeight: 842 - MARGINS.top - MARGINS.bottom,
};

export const PAPER = {
  sheet: '#FFFFFF',
  text: '#2A1F19',
  secondary: '#5C4033',
  muted: '#74655A',
  accent: '#A13E17',
  rule: '#DDD2C1',
  tint: '#F8F3EA',
};

export const PRINT_INKS: Inks = {
  outline: '#3A2518',
  label: PAPER.secondary,
  accent: PAPER.accent,
  guide: '#A08B76',
  front: '#FBF7EF',
  board: '#E8D5B7',
  shade: '#D4BC96',
  hollow: '#F1E8D8',
};

/** One word each, because the browser's converter rewrites family names that have more. */
export const FAMILIES = { display: 'Display', body: 'Body' };

export interface TypeStyle {
  family: keyof typeof FAMILIES;
  size: number;
  leading: number;
  bold?: boolean;
  /** Set in spaced capitals. */
  capitals?: boolean;
}

export const TYPE = {
  title: { family: 'display', size: 28, leading: 34, bold: true },
  heading: { family: 'display', size: 16, leading: 21, bold: true },
  subheading: { family: 'display', size: 12, leading: 16, bold: true },
  figure: { family: 'body', size: 17, leading: 22, bold: true },
  lead: { family: 'body', size: 11.5, leading: 16, bold: true },
  strong: { family: 'body', size: 10, leading: 14, bold: true },
  body: { family: 'body', size: 10, leading: 14 },
  small: { family: 'body', size: 9, leading: 12.5 },
  label: { family: 'body', size: 7.5, leading: 11, bold: true, capitals: true },
  footer: { family: 'body', size: 8, leading: 11 },
} satisfies Record<string, TypeStyle>;

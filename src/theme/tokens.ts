// Space, corners and type.
import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { badge: 4, control: 8, card: 12, sheet: 20, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;
export const CONTROL_HEIGHT = 48;
/** On a wide window, content keeps to a column this wide. */
export const COLUMN_WIDTH = 680;
export const PRESSED_SCALE = 0.96;

export const FONT = {
  title: 'PlayfairDisplay_700Bold',
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['lining-nums', 'tabular-nums'] };
}

export const TEXT = {
  display: face(FONT.title, 34, 42),
  title: face(FONT.title, 26, 33),
  heading: face(FONT.title, 21, 27),
  subheading: face(FONT.semibold, 18, 24),
  body: face(FONT.regular, 15, 24),
  strong: face(FONT.semibold, 15, 24),
  small: face(FONT.regular, 13, 20),
  label: face(FONT.semibold, 13, 20),
  caption: face(FONT.regular, 12, 17),
  eyebrow: { ...face(FONT.bold, 12, 17), textTransform: 'uppercase', letterSpacing: 0.6 },
  amount: face(FONT.bold, 18, 24),
  total: face(FONT.bold, 26, 31),
  button: face(FONT.bold, 16, 22),
  // Safari zooms the page in on an input whose text is smaller than 16.
  input: face(FONT.regular, 16, 22),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT;

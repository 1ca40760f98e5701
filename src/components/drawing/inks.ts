// The inks of a drawing on the screen, in each theme.
import { PALETTES, type Scheme } from '@/theme';
import type { Inks } from '@core/documents/drawing';
import { PRINT_INKS } from '@core/documents/paper';

const { dark, light } = PALETTES;

export const SCREEN_INKS: Record<Scheme, Inks> = {
  dark: {
    outline: '#E3D2BA',
    label: '#CDBFB0',
    accent: dark.coral,
    guide: '#A88B73',
    front: '#4B392C',
    board: '#6B5240',
    shade: '#35281F',
    hollow: '#211813',
  },
  light: { ...PRINT_INKS, guide: light.border, board: '#E2CAA2', shade: '#CDB084' },
};

// Makes the system's own pieces (keyboard, date picker, share sheet) follow the chosen theme.
import { Appearance } from 'react-native';

import type { Palette } from './palettes';

export function applyScheme(palette: Palette): void {
  Appearance.setColorScheme(palette.scheme);
}

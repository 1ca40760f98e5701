// Makes the browser's own pieces (scroll bars, date picker, focus ring) follow the chosen theme.
import type { Palette } from './palettes';

export function applyScheme(palette: Palette): void {
  const { style } = document.documentElement;
  style.colorScheme = palette.scheme;
  style.setProperty('--page', palette.page);
  style.setProperty('--focus', palette.text);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palette.page);
}

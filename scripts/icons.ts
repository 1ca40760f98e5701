// Draws the app icon, the splash image and the favicon into assets/. Run with `npx tsx scripts/icons.ts`.
import sharp from 'sharp';

import { PALETTES, TIMBER } from '../src/theme/palettes';

const { page, action } = PALETTES.dark;

/** A two-door cabinet under a dimension line, centred in a square of 100. */
const MARK = `
  <path d="M23 19h54M23 14.5v9M77 14.5v9" stroke="${action}" stroke-width="2.4" stroke-linecap="round"/>
  <path d="M30 74h6l-3 12h-3.5zM70 74h-6l3 12h3.5z" fill="${TIMBER.cherry}"/>
  <rect x="22" y="30" width="27" height="46" rx="2" fill="${TIMBER.oak}"/>
  <rect x="51" y="30" width="27" height="46" rx="2" fill="${TIMBER.birch}"/>
  <path d="M44 48v10M56 48v10" stroke="${page}" stroke-width="2.4" stroke-linecap="round"/>`;

const IMAGES = [
  { name: 'icon', pixels: 1024, scale: 0.92, opaque: true },
  // Android crops this to any shape that holds the middle 61%.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.62, opaque: false },
  { name: 'splash', pixels: 512, scale: 0.7, opaque: false },
  { name: 'favicon', pixels: 64, scale: 1.1, opaque: true },
];

for (const { name, pixels, scale, opaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    <g transform="scale(${scale}) translate(-50 -50)">${MARK}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  void (opaque ? image.flatten({ background: page }) : image).png().toFile(`assets/${name}.png`);
}

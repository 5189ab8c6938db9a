/** Renders the PNG files in assets/ from assets/medallion.svg. */

import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { THEMES } from '@/theme/tokens';

interface Artwork {
  fileName: string;
  width: number;
  height: number;
  /** The medallion's share of the height. */
  scale: number;
  background?: string;
  isMonochrome?: boolean;
}

const { cover, coverAccent } = THEMES.day.colors;
const ICON_SIZE = { width: 1024, height: 1024 };
/** Android may mask an adaptive icon down to the central 66 of its 108 dp. */
const ADAPTIVE_SCALE = 0.58;

const ARTWORKS: Artwork[] = [
  { fileName: 'medallion.png', width: 390, height: 600, scale: 1 },
  { fileName: 'splash.png', ...ICON_SIZE, scale: 1 },
  { fileName: 'icon.png', ...ICON_SIZE, scale: 0.86, background: cover },
  { fileName: 'adaptive-icon.png', ...ICON_SIZE, scale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', ...ICON_SIZE, scale: ADAPTIVE_SCALE, isMonochrome: true },
];

function createSvg({ width, height, scale, isMonochrome }: Artwork): string {
  const medallion = readFileSync('assets/medallion.svg', 'utf8').replace(
    '<svg ',
    `<svg y="${(height * (1 - scale)) / 2}" width="${width}" height="${height * scale}" `,
  );
  const content = isMonochrome ? convertToAlphaMask(medallion) : medallion;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

/** Android tints a monochrome icon by its alpha channel, so the green parts become transparent. */
function convertToAlphaMask(medallion: string): string {
  const mask = medallion.replaceAll(coverAccent, 'white').replaceAll(cover, 'black');
  return `<mask id="stencil">${mask}</mask><rect width="100%" height="100%" mask="url(#stencil)"/>`;
}

for (const artwork of ARTWORKS) {
  const image = new Resvg(createSvg(artwork), { background: artwork.background }).render();
  writeFileSync(`assets/${artwork.fileName}`, image.asPng());
}

import { crc32 } from 'node:zlib';
import { renderAsync } from '@resvg/resvg-js';
import { drawTitle, type LETTERINGS } from './lettering';
import { PALETTES } from './palettes';
import { SCENES } from './scenes';
import { COVER_HEIGHT, COVER_WIDTH, type Sampler } from './shapes';

export interface CoverArt {
  scene: keyof typeof SCENES;
  palette: keyof typeof PALETTES;
  lettering: keyof typeof LETTERINGS;
}

// The Park-Miller generator.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

const coversByTitle = new Map<string, Promise<Buffer>>();

/** Renders a PNG with the system's fonts, once per title and process. */
export function renderCover(title: string, art: CoverArt): Promise<Buffer> {
  const cover =
    coversByTitle.get(title) ??
    renderAsync(drawCover(title, art), { logLevel: 'off' }).then((image) => image.asPng());
  coversByTitle.set(title, cover);
  return cover;
}

/** Returns the SVG elements of a cover's landscape, without its title. */
export function drawScene(title: string, art: Pick<CoverArt, 'scene' | 'palette'>): string {
  const palette = PALETTES[art.palette];
  const { zenith, sky, horizon, light } = palette;
  return `
    ${defineGradient('sky', defineStop(0, zenith), defineStop(0.32, sky), defineStop(0.62, horizon))}
    ${defineGradient('sphere', defineStop(0, light), defineStop(0.55, horizon), defineStop(1, sky))}
    ${defineGradient('curtain', defineStop(0, horizon, 0), defineStop(0.9, horizon, 0.7), defineStop(1, light, 0.2))}
    <radialGradient id="glow">${defineStop(0.2, horizon, 0.7)}${defineStop(1, horizon, 0)}</radialGradient>
    <rect width="${COVER_WIDTH}" height="${COVER_HEIGHT}" fill="url(#sky)"/>
    ${SCENES[art.scene](palette, createSampler(title))}`;
}

function drawCover(title: string, art: CoverArt): string {
  const palette = PALETTES[art.palette];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_WIDTH}" height="${COVER_HEIGHT}">
    ${drawScene(title, art)}
    ${defineGradient('scrim', defineStop(0.6, palette.shadow, 0), defineStop(0.81, palette.shadow, 0.92))}
    <rect width="100%" height="100%" fill="url(#scrim)"/>
    ${drawTitle(title, art.lettering, palette)}
  </svg>`;
}

function defineGradient(id: string, ...stops: string[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function defineStop(offset: number, color: string, opacity = 1): string {
  return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
}

function createSampler(seedText: string): Sampler {
  let state = crc32(seedText);
  return (minimum, maximum) => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return minimum + (state / RANDOM_MODULUS) * (maximum - minimum);
  };
}

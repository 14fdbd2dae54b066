import { drawScene } from '../steam/covers/renderCover';
import { repeatShape } from '../steam/covers/shapes';
import type { SimulatedGame } from '../steam/simulatedGames';

const DEFAULT_ART = { scene: 'grid', palette: 'violet' } as const;
const TILE_COLORS = ['#c2503c', '#2f8fa3', '#8a3fc0', '#4c8a4a', '#3d6bb3'];

export function drawGame({ name, art }: SimulatedGame): string {
  // The view box is the 16:9 part of the cover's canvas that holds the horizon.
  return wrapSvg('0 80 300 168.75', drawScene(name, art ?? DEFAULT_ART));
}

export function drawSteamLibrary(): string {
  const tiles = TILE_COLORS.map((color, index) => drawRect(48 + index * 176, 120, 160, 240, color));
  return drawScreen(
    '#12171f',
    drawRect(48, 72, 190, 20, '#dfe5ee'),
    drawRect(43, 115, 170, 250, '#ffffff'),
    ...tiles,
    drawRect(48, 392, 250, 18, '#dfe5ee'),
    drawRect(48, 424, 150, 12, '#6d7888'),
  );
}

export function drawDesktop(): string {
  return drawScreen(
    'url(#wallpaper)',
    '<linearGradient id="wallpaper" y2="1"><stop stop-color="#27406f"/><stop offset="1" stop-color="#5f3f87"/></linearGradient>',
    drawRect(135, 50, 690, 60, '#3a3f4a'),
    drawRect(135, 82, 690, 356, '#edeff5'),
    drawRect(330, 150, 150, 18, '#555a64'),
    repeatShape(2, (index) => drawRect(330, 190 + index * 56, 300, 38, '#d3d8e3')),
    drawRect(330, 302, 300, 38, '#3b73dd'),
    '<rect y="500" width="960" height="40" fill="#1d2026"/>',
    ...TILE_COLORS.map((color, index) => drawRect(14 + index * 38, 507, 26, 26, color)),
  );
}

export function drawScreen(background: string, ...shapes: string[]): string {
  return wrapSvg(
    '0 0 960 540',
    `<rect width="960" height="540" fill="${background}"/>${shapes.join('')}`,
  );
}

function drawRect(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="6" fill="${fill}"/>`;
}

function wrapSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="576" viewBox="${viewBox}">${content}</svg>`;
}

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.join(__dirname, '../mobile/assets');
const ICON_WIDTH_PX = 1024;
// A launcher shows the central two thirds of an adaptive icon, so the 96-unit icon gets a margin.
const ADAPTIVE_VIEW_BOX = 'viewBox="-24 -24 144 144"';

const iconSvg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
const svgByFileName = {
  'icon.png': iconSvg,
  'splash-icon.png': iconSvg.replace('<rect ', '<rect rx="22" '),
  'adaptive-icon-background.png': iconSvg.replace(/<path .*?\/>/, ''),
  'adaptive-icon-foreground.png': iconSvg
    .replace(/<rect .*?\/>/, '')
    .replace(/viewBox=".*?"/, ADAPTIVE_VIEW_BOX),
};

for (const [fileName, svg] of Object.entries(svgByFileName)) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: ICON_WIDTH_PX } }).render();
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), image.asPng());
}

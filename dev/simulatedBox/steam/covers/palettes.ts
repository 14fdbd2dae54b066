export interface Palette {
  zenith: string;
  sky: string;
  horizon: string;
  light: string;
  shadow: string;
}

function createPalette(
  zenith: string,
  sky: string,
  horizon: string,
  light: string,
  shadow: string,
): Palette {
  return { zenith, sky, horizon, light, shadow };
}

export const PALETTES = {
  arctic: createPalette('#050b24', '#14356b', '#4fe3c1', '#eafcff', '#040a1c'),
  crimson: createPalette('#14040a', '#7a1020', '#ff5a3c', '#ffe0c2', '#12030a'),
  dusk: createPalette('#1f1a52', '#8a4a94', '#ffa477', '#fff0cf', '#181038'),
  ember: createPalette('#4a1038', '#d4454a', '#ffb45e', '#fff3d6', '#2a0a24'),
  gold: createPalette('#12262e', '#3f6d66', '#f5c35c', '#fff6d8', '#0b181f'),
  ice: createPalette('#2b57a8', '#76aaea', '#e2f0ff', '#ffffff', '#12264f'),
  lagoon: createPalette('#072b55', '#1280a8', '#8ff0de', '#f4fff8', '#04203c'),
  moss: createPalette('#0c3b32', '#3c8f5c', '#d9ec8a', '#fdffe0', '#06211c'),
  neon: createPalette('#0d0730', '#55188f', '#ff4fa3', '#ffe66b', '#0b0524'),
  rose: createPalette('#5b3a86', '#e77ea6', '#ffd6b8', '#fffaf0', '#301a45'),
  sand: createPalette('#9c3d1c', '#e8893a', '#ffdc8f', '#fffbe8', '#40170d'),
  violet: createPalette('#0c0826', '#402c94', '#b79bff', '#f6efff', '#0a061f'),
};

import type { LETTERINGS } from './lettering';
import type { PALETTES } from './palettes';
import type { SCENES } from './scenes';

export interface CoverArt {
  scene: keyof typeof SCENES;
  palette: keyof typeof PALETTES;
  lettering: keyof typeof LETTERINGS;
}

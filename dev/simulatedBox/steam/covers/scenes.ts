import {
  drawAurora,
  drawBalloons,
  drawDunes,
  drawForest,
  drawMountains,
  drawSea,
} from './natureScenes';
import { drawCity, drawGrid, drawPlanet, drawPortal } from './structureScenes';

export const SCENES = {
  aurora: drawAurora,
  balloons: drawBalloons,
  city: drawCity,
  dunes: drawDunes,
  forest: drawForest,
  grid: drawGrid,
  mountains: drawMountains,
  planet: drawPlanet,
  portal: drawPortal,
  sea: drawSea,
};

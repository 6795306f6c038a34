import { drawShapes } from './artwork/drawShapes';
import { buildAurora, buildBeach, buildCity, buildSpace } from './artwork/landscapes';
import {
  buildBalloons,
  buildGoldLights,
  buildNeonGrid,
  buildRedCarpet,
} from './artwork/partyScenes';
import { getCoverRect } from './images';

const SCENE_SIZE = { width: 1600, height: 1200 };

export const BACKGROUNDS = [
  { id: 'beach', buildShapes: buildBeach },
  { id: 'city', buildShapes: buildCity },
  { id: 'goldLights', buildShapes: buildGoldLights },
  { id: 'space', buildShapes: buildSpace },
  { id: 'balloons', buildShapes: buildBalloons },
  { id: 'redCarpet', buildShapes: buildRedCarpet },
  { id: 'aurora', buildShapes: buildAurora },
  { id: 'neonGrid', buildShapes: buildNeonGrid },
];

/** Fills `size` with the centre of a built-in background. */
export const drawBackground = (canvas, { buildShapes }, size) => {
  const { x, y, width } = getCoverRect(SCENE_SIZE, size);
  drawShapes(canvas, buildShapes, { x, y, scale: width / SCENE_SIZE.width });
};

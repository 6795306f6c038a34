import { drawShapes } from './artwork/drawShapes';
import { buildAurora, buildBeach, buildCity, buildSpace } from './artwork/landscapes';
import {
  buildBalloons,
  buildGoldLights,
  buildNeonGrid,
  buildRedCarpet,
} from './artwork/partyScenes';
import { createImage, drawCover, getCoverRect } from './images';

const SCENE_SIZE = { width: 1600, height: 1200 };
const MAX_THUMBNAIL_WIDTH = 256;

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

const drawScene = (canvas, { buildShapes }, size) => {
  const { x, y, width } = getCoverRect(SCENE_SIZE, size);
  drawShapes(canvas, buildShapes, { x, y, scale: width / SCENE_SIZE.width });
};

// The live view fills this cache, so later frames and the saved photo only draw one image.
let lastRaster = null;

const getRaster = (background) => {
  if (lastRaster?.background !== background) {
    const image = createImage(SCENE_SIZE, (canvas) => drawScene(canvas, background, SCENE_SIZE));
    lastRaster?.image.dispose();
    lastRaster = { background, image };
  }
  return lastRaster.image;
};

/** Fills `size` with the centre of a built-in background. */
export const drawBackground = (canvas, background, size) =>
  size.width <= MAX_THUMBNAIL_WIDTH
    ? drawScene(canvas, background, size)
    : drawCover(canvas, getRaster(background), size);

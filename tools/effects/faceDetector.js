import { Skia } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { buildInputTensor, decodeDetections, groupDetections, INPUT_EDGE } from './faceModel';
import { getFacePose } from './facePose';
import { drawImage, getBounds, renderPixels } from './images';

const MODEL_ASSET = require('../../assets/models/face_detection_full_range.tflite');

const MAX_FACE_COUNT = 6;
const MAX_CANDIDATE_COUNT = 10;
const MIN_CANDIDATE_SCORE = 0.25;
const MIN_FACE_SCORE = 0.5;
const TILE_FRACTION = 0.6;
const CLOSE_UP_FACTOR = 3.5;

// A region is the square of the photo that the model sees: `{center, size, angle}`.
const getWholeRegion = ({ width, height }) => ({
  center: { x: width / 2, y: height / 2 },
  size: Math.max(width, height),
  angle: 0,
});

const listTileRegions = ({ width, height }) => {
  const size = Math.max(width, height) * TILE_FRACTION;
  const listCenters = (edge) => uniq([Math.min(size, edge) / 2, edge - Math.min(size, edge) / 2]);
  return listCenters(width).flatMap((x) =>
    listCenters(height).map((y) => ({ center: { x, y }, size, angle: 0 })),
  );
};

const renderRegion = (photo, { center, size, angle }) =>
  renderPixels({ width: INPUT_EDGE, height: INPUT_EDGE }, (canvas) => {
    canvas.clear(Skia.Color('black'));
    canvas.translate(INPUT_EDGE / 2, INPUT_EDGE / 2);
    canvas.scale(INPUT_EDGE / size, INPUT_EDGE / size);
    canvas.rotate(-angle, 0, 0);
    canvas.translate(-center.x, -center.y);
    drawImage(canvas, photo, { target: getBounds(photo) });
  });

const mapToPhoto = (detection, { center, size, angle }) => {
  const scale = size / INPUT_EDGE;
  const radians = (angle * Math.PI) / 180;
  const mapPoint = (point) => {
    const [x, y] = [point.x, point.y].map((value) => (value - INPUT_EDGE / 2) * scale);
    return {
      x: center.x + x * Math.cos(radians) - y * Math.sin(radians),
      y: center.y + x * Math.sin(radians) + y * Math.cos(radians),
    };
  };
  return {
    score: detection.score,
    size: detection.size * scale,
    center: mapPoint(detection.center),
    keypoints: detection.keypoints.map(mapPoint),
  };
};

const removeDuplicates = (detections) => groupDetections(detections).map(([best]) => best);

// The largest faces are the nearest. They come last, so that their artwork is drawn on top.
const selectFaces = (detections) =>
  removeDuplicates(detections)
    .filter(({ score }) => score >= MIN_FACE_SCORE)
    .sort((first, second) => first.size - second.size)
    .slice(-MAX_FACE_COUNT)
    .map(getFacePose);

/** Each method resolves to the poses of up to six faces, in the photo's pixels. */
export const getFaceDetector = memoize((modelRuntime) => {
  // The interpreter has one set of input and output buffers, so runs must not overlap.
  const mutex = new Mutex();
  let model = null;

  const detectInRegion = (photo, region) =>
    mutex.runExclusive(async () => {
      model ??= await modelRuntime.loadModel(MODEL_ASSET);
      const outputs = await model.run(buildInputTensor(renderRegion(photo, region)));
      return decodeDetections(outputs, MIN_CANDIDATE_SCORE).map((item) => mapToPhoto(item, region));
    });

  const refineDetection = async (photo, candidate) => {
    const detections = await detectInRegion(photo, {
      center: candidate.center,
      size: candidate.size * CLOSE_UP_FACTOR,
      angle: getFacePose(candidate).angle,
    });
    const closeUp = groupDetections([candidate, ...detections])
      .find((group) => group.includes(candidate))
      .find((detection) => detection !== candidate);
    return closeUp ? { ...closeUp, score: Math.max(closeUp.score, candidate.score) } : candidate;
  };

  return {
    /** One model run, which is fast enough for a live frame. */
    detectQuickly: async (photo) =>
      selectFaces(await detectInRegion(photo, getWholeRegion(getBounds(photo)))),

    /** Also searches tiles for small faces, then measures each face in an upright close-up. */
    detectPrecisely: async (photo) => {
      const regions = [getWholeRegion(getBounds(photo)), ...listTileRegions(getBounds(photo))];
      const detections = await Promise.all(regions.map((region) => detectInRegion(photo, region)));
      const candidates = removeDuplicates(detections.flat()).slice(0, MAX_CANDIDATE_COUNT);
      return selectFaces(await Promise.all(candidates.map((item) => refineDetection(photo, item))));
    },
  };
});

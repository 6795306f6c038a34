import sumBy from 'lodash/sumBy';

// The tensor layout of MediaPipe's full-range BlazeFace model.
export const INPUT_EDGE = 192;
const GRID_EDGE = 48;
const VALUES_PER_ANCHOR = 16;
const KEYPOINT_OFFSETS = [4, 6, 8, 10, 12, 14];

/** Converts RGBA bytes to RGB floats from -1 to 1. */
export const buildInputTensor = (pixels) => {
  const tensor = new Float32Array(INPUT_EDGE * INPUT_EDGE * 3);
  for (let source = 0, target = 0; target < tensor.length; source += 4, target += 3) {
    tensor[target] = pixels[source] / 127.5 - 1;
    tensor[target + 1] = pixels[source + 1] / 127.5 - 1;
    tensor[target + 2] = pixels[source + 2] / 127.5 - 1;
  }
  return tensor;
};

export const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns one list for each face, with its highest score first. */
export const groupDetections = (detections) => {
  const groups = [];
  for (const detection of [...detections].sort((first, second) => second.score - first.score)) {
    const group = groups.find(
      ([best]) => getDistance(best.center, detection.center) < best.size / 2,
    );
    if (group) {
      group.push(detection);
    } else {
      groups.push([detection]);
    }
  }
  return groups;
};

const averageDetections = (group) => {
  const getMean = (getValue) =>
    sumBy(group, (item) => getValue(item) * item.score) / sumBy(group, 'score');
  const getMeanPoint = (getPoint) => ({
    x: getMean((item) => getPoint(item).x),
    y: getMean((item) => getPoint(item).y),
  });
  return {
    score: group[0].score,
    size: getMean(({ size }) => size),
    center: getMeanPoint(({ center }) => center),
    keypoints: KEYPOINT_OFFSETS.map((_, index) => getMeanPoint((item) => item.keypoints[index])),
  };
};

/**
 * Returns `{score, size, center, keypoints}` for each face, in input pixels. The keypoints are
 * both eyes, the nose, the mouth and both ears, each pair from the image's left to its right.
 */
export const decodeDetections = (outputs, minScore) => {
  const [logits, regressors] = [...outputs].sort((first, second) => first.length - second.length);
  const minLogit = Math.log(minScore / (1 - minScore));
  const stride = INPUT_EDGE / GRID_EDGE;
  const detections = [];
  logits.forEach((logit, anchorIndex) => {
    if (logit >= minLogit) {
      const values = regressors.subarray(anchorIndex * VALUES_PER_ANCHOR);
      const readPoint = (offset) => ({
        x: ((anchorIndex % GRID_EDGE) + 0.5) * stride + values[offset],
        y: (Math.floor(anchorIndex / GRID_EDGE) + 0.5) * stride + values[offset + 1],
      });
      detections.push({
        score: 1 / (1 + Math.exp(-logit)),
        size: values[2],
        center: readPoint(0),
        keypoints: KEYPOINT_OFFSETS.map(readPoint),
      });
    }
  });
  return groupDetections(detections).map(averageDetections);
};

import mapValues from 'lodash/mapValues';
import minBy from 'lodash/minBy';
import { getDistance } from './faceModel';

// Face artwork is drawn in units where these are the distances on a face that looks ahead.
const EYE_DISTANCE = 100;
const EYES_TO_MOUTH_DISTANCE = 112;

// In artwork units: a face that moves this far between two detections is followed with no lag.
const FULL_RESPONSE_DISTANCE = 30;
const MIN_RESPONSE = 0.35;

const interpolate = (from, to, fraction) => from + (to - from) * fraction;

const interpolatePoint = (from, to, fraction = 0.5) => ({
  x: interpolate(from.x, to.x, fraction),
  y: interpolate(from.y, to.y, fraction),
});

/**
 * Returns `{anchors, scale, angle}`: the points that artwork attaches to, the pixels in one
 * artwork unit, and the clockwise tilt in degrees.
 */
export const getFacePose = ({ keypoints: [leftEye, rightEye, nose, mouth, leftEar, rightEar] }) => {
  const eyes = interpolatePoint(leftEye, rightEye);
  const ears = interpolatePoint(leftEar, rightEar);
  const radians = Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x);
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  // When the head turns, its crown stays nearer the middle of the ears than of the eyes.
  const headShift = 0.6 * ((ears.x - eyes.x) * cosine + (ears.y - eyes.y) * sine);
  const head = { x: eyes.x + headShift * cosine, y: eyes.y + headShift * sine };
  return {
    anchors: { eyes, nose, mouth, head },
    // Turning shortens the first distance and nodding the second.
    scale: Math.max(
      getDistance(leftEye, rightEye) / EYE_DISTANCE,
      getDistance(eyes, mouth) / EYES_TO_MOUTH_DISTANCE,
    ),
    angle: (radians * 180) / Math.PI,
  };
};

/** Blends each face with its previous pose, which removes the model's jitter from a live view. */
export const smoothFaces = (previousFaces, faces) =>
  faces.map((face) => {
    const getMovement = ({ anchors }) => getDistance(anchors.eyes, face.anchors.eyes) / face.scale;
    const previous = minBy(previousFaces, getMovement) ?? face;
    const response = Math.min(1, MIN_RESPONSE + getMovement(previous) / FULL_RESPONSE_DISTANCE);
    return {
      anchors: mapValues(face.anchors, (point, name) =>
        interpolatePoint(previous.anchors[name], point, response),
      ),
      scale: interpolate(previous.scale, face.scale, response),
      angle: interpolate(previous.angle, face.angle, response),
    };
  });

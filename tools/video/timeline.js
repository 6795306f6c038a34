// Scales speed ramps to a recording, by the same rules as the server's timeline.py.

// A recording can end a few frames before its nominal duration; that must not cost a whole beat.
const OVERRUN_TOLERANCE_S = 0.1;
// Quarter speed would stutter at lower frame rates, so they stop at half speed.
const MIN_QUARTER_SPEED_FRAME_RATE = 100;
const DEFAULT_RAMP = { speed: 1, holdS: 0.5, hasFlash: false, startZoom: 1, endZoom: 1 };

const roundToBeats = (durationS, maxDurationS, beatS) =>
  beatS
    ? Math.max(1, Math.floor(Math.min(durationS / beatS + 0.5, maxDurationS / beatS))) * beatS
    : durationS;

const scaleRamp = (ramp, startS, { recordingS, beatS }) => {
  if (ramp.start === ramp.end) {
    return { sourceStartS: startS, rate: 0, durationS: roundToBeats(ramp.holdS, Infinity, beatS) };
  }
  const direction = Math.sign(ramp.end - ramp.start);
  const rate = direction * ramp.speed;
  const availableS = direction > 0 ? recordingS - startS : startS;
  const durationS = roundToBeats(
    (ramp.end * recordingS - startS) / rate,
    (availableS + OVERRUN_TOLERANCE_S) / ramp.speed,
    beatS,
  );
  // If even one beat needs more footage than remains, the segment starts earlier.
  const overrunS = durationS * ramp.speed - availableS;
  const sourceStartS = overrunS > OVERRUN_TOLERANCE_S ? startS - direction * overrunS : startS;
  return { sourceStartS, rate, durationS };
};

/**
 * Returns `{ramp, rate, durationS, outputEndS, sourceStartS, sourceEndS}` for each ramp. `rate` is
 * negative in reverse and zero in a freeze. Given a tempo, a segment lasts whole beats.
 */
export const buildTimeline = ({ speedRamps, recordingS, frameRate, beatsPerMinute }) => {
  const beatS = beatsPerMinute ? 60 / beatsPerMinute : null;
  const minSpeed = frameRate >= MIN_QUARTER_SPEED_FRAME_RATE ? 0.25 : 0.5;
  const segments = [];
  for (const fields of speedRamps) {
    const ramp = { ...DEFAULT_RAMP, ...fields };
    ramp.speed = Math.max(ramp.speed, minSpeed);
    const previous = segments.at(-1);
    const startS =
      previous?.ramp.end === ramp.start ? previous.sourceEndS : ramp.start * recordingS;
    const { sourceStartS, rate, durationS } = scaleRamp(ramp, startS, { recordingS, beatS });
    segments.push({
      ramp,
      rate,
      durationS,
      outputEndS: (previous?.outputEndS ?? 0) + durationS,
      sourceStartS,
      sourceEndS: sourceStartS + rate * durationS,
    });
  }
  return segments;
};

export const getTimelineDuration = (timeline) => timeline.at(-1).outputEndS;

import meanBy from 'lodash/meanBy';

// About 3 turns a minute; 360 arms run at 10 to 40.
const MIN_RADIANS_PER_SECOND = 0.3;
const SAMPLE_COUNT = 3;

const isFastEnough = ({ x, y, z }) => Math.hypot(x, y, z) >= MIN_RADIANS_PER_SECOND;

// Guests who step on rock the arm both ways, so its rotation averages out; a turn does not.
const isSteadyTurn = (samples) =>
  samples.every(isFastEnough) &&
  isFastEnough({ x: meanBy(samples, 'x'), y: meanBy(samples, 'y'), z: meanBy(samples, 'z') });

/**
 * Calls `onTurn()` each time the arm begins to turn, about any axis. With `mustStartAtRest`, a
 * turn that is already under way is ignored. Returns a function that stops watching.
 */
export const watchArm = (motionSensor, { mustStartAtRest, onTurn }) => {
  let samples = [];
  let wasTurning = mustStartAtRest;
  return motionSensor.subscribeToRotation((sample) => {
    samples = [...samples, sample].slice(-SAMPLE_COUNT);
    if (samples.length < SAMPLE_COUNT) {
      return;
    }
    const isTurning = isSteadyTurn(samples);
    if (isTurning && !wasTurning) {
      onTurn();
    }
    wasTurning = isTurning;
  });
};

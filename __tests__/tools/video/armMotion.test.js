import { createMotionSensor } from '../../../test/fakes/motionSensor';
import { watchArm } from '../../../tools/video/armMotion';

const countTurns = (speeds, { mustStartAtRest = true } = {}) => {
  const motionSensor = createMotionSensor();
  const onTurn = jest.fn();
  watchArm(motionSensor, { mustStartAtRest, onTurn });
  motionSensor.emitRotations(speeds);
  return onTurn.mock.calls.length;
};

test('an arm that starts to turn is reported once', () => {
  expect(countTurns([0, 0, 0, 0.4, 0.8, 1.2, 1.5, 1.5])).toBe(1);
});

test('an arm that turns the other way is reported', () => {
  expect(countTurns([0, 0, 0, -1, -1, -1])).toBe(1);
});

test('an arm that rocks as guests step on is not reported', () => {
  expect(countTurns([0, 0, 0, 0.6, -0.7, 0.5, -0.4, 0])).toBe(0);
});

test('a single knock is not reported', () => {
  expect(countTurns([0, 0, 0, 3, 0, 0])).toBe(0);
});

test('the turn that is left over from the last recording is not reported', () => {
  expect(countTurns([1.5, 1.5, 1.5, 1.5])).toBe(0);
});

test('a turn that is under way is reported when rest is not required', () => {
  expect(countTurns([1.5, 1.5, 1.5], { mustStartAtRest: false })).toBe(1);
});

import { boothReducer, INITIAL_BOOTH_STATE } from '../../../tools/booth/boothReducer';

const SECOND = { type: 'secondElapsed' };
const RESULT = { type: 'resultCreated', draft: { id: 'first' }, result: { uri: 'result' } };

const applyActions = (state, ...actions) => actions.flat().reduce(boothReducer, state);
const listSeconds = (count) => Array(count).fill(SECOND);
const buildShot = (uri) => ({ type: 'shotTaken', shot: { uri } });
const buildToggle = (shotIndex) => ({ type: 'shotToggled', shotIndex, maxCount: 2 });
const listShotUris = ({ shots }) => shots.map(({ uri }) => uri);

const selectMode = ({ countdownSeconds = [3], ...plan } = {}) =>
  boothReducer(INITIAL_BOOTH_STATE, {
    type: 'modeSelected',
    draft: { id: 'first' },
    plan: { countdownSeconds, shotCount: countdownSeconds.length, hasReview: true, ...plan },
  });

const reachProcessing = (plan) => applyActions(selectMode(plan), listSeconds(3), buildShot('a'));
const reachReview = () => applyActions(reachProcessing(), RESULT);
const reachSelecting = () =>
  applyActions(
    selectMode({ countdownSeconds: [0, 0, 0, 0], hasSelection: true }),
    ['a', 'b', 'c', 'd'].map(buildShot),
  );

describe('countdown', () => {
  test('selecting a mode starts its countdown', () => {
    expect(selectMode()).toMatchObject({ step: 'countdown', secondsLeft: 3 });
  });

  test.each([
    [2, 'countdown'],
    [3, 'capturing'],
  ])('after %i of 3 seconds the step is %s', (count, expectedStep) => {
    expect(applyActions(selectMode(), listSeconds(count)).step).toBe(expectedStep);
  });

  test('each shot has its own countdown', () => {
    const state = applyActions(selectMode({ countdownSeconds: [1, 5] }), SECOND, buildShot('a'));

    expect(state).toMatchObject({ step: 'countdown', secondsLeft: 5, shotIndex: 1 });
  });

  test('a countdown of zero fires the shutter at once', () => {
    expect(selectMode({ countdownSeconds: [0] }).step).toBe('capturing');
  });

  test('a touch does not restart it', () => {
    expect(applyActions(selectMode(), SECOND, { type: 'guestInteracted' }).secondsLeft).toBe(2);
  });

  test('an earlier guest’s late shot is ignored', () => {
    const state = applyActions(selectMode({ countdownSeconds: [0] }), {
      ...buildShot('late'),
      draftId: 'earlier',
    });

    expect(state.shots).toEqual([]);
  });

  test('a prepared photo is stored with its shot', () => {
    const state = applyActions(selectMode({ countdownSeconds: [0, 3] }), buildShot('a'), {
      type: 'photoPrepared',
      shotUri: 'a',
      photoUri: 'masked',
    });

    expect(state.shots).toEqual([{ uri: 'a', photoUri: 'masked' }]);
  });
});

describe('setup', () => {
  test('a mode with a setup step waits for the guest', () => {
    expect(applyActions(selectMode({ hasSetup: true }), listSeconds(10)).step).toBe('setup');
  });

  test('a retake returns to it with the same choice', () => {
    const state = applyActions(
      selectMode({ hasSetup: true, countdownSeconds: [0] }),
      { type: 'optionsChanged', options: { choiceId: 'crown' } },
      { type: 'setupFinished' },
      buildShot('a'),
      RESULT,
      { type: 'retakeRequested', draft: { id: 'second' } },
    );

    expect(state).toMatchObject({ step: 'setup', options: { choiceId: 'crown' } });
  });
});

describe('selection', () => {
  test('picked shots come first, in the order they were picked', () => {
    const state = applyActions(reachSelecting(), [3, 1].map(buildToggle), {
      type: 'selectionFinished',
    });

    expect(listShotUris(state)).toEqual(['d', 'b', 'a', 'c']);
  });

  test('picking a shot again removes it', () => {
    expect(applyActions(reachSelecting(), [3, 1, 3].map(buildToggle)).selectedIndexes).toEqual([1]);
  });

  test('one pick too many replaces the last', () => {
    const state = applyActions(reachSelecting(), [3, 1, 0].map(buildToggle));

    expect(state.selectedIndexes).toEqual([3, 0]);
  });

  test('retaking one shot keeps the others', () => {
    const state = applyActions(
      reachSelecting(),
      { type: 'shotRetakeRequested', shotIndex: 1 },
      buildShot('e'),
    );

    expect([state.step, listShotUris(state)]).toEqual(['selecting', ['a', 'e', 'c', 'd']]);
  });

  test('a guest who leaves gets a result from the picks so far', () => {
    const state = applyActions(reachSelecting(), buildToggle(2), listSeconds(45));

    expect([state.step, listShotUris(state)]).toEqual(['processing', ['c', 'a', 'b', 'd']]);
  });
});

describe('processing', () => {
  test('it cannot be cancelled', () => {
    expect(applyActions(reachProcessing(), { type: 'sessionEnded' }).step).toBe('processing');
  });

  test('a failure leads to the problem step', () => {
    expect(applyActions(reachProcessing(), { type: 'captureFailed' }).step).toBe('problem');
  });

  test('a mode with no review returns to attract', () => {
    expect(applyActions(reachProcessing({ hasReview: false }), RESULT).step).toBe('attract');
  });
});

describe('review', () => {
  test('30 idle seconds leave nothing of the guest behind', () => {
    expect(applyActions(reachReview(), listSeconds(30))).toEqual(INITIAL_BOOTH_STATE);
  });

  test('a touch restarts the idle timeout', () => {
    const state = applyActions(reachReview(), listSeconds(29), { type: 'guestInteracted' });

    expect(state).toMatchObject({ step: 'review', secondsLeft: 30 });
  });

  test('a retake starts a new draft with no shots', () => {
    const state = applyActions(reachReview(), { type: 'retakeRequested', draft: { id: 'second' } });

    expect(state).toMatchObject({ step: 'countdown', draft: { id: 'second' }, shots: [] });
  });

  test('closing Share returns to the same result', () => {
    const state = applyActions(reachReview(), { type: 'shareOpened' }, { type: 'shareClosed' });

    expect(state).toMatchObject({ step: 'review', result: { uri: 'result' } });
  });

  test('a late shot is ignored', () => {
    expect(listShotUris(applyActions(reachReview(), buildShot('late')))).toEqual(['a']);
  });
});

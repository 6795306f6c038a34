/*
 * attract → [setup] → countdown ⇄ capturing → [selecting] → processing → review ⇄ share
 * → [survey] → attract. Steps in brackets depend on the mode or the event.
 */

// A step that waits for the guest returns to attract after this many seconds with no touch.
const IDLE_TIMEOUTS = { setup: 45, selecting: 45, review: 30, share: 60, survey: 45, problem: 10 };

export const INITIAL_BOOTH_STATE = {
  step: 'attract',
  // Until the shutter in the countdown step, otherwise until the idle timeout.
  secondsLeft: null,
  // `{modeId, sessionId, shotCount, countdownSeconds, hasSetup, hasSelection, hasReview}`
  plan: null,
  // What the guest chose in the mode's setup step.
  options: {},
  draft: null,
  shots: [],
  shotIndex: 0,
  progress: null,
  result: null,
};

const enterStep = (state, step) => ({ ...state, step, secondsLeft: IDLE_TIMEOUTS[step] ?? null });

// `plan.countdownSeconds` has an entry for each shot; zero fires the shutter at once.
const startShot = (state, shotIndex) => {
  const secondsLeft = state.plan.countdownSeconds[shotIndex];
  return secondsLeft > 0
    ? { ...state, step: 'countdown', shotIndex, secondsLeft }
    : enterStep({ ...state, shotIndex }, 'capturing');
};

const startCapture = ({ plan, draft, options = {} }) => {
  const state = { ...INITIAL_BOOTH_STATE, plan, draft, options };
  return plan.hasSetup ? enterStep(state, 'setup') : startShot(state, 0);
};

const storeShot = (previousState, shot) => {
  const shots = Object.assign([...previousState.shots], { [previousState.shotIndex]: shot });
  const state = { ...previousState, shots };
  if (shots.length < state.plan.shotCount) {
    return startShot(state, shots.length);
  }
  return enterStep(state, state.plan.hasSelection ? 'selecting' : 'processing');
};

const advanceClock = (state) => {
  if (state.secondsLeft > 1) {
    return { ...state, secondsLeft: state.secondsLeft - 1 };
  }
  if (state.step === 'countdown') {
    return enterStep(state, 'capturing');
  }
  // A guest who leaves without choosing still gets a result, from the first shots.
  return state.step === 'selecting' ? enterStep(state, 'processing') : INITIAL_BOOTH_STATE;
};

const IDLE_STEPS = Object.keys(IDLE_TIMEOUTS);

// Action type to the steps that accept it and its effect. Any other step ignores the action.
const TRANSITIONS = {
  modeSelected: [['attract'], (state, action) => startCapture(action)],
  optionsChanged: [['setup'], (state, { options }) => ({ ...state, options })],
  setupFinished: [['setup'], (state) => startShot(state, 0)],
  secondElapsed: [['countdown', ...IDLE_STEPS], advanceClock],
  guestInteracted: [IDLE_STEPS, (state) => enterStep(state, state.step)],
  shotTaken: [['capturing'], (state, { shot }) => storeShot(state, shot)],
  shotRetakeRequested: [['selecting'], (state, { shotIndex }) => startShot(state, shotIndex)],
  shotsSelected: [
    ['selecting'],
    (state, { shots }) => enterStep({ ...state, shots }, 'processing'),
  ],
  progressReported: [['processing'], (state, { progress }) => ({ ...state, progress })],
  resultCreated: [
    ['processing'],
    (state, { draft, result }) =>
      state.plan.hasReview ? enterStep({ ...state, draft, result }, 'review') : INITIAL_BOOTH_STATE,
  ],
  captureFailed: [['capturing', 'processing'], (state) => enterStep(state, 'problem')],
  retakeRequested: [['review', 'problem'], (state, { draft }) => startCapture({ ...state, draft })],
  shareOpened: [['review'], (state) => enterStep(state, 'share')],
  shareClosed: [['share'], (state) => enterStep(state, 'review')],
  surveyOpened: [['review', 'share'], (state) => enterStep(state, 'survey')],
  sessionEnded: [['countdown', ...IDLE_STEPS], () => INITIAL_BOOTH_STATE],
};

export const boothReducer = (state, action) => {
  const [acceptingSteps, applyAction] = TRANSITIONS[action.type];
  return acceptingSteps.includes(state.step) ? applyAction(state, action) : state;
};

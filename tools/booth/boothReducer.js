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
  // Indexes into `shots`, in the order that the guest picked them.
  selectedIndexes: [],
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

const storePreparedPhoto = (state, { shotUri, photoUri }) => ({
  ...state,
  shots: state.shots.map((shot) => (shot.uri === shotUri ? { ...shot, photoUri } : shot)),
});

// With `maxCount` shots selected, another one takes the last position.
const toggleShot = (state, { shotIndex, maxCount }) => ({
  ...state,
  selectedIndexes: state.selectedIndexes.includes(shotIndex)
    ? state.selectedIndexes.filter((index) => index !== shotIndex)
    : [...state.selectedIndexes.slice(0, maxCount - 1), shotIndex],
});

// Moves the selected shots to the front, where they fill the design's slots.
const finishSelection = (state) => {
  const indexes = new Set([...state.selectedIndexes, ...state.shots.keys()]);
  const shots = [...indexes].map((index) => state.shots[index]);
  return enterStep({ ...state, shots }, 'processing');
};

const advanceClock = (state) => {
  if (state.secondsLeft > 1) {
    return { ...state, secondsLeft: state.secondsLeft - 1 };
  }
  if (state.step === 'countdown') {
    return enterStep(state, 'capturing');
  }
  // A guest who leaves without finishing their selection still gets a result.
  return state.step === 'selecting' ? finishSelection(state) : INITIAL_BOOTH_STATE;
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
  photoPrepared: [['countdown', 'capturing'], storePreparedPhoto],
  shotToggled: [['selecting'], toggleShot],
  selectionFinished: [['selecting'], finishSelection],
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
  // A task that timed out can finish during the next guest's visit, so it names its draft.
  const isStale = 'draftId' in action && action.draftId !== state.draft?.id;
  return acceptingSteps.includes(state.step) && !isStale ? applyAction(state, action) : state;
};

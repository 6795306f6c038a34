import noop from 'lodash/noop';
import { useCallback, useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { boothReducer, INITIAL_BOOTH_STATE } from '../../tools/booth/boothReducer';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRenderDesign } from '../../tools/contexts/RendererContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../../tools/screenSize';
import { useGuest } from '../Guest/GuestContext';
import { BOOTH_MODES } from './modes';
import { useCaptureStorage } from './useCaptureStorage';
import { usePreparedPhotos } from './usePreparedPhotos';

/** Runs the booth's reducer, and the timer, camera and storage work of each step. */
export const useBoothSession = () => {
  const { event, design, singlePhotoDesign, translate } = useGuest();
  const { showToast } = useFeedback();
  const [state, dispatch] = useReducer(boothReducer, INITIAL_BOOTH_STATE);
  const { step, secondsLeft, shotIndex, draft, plan, options } = state;
  // A task outlives an unmounted booth, and its draft is committed only after it has finished.
  const stepTaskRef = useRef(null);
  const waitForStepTask = useCallback(() => stepTaskRef.current, []);
  const storage = useCaptureStorage(draft, waitForStepTask);
  const preparedPhotos = usePreparedPhotos(draft?.id);
  const cameraRef = useRef(null);
  const mode = BOOTH_MODES[plan?.modeId];
  const context = {
    event,
    design,
    singlePhotoDesign,
    step,
    options,
    isLandscape: useScreenSize().isLandscape,
    services: useServices(),
    workspace: useWorkspace(),
    renderDesign: useRenderDesign(),
  };

  const dispatchForDraft = (action) => dispatch({ ...action, draftId: draft.id });

  const preparePhoto = (shot) => {
    const photoPromise = mode.preparePhoto({ ...context, shot, shotIndex });
    preparedPhotos.set(shot.uri, photoPromise);
    // createResult reports a failure, so the remaining shots are still taken.
    photoPromise.then(
      (photoUri) => dispatch({ type: 'photoPrepared', shotUri: shot.uri, photoUri }),
      noop,
    );
  };

  const takeShot = async () => {
    const hasInterval = mode.shotIntervalMs > 0 && shotIndex < plan.shotCount - 1;
    const interval =
      hasInterval && new Promise((resolve) => setTimeout(resolve, mode.shotIntervalMs));
    const file = await mode.takeShot({ ...context, camera: cameraRef.current, shotIndex });
    const uri = await storage.addFile(draft, { ...file, role: 'original', index: shotIndex });
    const shot = { ...file, uri };
    if (mode.preparePhoto) {
      preparePhoto(shot);
    }
    await interval;
    dispatchForDraft({ type: 'shotTaken', shot });
  };

  const createResult = async () => {
    const onProgress = (progress) => dispatchForDraft({ type: 'progressReported', progress });
    const { fields, ...result } = await mode.createResult({
      ...context,
      shots: state.shots,
      photoUris: await Promise.all(state.shots.map(({ uri }) => preparedPhotos.get(uri) ?? uri)),
      onProgress,
    });
    const finishedDraft = { ...draft, fields: { ...draft.fields, ...fields } };
    const uri = await storage.addFile(finishedDraft, { ...result, role: 'output' });
    const printFile = { role: 'print', uri: result.printUri, extension: 'jpg' };
    const printUri = printFile.uri && (await storage.addFile(finishedDraft, printFile));
    dispatchForDraft({
      type: 'resultCreated',
      draft: finishedDraft,
      result: { ...result, uri, printUri },
    });
  };

  const runStepTask = useEffectEvent(() => {
    const task = { capturing: takeShot, processing: createResult }[step];
    stepTaskRef.current = task?.().catch((error) => {
      console.warn(`Booth step=${step} failed.`, error);
      dispatchForDraft({ type: 'captureFailed' });
    });
  });
  useEffect(() => {
    runStepTask();
  }, [step, shotIndex]);

  useTimeout(
    () => dispatch({ type: 'secondElapsed' }),
    secondsLeft ? 1000 : null,
    `${step} ${secondsLeft}`,
  );

  const buildDraft = ({ modeId, sessionId }) =>
    storage.buildDraft({ eventId: event.id, mode: modeId, sessionId });
  const showApology = () => showToast(translate('share.failed'), 'warning');
  const saveCapture = () => storage.commitDraft(draft);

  const [selectMode] = useAction(async (modeId) => {
    const { getCountdownSeconds, hasReview, Setup, Selection } = BOOTH_MODES[modeId];
    const countdownSeconds = getCountdownSeconds(context);
    const nextPlan = {
      modeId,
      sessionId: await storage.createSession(event),
      countdownSeconds,
      shotCount: countdownSeconds.length,
      hasSetup: Boolean(Setup),
      hasSelection: Boolean(Selection),
      hasReview: hasReview(context),
    };
    dispatch({ type: 'modeSelected', plan: nextPlan, draft: buildDraft(nextPlan) });
  }, showApology);

  // Only a result that the guest has seen and rejected is discarded.
  const [retakeCapture] = useAction(async () => {
    if (step === 'review') {
      await storage.discardDraft(draft);
    }
    dispatch({ type: 'retakeRequested', draft: buildDraft(plan) });
  }, showApology);

  const [openShare] = useAction(async () => {
    await saveCapture();
    await context.workspace.files.prioritizeUpload(draft.id);
    dispatch({ type: 'shareOpened' });
  }, showApology);

  return {
    state,
    dispatch,
    context,
    mode,
    cameraRef,
    selectMode,
    retakeCapture,
    saveCapture,
    openShare,
  };
};

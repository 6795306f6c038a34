import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { boothReducer, INITIAL_BOOTH_STATE } from '../../tools/booth/boothReducer';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRenderDesign } from '../../tools/contexts/RendererContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useGuest } from '../Guest/GuestContext';
import { BOOTH_MODES } from './modes';
import { useCaptureStorage } from './useCaptureStorage';

/** Runs the booth's reducer, and the timer, camera and storage work of each step. */
export const useBoothSession = () => {
  const { event, design, singlePhotoDesign, translate } = useGuest();
  const { showToast } = useFeedback();
  const [state, dispatch] = useReducer(boothReducer, INITIAL_BOOTH_STATE);
  const { step, secondsLeft, shotIndex, draft, plan, options } = state;
  const storage = useCaptureStorage(draft);
  const cameraRef = useRef(null);
  const mode = BOOTH_MODES[plan?.modeId];
  const context = {
    event,
    design,
    singlePhotoDesign,
    options,
    services: useServices(),
    workspace: useWorkspace(),
    renderDesign: useRenderDesign(),
  };

  const takeShot = async () => {
    const shot = await mode.takeShot({ ...context, camera: cameraRef.current, shotIndex });
    const uri = await storage.addFile(draft, { ...shot, role: 'original', index: shotIndex });
    dispatch({ type: 'shotTaken', shot: { ...shot, uri } });
  };

  const createResult = async () => {
    const onProgress = (progress) => dispatch({ type: 'progressReported', progress });
    const { printUri, fields, ...result } = await mode.createResult({
      ...context,
      shots: state.shots,
      onProgress,
    });
    const finishedDraft = { ...draft, fields: { ...draft.fields, ...fields } };
    const uri = await storage.addFile(finishedDraft, { ...result, role: 'output' });
    if (printUri) {
      await storage.addFile(finishedDraft, { role: 'print', uri: printUri, extension: 'jpg' });
    }
    dispatch({ type: 'resultCreated', draft: finishedDraft, result: { ...result, uri } });
  };

  const runStepTask = useEffectEvent(() => {
    const task = { capturing: takeShot, processing: createResult }[step];
    task?.().catch((error) => {
      console.warn(`Booth step=${step} failed.`, error);
      dispatch({ type: 'captureFailed' });
    });
  });
  useEffect(() => {
    runStepTask();
  }, [step, shotIndex]);

  useEffect(() => {
    const timer = secondsLeft && setTimeout(() => dispatch({ type: 'secondElapsed' }), 1000);
    return () => clearTimeout(timer);
  }, [step, secondsLeft]);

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

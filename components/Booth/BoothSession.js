import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCameraFeatures } from '../../tools/booth/cameraFeatures';
import { useTimeout } from '../../tools/contexts/useTimeout';
import ShareScreen from '../Guest/ShareScreen';
import SurveyScreen from '../Guest/SurveyScreen';
import Attract from './Attract';
import CameraStage from './CameraStage';
import Countdown from './Countdown';
import Problem from './Problem';
import Processing from './Processing';
import Review from './Review';
import Standby from './Standby';
import { useBoothSession } from './useBoothSession';
import { useBoothSounds } from './useBoothSounds';

// An interrupted camera may never answer. This is longer than any recording.
const TASK_TIMEOUT_MS = 150000;

/** `onVisitChange(hasGuest)` is called when a guest's visit begins and when it ends. */
const BoothSession = ({ hasMicrophone, cameraRecovery, onVisitChange }) => {
  const {
    state,
    dispatch,
    context,
    mode,
    cameraRef,
    selectMode,
    retakeCapture,
    saveCapture,
    openShare,
  } = useBoothSession();
  const { step, draft, result } = state;
  useBoothSounds(state, mode);

  const hasGuest = step !== 'attract';
  const reportVisit = useEffectEvent(onVisitChange);
  useEffect(() => {
    reportVisit(hasGuest);
  }, [hasGuest]);

  const isRunningTask = step === 'capturing' || step === 'processing';
  useTimeout(
    () => dispatch({ type: 'captureFailed' }),
    isRunningTask ? TASK_TIMEOUT_MS : null,
    step,
  );

  const { restartCamera } = cameraRecovery;
  useEffect(() => {
    if (step === 'problem') {
      restartCamera();
    }
  }, [step, restartCamera]);

  const modeProps = { state, dispatch, context };
  const resultProps = {
    capture: { ...draft?.fields, id: draft?.id },
    result,
    Result: mode?.Result,
  };
  const reportInteraction = () => dispatch({ type: 'guestInteracted' });
  const endSession = () => dispatch({ type: 'sessionEnded' });
  const finishSharing = context.event.surveyId
    ? () => dispatch({ type: 'surveyOpened' })
    : endSession;

  return (
    <View style={styles.booth} onStartShouldSetResponderCapture={reportInteraction}>
      <CameraStage
        cameraRef={cameraRef}
        recovery={cameraRecovery}
        features={getCameraFeatures(context.event, { hasMicrophone })}
        aspectRatio={mode?.getAspectRatio(context, state.shotIndex)}
        cameraProps={mode?.getCameraProps(context)}
      />
      {step === 'attract' && cameraRecovery.hasFailed && <Standby reason="camera_unavailable" />}
      {step === 'attract' && !cameraRecovery.hasFailed && (
        <Attract hasMicrophone={hasMicrophone} onSelectMode={selectMode} />
      )}
      {step === 'setup' && <mode.Setup {...modeProps} />}
      {(step === 'countdown' || (step === 'capturing' && !mode.Capturing)) && (
        <Countdown state={state} onCancel={endSession} />
      )}
      {step === 'capturing' && mode.Capturing && <mode.Capturing {...modeProps} />}
      {step === 'selecting' && <mode.Selection {...modeProps} />}
      {step === 'processing' && <Processing progress={state.progress} />}
      {step === 'problem' && <Problem onRetry={retakeCapture} onDone={endSession} />}
      {step === 'review' && (
        <Review
          {...resultProps}
          secondsLeft={state.secondsLeft}
          saveCapture={saveCapture}
          onShare={openShare}
          onRetake={retakeCapture}
          onDone={finishSharing}
        />
      )}
      {step === 'share' && (
        <ShareScreen
          {...resultProps}
          onInteraction={reportInteraction}
          onBack={() => dispatch({ type: 'shareClosed' })}
          onDone={finishSharing}
        />
      )}
      {step === 'survey' && <SurveyScreen onInteraction={reportInteraction} onDone={endSession} />}
    </View>
  );
};

const styles = StyleSheet.create({
  booth: { flex: 1, overflow: 'hidden' },
});

export default BoothSession;

import { StyleSheet, View } from 'react-native';
import { getCameraFeatures } from '../../tools/booth/cameraFeatures';
import ShareScreen from '../Guest/ShareScreen';
import SurveyScreen from '../Guest/SurveyScreen';
import LockButton from '../Pin/LockButton';
import Attract from './Attract';
import CameraStage from './CameraStage';
import Countdown from './Countdown';
import Problem from './Problem';
import Processing from './Processing';
import Review from './Review';
import { useBoothSession } from './useBoothSession';
import { useBoothSounds } from './useBoothSounds';

const BoothSession = ({ hasMicrophone, onUnlock }) => {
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
        features={getCameraFeatures(context.event, { hasMicrophone })}
        aspectRatio={mode?.getAspectRatio(context, state.shotIndex)}
        cameraProps={mode?.getCameraProps(context)}
      />
      {step === 'attract' && <Attract hasMicrophone={hasMicrophone} onSelectMode={selectMode} />}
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
      {step === 'attract' && <LockButton onUnlock={onUnlock} />}
    </View>
  );
};

const styles = StyleSheet.create({
  booth: { flex: 1, overflow: 'hidden' },
});

export default BoothSession;
